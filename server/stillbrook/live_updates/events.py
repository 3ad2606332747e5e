"""Notifications to the live-updates processes. PostgreSQL delivers them on commit."""

from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from stillbrook.auth.models import DeviceSession
from stillbrook.clock import get_current_time

CATALOG_CHANNEL = "catalog_updated"
# The payload is the id of one device session.
JOURNAL_CHANNEL = "journal_updated"


def notify_catalog_updated(session: Session) -> None:
    session.execute(select(func.pg_notify(CATALOG_CHANNEL, "")))


def notify_journal_updated(session: Session, account_id: UUID) -> None:
    """Notify each active session of the account, so a revoked token never receives an event."""
    session.execute(
        select(func.pg_notify(JOURNAL_CHANNEL, cast(DeviceSession.id, Text))).where(
            DeviceSession.account_id == account_id, DeviceSession.expires_at > get_current_time()
        )
    )
