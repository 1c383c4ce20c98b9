"""Radius filters and nearest-first ordering, on PostgreSQL's cube extension.

A position is indexed as a 3D point on a sphere, in kilometres. The chord between two points grows
with their haversine distance, so both give the same filter and order, across the antimeridian too.
"""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Computed, Float, and_, cast, literal
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

EARTH_RADIUS_KM = 6371.0


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float

    def to_cartesian_km(self) -> tuple[float, float, float]:
        lat, lng = math.radians(self.lat), math.radians(self.lng)
        return (
            EARTH_RADIUS_KM * math.cos(lat) * math.cos(lng),
            EARTH_RADIUS_KM * math.cos(lat) * math.sin(lng),
            EARTH_RADIUS_KM * math.sin(lat),
        )


class Cube(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


def create_point_column(lat_column: str = "lat", lng_column: str = "lng") -> Mapped[str]:
    lat, lng = f"radians({lat_column})", f"radians({lng_column})"
    x = f"{EARTH_RADIUS_KM} * cos({lat}) * cos({lng})"
    y = f"{EARTH_RADIUS_KM} * cos({lat}) * sin({lng})"
    z = f"{EARTH_RADIUS_KM} * sin({lat})"
    expression = f"CASE WHEN {lat_column} IS NOT NULL THEN cube(ARRAY[{x}, {y}, {z}]) END"
    return mapped_column(Cube, Computed(expression, persisted=True), nullable=True, deferred=True)


class Located:
    """Mixin for a model with a position."""

    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[str] = create_point_column()

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


def compute_chord_km(first: Position, second: Position) -> float:
    return math.dist(first.to_cartesian_km(), second.to_cartesian_km())


def build_chord_expression(point: Mapped[str], center: Position) -> ColumnElement[float]:
    return point.op("<->", return_type=Float())(_build_cube(center))


def is_within_radius(position: Position, center: Position, radius_km: float) -> bool:
    return compute_chord_km(position, center) <= _convert_arc_to_chord_km(radius_km)


def build_radius_filter(
    model: type[Located], center: Position, radius_km: float
) -> ColumnElement[bool]:
    """The bounding box is in degrees, because the planner has statistics for floats, not cubes."""
    radius_radians = radius_km / EARTH_RADIUS_KM
    lat_margin = math.degrees(radius_radians)
    conditions = [
        build_chord_expression(model.point, center) <= _convert_arc_to_chord_km(radius_km),
        model.lat.between(center.lat - lat_margin, center.lat + lat_margin),
    ]
    if abs(center.lat) + lat_margin < 90:
        lng_margin = math.degrees(
            math.asin(math.sin(radius_radians) / math.cos(math.radians(center.lat)))
        )
        if abs(center.lng) + lng_margin <= 180:
            conditions.append(model.lng.between(center.lng - lng_margin, center.lng + lng_margin))
    return and_(*conditions)


def _convert_arc_to_chord_km(arc_km: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.sin(arc_km / (2 * EARTH_RADIUS_KM))


def _build_cube(position: Position) -> ColumnElement[str]:
    return cast(literal(str(position.to_cartesian_km())), Cube)
