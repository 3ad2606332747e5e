from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.support.api_client import get_error, get_wrong_code
from tests.support.concurrency import run_in_parallel

EMAIL = "ruth@example.com"


def test_a_mailed_code_gives_a_working_token(api):
    assert api.sign_in(EMAIL).get_page().status_code == 200


def test_signing_in_again_gives_the_same_account(api):
    assert api.sign_in(EMAIL).account_id == api.sign_in(EMAIL).account_id


def test_case_and_spaces_in_the_address_do_not_matter(api):
    assert api.sign_in(" Ruth @Example.COM\n").account_id == api.sign_in(EMAIL).account_id


def test_spaces_in_a_pasted_code_do_not_matter(api):
    code = api.obtain_code(EMAIL)

    assert api.verify_code(EMAIL, f" {code[:3]}\N{NO-BREAK SPACE}{code[3:]}\n").status_code == 200


def test_a_code_keeps_its_leading_zeros(api):
    with patch("secrets.randbelow", return_value=42):
        assert api.obtain_code(EMAIL) == "000042"


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ruth",
        "ruth@example",
        "ruth@example.com,naomi@example.com",
        "ruth@example.com\r\nBcc: naomi@example.com",
        "=?utf-8?q?naomi?=@example.com",
        "ruth\0@example.com",
    ],
)
def test_an_invalid_address_is_refused_and_gets_no_mail(api, email):
    response = api.request_code(email)

    assert list(response.json["fields"]) == ["email"]
    assert api.receive_mail() == []


def test_a_wrong_code_is_invalid(api):
    code = api.obtain_code(EMAIL)

    assert get_error(api.verify_code(EMAIL, get_wrong_code(code))) == (401, "invalid_code")


def test_a_code_does_not_work_for_another_address(api):
    code = api.obtain_code(EMAIL)

    assert get_error(api.verify_code("naomi@example.com", code)) == (401, "expired_code")


def test_a_code_works_once_even_in_parallel(api):
    code = api.obtain_code(EMAIL)

    statuses = run_in_parallel(lambda _: api.verify_code(EMAIL, code).status_code, 8)

    assert Counter(statuses) == {200: 1, 401: 7}


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 401)])
def test_a_code_lasts_ten_minutes(api, clock, age_sec, expected_status):
    code = api.obtain_code(EMAIL)
    clock.shift(timedelta(seconds=age_sec))

    assert api.verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_invalidate_the_code(api, wrong_count, expected_status):
    code = api.obtain_code(EMAIL)
    for _ in range(wrong_count):
        api.verify_code(EMAIL, get_wrong_code(code))

    assert api.verify_code(EMAIL, code).status_code == expected_status


def test_only_five_parallel_attempts_are_compared(api):
    wrong_code = get_wrong_code(api.obtain_code(EMAIL))

    codes = run_in_parallel(lambda _: api.verify_code(EMAIL, wrong_code).json["code"], 14)

    assert Counter(codes) == {"invalid_code": 5, "expired_code": 9}


def test_a_new_code_replaces_the_previous_one(api, clock):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        api.obtain_code(EMAIL)
        clock.shift(timedelta(seconds=30))
        api.obtain_code(EMAIL)

    assert api.verify_code(EMAIL, "111111").status_code == 401
    assert api.verify_code(EMAIL, "222222").status_code == 200


def test_replies_do_not_reveal_whether_an_account_exists(api):
    api.sign_in(EMAIL)

    def collect_replies(email):
        with patch("secrets.randbelow", return_value=111111):
            responses = [
                api.verify_code(email, "000000"),
                api.request_code(email),
                api.verify_code(email, "000000"),
            ]
        return [(response.status_code, response.json) for response in responses]

    assert collect_replies(EMAIL) == collect_replies("naomi@example.com")


@pytest.mark.usefixtures("clock")
def test_a_pending_code_and_its_address_are_not_stored_in_clear(api):
    with patch("secrets.randbelow", return_value=975318):
        api.request_code(EMAIL)

    assert api.count_rows("outbox_messages") == 1
    assert "975318" not in api.dump_database()
    assert EMAIL not in api.dump_database()
