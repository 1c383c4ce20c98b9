import socket
from pathlib import Path

import pytest
from pydantic import ValidationError
from sqlalchemy import create_engine

from pitchoun.app import create_app
from pitchoun.extensions import db
from pitchoun.settings import Settings
from tests.databases import build_settings
from tests.factories import get_error

ENV_EXAMPLE_PATH = Path(__file__).parent.parent / ".env.example"


@pytest.fixture
def closed_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def test_server_refuses_to_start_without_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        create_app()


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        build_settings("postgresql://localhost/unused", secret_key="changeme")


def test_env_example_lists_every_setting():
    lines = ENV_EXAMPLE_PATH.read_text(encoding="utf-8").splitlines()

    names = {line.partition("=")[0].lower() for line in lines if line[:1].isupper()}

    assert names == Settings.model_fields.keys()


def test_models_match_the_migrations(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_health_check_reports_both_services(anonymous):
    assert anonymous.get("/health").json == {"isRedisReachable": True}


def test_health_check_passes_without_redis(app, anonymous, closed_port, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "redis_url", f"redis://127.0.0.1:{closed_port}")

    assert anonymous.get("/health").json == {"isRedisReachable": False}


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_gives_503_and_never_401(player, closed_port, monkeypatch, run_task, path):
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{closed_port}/unreachable")
    monkeypatch.setitem(run_task(lambda: db.engines), None, engine)

    assert get_error(player.get(path)) == (503, "service_unavailable")
