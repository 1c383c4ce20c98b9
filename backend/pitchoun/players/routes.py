from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from pitchoun.accounts.authentication import get_current_profile, require_authentication
from pitchoun.games.schemas import GameDetail
from pitchoun.games.serializers import serialize_game_detail
from pitchoun.players import friendships, invitations, service
from pitchoun.players.schemas import (
    CreateInvitationRequest,
    Player,
    PlayerList,
    PlayerSearchQuery,
)

blueprint = APIBlueprint("players", __name__)


@blueprint.get("/players")
@require_authentication
@blueprint.input(PlayerSearchQuery, location="query", arg_name="query")
@blueprint.output(PlayerList)
def search_players(query: PlayerSearchQuery) -> PlayerList:
    """List discoverable players in an area, nearest first."""
    viewer = get_current_profile()
    return PlayerList(
        items=service.serialize_players(service.search_players(viewer, query), viewer)
    )


@blueprint.get("/players/<uuid:player_id>")
@require_authentication
@blueprint.output(Player)
def get_player(player_id: UUID) -> Player:
    """Get a player who is discoverable, a friend, or in a game that the caller may see."""
    viewer = get_current_profile()
    return service.serialize_players([service.get_visible_player(player_id, viewer)], viewer)[0]


@blueprint.get("/friends")
@require_authentication
@blueprint.output(PlayerList)
def list_friends() -> PlayerList:
    """List confirmed friends, by name."""
    viewer = get_current_profile()
    return PlayerList(items=service.serialize_players(friendships.list_friends(viewer), viewer))


@blueprint.put("/friends/<uuid:player_id>")
@require_authentication
@blueprint.output(Player)
def add_friend(player_id: UUID) -> Player:
    """Send a friend request, or accept the one that this player sent. Idempotent."""
    viewer = get_current_profile()
    player = service.get_visible_player(player_id, viewer)
    friendships.add_friend(viewer, player)
    return service.serialize_players([player], viewer)[0]


@blueprint.delete("/friends/<uuid:player_id>")
@require_authentication
@blueprint.output(EmptySchema, 204)
def remove_friend(player_id: UUID) -> str:
    """Remove a friend, or decline or withdraw a request. Idempotent."""
    friendships.remove_friend(get_current_profile(), player_id)
    return ""


@blueprint.post("/games/<uuid:game_id>/invitations")
@require_authentication
@blueprint.input(CreateInvitationRequest, arg_name="body")
@blueprint.output(GameDetail, 201)
def invite_player(game_id: UUID, body: CreateInvitationRequest) -> GameDetail:
    """Invite a player (the organizer, or a participant of a public game). Idempotent.

    Errors: already_participant, game_started, game_cancelled.
    """
    sender = get_current_profile()
    return serialize_game_detail(invitations.invite_player(sender, game_id, body.player_id), sender)


@blueprint.post("/invitations/<uuid:invitation_id>/accept")
@require_authentication
@blueprint.output(GameDetail)
def accept_invitation(invitation_id: UUID) -> GameDetail:
    """Reserve the spot. Errors: those of reserveSpot, and invitation_closed."""
    profile = get_current_profile()
    return serialize_game_detail(invitations.accept_invitation(profile, invitation_id), profile)


@blueprint.post("/invitations/<uuid:invitation_id>/decline")
@require_authentication
@blueprint.output(EmptySchema, 204)
def decline_invitation(invitation_id: UUID) -> str:
    """Decline an invitation. Idempotent. Error: invitation_closed."""
    invitations.decline_invitation(get_current_profile(), invitation_id)
    return ""
