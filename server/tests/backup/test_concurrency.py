from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import event

from stillbrook.backup.journal import apply_writes
from stillbrook.backup.schemas import JournalEntryWrite
from tests.support.api_client import create_entry
from tests.support.concurrency import run_in_parallel, wait_until

BLOCKED_QUERIES = """
    SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


def test_parallel_writers_get_consecutive_revisions(phone):
    run_in_parallel(lambda _: phone.put_entries(create_entry(), create_entry()), 8)

    assert [entry["revision"] for entry in phone.get_entries()] == list(range(1, 17))


def test_one_of_several_parallel_edits_is_accepted(phone):
    entry = create_entry()
    phone.put_entries(entry)

    replies = run_in_parallel(
        lambda index: phone.put_entries({**entry, "body": str(index), "baseRevision": 1}).json, 8
    )

    assert sorted(len(reply["accepted"]) for reply in replies) == [0] * 7 + [1]


def test_a_reader_never_sees_a_revision_ahead_of_an_uncommitted_one(api, phone):
    slow_write = JournalEntryWrite.model_validate(create_entry(body="Slow"))

    with ThreadPoolExecutor() as executor, api.resources.begin_transaction() as session:
        apply_writes(session, api.resources.cipher, UUID(phone.account_id), [slow_write])
        fast_request = executor.submit(phone.put_entries, create_entry(body="Fast"))
        wait_until(lambda: fast_request.done() or api.execute_sql(BLOCKED_QUERIES))
        assert phone.get_entries() == []

    assert phone.get_bodies() == ["Slow", "Fast"]


def test_the_number_of_queries_does_not_depend_on_the_page_size(api, phone):
    statements = []

    @event.listens_for(api.resources.engine, "before_cursor_execute", named=True)
    def record_statements(parameters, **_):
        # A list of parameter sets runs the statement once for each.
        statements.extend(parameters if isinstance(parameters, list) else [parameters])

    def count_queries(entry_count):
        statements.clear()
        phone.put_entries(*[create_entry() for _ in range(entry_count)])
        phone.get_page()
        return len(statements)

    assert count_queries(2) == count_queries(200)
