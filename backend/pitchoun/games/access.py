"""Loaders that return a game or raise 403 or 404, and the guards on a game's state."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.sql.base import ExecutableOption

from pitchoun.accounts.models import Profile
from pitchoun.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from pitchoun.extensions import db
from pitchoun.games.models import Game
from pitchoun.games.schemas import GameState
from pitchoun.games.visibility import build_visibility_filter


def get_visible_game(
    game_id: UUID, viewer: Profile | None, invite_token: str | None = None
) -> Game:
    return _load_game((Game.id == game_id) & build_visibility_filter(viewer, invite_token))


def get_game_by_invite_token(invite_token: str) -> Game:
    if not invite_token.isalnum():
        raise NotFoundError("game")
    return _load_game(Game.invite_token == invite_token)


def lock_game(game_id: UUID, *options: ExecutableOption) -> Game:
    _lock_row(game_id)
    return _load_game(Game.id == game_id, *options)


def lock_visible_game(game_id: UUID, viewer: Profile, invite_token: str | None = None) -> Game:
    _lock_row(game_id)
    return get_visible_game(game_id, viewer, invite_token)


def lock_organized_game(game_id: UUID, profile: Profile, *options: ExecutableOption) -> Game:
    game = lock_game(game_id, *options)
    if not game.is_organized_by(profile):
        get_visible_game(game_id, profile)  # A hidden game answers 404 rather than 403.
        raise ForbiddenError(f"only the organizer may change game {game_id}")
    return game


def require_not_cancelled(game: Game) -> None:
    if game.state == GameState.CANCELLED:
        raise ConflictError(ErrorCode.GAME_CANCELLED, f"game {game.id} is cancelled")


def require_not_finished(game: Game) -> None:
    if game.state == GameState.FINISHED:
        raise ConflictError(ErrorCode.GAME_FINISHED, f"game {game.id} is finished")


def require_upcoming(game: Game) -> None:
    require_not_cancelled(game)
    if game.has_started:
        raise ConflictError(ErrorCode.GAME_STARTED, f"game {game.id} has started")


def require_free_spot(game: Game) -> None:
    if game.spots_left == 0:
        raise ConflictError(ErrorCode.GAME_FULL, f"all {game.max_players} spots are taken")


def _lock_row(game_id: UUID) -> None:
    """Serialize every change to the game and to its participants, matches and photos.

    The game is then read by another statement, whose snapshot has the previous holder's commit.
    """
    db.session.execute(select(Game.id).where(Game.id == game_id).with_for_update(key_share=True))


def _load_game(condition: ColumnElement[bool], *options: ExecutableOption) -> Game:
    query = select(Game).where(condition).options(*options)
    game = db.session.scalar(query.execution_options(populate_existing=True))
    if game is None:
        raise NotFoundError("game")
    return game
