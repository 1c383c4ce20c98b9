"""Periodic sweeps. Due work is stored in PostgreSQL, so a lost or repeated task is harmless."""

from collections.abc import Callable

from celery import Celery
from flask import Flask

from pitchoun.accounts.authentication import delete_expired_sessions
from pitchoun.accounts.email_codes import expire_codes, send_pending_codes
from pitchoun.notifications.emails import send_pending_emails
from pitchoun.notifications.sweeps import create_due_recaps, create_due_reminders
from pitchoun.settings import Settings

CLEANUP_INTERVAL_SECONDS = 60
TASK_TIME_LIMIT_SECONDS = 120


def create_celery_app(app: Flask) -> Celery:
    settings: Settings = app.config["SETTINGS"]
    celery = Celery(app.name, broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        task_soft_time_limit=TASK_TIME_LIMIT_SECONDS,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_enable_remote_control=False,
    )
    for sweep in (send_pending_codes, send_pending_emails, create_due_reminders, create_due_recaps):
        _schedule_sweep(celery, app, sweep, settings.sweep_interval_seconds)
    for sweep in (expire_codes, delete_expired_sessions):
        _schedule_sweep(celery, app, sweep, CLEANUP_INTERVAL_SECONDS)
    return celery


def _schedule_sweep(
    celery: Celery, app: Flask, sweep: Callable[[], None], interval_seconds: float
) -> None:
    @celery.task(name=sweep.__name__, shared=False)
    def run_sweep() -> None:
        with app.app_context():
            sweep()

    # Expiry discards the backlog that beat produces while no worker runs.
    celery.add_periodic_task(
        interval_seconds, run_sweep.s(), name=sweep.__name__, expires=CLEANUP_INTERVAL_SECONDS
    )
