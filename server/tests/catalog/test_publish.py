import errno
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from stillbrook.settings import CatalogSettings

MEDITATION = "meditations/rest.yaml"


def write_verses(editor, *dates):
    lines = [f"- {{date: {date}, reference: Sample 1:1, text: For {date}}}\n" for date in dates]
    editor.write_file("verses.yaml", "".join(lines))


def publish_texts_by_date(editor):
    return {verse["date"]: verse["text"] for verse in editor.publish_catalog()["verses"]}


def read_output(editor):
    return {path: path.read_bytes() for path in editor.output_directory.rglob("*.*")}


def test_the_repository_catalog_is_valid(run_command, monkeypatch):
    monkeypatch.delenv("CATALOG_SOURCE_DIRECTORY")
    assert CatalogSettings().catalog_source_directory.name == "catalog"

    result = run_command("catalog", "check")

    assert result.exit_code == 0, result.output


def test_publishes_a_verse_with_its_date_and_default_translation(editor):
    assert editor.publish_catalog()["verses"][0] == {
        "id": "verse-2027-01-10",
        "date": "2027-01-10",
        "reference": "Sample 23:1",
        "text": "A “quoted” verse, with a café.",
        "translation": "WEB",
    }


def test_publishes_a_script_as_captions(editor):
    assert editor.publish_catalog()["meditations"][0]["captions"] == [
        {"startSec": 0.5, "text": "Breathe in."},
        {"startSec": 3, "text": "Breathe out."},
    ]


def test_the_window_runs_from_30_days_back_to_180_days_ahead(editor):
    write_verses(editor, "12-10", "12-11", "07-09", "07-10")

    assert list(publish_texts_by_date(editor)) == ["2026-12-11", "2027-07-09"]


@pytest.mark.parametrize(("year", "expected"), [(2027, "For 2027-03-28"), (2028, "For 03-28")])
def test_a_dated_entry_overrides_the_recurring_one_in_its_year_only(editor, clock, year, expected):
    write_verses(editor, "2027-03-28", "03-28")
    clock.move_to(datetime(year, 3, 1, tzinfo=UTC))

    assert publish_texts_by_date(editor) == {f"{year}-03-28": expected}


@pytest.mark.parametrize(("year", "expected"), [(2027, []), (2028, ["2028-02-29"])])
def test_february_29_appears_in_leap_years_only(editor, clock, year, expected):
    write_verses(editor, "02-29")
    clock.move_to(datetime(year, 2, 1, tzinfo=UTC))

    assert list(publish_texts_by_date(editor)) == expected


def test_unchanged_content_keeps_updated_at(editor, clock):
    editor.publish_catalog()
    clock.shift(timedelta(hours=1))

    assert editor.publish_catalog()["updatedAt"] == "2027-01-10T12:00:00.000Z"


@pytest.mark.parametrize(
    ("hours", "expected"), [(1, "2027-01-10T13:00:00.000Z"), (-1, "2027-01-10T12:00:00.001Z")]
)
def test_changed_content_increases_updated_at_wherever_the_clock_moved(
    editor, clock, hours, expected
):
    editor.publish_catalog()
    clock.shift(timedelta(hours=hours))
    write_verses(editor, "01-10")

    assert editor.publish_catalog()["updatedAt"] == expected


def test_an_invalid_catalog_leaves_the_published_one(editor, run_command):
    editor.publish_catalog()
    expected = read_output(editor)
    write_verses(editor, "02-30")

    assert run_command("catalog", "publish").exit_code == 1
    assert read_output(editor) == expected


def test_a_full_disk_leaves_the_published_catalog(editor, run_command):
    editor.publish_catalog()
    expected = read_output(editor)
    write_verses(editor, "01-10")

    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        result = run_command("catalog", "publish")

    assert "No space left on device" in result.stderr
    assert read_output(editor) == expected


def test_a_draft_meditation_needs_no_audio(editor):
    editor.replace_text(MEDITATION, "published: true", "published: no")
    (editor.source_directory / "audio" / "rest.m4a").unlink()

    assert editor.publish_catalog()["meditations"] == []


def test_publishing_needs_no_secret_and_no_database(editor, monkeypatch):
    for name in ("DATABASE_URL", "JWT_SECRET_KEY", "BACKUP_ENCRYPTION_KEYS"):
        monkeypatch.delenv(name)

    assert len(editor.publish_catalog()["verses"]) == 2


def test_publishing_during_a_database_outage_succeeds_with_a_warning(
    editor, run_command, database_proxy, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", database_proxy.url)
    database_proxy.stop()

    result = run_command("catalog", "publish")

    assert result.exit_code == 0
    assert "Open apps were not notified" in result.stderr
