import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pitchoun.accounts.models import AuthSession
from pitchoun.extensions import db, socketio
from pitchoun.geography import EARTH_RADIUS_KM, Position, compute_chord_km
from pitchoun.realtime.connections import disconnect_revoked_sockets
from pitchoun.realtime.events import EventName
from pitchoun.realtime.rooms import get_area_room, list_area_rooms
from pitchoun.realtime.schemas import ServerEvents
from tests.factories import (
    AIX,
    MARSEILLE,
    PARIS,
    Client,
    add_ends,
    build_game,
    create_field,
    create_friendship,
    create_game,
    create_invitation,
    create_match,
    get_invite_token,
    set_preferences,
)


def subscribe_socket(user, message="area.subscribe", payload=MARSEILLE):
    socket = user.connect_socket()
    assert socket.emit(message, payload, callback=True) is True
    return socket


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_documented_events_are_the_emitted_events():
    assert {field.alias for field in ServerEvents.model_fields.values()} == set(EventName)


def test_signed_out_subscriber_gets_a_new_game_without_names(anonymous, organizer):
    socket = subscribe_socket(anonymous)

    game = create_game(organizer)

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["game"]["id"]) == ("game.created", game["id"])
    assert "Léa" not in str(event)


def test_game_outside_the_area_sends_no_event(anonymous, organizer):
    socket = subscribe_socket(anonymous, payload=AIX | {"radius": 5})

    create_game(organizer)

    assert list_event_names(socket) == []


def test_new_area_replaces_the_previous_one(player, organizer):
    socket = subscribe_socket(player)
    socket.emit("area.subscribe", PARIS)

    create_game(organizer)

    assert list_event_names(socket) == []


def test_reservation_sends_the_new_spot_count(anonymous, organizer, player):
    game = create_game(organizer)
    socket = subscribe_socket(anonymous)

    player.post(f"/games/{game['id']}/reserve")

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["game"]["spotsLeft"]) == ("spots.changed", 2)


def test_overlapping_subscriptions_deliver_an_event_once(organizer, player):
    game = create_game(organizer, [player])
    socket = subscribe_socket(player)
    socket.emit("game.subscribe", {"gameId": game["id"]})

    organizer.patch(f"/games/{game['id']}", {"level": "expert"})

    assert list_event_names(socket) == ["game.updated"]


def test_moved_game_is_announced_in_its_old_area(anonymous, organizer):
    game = create_game(organizer)
    socket = subscribe_socket(anonymous)

    organizer.patch(f"/games/{game['id']}", {"fieldId": create_field(organizer, **PARIS)["id"]})

    assert list_event_names(socket) == ["game.updated"]


def test_refused_request_sends_no_event(anonymous, organizer):
    game = create_game(organizer)
    socket = subscribe_socket(anonymous)

    organizer.patch(f"/games/{game['id']}", {"visibility": "friends", "localDate": "2020-01-01"})

    assert list_event_names(socket) == []


def test_friends_only_game_reaches_only_friends_in_the_area(anonymous, organizer, player, stranger):
    create_friendship(organizer, player)
    sockets = [subscribe_socket(user) for user in (player, stranger, anonymous)]
    sockets.append(subscribe_socket(player, payload=PARIS))

    create_game(organizer, visibility="friends")

    assert [list_event_names(socket) for socket in sockets] == [["game.created"], [], [], []]


def test_stranger_is_told_only_the_id_of_a_game_that_becomes_friends_only(organizer, stranger):
    game = create_game(organizer)
    socket = subscribe_socket(stranger)

    organizer.patch(f"/games/{game['id']}", {"visibility": "friends"})

    events = [(event["name"], event["args"]) for event in socket.get_received()]
    assert events == [("game.restricted", [{"gameId": game["id"]}])]


def test_link_holder_gets_events_until_the_token_is_replaced(anonymous, organizer, player):
    game = create_game(organizer, [player], visibility="friends")
    subscription = {"gameId": game["id"], "inviteToken": get_invite_token(game)}
    socket = subscribe_socket(anonymous, "game.subscribe", subscription)

    organizer.patch(f"/games/{game['id']}", {"level": "expert"})
    organizer.delete(f"/games/{game['id']}/participants/{game['participants'][1]['id']}")
    organizer.patch(f"/games/{game['id']}", {"level": "beginner"})

    assert list_event_names(socket) == ["game.updated", "game.restricted"]


def test_unsubscribing_stops_game_events(organizer, stranger):
    subscription = {"gameId": create_game(organizer)["id"]}
    socket = subscribe_socket(stranger, "game.subscribe", subscription)
    socket.emit("game.unsubscribe", subscription)

    organizer.patch(f"/games/{subscription['gameId']}", {"level": "expert"})

    assert list_event_names(socket) == []


def test_participant_gets_each_end_without_subscribing(organizer, player):
    match = create_match(organizer, create_game(organizer, [player]))
    socket = player.connect_socket()

    match = add_ends(organizer, match, (0, 2))

    events = [(event["name"], event["args"]) for event in socket.get_received()]
    assert events == [("match.end", [{"match": match}])]


@pytest.mark.parametrize(
    ("invitations", "expected_names"),
    [
        (True, ["game.updated", "invitation.new", "notification.new"]),
        (False, ["game.updated", "invitation.new"]),
    ],
)
def test_invitation_alert_follows_its_toggle(organizer, player, invitations, expected_names):
    set_preferences(player, invitations=invitations)
    socket = player.connect_socket()

    create_invitation(organizer, create_game(organizer), player)

    assert list_event_names(socket) == expected_names


@pytest.mark.parametrize("payload", [None, "Marseille", MARSEILLE | {"radius": 51}])
def test_invalid_subscription_is_acknowledged_with_false(anonymous, payload):
    assert anonymous.connect_socket().emit("area.subscribe", payload, callback=True) is False


def test_invalid_token_is_refused(app):
    assert not Client(app, "invalid").connect_socket().is_connected()


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
def test_ending_a_session_closes_only_its_sockets(player, stranger, method, path):
    sockets = [player.connect_socket(), stranger.connect_socket()]

    player.request(method, path)

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_poll_closes_a_socket_whose_session_another_process_revoked(player, run_task):
    socket = player.connect_socket()
    run_task(lambda: (db.session.execute(db.delete(AuthSession)), db.session.commit()))

    run_task(disconnect_revoked_sockets)

    assert not socket.is_connected()


def test_failed_emit_does_not_fail_the_request(organizer, monkeypatch):
    def raise_connection_error(*_arguments, **_options):
        raise ConnectionError("message queue is unreachable")

    monkeypatch.setattr(socketio, "emit", raise_connection_error)

    assert organizer.post("/games", build_game(organizer)).status_code == 201


@given(
    lat=st.floats(-89, 89),
    lng=st.floats(-180, 180),
    north_km=st.floats(-35, 35),
    east_km=st.floats(-35, 35),
)
@settings(max_examples=100, deadline=None, derandomize=True)
def test_area_rooms_cover_every_point_within_the_radius(lat, lng, north_km, east_km):
    center = Position(lat, lng)
    east_degrees = math.degrees(east_km / EARTH_RADIUS_KM) / math.cos(math.radians(lat))
    point = Position(lat + math.degrees(north_km / EARTH_RADIUS_KM), lng + east_degrees)

    rooms = list_area_rooms(center, compute_chord_km(center, point) + 0.001)

    assert get_area_room(point) in rooms
