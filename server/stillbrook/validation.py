"""Formatting of pydantic's validation errors."""

from pydantic_core import ErrorDetails


def format_error_message(details: ErrorDetails) -> str:
    return details["msg"].removeprefix("Value error, ")


def format_error_path(details: ErrorDetails) -> str:
    """Return the dotted path of the invalid value, such as `entries.3.body`."""
    return ".".join(str(part) for part in details["loc"])
