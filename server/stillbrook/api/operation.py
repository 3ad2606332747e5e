"""One declaration per route that both validates requests and feeds the OpenAPI document."""

import json
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import wraps
from typing import Any, TypeVar

from flask import Response, request
from pydantic import ValidationError

from stillbrook.api.errors import PayloadTooLargeError, ValidationFailedError
from stillbrook.api.schemas import Schema
from stillbrook.auth.tokens import authenticate_request
from stillbrook.validation import format_error_message, format_error_path

DEFAULT_MAX_BODY_BYTES = 4096

SchemaT = TypeVar("SchemaT", bound=Schema)
View = Callable[..., Schema | Response | None]
# A schema for JSON, a media type for a file, or None for an empty body.
ResponseContent = type[Schema] | str | None


@dataclass(frozen=True)
class Operation:
    responses: Mapping[int, ResponseContent]
    errors: Sequence[int]
    body: type[Schema] | None
    query: type[Schema] | None
    authenticated: bool


def define_operation(
    *,
    responses: Mapping[int, ResponseContent],
    errors: Sequence[int] = (),
    body: type[Schema] | None = None,
    query: type[Schema] | None = None,
    authenticated: bool = False,
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
) -> Callable[[View], Callable[..., Response]]:
    """Pass the view a validated `identity`, `query` and `body`, where each is declared.

    A returned schema, or None, is sent with the first status of `responses`. `errors` lists the
    error statuses beyond those that authentication and validation imply.
    """
    success_status = next(iter(responses))

    def decorate_view(view: View) -> Callable[..., Response]:
        @wraps(view)
        def handle_request(**arguments: Any) -> Response:
            # Read first: a proxy that is still sending the body turns an early 401 into a 502.
            data = read_body(max_body_bytes) if body else b""
            if authenticated:
                arguments["identity"] = authenticate_request()
            if query:
                arguments["query"] = validate_input(query, request.args.to_dict())
            if body:
                arguments["body"] = validate_input(body, parse_json_object(data))
            return build_response(view(**arguments), success_status)

        vars(handle_request)["operation"] = Operation(responses, errors, body, query, authenticated)
        return handle_request

    return decorate_view


def get_operation(view: Callable[..., Any]) -> Operation:
    operation: Operation = vars(view)["operation"]
    return operation


def read_body(max_bytes: int) -> bytes:
    # Werkzeug truncates a chunked body at the limit, so one more byte is read to detect that.
    request.max_content_length = max_bytes + 1
    if (request.content_length or len(request.get_data())) > max_bytes:
        raise PayloadTooLargeError(max_bytes)
    return request.get_data()


def parse_json_object(data: bytes) -> dict[str, Any]:
    # pydantic's own parser refuses a whole document for one lone surrogate. This one lets
    # validation name the field that holds it.
    try:
        document = json.loads(data)
    except (ValueError, RecursionError) as error:
        raise ValidationFailedError(f"The request body is not valid JSON: {error}") from error
    if not isinstance(document, dict):
        raise ValidationFailedError("The request body must be a JSON object.")
    return document


def validate_input(schema: type[SchemaT], document: Mapping[str, Any]) -> SchemaT:
    try:
        return schema.model_validate(document, by_name=False)
    except ValidationError as error:
        fields = {format_error_path(item): format_error_message(item) for item in error.errors()}
        raise ValidationFailedError("The request has invalid fields.", fields) from error


def build_response(result: Schema | Response | None, status: int) -> Response:
    if isinstance(result, Response):
        return result
    return Response(
        result.model_dump_json() if result else None,
        status,
        {"Cache-Control": "no-store"},
        content_type="application/json",
    )
