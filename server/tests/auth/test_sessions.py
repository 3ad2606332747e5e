import io
from datetime import timedelta

import jwt
import pytest

from tests.support.api_client import Phone, create_entry, get_error

EMAIL = "ruth@example.com"
PROTECTED_ROUTES = [
    ("POST", "/auth/refresh"),
    ("DELETE", "/auth/session"),
    ("DELETE", "/account"),
    ("GET", "/backup/journal"),
    ("PUT", "/backup/journal"),
]


def refresh_token(phone):
    body = phone.send_request("POST", "/auth/refresh").json
    return Phone(phone.api, body["token"], body["accountId"])


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_a_protected_route_needs_a_token(api, method, path):
    assert get_error(api.send_request(method, path)) == (401, "unauthorized")


def test_the_body_is_read_before_a_401_so_that_a_proxy_can_relay_it(api):
    stream = io.BytesIO(b" " * 1_000_000)

    response = api.send_request("PUT", "/backup/journal", input_stream=stream)

    assert (response.status_code, stream.tell()) == (401, 1_000_000)


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_a_token_without_the_servers_signature_is_refused(phone, key, algorithm):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    phone.token = jwt.encode(claims, key, algorithm)

    assert get_error(phone.get_page()) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_a_token_lasts_90_days(api, clock, age_days, expected_status):
    phone = api.sign_in(EMAIL)
    clock.shift(timedelta(days=age_days))

    assert phone.get_page().status_code == expected_status


def test_a_token_survives_a_clock_set_back(api, clock):
    phone = api.sign_in(EMAIL)
    clock.shift(timedelta(hours=-2))

    assert phone.get_page().status_code == 200


def test_a_refresh_extends_the_session(api, clock):
    phone = api.sign_in(EMAIL)
    clock.shift(timedelta(days=80))
    refreshed_phone = refresh_token(phone)
    clock.shift(timedelta(days=80))

    assert refreshed_phone.get_page().status_code == 200


def test_a_refresh_whose_reply_is_lost_keeps_the_old_token_valid(phone):
    refresh_token(phone)

    assert phone.get_page().status_code == 200


def test_signing_out_revokes_every_token_of_the_device(phone):
    refreshed_phone = refresh_token(phone)

    assert refreshed_phone.send_request("DELETE", "/auth/session").status_code == 204

    assert refreshed_phone.get_page().status_code == 401
    assert phone.get_page().status_code == 401


def test_signing_out_keeps_other_devices_and_the_backup(api, phone):
    second_phone = api.sign_in(EMAIL)
    phone.put_entries(create_entry(body="Kept"))

    phone.send_request("DELETE", "/auth/session")

    assert second_phone.get_bodies() == ["Kept"]


def test_deleting_the_account_signs_out_every_device(api, phone):
    second_phone = api.sign_in(EMAIL)

    assert phone.send_request("DELETE", "/account").status_code == 204

    assert second_phone.get_page().status_code == 401


def test_deleting_the_account_removes_its_address_and_entries(api, phone):
    phone.put_entries(create_entry())

    phone.send_request("DELETE", "/account")

    assert EMAIL not in api.dump_database()
    assert api.count_rows("journal_entries") == 0


def test_deleting_an_account_keeps_other_accounts(api, phone):
    phone.put_entries(create_entry(body="Kept"))

    api.sign_in("naomi@example.com").send_request("DELETE", "/account")

    assert phone.get_bodies() == ["Kept"]


def test_an_account_created_again_has_a_new_id(api, phone):
    phone.send_request("DELETE", "/account")

    assert api.sign_in(EMAIL).account_id != phone.account_id
