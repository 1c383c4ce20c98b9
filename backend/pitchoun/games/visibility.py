"""Who may see a game: as a SQL filter for reads, and as socket rooms for events.

A public game is visible to everyone. A friends-only game is visible to its members (spot holders,
who include the organizer, and pending invitees), the organizer's friends and invite link holders.
"""

from sqlalchemy import ColumnElement, or_, select

from pitchoun.accounts.models import Profile
from pitchoun.extensions import db
from pitchoun.games.models import MEMBER_STATUSES, Game, Participant
from pitchoun.games.schemas import Visibility
from pitchoun.geography import Position
from pitchoun.players.models import select_friend_ids
from pitchoun.realtime import rooms


def build_visibility_filter(
    viewer: Profile | None, invite_token: str | None = None
) -> ColumnElement[bool]:
    conditions = [Game.visibility == Visibility.PUBLIC]
    if invite_token is not None:
        conditions.append(Game.invite_token == invite_token)
    if viewer is not None:
        conditions += build_personal_access_filters(viewer)
    return or_(*conditions)


def build_personal_access_filters(viewer: Profile) -> list[ColumnElement[bool]]:
    """Return the membership and friendship conditions. Each can use an index on its own."""
    member_game_ids = select(Participant.game_id).where(
        Participant.profile_id == viewer.id, Participant.status.in_(MEMBER_STATUSES)
    )
    return [
        Game.id.in_(member_game_ids.correlate(None)),
        Game.organizer_id.in_(select_friend_ids(viewer.id)),
    ]


def list_audience_rooms(game: Game, area_positions: list[Position]) -> list[str]:
    """Return the rooms of members, and of allowed subscribers to the game or to the given areas."""
    member_rooms = [
        rooms.get_profile_room(participant.profile_id)
        for participant in game.participants
        if participant.profile_id is not None and participant.status in MEMBER_STATUSES
    ]
    topics = [rooms.get_game_room(game.id), *map(rooms.get_area_room, area_positions)]
    if game.visibility == Visibility.PUBLIC:
        return member_rooms + topics
    friend_ids = (
        db.session.scalars(select_friend_ids(game.organizer_id)).all() if game.organizer_id else []
    )
    return [
        *member_rooms,
        rooms.get_invite_room(game.id, game.invite_token),
        *(rooms.get_private_room(topic, friend_id) for topic in topics for friend_id in friend_ids),
    ]
