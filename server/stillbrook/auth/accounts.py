"""Accounts and their device sessions."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stillbrook.auth.models import Account, DeviceSession
from stillbrook.clock import get_current_time

SESSION_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class Identity:
    account_id: UUID
    device_session_id: UUID


def start_device_session(session: Session, email: str) -> Identity:
    """Start a session for the account of `email`, creating the account on its first sign-in."""
    now = get_current_time()
    # DO NOTHING would return no row for an existing account.
    account_id = session.scalars(
        insert(Account)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    ).one()
    device_session = DeviceSession(
        id=uuid4(), account_id=account_id, expires_at=now + SESSION_LIFETIME
    )
    session.add(device_session)
    return Identity(account_id, device_session.id)


def is_device_session_active(session: Session, identity: Identity) -> bool:
    is_active = exists().where(
        DeviceSession.id == identity.device_session_id,
        DeviceSession.account_id == identity.account_id,
        DeviceSession.expires_at > get_current_time(),
    )
    return session.scalars(select(is_active)).one()


def extend_device_session(session: Session, identity: Identity) -> None:
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == identity.device_session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )


def end_device_session(session: Session, identity: Identity) -> None:
    session.execute(delete(DeviceSession).where(DeviceSession.id == identity.device_session_id))


def remove_account(session: Session, account_id: UUID) -> None:
    """Delete the account. Its sessions and journal entries follow by cascade."""
    session.execute(delete(Account).where(Account.id == account_id))
