"""Mistakes in the catalog's source files."""

from dataclasses import dataclass

import click


@dataclass(frozen=True)
class Problem:
    file: str
    message: str
    line: int | None = None
    entry: str | None = None
    field: str | None = None

    def __str__(self) -> str:
        parts = [f"{self.file}:{self.line}" if self.line else self.file]
        if self.entry:
            parts.append(f"entry {self.entry}")
        if self.field:
            parts.append(f"field {self.field}")
        return f"{', '.join(parts)}: {self.message}"


class InvalidCatalogError(click.ClickException):
    """Lists every problem found. Commands print the message without a traceback."""

    def __init__(self, problems: list[Problem]) -> None:
        self.problems = sorted(problems, key=lambda problem: (problem.file, problem.line or 0))
        lines = "".join(f"\n  {problem}" for problem in self.problems)
        super().__init__(f"The catalog is invalid. Problems found: {len(problems)}{lines}")
