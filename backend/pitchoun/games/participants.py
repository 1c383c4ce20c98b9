"""Reservations and guests."""

from uuid import UUID

from sqlalchemy import update

from pitchoun.accounts.models import Profile
from pitchoun.errors import ConflictError, ErrorCode, NotFoundError
from pitchoun.extensions import db
from pitchoun.games import access, lifecycle
from pitchoun.games.models import MEMBER_STATUSES, Game, Participant
from pitchoun.games.permissions import holds_spot
from pitchoun.games.schemas import GuestInput, ParticipantStatus, UpdateGuestRequest
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.service import create_notification
from pitchoun.players.models import Invitation
from pitchoun.players.schemas import InvitationState
from pitchoun.realtime.events import EventName


def reserve_spot(profile: Profile, game_id: UUID, invite_token: str | None) -> Game:
    game = access.lock_visible_game(game_id, profile, invite_token)
    apply_reservation(game, profile)
    db.session.commit()
    return game


def apply_reservation(game: Game, profile: Profile) -> None:
    access.require_not_cancelled(game)
    if holds_spot(game, profile):
        return
    access.require_upcoming(game)
    access.require_free_spot(game)
    attach_player(game, profile).take_spot()
    close_invitation(game, profile, InvitationState.ACCEPTED)
    lifecycle.publish_game(game, EventName.SPOTS_CHANGED)
    if game.organizer is not None:
        create_notification(game.organizer, NotificationKind.PLAYER_JOINED, game, profile)


def cancel_reservation(profile: Profile, game_id: UUID, invite_token: str | None) -> Game:
    game = access.lock_visible_game(game_id, profile, invite_token)
    participant = game.find_participant(profile)
    if participant is not None and participant.status == ParticipantStatus.RESERVED:
        _require_not_organizer(game, participant)
        access.require_not_finished(game)
        lifecycle.release_spot(game, participant, profile)
    db.session.commit()
    return game


def add_guest(organizer: Profile, game_id: UUID, guest: GuestInput) -> Game:
    game = access.lock_organized_game(game_id, organizer)
    access.require_not_cancelled(game)
    if any(participant.id == guest.id for participant in game.participants):
        # The form may have been edited between the lost response and the retry.
        return update_guest(organizer, game_id, guest.id, UpdateGuestRequest.model_validate(guest))
    access.require_free_spot(game)
    attach_guest(game, guest)
    lifecycle.publish_game(game, EventName.SPOTS_CHANGED)
    db.session.commit()
    return game


def update_guest(
    organizer: Profile, game_id: UUID, participant_id: UUID, body: UpdateGuestRequest
) -> Game:
    game = access.lock_organized_game(game_id, organizer)
    access.require_not_cancelled(game)
    guest = _get_participant(game, participant_id)
    if guest.guest_name is None:
        raise NotFoundError("guest")
    guest.guest_name = body.name or guest.guest_name
    guest.role = body.role or guest.role
    guest.level = body.level or guest.level
    lifecycle.publish_game(game, EventName.GAME_UPDATED)
    db.session.commit()
    return game


def remove_participant(organizer: Profile, game_id: UUID, participant_id: UUID) -> Game:
    game = access.lock_organized_game(game_id, organizer)
    access.require_not_cancelled(game)
    participant = _get_participant(game, participant_id)
    _require_not_organizer(game, participant)
    if participant.status in MEMBER_STATUSES:
        had_spot = participant.status == ParticipantStatus.RESERVED
        lifecycle.restrict_access(game, game.visibility)
        participant.status = ParticipantStatus.CANCELLED
        lifecycle.publish_game(game, EventName.SPOTS_CHANGED)
        if participant.profile is not None:
            close_invitation(game, participant.profile, InvitationState.DECLINED)
            if had_spot and not game.is_past:
                kind = NotificationKind.REMOVED_FROM_GAME
                create_notification(participant.profile, kind, game, organizer)
    db.session.commit()
    return game


def attach_player(game: Game, profile: Profile) -> Participant:
    """Return the player's one row in the game. The caller sets its status."""
    participant = game.find_participant(profile)
    if participant is None:
        participant = Participant(profile=profile)
        game.participants.append(participant)
    participant.role, participant.level = profile.role, profile.level
    return participant


def attach_guest(game: Game, guest: GuestInput) -> None:
    participant = Participant(
        id=guest.id, guest_name=guest.name, role=guest.role, level=guest.level
    )
    participant.take_spot()
    game.participants.append(participant)


def close_invitation(game: Game, profile: Profile, state: InvitationState) -> None:
    db.session.execute(
        update(Invitation)
        .filter_by(game_id=game.id, to_profile_id=profile.id, state=InvitationState.PENDING)
        .values(state=state)
    )


def _get_participant(game: Game, participant_id: UUID) -> Participant:
    participant = next((row for row in game.participants if row.id == participant_id), None)
    if participant is None:
        raise NotFoundError("participant")
    return participant


def _require_not_organizer(game: Game, participant: Participant) -> None:
    if game.is_organized_by(participant.profile):
        message = "the organizer always holds a spot; cancel the game instead"
        raise ConflictError(ErrorCode.ORGANIZER_CANNOT_LEAVE, message)
