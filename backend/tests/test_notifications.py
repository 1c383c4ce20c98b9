import socket
import tomllib
from datetime import timedelta
from string import Formatter

import pytest

from pitchoun.localization import LOCALES_DIRECTORY
from pitchoun.notifications.emails import send_pending_emails
from pitchoun.notifications.sweeps import create_due_recaps, create_due_reminders
from pitchoun.tasks import create_celery_app
from tests.factories import (
    GAME_START,
    create_game,
    create_invitation,
    create_match,
    list_notifications,
    run_concurrently,
    set_preferences,
    undo_last_end,
    win_match,
)


@pytest.fixture
def game(organizer, player):
    return create_game(organizer, [player])


@pytest.fixture
def count_reminders(player, clock, run_task):
    def sweep_and_count(minutes_before_start):
        clock.move_to(GAME_START - timedelta(minutes=minutes_before_start))
        run_task(create_due_reminders)
        return len(list_notifications(player, "reminder"))

    return sweep_and_count


@pytest.fixture
def list_recaps(organizer, clock, run_task):
    def sweep_and_list(minutes_later):
        clock.shift(timedelta(minutes=minutes_later))
        run_task(create_due_recaps)
        return list_notifications(organizer, "recap")

    return sweep_and_list


def test_reminder_is_due_sixty_minutes_before_the_start(game, count_reminders):
    assert [count_reminders(minutes) for minutes in (61, 60, 30)] == [0, 1, 1]


def test_reminder_follows_the_lead_time(player, game, count_reminders):
    set_preferences(player, reminderLeadMin=1440)

    assert [count_reminders(minutes) for minutes in (1441, 1440)] == [0, 1]


def test_no_reminder_with_the_toggle_off(player, game, count_reminders):
    set_preferences(player, reminders=False)

    assert count_reminders(30) == 0


def test_no_reminder_after_the_start(game, count_reminders):
    assert count_reminders(-1) == 0


def test_no_reminder_for_a_cancelled_game(organizer, game, count_reminders):
    count_reminders(90)

    organizer.post(f"/games/{game['id']}/cancel")

    assert count_reminders(30) == 0


def test_no_reminder_after_cancelling_the_reservation(player, game, count_reminders):
    player.delete(f"/games/{game['id']}/reserve")

    assert count_reminders(30) == 0


def test_game_moved_by_an_hour_is_reminded_an_hour_later(organizer, game, count_reminders):
    count_reminders(90)

    organizer.patch(f"/games/{game['id']}", {"localTime": "19:00"})

    assert [count_reminders(minutes) for minutes in (60, 1, 0)] == [0, 0, 1]


def test_game_moved_after_its_reminder_is_reminded_again(organizer, game, count_reminders):
    count_reminders(30)

    organizer.patch(f"/games/{game['id']}", {"localTime": "20:00"})

    assert count_reminders(-60) == 2


def test_two_workers_and_a_restart_send_one_reminder_per_player(app, organizer, player, clock):
    create_game(organizer, [player], localDate="2027-03-04")
    clock.move_to(GAME_START + timedelta(days=2, minutes=-30))

    def start_worker():
        return create_celery_app(app).tasks["create_due_reminders"]

    run_concurrently([start_worker(), start_worker()])
    start_worker()()

    assert [len(list_notifications(user, "reminder")) for user in (organizer, player)] == [1, 1]


def test_beat_schedules_every_sweep(app):
    celery = create_celery_app(app)

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} == {
        "send_pending_codes",
        "send_pending_emails",
        "create_due_reminders",
        "create_due_recaps",
        "expire_codes",
        "delete_expired_sessions",
    }


def test_recap_is_due_fifteen_minutes_after_the_finish(organizer, game, list_recaps):
    win_match(organizer, create_match(organizer, game))

    assert [len(list_recaps(minutes_later)) for minutes_later in (14, 1, 60)] == [0, 1, 1]


def test_recap_lists_players_and_results(organizer, game, list_recaps):
    win_match(organizer, create_match(organizer, game))

    assert list_recaps(15)[0]["recap"] == {
        "playerCount": 2,
        "results": [
            {
                "winner": {"label": "A", "playerNames": ["Léa"], "score": 13},
                "loser": {"label": "B", "playerNames": ["Karim"], "score": 0},
            }
        ],
    }


def test_no_recap_after_the_winning_end_is_undone(organizer, game, list_recaps):
    undo_last_end(organizer, win_match(organizer, create_match(organizer, game)))

    assert list_recaps(15) == []


def test_no_recap_with_the_toggle_off(organizer, game, list_recaps):
    set_preferences(organizer, feedback=False)

    win_match(organizer, create_match(organizer, game))

    assert list_recaps(15) == []


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        ("en", "Your game has changed: Tuesday 2 March at 19:00"),
        ("fr", "Votre partie a changé\N{NO-BREAK SPACE}: mardi 2 mars à 19 h 00"),
    ],
)
def test_email_uses_the_recipient_locale_and_the_field_time_zone(
    organizer, player, game, smtp, run_task, locale, expected_subject
):
    player.patch("/me", {"locale": locale})

    organizer.patch(f"/games/{game['id']}", {"localTime": "19:00"})
    run_task(send_pending_emails)

    assert [message["Subject"] for message in smtp.messages] == [expected_subject]


def test_display_name_stays_text_in_an_email(organizer, stranger, game, smtp, run_task):
    organizer.patch("/me", {"displayName": "{url}\r\nBcc: tom@example.org"})

    create_invitation(organizer, game, stranger)
    run_task(send_pending_emails)

    assert smtp.messages[0]["Subject"].startswith("{url} Bcc: tom@example.org invites you")


def test_concurrent_workers_send_an_email_once(organizer, game, smtp, run_task):
    organizer.post(f"/games/{game['id']}/cancel")

    run_concurrently([lambda: run_task(send_pending_emails)] * 3)

    assert len(smtp.messages) == 1


@pytest.mark.parametrize(("refusal", "expected_count"), [("451 Later", 1), ("550 Unknown", 0)])
def test_only_a_temporary_refusal_is_retried(
    organizer, game, smtp, run_task, refusal, expected_count
):
    organizer.post(f"/games/{game['id']}/cancel")
    smtp.refusal = refusal
    run_task(send_pending_emails)

    smtp.refusal = None
    run_task(send_pending_emails)

    assert len(smtp.messages) == expected_count


def test_email_is_retried_after_an_smtp_outage(app, organizer, game, smtp, run_task, monkeypatch):
    organizer.post(f"/games/{game['id']}/cancel")
    with socket.socket() as closed_port, monkeypatch.context() as patch:
        closed_port.bind(("127.0.0.1", 0))
        patch.setattr(app.extensions["mail"], "port", closed_port.getsockname()[1])
        run_task(send_pending_emails)

    run_task(send_pending_emails)

    assert len(smtp.messages) == 1


def test_invite_link_is_not_emailed_after_removal(organizer, stranger, game, smtp, run_task):
    create_invitation(organizer, game, stranger)
    [invitee] = organizer.get(f"/games/{game['id']}").json["invitees"]

    organizer.delete(f"/games/{game['id']}/participants/{invitee['id']}")
    run_task(send_pending_emails)

    assert smtp.messages == []


def test_locales_have_the_same_keys_and_placeholders():
    def read_placeholders(locale):
        sections = tomllib.loads((LOCALES_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8"))
        return {
            (section, name): {part[1] for part in Formatter().parse(text) if part[1]}
            for section, texts in sections.items()
            for name, text in texts.items()
        }

    assert read_placeholders("fr") == read_placeholders("en")
