from pitchoun.games.models import Game
from pitchoun.games.schemas import GameCore
from pitchoun.matches.models import Team
from pitchoun.matches.schemas import MatchState
from pitchoun.notifications.models import Notification
from pitchoun.notifications.schemas import (
    NotificationKind,
    NotificationSchema,
    Recap,
    RecapResult,
    RecapTeam,
)


def serialize_notification(notification: Notification, game: Game | None) -> NotificationSchema:
    """`game` is the notification's game if its recipient may see it, else None."""
    is_recap = notification.kind == NotificationKind.RECAP
    return NotificationSchema(
        id=notification.id,
        kind=notification.kind,
        actor_id=notification.actor_id,
        actor_name=notification.actor.display_name if notification.actor else None,
        game=GameCore.model_validate(game) if game else None,
        recap=_build_recap(game) if game and is_recap else None,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )


def _build_recap(game: Game) -> Recap:
    names_by_id = {participant.id: participant.name for participant in game.participants}

    def serialize_team(team: Team) -> RecapTeam:
        names = [names_by_id[participant_id] for participant_id in team.participant_ids]
        return RecapTeam(label=team.label, player_names=names, score=team.score)

    results = []
    for match in game.matches:
        if match.state == MatchState.DONE:
            loser, winner = sorted(match.teams, key=lambda team: team.score)
            results.append(RecapResult(winner=serialize_team(winner), loser=serialize_team(loser)))
    return Recap(player_count=game.reserved_count, results=results)
