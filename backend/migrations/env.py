"""Alembic's entry point. Flask-Migrate runs it inside the application context."""

from typing import cast

from alembic import context
from flask import current_app
from sqlalchemy.dialects.postgresql.base import PGDialect

from pitchoun.extensions import db
from pitchoun.geography import Cube

with db.engine.connect() as connection:
    # Lets `flask db migrate` and `flask db check` read the type of cube columns.
    cast(PGDialect, connection.dialect).ischema_names["cube"] = Cube
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
