"""The server's dev entry. It supplies dev-only secrets, a console mailer and CORS.

`flask --app dev_server` runs the commands, and `flask --app 'dev_server:create_dev_app()' run`
serves the API.
"""

import os

import click
from flask import Flask
from flask_cors import CORS

from dev_database import prepare_database
from stillbrook import create_app
from stillbrook.commands import create_cli
from stillbrook.mail.message import Mailer, Message
from stillbrook.mail.smtp import create_smtp_mailer

DEV_ENVIRONMENT = {
    "JWT_SECRET_KEY": "stillbrook-dev-only-token-signing-key",
    "BACKUP_ENCRYPTION_KEYS": "c3RpbGxicm9vay1kZXYtb25seS1iYWNrdXAta2V5ISE=",
    "MAIL_SENDER": "Stillbrook <sign-in@example.com>",
    "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR": "1000",
}


class ConsoleMailer:
    def send_message(self, message: Message) -> None:
        click.echo(f"To: {message.recipient}\nSubject: {message.subject}\n\n{message.text}")


def create_dev_mailer() -> Mailer:
    return create_smtp_mailer() if os.environ.get("SMTP_HOST") else ConsoleMailer()


def create_dev_app() -> Flask:
    app = create_app()
    # The browser preview is served from another origin. Phones need no CORS.
    CORS(app, expose_headers=["Accept-Ranges", "Content-Length", "Content-Range", "Retry-After"])
    return app


for name, value in DEV_ENVIRONMENT.items():
    os.environ.setdefault(name, value)

cli = create_cli(create_mailer=create_dev_mailer)
cli.cli.add_command(prepare_database)
