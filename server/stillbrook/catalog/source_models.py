"""The entries of the editor's YAML files."""

import datetime
import re
import unicodedata
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from stillbrook.catalog.schemas import PromptCategory, Theme

DEFAULT_TRANSLATION = "WEB"
LEAP_YEAR = 2000
MAX_ID_LENGTH = 100
MAX_PROMPT_LENGTH = 500


def normalize_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())


def normalize_paragraphs(text: str) -> str:
    return "\n\n".join(normalize_line(paragraph) for paragraph in re.split(r"\n\s*\n", text))


def validate_id(value: str) -> str:
    if not re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", value):
        raise ValueError(f"Expected lower-case letters, digits and hyphens, got {value!r}")
    return value


def validate_date_key(value: str) -> str:
    match = re.fullmatch(r"(?:([0-9]{4})-)?([0-9]{2})-([0-9]{2})", value)
    if match is None:
        raise ValueError(f"Expected MM-DD or YYYY-MM-DD, got {value!r}")
    year, month, day = match.groups()
    try:
        datetime.date(int(year or LEAP_YEAR), int(month), int(day))
    except ValueError:
        raise ValueError(f"The date {value} does not exist (the month comes first)") from None
    return value


def validate_audio_file_name(value: str) -> str:
    if not re.fullmatch(r"[\w .-]+\.m4a", value):
        raise ValueError(f"Expected the name of an .m4a file in audio/, got {value!r}")
    return value


Id = Annotated[str, Field(max_length=MAX_ID_LENGTH), AfterValidator(validate_id)]
DateKey = Annotated[str, AfterValidator(validate_date_key)]
Line = Annotated[str, Field(min_length=1), AfterValidator(normalize_line)]
Paragraphs = Annotated[str, Field(min_length=1), AfterValidator(normalize_paragraphs)]
PhaseSeconds = Annotated[int, Field(ge=0, le=10)]
Seconds = Annotated[float, Field(ge=0, allow_inf_nan=False)]


class SourceModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", frozen=True, str_strip_whitespace=True
    )


class DatedSource(SourceModel):
    date: DateKey
    translation: Line = DEFAULT_TRANSLATION


class VerseSource(DatedSource):
    reference: Line
    text: Line


class DevotionalSource(DatedSource):
    title: Line
    passage_ref: Line
    passage_text: Paragraphs
    reflection: Paragraphs
    action_step: Line
    prompt_id: Id | None = None


class PromptSource(SourceModel):
    id: Id
    category: PromptCategory
    text: Line = Field(max_length=MAX_PROMPT_LENGTH)


class BreathingPatternSource(SourceModel):
    id: Id
    name: Line
    inhale: PhaseSeconds
    hold1: PhaseSeconds
    exhale: PhaseSeconds
    hold2: PhaseSeconds

    @model_validator(mode="after")
    def require_positive_cycle(self) -> Self:
        if self.inhale + self.hold1 + self.exhale + self.hold2 == 0:
            raise ValueError("inhale, hold1, exhale and hold2 are all 0, so the cycle is empty")
        return self


class ScriptLineSource(SourceModel):
    text: Line
    # A draft has no caption times until its audio exists.
    start_sec: Seconds | None = None
    pause_sec: Seconds | None = None


class MeditationSource(SourceModel):
    id: Id
    title: Line
    summary: Line
    theme: Theme
    duration_sec: int = Field(gt=0)
    scripture_ref: Line
    scripture_text: Paragraphs
    translation: Line = DEFAULT_TRANSLATION
    published: bool
    audio: Annotated[str, AfterValidator(validate_audio_file_name)]
    voice: Literal["synthetic", "recorded"] = "synthetic"
    script: list[ScriptLineSource] = Field(min_length=1)
