import json
import socket
from contextlib import ExitStack

import pytest
from websockets import CloseCode, ConnectionClosedError, InvalidStatus
from websockets.sync.client import connect

from stillbrook.live_updates.events import notify_catalog_updated
from tests.support.api_client import create_entry
from tests.support.concurrency import TIMEOUT_SEC


@pytest.fixture
def open_socket(start_process):
    """Start the live-updates process, and return a function that connects to it."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    start_process("live-updates", "--port", str(port)).wait_for_log("Relaying notifications")

    def open_connection(token=None, path="/live"):
        connection = stack.enter_context(connect(f"ws://127.0.0.1:{port}{path}", proxy=None))
        if token:
            connection.send(json.dumps({"type": "authenticate", "token": token}))
        # Frames are handled in order, so the pong shows that the token has arrived.
        assert connection.ping().wait(TIMEOUT_SEC)
        return connection

    with ExitStack() as stack:
        yield open_connection


def receive_type(connection):
    return json.loads(connection.recv(TIMEOUT_SEC))["type"]


def assert_no_journal_event(api, connection):
    """Events arrive in commit order, so a journal event would come before this catalog event."""
    with api.resources.begin_transaction() as session:
        notify_catalog_updated(session)
    assert receive_type(connection) == "catalog.updated"


def test_a_publish_reaches_a_client_without_a_token(open_socket, editor):
    connection = open_socket()

    editor.publish_catalog()

    assert receive_type(connection) == "catalog.updated"


def test_a_backup_reaches_the_accounts_other_device_without_content(api, phone, open_socket):
    connection = open_socket(api.sign_in("ruth@example.com").token)

    phone.put_entries(create_entry())

    assert json.loads(connection.recv(TIMEOUT_SEC)) == {"type": "journal.updated"}


def test_a_backup_does_not_reach_other_accounts_or_invalid_tokens(api, phone, open_socket):
    other_token = api.sign_in("naomi@example.com").token
    connections = [open_socket(token) for token in (other_token, "invalid", None)]

    phone.put_entries(create_entry())

    for connection in connections:
        assert_no_journal_event(api, connection)


def test_a_backup_does_not_reach_a_device_that_signed_out(api, phone, open_socket):
    second_phone = api.sign_in("ruth@example.com")
    connection = open_socket(second_phone.token)
    second_phone.send_request("DELETE", "/auth/session")

    phone.put_entries(create_entry())

    assert_no_journal_event(api, connection)


def test_a_repeated_backup_sends_no_event(api, phone, open_socket):
    entry = create_entry()
    connection = open_socket(phone.token)
    phone.put_entries(entry)
    assert receive_type(connection) == "journal.updated"

    phone.put_entries(entry)

    assert_no_journal_event(api, connection)


def test_clients_are_told_to_resync_after_a_database_outage(phone, open_socket, database_proxy):
    connection = open_socket(phone.token)

    database_proxy.stop()
    database_proxy.start()

    assert receive_type(connection) == "catalog.updated"
    assert receive_type(connection) == "journal.updated"


def test_a_malformed_message_closes_the_connection(open_socket):
    connection = open_socket()

    connection.send("not JSON")

    with pytest.raises(ConnectionClosedError) as error:
        connection.recv(TIMEOUT_SEC)
    assert error.value.rcvd.code == CloseCode.POLICY_VIOLATION


def test_another_path_is_not_found(open_socket):
    with pytest.raises(InvalidStatus, match="404"):
        open_socket(path="/other")
