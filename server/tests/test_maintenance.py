from datetime import UTC, datetime, timedelta

import pytest

from stillbrook.jobs.maintenance import purge_expired_data, republish_catalog
from stillbrook.jobs.worker import create_scheduler
from tests.support.api_client import create_entry


@pytest.fixture(autouse=True)
def freeze_clock_before_other_fixtures(clock):
    return clock


@pytest.fixture
def purge_after(api, clock):
    def advance_and_purge(**duration):
        clock.shift(timedelta(**duration))
        purge_expired_data(api.resources)

    return advance_and_purge


@pytest.fixture
def deleted_entry(phone):
    """An entry whose deletion is revision 2."""
    entry = create_entry(body="Deleted text")
    phone.put_entries(entry)
    phone.put_entries({**entry, "deleted": True, "baseRevision": 1})
    return entry


@pytest.mark.usefixtures("deleted_entry")
def test_deleted_text_stays_for_30_days(phone, purge_after):
    purge_after(days=30, seconds=-1)

    assert phone.get_bodies() == ["Deleted text"]


@pytest.mark.usefixtures("deleted_entry")
def test_after_30_days_a_deleted_entry_is_a_tombstone(phone, purge_after):
    (entry,) = phone.get_entries()

    purge_after(days=30)

    tombstone = {**entry, "body": "", "tags": [], "promptId": None, "promptText": None}
    assert phone.get_entries() == [tombstone]


def test_an_old_phone_cannot_bring_a_purged_entry_back(phone, deleted_entry, purge_after):
    purge_after(days=30)

    response = phone.put_entries({**deleted_entry, "baseRevision": 1})

    assert response.json["conflicts"][0]["deleted"] is True


def test_a_restored_entry_is_not_purged(phone, deleted_entry, purge_after):
    phone.put_entries({**deleted_entry, "body": "Restored", "baseRevision": 2})

    purge_after(days=30)

    assert phone.get_bodies() == ["Restored"]


def test_rewriting_a_deleted_entry_does_not_postpone_its_purge(phone, deleted_entry, purge_after):
    purge_after(days=20)
    phone.put_entries({**deleted_entry, "tags": [], "deleted": True, "baseRevision": 2})

    purge_after(days=10)

    assert phone.get_bodies() == [""]


@pytest.mark.usefixtures("phone")
@pytest.mark.parametrize(
    ("table", "lifetime"),
    [
        ("sign_in_codes", timedelta(minutes=10)),
        ("rate_limit_events", timedelta(days=1)),
        ("device_sessions", timedelta(days=90)),
    ],
)
def test_rows_are_purged_when_they_expire(api, purge_after, table, lifetime):
    api.request_code("naomi@example.com")
    purge_after(seconds=lifetime.total_seconds() - 1)
    assert api.count_rows(table) > 0

    purge_after(seconds=1)

    assert api.count_rows(table) == 0


def test_republishing_moves_the_window_forward(api, editor, clock):
    editor.publish_catalog()
    clock.shift(timedelta(days=300))

    republish_catalog(api.resources)

    assert api.send_request("GET", "/catalog").json["verses"][0]["date"] == "2028-01-10"


def test_the_republish_is_scheduled_for_monday_whenever_the_worker_starts(api):
    (job,) = [
        job for job in create_scheduler(api.resources).get_jobs() if job.func is republish_catalog
    ]

    next_time = job.trigger.get_next_fire_time(None, datetime(2027, 1, 12, tzinfo=UTC))

    assert next_time == datetime(2027, 1, 18, 3, tzinfo=UTC)
