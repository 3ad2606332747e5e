"""Reads YAML as an editor means it.

Every scalar is read as a string and the source models convert it, so `no`, `23:1` and `010` are
never mistaken for a boolean or a number. Syntax that would silently drop text is reported.
"""

import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import yaml

from stillbrook.catalog.problems import Problem

ENCODING_MESSAGE = "The file is not UTF-8 (it may be UTF-16 or Windows-1252). Save it as UTF-8"
QUOTING_ADVICE = "Put the value in quotes, or in a block that starts with |"
NULL_SCALARS = {"", "~", "null", "Null", "NULL"}
# A comment after any other key's value cannot be part of that value.
PROSE_KEYS = {
    "actionStep",
    "name",
    "passageText",
    "reflection",
    "scriptureText",
    "summary",
    "text",
    "title",
}
COMMENT_PATTERN = re.compile(r"(?P<spacing>\s+)#")

FieldPath = tuple[str | int, ...]


@dataclass
class RawEntry:
    """One entry of a file, before validation."""

    file: str
    line: int
    value: Any = None
    field_lines: dict[FieldPath, int] = field(default_factory=dict)
    syntax_errors: dict[FieldPath, str] = field(default_factory=dict)

    def get_text(self, key: str) -> str | None:
        value = self.value.get(key) if isinstance(self.value, dict) else None
        return value.strip() if isinstance(value, str) else None

    def create_problem(self, path: FieldPath, message: str) -> Problem:
        # Editors count list items from 1.
        field_name = ".".join(str(part + 1) if isinstance(part, int) else part for part in path)
        line = self.field_lines.get(path) or self.field_lines.get(path[:-1], self.line)
        label = self.get_text("id") or self.get_text("date")
        return Problem(self.file, message, line, label, field_name)


def read_entries(
    directory: Path, file: str, problems: list[Problem], *, is_list: bool
) -> list[RawEntry]:
    """Return the list items of `file`, or its one mapping. An unreadable file adds a problem."""
    root = parse_file(directory, file)
    if isinstance(root, Problem):
        problems.append(root)
        return []
    if is_list and not isinstance(root, yaml.SequenceNode):
        problems.append(Problem(file, "Expected a list of entries that each start with '- '"))
        return []
    entries = []
    for node in root.value if is_list else [root]:
        entry = RawEntry(file, node.start_mark.line + 1)
        entry.value = convert_node(node, (), entry)
        entries.append(entry)
    return entries


def parse_file(directory: Path, file: str) -> yaml.Node | Problem:
    try:
        text = (directory / file).read_text(encoding="utf-8-sig")
        # Pasted text often holds these, and YAML does not accept one after a colon.
        text = text.replace("\N{NO-BREAK SPACE}", " ")
        return yaml.compose(text, yaml.BaseLoader) or Problem(file, "The file is empty")
    except OSError as error:
        return Problem(file, f"Cannot read the file in {directory}: {error.strerror}")
    except UnicodeDecodeError:
        return Problem(file, ENCODING_MESSAGE)
    except yaml.reader.ReaderError as error:
        line = text.count("\n", 0, error.position) + 1
        message = f"Control character U+{error.character:04X}. Remove it, or save the file as UTF-8"
        return Problem(file, message, line)
    except yaml.MarkedYAMLError as error:
        message = (
            f"Invalid YAML: {error.problem}. Indent with spaces, and quote a value that "
            "contains ': ' or starts with punctuation"
        )
        return Problem(file, message, error.problem_mark.line + 1)


def convert_node(node: yaml.Node, path: FieldPath, entry: RawEntry) -> Any:
    entry.field_lines.setdefault(path, node.start_mark.line + 1)
    first_character = node.start_mark.buffer[node.start_mark.pointer]
    if first_character in "&!":
        entry.syntax_errors[path] = f"YAML drops a leading '{first_character}'. {QUOTING_ADVICE}"
        return None
    if isinstance(node, yaml.MappingNode):
        return convert_mapping(node, path, entry)
    if isinstance(node, yaml.SequenceNode):
        return [convert_node(item, (*path, index), entry) for index, item in enumerate(node.value)]
    if node.style is None and node.value in NULL_SCALARS:
        return None
    # Every style but | folds a blank line into one line break. Restore the paragraph break.
    return node.value if node.style == "|" else node.value.replace("\n", "\n\n")


def convert_mapping(node: yaml.MappingNode, path: FieldPath, entry: RawEntry) -> dict[str, Any]:
    mapping = {}
    for key_node, value_node in node.value:
        if not isinstance(key_node, yaml.ScalarNode):
            entry.syntax_errors[path] = f"A key is a list or a mapping. {QUOTING_ADVICE}"
            continue
        key = key_node.value
        key_path = (*path, key)
        entry.field_lines[key_path] = key_node.start_mark.line + 1
        if key in mapping:
            entry.syntax_errors[key_path] = "Duplicate key. A new entry must start with '- '"
        elif key in PROSE_KEYS and is_truncated_by_comment(value_node, key_node.start_mark.column):
            entry.syntax_errors[key_path] = (
                f"' #' starts a comment, which cuts the text. {QUOTING_ADVICE}"
            )
        mapping[key] = convert_node(value_node, key_path, entry)
    return mapping


def is_truncated_by_comment(node: yaml.Node, key_column: int) -> bool:
    """Return whether a `#` follows an unquoted scalar where its text could have continued."""
    if not isinstance(node, yaml.ScalarNode) or node.style is not None:
        return False
    match = COMMENT_PATTERN.match(node.end_mark.buffer, node.end_mark.pointer)
    if match is None:
        return False
    _, line_break, indentation = match["spacing"].rpartition("\n")
    return not line_break or len(indentation) > key_column
