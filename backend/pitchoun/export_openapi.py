"""Writes openapi.json. No service is contacted, so the settings are placeholders."""

import json
from pathlib import Path

from apiflask import APIFlask

from pitchoun.app import create_app
from pitchoun.settings import Settings

DOCUMENT_PATH = Path(__file__).parent.parent / "openapi.json"


def render_document(app: APIFlask) -> str:
    with app.app_context():
        return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    settings = Settings(
        secret_key="unused" * 6,
        database_url="postgresql://unused",
        redis_url="redis://unused",
        public_url="https://unused",
        mail_server="unused",
        mail_sender="unused",
    )
    DOCUMENT_PATH.write_text(render_document(create_app(settings)), encoding="utf-8")
