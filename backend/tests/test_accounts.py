import unicodedata
from datetime import timedelta
from ipaddress import IPv6Address
from uuid import uuid4

import jwt
import pytest

from pitchoun.accounts.authentication import delete_expired_sessions
from pitchoun.accounts.models import Account, AuthSession
from pitchoun.extensions import db, limiter
from tests.factories import (
    PASSWORD,
    Client,
    build_registration,
    create_game,
    get_error,
    get_game,
    run_concurrently,
    set_discoverable,
)


def test_register_returns_a_working_token(app, anonymous):
    session = anonymous.post("/auth/register", build_registration()).json

    assert Client(app, session["token"]).get("/me").json == session["profile"]


def test_new_profile_is_not_discoverable(anonymous):
    response = anonymous.post("/auth/register", build_registration())

    assert response.json["profile"]["discoverable"] is False


def test_password_is_stored_as_an_argon2id_hash(anonymous, run_task):
    anonymous.post("/auth/register", build_registration())

    password_hash = run_task(lambda: db.session.scalar(db.select(Account.password_hash)))

    assert password_hash.startswith("$argon2id$")


def test_locale_defaults_to_accept_language(anonymous):
    response = anonymous.post("/auth/register", build_registration(), {"Accept-Language": "fr-BE"})

    assert response.json["profile"]["locale"] == "fr"


def test_register_refuses_a_taken_email_in_any_case(anonymous):
    anonymous.post("/auth/register", build_registration())

    response = anonymous.post("/auth/register", build_registration(email="LEA@example.org"))

    assert get_error(response) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(anonymous):
    responses = run_concurrently(
        [lambda: anonymous.post("/auth/register", build_registration())] * 4
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "lea"),
        ("email", "lea@example.org\nBcc: tom@example.org"),
        ("password", "short"),
        ("password", "x" * 129),
        ("displayName", " L "),
        ("displayName", "x" * 41),
        ("displayName", "Léa\x00"),
        ("displayName", "Léa\ud800"),
        ("level", "champion"),
    ],
)
def test_register_names_the_invalid_field(anonymous, field, value):
    response = anonymous.post("/auth/register", build_registration(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_login_ignores_case_and_surrounding_whitespace(anonymous):
    anonymous.post("/auth/register", build_registration(email="lea@example.org"))

    response = anonymous.post("/auth/login", {"email": " Lea@Example.org", "password": PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize(("registered_form", "typed_form"), [("NFC", "NFD"), ("NFD", "NFC")])
def test_password_matches_in_either_unicode_form(anonymous, registered_form, typed_form):
    registration = build_registration(password=unicodedata.normalize(registered_form, "pétanque13"))
    anonymous.post("/auth/register", registration)

    password = unicodedata.normalize(typed_form, "pétanque13")
    response = anonymous.post("/auth/login", {"email": registration["email"], "password": password})

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["wrong password", ""])
def test_wrong_password_and_unknown_email_get_the_same_error(anonymous, player, password):
    known = anonymous.post("/auth/login", {"email": player.email, "password": password})
    unknown = anonymous.post("/auth/login", {"email": "nobody@example.org", "password": password})

    assert get_error(known) == (400, "invalid_credentials")
    assert unknown.json == known.json


def test_logout_revokes_only_the_current_session(app, anonymous, player):
    login = anonymous.post("/auth/login", {"email": player.email, "password": PASSWORD})

    player.post("/auth/logout")

    assert get_error(player.get("/me")) == (401, "unauthorized")
    assert Client(app, login.json["token"]).get("/me").status_code == 200


def test_revoked_token_gets_401_on_a_public_route(player):
    player.post("/auth/logout")

    assert player.get("/games", lat=43, lng=5).status_code == 401


def test_token_signed_with_another_key_is_refused(app, player):
    claims = jwt.decode(player.token, options={"verify_signature": False})

    assert (
        Client(app, jwt.encode(claims, jwt.Key.from_secret("k" * 32, "HS256")))
        .get("/me")
        .status_code
        == 401
    )


def test_session_expires_after_a_year(player, clock):
    clock.shift(timedelta(days=366))

    assert player.get("/me").status_code == 401


def test_sweep_deletes_expired_sessions(player, clock, run_task):
    clock.shift(timedelta(days=366))

    run_task(delete_expired_sessions)

    assert run_task(lambda: db.session.scalar(db.select(AuthSession))) is None


def test_login_is_rate_limited_per_client_address(anonymous, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", True)
    first_client, second_client = ({"X-Forwarded-For": str(IPv6Address(uuid4().int))} for _ in "12")

    for _ in range(10):
        anonymous.post("/auth/login", {}, first_client)

    assert get_error(anonymous.post("/auth/login", {}, first_client)) == (429, "rate_limited")
    assert anonymous.post("/auth/login", {}, second_client).status_code == 422


def test_profile_position_is_rounded_to_two_decimals(player):
    profile = set_discoverable(player, {"lat": 43.296482, "lng": 5.36978})

    assert (profile["approxLat"], profile["approxLng"]) == (43.3, 5.37)


def test_turning_discoverable_off_erases_the_position(player):
    set_discoverable(player)

    assert player.patch("/me", {"discoverable": False}).json["approxLat"] is None


def test_position_is_not_stored_while_discoverable_is_off(player):
    assert player.patch("/me", {"approxLat": 43.3, "approxLng": 5.37}).json["approxLat"] is None


def test_playing_style_can_be_cleared(player):
    player.patch("/me", {"style": "Tir au fer"})

    assert player.patch("/me", {"style": ""}).json["style"] == ""


def test_new_level_applies_to_upcoming_games(organizer, player):
    game = create_game(organizer, [player])

    player.patch("/me", {"level": "expert"})

    assert get_game(organizer, game)["participants"][1]["level"] == "expert"


def test_typed_referral_code_is_stored(anonymous, player):
    code = player.get("/me").json["referralCode"]
    registration = build_registration(referralCode=f" {code[:4]}-{code[4:]} ".lower())

    assert anonymous.post("/auth/register", registration).json["profile"]["referredBy"] == code


def test_unknown_referral_code_is_refused(anonymous):
    response = anonymous.post("/auth/register", build_registration(referralCode="UNKNOWN"))

    assert get_error(response) == (422, "invalid_referral_code")


def test_referrer_cannot_be_set_after_registration(player):
    code = player.get("/me").json["referralCode"]

    assert player.patch("/me", {"referredBy": code}).json["referredBy"] is None
