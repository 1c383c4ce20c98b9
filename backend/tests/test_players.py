import pytest

from pitchoun.notifications.emails import send_pending_emails
from tests.factories import (
    AIX,
    GAME_START,
    MARSEILLE,
    PARIS,
    create_friendship,
    create_game,
    create_invitation,
    create_user,
    get_error,
    get_game,
    list_notifications,
    run_concurrently,
    set_discoverable,
    set_preferences,
)


def search_player_names(user, **query):
    return [
        item["displayName"] for item in user.get("/players", **MARSEILLE, **query).json["items"]
    ]


def get_friendship_status(viewer, player):
    return viewer.get(f"/players/{player.id}").json["friendshipStatus"]


def invite_player(sender, game, invitee):
    return sender.post(f"/games/{game['id']}/invitations", {"playerId": invitee.id})


def test_search_lists_other_discoverable_players_nearest_first(app, player):
    set_discoverable(player)
    create_user(app, "Hidden", approx_lat=43.3, approx_lng=5.37)
    for name, position in (("Aix", AIX), ("Paris", PARIS), ("Marseille", MARSEILLE)):
        set_discoverable(create_user(app, name), position)

    assert search_player_names(player, radius=50) == ["Marseille", "Aix"]


def test_search_filters_by_level(app, player):
    for level in ("beginner", "expert"):
        set_discoverable(create_user(app, level, level=level))

    assert search_player_names(player, level="expert") == ["expert"]


def test_role_filter_includes_players_of_both_roles(app, player):
    for role in ("pointer", "shooter", "both"):
        set_discoverable(create_user(app, role, role=role))

    assert set(search_player_names(player, role="shooter")) == {"shooter", "both"}


def test_hidden_player_is_not_found(player, stranger):
    assert player.get(f"/players/{stranger.id}").status_code == 404


def test_hidden_co_player_is_shown_without_a_position(app, organizer):
    player = create_user(app, approx_lat=43.3, approx_lng=5.37)
    create_game(organizer, [player])

    assert organizer.get(f"/players/{player.id}").json["approxLat"] is None


def test_no_response_carries_another_email_or_a_precise_position(organizer, player):
    create_friendship(organizer, player)
    set_discoverable(player, {"lat": 43.287654, "lng": 5.387654})
    game = create_game(organizer, [player])
    paths = ["/players?lat=43.3&lng=5.37", f"/players/{player.id}", "/friends", "/inbox"]
    paths += [f"/games/{game['id']}", "/games?lat=43.3&lng=5.37", "/me/games?period=upcoming"]

    bodies = [organizer.get(path).text for path in paths]

    assert all("Karim" in body for body in bodies)
    assert not any(player.email in body or "43.287" in body for body in bodies)


def test_friend_request_is_pending_until_accepted(player, stranger):
    set_discoverable(stranger)

    player.put(f"/friends/{stranger.id}")

    assert get_friendship_status(player, stranger) == "request_sent"
    assert [item["id"] for item in stranger.get("/inbox").json["friendRequests"]] == [player.id]


def test_requester_cannot_accept_their_own_request(player, stranger):
    set_discoverable(stranger)
    player.put(f"/friends/{stranger.id}")

    assert player.put(f"/friends/{stranger.id}").json["friendshipStatus"] == "request_sent"


def test_accepted_request_lists_both_as_friends(player, stranger):
    create_friendship(player, stranger)

    assert [item["id"] for item in player.get("/friends").json["items"]] == [stranger.id]
    assert [item["id"] for item in stranger.get("/friends").json["items"]] == [player.id]


def test_simultaneous_requests_create_one_friendship(player, stranger):
    set_discoverable(player)
    set_discoverable(stranger)

    run_concurrently(
        [
            lambda: player.put(f"/friends/{stranger.id}"),
            lambda: stranger.put(f"/friends/{player.id}"),
        ]
    )

    assert get_friendship_status(player, stranger) == "friends"


def test_either_friend_can_end_the_friendship(player, stranger):
    create_friendship(player, stranger)

    stranger.delete(f"/friends/{player.id}")

    assert player.get("/friends").json["items"] == []


def test_friend_request_to_oneself_is_refused(player):
    assert player.put(f"/friends/{player.id}").status_code == 422


def test_invitation_holds_no_spot(organizer, player):
    game = create_game(organizer)

    create_invitation(organizer, game, player)

    game = get_game(organizer, game)
    assert (game["spotsLeft"], [row["name"] for row in game["invitees"]]) == (3, ["Karim"])


def test_accepting_an_invitation_reserves_a_spot(organizer, player):
    invitation = create_invitation(organizer, create_game(organizer, visibility="friends"), player)

    game = player.post(f"/invitations/{invitation['id']}/accept").json

    assert (game["viewerRelation"], game["spotsLeft"]) == ("participant", 2)


def test_accepting_fails_when_the_game_is_full(organizer, player, stranger):
    game = create_game(organizer, [stranger], maxPlayers=2)
    invitation = create_invitation(organizer, game, player)

    assert get_error(player.post(f"/invitations/{invitation['id']}/accept")) == (409, "game_full")


def test_declined_invitation_cannot_be_accepted(organizer, player):
    path = f"/invitations/{create_invitation(organizer, create_game(organizer), player)['id']}"
    player.post(f"{path}/decline")

    assert get_error(player.post(f"{path}/accept")) == (409, "invitation_closed")


def test_reserving_directly_closes_the_invitation(organizer, player):
    game = create_game(organizer)
    create_invitation(organizer, game, player)

    player.post(f"/games/{game['id']}/reserve")

    assert player.get("/inbox").json["invitations"] == []


def test_invitation_leaves_the_inbox_when_the_game_starts(organizer, player, clock):
    create_invitation(organizer, create_game(organizer), player)

    clock.move_to(GAME_START)

    assert player.get("/inbox").json["invitations"] == []


def test_inviting_a_participant_is_refused(organizer, player):
    response = invite_player(organizer, create_game(organizer, [player]), player)

    assert get_error(response) == (409, "already_participant")


@pytest.mark.parametrize(("invitations", "expected_email_count"), [(True, 1), (False, 0)])
def test_invitation_email_follows_its_toggle(
    organizer, player, smtp, run_task, invitations, expected_email_count
):
    set_preferences(player, invitations=invitations)

    create_invitation(organizer, create_game(organizer), player)
    run_task(send_pending_emails)

    assert len(smtp.messages) == expected_email_count


def test_inviting_again_after_a_decline_sends_no_second_email(organizer, player, smtp, run_task):
    game = create_game(organizer)
    player.post(f"/invitations/{create_invitation(organizer, game, player)['id']}/decline")

    create_invitation(organizer, game, player)
    run_task(send_pending_emails)

    assert len(smtp.messages) == 1


def test_unread_count_includes_invitations_requests_and_notifications(organizer, player, stranger):
    create_game(player, [organizer])
    create_invitation(organizer, create_game(organizer), player)
    stranger.put(f"/friends/{player.id}")

    assert player.get("/inbox").json["unreadCount"] == 3


@pytest.mark.parametrize(("reader_name", "expected_count"), [("organizer", 0), ("player", 1)])
def test_only_the_recipient_marks_a_notification_read(
    request, organizer, player, reader_name, expected_count
):
    create_game(organizer, [player])
    [notification] = list_notifications(organizer, "player_joined")

    reader = request.getfixturevalue(reader_name)
    reader.post("/inbox/read", {"notificationIds": [notification["id"]]})

    assert organizer.get("/inbox").json["unreadCount"] == expected_count
