"""The live-updates process: relays PostgreSQL notifications to WebSocket clients."""

import asyncio
import logging
from http import HTTPStatus
from uuid import UUID

import psycopg
from websockets import Request, Response
from websockets.asyncio.server import ServerConnection, serve

from stillbrook.database import CONNECTION_OPTIONS, RECONNECT_DELAY_SEC
from stillbrook.live_updates.clients import ClientRegistry
from stillbrook.live_updates.events import CATALOG_CHANNEL, JOURNAL_CHANNEL
from stillbrook.resources import get_resources

LIVE_PATH = "/live"
MAX_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)


async def serve_live_updates(host: str, port: int) -> None:
    """Serve until cancelled. Needs the API's app context, which verifies tokens."""
    database_url = get_resources().settings.database_url.get_secret_value()
    clients = ClientRegistry()
    async with serve(
        clients.handle_connection,
        host,
        port,
        process_request=reject_unknown_path,
        max_size=MAX_MESSAGE_BYTES,
        # Events are a few bytes, and a compressor would cost each connection far more memory.
        compression=None,
    ):
        while True:
            try:
                await relay_notifications(database_url, clients)
            except psycopg.OperationalError as error:
                logger.error(
                    "Database unavailable, retrying in %d s: %s", RECONNECT_DELAY_SEC, error
                )
                await asyncio.sleep(RECONNECT_DELAY_SEC)


def reject_unknown_path(connection: ServerConnection, request: Request) -> Response | None:
    if request.path.partition("?")[0] == LIVE_PATH:
        return None
    return connection.respond(HTTPStatus.NOT_FOUND, f"The WebSocket is at {LIVE_PATH}.\n")


async def relay_notifications(database_url: str, clients: ClientRegistry) -> None:
    """Relay notifications until the database connection fails."""
    async with await psycopg.AsyncConnection.connect(
        database_url, autocommit=True, **CONNECTION_OPTIONS
    ) as connection:
        await connection.execute(f"LISTEN {CATALOG_CHANNEL}")
        await connection.execute(f"LISTEN {JOURNAL_CHANNEL}")
        # Notifications sent while this process was not listening are lost.
        clients.request_resync()
        logger.info("Relaying notifications to %s", LIVE_PATH)
        async for notification in connection.notifies():
            if notification.channel == CATALOG_CHANNEL:
                clients.send_catalog_updated()
            else:
                clients.send_journal_updated(UUID(notification.payload))
