"""Temporary databases on the PostgreSQL server that TEST_DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from pitchoun.settings import Settings

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost:5432/postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/15")
PUBLIC_URL = "https://pitchoun.example.org"


@contextmanager
def create_temporary_database():
    name = f"pitchoun_test_{uuid4().hex}"
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def build_settings(database_url, **overrides):
    values = {
        "secret_key": "test-secret-key-of-more-than-32-characters",
        "database_url": database_url,
        "redis_url": REDIS_URL,
        "public_url": PUBLIC_URL,
        "mail_server": "127.0.0.1",
        "mail_sender": "pitchoun@example.org",
        "mail_use_tls": False,
        "database_pool_size": 16,
        # Flask-SocketIO's test client does not support a message queue.
        "socket_message_queue_enabled": False,
    }
    return Settings(**values | overrides)
