"""Checks responses against the committed openapi.json."""

import json

from jsonschema import Draft202012Validator, FormatChecker

from stillbrook.settings import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


def assert_matches_contract(response):
    request = response.request
    path = "/audio/{file}" if request.path.startswith("/audio/") else request.path
    operation = OPENAPI_DOCUMENT["paths"].get(path, {}).get(request.method.lower())
    if operation is None:
        assert_matches_schema(response.json, {"$ref": "#/components/schemas/Error"})
        return

    assert str(response.status_code) in operation["responses"], response.text
    content = operation["responses"][str(response.status_code)].get("content")
    if content is None:
        assert response.data == b""
        return
    assert response.mimetype in content
    if response.is_json and not response.content_encoding:
        assert_matches_schema(response.json, content[response.mimetype]["schema"])


def assert_matches_schema(value, schema):
    root_schema = {**schema, "components": OPENAPI_DOCUMENT["components"]}
    Draft202012Validator(root_schema, format_checker=FormatChecker()).validate(value)
