from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from stillbrook.auth.models import Account
from stillbrook.database import Model


class StoredEntry(Model):
    """A journal entry. Its key includes the account, so ids cannot collide between accounts."""

    __tablename__ = "journal_entries"
    __table_args__ = (
        UniqueConstraint("account_id", "revision"),
        Index(
            None,
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND ciphertext IS NOT NULL"),
        ),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The encrypted body, tags and prompt. Null once a deleted entry is purged to a tombstone.
    ciphertext: Mapped[bytes | None]
    # By the phone's clock. They are returned as sent and decide nothing.
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # When the server learned of the deletion, by its own clock.
    deleted_at: Mapped[datetime | None]
