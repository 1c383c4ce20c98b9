import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import (
    add_ends,
    build_end,
    build_guest,
    build_match,
    create_game,
    create_match,
    generate_id,
    get_error,
    get_game,
    run_concurrently,
    undo_last_end,
    win_match,
)


def get_scores(match):
    return [team["score"] for team in match["teams"]]


def post_end(organizer, match, end):
    return organizer.post(f"/matches/{match['id']}/ends", end)


@pytest.fixture
def game(organizer, player):
    return create_game(organizer, [player], maxPlayers=6, guests=[build_guest(), build_guest()])


@pytest.fixture
def match(organizer, game):
    return create_match(organizer, game)


def test_starting_a_match_puts_the_game_in_progress(organizer, game, match):
    game = get_game(organizer, game)

    assert (game["state"], game["matches"]) == ("in_progress", [match])


def test_retry_returns_the_existing_match(organizer, game):
    body = build_match(game)

    responses = run_concurrently([lambda: organizer.post("/matches", body)] * 4)

    assert [response.json for response in responses] == get_game(organizer, game)["matches"] * 4


@pytest.mark.parametrize(
    ("match_format", "team_indexes"),
    [
        ("doubles", ((0,), (1,))),
        ("doubles", ((0, 1), (2,))),
        ("doubles", ((0, 1), (1, 2))),
        ("doubles", ((0, 0), (1, 2))),
        ("singles", ((0, 1), (2, 3))),
    ],
)
def test_invalid_teams_are_refused(organizer, game, match_format, team_indexes):
    body = build_match(game, team_indexes, format=match_format)

    assert get_error(organizer.post("/matches", body)) == (422, "invalid_teams")


def test_participant_of_another_game_is_refused(organizer, game):
    body = build_match(game, gameId=create_game(organizer)["id"])

    assert get_error(organizer.post("/matches", body)) == (422, "invalid_teams")


def test_player_who_left_after_an_offline_draw_is_accepted(organizer, player, game):
    player.delete(f"/games/{game['id']}/reserve")

    create_match(organizer, game, team_indexes=((0,), (3,)))

    assert [row["name"] for row in get_game(organizer, game)["formerParticipants"]] == ["Karim"]


def test_player_cannot_be_in_two_playing_matches(organizer, game, match):
    response = organizer.post("/matches", build_match(game, ((1,), (2,))))

    assert get_error(response) == (409, "player_busy")


def test_game_finishes_only_when_all_parallel_matches_are_done(organizer, game, match):
    parallel_match = create_match(organizer, game, team_indexes=((2,), (3,)))

    win_match(organizer, match)
    first_state = get_game(organizer, game)["state"]
    win_match(organizer, parallel_match)

    assert (first_state, get_game(organizer, game)["state"]) == ("in_progress", "finished")


def test_six_six_one_finishes_at_thirteen_to_zero(organizer, game, match):
    add_ends(organizer, match, (0, 6), (0, 6), (0, 1))

    [match] = get_game(organizer, game)["matches"]
    assert (match["state"], get_scores(match)) == ("done", [13, 0])
    assert match["winnerTeamId"] == match["teams"][0]["id"]


def test_score_is_capped_at_the_target(organizer, match):
    assert get_scores(add_ends(organizer, match, (1, 6), (1, 6), (1, 6))) == [0, 13]


@pytest.mark.parametrize("points", [0, 7, 2.5, True, "2", None])
def test_invalid_points_are_refused(organizer, match, points):
    response = post_end(organizer, match, build_end(match, points=points))

    assert (response.status_code, list(response.json["fields"])) == (422, ["points"])


def test_end_for_an_unknown_team_is_refused(organizer, match):
    response = post_end(organizer, match, build_end(match) | {"teamId": generate_id()})

    assert list(response.json["fields"]) == ["teamId"]


def test_end_keeps_its_measurement_id(organizer, match):
    response = post_end(organizer, match, build_end(match) | {"measurementId": "photo-1"})

    assert response.json["ends"][0]["measurementId"] == "photo-1"


def test_end_after_the_winning_end_is_refused(organizer, match):
    win_match(organizer, match)

    assert get_error(post_end(organizer, match, build_end(match))) == (409, "match_over")


def test_concurrent_retries_count_an_end_once(organizer, match):
    end = build_end(match, points=3)

    responses = run_concurrently([lambda: post_end(organizer, match, end)] * 5)

    assert [get_scores(response.json) for response in responses] == [[3, 0]] * 5


def test_concurrent_ends_get_consecutive_numbers(organizer, game, match):
    run_concurrently([lambda: post_end(organizer, match, build_end(match))] * 5)

    ends = get_game(organizer, game)["matches"][0]["ends"]
    assert [end["number"] for end in ends] == [1, 2, 3, 4, 5]


