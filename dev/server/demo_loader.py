"""Loads the demo data through the server's own services, dated relative to today."""

from datetime import date, datetime, timedelta
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from pitchoun.accounts import service as accounts
from pitchoun.accounts.models import Account, Profile
from pitchoun.accounts.schemas import RegisterRequest, UpdateProfileRequest
from pitchoun.extensions import db
from pitchoun.fields import service as fields
from pitchoun.fields.models import Field
from pitchoun.fields.schemas import CreateFieldRequest
from pitchoun.games import service as games
from pitchoun.games.models import Game
from pitchoun.games.participants import reserve_spot
from pitchoun.games.schemas import CreateGameRequest, GuestInput
from pitchoun.matches import service as matches
from pitchoun.matches.schemas import (
    AddEndRequest,
    CreateMatchRequest,
    MatchFormat,
    MatchKind,
    TeamInput,
)
from pitchoun.notifications.models import Notification
from pitchoun.players.friendships import add_friend
from pitchoun.players.invitations import invite_player
from pitchoun.schemas import Level, Locale, Role
from server import demo_data
from server.demo_data import DemoGame, DemoPlayer

TIME_ZONE = ZoneInfo("Europe/Paris")
# Another set of games is added once the previous one is this old.
GAME_SET_LIFETIME = timedelta(days=3)

Profiles = dict[str, Profile]


def load_demo_data() -> None:
    profiles = {player.login: _get_or_create_profile(player) for player in demo_data.PLAYERS}
    now = datetime.now(TIME_ZONE)
    recent_demo_game = select(Game.id).where(
        Game.field_id == _get_field_id("lot"), Game.created_at > now - GAME_SET_LIFETIME
    )
    if db.session.scalar(recent_demo_game.limit(1)):
        return
    _create_fields(profiles)
    _create_friendships(profiles)
    _create_finished_game(profiles, now.date())
    for demo_game in demo_data.UPCOMING_GAMES:
        has_passed = demo_game.day_offset == 0 and demo_game.local_time <= now.strftime("%H:%M")
        day_offset = 1 if has_passed else demo_game.day_offset
        _create_game(demo_game, profiles, now.date() + timedelta(days=day_offset))
    demo_ids = [profile.id for profile in profiles.values()]
    db.session.execute(
        update(Notification)
        .where(Notification.recipient_id.in_(demo_ids))
        .values(is_email_pending=False)
    )
    db.session.commit()


def _get_or_create_profile(player: DemoPlayer) -> Profile:
    query = select(Profile).join(Account).where(Account.email == player.email)
    if profile := db.session.scalar(query):
        return profile
    accounts.register_account(
        RegisterRequest(
            email=player.email,
            password=demo_data.DEMO_PASSWORD,
            display_name=player.display_name,
            level=player.level,
            role=player.role,
            locale=Locale.FR,
        )
    )
    profile = db.session.scalars(query).one()
    changes = UpdateProfileRequest(
        style=player.style, discoverable=True, approx_lat=player.lat, approx_lng=player.lng
    )
    accounts.update_profile(profile, changes)
    return profile


def _get_field_id(field_key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"pitchoun://demo/fields/{field_key}")


def _create_fields(profiles: Profiles) -> None:
    for field_key, field in demo_data.FIELDS.items():
        if db.session.get(Field, _get_field_id(field_key)) is None:
            request = CreateFieldRequest(id=_get_field_id(field_key), **vars(field))
            fields.create_field(profiles["odile"], request).is_public = True
    for login, field_keys in demo_data.FAVORITE_FIELD_KEYS.items():
        for field_key in field_keys:
            fields.add_favorite(profiles[login], _get_field_id(field_key))


def _create_friendships(profiles: Profiles) -> None:
    for requester, addressee in demo_data.FRIEND_LOGINS + demo_data.FRIEND_REQUEST_LOGINS:
        add_friend(profiles[requester], profiles[addressee])
    for requester, addressee in demo_data.FRIEND_LOGINS:
        add_friend(profiles[addressee], profiles[requester])


def _create_game(demo_game: DemoGame, profiles: Profiles, local_date: date) -> Game:
    organizer, *players = (profiles[login] for login in demo_game.logins.split())
    request = CreateGameRequest(
        id=uuid4(),
        field_id=_get_field_id(demo_game.field_key),
        local_date=local_date,
        local_time=demo_game.local_time,
        level=demo_game.level,
        max_players=demo_game.max_players,
        visibility=demo_game.visibility,
        guests=[
            GuestInput(id=uuid4(), name=name, role=Role.SHOOTER, level=Level.INTERMEDIATE)
            for name in demo_game.guest_names
        ],
    )
    game = games.create_game(organizer, request)
    for player in players:
        reserve_spot(player, game.id, invite_token=None)
    if demo_game.invited_login:
        invite_player(organizer, game.id, profiles[demo_game.invited_login].id)
    return game


def _create_finished_game(profiles: Profiles, today: date) -> None:
    """A game cannot be published in the past, so this one is played tomorrow and moved back."""
    demo_game = demo_data.FINISHED_GAME
    game = _create_game(demo_game, profiles, today + timedelta(days=1))
    organizer = profiles[demo_game.logins.split()[0]]
    player_ids = [participant.id for participant in game.reserved_participants]
    teams = [
        TeamInput(id=uuid4(), label="A", participant_ids=player_ids[:2]),
        TeamInput(id=uuid4(), label="B", participant_ids=player_ids[2:]),
    ]
    request = CreateMatchRequest(
        id=uuid4(), game_id=game.id, format=MatchFormat.DOUBLES, kind=MatchKind.NORMAL, teams=teams
    )
    matches.create_match(organizer, request)
    for team_index, points in demo_data.FINISHED_GAME_ENDS:
        end = AddEndRequest(id=uuid4(), team_id=teams[team_index].id, points=points)
        matches.add_end(organizer, request.id, end)
    game.starts_at += timedelta(days=demo_game.day_offset - 1)
    game.finished_at = game.starts_at + timedelta(hours=1)
    db.session.commit()
