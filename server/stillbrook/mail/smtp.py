import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from stillbrook.mail.message import Message
from stillbrook.settings import SmtpSettings, load_settings

TIMEOUT_SEC = 10
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_message(self, message: Message) -> None:
        settings = self.settings
        with self.open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(self.build_email(message), to_addrs=[message.recipient])

    def open_connection(self) -> smtplib.SMTP:
        host = self.settings.smtp_host
        port = self.settings.smtp_port or DEFAULT_PORTS[self.settings.smtp_security]
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SEC, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SEC)

    def build_email(self, message: Message) -> EmailMessage:
        sender = Address(self.settings.mail_sender.name, addr_spec=self.settings.mail_sender.email)
        email = EmailMessage()
        email["From"] = sender
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=sender.domain)
        email["Auto-Submitted"] = "auto-generated"
        email.set_content(message.text)
        return email


def create_smtp_mailer() -> SmtpMailer:
    return SmtpMailer(load_settings(SmtpSettings))
