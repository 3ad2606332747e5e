import traceback

import pytest

from stillbrook import cli, create_app
from stillbrook.settings import SettingsError


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET_KEY", "BACKUP_ENCRYPTION_KEYS"])
def test_a_missing_secret_stops_start_up_and_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=f"{name}: Not set"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/stillbrook"),
        ("DATABASE_URL", "hunter2"),
        ("JWT_SECRET_KEY", "hunter2"),
        ("BACKUP_ENCRYPTION_KEYS", "hunter2"),
    ],
)
def test_an_invalid_secret_is_named_but_not_shown(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as error:
        create_app()

    assert "hunter2" not in "".join(traceback.format_exception(error.value))


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_the_usual_url_schemes_connect(create_api, database_url, scheme):
    api = create_api(DATABASE_URL=database_url.replace("postgresql", scheme, 1))

    assert api.send_request("GET", "/health").json == {"status": "ok"}


def test_the_worker_does_not_start_without_smtp_settings(run_command):
    result = run_command("worker")

    assert result.exit_code == 1
    assert "SMTP_HOST: Not set" in result.stderr


@pytest.mark.usefixtures("smtp_server")
def test_the_worker_does_not_start_with_a_username_but_no_password(run_command, monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "mailer")

    assert "Set both SMTP_USERNAME and SMTP_PASSWORD" in run_command("worker").stderr


def test_serving_the_command_app_by_mistake_names_the_factory():
    assert "stillbrook:create_app()" in cli.test_client().get("/health").text
