"""Publishing, editing and cancelling a game."""

from uuid import UUID

from sqlalchemy import select

from pitchoun.accounts.models import Profile
from pitchoun.errors import ConflictError, ErrorCode, InvalidInputError
from pitchoun.extensions import db
from pitchoun.fields.service import get_visible_field
from pitchoun.games import access, lifecycle
from pitchoun.games.models import Game
from pitchoun.games.participants import attach_guest, attach_player
from pitchoun.games.schedule import compute_start_time
from pitchoun.games.schemas import CreateGameRequest, GuestInput, UpdateGameRequest, Visibility
from pitchoun.idempotency import lock_client_id
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.realtime.events import EventName


def create_game(organizer: Profile, body: CreateGameRequest) -> Game:
    if len({guest.id for guest in body.guests}) < len(body.guests):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "guests", "guest ids must be unique")
    lock_client_id(body.id)
    if db.session.scalar(select(Game.id).where(Game.id == body.id)):
        # The form may have been edited between the lost response and the retry.
        return update_game(organizer, body.id, UpdateGameRequest.model_validate(body), body.guests)
    _require_capacity(body.max_players, 1 + len(body.guests))
    field = get_visible_field(body.field_id, organizer)
    game = Game(
        id=body.id,
        organizer=organizer,
        starts_at=compute_start_time(body.local_date, body.local_time, field.time_zone),
        level=body.level,
        max_players=body.max_players,
        visibility=body.visibility,
        version=0,
        matches=[],
        photos=[],
    )
    game.set_field(field)
    attach_player(game, organizer).take_spot()
    for guest in body.guests:
        attach_guest(game, guest)
    db.session.add(game)
    _publish_field(game, organizer)
    lifecycle.publish_game(game, EventName.GAME_CREATED)
    db.session.commit()
    return game


def update_game(
    organizer: Profile,
    game_id: UUID,
    body: UpdateGameRequest,
    guests: list[GuestInput] | None = None,
) -> Game:
    game = access.lock_organized_game(game_id, organizer)
    access.require_not_cancelled(game)
    known_ids = {participant.id for participant in game.participants}
    new_guests = [guest for guest in guests or [] if guest.id not in known_ids]
    max_players = body.max_players or game.max_players
    _require_capacity(max_players, game.reserved_count + len(new_guests))

    if body.visibility == Visibility.FRIENDS and game.visibility == Visibility.PUBLIC:
        lifecycle.restrict_access(game, body.visibility)
    old_position = game.position
    is_rescheduled = _apply_field_and_start(game, organizer, body)
    game.visibility = body.visibility or game.visibility
    game.level = body.level or game.level
    game.max_players = max_players
    for guest in new_guests:
        attach_guest(game, guest)

    _publish_field(game, organizer)
    lifecycle.publish_game(game, EventName.GAME_UPDATED, old_position)
    if is_rescheduled and not game.is_past:
        lifecycle.notify_members(game, NotificationKind.GAME_CHANGED, organizer)
    db.session.commit()
    return game


def cancel_game(organizer: Profile, game_id: UUID) -> Game:
    game = access.lock_organized_game(game_id, organizer)
    access.require_not_finished(game)
    lifecycle.apply_cancellation(game, organizer)
    db.session.commit()
    return game


def _apply_field_and_start(game: Game, organizer: Profile, body: UpdateGameRequest) -> bool:
    """Return whether either changed. An unchanged start may lie in the past."""
    field = game.field
    if body.field_id not in (None, field.id):
        field = get_visible_field(body.field_id or field.id, organizer)
    start = (
        body.local_date or game.local_date,
        body.local_time or game.local_time,
        field.time_zone,
    )
    is_start_changed = start != (game.local_date, game.local_time, game.field.time_zone)
    is_field_changed = field is not game.field
    if is_start_changed:
        game.starts_at = compute_start_time(*start)
    game.set_field(field)
    return is_start_changed or is_field_changed


def _publish_field(game: Game, organizer: Profile) -> None:
    """A private field may be its creator's home, so only that person's game can publish it."""
    field = game.field
    if game.visibility != Visibility.PUBLIC or field.is_public:
        return
    if field.created_by not in (None, organizer.id):
        message = f"field {field.id} is private to another account, so visibility must be friends"
        raise ConflictError(ErrorCode.FIELD_PRIVATE, message, "fieldId")
    field.is_public = True


def _require_capacity(max_players: int, reserved_count: int) -> None:
    if max_players < reserved_count:
        message = f"maxPlayers must be >= {reserved_count} reserved spots, got {max_players}"
        raise ConflictError(ErrorCode.MAX_PLAYERS_TOO_LOW, message, "maxPlayers")
