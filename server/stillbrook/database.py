"""PostgreSQL connections and the base class of the models."""

from datetime import datetime
from typing import Any, ClassVar

from pydantic import SecretStr
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, exc, make_url
from sqlalchemy.orm import DeclarativeBase

# Raised when the database cannot be reached, drops the connection or has none free.
CONNECTION_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

RECONNECT_DELAY_SEC = 2

# TCP keepalives detect a peer that vanished without closing the connection, within about 30 s.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 3,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


def create_database_engine(database_url: SecretStr) -> Engine:
    return create_engine(
        make_url(database_url.get_secret_value()).set(drivername="postgresql+psycopg"),
        connect_args=CONNECTION_OPTIONS,
        pool_pre_ping=True,
        pool_timeout=5,
        # Keeps email addresses out of logged exceptions.
        hide_parameters=True,
    )
