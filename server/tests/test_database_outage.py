import pytest

from tests.support.api_client import create_entry, get_error

UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
def proxied_api(api, create_api, database_proxy):
    return create_api(DATABASE_URL=database_proxy.url)


def test_health_follows_the_database(proxied_api, database_proxy):
    assert proxied_api.send_request("GET", "/health").status_code == 200

    database_proxy.stop()
    assert get_error(proxied_api.send_request("GET", "/health")) == UNAVAILABLE

    database_proxy.start()
    assert proxied_api.send_request("GET", "/health").status_code == 200


def test_the_first_request_after_a_restart_succeeds(proxied_api, database_proxy):
    proxied_api.send_request("GET", "/health")
    database_proxy.stop()
    database_proxy.start()

    assert proxied_api.send_request("GET", "/health").status_code == 200


def test_an_outage_is_not_mistaken_for_a_revoked_token(proxied_api, database_proxy):
    phone = proxied_api.sign_in("ruth@example.com")
    database_proxy.stop()

    assert get_error(phone.get_page()) == UNAVAILABLE


def test_the_catalog_is_served_during_an_outage(proxied_api, database_proxy, editor):
    catalog = editor.publish_catalog()
    database_proxy.stop()

    assert proxied_api.send_request("GET", "/catalog").json == catalog


@pytest.mark.parametrize("statement", [b"INSERT INTO journal_entries", b"pg_notify"])
def test_a_backup_cut_off_midway_stores_nothing_and_can_be_retried(
    proxied_api, database_proxy, statement
):
    phone = proxied_api.sign_in("ruth@example.com")
    entries = [create_entry(body="First"), create_entry(body="Second")]
    database_proxy.disconnect_marker = statement
    assert get_error(phone.put_entries(*entries)) == UNAVAILABLE
    database_proxy.disconnect_marker = None
    assert phone.get_entries() == []

    response = phone.put_entries(*entries)

    assert [write["revision"] for write in response.json["accepted"]] == [1, 2]
