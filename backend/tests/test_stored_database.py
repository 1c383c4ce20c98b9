"""A database written by release 1.0.0 migrates to the current schema and reads back the same."""

from pathlib import Path

import psycopg
import pytest
from flask_migrate import upgrade
from sqlalchemy import create_engine, make_url

from pitchoun.extensions import db
from tests.databases import create_temporary_database
from tests.factories import MARSEILLE, PASSWORD, Client

DUMP_PATH = Path(__file__).parent / "fixtures" / "database-1.0.0.sql"


@pytest.fixture(scope="module")
def restored_engine():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(DUMP_PATH.read_bytes())
        engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"))
        yield engine
        engine.dispose()


@pytest.fixture
def user(app, restored_engine, run_task, monkeypatch):
    monkeypatch.setitem(run_task(lambda: db.engines), None, restored_engine)
    run_task(upgrade)
    login = Client(app).post("/auth/login", {"email": "lea@example.org", "password": PASSWORD})
    return Client(app, login.json["token"])


def test_profile_is_preserved(user):
    profile = user.get("/me").json

    assert profile["displayName"] == "Léa"
    assert profile["notificationPreferences"]["reminderLeadMin"] == 30


def test_finished_game_is_preserved(user):
    [game] = user.get("/me/games", period="past").json["items"]

    assert (game["localTime"], game["playerNames"]) == ("18:00", ["Léa", "Maël", "Karim"])
    assert [team["score"] for team in game["matches"][0]["teams"]] == [13, 9]
    assert user.get(game["photos"][0]["url"]).mimetype == "image/jpeg"


def test_open_game_is_found_by_position(user):
    [game] = user.get("/games", **MARSEILLE).json["items"]

    assert (game["localDate"], game["viewerRelation"]) == ("2027-03-09", "invited")


def test_friends_and_favorites_are_preserved(user):
    assert user.get("/friends").json["items"][0]["displayName"] == "Karim"
    assert user.get("/me/favorites").json["items"][0]["name"] == "Le Pharo"


def test_inbox_is_preserved(user):
    inbox = user.get("/inbox").json

    assert inbox["invitations"][0]["senderName"] == "Karim"
    assert inbox["notifications"][0]["kind"] == "recap"
