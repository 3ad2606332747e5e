import gzip
import json

import brotli
import pytest

from tests.support.api_client import get_error


@pytest.fixture
def catalog(editor):
    return editor.publish_catalog()


@pytest.fixture
def audio_url(catalog):
    return catalog["meditations"][0]["audioUrl"]


@pytest.fixture
def audio(editor):
    return (editor.source_directory / "audio" / "rest.m4a").read_bytes()


def test_serves_the_published_catalog(api, catalog):
    assert api.send_request("GET", "/catalog").json == catalog


@pytest.mark.parametrize(
    ("accepted", "expected_encoding", "decompress"),
    [("gzip, deflate", "gzip", gzip.decompress), ("gzip, deflate, br", "br", brotli.decompress)],
)
def test_serves_the_smallest_copy_that_the_client_accepts(
    api, catalog, accepted, expected_encoding, decompress
):
    response = api.send_request("GET", "/catalog", headers={"Accept-Encoding": accepted})

    assert response.content_encoding == expected_encoding
    assert "Accept-Encoding" in response.vary
    assert json.loads(decompress(response.data)) == catalog


def test_serves_plain_json_to_a_client_that_refuses_gzip(api, catalog):
    response = api.send_request("GET", "/catalog", headers={"Accept-Encoding": "gzip;q=0"})

    assert response.json == catalog


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize(
    ("since", "expected_status"),
    [
        ("2027-01-10T11:59:59.999Z", 200),
        ("2027-01-10T12:00:00.000Z", 204),
        ("2027-01-10T07:00:00-05:00", 204),
        ("2027-01-10T12:00:00", 422),
        ("yesterday", 422),
    ],
)
def test_since_is_compared_with_updated_at(api, since, expected_status):
    response = api.send_request("GET", "/catalog", query_string={"since": since})

    assert response.status_code == expected_status


def test_the_current_updated_at_does_not_bypass_other_routes(api, catalog):
    query = f"?since={catalog['updatedAt']}"

    assert api.send_request("POST", f"/catalog{query}").status_code == 405
    assert api.send_request("GET", f"/backup/journal{query}").status_code == 401


def test_a_running_api_serves_a_later_publish(api, editor, catalog):
    path = f"/catalog?since={catalog['updatedAt']}"
    assert api.send_request("GET", path).status_code == 204
    editor.replace_text("verses.yaml", "The second verse.", "Corrected.")
    editor.publish_catalog()

    assert api.send_request("GET", path).json["verses"][1]["text"] == "Corrected."


def test_says_when_nothing_is_published(api):
    assert get_error(api.send_request("GET", "/catalog")) == (503, "catalog_unavailable")


def test_serves_audio_as_immutable(api, audio_url, audio):
    response = api.send_request("GET", audio_url)

    assert response.data == audio
    assert response.cache_control.immutable


def test_serves_a_range_of_the_audio(api, audio_url, audio):
    response = api.send_request("GET", audio_url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, audio[10:20])


def test_refuses_a_range_past_the_end(api, audio_url, audio):
    response = api.send_request("GET", audio_url, headers={"Range": f"bytes={len(audio)}-"})

    assert response.status_code == 416


def test_changed_audio_gets_a_new_url(editor, audio_url, audio):
    empty_mp4_box = b"\0\0\0\x08free"
    (editor.source_directory / "audio" / "rest.m4a").write_bytes(audio + empty_mp4_box)

    assert editor.publish_catalog()["meditations"][0]["audioUrl"] != audio_url


def test_stops_serving_the_audio_of_an_unpublished_meditation(api, editor, audio_url):
    editor.replace_text("meditations/rest.yaml", "published: true", "published: false")
    editor.publish_catalog()

    assert get_error(api.send_request("GET", audio_url)) == (404, "not_found")


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize("name", ["..%2Fcatalog.json", "..", "rest.m4a", "%00"])
def test_serves_nothing_but_published_audio(api, name):
    assert get_error(api.send_request("GET", f"/audio/{name}")) == (404, "not_found")
