import socket

from tests.support.api_client import extract_code
from tests.support.concurrency import TIMEOUT_SEC, wait_until

EMAIL = "ruth@example.com"


def wait_for_code(smtp_server):
    wait_until(lambda: smtp_server.deliveries)
    return extract_code(smtp_server.deliveries[0].message.get_content())


def test_sends_a_code_without_logging_it(api, smtp_server, start_process):
    worker = start_process("worker")
    worker.wait_for_log("Waiting for mail")

    api.request_code(EMAIL)

    code = wait_for_code(smtp_server)
    worker.wait_for_log("Sent message")
    assert code not in worker.read_log()


def test_retries_until_smtp_is_back(api, smtp_server, start_process):
    smtp_server.stop()
    api.request_code(EMAIL)
    start_process("worker").wait_for_log("ConnectionRefusedError")

    smtp_server.start()

    assert api.verify_code(EMAIL, wait_for_code(smtp_server)).status_code == 200


def test_resumes_after_a_database_outage(api, smtp_server, start_process, database_proxy):
    worker = start_process("worker")
    worker.wait_for_log("Waiting for mail")
    database_proxy.stop()
    worker.wait_for_log("Database unavailable")
    api.request_code(EMAIL)

    database_proxy.start()

    assert api.verify_code(EMAIL, wait_for_code(smtp_server)).status_code == 200


def test_a_message_survives_a_worker_killed_while_sending(
    api, smtp_server, start_process, monkeypatch
):
    api.request_code(EMAIL)
    with socket.create_server(("127.0.0.1", 0)) as silent_server, monkeypatch.context() as patch:
        silent_server.settimeout(TIMEOUT_SEC)
        patch.setenv("SMTP_PORT", str(silent_server.getsockname()[1]))
        worker = start_process("worker")
        with silent_server.accept()[0]:
            worker.kill()

    start_process("worker")

    assert api.verify_code(EMAIL, wait_for_code(smtp_server)).status_code == 200


def test_purges_at_start_up(api, phone, smtp_server, start_process):
    api.execute_sql("UPDATE device_sessions SET expires_at = '2000-01-01'")
    assert api.count_rows("device_sessions") == 1

    start_process("worker")

    wait_until(lambda: api.count_rows("device_sessions") == 0)
