"""The published catalog, as the app receives it."""

import datetime
from typing import Literal

from stillbrook.api.schemas import Schema, Timestamp

Theme = Literal["anxiety", "morning", "sleep", "gratitude", "general"]
PromptCategory = Literal["scripture", "gratitude", "growth", "journey"]


class Verse(Schema):
    id: str
    date: datetime.date
    translation: str
    reference: str
    text: str


class Devotional(Schema):
    id: str
    date: datetime.date
    translation: str
    title: str
    passage_ref: str
    passage_text: str
    reflection: str
    action_step: str
    prompt_id: str | None


class Caption(Schema):
    start_sec: float
    text: str


class Meditation(Schema):
    id: str
    title: str
    summary: str
    theme: Theme
    duration_sec: int
    scripture_ref: str
    scripture_text: str
    translation: str
    audio_url: str
    audio_bytes: int
    published: bool
    captions: list[Caption]


class Prompt(Schema):
    id: str
    category: PromptCategory
    text: str


class BreathingPattern(Schema):
    id: str
    name: str
    inhale: int
    hold1: int
    exhale: int
    hold2: int


class Catalog(Schema):
    updated_at: Timestamp
    verses: list[Verse]
    devotionals: list[Devotional]
    meditations: list[Meditation]
    prompts: list[Prompt]
    breathing_patterns: list[BreathingPattern]


class CatalogQuery(Schema):
    since: Timestamp | None = None
