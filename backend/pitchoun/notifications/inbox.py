from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload, selectinload

from pitchoun.accounts.models import Profile
from pitchoun.extensions import db
from pitchoun.games.models import Game
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.notifications.models import Notification
from pitchoun.notifications.schemas import Inbox, NotificationKind, NotificationSchema
from pitchoun.notifications.serializers import serialize_notification
from pitchoun.players.friendships import list_requesters
from pitchoun.players.invitations import list_pending_invitations
from pitchoun.players.schemas import InvitationSchema
from pitchoun.players.service import serialize_players

NOTIFICATION_LIMIT = 100
# The inbox shows the invitation or the request itself, for as long as it is pending.
HIDDEN_KINDS = (NotificationKind.INVITATION, NotificationKind.FRIEND_REQUEST)


def get_inbox(profile: Profile) -> Inbox:
    invitations = [
        InvitationSchema.model_validate(row) for row in list_pending_invitations(profile)
    ]
    friend_requests = serialize_players(list_requesters(profile), profile)
    notifications = _list_notifications(profile)
    unread_count = sum(not notification.is_read for notification in notifications)
    return Inbox(
        invitations=invitations,
        friend_requests=friend_requests,
        notifications=notifications,
        unread_count=len(invitations) + len(friend_requests) + unread_count,
    )


def mark_read(profile: Profile, notification_ids: list[UUID]) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.recipient_id == profile.id, Notification.id.in_(notification_ids))
        .values(is_read=True)
    )
    db.session.commit()


def _list_notifications(profile: Profile) -> list[NotificationSchema]:
    notifications = db.session.scalars(
        select(Notification)
        .where(Notification.recipient_id == profile.id, Notification.kind.not_in(HIDDEN_KINDS))
        .options(joinedload(Notification.actor))
        .order_by(Notification.created_at.desc())
        .limit(NOTIFICATION_LIMIT)
    ).all()
    recap_game_ids = {row.game_id for row in notifications if row.kind == NotificationKind.RECAP}
    other_game_ids = {row.game_id for row in notifications} - recap_game_ids
    visible_games = select(Game).where(build_visibility_filter(profile))
    recap_games = visible_games.where(Game.id.in_(recap_game_ids)).options(
        selectinload(Game.participants), selectinload(Game.matches)
    )
    games_by_id: dict[UUID | None, Game] = {
        game.id: game
        for query in (recap_games, visible_games.where(Game.id.in_(other_game_ids)))
        for game in db.session.scalars(query)
    }
    return [serialize_notification(row, games_by_id.get(row.game_id)) for row in notifications]
