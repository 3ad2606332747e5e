"""The files of the catalog output directory."""

import gzip
import os
import uuid
from datetime import datetime
from functools import lru_cache
from pathlib import Path

import brotli

from stillbrook.api.schemas import format_timestamp
from stillbrook.catalog.build import AUDIO_HASH_LENGTH
from stillbrook.catalog.schemas import Catalog

CATALOG_FILE = "catalog.json"
# By content encoding, smallest first.
COMPRESSED_CATALOG_FILES = {"br": "catalog.json.br", "gzip": "catalog.json.gz"}
# A copy of the catalog's updatedAt, so that a 204 reply never reads the catalog.
UPDATED_AT_FILE = "updated-at.txt"
AUDIO_DIRECTORY = "audio"


def read_updated_at(output_directory: Path) -> datetime | None:
    """Return the published catalog's updatedAt, or None if nothing is published."""
    path = output_directory / UPDATED_AT_FILE
    try:
        status = path.stat()
    except FileNotFoundError:
        return None
    return read_timestamp_file(path, version=(status.st_ino, status.st_mtime_ns))


@lru_cache(maxsize=1)
def read_timestamp_file(path: Path, version: tuple[int, int]) -> datetime:
    """`version` is only part of the cache key: a replaced file is read again."""
    return datetime.fromisoformat(path.read_text("ascii"))


def is_published(output_directory: Path, catalog: Catalog) -> bool:
    """Return whether the published JSON is exactly `catalog`."""
    path = output_directory / CATALOG_FILE
    return path.is_file() and path.read_bytes() == catalog.model_dump_json().encode()


def write_catalog(output_directory: Path, catalog: Catalog, audio_paths: dict[str, Path]) -> None:
    """Write `catalog` and its audio. `audio_paths` maps each published file name to its source.

    Each file is replaced atomically, and only after the files that it refers to.
    """
    audio_directory = output_directory / AUDIO_DIRECTORY
    audio_directory.mkdir(parents=True, exist_ok=True)
    for name, source_path in audio_paths.items():
        if not (audio_directory / name).exists():
            write_atomically(audio_directory / name, source_path.read_bytes())

    content = catalog.model_dump_json().encode()
    updated_at = format_timestamp(catalog.updated_at).encode()
    write_atomically(output_directory / COMPRESSED_CATALOG_FILES["br"], brotli.compress(content))
    write_atomically(output_directory / COMPRESSED_CATALOG_FILES["gzip"], gzip.compress(content))
    write_atomically(output_directory / CATALOG_FILE, content)
    write_atomically(output_directory / UPDATED_AT_FILE, updated_at)

    # The pattern matches hashed names only, so the editor's own recordings are never removed.
    for path in audio_directory.glob(f"*.{'[0-9a-f]' * AUDIO_HASH_LENGTH}.m4a"):
        if path.name not in audio_paths:
            path.unlink()


def write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f".{uuid.uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
