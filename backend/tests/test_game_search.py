from datetime import timedelta

import pytest
from sqlalchemy import event

from pitchoun.extensions import db
from tests.factories import (
    AIX,
    GAME_START,
    MARSEILLE,
    build_guest,
    create_field,
    create_game,
    create_match,
    search_game_ids,
    win_match,
)

KILOMETRES_PER_DEGREE = 111.195


def collect_pages(user, path, **query):
    page = user.get(path, limit=2, **query).json
    game_ids = [game["id"] for game in page["items"]]
    if page["nextCursor"] is None:
        return game_ids
    return game_ids + collect_pages(user, path, **query | {"cursor": page["nextCursor"]})


@pytest.fixture
def count_queries(run_task):
    def run_and_count(function):
        statements = []

        def record_statement(_connection, _cursor, statement, *_details):
            statements.append(statement)

        engine = run_task(lambda: db.engine)
        event.listen(engine, "before_cursor_execute", record_statement)
        function()
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return run_and_count


@pytest.mark.parametrize(("distance_km", "expected_count"), [(9.99, 1), (10.01, 0)])
def test_default_radius_is_ten_kilometres(organizer, distance_km, expected_count):
    field = create_field(organizer, lat=MARSEILLE["lat"] + distance_km / KILOMETRES_PER_DEGREE)
    create_game(organizer, fieldId=field["id"])

    assert len(search_game_ids(organizer)) == expected_count


def test_wider_radius_finds_a_farther_game(organizer):
    game = create_game(organizer, fieldId=create_field(organizer, **AIX)["id"])

    assert search_game_ids(organizer, radius=50) == [game["id"]]


@pytest.mark.parametrize(("field", "value"), [("radius", 51), ("lat", 91), ("lng", "nan")])
def test_invalid_area_is_refused(anonymous, field, value):
    response = anonymous.get("/games", **MARSEILLE | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("field_position", "center"),
    [
        ({"lat": -16.8, "lng": 179.99}, {"lat": -16.8, "lng": -179.99}),
        ({"lat": 89.99, "lng": 100}, {"lat": 89.99, "lng": -80}),
        ({"lat": 60, "lng": 0.179}, {"lat": 60, "lng": 0}),
    ],
)
def test_radius_holds_across_the_antimeridian_and_at_high_latitudes(
    organizer, field_position, center
):
    game = create_game(organizer, fieldId=create_field(organizer, **field_position)["id"])

    assert search_game_ids(organizer, **center) == [game["id"]]


def test_filter_by_level(organizer):
    create_game(organizer, level="beginner")
    game = create_game(organizer, level="expert")

    assert search_game_ids(organizer, level="expert") == [game["id"]]


def test_filter_by_free_spots(organizer):
    create_game(organizer, maxPlayers=3)
    game = create_game(organizer, maxPlayers=4)

    assert search_game_ids(organizer, minFree=3) == [game["id"]]


def test_filter_by_field(organizer):
    create_game(organizer)
    game = create_game(organizer)

    assert search_game_ids(organizer, fieldId=game["field"]["id"]) == [game["id"]]


def test_full_cancelled_and_started_games_are_not_listed(organizer, clock):
    create_game(organizer, maxPlayers=2, guests=[build_guest()])
    organizer.post(f"/games/{create_game(organizer)['id']}/cancel")
    create_game(organizer, localTime="12:00")

    clock.move_to(GAME_START - timedelta(hours=1))

    assert search_game_ids(organizer) == []


@pytest.mark.parametrize(
    ("path", "query"), [("/games", MARSEILLE), ("/me/games", {"period": "upcoming"})]
)
def test_pages_list_each_game_once_soonest_first(organizer, path, query):
    times = ["19:00", "18:00", "18:00", "18:00", "17:00"]
    games = [create_game(organizer, localTime=local_time) for local_time in times]

    games.sort(key=lambda game: (game["startsAt"], game["id"]))

    assert collect_pages(organizer, path, **query) == [game["id"] for game in games]


def test_past_games_are_listed_latest_first(organizer, clock):
    games = [create_game(organizer, localTime=time) for time in ("19:00", "18:00", "17:00")]

    clock.move_to(GAME_START + timedelta(days=1))

    assert collect_pages(organizer, "/me/games", period="past") == [game["id"] for game in games]


def test_finished_game_is_listed_as_past_with_its_result(organizer, player):
    match = win_match(organizer, create_match(organizer, create_game(organizer, [player])))

    assert player.get("/me/games", period="past").json["items"][0]["matches"] == [match]


@pytest.mark.parametrize(
    ("viewer_name", "expected"),
    [
        ("anonymous", ("none", [])),
        ("stranger", ("none", ["Léa", "Karim"])),
        ("player", ("participant", ["Léa", "Karim"])),
        ("organizer", ("organizer", ["Léa", "Karim"])),
    ],
)
def test_summary_follows_the_viewer(request, organizer, player, viewer_name, expected):
    create_game(organizer, [player])

    [game] = request.getfixturevalue(viewer_name).get("/games", **MARSEILLE).json["items"]

    assert (game["viewerRelation"], game["playerNames"]) == expected


@pytest.mark.parametrize(
    "path", ["/games?lat=43.3&lng=5.37", "/me/games?period=upcoming", "/inbox"]
)
def test_query_count_does_not_grow_with_the_list(organizer, player, stranger, count_queries, path):
    create_game(organizer, [player])
    expected_count = count_queries(lambda: organizer.get(path))

    create_game(player, [organizer])
    create_game(stranger, [organizer])
    create_game(organizer, [stranger])

    assert count_queries(lambda: organizer.get(path)) == expected_count
