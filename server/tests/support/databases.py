import os
import uuid
from contextlib import contextmanager
from unittest.mock import patch

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from stillbrook.settings import SERVER_DIRECTORY, DatabaseSettings, SettingsError, load_settings


def connect_to_server():
    try:
        url = load_settings(DatabaseSettings).database_url.get_secret_value()
        return url, psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5)
    except (SettingsError, psycopg.OperationalError) as error:
        pytest.exit(
            "The tests need PostgreSQL. Start it, and set DATABASE_URL to a role that may create "
            f"databases.\n{error}",
            returncode=1,
        )


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server of DATABASE_URL."""
    server_url, connection = connect_to_server()
    name = f"stillbrook_test_{uuid.uuid4().hex}"
    with connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def run_alembic(url, alembic_command, *args):
    with patch.dict(os.environ, DATABASE_URL=url):
        alembic_command(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), *args)


def upgrade_database(url):
    run_alembic(url, command.upgrade, "head")
