"""The connected WebSocket clients."""

import json
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ValidationError
from websockets import CloseCode, ConnectionClosedError
from websockets.asyncio.server import ServerConnection, broadcast

from stillbrook.auth.tokens import decode_identity

CATALOG_UPDATED = json.dumps({"type": "catalog.updated"})
JOURNAL_UPDATED = json.dumps({"type": "journal.updated"})


class AuthenticateMessage(BaseModel):
    type: Literal["authenticate"]
    token: str


class ClientRegistry:
    def __init__(self) -> None:
        self.session_ids: dict[ServerConnection, UUID | None] = {}
        self.connections_by_session_id: dict[UUID, set[ServerConnection]] = {}

    async def handle_connection(self, connection: ServerConnection) -> None:
        self.session_ids[connection] = None
        try:
            async for data in connection:
                identity = decode_identity(AuthenticateMessage.model_validate_json(data).token)
                # A client with an invalid token stays connected for catalog events.
                self.set_session_id(connection, identity.device_session_id if identity else None)
        except ValidationError:
            await connection.close(CloseCode.POLICY_VIOLATION, "Expected an authenticate message")
        except ConnectionClosedError as error:
            connection.logger.debug("The client left without a closing handshake: %s", error)
        finally:
            self.set_session_id(connection, None)
            del self.session_ids[connection]

    def set_session_id(self, connection: ServerConnection, session_id: UUID | None) -> None:
        if previous_session_id := self.session_ids[connection]:
            connections = self.connections_by_session_id[previous_session_id]
            connections.remove(connection)
            if not connections:
                del self.connections_by_session_id[previous_session_id]
        self.session_ids[connection] = session_id
        if session_id:
            self.connections_by_session_id.setdefault(session_id, set()).add(connection)

    def send_catalog_updated(self) -> None:
        broadcast(self.session_ids, CATALOG_UPDATED)

    def send_journal_updated(self, session_id: UUID) -> None:
        broadcast(self.connections_by_session_id.get(session_id, ()), JOURNAL_UPDATED)

    def request_resync(self) -> None:
        broadcast(self.session_ids, CATALOG_UPDATED)
        broadcast(self.session_ids, JOURNAL_UPDATED)
