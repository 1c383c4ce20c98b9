from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select

from pitchoun.accounts.models import Profile
from pitchoun.errors import NotFoundError
from pitchoun.extensions import db
from pitchoun.games.models import Game, Participant
from pitchoun.games.schemas import ParticipantStatus
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.geography import build_chord_expression, is_within_radius
from pitchoun.players.friendships import build_pair_filter, get_statuses_by_player
from pitchoun.players.models import Friendship
from pitchoun.players.schemas import FriendshipStatus, Player, PlayerSearchQuery
from pitchoun.schemas import Role


def search_players(viewer: Profile, query: PlayerSearchQuery) -> Sequence[Profile]:
    statement = (
        select(Profile)
        .where(
            Profile.discoverable,
            Profile.id != viewer.id,
            Profile.point.is_not(None),
        )
        .order_by(build_chord_expression(Profile.point, query.position))
        .limit(query.limit)
    )
    if query.level is not None:
        statement = statement.where(Profile.level == query.level)
    if query.role is not None:
        statement = statement.where(Profile.role.in_([query.role, Role.BOTH]))
    # The index returns rows nearest first, so the limit bounds the work at any density.
    return [
        profile
        for profile in db.session.scalars(statement)
        if profile.position and is_within_radius(profile.position, query.position, query.radius)
    ]


def get_visible_player(player_id: UUID, viewer: Profile) -> Profile:
    has_friendship = select(Friendship).where(build_pair_filter(viewer.id, player_id)).exists()
    plays_in_visible_game = (
        select(Participant)
        .join(Game)
        .where(
            Participant.profile_id == player_id,
            Participant.status == ParticipantStatus.RESERVED,
            build_visibility_filter(viewer),
        )
        .exists()
    )
    is_visible = or_(
        Profile.discoverable, Profile.id == viewer.id, has_friendship, plays_in_visible_game
    )
    player = db.session.scalar(select(Profile).where(Profile.id == player_id, is_visible))
    if player is None:
        raise NotFoundError("player")
    return player


def serialize_players(profiles: Sequence[Profile], viewer: Profile) -> list[Player]:
    statuses = get_statuses_by_player(viewer) if profiles else {}
    return [
        Player(
            id=profile.id,
            display_name=profile.display_name,
            level=profile.level,
            role=profile.role,
            style=profile.style,
            approx_lat=profile.approx_lat if profile.discoverable else None,
            approx_lng=profile.approx_lng if profile.discoverable else None,
            friendship_status=statuses.get(profile.id, FriendshipStatus.NONE),
        )
        for profile in profiles
    ]
