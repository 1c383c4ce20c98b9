"""Sends the emails that notification rows request."""

from datetime import timedelta

from sqlalchemy import select

from pitchoun.clock import get_current_time
from pitchoun.extensions import db
from pitchoun.games.models import MEMBER_STATUSES, Game
from pitchoun.links import build_invite_url
from pitchoun.localization import format_start_time, translate
from pitchoun.mailer import send_email
from pitchoun.notifications.models import Notification
from pitchoun.notifications.schemas import NotificationKind

BATCH_SIZE = 200
RETRY_PERIOD = timedelta(days=1)


def send_pending_emails() -> None:
    """Each email has its own transaction and row lock, so concurrent workers never share one."""
    pending = select(Notification).where(Notification.is_email_pending)
    oldest_ids = pending.with_only_columns(Notification.id).order_by(Notification.created_at)
    for notification_id in db.session.scalars(oldest_ids.limit(BATCH_SIZE)).all():
        notification = db.session.scalar(
            pending.where(Notification.id == notification_id).with_for_update(skip_locked=True)
        )
        if notification is not None:
            notification.is_email_pending = not _deliver_email(notification)
        db.session.commit()
        db.session.expire_all()


def _deliver_email(notification: Notification) -> bool:
    """Return False when delivery must be retried."""
    game, recipient = notification.game, notification.recipient
    if game is None or _is_obsolete(notification, game):
        return True
    locale = recipient.locale
    actor = notification.actor
    values = {
        "name": recipient.display_name,
        "actor": actor.display_name if actor else translate(locale, "people.unknown_player"),
        "start": format_start_time(locale, game.local_start),
        "field": game.field.name,
        "address": game.field.address,
        "url": build_invite_url(game.invite_token),
    }
    subject = translate(locale, f"{notification.kind}.subject", **values)
    body = translate(locale, f"{notification.kind}.body", **values)
    return send_email(recipient.email, subject, body)


def _is_obsolete(notification: Notification, game: Game) -> bool:
    """An email that carries the invite link must not reach someone who has lost access since."""
    if notification.created_at <= get_current_time() - RETRY_PERIOD:
        return True
    has_link = notification.kind in (NotificationKind.INVITATION, NotificationKind.GAME_CHANGED)
    is_member = game.get_participant_status(notification.recipient) in MEMBER_STATUSES
    return has_link and (game.is_past or not is_member)
