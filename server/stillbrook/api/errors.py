"""The one JSON error shape, and the handlers that give it to every failure."""

import logging

from flask import Flask, Response
from pydantic.json_schema import SkipJsonSchema
from werkzeug.exceptions import HTTPException

from stillbrook.api.schemas import Schema
from stillbrook.database import CONNECTION_ERRORS

logger = logging.getLogger(__name__)


class Error(Schema):
    """`fields` maps each invalid value's dotted path, such as `entries.3.body`, to a message."""

    code: str
    message: str
    fields: dict[str, str] | SkipJsonSchema[None] = None


class ApiError(Exception):
    """A refusal that is sent to the client."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = Error(code=code, message=message, fields=fields)
        self.headers = headers or {}


class ValidationFailedError(ApiError):
    def __init__(self, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(422, "validation_failed", message, fields=fields)


class PayloadTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, "payload_too_large", f"The request body exceeds {max_bytes} bytes.")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    # Flask logs an unhandled exception, then passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in CONNECTION_ERRORS:
        app.register_error_handler(error_class, handle_connection_error)


def render_error(error: ApiError) -> Response:
    body = error.body.model_dump_json(exclude_none=True)
    return Response(body, error.status, error.headers, content_type="application/json")


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    message = error.description or error.name
    return render_error(
        ApiError(error.code or 500, code, message, headers=dict(error.get_headers()))
    )


def handle_connection_error(error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    message = "The database is unavailable. Retry the request later."
    return render_error(ApiError(503, "database_unavailable", message))
