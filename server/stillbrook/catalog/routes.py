"""Serves the published files. No route here uses the database."""

from flask import Blueprint, Response, request, send_from_directory

from stillbrook.api.errors import ApiError
from stillbrook.api.operation import define_operation
from stillbrook.catalog import storage
from stillbrook.catalog.schemas import Catalog, CatalogQuery
from stillbrook.resources import get_resources

AUDIO_MEDIA_TYPE = "audio/mp4"
AUDIO_MAX_AGE_SEC = 365 * 24 * 60 * 60

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/catalog")
@define_operation(query=CatalogQuery, responses={200: Catalog, 204: None}, errors=[503])
def get_catalog(query: CatalogQuery) -> Response:
    """Get the whole catalog, or 204 if nothing was published after `since`."""
    directory = get_resources().settings.catalog_output_directory
    updated_at = storage.read_updated_at(directory)
    if updated_at is None:
        raise ApiError(503, "catalog_unavailable", "No catalog has been published.")
    if query.since and updated_at <= query.since:
        return Response(status=204, headers={"Cache-Control": "no-cache"})

    encoding = request.accept_encodings.best_match(storage.COMPRESSED_CATALOG_FILES)
    response = send_from_directory(
        directory,
        storage.COMPRESSED_CATALOG_FILES[encoding] if encoding else storage.CATALOG_FILE,
        mimetype="application/json",
        download_name=storage.CATALOG_FILE,
    )
    if encoding:
        response.content_encoding = encoding
    response.vary.add("Accept-Encoding")
    return response


@blueprint.get("/audio/<file>")
@define_operation(responses={200: AUDIO_MEDIA_TYPE, 206: AUDIO_MEDIA_TYPE}, errors=[404, 416])
def get_audio(file: str) -> Response:
    """Get a meditation's audio, or the bytes named by the Range header."""
    directory = get_resources().settings.catalog_output_directory / storage.AUDIO_DIRECTORY
    response = send_from_directory(
        directory, file, mimetype=AUDIO_MEDIA_TYPE, max_age=AUDIO_MAX_AGE_SEC
    )
    response.cache_control.immutable = True
    return response
