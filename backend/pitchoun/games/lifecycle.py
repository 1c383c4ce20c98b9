"""State changes on a locked game, with their events and notifications. The caller commits."""

from pitchoun.accounts.models import Profile
from pitchoun.extensions import db
from pitchoun.games.models import MEMBER_STATUSES, Game, Participant, generate_invite_token
from pitchoun.games.schemas import GameCore, GameState, ParticipantStatus, Visibility
from pitchoun.games.visibility import list_audience_rooms
from pitchoun.geography import Position
from pitchoun.matches.models import Match
from pitchoun.matches.schemas import MatchSchema, MatchState
from pitchoun.notifications.schemas import NotificationKind
from pitchoun.notifications.service import create_notification
from pitchoun.realtime.events import EventName, queue_event
from pitchoun.realtime.schemas import GameEvent, GameRestrictedEvent, MatchEvent


def publish_game(game: Game, event_name: EventName, old_position: Position | None = None) -> None:
    game.refresh_state()
    game.version += 1
    db.session.flush()
    rooms = list_audience_rooms(game, [game.position, old_position or game.position])
    queue_event(event_name, GameEvent(game=GameCore.model_validate(game)), rooms)


def publish_match(game: Game, match: Match, event_name: EventName) -> None:
    previous_state = game.state
    match.version += 1
    game.refresh_state()
    db.session.flush()
    rooms = list_audience_rooms(game, area_positions=[])
    queue_event(event_name, MatchEvent(match=MatchSchema.model_validate(match)), rooms)
    if game.state != previous_state:
        publish_game(game, EventName.GAME_UPDATED)


def restrict_access(game: Game, visibility: Visibility) -> None:
    """Replace the invite token. Call this before the change, to reach those who lose access."""
    if visibility == Visibility.FRIENDS:
        rooms = list_audience_rooms(game, [game.position])
        queue_event(EventName.GAME_RESTRICTED, GameRestrictedEvent(game_id=game.id), rooms)
    game.invite_token = generate_invite_token()


def release_spot(game: Game, participant: Participant, actor: Profile | None) -> None:
    """Free the spot of a player who leaves. `actor` is None when their account is being deleted."""
    participant.status = ParticipantStatus.CANCELLED
    publish_game(game, EventName.SPOTS_CHANGED)
    if game.organizer is not None and not game.is_past:
        create_notification(game.organizer, NotificationKind.PLAYER_LEFT, game, actor)


def apply_cancellation(game: Game, actor: Profile | None) -> None:
    """Cancel the game. `actor` is None when the organizer's account is being deleted."""
    if game.state == GameState.CANCELLED:
        return
    was_past = game.is_past
    game.state = GameState.CANCELLED
    for match in game.matches:
        if match.state == MatchState.PLAYING:
            match.state = MatchState.ABANDONED
            publish_match(game, match, EventName.MATCH_UPDATED)
    publish_game(game, EventName.GAME_UPDATED)
    if not was_past:
        notify_members(game, NotificationKind.GAME_CANCELLED, actor)


def notify_members(game: Game, kind: NotificationKind, actor: Profile | None) -> None:
    """Notify spot holders and, if they accept invitation alerts, pending invitees."""
    for participant in game.participants:
        profile = participant.profile
        if profile is None or game.is_organized_by(profile):
            continue
        if participant.status in MEMBER_STATUSES and (
            participant.status == ParticipantStatus.RESERVED
            or profile.notification_preferences.invitations
        ):
            create_notification(profile, kind, game, actor)
