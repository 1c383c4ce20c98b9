"""Town search, and the resolution of a typed address or a position to a town."""

import math
import re
from collections.abc import Iterator

from sqlalchemy import ColumnElement, select, union_all

from pitchoun.extensions import db
from pitchoun.fields.models import Town, TownName
from pitchoun.geography import Position, build_chord_expression, compute_chord_km
from pitchoun.text import normalize_search_prefixes, normalize_search_text

RESULT_LIMIT = 10
CANDIDATE_LIMIT = 40
MIN_QUERY_LENGTH = 2
MAX_TOWN_WORD_COUNT = 6
MAX_SEGMENT_COUNT = 4
# Ranks namesakes when the caller's position is unknown: Orléans in France before Orléans in Canada.
CENTER_OF_FRANCE = Position(46.6, 2.4)
# A town named at the end of a street, with no comma or postcode before it, must be large or near.
MIN_UNDELIMITED_POPULATION = 20_000
MAX_UNDELIMITED_DISTANCE_KM = 600

ADDRESS_DELIMITER = re.compile(r",|\b\d{4,5}\b")
IGNORED_SEGMENTS = {"", "france", "belgique", "belgium", "suisse", "switzerland"}
STREET_WORDS = {
    *("rue", "avenue", "boulevard", "place", "cours", "chemin", "route", "allee", "quai"),
    *("impasse", "parc", "square", "de", "du", "des", "d", "la", "l", "saint", "sainte"),
}


def search_towns(query: str, origin: Position | None) -> list[Town]:
    prefixes = [text for text in normalize_search_prefixes(query) if len(text) >= MIN_QUERY_LENGTH]
    if not prefixes:
        return []
    conditions: list[ColumnElement[bool]] = [TownName.search_text.in_(prefixes)]
    # "~" sorts after every normalized character.
    conditions += [
        (TownName.search_text >= prefix) & (TownName.search_text < prefix + "~")
        for prefix in prefixes
    ]
    names = select(TownName).order_by(TownName.population.desc()).limit(CANDIDATE_LIMIT)
    candidates = union_all(*(names.where(condition) for condition in conditions)).subquery()
    rows = db.session.execute(
        select(Town, candidates.c.search_text).join(candidates, candidates.c.town_id == Town.id)
    )
    ranked_rows = sorted(rows, key=lambda row: -_compute_score(row[0], row[1], prefixes, origin))
    return list(dict.fromkeys(town for town, _ in ranked_rows))[:RESULT_LIMIT]


def find_towns_in_address(address: str, origin: Position | None) -> list[Town]:
    """Search the address from its end, where the town is written."""
    segments = [_remove_postal_words(segment) for segment in ADDRESS_DELIMITER.split(address)]
    segments = [segment for segment in segments if segment not in IGNORED_SEGMENTS]
    for segment in reversed(segments[-MAX_SEGMENT_COUNT:]):
        if towns := search_towns(segment, origin) or _find_towns_after_street(segment, origin):
            return towns
    return []


def find_nearest_town(position: Position) -> Town | None:
    query = select(Town).order_by(build_chord_expression(Town.point, position)).limit(1)
    return db.session.scalar(query)


def find_surrounding_town(position: Position) -> Town | None:
    """Weigh distance by town size, so that a city wins over its districts and suburbs."""
    query = select(Town).order_by(build_chord_expression(Town.point, position))
    return min(
        db.session.scalars(query.limit(CANDIDATE_LIMIT)),
        key=lambda town: (
            (compute_chord_km(town.position, position) + 0.5) / math.sqrt(town.population + 500)
        ),
        default=None,
    )


def _compute_score(
    town: Town, matched_name: str, queries: list[str], origin: Position | None
) -> float:
    """Add orders of magnitude: an exact name is worth 30 times the population."""
    distance_km = compute_chord_km(town.position, origin or CENTER_OF_FRANCE)
    exact_bonus = 1.5 if matched_name in queries else 0
    is_alternate_name = not normalize_search_text(town.name).endswith(matched_name)
    alternate_penalty = 1.5 if is_alternate_name else 0
    distance_penalty = (2 if origin else 1) * math.log10(1 + distance_km / 20)
    return math.log10(town.population + 100) + exact_bonus - alternate_penalty - distance_penalty


def _remove_postal_words(segment: str) -> str:
    words = normalize_search_text(segment).split()
    return " ".join(word for word in words if not word[0].isdigit() and word != "cedex")


def _find_towns_after_street(segment: str, origin: Position | None) -> list[Town]:
    suffixes = list(_generate_town_suffixes(segment.split()))
    rows = db.session.execute(
        select(Town, TownName.search_text).join(TownName).where(TownName.search_text.in_(suffixes))
    )
    ranked_rows = sorted(
        rows, key=lambda row: (-len(row[1]), -_compute_score(row[0], row[1], suffixes, origin))
    )
    towns = dict.fromkeys(town for town, _ in ranked_rows)
    return [town for town in towns if _is_large_or_near(town, origin)][:RESULT_LIMIT]


def _generate_town_suffixes(words: list[str]) -> Iterator[str]:
    """Skip a suffix that names the street, as "paris" does in "rue de paris"."""
    for index in range(max(1, len(words) - MAX_TOWN_WORD_COUNT), len(words)):
        if words[index - 1] not in STREET_WORDS:
            yield " ".join(words[index:])


def _is_large_or_near(town: Town, origin: Position | None) -> bool:
    distance_km = compute_chord_km(town.position, origin or CENTER_OF_FRANCE)
    return (
        town.population >= MIN_UNDELIMITED_POPULATION or distance_km <= MAX_UNDELIMITED_DISTANCE_KM
    )
