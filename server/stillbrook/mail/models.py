from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from stillbrook.database import Model


class OutboxMessage(Model):
    """A sign-in mail that is waiting to be sent."""

    __tablename__ = "outbox_messages"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The encrypted Message, which holds the recipient and the code.
    ciphertext: Mapped[bytes]
    # Not a foreign key: replacing a code would then wait for the row lock of a slow delivery.
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null until an attempt fails, so that a first attempt never depends on a clock.
    retry_at: Mapped[datetime | None]
