"""Game lists, paginated by a cursor on (starts_at, id)."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Tuple, Uuid, and_, any_, func, literal, select, tuple_
from sqlalchemy.orm import selectinload

from pitchoun.accounts.models import Profile
from pitchoun.clock import get_current_time
from pitchoun.extensions import db
from pitchoun.games.models import CLOSED_STATES, MAX_GAME_DURATION, Game, Participant
from pitchoun.games.schemas import (
    GameCore,
    GameDetailPage,
    GamePage,
    GamePeriod,
    GameSearchQuery,
    GameState,
    GameSummary,
    MyGamesQuery,
    ParticipantStatus,
)
from pitchoun.games.serializers import PLAYER_NAME_LIMIT, get_viewer_relation, serialize_game_detail
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.geography import build_radius_filter

START_ORDER = (Game.starts_at, Game.id)


def search_games(viewer: Profile | None, query: GameSearchQuery) -> GamePage:
    conditions = [
        # An inlined value lets a prepared statement use the partial index on open games.
        Game.state == literal(GameState.OPEN, Game.state.type, literal_execute=True),
        Game.starts_at > get_current_time(),
        build_radius_filter(Game, query.position, query.radius),
        build_visibility_filter(viewer),
    ]
    if query.level is not None:
        conditions.append(Game.level == query.level)
    if query.min_free > 1:
        conditions.append(Game.max_players - Game.reserved_count >= query.min_free)
    if query.field_id is not None:
        conditions.append(Game.field_id == query.field_id)
    if query.cursor is not None:
        conditions.append(tuple_(*START_ORDER) > _parse_cursor(query.cursor))
    # The subquery limits the join with fields to the rows of the page.
    page_ids = select(Game.id).where(*conditions).order_by(*START_ORDER).limit(query.limit + 1)
    games = db.session.scalars(
        select(Game).where(Game.id.in_(page_ids)).order_by(*START_ORDER)
    ).all()
    return GamePage(
        items=_serialize_summaries(games[: query.limit], viewer),
        next_cursor=_build_next_cursor(games, query.limit),
    )


def list_profile_games(profile: Profile, query: MyGamesQuery) -> GameDetailPage:
    is_upcoming = and_(
        Game.state.not_in(CLOSED_STATES), Game.starts_at > get_current_time() - MAX_GAME_DURATION
    )
    statement = (
        select(Game)
        .join(Participant)
        .where(
            Participant.profile_id == profile.id, Participant.status == ParticipantStatus.RESERVED
        )
        .options(*map(selectinload, (Game.participants, Game.matches, Game.photos)))
        .limit(query.limit + 1)
    )
    sort_key = tuple_(*START_ORDER)
    if query.period == GamePeriod.UPCOMING:
        statement = statement.where(is_upcoming).order_by(*START_ORDER)
        if query.cursor is not None:
            statement = statement.where(sort_key > _parse_cursor(query.cursor))
    else:
        statement = statement.where(~is_upcoming).order_by(Game.starts_at.desc(), Game.id.desc())
        if query.cursor is not None:
            statement = statement.where(sort_key < _parse_cursor(query.cursor))
    games = db.session.scalars(statement).all()
    return GameDetailPage(
        items=[serialize_game_detail(game, profile) for game in games[: query.limit]],
        next_cursor=_build_next_cursor(games, query.limit),
    )


def _serialize_summaries(games: Sequence[Game], viewer: Profile | None) -> list[GameSummary]:
    names_by_game: dict[UUID, list[str]] = {game.id: [] for game in games}
    viewer_status_by_game: dict[UUID, ParticipantStatus] = {}
    if viewer is not None:
        rows = db.session.execute(
            select(
                Participant.game_id,
                Participant.profile_id == viewer.id,
                Participant.status,
                func.coalesce(Profile.display_name, Participant.guest_name),
            )
            .outerjoin(Profile)
            .where(Participant.game_id == any_(literal(list(names_by_game), ARRAY(Uuid))))
            .order_by(Participant.joined_at)
        )
        for game_id, is_viewer, status, name in rows:
            if is_viewer:
                viewer_status_by_game[game_id] = status
            if name and status == ParticipantStatus.RESERVED:
                names_by_game[game_id].append(name)
    return [
        GameSummary(
            **vars(GameCore.model_validate(game)),
            player_names=names_by_game[game.id][:PLAYER_NAME_LIMIT],
            viewer_relation=get_viewer_relation(
                game.is_organized_by(viewer), viewer_status_by_game.get(game.id)
            ),
        )
        for game in games
    ]


def _build_next_cursor(games: Sequence[Game], limit: int) -> str | None:
    if len(games) <= limit:
        return None
    last_game = games[limit - 1]
    return f"{int(last_game.starts_at.timestamp())}_{last_game.id.hex}"


def _parse_cursor(cursor: str) -> Tuple:
    timestamp, game_id = cursor.split("_")
    return tuple_(literal(datetime.fromtimestamp(int(timestamp), UTC)), literal(UUID(game_id)))
