from pitchoun.accounts.models import Profile
from pitchoun.games.models import Game
from pitchoun.games.schemas import GamePermissions, GameState, ParticipantStatus, Visibility

MAX_PHOTO_COUNT = 12


def holds_spot(game: Game, profile: Profile | None) -> bool:
    return game.get_participant_status(profile) == ParticipantStatus.RESERVED


def may_share(game: Game, profile: Profile | None) -> bool:
    is_public = game.visibility == Visibility.PUBLIC
    return game.is_organized_by(profile) or (is_public and profile is not None)


def may_invite(game: Game, profile: Profile | None) -> bool:
    return may_share(game, profile) and holds_spot(game, profile)


def compute_permissions(game: Game, viewer: Profile | None) -> GamePermissions:
    is_active = game.state != GameState.CANCELLED
    is_finished = game.state == GameState.FINISHED
    is_upcoming = is_active and not game.has_started
    is_organizer = game.is_organized_by(viewer)
    is_player = holds_spot(game, viewer)
    return GamePermissions(
        can_reserve=is_upcoming and not is_player and game.spots_left > 0,
        can_cancel_reservation=is_active and not is_finished and is_player and not is_organizer,
        can_edit=is_active and is_organizer,
        can_cancel=is_active and not is_finished and is_organizer,
        can_add_guest=is_active and is_organizer and game.spots_left > 0,
        can_invite=is_upcoming and may_invite(game, viewer),
        can_score=is_active and is_organizer,
        can_add_photo=is_active and is_player and len(game.photos) < MAX_PHOTO_COUNT,
    )
