"""Account deletion, in one transaction. Rows that only belong to the profile go by cascade."""

from sqlalchemy import delete, select

from pitchoun.accounts.models import Account, Profile
from pitchoun.extensions import db
from pitchoun.fields.models import Field
from pitchoun.fields.towns import find_surrounding_town
from pitchoun.games import access, lifecycle
from pitchoun.games.models import Game, Participant
from pitchoun.games.schemas import GameState, ParticipantStatus
from pitchoun.notifications.models import Notification
from pitchoun.realtime.connections import disconnect_revoked_sockets

ERASED_FIELD_NAME = "Pétanque"


def delete_account(profile: Profile) -> None:
    _lock_account_rows(profile)
    _leave_unfinished_games(profile)
    _erase_private_fields(profile)
    friend_notifications = (Notification.actor_id == profile.id) & Notification.game_id.is_(None)
    db.session.execute(delete(Notification).where(friend_notifications))
    db.session.execute(delete(Account).where(Account.id == profile.auth_id))
    db.session.commit()
    disconnect_revoked_sockets()


def _lock_account_rows(profile: Profile) -> None:
    """Lock the profile last: other transactions reference it while they hold an account or a game.

    The profile lock blocks new rows that reference it, such as a concurrent reservation.
    """
    db.session.execute(select(Account.id).where(Account.id == profile.auth_id).with_for_update())
    game_ids = select(Game.id).join(Participant).where(Participant.profile_id == profile.id)
    db.session.execute(game_ids.order_by(Game.id).with_for_update(of=Game, key_share=True))
    db.session.execute(select(Profile.id).where(Profile.id == profile.id).with_for_update())


def _leave_unfinished_games(profile: Profile) -> None:
    game_ids = db.session.scalars(
        select(Game.id)
        .join(Participant)
        .where(Participant.profile_id == profile.id, Game.state != GameState.FINISHED)
        .order_by(Game.id)
    ).all()
    for game_id in game_ids:
        game = access.lock_game(game_id)
        participant = game.find_participant(profile)
        if participant is None or game.state == GameState.FINISHED:
            continue
        if game.organizer_id == profile.id:
            lifecycle.apply_cancellation(game, actor=None)
        elif participant.status == ParticipantStatus.RESERVED:
            lifecycle.release_spot(game, participant, actor=None)
        participant.status = ParticipantStatus.CANCELLED
        game.refresh_state()


def _erase_private_fields(profile: Profile) -> None:
    """A private field may be a home. One that a game still references is reduced to its town."""
    is_private_field = (Field.created_by == profile.id) & ~Field.is_public
    is_referenced = select(Game.id).where(Game.field_id == Field.id).exists()
    db.session.execute(delete(Field).where(is_private_field, ~is_referenced))
    for field in db.session.scalars(select(Field).where(is_private_field)).all():
        town = find_surrounding_town(field.position)
        field.set_text(ERASED_FIELD_NAME, town.name if town else "", town)
        field.lat, field.lng = (town.lat, town.lng) if town else (0, 0)
        field.is_approximate = True
        for game in db.session.scalars(select(Game).where(Game.field_id == field.id)):
            game.set_field(field)
