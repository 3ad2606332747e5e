import pytest

from tests.support.api_client import create_entry, get_error


@pytest.mark.parametrize(
    "overrides",
    [
        {"body": "🙏" * 5000},
        {"tags": ["🙏" * 30] * 10},
        {"promptText": "🙏" * 500},
        {"body": "", "tags": [], "promptId": None, "promptText": None, "deleted": True},
    ],
)
def test_accepts_an_entry_at_a_limit(phone, overrides):
    assert phone.put_entries(create_entry(**overrides)).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"body": "a" * 5001}, "body"),
        ({"body": ""}, "body"),
        ({"body": " \n"}, "body"),
        ({"body": "half an emoji \ud83d"}, "body"),
        ({"tags": ["tag"] * 11}, "tags"),
        ({"tags": ["a" * 31]}, "tags.0"),
        ({"tags": [""]}, "tags.0"),
        ({"promptText": "a" * 501}, "promptText"),
        ({"id": "1"}, "id"),
        ({"deleted": "false"}, "deleted"),
        ({"createdAt": "2027-01-09T07:30:00"}, "createdAt"),
        ({"createdAt": "0001-01-01T00:00:00+14:00"}, "createdAt"),
        ({"baseRevision": 2**63}, "baseRevision"),
    ],
)
def test_names_the_invalid_field(phone, overrides, field):
    response = phone.put_entries(create_entry(**overrides))

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fields"]) == [f"entries.0.{field}"]


def test_names_every_invalid_entry_and_stores_none_of_the_request(phone):
    response = phone.put_entries(create_entry(body=""), create_entry(), create_entry(id=""))

    assert list(response.json["fields"]) == ["entries.0.body", "entries.2.id"]
    assert phone.get_entries() == []


def test_refuses_an_id_that_appears_twice(phone):
    entry = create_entry()

    assert list(phone.put_entries(entry, entry).json["fields"]) == ["entries.1.id"]


def test_refuses_more_than_200_entries(phone):
    response = phone.put_entries(*[create_entry() for _ in range(201)])

    assert list(response.json["fields"]) == ["entries"]


def test_refuses_the_entry_after_the_50000th(api, phone):
    api.execute_sql("UPDATE accounts SET entry_count = 49999")
    assert phone.put_entries(create_entry()).status_code == 200

    assert get_error(phone.put_entries(create_entry())) == (409, "entry_limit_reached")


def test_a_full_account_can_still_edit(api, phone):
    entry = create_entry()
    phone.put_entries(entry)
    api.execute_sql("UPDATE accounts SET entry_count = 50000")

    phone.put_entries({**entry, "body": "Edited", "baseRevision": 1})

    assert phone.get_bodies() == ["Edited"]
