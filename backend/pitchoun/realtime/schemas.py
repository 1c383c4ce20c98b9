"""Socket.IO payloads. ServerEvents and ClientEvents map each event name to its payload."""

from uuid import UUID

from pydantic import Field

from pitchoun.games.schemas import GameCore, InviteToken
from pitchoun.matches.schemas import MatchSchema
from pitchoun.notifications.schemas import NotificationSchema
from pitchoun.players.schemas import InvitationSchema
from pitchoun.schemas import AreaQuery, Schema


class GameEvent(Schema):
    game: GameCore


class GameRestrictedEvent(Schema):
    """Some viewers lost access to the game. Refetch it, and drop it on a 404."""

    game_id: UUID


class MatchEvent(Schema):
    match: MatchSchema


class InvitationEvent(Schema):
    invitation: InvitationSchema


class NotificationEvent(Schema):
    notification: NotificationSchema


class FriendshipEvent(Schema):
    player_id: UUID


class AreaSubscription(AreaQuery):
    """Replaces the socket's previous area."""


class GameSubscription(Schema):
    game_id: UUID
    invite_token: InviteToken | None = None


class ServerEvents(Schema):
    game_created: GameEvent = Field(alias="game.created")
    game_updated: GameEvent = Field(alias="game.updated")
    game_restricted: GameRestrictedEvent = Field(alias="game.restricted")
    spots_changed: GameEvent = Field(alias="spots.changed")
    match_end: MatchEvent = Field(alias="match.end")
    match_updated: MatchEvent = Field(alias="match.updated")
    invitation_new: InvitationEvent = Field(alias="invitation.new")
    notification_new: NotificationEvent = Field(alias="notification.new")
    friendship_changed: FriendshipEvent = Field(alias="friendship.changed")


class ClientEvents(Schema):
    area_subscribe: AreaSubscription = Field(alias="area.subscribe")
    game_subscribe: GameSubscription = Field(alias="game.subscribe")
    game_unsubscribe: GameSubscription = Field(alias="game.unsubscribe")
