import uuid
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.concurrency import run_in_parallel

EMAIL = "ruth@example.com"

pytestmark = pytest.mark.usefixtures("api", "clock")


def request_from(api, remote_address, forwarded_for=None):
    """Request a code for a new address, so that only the per-client limit applies."""
    return api.request_code(
        f"{uuid.uuid4().hex}@example.com",
        environ_base={"REMOTE_ADDR": remote_address},
        headers={"X-Forwarded-For": forwarded_for} if forwarded_for else {},
    ).status_code


def test_a_resend_must_wait_30_seconds(api, clock):
    assert api.request_code(EMAIL).json == {"resendAfterSec": 30}
    clock.shift(timedelta(seconds=10))

    response = api.request_code(EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "20"


def test_a_refused_resend_keeps_the_code_valid(api):
    code = api.obtain_code(EMAIL)
    assert api.request_code(EMAIL).status_code == 429

    assert api.verify_code(EMAIL, code).status_code == 200


def test_an_address_gets_5_codes_an_hour_and_15_a_day(api, clock):
    delays_sec = []
    for _ in range(15):
        delays_sec.append(api.request_code(EMAIL).json["resendAfterSec"])
        clock.shift(timedelta(seconds=delays_sec[-1]))

    assert delays_sec[:5] == [30, 30, 30, 30, 3600 - 120]
    assert sum(delays_sec) == timedelta(days=1).total_seconds()


def test_the_limit_holds_for_parallel_requests_to_several_instances(create_api):
    instances = [create_api(), create_api()]

    statuses = run_in_parallel(
        lambda index: instances[index % 2].request_code(EMAIL).status_code, 8
    )

    assert Counter(statuses) == {202: 1, 429: 7}


def test_a_clock_set_back_does_not_lock_an_address_out(api, clock):
    api.request_code(EMAIL)
    clock.shift(timedelta(days=-2))

    assert api.request_code(EMAIL).status_code == 202


def test_wrong_codes_count_against_the_client(create_api):
    api = create_api(SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR=2)

    statuses = [api.verify_code(EMAIL, "000000").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


@pytest.mark.parametrize(
    ("first", "second", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
        ("192.0.2.1:5000", "192.0.2.1:5001", 429),
    ],
)
def test_a_client_is_an_ipv4_address_or_an_ipv6_network(create_api, first, second, expected_status):
    api = create_api(SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR=1)
    request_from(api, first)

    assert request_from(api, second) == expected_status


def test_x_forwarded_for_is_ignored_by_default(create_api):
    api = create_api(SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR=1)
    request_from(api, "192.0.2.1", forwarded_for="198.51.100.1")

    assert request_from(api, "192.0.2.1", forwarded_for="198.51.100.2") == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 202), ("198.51.100.9, 192.0.2.1", 429)]
)
def test_behind_a_proxy_the_client_is_the_address_that_the_proxy_added(
    create_api, forwarded_for, expected_status
):
    api = create_api(SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR=1, TRUSTED_PROXY_COUNT=1)
    request_from(api, "127.0.0.1", forwarded_for="192.0.2.1")

    assert request_from(api, "127.0.0.1", forwarded_for) == expected_status
