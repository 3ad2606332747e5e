"""The scheduled jobs. Any number of workers may run each at the same time."""

import logging
from datetime import timedelta

from sqlalchemy import delete, func, select, update

from stillbrook.auth.models import DeviceSession, RateLimitEvent, SignInCode
from stillbrook.auth.rate_limits import MAX_WINDOW
from stillbrook.backup.models import StoredEntry
from stillbrook.catalog.publish import publish_catalog
from stillbrook.clock import get_current_time
from stillbrook.live_updates.events import notify_catalog_updated
from stillbrook.resources import Resources

DELETED_TEXT_RETENTION = timedelta(days=30)
REPUBLISH_LOCK_ID = 1

logger = logging.getLogger(__name__)


def purge_expired_data(resources: Resources) -> None:
    """Delete expired codes, sessions and rate limit events, and the text of old deleted entries."""
    now = get_current_time()
    statements = (
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(DeviceSession).where(DeviceSession.expires_at <= now),
        delete(RateLimitEvent).where(RateLimitEvent.created_at <= now - MAX_WINDOW),
        # The row and its revision stay as a tombstone, so an old phone cannot bring it back.
        update(StoredEntry)
        .where(
            StoredEntry.deleted_at <= now - DELETED_TEXT_RETENTION,
            StoredEntry.ciphertext.is_not(None),
        )
        .values(ciphertext=None),
    )
    for statement in statements:
        with resources.engine.begin() as connection:
            connection.execute(statement)


def republish_catalog(resources: Resources) -> None:
    """Publish the catalog again, which moves its window of dates forward."""
    with resources.begin_transaction() as session:
        session.execute(select(func.pg_advisory_xact_lock(REPUBLISH_LOCK_ID)))
        if publish_catalog(resources.settings).has_changed:
            notify_catalog_updated(session)
            logger.info("Republished the catalog")
