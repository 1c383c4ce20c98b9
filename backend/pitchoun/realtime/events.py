"""Socket events wait in the database session and are emitted only if it commits."""

from enum import StrEnum

from flask import current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from pitchoun.extensions import db, socketio
from pitchoun.schemas import Schema

QUEUE_KEY = "socket_events"


class EventName(StrEnum):
    GAME_CREATED = "game.created"
    GAME_UPDATED = "game.updated"
    GAME_RESTRICTED = "game.restricted"
    SPOTS_CHANGED = "spots.changed"
    MATCH_END = "match.end"
    MATCH_UPDATED = "match.updated"
    INVITATION_NEW = "invitation.new"
    NOTIFICATION_NEW = "notification.new"
    FRIENDSHIP_CHANGED = "friendship.changed"


def queue_event(name: EventName, payload: Schema, rooms: list[str]) -> None:
    # Socket.IO broadcasts to every client when the room list is empty.
    if rooms:
        queued_event = (name.value, payload.model_dump(mode="json", by_alias=True), rooms)
        db.session.info.setdefault(QUEUE_KEY, []).append(queued_event)


@event.listens_for(db.session, "after_commit")
def emit_queued_events(session: Session) -> None:
    for name, payload, rooms in session.info.pop(QUEUE_KEY, []):
        try:
            socketio.emit(name, payload, to=rooms)
        except Exception:
            # The change is committed, so the request must still succeed.
            current_app.logger.exception("Failed to emit %s", name)


@event.listens_for(db.session, "after_rollback")
def discard_queued_events(session: Session) -> None:
    session.info.pop(QUEUE_KEY, None)
