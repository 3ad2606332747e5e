from dataclasses import dataclass
from datetime import timedelta
from pathlib import PurePosixPath

from stillbrook.catalog.build import build_catalog
from stillbrook.catalog.schemas import Catalog
from stillbrook.catalog.source import load_catalog_source
from stillbrook.catalog.storage import is_published, read_updated_at, write_catalog
from stillbrook.clock import get_current_time
from stillbrook.settings import CatalogSettings


@dataclass(frozen=True)
class PublishResult:
    catalog: Catalog
    has_changed: bool


def publish_catalog(settings: CatalogSettings) -> PublishResult:
    """Validate the source directory and publish it. InvalidCatalogError leaves the output as is."""
    output_directory = settings.catalog_output_directory
    source = load_catalog_source(settings.catalog_source_directory)
    catalog = build_catalog(source, get_current_time())

    has_changed = True
    if previous_updated_at := read_updated_at(output_directory):
        backdated_catalog = catalog.model_copy(update={"updated_at": previous_updated_at})
        has_changed = not is_published(output_directory, backdated_catalog)
        # Phones compare updatedAt, so it must increase even if the clock has moved backwards.
        next_updated_at = max(catalog.updated_at, previous_updated_at + timedelta(milliseconds=1))
        updated_at = next_updated_at if has_changed else previous_updated_at
        catalog = catalog.model_copy(update={"updated_at": updated_at})

    source_paths = {entry.id: source.audio_directory / entry.audio for entry in source.meditations}
    audio_paths = {
        PurePosixPath(meditation.audio_url).name: source_paths[meditation.id]
        for meditation in catalog.meditations
    }
    write_catalog(output_directory, catalog, audio_paths)
    return PublishResult(catalog, has_changed)
