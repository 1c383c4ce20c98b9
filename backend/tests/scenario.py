"""One row of each resource, and a valid request for each documented operation."""

import json
from io import BytesIO

from pitchoun.export_openapi import DOCUMENT_PATH
from tests.factories import (
    MARSEILLE,
    PASSWORD,
    add_ends,
    build_end,
    build_game,
    build_guest,
    build_match,
    build_registration,
    create_game,
    create_invitation,
    create_match,
    create_user,
    encode_image,
    generate_id,
    get_invite_token,
    set_discoverable,
    upload_photo,
)

DOCUMENT = json.loads(DOCUMENT_PATH.read_text(encoding="utf-8"))
ROUTES_BY_OPERATION = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


class Scenario:
    """`organizer` has an upcoming game and a game in progress, both with `player`."""

    def __init__(self, app, organizer, player, visibility):
        guest = build_guest()
        game = create_game(organizer, [player], maxPlayers=8, guests=[guest], visibility=visibility)
        field_id = game["field"]["id"]
        game_options = {"fieldId": field_id, "visibility": visibility}
        playing_game = create_game(organizer, [player], **game_options)
        match = add_ends(
            organizer, create_match(organizer, playing_game, kind="tiebreaker"), (0, 1)
        )
        invitation = create_invitation(organizer, create_game(organizer, **game_options), player)
        other_player = create_user(app)
        set_discoverable(other_player)

        self.path_parameters = {
            "gameId": game["id"],
            "fieldId": field_id,
            "participantId": guest["id"],
            "inviteToken": get_invite_token(game),
            "matchId": match["id"],
            "endId": match["ends"][0]["id"],
            "invitationId": invitation["id"],
            "playerId": other_player.id,
            "photoId": upload_photo(organizer, game).json["id"],
        }
        self.player, self.game, self.match = player, game, match

    def build_arguments(self, operation_id):
        player, game, match = self.player, self.game, self.match
        photo_file = (BytesIO(encode_image()), "photo.jpg")
        arguments_by_operation = {
            "register": {"body": build_registration(email=f"{generate_id()}@example.org")},
            "logIn": {"body": {"email": player.email, "password": PASSWORD}},
            "requestEmailCode": {"body": {"email": player.email}},
            "resetPassword": {
                "body": {"email": player.email, "code": "000000", "password": PASSWORD}
            },
            "updateProfile": {"body": {"style": "Plombée"}},
            "updateNotificationPreferences": {"body": {"reminders": False}},
            "markNotificationsRead": {"body": {"notificationIds": []}},
            "searchFields": MARSEILLE,
            "findDuplicateField": MARSEILLE,
            "findNearestTown": MARSEILLE,
            "searchGames": MARSEILLE,
            "searchPlayers": MARSEILLE,
            "searchTowns": {"q": "aix"},
            "resolveAddress": {"q": "aix"},
            "listMyGames": {"period": "upcoming"},
            "createField": {"body": {"id": generate_id(), "name": "Pré", "address": "Paris"}},
            "createGame": {"body": build_game(player, fieldId=game["field"]["id"])},
            "updateGame": {"body": {"level": "expert"}},
            "addGuest": {"body": build_guest()},
            "updateGuest": {"body": {"name": "Jo"}},
            "invitePlayer": {"body": {"playerId": self.path_parameters["playerId"]}},
            "createMatch": {"body": build_match(game)},
            "updateMatch": {"body": {"targetScore": 9}},
            "addEnd": {"body": build_end(match)},
            "uploadPhoto": {
                "data": {"id": generate_id(), "gameId": game["id"], "file": photo_file}
            },
        }
        return arguments_by_operation.get(operation_id, {})

    def call_operation(self, user, operation_id):
        method, path = ROUTES_BY_OPERATION[operation_id]
        path = path.format(**self.path_parameters)
        return user.request(method, path, **self.build_arguments(operation_id))
