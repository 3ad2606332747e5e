from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator

from stillbrook.api.schemas import Schema, Timestamp
from stillbrook.catalog.source_models import MAX_ID_LENGTH, MAX_PROMPT_LENGTH

MAX_BODY_LENGTH = 5000
MAX_TAG_COUNT = 10
MAX_TAG_LENGTH = 30
PAGE_SIZE = 200
MAX_REQUEST_BYTES = 8 * 1024 * 1024
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_REVISION = 2**53 - 1

Revision = Annotated[int, Field(strict=True, ge=0, le=MAX_REVISION)]
Tag = Annotated[str, Field(min_length=1, max_length=MAX_TAG_LENGTH)]


class JournalEntry(Schema):
    """Lengths count Unicode code points."""

    id: UUID
    # Declared before `body`, whose validator reads it.
    deleted: StrictBool
    body: str = Field(max_length=MAX_BODY_LENGTH, description="May be blank only when deleted.")
    tags: list[Tag] = Field(max_length=MAX_TAG_COUNT)
    prompt_id: str | None = Field(max_length=MAX_ID_LENGTH)
    prompt_text: str | None = Field(default=None, max_length=MAX_PROMPT_LENGTH)
    created_at: Timestamp
    updated_at: Timestamp

    @field_validator("body")
    @classmethod
    def require_text(cls, body: str, info: ValidationInfo) -> str:
        if not body.strip() and not info.data.get("deleted"):
            raise ValueError("body must not be blank unless deleted is true")
        return body


class JournalEntryWrite(JournalEntry):
    base_revision: Revision | None = Field(
        description="The revision that this write was made from, or null for a new entry."
    )


class JournalEntryRevision(JournalEntry):
    revision: Revision


class JournalWriteRequest(Schema):
    entries: list[JournalEntryWrite] = Field(max_length=PAGE_SIZE)


class AcceptedWrite(Schema):
    id: UUID
    revision: Revision


class JournalWriteResponse(Schema):
    accepted: list[AcceptedWrite]
    conflicts: list[JournalEntryRevision]


class JournalQuery(Schema):
    after_revision: int = Field(default=0, ge=0, le=MAX_REVISION)


class JournalPage(Schema):
    entries: list[JournalEntryRevision]
    has_more: bool
