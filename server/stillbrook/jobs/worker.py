"""The worker process: sends mail in the main thread and runs scheduled jobs beside it."""

import logging
import time
from datetime import UTC

import psycopg
from apscheduler.schedulers.background import BackgroundScheduler

from stillbrook.clock import get_current_time
from stillbrook.database import CONNECTION_ERRORS, CONNECTION_OPTIONS, RECONNECT_DELAY_SEC
from stillbrook.jobs.maintenance import purge_expired_data, republish_catalog
from stillbrook.mail.message import Mailer
from stillbrook.mail.outbox import OUTBOX_CHANNEL, drain_outbox
from stillbrook.resources import Resources

# New mail wakes the worker at once. Polling finds retries and the messages of a dead worker.
POLL_INTERVAL_SEC = 2

logger = logging.getLogger(__name__)


def run_worker(resources: Resources, mailer: Mailer) -> None:
    """Run until the process is stopped. Stopping it at any point loses no message."""
    create_scheduler(resources).start()
    while True:
        try:
            deliver_mail(resources, mailer)
        except (psycopg.OperationalError, *CONNECTION_ERRORS) as error:
            logger.error("Database unavailable, retrying in %d s: %s", RECONNECT_DELAY_SEC, error)
            time.sleep(RECONNECT_DELAY_SEC)


def create_scheduler(resources: Resources) -> BackgroundScheduler:
    """The scheduler logs a job that raises, and runs it again at its next time."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        purge_expired_data, "interval", [resources], hours=1, next_run_time=get_current_time()
    )
    # A cron trigger, because an interval restarts with the process and might never elapse.
    scheduler.add_job(republish_catalog, "cron", [resources], day_of_week="mon", hour=3)
    return scheduler


def deliver_mail(resources: Resources, mailer: Mailer) -> None:
    """Drain the outbox on each notification or poll, until the database connection fails."""
    database_url = resources.settings.database_url.get_secret_value()
    with psycopg.connect(database_url, autocommit=True, **CONNECTION_OPTIONS) as connection:
        connection.execute(f"LISTEN {OUTBOX_CHANNEL}")
        logger.info("Waiting for mail")
        while True:
            drain_outbox(resources, mailer)
            list(connection.notifies(timeout=POLL_INTERVAL_SEC, stop_after=1))
