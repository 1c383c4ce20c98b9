"""Creates and empties local databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url, text

from pitchoun.extensions import db

TOWN_TABLES = ("towns", "town_names")


def create_database(database_url: str) -> None:
    database_name = make_url(database_url).database or ""
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def delete_user_data() -> None:
    """Empty every table except the towns, which take seconds to load."""
    table_names = [name for name in db.metadata.tables if name not in TOWN_TABLES]
    db.session.execute(text(f"TRUNCATE {', '.join(table_names)}"))
    db.session.commit()
