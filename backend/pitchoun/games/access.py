"""Loaders that return a game or raise 403 or 404, and the guards on a game's state."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from pitchoun.accounts.models import Profile
from pitchoun.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from pitchoun.extensions import db
from pitchoun.games.models import Game
from pitchoun.games.schemas import GameState
from pitchoun.games.visibility import build_visibility_filter


def get_visible_game(
    game_id: UUID, viewer: Profile | None, invite_token: str | None = None
) -> Game:
    return _load_game(Game.id == game_id, build_visibility_filter(viewer, invite_token))


def get_game_by_invite_token(invite_token: str) -> Game:
    if not invite_token.isalnum():
        raise NotFoundError("game")
    return _load_game(Game.invite_token == invite_token)


def lock_game(game_id: UUID, *conditions: ColumnElement[bool]) -> Game:
    """Lock the game's row, which serializes every change to its participants, matches and photos.

    The game is read by a second statement, whose snapshot includes the previous holder's commit.
    """
    db.session.execute(select(Game.id).where(Game.id == game_id).with_for_update(key_share=True))
    return _load_game(Game.id == game_id, *conditions)


def lock_visible_game(game_id: UUID, viewer: Profile, invite_token: str | None = None) -> Game:
    return lock_game(game_id, build_visibility_filter(viewer, invite_token))


def lock_organized_game(game_id: UUID, profile: Profile) -> Game:
    game = lock_visible_game(game_id, profile)
    if not game.is_organized_by(profile):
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


def _load_game(*conditions: ColumnElement[bool]) -> Game:
    query = select(Game).where(*conditions).execution_options(populate_existing=True)
    game = db.session.scalar(query)
    if game is None:
        raise NotFoundError("game")
    return game
