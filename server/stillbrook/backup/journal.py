"""Merges a phone's writes into an account's backup, and reads the backup in revision order."""

from datetime import datetime
from typing import Any
from uuid import UUID

from cryptography.fernet import MultiFernet
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stillbrook.api.errors import ApiError, UnauthorizedError, ValidationFailedError
from stillbrook.auth.models import Account
from stillbrook.backup.encryption import decrypt_entry, encrypt_content
from stillbrook.backup.models import StoredEntry
from stillbrook.backup.schemas import (
    PAGE_SIZE,
    AcceptedWrite,
    JournalEntry,
    JournalEntryWrite,
    JournalPage,
    JournalWriteResponse,
)
from stillbrook.clock import get_current_time
from stillbrook.live_updates.events import notify_journal_updated

MAX_ENTRY_COUNT = 50_000


def read_page(
    session: Session, cipher: MultiFernet, account_id: UUID, after_revision: int
) -> JournalPage:
    rows = session.scalars(
        select(StoredEntry)
        .where(StoredEntry.account_id == account_id, StoredEntry.revision > after_revision)
        .order_by(StoredEntry.revision)
        .limit(PAGE_SIZE + 1)
    ).all()
    entries = [decrypt_entry(cipher, row) for row in rows[:PAGE_SIZE]]
    return JournalPage(entries=entries, has_more=len(rows) > PAGE_SIZE)


def apply_writes(
    session: Session, cipher: MultiFernet, account_id: UUID, writes: list[JournalEntryWrite]
) -> JournalWriteResponse:
    reject_duplicate_ids(writes)
    # The lock is held until commit, so an account's revisions become visible in order. A reader
    # that has seen revision N can therefore never miss a lower one.
    account = session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise UnauthorizedError
    rows = load_rows(session, account_id, [write.id for write in writes])
    reserve_entries(account, len(writes) - len(rows))

    accepted, conflicts, changed_rows = [], [], []
    for write in writes:
        row = rows.get(write.id)
        current = decrypt_entry(cipher, row) if row else None
        if current and has_equal_content(current, write):
            accepted.append(AcceptedWrite(id=write.id, revision=current.revision))
        elif current and write.base_revision != current.revision:
            conflicts.append(current)
        else:
            account.last_revision += 1
            accepted.append(AcceptedWrite(id=write.id, revision=account.last_revision))
            changed_rows.append(
                {
                    "account_id": account_id,
                    "id": write.id,
                    "revision": account.last_revision,
                    "ciphertext": encrypt_content(cipher, write),
                    "created_at": write.created_at,
                    "updated_at": write.updated_at,
                    "deleted_at": get_deletion_time(write, row),
                }
            )
    if changed_rows:
        upsert_rows(session, changed_rows)
        notify_journal_updated(session, account_id)
    return JournalWriteResponse(accepted=accepted, conflicts=conflicts)


def reject_duplicate_ids(writes: list[JournalEntryWrite]) -> None:
    first_indexes: dict[UUID, int] = {}
    fields = {}
    for index, write in enumerate(writes):
        first_index = first_indexes.setdefault(write.id, index)
        if first_index != index:
            fields[f"entries.{index}.id"] = f"Repeats the id of entries.{first_index}"
    if fields:
        raise ValidationFailedError("The request has duplicate entry ids.", fields)


def load_rows(session: Session, account_id: UUID, ids: list[UUID]) -> dict[UUID, StoredEntry]:
    rows = session.scalars(
        select(StoredEntry).where(StoredEntry.account_id == account_id, StoredEntry.id.in_(ids))
    )
    return {row.id: row for row in rows}


def reserve_entries(account: Account, new_entry_count: int) -> None:
    if account.entry_count + new_entry_count > MAX_ENTRY_COUNT:
        message = f"An account holds at most {MAX_ENTRY_COUNT} entries."
        raise ApiError(409, "entry_limit_reached", message)
    account.entry_count += new_entry_count


def has_equal_content(first: JournalEntry, second: JournalEntry) -> bool:
    return all(getattr(first, name) == getattr(second, name) for name in JournalEntry.model_fields)


def get_deletion_time(write: JournalEntryWrite, row: StoredEntry | None) -> datetime | None:
    """Keep the first deletion's time, so that a later write does not postpone the purge."""
    if not write.deleted:
        return None
    return row.deleted_at if row and row.deleted_at else get_current_time()


def upsert_rows(session: Session, rows: list[dict[str, Any]]) -> None:
    statement = insert(StoredEntry)
    columns = ("revision", "ciphertext", "created_at", "updated_at", "deleted_at")
    upsert = statement.on_conflict_do_update(
        index_elements=[StoredEntry.account_id, StoredEntry.id],
        set_={name: statement.excluded[name] for name in columns},
    )
    # With RETURNING, SQLAlchemy sends one multi-row statement instead of one per row.
    session.connection().execute(upsert.returning(StoredEntry.id), rows)
