from flask import Blueprint

from stillbrook.api.operation import define_operation
from stillbrook.auth.accounts import Identity
from stillbrook.backup.journal import apply_writes, read_page
from stillbrook.backup.schemas import (
    MAX_REQUEST_BYTES,
    JournalPage,
    JournalQuery,
    JournalWriteRequest,
    JournalWriteResponse,
)
from stillbrook.resources import get_resources

blueprint = Blueprint("backup", __name__)


@blueprint.get("/backup/journal")
@define_operation(authenticated=True, query=JournalQuery, responses={200: JournalPage})
def get_journal(identity: Identity, query: JournalQuery) -> JournalPage:
    """Get one page of the entries written after `afterRevision`, in revision order."""
    resources = get_resources()
    with resources.begin_transaction() as session:
        return read_page(session, resources.cipher, identity.account_id, query.after_revision)


@blueprint.put("/backup/journal")
@define_operation(
    authenticated=True,
    body=JournalWriteRequest,
    max_body_bytes=MAX_REQUEST_BYTES,
    responses={200: JournalWriteResponse},
    errors=[409],
)
def put_journal(identity: Identity, body: JournalWriteRequest) -> JournalWriteResponse:
    """Write entries. One with a stale `baseRevision` is a conflict, and is not stored."""
    resources = get_resources()
    with resources.begin_transaction() as session:
        return apply_writes(session, resources.cipher, identity.account_id, body.entries)
