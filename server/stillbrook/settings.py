"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

import click
from cryptography.fernet import Fernet
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NameEmail,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from stillbrook.validation import format_error_message

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


class SettingsError(click.ClickException):
    """A setting is missing or invalid. Commands print the message without a traceback."""


def normalize_database_url(value: SecretStr) -> SecretStr:
    try:
        url = make_url(value.get_secret_value())
    except (ArgumentError, ValueError):
        raise ValueError("Expected postgresql://user:password@host:port/database") from None
    if url.get_backend_name() not in ("postgres", "postgresql"):
        raise ValueError("Expected a postgresql:// URL")
    return SecretStr(url.set(drivername="postgresql").render_as_string(hide_password=False))


def split_keys(value: str) -> list[str]:
    return [key.strip() for key in value.split(",")]


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


DatabaseUrl = Annotated[SecretStr, AfterValidator(normalize_database_url)]
FernetKey = Annotated[SecretStr, AfterValidator(validate_fernet_key)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)


class CatalogSettings(EnvironmentSettings):
    catalog_source_directory: Path = SERVER_DIRECTORY.parent / "catalog"
    # Absolute, because send_from_directory resolves a relative path against the package.
    catalog_output_directory: Annotated[Path, AfterValidator(Path.absolute)] = (
        SERVER_DIRECTORY / "instance" / "catalog"
    )


class PublishSettings(CatalogSettings):
    database_url: DatabaseUrl | None = None


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class Settings(CatalogSettings, DatabaseSettings):
    jwt_secret_key: SecretStr = Field(min_length=32)
    backup_encryption_keys: Annotated[list[FernetKey], NoDecode, BeforeValidator(split_keys)]
    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_requests_per_client_per_hour: int = Field(default=60, ge=1)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: NameEmail

    @model_validator(mode="after")
    def require_complete_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("Set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return self


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or raise an error naming each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for details in error.errors():
            prefix = f"{str(details['loc'][0]).upper()}: " if details["loc"] else ""
            message = "Not set" if details["type"] == "missing" else format_error_message(details)
            lines.append(f"  {prefix}{message}")
        # The ValidationError quotes its input, secrets included, so it is not chained.
        raise SettingsError("\n".join(lines)) from None
