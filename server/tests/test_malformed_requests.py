"""No input causes a 500. ApiClient also checks every response against openapi.json."""

import io
import json
from unittest.mock import patch
from urllib.parse import quote

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.support.api_client import create_entry, get_error
from tests.support.contract import OPENAPI_DOCUMENT

ROUTES = [
    (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method in operations
]
BODY_LIMITS = [
    ("POST", "/auth/code", 4096),
    ("POST", "/auth/verify", 4096),
    ("PUT", "/backup/journal", 8 * 1024 * 1024),
]

texts = st.text(st.characters() | st.sampled_from("\0\ud800\udfff\r\n@."))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=5,
)
json_bodies = json_values | st.dictionaries(
    st.sampled_from(["email", "code", "entries"]), json_values
)
header_values = st.text(st.characters(codec="latin-1", exclude_characters="\r\n"))


@pytest.fixture(autouse=True)
def published_catalog(editor):
    return editor.publish_catalog()


@pytest.fixture
def unlimited_api(api, create_api):
    return create_api(SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR=10_000, TRUSTED_PROXY_COUNT=1)


@pytest.mark.parametrize(("method", "path"), ROUTES)
@given(body=st.binary() | json_bodies.map(json.dumps))
@example(body="[" * 4000)
@example(body="9" * 5000)
@example(body=b"\xff\xfe{")
@example(body=b" " * (9 * 1024 * 1024))
def test_any_body(unlimited_api, phone, method, path, body):
    response = phone.use_api(unlimited_api).send_request(method, path, data=body)

    assert response.status_code < 500


@given(field=st.sampled_from(list(create_entry())), value=json_values | st.lists(texts))
def test_any_value_in_an_entry(phone, field, value):
    assert phone.put_entries(create_entry(**{field: value})).status_code in (200, 422)


@given(timestamp=st.datetimes(), offset=st.sampled_from(["Z", "+23:59", "-23:59"]))
def test_any_timestamp_is_stored_readably_or_refused(phone, timestamp, offset):
    response = phone.put_entries(create_entry(createdAt=timestamp.isoformat() + offset))

    assert response.status_code in (200, 422)
    assert phone.get_page().status_code == 200


@given(email=st.emails() | st.builds("{}@{}.com".format, texts, texts))
def test_any_address(unlimited_api, email):
    assert unlimited_api.request_code(email).status_code in (202, 422, 429)


@pytest.mark.parametrize(
    "prefix", ["/catalog?since=", "/backup/journal?afterRevision=", "/audio/a"]
)
@given(value=st.binary() | st.integers().map(str) | st.datetimes().map(lambda time: f"{time}Z"))
@example(value="9" * 5000)
def test_any_parameter(phone, prefix, value):
    assert phone.send_request("GET", prefix + quote(value, safe="")).status_code < 500


@given(token=header_values)
@example(token="e30.e30.")
@example(token="W10.W10.W10")
def test_any_token(api, token):
    response = api.send_request(
        "POST", "/auth/refresh", headers={"Authorization": f"Bearer {token}"}
    )

    assert get_error(response) == (401, "unauthorized")


@given(address=header_values)
def test_any_forwarded_address(unlimited_api, address):
    response = unlimited_api.request_code("ruth@example.com", headers={"X-Forwarded-For": address})

    assert response.status_code in (202, 429)


@pytest.mark.parametrize(("method", "path", "limit"), BODY_LIMITS)
def test_a_body_over_the_limit_is_refused_unread(phone, method, path, limit):
    stream = io.BytesIO(b" " * (limit + 1))

    response = phone.send_request(method, path, input_stream=stream)

    assert get_error(response) == (413, "payload_too_large")
    assert stream.tell() == 0


@pytest.mark.parametrize(("method", "path", "limit"), BODY_LIMITS)
def test_a_chunked_body_over_the_limit_is_refused(phone, method, path, limit):
    chunked = {"wsgi.input_terminated": True, "HTTP_TRANSFER_ENCODING": "chunked"}

    response = phone.send_request(method, path, data=b" " * limit * 2, environ_overrides=chunked)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/missing", (404, "not_found")), ("/account", (405, "method_not_allowed"))],
)
def test_framework_errors_have_the_error_shape(api, path, expected):
    assert get_error(api.send_request("GET", path)) == expected


def test_an_unexpected_error_is_logged_and_not_shown(api, caplog):
    with patch("stillbrook.catalog.storage.read_updated_at", side_effect=RuntimeError("Detail")):
        response = api.app.test_client().get("/catalog")

    assert get_error(response) == (500, "internal_server_error")
    assert "Detail" not in response.text
    assert "Detail" in caplog.text
