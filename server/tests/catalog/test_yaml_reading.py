"""A file is read as its editor meant it, or refused with the cause."""

import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from stillbrook.catalog.problems import InvalidCatalogError
from stillbrook.catalog.source import load_catalog_source

DEVOTIONALS = "devotionals/01-january.yaml"
VERSES = "verses.yaml"


@pytest.mark.parametrize(
    ("encoding", "newline"), [("utf-8-sig", "\n"), ("utf-8", "\r\n"), ("utf-8-sig", "\r\n")]
)
def test_files_saved_on_windows_give_the_same_catalog(editor, encoding, newline):
    expected = editor.publish_catalog()
    for file in (VERSES, DEVOTIONALS):
        editor.write_file(file, editor.read_file(file).replace("\n", newline), encoding)

    assert editor.publish_catalog() == expected


@pytest.mark.parametrize("encoding", ["utf-16", "utf-16-le", "cp1252"])
def test_another_encoding_is_named_as_the_cause(editor, encoding):
    editor.write_file(VERSES, editor.read_file(VERSES), encoding)

    (problem,) = editor.list_problems()

    assert problem.startswith(VERSES)
    assert "UTF-8" in problem


@pytest.mark.parametrize("value", ["23:1", "no", "010", "1.10", "2027-01-10", "Psalm 23#1"])
def test_an_unquoted_value_stays_as_typed(editor, value):
    editor.replace_text(VERSES, "Sample 23:1", value)

    assert editor.publish_catalog()["verses"][0]["reference"] == value


@pytest.mark.parametrize("style", ["|", "|-", ">", ">-", ""])
def test_a_blank_line_separates_paragraphs_in_every_scalar_style(editor, style):
    editor.replace_text(DEVOTIONALS, "reflection: |", f"reflection: {style}")

    reflection = editor.publish_catalog()["devotionals"][0]["reflection"]

    assert reflection == "The first paragraph has two lines.\n\nThe second has one."


@pytest.mark.parametrize("value", ["", "null", "~"])
def test_an_empty_prompt_id_means_no_prompt(editor, value):
    editor.replace_text(DEVOTIONALS, "gratitude-01", value)

    assert editor.publish_catalog()["devotionals"][0]["promptId"] is None


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("Sing hymn #12 today.", "' #' starts a comment"),
        ("Sing hymn\n    #12 today.", "' #' starts a comment"),
        ("#1 of all", "' #' starts a comment"),
        ("&more to come", "YAML drops a leading '&'"),
        ("!Gloria a Dios", "YAML drops a leading '!'"),
        ("First.\n  text: Second.", "Duplicate key"),
    ],
)
def test_syntax_that_would_drop_text_is_refused(editor, text, cause):
    editor.replace_text(VERSES, "The second verse.", text)

    (problem,) = editor.list_problems()

    assert f"field text: {cause}" in problem


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("date: 01-10", "date: 01-10 # A Sunday"),
        ("- date: 01-11", "# Week two\n- date: 01-11"),
        ("The second verse.", "The second verse.\n  # Checked"),
        ("The second verse.", "'The second verse.' # Checked"),
    ],
)
def test_an_unambiguous_comment_changes_nothing(editor, old, new):
    expected = editor.publish_catalog()
    editor.replace_text(VERSES, old, new)

    assert editor.publish_catalog() == expected


def test_a_pasted_no_break_space_reads_as_a_space(editor):
    expected = editor.publish_catalog()
    editor.write_file(VERSES, editor.read_file(VERSES).replace(" ", "\N{NO-BREAK SPACE}"))

    assert editor.publish_catalog() == expected


def test_files_that_the_operating_system_adds_are_ignored(editor):
    expected = editor.publish_catalog()
    editor.write_file("devotionals/.DS_Store", "")
    editor.write_file("meditations/Thumbs.db", "")

    assert editor.publish_catalog() == expected


@given(text=st.text("ab #:-&!*|>'\"[]{},?%@", min_size=1).map(lambda text: f"a{text}b"))
def test_unquoted_text_is_read_whole_or_refused(editor, text):
    editor.write_file(VERSES, f"- date: 01-10\n  reference: Sample 1:1\n  text: {text}\n")

    try:
        (verse,) = load_catalog_source(editor.source_directory).verses
    except InvalidCatalogError:
        assert " #" in text or ": " in text
    else:
        assert verse.text == " ".join(text.split())


@given(text=st.text(st.characters(categories=["Lu", "Nd", "P"], max_codepoint=0x2FF), min_size=1))
def test_quoted_text_is_always_read_whole(editor, text):
    editor.write_file(VERSES, f"- date: 01-10\n  reference: R\n  text: {json.dumps(text)}\n")

    assert load_catalog_source(editor.source_directory).verses[0].text == text
