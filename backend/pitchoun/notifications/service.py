from sqlalchemy.dialects.postgresql import insert

from pitchoun.accounts.models import NotificationPref, Profile
from pitchoun.extensions import db
from pitchoun.games.models import Game
from pitchoun.notifications.models import Notification
from pitchoun.notifications.preference_schemas import UpdateNotificationPreferencesRequest
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.serializers import serialize_notification
from pitchoun.realtime.events import EventName, queue_event
from pitchoun.realtime.rooms import get_profile_room
from pitchoun.realtime.schemas import NotificationEvent

# A closed app receives no socket event, so what a player must not miss is also emailed.
EMAILED_KINDS = {
    NotificationKind.INVITATION,
    NotificationKind.GAME_CHANGED,
    NotificationKind.GAME_CANCELLED,
    NotificationKind.REMOVED_FROM_GAME,
}


def create_notification(
    recipient: Profile,
    kind: NotificationKind,
    game: Game | None = None,
    actor: Profile | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Add a notification to the transaction, unless its toggle is off or its key is used."""
    if not _is_enabled(recipient.notification_preferences, kind):
        return
    notification = db.session.scalar(
        insert(Notification)
        .values(
            recipient_id=recipient.id,
            kind=kind,
            game_id=game.id if game else None,
            actor_id=actor.id if actor else None,
            deduplication_key=deduplication_key,
            is_email_pending=kind in EMAILED_KINDS,
        )
        .on_conflict_do_nothing()
        .returning(Notification)
    )
    if notification is not None:
        event = NotificationEvent(notification=serialize_notification(notification, game))
        queue_event(EventName.NOTIFICATION_NEW, event, [get_profile_room(recipient.id)])


def update_preferences(profile: Profile, body: UpdateNotificationPreferencesRequest) -> None:
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(profile.notification_preferences, name, value)
    db.session.commit()


def _is_enabled(preferences: NotificationPref, kind: NotificationKind) -> bool:
    match kind:
        case NotificationKind.REMINDER:
            return preferences.reminders
        case (
            NotificationKind.INVITATION
            | NotificationKind.FRIEND_REQUEST
            | NotificationKind.FRIEND_ACCEPTED
        ):
            return preferences.invitations
        case NotificationKind.RECAP | NotificationKind.PLAYER_JOINED | NotificationKind.PLAYER_LEFT:
            return preferences.feedback
        case _:
            return True
