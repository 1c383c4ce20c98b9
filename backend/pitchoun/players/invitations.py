from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from pitchoun.accounts.models import Profile
from pitchoun.clock import get_current_time
from pitchoun.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from pitchoun.extensions import db
from pitchoun.games import access
from pitchoun.games.lifecycle import publish_game
from pitchoun.games.models import WAITING_STATES, Game
from pitchoun.games.participants import apply_reservation, attach_player
from pitchoun.games.permissions import holds_spot, may_invite
from pitchoun.games.schemas import ParticipantStatus
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.service import create_notification
from pitchoun.players.models import Invitation
from pitchoun.players.schemas import InvitationSchema, InvitationState
from pitchoun.players.service import get_visible_player
from pitchoun.realtime.events import EventName, queue_event
from pitchoun.realtime.rooms import get_profile_room
from pitchoun.realtime.schemas import InvitationEvent


def invite_player(sender: Profile, game_id: UUID, player_id: UUID) -> Game:
    game = access.lock_visible_game(game_id, sender)
    if not may_invite(game, sender):
        raise ForbiddenError(f"the caller may not invite to game {game_id}")
    access.require_upcoming(game)
    player = get_visible_player(player_id, sender)
    if holds_spot(game, player):
        raise ConflictError(ErrorCode.ALREADY_PARTICIPANT, f"player {player_id} holds a spot")
    if game.get_participant_status(player) == ParticipantStatus.INVITED:
        return game

    attach_player(game, player).status = ParticipantStatus.INVITED
    invitation = db.session.scalar(
        select(Invitation).filter_by(game_id=game.id, to_profile_id=player.id)
    ) or Invitation(game=game, to_profile_id=player.id)
    invitation.sender = sender
    invitation.state = InvitationState.PENDING
    invitation.created_at = get_current_time()
    db.session.add(invitation)
    publish_game(game, EventName.GAME_UPDATED)
    event = InvitationEvent(invitation=InvitationSchema.model_validate(invitation))
    queue_event(EventName.INVITATION_NEW, event, [get_profile_room(player.id)])
    # The key allows one alert and email per game, however often a declined invitation is resent.
    create_notification(player, NotificationKind.INVITATION, game, sender, str(game.id))
    db.session.commit()
    return game


def accept_invitation(profile: Profile, invitation_id: UUID) -> Game:
    game, invitation = _lock_invitation(profile, invitation_id)
    if not holds_spot(game, profile):
        _require_pending(invitation)
        apply_reservation(game, profile)
    db.session.commit()
    return game


def decline_invitation(profile: Profile, invitation_id: UUID) -> None:
    game, invitation = _lock_invitation(profile, invitation_id)
    if invitation.state == InvitationState.DECLINED:
        return
    _require_pending(invitation)
    invitation.state = InvitationState.DECLINED
    attach_player(game, profile).status = ParticipantStatus.DECLINED
    publish_game(game, EventName.GAME_UPDATED)
    db.session.commit()


def list_pending_invitations(profile: Profile) -> Sequence[Invitation]:
    return db.session.scalars(
        select(Invitation)
        .join(Game)
        .where(
            Invitation.to_profile_id == profile.id,
            Invitation.state == InvitationState.PENDING,
            Game.state.in_(WAITING_STATES),
            Game.starts_at > get_current_time(),
        )
        .options(contains_eager(Invitation.game), joinedload(Invitation.sender))
        .order_by(Invitation.created_at.desc())
    ).all()


def _lock_invitation(profile: Profile, invitation_id: UUID) -> tuple[Game, Invitation]:
    game_id = db.session.scalar(
        select(Invitation.game_id).filter_by(id=invitation_id, to_profile_id=profile.id)
    )
    if game_id is None:
        raise NotFoundError("invitation")
    return access.lock_game(game_id), db.session.get_one(Invitation, invitation_id)


def _require_pending(invitation: Invitation) -> None:
    if invitation.state != InvitationState.PENDING:
        raise ConflictError(ErrorCode.INVITATION_CLOSED, f"invitation is {invitation.state}")
