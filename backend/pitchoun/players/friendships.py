from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from pitchoun.accounts.models import Profile
from pitchoun.errors import ErrorCode, InvalidInputError
from pitchoun.extensions import db
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.service import create_notification
from pitchoun.players.models import Friendship, select_friend_ids
from pitchoun.players.schemas import FriendshipStatus
from pitchoun.realtime.events import EventName, queue_event
from pitchoun.realtime.rooms import get_profile_room
from pitchoun.realtime.schemas import FriendshipEvent
from pitchoun.text import normalize_search_text


def build_pair_filter(first_id: UUID, second_id: UUID) -> ColumnElement[bool]:
    pair = tuple_(Friendship.requester_id, Friendship.addressee_id)
    return pair.in_([(first_id, second_id), (second_id, first_id)])


def list_friends(profile: Profile) -> list[Profile]:
    friends = db.session.scalars(
        select(Profile).where(Profile.id.in_(select_friend_ids(profile.id)))
    )
    return sorted(friends, key=lambda friend: normalize_search_text(friend.display_name))


def list_requesters(profile: Profile) -> Sequence[Profile]:
    return db.session.scalars(
        select(Profile)
        .join(Friendship, Friendship.requester_id == Profile.id)
        .where(Friendship.addressee_id == profile.id, ~Friendship.is_accepted)
        .order_by(Friendship.created_at.desc())
    ).all()


def get_statuses_by_player(profile: Profile) -> dict[UUID, FriendshipStatus]:
    query = select(Friendship.requester_id, Friendship.addressee_id, Friendship.is_accepted).where(
        or_(Friendship.requester_id == profile.id, Friendship.addressee_id == profile.id)
    )
    statuses = {}
    for requester_id, addressee_id, is_accepted in db.session.execute(query):
        if requester_id == profile.id:
            player_id, pending_status = addressee_id, FriendshipStatus.REQUEST_SENT
        else:
            player_id, pending_status = requester_id, FriendshipStatus.REQUEST_RECEIVED
        statuses[player_id] = FriendshipStatus.FRIENDS if is_accepted else pending_status
    return statuses


def add_friend(profile: Profile, player: Profile) -> None:
    if player.id == profile.id:
        message = "playerId must not be the caller's own id"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "playerId", message)
    request = (
        insert(Friendship)
        .values(requester_id=profile.id, addressee_id=player.id)
        .on_conflict_do_nothing()
    )
    acceptance = (
        update(Friendship)
        .filter_by(requester_id=player.id, addressee_id=profile.id, is_accepted=False)
        .values(is_accepted=True)
    )
    if db.session.scalar(request.returning(Friendship.requester_id)):
        kind = NotificationKind.FRIEND_REQUEST
    elif db.session.scalar(acceptance.returning(Friendship.requester_id)):
        kind = NotificationKind.FRIEND_ACCEPTED
    else:
        return
    _publish_change(profile.id, player.id)
    # The key allows one alert per pair, however often a request is withdrawn and sent again.
    create_notification(player, kind, actor=profile, deduplication_key=str(profile.id))
    db.session.commit()


def remove_friend(profile: Profile, player_id: UUID) -> None:
    deletion = delete(Friendship).where(build_pair_filter(profile.id, player_id))
    if db.session.scalar(deletion.returning(Friendship.requester_id)):
        _publish_change(profile.id, player_id)
    db.session.commit()


def _publish_change(first_id: UUID, second_id: UUID) -> None:
    for recipient_id, player_id in ((first_id, second_id), (second_id, first_id)):
        event = FriendshipEvent(player_id=player_id)
        queue_event(EventName.FRIENDSHIP_CHANGED, event, [get_profile_room(recipient_id)])
