import socket
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from flask_migrate import upgrade
from sqlalchemy import text

from pitchoun.app import create_app
from pitchoun.extensions import db, limiter
from pitchoun.fields.town_import import replace_towns
from tests.databases import build_settings, create_temporary_database
from tests.factories import NOW, Client, create_user
from tests.towns import TOWNS


class SmtpServer:
    """Records messages, or refuses recipients with `refusal` when it is set."""

    def __init__(self):
        self.messages = []
        self.refusal = None
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusal or "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture(scope="session")
def smtp():
    server = SmtpServer()
    controller = Controller(server, hostname="127.0.0.1", port=server.port, ready_timeout=30)
    controller.start()
    yield server
    controller.stop()


@pytest.fixture(scope="session")
def app(smtp):
    with create_temporary_database() as database_url:
        app = create_app(build_settings(database_url, mail_port=smtp.port))
        limiter.enabled = False
        with app.app_context():
            upgrade()
            replace_towns(TOWNS)
        yield app


@pytest.fixture(autouse=True)
def reset_state(app, smtp):
    smtp.messages.clear()
    smtp.refusal = None
    with app.app_context():
        db.session.execute(text("DELETE FROM games; DELETE FROM fields; DELETE FROM accounts"))
        db.session.commit()


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def run_task(app):
    def run_in_app_context(task):
        with app.app_context():
            return task()

    return run_in_app_context


@pytest.fixture
def anonymous(app):
    return Client(app)


@pytest.fixture
def organizer(app):
    return create_user(app, "Léa")


@pytest.fixture
def player(app):
    return create_user(app, "Karim")


@pytest.fixture
def stranger(app):
    return create_user(app, "Odile")
