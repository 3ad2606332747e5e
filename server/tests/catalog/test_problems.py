"""A mistake is reported with its file, line, entry and field."""

import pytest

DEVOTIONALS = "devotionals/01-january.yaml"
MEDITATION = "meditations/rest.yaml"
PATTERNS = "breathing-patterns.yaml"
VERSES = "verses.yaml"


@pytest.mark.parametrize(
    ("file", "old", "new", "expected"),
    [
        (VERSES, "01-11", "02-30", ":5, entry 02-30, field date: The date 02-30 does not exist"),
        (VERSES, "01-11", "2027-02-29", "field date: The date 2027-02-29 does not exist"),
        (VERSES, "01-11", "1/11", "field date: Expected MM-DD or YYYY-MM-DD, got '1/11'"),
        (VERSES, "01-11", "01-10", "field date: Duplicate date 01-10, first used at verses.yaml:1"),
        (VERSES, "translation", "translaton", ":7, entry 01-11, field translaton: Unknown key"),
        (VERSES, "  text: The second verse.\n", "", "entry 01-11, field text: The key is required"),
        (VERSES, "The second verse.", "", "field text: The value is empty"),
        (VERSES, "The second verse.", "'  '", "field text: String should have at least 1"),
        (VERSES, "The second verse.", "[Selah]", "field text: Expected text"),
        (VERSES, "The second verse.", "He said: rest", ":8: Invalid YAML"),
        (VERSES, "  translation", "\ttranslation", ":7: Invalid YAML"),
        (
            DEVOTIONALS,
            "gratitude-01",
            "gratitude-1",
            "promptId: prompts.yaml has no id gratitude-1",
        ),
        (
            PATTERNS,
            "4\n  hold1: 7\n  exhale: 8",
            "0\n  hold1: 0\n  exhale: 0",
            "the cycle is empty",
        ),
        (PATTERNS, "inhale: 4", "inhale: 11", "field inhale: Input should be less than or equal"),
        (PATTERNS, "inhale: 4", "inhale: 4.5", "field inhale: Input should be a valid integer"),
        (MEDITATION, "theme: sleep", "theme: night", "entry rest, field theme: Input should be"),
        (MEDITATION, "id: rest", "id: sleep", "field id: The file must be named sleep.yaml"),
        (MEDITATION, "rest.m4a", "other.m4a", "field audio: audio/other.m4a does not exist"),
        (MEDITATION, "rest.m4a", "../rest.m4a", "field audio: Expected the name of an .m4a file"),
        (MEDITATION, "durationSec: 5", "durationSec: 7", "lasts 5.0 s, but durationSec is 7"),
        (MEDITATION, "startSec: 3", "startSec: 0.5", "script.2.startSec: Must exceed the previous"),
        (MEDITATION, "startSec: 3", "startSec: 5", "script.2.startSec: Must be below durationSec"),
        (MEDITATION, "    startSec: 3\n", "", "script.2.startSec: Required when published"),
    ],
)
def test_reports_one_mistake_once(editor, file, old, new, expected):
    editor.replace_text(file, old, new)

    (problem,) = editor.list_problems()

    assert problem.startswith(f"{file}:")
    assert expected in problem


def test_reports_the_mistakes_of_all_files_at_once(editor):
    editor.replace_text(VERSES, "01-11", "13-01")
    editor.replace_text(DEVOTIONALS, "gratitude-01", "missing")
    editor.replace_text(PATTERNS, "name: Calm", "name: [")

    files = [problem.partition(":")[0] for problem in editor.list_problems()]

    assert files == [PATTERNS, DEVOTIONALS, VERSES]


def test_reports_a_duplicate_id(editor):
    editor.append_text("prompts.yaml", editor.read_file("prompts.yaml"))

    assert editor.list_problems() == [
        "prompts.yaml:4, entry gratitude-01, field id: "
        "Duplicate id gratitude-01, first used at prompts.yaml:1"
    ]


def test_reports_a_date_that_two_files_use(editor):
    editor.write_file("devotionals/02-february.yaml", editor.read_file(DEVOTIONALS))

    (problem,) = editor.list_problems()

    assert f"Duplicate date 01-10, first used at {DEVOTIONALS}:1" in problem


def test_an_unreadable_prompts_file_does_not_make_every_prompt_unknown(editor):
    editor.write_file("prompts.yaml", "")

    assert editor.list_problems() == ["prompts.yaml: The file is empty"]


def test_reports_a_missing_file(editor):
    (editor.source_directory / VERSES).unlink()

    (problem,) = editor.list_problems()

    assert problem.startswith("verses.yaml: Cannot read the file")


def test_reports_a_file_that_would_be_skipped_for_its_extension(editor):
    editor.write_file("devotionals/02-february.yaml.txt", "[]")

    assert editor.list_problems() == [
        "devotionals/02-february.yaml.txt: Expected a file name that ends in .yaml"
    ]


def test_reports_audio_in_another_format(editor):
    editor.write_file("audio/rest.m4a", "ID3 and the rest of an MP3 file")

    (problem,) = editor.list_problems()

    assert "audio/rest.m4a is not M4A audio" in problem
