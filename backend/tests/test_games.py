import re
from datetime import timedelta

import pytest

from tests.factories import (
    GAME_START,
    PARIS,
    build_game,
    build_guest,
    create_field,
    create_game,
    create_match,
    get_error,
    get_game,
    get_invite_token,
    list_notifications,
    run_concurrently,
    search_game_ids,
    win_match,
)


def test_organizer_holds_one_spot(organizer):
    game = create_game(organizer, maxPlayers=4)

    assert (game["state"], game["spotsLeft"], game["playerNames"]) == ("open", 3, ["Léa"])


def test_invite_token_has_128_random_bits(organizer):
    assert re.fullmatch("[0-9a-f]{32}", get_invite_token(create_game(organizer)))


@pytest.mark.parametrize(
    ("local_date", "expected_start"),
    [("2027-03-27", "2027-03-27T13:00:00Z"), ("2027-03-28", "2027-03-28T12:00:00Z")],
)
def test_local_time_is_stored_in_utc_across_daylight_saving(organizer, local_date, expected_start):
    field = create_field(organizer, **PARIS)

    game = create_game(organizer, fieldId=field["id"], localDate=local_date, localTime="14:00")

    assert (game["startsAt"], game["localTime"]) == (expected_start, "14:00")


@pytest.mark.parametrize(
    ("local_date", "local_time", "expected_code", "expected_field"),
    [
        ("2027-02-28", "18:00", "start_in_past", "localDate"),
        ("0001-01-01", "00:00", "start_in_past", "localDate"),
        ("2027-03-01", "09:50", "start_in_past", "localTime"),
        ("9999-12-31", "23:59", "start_too_far", "localDate"),
        ("2027-03-28", "02:30", "start_does_not_exist", "localTime"),
        ("2027-03-02", "24:00", "validation_failed", "localTime"),
    ],
)
def test_invalid_start_is_refused(organizer, local_date, local_time, expected_code, expected_field):
    body = build_game(organizer, localDate=local_date, localTime=local_time)

    error = organizer.post("/games", body).json

    assert (error["code"], list(error["fields"])) == (expected_code, [expected_field])


@pytest.mark.parametrize("max_players", [1, 25, "4", 4.5, True])
def test_invalid_player_count_is_refused(organizer, max_players):
    response = organizer.post("/games", build_game(organizer, maxPlayers=max_players))

    assert list(response.json["fields"]) == ["maxPlayers"]


def test_concurrent_retries_publish_one_game(organizer):
    body = build_game(organizer, guests=[build_guest()])

    responses = run_concurrently([lambda: organizer.post("/games", body)] * 5)

    assert {(response.status_code, response.json["spotsLeft"]) for response in responses} == {
        (201, 2)
    }
    assert search_game_ids(organizer) == [body["id"]]


def test_retry_with_an_edited_form_updates_the_game(organizer):
    body = build_game(organizer)
    organizer.post("/games", body)

    assert organizer.post("/games", body | {"localTime": "19:00"}).json["localTime"] == "19:00"


def test_reusing_the_game_id_of_another_user_is_refused(organizer, stranger):
    game = create_game(organizer)

    assert stranger.post("/games", build_game(stranger, id=game["id"])).status_code == 403


def test_game_is_created_with_its_guests_in_order(organizer):
    guests = [build_guest(name) for name in ("Maël", "Jo", "Rémi")]

    game = create_game(organizer, guests=guests)

    assert (game["playerNames"], game["state"]) == (["Léa", "Maël", "Jo", "Rémi"], "full")


def test_more_guests_than_spots_are_refused(organizer):
    body = build_game(organizer, maxPlayers=2, guests=[build_guest(), build_guest()])

    assert get_error(organizer.post("/games", body)) == (409, "max_players_too_low")


def test_private_field_of_another_user_cannot_host_a_game(organizer, stranger):
    body = build_game(organizer, fieldId=create_field(stranger)["id"])

    assert organizer.post("/games", body).status_code == 404


def test_max_players_cannot_drop_below_the_spots_taken(organizer, player, stranger):
    game = create_game(organizer, [player, stranger])

    response = organizer.patch(f"/games/{game['id']}", {"maxPlayers": 2})

    assert get_error(response) == (409, "max_players_too_low")


def test_raising_max_players_reopens_a_full_game(organizer, player):
    game = create_game(organizer, [player], maxPlayers=2)

    assert organizer.patch(f"/games/{game['id']}", {"maxPlayers": 3}).json["state"] == "open"


def test_started_game_can_be_edited_with_its_unchanged_start(organizer, clock):
    game = create_game(organizer)
    clock.move_to(GAME_START + timedelta(hours=1))
    body = {"localDate": game["localDate"], "localTime": game["localTime"], "maxPlayers": 6}

    assert organizer.patch(f"/games/{game['id']}", body).json["maxPlayers"] == 6


def test_moved_game_is_found_at_its_new_field(organizer):
    game = create_game(organizer)

    organizer.patch(f"/games/{game['id']}", {"fieldId": create_field(organizer, **PARIS)["id"]})

    assert (search_game_ids(organizer), search_game_ids(organizer, **PARIS)) == ([], [game["id"]])


@pytest.mark.parametrize(
    ("changes", "expected_count"), [({"localTime": "19:00"}, 1), ({"level": "expert"}, 0)]
)
def test_players_are_notified_only_of_a_new_time_or_field(
    organizer, player, changes, expected_count
):
    game = create_game(organizer, [player])

    organizer.patch(f"/games/{game['id']}", changes)

    assert len(list_notifications(player, "game_changed")) == expected_count


def test_cancelling_twice_notifies_players_once(organizer, player):
    game = create_game(organizer, [player])

    for _ in range(2):
        organizer.post(f"/games/{game['id']}/cancel")

    assert len(list_notifications(player, "game_cancelled")) == 1


def test_cancelled_game_cannot_be_edited(organizer):
    path = f"/games/{create_game(organizer)['id']}"
    organizer.post(f"{path}/cancel")

    assert get_error(organizer.patch(path, {"level": "expert"})) == (409, "game_cancelled")


def test_finished_game_cannot_be_cancelled(organizer, player):
    game = create_game(organizer, [player])
    win_match(organizer, create_match(organizer, game))

    assert get_error(organizer.post(f"/games/{game['id']}/cancel")) == (409, "game_finished")


def test_signed_out_viewer_gets_counts_but_no_names(anonymous, organizer, player):
    game = create_game(organizer, [player], guests=[build_guest("Maël")])

    detail = get_game(anonymous, game)

    assert (detail["spotsLeft"], detail["inviteUrl"]) == (1, None)
    assert not re.search("Léa|Karim|Maël", str(detail))


@pytest.mark.parametrize(
    ("viewer_name", "expected_permissions"),
    [
        ("anonymous", {"canReserve"}),
        ("stranger", {"canReserve"}),
        ("player", {"canCancelReservation", "canInvite", "canAddPhoto"}),
        (
            "organizer",
            {"canEdit", "canCancel", "canAddGuest", "canInvite", "canScore", "canAddPhoto"},
        ),
    ],
)
def test_permissions_follow_the_viewer(
    request, organizer, player, viewer_name, expected_permissions
):
    game = create_game(organizer, [player])

    permissions = get_game(request.getfixturevalue(viewer_name), game)["permissions"]

    assert {name for name, is_allowed in permissions.items() if is_allowed} == expected_permissions