def test_retry_of_the_winning_end_succeeds(organizer, match):
    match = win_match(organizer, match)

    response = post_end(organizer, match, build_end(match) | {"id": match["ends"][-1]["id"]})

    assert response.json == match


def test_undo_of_the_winning_end_reopens_match_and_game(organizer, game, match):
    match = add_ends(organizer, match, (0, 6), (0, 5), (1, 6), (1, 3), (0, 2))

    match = undo_last_end(organizer, match).json

    assert (get_scores(match), match["state"], match["winnerTeamId"]) == ([11, 9], "playing", None)
    assert get_game(organizer, game)["state"] == "in_progress"


def test_retried_undo_removes_one_end(organizer, match):
    match = add_ends(organizer, match, (0, 1), (0, 2))
    undo_last_end(organizer, match)

    assert get_scores(undo_last_end(organizer, match).json) == [1, 0]


def test_late_retry_does_not_restore_an_undone_end(organizer, match):
    end = build_end(match)
    undo_last_end(organizer, post_end(organizer, match, end).json)

    assert post_end(organizer, match, end).json["ends"] == []


def test_only_the_last_end_can_be_undone(organizer, match):
    after_first_end = add_ends(organizer, match, (0, 1))
    add_ends(organizer, match, (1, 1))

    assert get_error(undo_last_end(organizer, after_first_end)) == (409, "end_not_last")


def test_undo_is_refused_while_a_rematch_is_playing(organizer, game, match):
    match = win_match(organizer, match)
    create_match(organizer, game, kind="rematch")

    assert get_error(undo_last_end(organizer, match)) == (409, "player_busy")


def test_rematch_reopens_the_game_at_zero(organizer, game, match):
    win_match(organizer, match)

    rematch = create_match(organizer, game, kind="rematch", seriesId=match["seriesId"])

    assert (get_scores(rematch), rematch["seriesId"]) == ([0, 0], match["id"])
    assert get_game(organizer, game)["state"] == "in_progress"


def test_tiebreaker_ends_at_seven(organizer, game):
    tiebreaker = create_match(organizer, game, kind="tiebreaker")

    assert add_ends(organizer, tiebreaker, (0, 6), (0, 1))["state"] == "done"


@pytest.mark.parametrize(("target_score", "expected_status"), [(4, 409), (5, 200), (14, 422)])
def test_tiebreaker_target_must_exceed_the_scores(organizer, game, target_score, expected_status):
    tiebreaker = add_ends(organizer, create_match(organizer, game, kind="tiebreaker"), (0, 4))

    response = organizer.patch(f"/matches/{tiebreaker['id']}", {"targetScore": target_score})

    assert response.status_code == expected_status


def test_normal_match_keeps_target_thirteen(organizer, match):
    assert organizer.patch(f"/matches/{match['id']}", {"targetScore": 11}).status_code == 422


def test_abandoning_the_only_match_reopens_the_game(organizer, game, match):
    organizer.post(f"/matches/{match['id']}/abandon")

    game = get_game(organizer, game)
    assert (game["state"], game["matches"]) == ("open", [])


def test_abandoning_a_rematch_finishes_the_game(organizer, game, match):
    win_match(organizer, match)

    organizer.post(f"/matches/{create_match(organizer, game, kind='rematch')['id']}/abandon")

    assert get_game(organizer, game)["state"] == "finished"


def test_cancelling_the_game_abandons_playing_matches(organizer, game, match):
    organizer.post(f"/games/{game['id']}/cancel")

    assert organizer.get(f"/matches/{match['id']}").json["state"] == "abandoned"


ACTIONS = st.lists(st.just("undo") | st.tuples(st.integers(0, 1), st.integers(1, 6)), max_size=10)


@given(actions=ACTIONS)
@settings(
    max_examples=10,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
def test_score_equals_the_model_when_every_request_is_sent_twice(organizer, actions):
    match = create_match(organizer, create_game(organizer, guests=[build_guest()]))
    expected_ends = []

    def compute_expected_scores():
        return [min(13, sum(points for team, points in expected_ends if team == i)) for i in (0, 1)]

    for action in actions:
        if action == "undo" and expected_ends:
            expected_ends.pop()
            undo_last_end(organizer, match)
            match = undo_last_end(organizer, match).json
        elif action != "undo" and 13 not in compute_expected_scores():
            expected_ends.append(action)
            end = build_end(match, *action)
            post_end(organizer, match, end)
            match = post_end(organizer, match, end).json

    assert get_scores(match) == compute_expected_scores()
    assert (match["state"] == "done") == (13 in compute_expected_scores())
