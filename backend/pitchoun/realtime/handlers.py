"""The Socket.IO server on /ws and its subscription messages."""

from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask, request, session
from flask_socketio import join_room, leave_room, rooms
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from pitchoun.accounts.authentication import find_session
from pitchoun.errors import ErrorCode
from pitchoun.extensions import socketio
from pitchoun.realtime import rooms as room_names
from pitchoun.realtime.connections import session_ids_by_socket
from pitchoun.realtime.schemas import AreaSubscription, GameSubscription
from pitchoun.settings import Settings

MAX_MESSAGE_BYTES = 4096
MAX_ROOM_COUNT = 1000


def init_socket_server(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        path="/ws",
        transports=["websocket"],
        async_mode="gevent",
        async_handlers=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Sockets authenticate with a token and no cookie, so the origin carries no authority.
        cors_allowed_origins="*",
        message_queue=settings.redis_url if settings.socket_message_queue_enabled else None,
        # Redis channels ignore the database number, so two deployments on one Redis would mix.
        channel=f"pitchoun{urlsplit(settings.redis_url).path}",
    )


@socketio.on("connect")
def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if token is None:
        return
    try:
        auth_session = find_session(str(token))
    except SQLAlchemyError as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error
    if auth_session is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
    session["profile_id"] = auth_session.profile_id
    session_ids_by_socket[_get_socket_id()] = auth_session.id
    join_room(room_names.get_profile_room(auth_session.profile_id))


@socketio.on("disconnect")
def handle_disconnect(_reason: object = None) -> None:
    session_ids_by_socket.pop(_get_socket_id(), None)


@socketio.on("area.subscribe")
def subscribe_to_area(payload: object = None) -> bool:
    area = AreaSubscription.model_validate(payload)
    for room in rooms():
        if room.startswith(room_names.AREA_ROOM_PREFIX):
            leave_room(room)
    for room in room_names.list_area_rooms(area.position, area.radius):
        _join_topic(room)
    return True


@socketio.on("game.subscribe")
def subscribe_to_game(payload: object = None) -> bool:
    subscription = GameSubscription.model_validate(payload)
    if len(rooms()) >= MAX_ROOM_COUNT:
        return False
    _join_topic(room_names.get_game_room(subscription.game_id))
    if subscription.invite_token is not None:
        join_room(room_names.get_invite_room(subscription.game_id, subscription.invite_token))
    return True


@socketio.on("game.unsubscribe")
def unsubscribe_from_game(payload: object = None) -> bool:
    game_room = room_names.get_game_room(GameSubscription.model_validate(payload).game_id)
    for room in rooms():
        if room.startswith(game_room):
            leave_room(room)
    return True


@socketio.on_error_default
def acknowledge_invalid_payload(error: BaseException) -> bool:
    if not isinstance(error, ValidationError):
        raise error
    return False


def _join_topic(room: str) -> None:
    join_room(room)
    profile_id: UUID | None = session.get("profile_id")
    if profile_id is not None:
        join_room(room_names.get_private_room(room, profile_id))


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds this attribute.
