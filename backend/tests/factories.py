"""An API client per user, and functions that arrange data through the API."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from functools import partialmethod
from io import BytesIO
from threading import Barrier
from uuid import uuid4

from PIL import Image

from pitchoun.accounts.authentication import create_session_token
from pitchoun.accounts.models import Account, NotificationPref, Profile
from pitchoun.accounts.passwords import hash_password
from pitchoun.accounts.service import generate_referral_code
from pitchoun.extensions import db, socketio

NOW = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)
# The default game starts on 2 March at 18:00 in Marseille.
GAME_START = datetime(2027, 3, 2, 17, 0, tzinfo=UTC)
MARSEILLE = {"lat": 43.2965, "lng": 5.3698}
AIX = {"lat": 43.5283, "lng": 5.4497}
PARIS = {"lat": 48.8566, "lng": 2.3522}
PASSWORD = "correct horse"
PASSWORD_HASH = hash_password(PASSWORD)


class Client:
    def __init__(self, app, token=None, profile_id=None, email=None):
        self.app, self.token, self.id, self.email = app, token, profile_id, email

    def request(self, method, path, body=None, headers=None, data=None, **query):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.app.test_client().open(
            path,
            method=method,
            headers=authorization | (headers or {}),
            query_string=query or None,
            **({"json": body} if body is not None else {"data": data}),
        )

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def connect_socket(self):
        return socketio.test_client(self.app, auth={"token": self.token} if self.token else {})


def generate_id():
    return str(uuid4())


def require_success(response):
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def get_error(response):
    return response.status_code, response.json["code"]


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def create_user(app, display_name="Tom", **attributes):
    email = f"{uuid4().hex}@example.org"
    with app.app_context():
        profile = Profile(
            account=Account(email=email, password_hash=PASSWORD_HASH),
            display_name=display_name,
            referral_code=generate_referral_code(),
            notification_preferences=NotificationPref(),
            **{"level": "intermediate", "role": "both", "locale": "en"} | attributes,
        )
        db.session.add(profile)
        token = create_session_token(profile)
        db.session.commit()
        return Client(app, token, str(profile.id), email)


def build_registration(**overrides):
    return {
        "email": "lea@example.org",
        "password": PASSWORD,
        "displayName": "Léa",
        "level": "confirmed",
        "role": "pointer",
    } | overrides


def create_field(user, **overrides):
    body = {"id": generate_id(), "name": "Le Pharo", "address": "58 bd Livon", **MARSEILLE}
    return require_success(user.post("/fields", body | overrides))


def build_game(user, **overrides):
    return {
        "id": generate_id(),
        "fieldId": overrides.get("fieldId") or create_field(user)["id"],
        "localDate": "2027-03-02",
        "localTime": "18:00",
        "level": "intermediate",
        "maxPlayers": 4,
        "visibility": "public",
    } | overrides


def create_game(user, players=(), **overrides):
    game = require_success(user.post("/games", build_game(user, **overrides)))
    for player in players:
        path = f"/games/{game['id']}/reserve"
        require_success(player.post(path, inviteToken=get_invite_token(game)))
    return get_game(user, game) if players else game


def get_game(user, game):
    return require_success(user.get(f"/games/{game['id']}"))


def get_invite_token(game):
    return game["inviteUrl"].rpartition("/")[2]


def search_game_ids(user, **query):
    return [
        game["id"] for game in require_success(user.get("/games", **MARSEILLE | query))["items"]
    ]


def build_guest(name="Maël", **overrides):
    return {
        "id": generate_id(),
        "name": name,
        "role": "shooter",
        "level": "intermediate",
    } | overrides


def build_match(game, team_indexes=((0,), (1,)), **overrides):
    teams = [
        {
            "id": generate_id(),
            "label": label,
            "participantIds": [game["participants"][index]["id"] for index in indexes],
        }
        for label, indexes in zip("AB", team_indexes, strict=True)
    ]
    body = {"id": generate_id(), "gameId": game["id"], "format": "singles", "kind": "normal"}
    return body | {"teams": teams} | overrides


def create_match(organizer, game, **overrides):
    return require_success(organizer.post("/matches", build_match(game, **overrides)))


def build_end(match, team_index=0, points=1):
    return {"id": generate_id(), "teamId": match["teams"][team_index]["id"], "points": points}


def add_ends(organizer, match, *ends):
    for team_index, points in ends:
        body = build_end(match, team_index, points)
        match = require_success(organizer.post(f"/matches/{match['id']}/ends", body))
    return match


def win_match(organizer, match):
    return add_ends(organizer, match, (0, 6), (0, 6), (0, 1))


def undo_last_end(organizer, match):
    return organizer.delete(f"/matches/{match['id']}/ends/{match['ends'][-1]['id']}")


def set_discoverable(user, position=MARSEILLE):
    body = {"discoverable": True, "approxLat": position["lat"], "approxLng": position["lng"]}
    return require_success(user.patch("/me", body))


def create_friendship(requester, addressee):
    set_discoverable(addressee)
    require_success(requester.put(f"/friends/{addressee.id}"))
    require_success(addressee.put(f"/friends/{requester.id}"))


def create_invitation(sender, game, invitee):
    set_discoverable(invitee)
    require_success(sender.post(f"/games/{game['id']}/invitations", {"playerId": invitee.id}))
    return invitee.get("/inbox").json["invitations"][0]


def set_preferences(user, **preferences):
    require_success(user.patch("/me/notification-preferences", preferences))


def list_notifications(user, kind):
    return [item for item in user.get("/inbox").json["notifications"] if item["kind"] == kind]


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(user, game, content=None, filename="boules.jpg", photo_id=None):
    file = (BytesIO(encode_image() if content is None else content), filename)
    data = {"id": photo_id or generate_id(), "gameId": game["id"], "file": file}
    return user.post("/media", data=data)
