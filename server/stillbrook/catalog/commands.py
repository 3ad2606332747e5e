"""The content editor's commands. Neither needs a secret or a database."""

import click
from pydantic import SecretStr
from sqlalchemy.orm import Session

from stillbrook.api.schemas import format_timestamp
from stillbrook.catalog.build import WINDOW_DAY_COUNT, build_catalog
from stillbrook.catalog.publish import publish_catalog
from stillbrook.catalog.schemas import Catalog
from stillbrook.catalog.source import load_catalog_source
from stillbrook.clock import get_current_time
from stillbrook.database import CONNECTION_ERRORS, create_database_engine
from stillbrook.live_updates.events import notify_catalog_updated
from stillbrook.settings import CatalogSettings, PublishSettings, load_settings

NOT_NOTIFIED_MESSAGE = "Open apps were not notified, and get this catalog at their next sync"


@click.group("catalog")
def catalog_commands() -> None:
    """Check and publish the content catalog."""


@catalog_commands.command("check")
def run_check() -> None:
    """Report every mistake in CATALOG_SOURCE_DIRECTORY."""
    source = load_catalog_source(load_settings(CatalogSettings).catalog_source_directory)
    catalog = build_catalog(source, get_current_time())
    click.echo(f"The catalog is valid: {summarize_catalog(catalog)}.")


@catalog_commands.command("publish")
def run_publish() -> None:
    """Check the catalog, then write it to CATALOG_OUTPUT_DIRECTORY."""
    settings = load_settings(PublishSettings)
    try:
        result = publish_catalog(settings)
    except OSError as error:
        raise click.ClickException(f"Cannot publish the catalog: {error}") from error
    updated_at = format_timestamp(result.catalog.updated_at)
    if not result.has_changed:
        click.echo(f"The catalog has not changed since {updated_at}.")
        return
    click.echo(f"Published at {updated_at}: {summarize_catalog(result.catalog)}.")
    notify_open_apps(settings.database_url)


def notify_open_apps(database_url: SecretStr | None) -> None:
    if database_url is None:
        click.echo(f"{NOT_NOTIFIED_MESSAGE}: DATABASE_URL is not set.", err=True)
        return
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session, session.begin():
            notify_catalog_updated(session)
    except CONNECTION_ERRORS as error:
        click.echo(f"{NOT_NOTIFIED_MESSAGE}: {error}", err=True)
    finally:
        engine.dispose()


def summarize_catalog(catalog: Catalog) -> str:
    return (
        f"verses for {len(catalog.verses)} and devotionals for {len(catalog.devotionals)} "
        f"of {WINDOW_DAY_COUNT} days, {len(catalog.meditations)} meditations, "
        f"{len(catalog.prompts)} prompts, {len(catalog.breathing_patterns)} breathing patterns"
    )
