from uuid import UUID

from apiflask import APIBlueprint

from pitchoun.accounts.authentication import (
    accept_authentication,
    get_current_profile,
    get_optional_profile,
    require_authentication,
)
from pitchoun.games import access, participants, search, service
from pitchoun.games.schemas import (
    CreateGameRequest,
    GameDetail,
    GameDetailPage,
    GamePage,
    GameSearchQuery,
    GuestInput,
    InviteTokenQuery,
    MyGamesQuery,
    UpdateGameRequest,
    UpdateGuestRequest,
)
from pitchoun.games.serializers import serialize_game_detail

blueprint = APIBlueprint("games", __name__)


@blueprint.get("/games")
@accept_authentication
@blueprint.input(GameSearchQuery, location="query", arg_name="query")
@blueprint.output(GamePage)
def search_games(query: GameSearchQuery) -> GamePage:
    """List the open games in an area that the caller may see, soonest first."""
    return search.search_games(get_optional_profile(), query)


@blueprint.get("/me/games")
@require_authentication
@blueprint.input(MyGamesQuery, location="query", arg_name="query")
@blueprint.output(GameDetailPage)
def list_my_games(query: MyGamesQuery) -> GameDetailPage:
    """List the games in which the caller holds a spot: upcoming soonest first, past latest first.

    A game is past once it is finished or cancelled, or 12 hours after its start.
    """
    return search.list_profile_games(get_current_profile(), query)


@blueprint.post("/games")
@require_authentication
@blueprint.input(CreateGameRequest, arg_name="body")
@blueprint.output(GameDetail, 201)
def create_game(body: CreateGameRequest) -> GameDetail:
    """Publish a game. A retry with the same `id` updates that game.

    Errors: start_in_past, start_too_far, start_does_not_exist, max_players_too_low,
    field_private.
    """
    profile = get_current_profile()
    return serialize_game_detail(service.create_game(profile, body), profile)


@blueprint.get("/games/<uuid:game_id>")
@accept_authentication
@blueprint.input(InviteTokenQuery, location="query", arg_name="query")
@blueprint.output(GameDetail)
def get_game(game_id: UUID, query: InviteTokenQuery) -> GameDetail:
    """Get a game. A game that the caller may not see answers 404."""
    viewer = get_optional_profile()
    game = access.get_visible_game(game_id, viewer, query.invite_token)
    return serialize_game_detail(game, viewer, query.invite_token)


@blueprint.get("/invite-links/<invite_token>")
@accept_authentication
@blueprint.output(GameDetail)
def get_game_by_invite_token(invite_token: str) -> GameDetail:
    """Get the game of an invite link. Pass the token as `inviteToken` in later calls."""
    viewer = get_optional_profile()
    game = access.get_game_by_invite_token(invite_token)
    return serialize_game_detail(game, viewer, invite_token)


@blueprint.patch("/games/<uuid:game_id>")
@require_authentication
@blueprint.input(UpdateGameRequest, arg_name="body")
@blueprint.output(GameDetail)
def update_game(game_id: UUID, body: UpdateGameRequest) -> GameDetail:
    """Edit a game (organizer). Errors: those of createGame, and game_cancelled."""
    profile = get_current_profile()
    return serialize_game_detail(service.update_game(profile, game_id, body), profile)


@blueprint.post("/games/<uuid:game_id>/cancel")
@require_authentication
@blueprint.output(GameDetail)
def cancel_game(game_id: UUID) -> GameDetail:
    """Cancel a game and notify its players (organizer). Idempotent. Error: game_finished."""
    profile = get_current_profile()
    return serialize_game_detail(service.cancel_game(profile, game_id), profile)


@blueprint.post("/games/<uuid:game_id>/reserve")
@require_authentication
@blueprint.input(InviteTokenQuery, location="query", arg_name="query")
@blueprint.output(GameDetail)
def reserve_spot(game_id: UUID, query: InviteTokenQuery) -> GameDetail:
    """Reserve a spot. Idempotent. Errors: game_full, game_started, game_cancelled."""
    profile = get_current_profile()
    game = participants.reserve_spot(profile, game_id, query.invite_token)
    return serialize_game_detail(game, profile)


@blueprint.delete("/games/<uuid:game_id>/reserve")
@require_authentication
@blueprint.input(InviteTokenQuery, location="query", arg_name="query")
@blueprint.output(GameDetail)
def cancel_reservation(game_id: UUID, query: InviteTokenQuery) -> GameDetail:
    """Give up a spot. Idempotent. Errors: organizer_cannot_leave, game_finished."""
    profile = get_current_profile()
    game = participants.cancel_reservation(profile, game_id, query.invite_token)
    return serialize_game_detail(game, profile)


@blueprint.post("/games/<uuid:game_id>/guests")
@require_authentication
@blueprint.input(GuestInput, arg_name="body")
@blueprint.output(GameDetail, 201)
def add_guest(game_id: UUID, body: GuestInput) -> GameDetail:
    """Add a guest, also after the start (organizer). Errors: game_full, game_cancelled."""
    profile = get_current_profile()
    return serialize_game_detail(participants.add_guest(profile, game_id, body), profile)


@blueprint.patch("/games/<uuid:game_id>/guests/<uuid:participant_id>")
@require_authentication
@blueprint.input(UpdateGuestRequest, arg_name="body")
@blueprint.output(GameDetail)
def update_guest(game_id: UUID, participant_id: UUID, body: UpdateGuestRequest) -> GameDetail:
    """Edit a guest (organizer)."""
    profile = get_current_profile()
    game = participants.update_guest(profile, game_id, participant_id, body)
    return serialize_game_detail(game, profile)


@blueprint.delete("/games/<uuid:game_id>/participants/<uuid:participant_id>")
@require_authentication
@blueprint.output(GameDetail)
def remove_participant(game_id: UUID, participant_id: UUID) -> GameDetail:
    """Remove a guest, a player or an invitee and replace the invite token (organizer)."""
    profile = get_current_profile()
    game = participants.remove_participant(profile, game_id, participant_id)
    return serialize_game_detail(game, profile)
