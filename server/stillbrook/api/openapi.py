"""Builds the OpenAPI document from the routes' `define_operation` declarations."""

import inspect
from collections.abc import Callable, Iterable
from http import HTTPStatus
from typing import Any

from flask import Flask
from openapi_pydantic import OpenAPI
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, models_json_schema
from werkzeug.http import HTTP_STATUS_CODES
from werkzeug.routing import Rule

from stillbrook.api.errors import Error
from stillbrook.api.operation import Operation, ResponseContent, get_operation
from stillbrook.api.schemas import Schema

JsonObject = dict[str, Any]
References = dict[type[Schema], JsonObject]


class UntitledFieldsGenerator(GenerateJsonSchema):
    """Omits field titles, which only repeat the field names."""

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_openapi_document(app: Flask) -> JsonObject:
    routes = [(rule, app.view_functions[rule.endpoint]) for rule in app.url_map.iter_rules()]
    references, schemas = build_components(get_operation(view) for _, view in routes)
    paths: dict[str, JsonObject] = {}
    for rule, view in routes:
        path = rule.rule.replace("<", "{").replace(">", "}")
        (method,) = set(rule.methods or ()) - {"HEAD", "OPTIONS"}
        paths.setdefault(path, {})[method.lower()] = describe_operation(rule, view, references)
    document = {
        "openapi": "3.1.0",
        "info": {"title": "Stillbrook API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": schemas,
            "securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}},
        },
    }
    OpenAPI.model_validate(document)
    return document


def build_components(operations: Iterable[Operation]) -> tuple[References, JsonObject]:
    """Return the `$ref` of each body schema, and the definitions that those point to."""
    models: list[type[Schema]] = [Error]
    for operation in operations:
        contents = [operation.body, *operation.responses.values()]
        models += [content for content in contents if isinstance(content, type)]
    references, definitions = models_json_schema(
        [(model, "validation") for model in models],
        ref_template="#/components/schemas/{model}",
        schema_generator=UntitledFieldsGenerator,
    )
    return {model: references[model, "validation"] for model in models}, definitions["$defs"]


def describe_operation(rule: Rule, view: Callable[..., Any], references: References) -> JsonObject:
    operation = get_operation(view)
    responses = {**operation.responses, **dict.fromkeys(list_error_statuses(operation), Error)}
    description: JsonObject = {
        "operationId": to_camel(view.__name__),
        "summary": inspect.getdoc(view),
        "parameters": describe_parameters(rule, operation),
        "responses": {
            str(status): describe_response(status, content, references)
            for status, content in responses.items()
        },
    }
    if operation.body:
        content = {"application/json": {"schema": references[operation.body]}}
        description["requestBody"] = {"required": True, "content": content}
    if operation.authenticated:
        description["security"] = [{"bearerToken": []}]
    return description


def list_error_statuses(operation: Operation) -> list[int]:
    statuses = set(operation.errors)
    if operation.authenticated:
        statuses |= {401, 503}
    if operation.body:
        statuses |= {413, 422}
    if operation.query:
        statuses |= {422}
    return sorted(statuses)


def describe_parameters(rule: Rule, operation: Operation) -> list[JsonObject]:
    parameters = [
        {"name": name, "in": "path", "required": True, "schema": {"type": "string"}}
        for name in sorted(rule.arguments)
    ]
    if operation.query:
        query = operation.query.model_json_schema(schema_generator=UntitledFieldsGenerator)
        required_names = query.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required_names, "schema": schema}
            for name, schema in query["properties"].items()
        ]
    return parameters


def describe_response(status: int, content: ResponseContent, references: References) -> JsonObject:
    response: JsonObject = {"description": HTTP_STATUS_CODES[status]}
    if isinstance(content, str):
        response["content"] = {content: {}}
    elif content:
        response["content"] = {"application/json": {"schema": references[content]}}
    if status == HTTPStatus.TOO_MANY_REQUESTS:
        response["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return response
