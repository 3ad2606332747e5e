"""Loads the editor's directory and reports all of its mistakes at once."""

from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from stillbrook.catalog.checks import (
    find_duplicates,
    find_meditation_problems,
    find_unknown_prompts,
)
from stillbrook.catalog.problems import InvalidCatalogError, Problem
from stillbrook.catalog.source_models import (
    BreathingPatternSource,
    DevotionalSource,
    MeditationSource,
    PromptSource,
    SourceModel,
    VerseSource,
)
from stillbrook.catalog.yaml_reader import RawEntry, read_entries
from stillbrook.validation import format_error_message

SourceT = TypeVar("SourceT", bound=SourceModel)

# Files that operating systems add to a directory, besides those that start with a dot.
SYSTEM_FILE_NAMES = {"desktop.ini", "Thumbs.db"}
MESSAGES_BY_ERROR_TYPE = {
    "extra_forbidden": "Unknown key. Check its spelling",
    "missing": "The key is required",
    "model_type": "Expected 'key: value' lines",
}


@dataclass(frozen=True)
class CatalogSource:
    audio_directory: Path
    verses: list[VerseSource]
    devotionals: list[DevotionalSource]
    meditations: list[MeditationSource]
    prompts: list[PromptSource]
    breathing_patterns: list[BreathingPatternSource]


def load_catalog_source(directory: Path) -> CatalogSource:
    """Return the validated content of `directory`, or raise InvalidCatalogError."""
    problems: list[Problem] = []
    verses = read_entries(directory, "verses.yaml", problems, is_list=True)
    prompts = read_entries(directory, "prompts.yaml", problems, is_list=True)
    are_prompts_readable = not any(problem.file == "prompts.yaml" for problem in problems)
    patterns = read_entries(directory, "breathing-patterns.yaml", problems, is_list=True)
    devotionals = read_subdirectory(directory, "devotionals", problems, is_list=True)
    meditations = read_subdirectory(directory, "meditations", problems, is_list=False)

    for entries in (verses, devotionals):
        problems += find_duplicates(entries, "date")
    for entries in (prompts, patterns, meditations):
        problems += find_duplicates(entries, "id")
    if are_prompts_readable:
        problems += find_unknown_prompts(devotionals, prompts)

    audio_directory = directory / "audio"
    source = CatalogSource(
        audio_directory=audio_directory,
        verses=validate_entries(VerseSource, verses, problems),
        devotionals=validate_entries(DevotionalSource, devotionals, problems),
        meditations=validate_meditations(meditations, audio_directory, problems),
        prompts=validate_entries(PromptSource, prompts, problems),
        breathing_patterns=validate_entries(BreathingPatternSource, patterns, problems),
    )
    if problems:
        raise InvalidCatalogError(problems)
    return source


def read_subdirectory(
    directory: Path, name: str, problems: list[Problem], *, is_list: bool
) -> list[RawEntry]:
    entries = []
    for path in sorted((directory / name).glob("[!.]*")):
        file = f"{name}/{path.name}"
        if path.suffix == ".yaml":
            entries += read_entries(directory, file, problems, is_list=is_list)
        elif path.name not in SYSTEM_FILE_NAMES:
            problems.append(Problem(file, "Expected a file name that ends in .yaml"))
    return entries


def validate_entries(
    model: type[SourceT], entries: list[RawEntry], problems: list[Problem]
) -> list[SourceT]:
    """Return the valid entries, and append the mistakes of the others to `problems`."""
    valid_entries = []
    for entry in entries:
        messages = {}
        try:
            valid_entries.append(model.model_validate(entry.value))
        except ValidationError as error:
            messages = {details["loc"]: describe_error(details) for details in error.errors()}
        # A syntax error is the cause of any validation error at the same path.
        messages.update(entry.syntax_errors)
        problems += [entry.create_problem(path, message) for path, message in messages.items()]
    return valid_entries


def validate_meditations(
    entries: list[RawEntry], audio_directory: Path, problems: list[Problem]
) -> list[MeditationSource]:
    meditations = []
    for entry in entries:
        for meditation in validate_entries(MeditationSource, [entry], problems):
            problems += find_meditation_problems(entry, meditation, audio_directory)
            meditations.append(meditation)
    return meditations


def describe_error(details: ErrorDetails) -> str:
    if details["type"] in MESSAGES_BY_ERROR_TYPE:
        return MESSAGES_BY_ERROR_TYPE[details["type"]]
    if details["input"] is None:
        return "The value is empty"
    if details["type"] == "string_type":
        return "Expected text. Put a value that contains ': ' or starts with [ or { in quotes"
    return format_error_message(details)
