import re
from datetime import timedelta

import pytest

from pitchoun.accounts.email_codes import expire_codes, send_pending_codes
from pitchoun.accounts.models import EmailCode
from pitchoun.extensions import db
from tests.factories import get_error, run_concurrently

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(anonymous, player, smtp, run_task):
    def request_and_read_code():
        anonymous.post("/auth/code", {"email": player.email})
        run_task(send_pending_codes)
        return re.search(r"\d{6}", smtp.messages[-1]["Subject"])[0]

    return request_and_read_code


@pytest.fixture
def reset_password(anonymous, player):
    body = {"email": player.email, "password": NEW_PASSWORD}
    return lambda code: anonymous.post("/auth/reset", body | {"code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def read_code_hashes():
    return db.session.scalars(db.select(EmailCode.code_hash)).all()


def test_code_sets_the_new_password(anonymous, player, request_code, reset_password):
    reset_password(request_code())

    login = anonymous.post("/auth/login", {"email": player.email, "password": NEW_PASSWORD})

    assert login.status_code == 200


def test_code_is_accepted_with_spaces(request_code, reset_password):
    code = request_code()

    assert reset_password(f" {code[:3]} {code[3:]} ").status_code == 200


def test_reset_revokes_other_sessions(player, request_code, reset_password):
    reset_password(request_code())

    assert player.get("/me").status_code == 401


def test_code_works_once(request_code, reset_password):
    code = request_code()
    reset_password(code)

    assert get_error(reset_password(code)) == (400, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 400)])
def test_code_lasts_ten_minutes(request_code, reset_password, clock, minutes, expected_status):
    code = request_code()

    clock.shift(timedelta(minutes=minutes))

    assert reset_password(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, reset_password, failure_count, expected_status):
    code = request_code()

    run_concurrently([lambda: reset_password(build_wrong_code(code))] * failure_count)

    assert reset_password(code).status_code == expected_status


def test_new_code_voids_the_previous_one(request_code, run_task):
    request_code()
    request_code()

    assert sum(code_hash is not None for code_hash in run_task(read_code_hashes)) == 1


def test_codes_are_capped_per_day(request_code, smtp):
    for _ in range(6):
        request_code()

    assert len(smtp.messages) == 5


def test_code_cap_lifts_after_a_day(request_code, reset_password, clock):
    for _ in range(5):
        request_code()

    clock.shift(timedelta(hours=25))

    assert reset_password(request_code()).status_code == 200


def test_attempts_are_capped_per_day(request_code, reset_password):
    for _ in range(3):
        wrong_code = build_wrong_code(request_code())
        for _ in range(5):
            reset_password(wrong_code)

    assert get_error(reset_password(request_code())) == (400, "invalid_code")


def test_unknown_address_gets_204_and_no_email(anonymous, smtp, run_task):
    response = anonymous.post("/auth/code", {"email": "nobody@example.org"})
    run_task(send_pending_codes)

    assert (response.status_code, smtp.messages) == (204, [])


def test_code_is_stored_hashed(request_code, run_task):
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", run_task(read_code_hashes)[0])


def test_sweep_erases_an_expired_code(request_code, clock, run_task):
    request_code()
    clock.shift(timedelta(minutes=11))

    run_task(expire_codes)

    assert run_task(read_code_hashes) == [None]


def test_code_email_uses_the_profile_locale(player, request_code, smtp):
    player.patch("/me", {"locale": "fr"})

    request_code()

    assert smtp.messages[0]["Subject"].startswith("Votre code Pitchoun")
