"""Matches and ends. Every write is idempotent, because the app replays an offline queue."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from pitchoun.accounts.models import Profile
from pitchoun.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from pitchoun.extensions import db
from pitchoun.games import access
from pitchoun.games.lifecycle import publish_match
from pitchoun.games.models import Game
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.matches.models import End, Match, Team
from pitchoun.matches.schemas import (
    STANDARD_TARGET_SCORE,
    TIEBREAKER_TARGET_SCORE,
    AddEndRequest,
    CreateMatchRequest,
    MatchFormat,
    MatchKind,
    MatchState,
)
from pitchoun.realtime.events import EventName

TEAM_SIZE_BY_FORMAT = {MatchFormat.SINGLES: 1, MatchFormat.DOUBLES: 2, MatchFormat.TRIPLES: 3}


def get_visible_match(match_id: UUID, viewer: Profile | None, invite_token: str | None) -> Match:
    is_visible = build_visibility_filter(viewer, invite_token)
    match = db.session.scalar(select(Match).join(Game).where(Match.id == match_id, is_visible))
    if match is None:
        raise NotFoundError("match")
    return match


def create_match(organizer: Profile, body: CreateMatchRequest) -> Match:
    game = _lock_game(body.game_id, organizer)
    if existing_match := _find_match(game, body.id):
        return existing_match
    access.require_not_cancelled(game)
    _validate_teams(game, body)
    match = Match(
        id=body.id,
        draw_id=body.draw_id or body.id,
        series_id=body.series_id or body.id,
        format=body.format,
        kind=body.kind,
        target_score=_resolve_target_score(body.kind, body.target_score),
        state=MatchState.PLAYING,
        version=0,
        teams=[Team(index=index, **team.model_dump()) for index, team in enumerate(body.teams)],
        recorded_ends=[],
    )
    _require_available_players(game, match)
    game.matches.append(match)
    return _commit_change(game, match, EventName.MATCH_UPDATED)


def change_target_score(organizer: Profile, match_id: UUID, target_score: int) -> Match:
    game, match = _lock_match(match_id, organizer)
    if target_score == match.target_score:
        return match
    _require_playing(match)
    highest_score = max(team.score for team in match.teams)
    if _resolve_target_score(match.kind, target_score) <= highest_score:
        message = f"targetScore must exceed the highest score {highest_score}, got {target_score}"
        raise ConflictError(ErrorCode.TARGET_SCORE_TOO_LOW, message, "targetScore")
    match.target_score = target_score
    return _commit_change(game, match, EventName.MATCH_UPDATED)


def abandon_match(organizer: Profile, match_id: UUID) -> Match:
    game, match = _lock_match(match_id, organizer)
    if match.state == MatchState.ABANDONED:
        return match
    _require_playing(match)
    match.state = MatchState.ABANDONED
    return _commit_change(game, match, EventName.MATCH_UPDATED)


def add_end(organizer: Profile, match_id: UUID, body: AddEndRequest) -> Match:
    game, match = _lock_match(match_id, organizer)
    if any(end.id == body.id for end in match.recorded_ends):
        return match
    access.require_not_cancelled(game)
    _require_playing(match)
    if all(team.id != body.team_id for team in match.teams):
        message = f"teamId {body.team_id} is not a team of match {match_id}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "teamId", message)
    match.recorded_ends.append(End(number=len(match.ends) + 1, **body.model_dump()))
    match.refresh_result()
    return _commit_change(game, match, EventName.MATCH_END)


def undo_end(organizer: Profile, match_id: UUID, end_id: UUID) -> Match:
    game, match = _lock_match(match_id, organizer)
    end = next((end for end in match.ends if end.id == end_id), None)
    if end is None:
        return match
    access.require_not_cancelled(game)
    if end is not match.ends[-1]:
        message = f"end {end.number} is not the last of {len(match.ends)}"
        raise ConflictError(ErrorCode.END_NOT_LAST, message)
    if match.state == MatchState.DONE:
        _require_available_players(game, match)
    else:
        _require_playing(match)
    end.is_undone = True
    match.refresh_result()
    return _commit_change(game, match, EventName.MATCH_END)


def _lock_game(game_id: UUID, organizer: Profile) -> Game:
    """Load teams and ends on demand: a game can have dozens of matches, and a write needs one."""
    return access.lock_organized_game(game_id, organizer, selectinload(Game.matches).lazyload("*"))


def _lock_match(match_id: UUID, organizer: Profile) -> tuple[Game, Match]:
    game_id = db.session.scalar(select(Match.game_id).where(Match.id == match_id))
    if game_id is None:
        raise NotFoundError("match")
    game = _lock_game(game_id, organizer)
    return game, next(match for match in game.matches if match.id == match_id)


def _find_match(game: Game, match_id: UUID) -> Match | None:
    return next((match for match in game.matches if match.id == match_id), None)


def _commit_change(game: Game, match: Match, event_name: EventName) -> Match:
    publish_match(game, match, event_name)
    db.session.commit()
    return match


def _resolve_target_score(kind: MatchKind, target_score: int | None) -> int:
    if kind == MatchKind.TIEBREAKER:
        return target_score or TIEBREAKER_TARGET_SCORE
    if target_score not in (None, STANDARD_TARGET_SCORE):
        message = f"targetScore must be {STANDARD_TARGET_SCORE} for kind {kind}, got {target_score}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "targetScore", message)
    return STANDARD_TARGET_SCORE


def _validate_teams(game: Game, body: CreateMatchRequest) -> None:
    """Accept a player who has since left: the match may have been drawn and played offline."""
    team_size = TEAM_SIZE_BY_FORMAT[body.format]
    member_ids = {member_id for team in body.teams for member_id in team.participant_ids}
    eligible_ids = {row.id for row in game.participants if row.joined_at is not None}
    if body.teams[0].id == body.teams[1].id:
        problem = "the two teams must have different ids"
    elif any(len(team.participant_ids) != team_size for team in body.teams):
        problem = f"each team must have {team_size} participantIds for format {body.format}"
    elif len(member_ids) != 2 * team_size:
        problem = "a participant appears more than once"
    elif not member_ids <= eligible_ids:
        problem = f"participant {min(member_ids - eligible_ids)} has no spot in game {game.id}"
    else:
        return
    raise InvalidInputError(ErrorCode.INVALID_TEAMS, "teams", problem)


def _require_playing(match: Match) -> None:
    if match.state != MatchState.PLAYING:
        raise ConflictError(ErrorCode.MATCH_OVER, f"match {match.id} is {match.state}")


def _require_available_players(game: Game, match: Match) -> None:
    for other_match in game.matches:
        is_playing = other_match.state == MatchState.PLAYING
        if is_playing and other_match.participant_ids & match.participant_ids:
            message = f"a participant is still playing match {other_match.id}"
            raise ConflictError(ErrorCode.PLAYER_BUSY, message)
