"""The Stillbrook server.

`gunicorn 'stillbrook:create_app()'` serves the API. `flask --app stillbrook` finds `cli`, whose
commands each load only the settings that they use.
"""

from stillbrook.app import create_app
from stillbrook.commands import create_cli
from stillbrook.mail.smtp import create_smtp_mailer

__all__ = ["cli", "create_app"]

cli = create_cli(create_mailer=create_smtp_mailer)
