from pitchoun.accounts.models import Profile
from pitchoun.games.models import Game, Participant
from pitchoun.games.permissions import compute_permissions, may_share
from pitchoun.games.schemas import (
    GameCore,
    GameDetail,
    Organizer,
    ParticipantSchema,
    ParticipantStatus,
    ViewerRelation,
)
from pitchoun.links import build_invite_url
from pitchoun.matches.schemas import MatchSchema, MatchState
from pitchoun.media.serializers import serialize_photo

PLAYER_NAME_LIMIT = 5


def get_viewer_relation(is_organizer: bool, status: ParticipantStatus | None) -> ViewerRelation:
    if is_organizer:
        return ViewerRelation.ORGANIZER
    if status == ParticipantStatus.RESERVED:
        return ViewerRelation.PARTICIPANT
    if status == ParticipantStatus.INVITED:
        return ViewerRelation.INVITED
    return ViewerRelation.NONE


def serialize_game_detail(
    game: Game, viewer: Profile | None, invite_token: str | None = None
) -> GameDetail:
    valid_token = invite_token if invite_token == game.invite_token else None
    is_organizer = game.is_organized_by(viewer)
    permissions = compute_permissions(game, viewer)
    matches = [match for match in game.matches if match.state != MatchState.ABANDONED]
    team_member_ids = {member_id for match in matches for member_id in match.participant_ids}
    spot_holders = game.reserved_participants if viewer else []
    others = [row for row in game.participants if viewer and row not in spot_holders]
    shows_organizer = game.organizer is not None and (viewer is not None or valid_token is not None)
    return GameDetail(
        **vars(GameCore.model_validate(game)),
        player_names=[row.name for row in spot_holders if row.name][:PLAYER_NAME_LIMIT],
        viewer_relation=get_viewer_relation(is_organizer, game.get_participant_status(viewer)),
        organizer=Organizer.model_validate(game.organizer) if shows_organizer else None,
        participants=[_serialize_participant(game, row) for row in spot_holders],
        former_participants=[
            _serialize_participant(game, row) for row in others if row.id in team_member_ids
        ],
        invitees=[
            _serialize_participant(game, row)
            for row in others
            if row.status == ParticipantStatus.INVITED and permissions.can_invite
        ],
        matches=[MatchSchema.model_validate(match) for match in matches],
        photos=[
            serialize_photo(photo, is_organizer or photo.uploader_id == viewer.id, valid_token)
            for photo in game.photos
        ]
        if viewer
        else [],
        invite_url=build_invite_url(game.invite_token) if may_share(game, viewer) else None,
        permissions=permissions,
    )


def _serialize_participant(game: Game, participant: Participant) -> ParticipantSchema:
    return ParticipantSchema(
        id=participant.id,
        profile_id=participant.profile_id,
        name=participant.name,
        role=participant.role,
        level=participant.level,
        status=participant.status,
        is_guest=participant.guest_name is not None,
        is_organizer=game.is_organized_by(participant.profile),
    )
