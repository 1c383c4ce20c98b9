"""A friends-only game has one audience, on every path that exposes it."""

import pytest

from tests.factories import (
    MARSEILLE,
    Client,
    build_registration,
    create_friendship,
    create_game,
    create_invitation,
    create_match,
    create_user,
    get_game,
    get_invite_token,
    list_notifications,
    search_game_ids,
    set_discoverable,
    upload_photo,
)


def arrange_friend(organizer, viewer, game):
    create_friendship(viewer, organizer)


def arrange_invitee(organizer, viewer, game):
    create_invitation(organizer, game, viewer)


def arrange_participant(organizer, viewer, game):
    viewer.post(f"/games/{game['id']}/reserve", inviteToken=get_invite_token(game))


def arrange_stranger(organizer, viewer, game):
    set_discoverable(viewer)


def arrange_pending_friend(organizer, viewer, game):
    set_discoverable(organizer)
    viewer.put(f"/friends/{organizer.id}")


def arrange_removed_friend(organizer, viewer, game):
    create_friendship(viewer, organizer)
    organizer.delete(f"/friends/{viewer.id}")


def arrange_declined_invitee(organizer, viewer, game):
    viewer.post(f"/invitations/{create_invitation(organizer, game, viewer)['id']}/decline")


def arrange_cancelled_participant(organizer, viewer, game):
    arrange_participant(organizer, viewer, game)
    viewer.delete(f"/games/{game['id']}/reserve")


def arrange_removed_participant(organizer, viewer, game):
    arrange_participant(organizer, viewer, game)
    participant = get_game(organizer, game)["participants"][-1]
    organizer.delete(f"/games/{game['id']}/participants/{participant['id']}")


@pytest.fixture
def game(organizer, player):
    return create_game(organizer, [player], visibility="friends")


@pytest.mark.parametrize(
    ("arrange_viewer", "is_visible"),
    [
        (arrange_friend, True),
        (arrange_invitee, True),
        (arrange_participant, True),
        (arrange_stranger, False),
        (arrange_pending_friend, False),
        (arrange_removed_friend, False),
        (arrange_declined_invitee, False),
        (arrange_cancelled_participant, False),
        (arrange_removed_participant, False),
    ],
)
def test_every_path_agrees_on_the_audience(app, organizer, game, arrange_viewer, is_visible):
    viewer = create_user(app)
    socket = viewer.connect_socket()
    socket.emit("area.subscribe", MARSEILLE)
    socket.emit("game.subscribe", {"gameId": game["id"]})
    arrange_viewer(organizer, viewer, game)
    socket.get_received()

    is_listed = game["id"] in search_game_ids(viewer)
    photo = upload_photo(organizer, game).json
    match = create_match(organizer, game)

    event_names = {event["name"] for event in socket.get_received()}
    visibility_by_path = {
        "list": is_listed,
        "detail": viewer.get(f"/games/{game['id']}").status_code == 200,
        "field": viewer.get(f"/fields/{game['field']['id']}").status_code == 200,
        "match": viewer.get(f"/matches/{match['id']}").status_code == 200,
        "photo": viewer.get(photo["url"]).status_code == 200,
        "game event": "game.updated" in event_names,
        "match event": "match.updated" in event_names,
    }
    assert visibility_by_path == dict.fromkeys(visibility_by_path, is_visible)


def test_link_holder_can_register_and_reserve(app, anonymous, game):
    token = get_invite_token(game)
    detail = anonymous.get(f"/invite-links/{token}").json
    user = Client(app, anonymous.post("/auth/register", build_registration()).json["token"])

    response = user.post(f"/games/{detail['id']}/reserve", inviteToken=token)

    assert response.json["viewerRelation"] == "participant"


def test_signed_out_link_holder_sees_only_the_organizer_name(anonymous, game):
    detail = anonymous.get(f"/invite-links/{get_invite_token(game)}").json

    assert (detail["organizer"]["displayName"], detail["participants"]) == ("Léa", [])


def test_link_holder_gets_working_photo_urls(organizer, stranger, game):
    upload_photo(organizer, game)

    [photo] = stranger.get(f"/invite-links/{get_invite_token(game)}").json["photos"]

    assert stranger.get(photo["thumbnailUrl"]).status_code == 200


def test_token_of_another_game_grants_nothing(organizer, stranger, game):
    other_token = get_invite_token(create_game(organizer))

    assert stranger.get(f"/games/{game['id']}", inviteToken=other_token).status_code == 404


def test_only_the_organizer_gets_the_invite_url(player, game):
    assert get_game(player, game)["inviteUrl"] is None


def test_removing_a_participant_replaces_the_token(organizer, player, game):
    organizer.delete(f"/games/{game['id']}/participants/{game['participants'][1]['id']}")

    assert player.get(f"/invite-links/{get_invite_token(game)}").status_code == 404


def test_becoming_friends_only_replaces_the_token(organizer, stranger):
    game = create_game(organizer)

    organizer.patch(f"/games/{game['id']}", {"visibility": "friends"})

    assert stranger.get(f"/invite-links/{get_invite_token(game)}").status_code == 404


def test_inbox_hides_a_game_that_is_no_longer_visible(organizer, player, game):
    organizer.delete(f"/games/{game['id']}/participants/{game['participants'][1]['id']}")

    assert list_notifications(player, "removed_from_game")[0]["game"] is None
