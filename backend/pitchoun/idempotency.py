from uuid import UUID

from sqlalchemy import func, select

from pitchoun.extensions import db


def lock_client_id(client_id: UUID) -> None:
    """Make a concurrent request that creates the same id wait for this transaction to end."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(client_id), 0))))
