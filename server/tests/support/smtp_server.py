import base64
import email
import email.policy
import ssl
from contextlib import suppress
from dataclasses import dataclass, field
from email.message import EmailMessage

from tests.support.loopback_server import LoopbackServer


@dataclass
class Delivery:
    recipients: list[str] = field(default_factory=list)
    credentials: list[str] | None = None
    is_encrypted: bool = False
    message: EmailMessage | None = None


class SmtpServer(LoopbackServer):
    """Speaks enough of RFC 5321, STARTTLS and AUTH PLAIN to receive mail from smtplib."""

    def __init__(self):
        super().__init__()
        self.deliveries = []
        self.refused_recipients = set()
        self.tls_context = None
        self.uses_implicit_tls = False

    def handle_connection(self, connection):
        # A client that distrusts the certificate aborts the handshake.
        with suppress(ssl.SSLError):
            if not self.uses_implicit_tls:
                connection.sendall(b"220 Ready\r\n")
                if not self.serve_commands(connection, Delivery()):
                    return
            with self.tls_context.wrap_socket(connection, server_side=True) as encrypted:
                if self.uses_implicit_tls:
                    encrypted.sendall(b"220 Ready\r\n")
                self.serve_commands(encrypted, Delivery(is_encrypted=True))

    def serve_commands(self, connection, delivery):
        """Serve until the client leaves. Return True if it asked for STARTTLS instead."""
        with connection.makefile("rb") as reader:
            for line in reader:
                verb, _, argument = line.decode().strip().partition(" ")
                reply = self.execute_command(verb.upper(), argument, delivery)
                connection.sendall(f"{reply}\r\n".encode())
                if verb.upper() == "STARTTLS":
                    return True
                if verb.upper() == "DATA":
                    data = b"".join(iter(reader.readline, b".\r\n"))
                    delivery.message = email.message_from_bytes(data, policy=email.policy.default)
                    self.deliveries.append(delivery)
                    connection.sendall(b"250 Queued\r\n")
        return False

    def execute_command(self, verb, argument, delivery):
        if verb == "EHLO":
            starttls = "250-STARTTLS\r\n" if self.tls_context else ""
            return f"250-localhost\r\n{starttls}250 AUTH PLAIN"
        if verb == "AUTH":
            delivery.credentials = base64.b64decode(argument.split()[1]).decode().split("\0")[1:]
            return "235 Authenticated"
        if verb == "RCPT":
            recipient = argument.partition("<")[2].removesuffix(">")
            if recipient in self.refused_recipients:
                return "550 No such mailbox"
            delivery.recipients.append(recipient)
        return {"STARTTLS": "220 Go", "DATA": "354 Go", "QUIT": "221 Bye"}.get(verb, "250 OK")
