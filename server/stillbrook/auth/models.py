from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from stillbrook.database import Model


class Account(Model):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Both counters change only while this row is locked.
    last_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    entry_count: Mapped[int] = mapped_column(default=0)


class DeviceSession(Model):
    """One sign-in. Deleting the row revokes every token issued for it."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Model):
    """The latest code sent to an address. The address and the code are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes] = mapped_column(index=True)
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitEvent(Model):
    """One counted request. `key_hash` is the keyed hash of an email address or a client address."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    key_hash: Mapped[bytes]
    created_at: Mapped[datetime]
