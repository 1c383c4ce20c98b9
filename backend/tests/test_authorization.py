"""Every operation, as an anonymous caller, a stranger, a participant and the organizer."""

import pytest

from tests.scenario import ROUTES_BY_OPERATION, Scenario

# Expected statuses on a public game: (anonymous, stranger, participant, organizer).
PUBLIC_GAME_STATUSES = {
    "getHealth": (200, 200, 200, 200),
    "register": (201, 201, 201, 201),
    "logIn": (200, 200, 200, 200),
    "logOut": (401, 204, 204, 204),
    "requestEmailCode": (204, 204, 204, 204),
    "resetPassword": (400, 400, 400, 400),
    "getProfile": (401, 200, 200, 200),
    "updateProfile": (401, 200, 200, 200),
    "deleteAccount": (401, 204, 204, 204),
    "updateNotificationPreferences": (401, 200, 200, 200),
    "getInbox": (401, 200, 200, 200),
    "markNotificationsRead": (401, 200, 200, 200),
    "searchTowns": (200, 200, 200, 200),
    "findNearestTown": (200, 200, 200, 200),
    "resolveAddress": (200, 200, 200, 200),
    "searchFields": (200, 200, 200, 200),
    "findDuplicateField": (200, 200, 200, 200),
    "getField": (200, 200, 200, 200),
    "createField": (401, 201, 201, 201),
    "listFavorites": (401, 200, 200, 200),
    "addFavorite": (401, 204, 204, 204),
    "removeFavorite": (401, 204, 204, 204),
    "searchGames": (200, 200, 200, 200),
    "listMyGames": (401, 200, 200, 200),
    "createGame": (401, 201, 201, 201),
    "getGame": (200, 200, 200, 200),
    "getGameByInviteToken": (200, 200, 200, 200),
    "updateGame": (401, 403, 403, 200),
    "cancelGame": (401, 403, 403, 200),
    "reserveSpot": (401, 200, 200, 200),
    "cancelReservation": (401, 200, 200, 409),
    "addGuest": (401, 403, 403, 201),
    "updateGuest": (401, 403, 403, 200),
    "removeParticipant": (401, 403, 403, 200),
    "invitePlayer": (401, 403, 201, 201),
    "acceptInvitation": (401, 404, 200, 404),
    "declineInvitation": (401, 404, 204, 404),
    "createMatch": (401, 403, 403, 201),
    "getMatch": (200, 200, 200, 200),
    "updateMatch": (401, 403, 403, 200),
    "abandonMatch": (401, 403, 403, 200),
    "addEnd": (401, 403, 403, 201),
    "undoEnd": (401, 403, 403, 200),
    "searchPlayers": (401, 200, 200, 200),
    "getPlayer": (401, 200, 200, 200),
    "listFriends": (401, 200, 200, 200),
    "addFriend": (401, 200, 200, 200),
    "removeFriend": (401, 204, 204, 204),
    "uploadPhoto": (401, 403, 201, 201),
    "getPhoto": (401, 200, 200, 200),
    "deletePhoto": (401, 403, 403, 204),
}

# The operations whose statuses differ on a friends-only game.
FRIENDS_GAME_STATUSES = {
    "getField": (404, 404, 200, 200),
    "addFavorite": (401, 404, 204, 204),
    "createGame": (401, 404, 409, 201),
    "getGame": (404, 404, 200, 200),
    "updateGame": (401, 404, 403, 200),
    "cancelGame": (401, 404, 403, 200),
    "reserveSpot": (401, 404, 200, 200),
    "cancelReservation": (401, 404, 200, 409),
    "addGuest": (401, 404, 403, 201),
    "updateGuest": (401, 404, 403, 200),
    "removeParticipant": (401, 404, 403, 200),
    "invitePlayer": (401, 404, 403, 201),
    "createMatch": (401, 404, 403, 201),
    "getMatch": (404, 404, 200, 200),
    "updateMatch": (401, 404, 403, 200),
    "abandonMatch": (401, 404, 403, 200),
    "addEnd": (401, 404, 403, 201),
    "undoEnd": (401, 404, 403, 200),
    "uploadPhoto": (401, 404, 201, 201),
    "getPhoto": (401, 404, 200, 200),
    "deletePhoto": (401, 404, 403, 204),
}


def test_table_covers_every_operation():
    assert PUBLIC_GAME_STATUSES.keys() == ROUTES_BY_OPERATION.keys()


@pytest.mark.parametrize(
    ("visibility", "operation_id", "expected_statuses"),
    [("public", *row) for row in PUBLIC_GAME_STATUSES.items()]
    + [("friends", *row) for row in FRIENDS_GAME_STATUSES.items()],
)
def test_operation_status_by_caller(
    app, anonymous, stranger, player, organizer, visibility, operation_id, expected_statuses
):
    scenario = Scenario(app, organizer, player, visibility)

    statuses = tuple(
        scenario.call_operation(user, operation_id).status_code
        for user in (anonymous, stranger, player, organizer)
    )

    assert statuses == expected_statuses
