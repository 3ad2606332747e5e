"""Converts between journal entries and their encrypted rows."""

import json

from cryptography.fernet import MultiFernet

from stillbrook.backup.models import StoredEntry
from stillbrook.backup.schemas import JournalEntry, JournalEntryRevision

TOMBSTONE_CONTENT: dict[str, object] = {"body": "", "tags": [], "promptId": None}


def encrypt_content(cipher: MultiFernet, entry: JournalEntry) -> bytes:
    content = entry.model_dump_json(include={"body", "tags", "prompt_id", "prompt_text"})
    return cipher.encrypt(content.encode())


def decrypt_entry(cipher: MultiFernet, row: StoredEntry) -> JournalEntryRevision:
    content = json.loads(cipher.decrypt(row.ciphertext)) if row.ciphertext else TOMBSTONE_CONTENT
    return JournalEntryRevision(
        **content,
        id=row.id,
        revision=row.revision,
        created_at=row.created_at,
        updated_at=row.updated_at,
        deleted=row.deleted_at is not None,
    )
