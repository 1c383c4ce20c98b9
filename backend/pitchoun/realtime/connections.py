"""Closes this process's sockets whose session no longer exists.

The process that revokes a session checks at once. The others poll PostgreSQL, so revocation also
works while Redis is down.
"""

from uuid import UUID

from flask import Flask
from flask_socketio import disconnect
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError

from pitchoun.accounts.models import AuthSession
from pitchoun.extensions import db, socketio

POLL_INTERVAL_SECONDS = 2

session_ids_by_socket: dict[str, UUID] = {}


def disconnect_revoked_sockets() -> None:
    connections = dict(session_ids_by_socket)
    if not connections:
        return
    session_ids = literal(list(connections.values()), ARRAY(Uuid))
    active_ids = set(
        db.session.scalars(select(AuthSession.id).where(AuthSession.id == any_(session_ids)))
    )
    for socket_id, session_id in connections.items():
        if session_id not in active_ids:
            disconnect(socket_id, namespace="/")


def poll_revoked_sessions(app: Flask) -> None:
    while True:
        socketio.sleep(POLL_INTERVAL_SECONDS)
        with app.app_context():
            try:
                disconnect_revoked_sockets()
            except SQLAlchemyError as error:
                app.logger.warning("Session check failed and will be retried: %s", error)
