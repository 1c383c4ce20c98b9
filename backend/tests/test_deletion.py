from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from pitchoun.accounts.email_codes import send_pending_codes
from pitchoun.accounts.models import Profile
from pitchoun.extensions import db
from pitchoun.games.access import lock_game
from pitchoun.games.participants import reserve_spot
from pitchoun.notifications.emails import send_pending_emails
from tests.factories import (
    PASSWORD,
    build_registration,
    create_field,
    create_friendship,
    create_game,
    create_invitation,
    create_match,
    create_user,
    get_game,
    list_notifications,
    run_concurrently,
    upload_photo,
    win_match,
)


def dump_database():
    rows = (
        db.session.scalars(text(f"SELECT row::text FROM {table_name} AS row")).all()
        for table_name in db.metadata.tables
    )
    return "\n".join(row for table_rows in rows for row in table_rows).lower()


def wait_until_blocked(future):
    """Return once another connection waits for a lock of this transaction, or `future` is done."""
    query = text("SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    while not future.done() and db.session.scalar(query) is None:
        pass


@pytest.fixture
def active_user(app, anonymous, organizer, player, run_task):
    """A user with a row in every table that can reference a profile."""
    user = create_user(app, "Zéphyrine", style="Demi-portée")
    home = create_field(user, name="Chez Zéphyrine", address="3 impasse des Lilas", lat=43.3123)
    create_field(user, name="Jardin de Zéphyrine")
    user.put(f"/me/favorites/{home['id']}")
    create_friendship(user, player)
    finished_game = create_game(user, [player], fieldId=home["id"], visibility="friends")
    win_match(user, create_match(user, finished_game))
    upload_photo(user, finished_game, filename="zephyrine.jpg")
    create_invitation(user, create_game(user), player)
    create_invitation(organizer, create_game(organizer), user)
    create_game(organizer, [user])
    referral_code = user.get("/me").json["referralCode"]
    anonymous.post("/auth/register", build_registration(referralCode=referral_code))
    anonymous.post("/auth/code", {"email": user.email})
    run_task(send_pending_codes)
    return user


def test_deletion_leaves_no_personal_data_in_any_table(active_user, run_task):
    referral_code = active_user.get("/me").json["referralCode"].lower()
    values = [active_user.email, active_user.id, referral_code]
    values += ["zéphyrine", "zephyrine", "demi-portée", "lilas", "43.3123", "\\xffd8"]
    dump_before = run_task(dump_database)

    active_user.delete("/me")

    dump_after = run_task(dump_database)
    assert [value for value in values if value not in dump_before] == []
    assert [value for value in values if value in dump_after] == []


def test_deleted_credentials_no_longer_sign_in(anonymous, player):
    player.delete("/me")

    login = anonymous.post("/auth/login", {"email": player.email, "password": PASSWORD})

    assert (login.status_code, player.get("/me").status_code) == (400, 401)


def test_same_email_registers_again_with_a_new_profile(anonymous, player):
    player.delete("/me")

    response = anonymous.post("/auth/register", build_registration(email=player.email))

    assert response.json["profile"]["id"] != player.id


@pytest.mark.parametrize("visibility", ["public", "friends"])
def test_organized_game_is_cancelled_and_notified(organizer, player, visibility):
    game = create_game(organizer, [player], visibility=visibility)

    organizer.delete("/me")

    [notification] = list_notifications(player, "game_cancelled")
    assert (notification["game"]["id"], notification["game"]["state"]) == (game["id"], "cancelled")


def test_cancellation_is_emailed_after_the_organizer_is_deleted(organizer, player, smtp, run_task):
    create_game(organizer, [player])

    organizer.delete("/me")
    run_task(send_pending_emails)

    assert [message["To"] for message in smtp.messages] == [player.email]


def test_freed_spot_reopens_a_full_game(organizer, player):
    game = create_game(organizer, [player], maxPlayers=2)

    player.delete("/me")

    game = get_game(organizer, game)
    assert (game["state"], game["spotsLeft"]) == ("open", 1)


def test_past_result_keeps_an_anonymous_placeholder(organizer, player):
    game = create_game(organizer, [player])
    win_match(organizer, create_match(organizer, game))

    organizer.delete("/me")

    game = get_game(player, game)
    assert game["state"] == "finished"
    assert [participant["name"] for participant in game["participants"]] == [None, "Karim"]


def test_field_of_a_public_game_stays(anonymous, organizer):
    field = create_game(organizer)["field"]

    organizer.delete("/me")

    assert anonymous.get(f"/fields/{field['id']}").json == field


def test_reservation_during_deletion_leaves_no_spot_taken(organizer, player):
    game = create_game(organizer)

    run_concurrently(
        [lambda: player.delete("/me"), lambda: player.post(f"/games/{game['id']}/reserve")]
    )

    assert get_game(organizer, game)["spotsLeft"] == 3


def test_organizer_deletion_does_not_deadlock_with_a_reservation(app, organizer, player):
    game_id = UUID(create_game(organizer)["id"])

    with ThreadPoolExecutor() as executor, app.app_context():
        lock_game(game_id)
        deletion = executor.submit(organizer.delete, "/me")
        wait_until_blocked(deletion)
        reserve_spot(db.session.get(Profile, player.id), game_id, None)

    assert deletion.result().status_code == 204
    assert len(list_notifications(player, "game_cancelled")) == 1
