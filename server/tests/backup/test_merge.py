import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.api_client import create_entry


@pytest.fixture
def entry(phone):
    """An entry that is backed up at revision 1."""
    entry = create_entry(body="Original")
    phone.put_entries(entry)
    return entry


def test_an_entry_comes_back_with_its_revision(phone, entry):
    del entry["baseRevision"]

    assert phone.get_entries() == [{**entry, "revision": 1}]


@given(body=st.text(st.characters(codec="utf-8")).map(lambda text: f" \0e\u0301{text}\r\n"))
def test_a_body_is_stored_exactly_as_sent(phone, body):
    (accepted,) = phone.put_entries(create_entry(body=body)).json["accepted"]

    assert phone.get_page(accepted["revision"] - 1).json["entries"][0]["body"] == body


def test_timestamps_come_back_in_utc_with_milliseconds(phone):
    phone.put_entries(create_entry(createdAt="2027-01-09T02:30:00.123456-05:00"))

    assert phone.get_entries()[0]["createdAt"] == "2027-01-09T07:30:00.123Z"


def test_a_second_phone_adds_to_the_backup_of_the_first(api, phone):
    phone.put_entries(*[create_entry(body=body) for body in "123"])
    second_phone = api.sign_in("ruth@example.com")

    second_phone.put_entries(create_entry(body="4"))

    assert phone.get_bodies() == second_phone.get_bodies() == ["1", "2", "3", "4"]


def test_an_edit_on_the_current_revision_wins_even_with_a_slow_clock(phone, entry):
    edit = {**entry, "body": "Edited", "updatedAt": "2001-01-01T00:00:00Z", "baseRevision": 1}

    assert phone.put_entries(edit).json["accepted"] == [{"id": entry["id"], "revision": 2}]
    assert phone.get_bodies() == ["Edited"]


@pytest.mark.parametrize("base_revision", [None, 1, 99])
@pytest.mark.parametrize("change", [{"body": "Second edit"}, {"deleted": True}])
def test_a_stale_write_is_a_conflict_and_changes_nothing(phone, entry, base_revision, change):
    phone.put_entries({**entry, "body": "First edit", "baseRevision": 1})
    expected = phone.get_entries()

    response = phone.put_entries({**entry, **change, "baseRevision": base_revision})

    assert response.json == {"accepted": [], "conflicts": expected}
    assert phone.get_entries() == expected


def test_a_conflict_does_not_block_the_other_writes(phone, entry):
    phone.put_entries({**entry, "body": "Stale"}, create_entry(body="New"))

    assert phone.get_bodies() == ["Original", "New"]


def test_repeating_a_request_changes_nothing(phone, entry):
    writes = [{**entry, "body": "Edited", "baseRevision": 1}, create_entry()]
    first_reply = phone.put_entries(*writes).json

    assert phone.put_entries(*writes).json == first_reply
    assert phone.get_page(3).json["entries"] == []


def test_an_edit_resent_on_the_revision_of_a_delete_restores_the_entry(phone, entry):
    phone.put_entries({**entry, "deleted": True, "baseRevision": 1})

    phone.put_entries({**entry, "body": "Edited", "baseRevision": 2})

    (stored,) = phone.get_entries()
    assert (stored["body"], stored["deleted"]) == ("Edited", False)


def test_an_unknown_id_with_a_base_revision_is_accepted_as_new(phone):
    response = phone.put_entries(create_entry(baseRevision=7))

    assert response.json["accepted"][0]["revision"] == 1


def test_pages_hold_200_entries_in_revision_order(phone):
    phone.put_entries(*[create_entry() for _ in range(200)])
    phone.put_entries(create_entry())

    first_page, second_page = phone.get_page(0).json, phone.get_page(1).json

    assert [entry["revision"] for entry in first_page["entries"]] == list(range(1, 201))
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


@pytest.mark.usefixtures("entry")
def test_an_account_cannot_read_the_entries_of_another(api):
    assert api.sign_in("naomi@example.com").get_entries() == []


@pytest.mark.parametrize("base_revision", [None, 1])
def test_two_accounts_keep_separate_entries_under_the_same_id(api, phone, entry, base_revision):
    other_phone = api.sign_in("naomi@example.com")

    response = other_phone.put_entries({**entry, "body": "Other", "baseRevision": base_revision})

    assert response.json["conflicts"] == []
    assert (phone.get_bodies(), other_phone.get_bodies()) == (["Original"], ["Other"])
