"""A shortcut for the most frequent request: an app asking whether its catalog is current."""

from collections.abc import Iterable
from pathlib import Path
from urllib.parse import unquote
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from stillbrook.api.schemas import format_timestamp
from stillbrook.catalog.storage import read_updated_at


class UnchangedCatalogMiddleware:
    """Answers `GET /catalog?since=<the current updatedAt>` with the route's own 204.

    Skipping Flask's request handling doubles the rate. Every other request goes to `app`.
    """

    def __init__(self, app: WSGIApplication, output_directory: Path) -> None:
        self.app = app
        self.output_directory = output_directory

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not self.is_unchanged_catalog_request(environ):
            return self.app(environ, start_response)
        start_response("204 No Content", [("Cache-Control", "no-cache")])
        return []

    def is_unchanged_catalog_request(self, environ: WSGIEnvironment) -> bool:
        if (environ["REQUEST_METHOD"], environ.get("PATH_INFO")) != ("GET", "/catalog"):
            return False
        # A browser's request may need CORS headers, which only Flask's hooks can add.
        if "HTTP_ORIGIN" in environ:
            return False
        updated_at = read_updated_at(self.output_directory)
        query = unquote(environ.get("QUERY_STRING", ""))
        return updated_at is not None and query == f"since={format_timestamp(updated_at)}"
