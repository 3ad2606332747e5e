"""Creates the dev database, and explains what to do when PostgreSQL refuses."""

import click
import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from stillbrook.database import CONNECTION_OPTIONS
from stillbrook.settings import DatabaseSettings, load_settings

AUTHENTICATION_ERROR_MARKERS = ("authentication failed", "role ", "no password", "pg_hba.conf")


@click.command("prepare-database")
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(reset: bool) -> None:
    """Create the database of DATABASE_URL if it is missing."""
    database_url = load_settings(DatabaseSettings).database_url.get_secret_value()
    parameters = conninfo_to_dict(database_url)
    if "dbname" not in parameters:
        raise click.ClickException("DATABASE_URL must end with a database name.")
    role = parameters.get("user", "stillbrook")
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            create_database(connection, str(parameters["dbname"]), reset=reset)
    except psycopg.errors.InsufficientPrivilege as error:
        raise click.ClickException(
            f"{error}. As a PostgreSQL superuser, run:\n  ALTER ROLE {role} CREATEDB;"
        ) from error
    except psycopg.OperationalError as error:
        raise click.ClickException(describe_connection_error(str(error), str(role))) from error


def create_database(connection: psycopg.Connection, name: str, *, reset: bool) -> None:
    identifier = sql.Identifier(name)
    if reset:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        click.echo(f"Created the database {name}.")


def describe_connection_error(message: str, role: str) -> str:
    # libpq reports no SQLSTATE for a failed connection, so only the text tells the causes apart.
    if any(marker in message for marker in AUTHENTICATION_ERROR_MARKERS):
        advice = (
            f"PostgreSQL refused the role {role}. Set DATABASE_URL to a role of your own, or "
            "create this one as a superuser (on Linux: sudo -u postgres psql):\n"
            f"  CREATE ROLE {role} LOGIN CREATEDB PASSWORD 'stillbrook';"
        )
    else:
        advice = (
            "PostgreSQL is not reachable. Start it (Linux: sudo service postgresql start; macOS: "
            "brew services start postgresql), or set DATABASE_URL to a running server."
        )
    return f"{advice}\n{message.splitlines()[0]}"
