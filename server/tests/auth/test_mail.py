"""The outbox, delivering over real SMTP on loopback."""

import logging
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from stillbrook.mail.outbox import drain_outbox
from stillbrook.mail.smtp import create_smtp_mailer
from tests.support.api_client import extract_code
from tests.support.concurrency import run_in_parallel

EMAIL = "ruth@example.com"


def send_due_mail(api):
    drain_outbox(api.resources, create_smtp_mailer())


def list_recipients(smtp_server):
    return [recipient for delivery in smtp_server.deliveries for recipient in delivery.recipients]


def read_code(smtp_server):
    (delivery,) = smtp_server.deliveries
    return extract_code(delivery.message.get_content())


@pytest.fixture
def certificate_path(smtp_server, tmp_path):
    """Give the SMTP server a self-signed certificate for 127.0.0.1."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "certificate.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_pem)
    smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    smtp_server.tls_context.load_cert_chain(path)
    return path


def test_the_mail_has_the_sender_recipient_and_subject(api, smtp_server):
    api.request_code(EMAIL)

    send_due_mail(api)

    message = smtp_server.deliveries[0].message
    assert message["From"] == "Stillbrook <sign-in@example.com>"
    assert message["To"] == EMAIL
    assert message["Subject"] == "Your Stillbrook sign-in code"


def test_mail_is_delivered_once_smtp_is_back(api, smtp_server, clock):
    smtp_server.stop()
    assert api.request_code(EMAIL).status_code == 202
    send_due_mail(api)

    smtp_server.start()
    clock.shift(timedelta(seconds=2))
    send_due_mail(api)

    assert api.verify_code(EMAIL, read_code(smtp_server)).status_code == 200


def test_only_the_latest_code_is_delivered_after_an_outage(api, smtp_server, clock):
    api.request_code(EMAIL)
    clock.shift(timedelta(minutes=1))
    api.request_code(EMAIL)

    send_due_mail(api)

    assert api.verify_code(EMAIL, read_code(smtp_server)).status_code == 200


def test_the_mail_of_an_expired_code_is_discarded(api, smtp_server, clock):
    api.request_code(EMAIL)
    clock.shift(timedelta(minutes=10))

    send_due_mail(api)

    assert smtp_server.deliveries == []
    assert api.count_rows("outbox_messages") == 0


def test_a_refused_recipient_does_not_block_the_queue(api, smtp_server):
    smtp_server.refused_recipients.add("unknown@example.com")
    api.request_code("unknown@example.com")
    api.request_code(EMAIL)

    send_due_mail(api)

    assert list_recipients(smtp_server) == [EMAIL]


def test_parallel_workers_send_each_message_once(api, smtp_server):
    emails = [f"user{index}@example.com" for index in range(10)]
    for email in emails:
        api.request_code(email)

    run_in_parallel(lambda _: send_due_mail(api), 4)

    assert sorted(list_recipients(smtp_server)) == emails


def test_a_failure_is_logged_without_the_code(api, smtp_server, clock, caplog):
    caplog.set_level(logging.DEBUG)
    smtp_server.stop()
    api.request_code(EMAIL)
    send_due_mail(api)
    smtp_server.start()
    clock.shift(timedelta(seconds=2))
    send_due_mail(api)

    assert "ConnectionRefusedError" in caplog.text
    assert read_code(smtp_server) not in caplog.text


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_credentials_and_mail_travel_over_tls(
    api, smtp_server, certificate_path, monkeypatch, security
):
    smtp_server.uses_implicit_tls = security == "tls"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    monkeypatch.setenv("SMTP_SECURITY", security)
    monkeypatch.setenv("SMTP_USERNAME", "mailer")
    monkeypatch.setenv("SMTP_PASSWORD", "password")
    api.request_code(EMAIL)

    send_due_mail(api)

    (delivery,) = smtp_server.deliveries
    assert delivery.is_encrypted
    assert delivery.credentials == ["mailer", "password"]


@pytest.mark.usefixtures("certificate_path")
def test_an_untrusted_certificate_gets_no_mail(api, smtp_server, monkeypatch, caplog):
    monkeypatch.setenv("SMTP_SECURITY", "starttls")
    api.request_code(EMAIL)

    send_due_mail(api)

    assert smtp_server.deliveries == []
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


def test_by_default_a_server_without_starttls_gets_no_mail(api, smtp_server, monkeypatch, caplog):
    monkeypatch.delenv("SMTP_SECURITY")
    api.request_code(EMAIL)

    send_due_mail(api)

    assert smtp_server.deliveries == []
    assert "STARTTLS extension not supported" in caplog.text
