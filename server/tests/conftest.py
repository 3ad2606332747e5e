import shutil
from datetime import UTC, datetime

import hypothesis
import pytest
import time_machine
from sqlalchemy import text

from stillbrook import cli, create_app
from stillbrook.database import Model
from stillbrook.resources import get_resources
from stillbrook.settings import Settings, SmtpSettings
from tests.support.api_client import ApiClient
from tests.support.catalog_editor import SAMPLE_DIRECTORY, CatalogEditor
from tests.support.database_proxy import DatabaseProxy
from tests.support.databases import create_temporary_database, upgrade_database
from tests.support.keys import BACKUP_ENCRYPTION_KEY, JWT_SECRET_KEY
from tests.support.smtp_server import SmtpServer

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=60,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path, database_url):
    """Replace every setting, so that no test reaches a developer's database or mail server."""
    for name in [*Settings.model_fields, *SmtpSettings.model_fields]:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("FLASK_SKIP_DOTENV", "1")
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET_KEY", JWT_SECRET_KEY)
    monkeypatch.setenv("BACKUP_ENCRYPTION_KEYS", BACKUP_ENCRYPTION_KEY)
    monkeypatch.setenv("CATALOG_SOURCE_DIRECTORY", str(tmp_path / "source"))
    monkeypatch.setenv("CATALOG_OUTPUT_DIRECTORY", str(tmp_path / "output"))


@pytest.fixture
def create_api(monkeypatch):
    """Return a factory of API instances that share the database, as processes do."""
    clients = []

    def create_client(**environment):
        for name, value in environment.items():
            monkeypatch.setenv(name, str(value))
        app = create_app()
        with app.app_context():
            clients.append(ApiClient(app, get_resources()))
        return clients[-1]

    yield create_client
    for client in clients:
        client.resources.engine.dispose()


@pytest.fixture
def api(create_api):
    """An API whose database is empty."""
    client = create_api()
    with client.resources.begin_transaction() as session:
        for table in Model.metadata.tables:
            session.execute(text(f"DELETE FROM {table}"))
    return client


@pytest.fixture
def phone(api):
    return api.sign_in("ruth@example.com")


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def run_command():
    return lambda *args: cli.test_cli_runner().invoke(args=args, catch_exceptions=False)


@pytest.fixture
def editor(tmp_path, run_command, clock):
    """An editor with a copy of the sample catalog, on 2027-01-10."""
    shutil.copytree(SAMPLE_DIRECTORY, tmp_path / "source")
    return CatalogEditor(tmp_path / "source", tmp_path / "output", run_command)


@pytest.fixture
def smtp_server(monkeypatch):
    server = SmtpServer()
    server.start()
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(server.port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("MAIL_SENDER", "Stillbrook <sign-in@example.com>")
    yield server
    server.stop()


@pytest.fixture
def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    proxy.start()
    yield proxy
    proxy.stop()
