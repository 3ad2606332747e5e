"""The `flask --app stillbrook` commands."""

import asyncio
import json
import logging
from collections.abc import Callable

import click
from flask import Flask, abort

from stillbrook.api.openapi import build_openapi_document
from stillbrook.app import create_app, create_routing_app
from stillbrook.backup.commands import backup_commands
from stillbrook.catalog.commands import catalog_commands
from stillbrook.jobs.worker import run_worker
from stillbrook.live_updates.server import serve_live_updates
from stillbrook.mail.message import Mailer
from stillbrook.resources import create_resources
from stillbrook.settings import Settings, load_settings


def create_cli(create_mailer: Callable[[], Mailer]) -> Flask:
    """Build the app that holds the commands. It loads no settings, so an editor needs no secret."""
    cli = Flask("stillbrook", static_folder=None)
    cli.cli.add_command(catalog_commands)
    cli.cli.add_command(backup_commands)
    cli.cli.add_command(print_openapi_document)
    cli.cli.add_command(start_live_updates)

    @cli.cli.command("worker")
    def start_worker() -> None:
        """Send queued mail and run the scheduled jobs."""
        configure_logging()
        run_worker(create_resources(load_settings(Settings)), create_mailer())

    @cli.before_request
    def refuse_request() -> None:
        abort(501, "This app holds only commands. Serve the API from 'stillbrook:create_app()'.")

    return cli


@click.command("live-updates")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8001, show_default=True)
def start_live_updates(host: str, port: int) -> None:
    """Serve the WebSocket at /live."""
    configure_logging()
    with create_app().app_context():
        asyncio.run(serve_live_updates(host, port))


@click.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(create_routing_app()), indent=2))


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("stillbrook").setLevel(logging.INFO)
