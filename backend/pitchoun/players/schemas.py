from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from pitchoun.games.schemas import GameCore
from pitchoun.schemas import AreaQuery, Level, Role, Schema


class FriendshipStatus(StrEnum):
    NONE = "none"
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"
    FRIENDS = "friends"


class InvitationState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Player(Schema):
    """A profile as other players see it."""

    id: UUID
    display_name: str
    level: Level
    role: Role
    style: str
    approx_lat: float | None = Field(description="Rounded to 0.01; null unless discoverable.")
    approx_lng: float | None
    friendship_status: FriendshipStatus


class PlayerList(Schema):
    items: list[Player]


class PlayerSearchQuery(AreaQuery):
    level: Level | None = None
    role: Role | None = Field(None, description="`pointer` and `shooter` also match `both`.")
    limit: int = Field(50, ge=1, le=200)


class InvitationSchema(Schema):
    id: UUID
    game: GameCore
    sender_name: str | None = Field(description="Null for a deleted account.")
    state: InvitationState
    created_at: AwareDatetime


class CreateInvitationRequest(Schema):
    player_id: UUID
