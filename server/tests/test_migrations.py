import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy.exc import ProgrammingError

from stillbrook.database import Model
from tests.support.databases import create_temporary_database, run_alembic, upgrade_database


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


def list_tables(url):
    with psycopg.connect(url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return [name for (name,) in rows]


def test_the_migrations_match_the_models(api):
    with api.resources.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_a_downgrade_removes_every_table(empty_database_url):
    upgrade_database(empty_database_url)

    run_alembic(empty_database_url, command.downgrade, "base")

    assert list_tables(empty_database_url) == ["alembic_version"]


def test_a_migration_that_fails_halfway_changes_nothing(empty_database_url):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute("CREATE TABLE journal_entries ()")

    with pytest.raises(ProgrammingError, match="already exists"):
        upgrade_database(empty_database_url)

    assert list_tables(empty_database_url) == ["journal_entries"]
