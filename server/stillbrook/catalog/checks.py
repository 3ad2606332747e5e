"""Rules that span several entries or files."""

from collections.abc import Iterator
from pathlib import Path
from typing import cast

from mutagen import MutagenError
from mutagen.mp4 import MP4, MP4Info

from stillbrook.catalog.problems import Problem
from stillbrook.catalog.source_models import MeditationSource
from stillbrook.catalog.yaml_reader import RawEntry

AUDIO_DURATION_TOLERANCE_SEC = 1


def find_duplicates(entries: list[RawEntry], key: str) -> Iterator[Problem]:
    first_entries: dict[str, RawEntry] = {}
    for entry in entries:
        value = entry.get_text(key)
        if value is None:
            continue
        first = first_entries.setdefault(value, entry)
        if first is not entry:
            message = f"Duplicate {key} {value}, first used at {first.file}:{first.line}"
            yield entry.create_problem((key,), message)


def find_unknown_prompts(devotionals: list[RawEntry], prompts: list[RawEntry]) -> Iterator[Problem]:
    prompt_ids = {prompt.get_text("id") for prompt in prompts}
    for devotional in devotionals:
        prompt_id = devotional.get_text("promptId")
        if prompt_id and prompt_id not in prompt_ids:
            yield devotional.create_problem(("promptId",), f"prompts.yaml has no id {prompt_id}")


def find_meditation_problems(
    entry: RawEntry, meditation: MeditationSource, audio_directory: Path
) -> Iterator[Problem]:
    if Path(entry.file).stem != meditation.id:
        yield entry.create_problem(("id",), f"The file must be named {meditation.id}.yaml")
    if meditation.published:
        yield from find_caption_problems(entry, meditation)
        yield from find_audio_problems(entry, meditation, audio_directory)


def find_caption_problems(entry: RawEntry, meditation: MeditationSource) -> Iterator[Problem]:
    previous_start_sec = None
    for index, line in enumerate(meditation.script):
        path = ("script", index, "startSec")
        if line.start_sec is None:
            yield entry.create_problem(path, "Required when published. Run npm run catalog:audio")
        elif line.start_sec >= meditation.duration_sec:
            yield entry.create_problem(path, f"Must be below durationSec {meditation.duration_sec}")
        elif previous_start_sec is not None and line.start_sec <= previous_start_sec:
            yield entry.create_problem(path, f"Must exceed the previous one, {previous_start_sec}")
        previous_start_sec = line.start_sec


def find_audio_problems(
    entry: RawEntry, meditation: MeditationSource, audio_directory: Path
) -> Iterator[Problem]:
    file = f"audio/{meditation.audio}"
    path = audio_directory / meditation.audio
    if not path.is_file():
        yield entry.create_problem(("audio",), f"{file} does not exist")
        return
    try:
        length_sec = cast(MP4Info, MP4(path).info).length
    except MutagenError as error:
        yield entry.create_problem(("audio",), f"{file} is not M4A audio: {error}")
        return
    if abs(length_sec - meditation.duration_sec) > AUDIO_DURATION_TOLERANCE_SEC:
        message = f"{file} lasts {length_sec:.1f} s, but durationSec is {meditation.duration_sec}"
        yield entry.create_problem(("durationSec",), message)
