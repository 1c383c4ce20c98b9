from uuid import UUID

from apiflask import APIBlueprint

from pitchoun.accounts.authentication import (
    accept_authentication,
    get_current_profile,
    get_optional_profile,
    require_authentication,
)
from pitchoun.games.schemas import InviteTokenQuery
from pitchoun.matches import service
from pitchoun.matches.schemas import (
    AddEndRequest,
    CreateMatchRequest,
    MatchSchema,
    UpdateMatchRequest,
)

blueprint = APIBlueprint("matches", __name__)


@blueprint.post("/matches")
@require_authentication
@blueprint.input(CreateMatchRequest, arg_name="body")
@blueprint.output(MatchSchema, 201)
def create_match(body: CreateMatchRequest) -> MatchSchema:
    """Start a match (organizer). Idempotent. Errors: invalid_teams, player_busy, game_cancelled."""
    match = service.create_match(get_current_profile(), body)
    return MatchSchema.model_validate(match)


@blueprint.get("/matches/<uuid:match_id>")
@accept_authentication
@blueprint.input(InviteTokenQuery, location="query", arg_name="query")
@blueprint.output(MatchSchema)
def get_match(match_id: UUID, query: InviteTokenQuery) -> MatchSchema:
    """Get a match of a game that the caller may see."""
    match = service.get_visible_match(match_id, get_optional_profile(), query.invite_token)
    return MatchSchema.model_validate(match)


@blueprint.patch("/matches/<uuid:match_id>")
@require_authentication
@blueprint.input(UpdateMatchRequest, arg_name="body")
@blueprint.output(MatchSchema)
def update_match(match_id: UUID, body: UpdateMatchRequest) -> MatchSchema:
    """Change a tiebreaker's target (organizer). Errors: match_over, target_score_too_low."""
    match = service.change_target_score(get_current_profile(), match_id, body.target_score)
    return MatchSchema.model_validate(match)


@blueprint.post("/matches/<uuid:match_id>/abandon")
@require_authentication
@blueprint.output(MatchSchema)
def abandon_match(match_id: UUID) -> MatchSchema:
    """Abandon a playing match (organizer). Idempotent. Error: match_over."""
    match = service.abandon_match(get_current_profile(), match_id)
    return MatchSchema.model_validate(match)


@blueprint.post("/matches/<uuid:match_id>/ends")
@require_authentication
@blueprint.input(AddEndRequest, arg_name="body")
@blueprint.output(MatchSchema, 201)
def add_end(match_id: UUID, body: AddEndRequest) -> MatchSchema:
    """Score an end (organizer). Idempotent. Errors: match_over, game_cancelled."""
    match = service.add_end(get_current_profile(), match_id, body)
    return MatchSchema.model_validate(match)


@blueprint.delete("/matches/<uuid:match_id>/ends/<uuid:end_id>")
@require_authentication
@blueprint.output(MatchSchema)
def undo_end(match_id: UUID, end_id: UUID) -> MatchSchema:
    """Undo the last end (organizer). Idempotent. Errors: end_not_last, player_busy, match_over."""
    match = service.undo_end(get_current_profile(), match_id, end_id)
    return MatchSchema.model_validate(match)
