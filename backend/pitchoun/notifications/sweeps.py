"""Creates due reminders and recaps. Row locks and deduplication keys make each happen once."""

from datetime import timedelta

from sqlalchemy import String, cast, func, select

from pitchoun.accounts.models import NotificationPref, Profile
from pitchoun.clock import get_current_time
from pitchoun.extensions import db
from pitchoun.games.models import WAITING_STATES, Game, Participant
from pitchoun.games.schemas import ParticipantStatus
from pitchoun.notifications.models import Notification
from pitchoun.notifications.preference_schemas import MAX_REMINDER_LEAD_MINUTES
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.service import create_notification
from pitchoun.settings import get_settings

BATCH_SIZE = 200


def create_due_reminders() -> None:
    now = get_current_time()
    # The key includes the start, so a game that moves gets a new reminder.
    key = func.concat(Game.id, "@", cast(func.extract("epoch", Game.starts_at), String))
    is_sent = (
        select(Notification.id)
        .where(
            Notification.recipient_id == Profile.id,
            Notification.kind == NotificationKind.REMINDER,
            Notification.deduplication_key == key,
        )
        .exists()
    )
    query = (
        select(Game, Profile, key)
        .join(Participant, Participant.game_id == Game.id)
        .join(Profile, Profile.id == Participant.profile_id)
        .join(NotificationPref, NotificationPref.profile_id == Profile.id)
        .where(
            Game.state.in_(WAITING_STATES),
            Game.starts_at > now,
            Game.starts_at <= now + timedelta(minutes=MAX_REMINDER_LEAD_MINUTES),
            Game.starts_at - NotificationPref.reminder_lead_min * timedelta(minutes=1) <= now,
            Participant.status == ParticipantStatus.RESERVED,
            NotificationPref.reminders,
            ~is_sent,
        )
        .order_by(Game.starts_at, Game.id, Profile.id)
        .limit(BATCH_SIZE)
        .with_for_update(of=Game, key_share=True, skip_locked=True)
    )
    while rows := db.session.execute(query).all():
        for game, profile, reminder_key in rows:
            create_notification(profile, NotificationKind.REMINDER, game, None, reminder_key)
        db.session.commit()
        db.session.expire_all()


def create_due_recaps() -> None:
    latest_finish = get_current_time() - timedelta(seconds=get_settings().recap_delay_seconds)
    games = db.session.scalars(
        select(Game)
        .where(Game.finished_at <= latest_finish, ~Game.is_recap_processed)
        .limit(BATCH_SIZE)
        .with_for_update(of=Game, key_share=True, skip_locked=True)
    ).all()
    for game in games:
        game.is_recap_processed = True
        if game.organizer is not None:
            create_notification(game.organizer, NotificationKind.RECAP, game)
    db.session.commit()
