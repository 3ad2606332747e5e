"""Runs the migrations against DATABASE_URL, in one transaction."""

from alembic import context

# Importing the package registers every model with Model.metadata.
from stillbrook.database import Model, create_database_engine
from stillbrook.settings import DatabaseSettings, SettingsError, load_settings

try:
    settings = load_settings(DatabaseSettings)
except SettingsError as error:
    raise SystemExit(error.message) from None

engine = create_database_engine(settings.database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
