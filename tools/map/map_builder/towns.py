"""The towns to label: GeoNames worldwide, completed with every French commune."""

import math
import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from map_builder.geometry import KILOMETRE, project_coordinates
from map_builder.sources import GeoNamesRecord, Sources

MAX_MATCH_DISTANCE_KM = 15
# GeoNames counts the inhabitants of a French district or agglomeration again in their commune.
MAX_DISTRICT_POPULATION = 1_000
DISTRICT_NUMBER_PREFIX = re.compile(r"^Paris \d+ ")

# GeoNames gives these cities of the detailed region their English name.
LOCAL_NAMES = {
    ("BE", "Antwerp"): "Antwerpen",
    ("BE", "Brussels"): "Bruxelles",
    ("BE", "Ostend"): "Oostende",
    ("CH", "Geneva"): "Genève",
    ("DE", "Munich"): "München",
    ("DE", "Nuremberg"): "Nürnberg",
    ("FR", "Dunkirk"): "Dunkerque",
    ("IT", "Florence"): "Firenze",
    ("IT", "Genoa"): "Genova",
    ("IT", "Milan"): "Milano",
    ("IT", "Naples"): "Napoli",
    ("IT", "Rome"): "Roma",
    ("IT", "Turin"): "Torino",
    ("IT", "Venice"): "Venezia",
}


@dataclass(frozen=True)
class Town:
    name: str
    x: float
    y: float
    population: int


def create_town(name: str, longitude: float, latitude: float, population: int) -> Town:
    x, y = project_coordinates(np.array([[longitude, latitude]]))[0]
    return Town(name, float(x), float(y), population)


def convert_geonames_record(record: GeoNamesRecord) -> Town:
    name = LOCAL_NAMES.get((record["countrycode"], record["name"]), record["name"])
    name = DISTRICT_NUMBER_PREFIX.sub("", name)
    return create_town(name, record["longitude"], record["latitude"], record["population"])


def normalize_name(name: str) -> str:
    return re.sub(r"[^a-z]", "", unicodedata.normalize("NFKD", name.lower().replace("œ", "oe")))


def compute_distance_km(first: Town, second: Town) -> float:
    return math.hypot(first.x - second.x, first.y - second.y) / KILOMETRE


def load_communes(sources: Sources) -> list[Town]:
    positions = {record["insee_code"]: record for record in sources.read_commune_positions()}
    return [
        create_town(record["nom"], position["gps_lng"], position["gps_lat"], record["population"])
        for record in sources.read_communes()
        if (position := positions.get(record["code"]))
    ]


def merge_french_towns(communes: list[Town], geonames_towns: list[Town]) -> list[Town]:
    """Take each commune's name and population, and the town centre from GeoNames if it has one.

    A GeoNames entry that matches no commune is a district, and is kept as a minor label.
    """
    unmatched: defaultdict[str, list[Town]] = defaultdict(list)
    for town in geonames_towns:
        unmatched[normalize_name(town.name)].append(town)

    towns = []
    for commune in communes:
        candidates = unmatched[normalize_name(commune.name)]
        matches = [
            candidate
            for candidate in candidates
            if compute_distance_km(candidate, commune) < MAX_MATCH_DISTANCE_KM
        ]
        for match in matches:
            candidates.remove(match)
        centre = max(matches, key=lambda match: match.population, default=commune)
        towns.append(Town(commune.name, centre.x, centre.y, commune.population))

    return towns + [
        Town(town.name, town.x, town.y, min(town.population, MAX_DISTRICT_POPULATION))
        for candidates in unmatched.values()
        for town in candidates
    ]


def load_towns(sources: Sources) -> list[Town]:
    """Return every town, most populous first."""
    french_towns: list[Town] = []
    other_towns: list[Town] = []
    for record in sources.read_geonames():
        town = convert_geonames_record(record)
        # A digit marks a numbered district, such as "Lyon 03".
        if not re.search(r"\d", town.name):
            (french_towns if record["countrycode"] == "FR" else other_towns).append(town)
    towns = merge_french_towns(load_communes(sources), french_towns) + other_towns
    return sorted(towns, key=lambda town: -town.population)
