"""Texts and date formats of emails and web pages."""

import tomllib
from datetime import datetime
from functools import cache
from pathlib import Path

from babel.dates import format_datetime
from flask import request

from pitchoun.schemas import Locale

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


def get_request_locale() -> Locale:
    return Locale(request.accept_languages.best_match(list(Locale), default=Locale.EN))


def translate(locale: Locale, key: str, **values: object) -> str:
    """Return the text at `key` ("section.name") with its placeholders filled from `values`."""
    section, name = key.split(".")
    return _load_texts(locale)[section][name].format(**values)


def format_start_time(locale: Locale, local_start: datetime) -> str:
    return format_datetime(
        local_start, translate(locale, "formats.start_time"), locale=locale.value
    )


@cache
def _load_texts(locale: Locale) -> dict[str, dict[str, str]]:
    return tomllib.loads((LOCALES_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8"))
