"""Turns the editor's entries into the catalog that the app receives."""

import hashlib
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import TypeVar

from stillbrook.catalog.schemas import (
    BreathingPattern,
    Caption,
    Catalog,
    Devotional,
    Meditation,
    Prompt,
    Verse,
)
from stillbrook.catalog.source import CatalogSource
from stillbrook.catalog.source_models import DatedSource, MeditationSource

DAYS_BACK = 30
DAYS_AHEAD = 180
WINDOW_DAY_COUNT = DAYS_BACK + 1 + DAYS_AHEAD
AUDIO_HASH_LENGTH = 16

DatedT = TypeVar("DatedT", bound=DatedSource)


def build_catalog(source: CatalogSource, now: datetime) -> Catalog:
    return Catalog(
        updated_at=now,
        verses=[
            Verse(id=f"verse-{day}", date=day, **entry.model_dump(exclude={"date"}))
            for day, entry in expand_dates(source.verses, now.date())
        ],
        devotionals=[
            Devotional(id=f"devotional-{day}", date=day, **entry.model_dump(exclude={"date"}))
            for day, entry in expand_dates(source.devotionals, now.date())
        ],
        meditations=[
            build_meditation(entry, source.audio_directory / entry.audio)
            for entry in source.meditations
            if entry.published
        ],
        prompts=[Prompt(**entry.model_dump()) for entry in source.prompts],
        breathing_patterns=[
            BreathingPattern(**entry.model_dump()) for entry in source.breathing_patterns
        ],
    )


def expand_dates(entries: list[DatedT], today: date) -> Iterator[tuple[date, DatedT]]:
    """Yield each day of the window that has an entry. `YYYY-MM-DD` overrides `MM-DD`."""
    entries_by_date = {entry.date: entry for entry in entries}
    for offset in range(-DAYS_BACK, DAYS_AHEAD + 1):
        day = today + timedelta(days=offset)
        entry = entries_by_date.get(day.isoformat()) or entries_by_date.get(f"{day:%m-%d}")
        if entry:
            yield day, entry


def build_meditation(entry: MeditationSource, audio_path: Path) -> Meditation:
    audio = audio_path.read_bytes()
    content_hash = hashlib.sha256(audio).hexdigest()[:AUDIO_HASH_LENGTH]
    return Meditation(
        **entry.model_dump(exclude={"audio", "voice", "script"}),
        audio_url=f"/audio/{entry.id}.{content_hash}.m4a",
        audio_bytes=len(audio),
        captions=[Caption(**line.model_dump(exclude={"pause_sec"})) for line in entry.script],
    )
