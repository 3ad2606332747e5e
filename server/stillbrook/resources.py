"""The long-lived objects that a process builds once from its settings."""

from contextlib import AbstractContextManager
from dataclasses import dataclass

from cryptography.fernet import Fernet, MultiFernet
from flask import Flask, current_app
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from stillbrook.database import create_database_engine
from stillbrook.settings import Settings

EXTENSION_NAME = "stillbrook"


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    cipher: MultiFernet

    def begin_transaction(self) -> AbstractContextManager[Session]:
        """Open a session that commits when its block ends, and rolls back on an exception."""
        return self.session_factory.begin()


def create_resources(settings: Settings) -> Resources:
    engine = create_database_engine(settings.database_url)
    keys = [Fernet(key.get_secret_value()) for key in settings.backup_encryption_keys]
    return Resources(settings, engine, sessionmaker(engine), MultiFernet(keys))


def attach_resources(app: Flask, resources: Resources) -> None:
    app.extensions[EXTENSION_NAME] = resources


def get_resources() -> Resources:
    """Return the resources of the current Flask app."""
    resources: Resources = current_app.extensions[EXTENSION_NAME]
    return resources
