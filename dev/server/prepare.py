"""Creates and migrates the development database, then loads towns and demo data."""

import os
import sys

import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import select

from pitchoun.app import create_app
from pitchoun.extensions import db
from pitchoun.fields.models import Town
from pitchoun.fields.town_import import load_towns
from pitchoun.settings import Settings
from server.database import create_database, delete_user_data
from server.demo_data import DEMO_PASSWORD, PLAYERS
from server.demo_loader import load_demo_data

# startServer.ts reads this status as "a prerequisite is missing", which is not a failure.
MISSING_PREREQUISITE_STATUS = 3
DETAILED_COUNTRY_CODES = ("FR", "BE", "CH", "LU", "MC")


def find_missing_prerequisite(settings: Settings) -> str | None:
    try:
        Redis.from_url(settings.redis_url).ping()
    except RedisError:
        return "Start Redis, or set REDIS_URL to a running one"
    try:
        create_database(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege):
        return "Start PostgreSQL, or set DATABASE_URL to a user who may create databases"
    return None


def prepare_database(settings: Settings) -> None:
    with create_app(settings).app_context():
        upgrade()
        if db.session.scalar(select(Town.id).limit(1)) is None:
            print("Loading towns (first run only)...", flush=True)
            load_towns(DETAILED_COUNTRY_CODES)
        if os.environ.get("RESET_DATABASE") == "true":
            delete_user_data()
        if os.environ.get("LOAD_DEMO_DATA") != "false":
            load_demo_data()
            print(f"Test login: {PLAYERS[0].email}, password {DEMO_PASSWORD}")


if __name__ == "__main__":
    environment_settings = Settings()
    if instruction := find_missing_prerequisite(environment_settings):
        print(f"Server not started. {instruction}; the measurer works without it.")
        sys.exit(MISSING_PREREQUISITE_STATUS)
    prepare_database(environment_settings)
