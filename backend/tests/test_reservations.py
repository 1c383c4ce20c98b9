from functools import partial

import pytest

from tests.factories import (
    GAME_START,
    build_guest,
    create_game,
    create_match,
    create_user,
    get_error,
    get_game,
    list_notifications,
    run_concurrently,
    set_preferences,
)


def reserve_spot(user, game):
    return user.post(f"/games/{game['id']}/reserve")


def cancel_reservation(user, game):
    return user.delete(f"/games/{game['id']}/reserve")


def add_guest(organizer, game, guest=None):
    return organizer.post(f"/games/{game['id']}/guests", guest or build_guest())


def test_last_reservation_makes_the_game_full(organizer, player):
    game = create_game(organizer, guests=[build_guest(), build_guest()])

    game = reserve_spot(player, game).json

    assert (game["spotsLeft"], game["state"]) == (0, "full")


def test_reserve_returns_409_when_game_is_full(organizer, player, stranger):
    game = create_game(organizer, [player], maxPlayers=2)

    assert get_error(reserve_spot(stranger, game)) == (409, "game_full")


def test_one_of_ten_reservations_and_a_guest_gets_the_last_spot(app, organizer):
    game = create_game(organizer, guests=[build_guest(), build_guest()])
    requests = [partial(reserve_spot, create_user(app), game) for _ in range(10)]

    responses = run_concurrently([*requests, partial(add_guest, organizer, game)])

    refusals = [get_error(response) for response in responses if response.status_code >= 300]
    assert refusals == [(409, "game_full")] * 10
    assert len(get_game(organizer, game)["participants"]) == 4


def test_concurrent_retries_reserve_one_spot(organizer, player):
    game = create_game(organizer, maxPlayers=2)

    responses = run_concurrently([partial(reserve_spot, player, game)] * 5)

    assert {response.status_code for response in responses} == {200}
    assert get_game(organizer, game)["playerNames"] == ["Léa", "Karim"]


def test_level_does_not_restrict_reservations(organizer, player):
    assert reserve_spot(player, create_game(organizer, level="expert")).status_code == 200


def test_reserve_is_refused_after_the_start_time(organizer, player, clock):
    game = create_game(organizer)

    clock.move_to(GAME_START)

    assert get_error(reserve_spot(player, game)) == (409, "game_started")


def test_reserve_is_refused_once_a_match_is_playing(organizer, player, stranger):
    game = create_game(organizer, [player])
    create_match(organizer, game)

    assert get_error(reserve_spot(stranger, game)) == (409, "game_started")


def test_reserve_is_refused_for_a_cancelled_game(organizer, player):
    game = create_game(organizer)
    organizer.post(f"/games/{game['id']}/cancel")

    assert get_error(reserve_spot(player, game)) == (409, "game_cancelled")


def test_cancellation_reopens_a_full_game(organizer, player):
    game = create_game(organizer, [player], maxPlayers=2)

    game = cancel_reservation(player, game).json

    assert (game["spotsLeft"], game["state"], game["viewerRelation"]) == (1, "open", "none")


def test_player_can_reserve_again_after_cancelling(organizer, player):
    game = create_game(organizer, [player])
    cancel_reservation(player, game)

    assert reserve_spot(player, game).json["playerNames"] == ["Léa", "Karim"]


def test_organizer_cannot_give_up_their_spot(organizer):
    response = cancel_reservation(organizer, create_game(organizer))

    assert get_error(response) == (409, "organizer_cannot_leave")


@pytest.mark.parametrize("kind", ["player_joined", "player_left"])
@pytest.mark.parametrize(("feedback", "expected_names"), [(True, ["Karim"]), (False, [])])
def test_reservation_notices_follow_the_feedback_toggle(
    organizer, player, kind, feedback, expected_names
):
    set_preferences(organizer, feedback=feedback)

    cancel_reservation(player, create_game(organizer, [player]))

    assert [item["actorName"] for item in list_notifications(organizer, kind)] == expected_names


def test_guest_takes_a_spot(organizer):
    guest = build_guest("Maël", role="shooter", level="intermediate")

    game = add_guest(organizer, create_game(organizer), guest).json

    assert game["spotsLeft"] == 2
    assert game["participants"][1].items() >= (guest | {"isGuest": True}).items()


def test_retry_adds_a_guest_once(organizer):
    game, guest = create_game(organizer, maxPlayers=2), build_guest()
    add_guest(organizer, game, guest)

    assert add_guest(organizer, game, guest).json["playerNames"] == ["Léa", "Maël"]


def test_retry_with_an_edited_form_updates_the_guest(organizer):
    game, guest = create_game(organizer), build_guest("Mal")
    add_guest(organizer, game, guest)

    response = add_guest(organizer, game, guest | {"name": "Maël"})

    assert response.json["playerNames"] == ["Léa", "Maël"]


def test_guest_can_be_added_after_the_start_time(organizer, clock):
    game = create_game(organizer)

    clock.move_to(GAME_START)

    assert add_guest(organizer, game).status_code == 201


def test_guest_can_be_edited(organizer):
    guest = build_guest()
    game = create_game(organizer, guests=[guest])

    game = organizer.patch(f"/games/{game['id']}/guests/{guest['id']}", {"name": "Maëlle"}).json

    assert game["playerNames"] == ["Léa", "Maëlle"]


def test_player_cannot_be_edited_as_a_guest(organizer, player):
    game = create_game(organizer, [player])
    path = f"/games/{game['id']}/guests/{game['participants'][1]['id']}"

    assert organizer.patch(path, {"name": "Other"}).status_code == 404


def test_removed_player_frees_the_spot_and_is_notified(organizer, player):
    game = create_game(organizer, [player])

    response = organizer.delete(f"/games/{game['id']}/participants/{game['participants'][1]['id']}")

    assert response.json["spotsLeft"] == 3
    assert len(list_notifications(player, "removed_from_game")) == 1
