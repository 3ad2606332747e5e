import pytest
from cryptography.fernet import Fernet

from tests.support.api_client import create_entry
from tests.support.keys import BACKUP_ENCRYPTION_KEY

NEW_KEY = Fernet.generate_key().decode()
BOTH_KEYS = f"{NEW_KEY}, {BACKUP_ENCRYPTION_KEY}"


@pytest.mark.parametrize("text", ["quiet morning", "thankfulness", "gratitude-01", "What are you"])
def test_text_tags_and_prompt_are_not_stored_in_clear(api, phone, text):
    phone.put_entries(create_entry())

    assert text in phone.get_page().text
    assert text not in api.dump_database()


def test_an_older_key_still_decrypts(create_api, phone):
    phone.put_entries(create_entry(body="Old"))

    assert phone.use_api(create_api(BACKUP_ENCRYPTION_KEYS=BOTH_KEYS)).get_bodies() == ["Old"]


def test_after_rotation_the_old_key_is_not_needed(create_api, phone, run_command, monkeypatch):
    phone.put_entries(*[create_entry() for _ in range(200)])
    phone.put_entries(create_entry())
    expected = [phone.get_page(0).json, phone.get_page(200).json]
    monkeypatch.setenv("BACKUP_ENCRYPTION_KEYS", BOTH_KEYS)

    result = run_command("backup", "rotate-keys")

    phone = phone.use_api(create_api(BACKUP_ENCRYPTION_KEYS=NEW_KEY))
    assert "Re-encrypted 201 entries" in result.output
    assert [phone.get_page(0).json, phone.get_page(200).json] == expected


def test_rotation_without_the_old_key_stops_and_loses_nothing(phone, run_command, monkeypatch):
    phone.put_entries(create_entry(body="Old"))
    monkeypatch.setenv("BACKUP_ENCRYPTION_KEYS", NEW_KEY)

    result = run_command("backup", "rotate-keys")

    assert result.exit_code == 1
    assert "No key in BACKUP_ENCRYPTION_KEYS decrypts" in result.stderr
    assert phone.get_bodies() == ["Old"]
