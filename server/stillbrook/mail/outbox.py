"""Mail is queued in the request's transaction and sent by a worker, at least once."""

import logging
from datetime import timedelta

from cryptography.fernet import MultiFernet
from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from stillbrook.auth.models import SignInCode
from stillbrook.clock import get_current_time
from stillbrook.mail.message import Mailer, Message
from stillbrook.mail.models import OutboxMessage
from stillbrook.resources import Resources

OUTBOX_CHANNEL = "outbox"
MAX_RETRY_DELAY_SEC = 30

logger = logging.getLogger(__name__)


def enqueue_message(
    session: Session, cipher: MultiFernet, message: Message, code_hash: bytes
) -> None:
    """Queue `message`. It is discarded unsent once the code with `code_hash` is gone or expired."""
    ciphertext = cipher.encrypt(message.model_dump_json().encode())
    session.add(OutboxMessage(ciphertext=ciphertext, code_hash=code_hash))
    session.execute(select(func.pg_notify(OUTBOX_CHANNEL, "")))


def drain_outbox(resources: Resources, mailer: Mailer) -> None:
    """Attempt each message that is due, in a transaction of its own."""
    while True:
        with resources.begin_transaction() as session:
            row = claim_due_message(session)
            if row is None:
                return
            if has_valid_code(session, row):
                attempt_delivery(session, row, resources.cipher, mailer)
            else:
                logger.warning("Discarded message %d: its code was replaced or expired", row.id)
                session.delete(row)


def claim_due_message(session: Session) -> OutboxMessage | None:
    """Lock a due message. If this worker dies, the lock is released and another takes over."""
    return session.scalar(
        select(OutboxMessage)
        .where(or_(OutboxMessage.retry_at.is_(None), OutboxMessage.retry_at <= get_current_time()))
        .order_by(OutboxMessage.attempt_count, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def has_valid_code(session: Session, row: OutboxMessage) -> bool:
    is_valid = exists().where(
        SignInCode.code_hash == row.code_hash, SignInCode.expires_at > get_current_time()
    )
    return session.scalars(select(is_valid)).one()


def attempt_delivery(
    session: Session, row: OutboxMessage, cipher: MultiFernet, mailer: Mailer
) -> None:
    try:
        mailer.send_message(Message.model_validate_json(cipher.decrypt(row.ciphertext)))
    except Exception as error:  # Whatever the cause, one message must not block the queue.
        row.attempt_count += 1
        delay_sec = min(2**row.attempt_count, MAX_RETRY_DELAY_SEC)
        row.retry_at = get_current_time() + timedelta(seconds=delay_sec)
        logger.error("Message %d failed, retrying in %d s: %r", row.id, delay_sec, error)
    else:
        logger.info("Sent message %d", row.id)
        session.delete(row)
