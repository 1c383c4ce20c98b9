from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from pitchoun.games.schemas import GameCore
from pitchoun.players.schemas import InvitationSchema, Player
from pitchoun.schemas import Schema


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    INVITATION = "invitation"
    GAME_CHANGED = "game_changed"
    GAME_CANCELLED = "game_cancelled"
    REMOVED_FROM_GAME = "removed_from_game"
    PLAYER_JOINED = "player_joined"
    PLAYER_LEFT = "player_left"
    RECAP = "recap"
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"


class RecapTeam(Schema):
    label: str
    player_names: list[str | None] = Field(description="Null for a deleted account.")
    score: int


class RecapResult(Schema):
    winner: RecapTeam
    loser: RecapTeam


class Recap(Schema):
    player_count: int
    results: list[RecapResult]


class NotificationSchema(Schema):
    id: UUID
    kind: NotificationKind
    actor_id: UUID | None
    actor_name: str | None = Field(description="Who caused it. Null for none or a deleted account.")
    game: GameCore | None = Field(description="Null for none, or when no longer visible.")
    recap: Recap | None
    is_read: bool
    created_at: AwareDatetime


class Inbox(Schema):
    invitations: list[InvitationSchema] = Field(description="Pending, for games still ahead.")
    friend_requests: list[Player]
    notifications: list[NotificationSchema] = Field(
        description="The latest 100, without the kinds `invitation` and `friend_request`."
    )
    unread_count: int = Field(description="Invitations, friend requests and unread notifications.")


class MarkReadRequest(Schema):
    notification_ids: list[UUID] = Field(max_length=100)
