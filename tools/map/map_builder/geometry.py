"""Geometry in world units: Web Mercator scaled to 0..1, with the origin in the north-west."""

from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import Geometry

FloatArray = NDArray[np.float64]
Bounds = tuple[float, float, float, float]

MAX_LATITUDE_DEGREES = 85.0511
# One ground kilometre at latitude 46 degrees, the middle of the detailed region.
KILOMETRE = 1 / 27_840


def project_coordinates(lng_lat: FloatArray) -> FloatArray:
    """Convert rows of (longitude, latitude) in degrees to rows of (x, y) in world units."""
    latitudes = np.radians(np.clip(lng_lat[:, 1], -MAX_LATITUDE_DEGREES, MAX_LATITUDE_DEGREES))
    return np.column_stack(
        [lng_lat[:, 0] / 360 + 0.5, 0.5 - np.arcsinh(np.tan(latitudes)) / (2 * np.pi)]
    )


def compute_latitudes(world_y: FloatArray) -> FloatArray:
    return np.asarray(np.degrees(np.arctan(np.sinh((0.5 - world_y) * 2 * np.pi))))


def simplify_rings(polygons: Iterable[Geometry], tolerance_km: float) -> list[Geometry]:
    """Return every shell and hole as its own polygon, to be filled with the even-odd rule.

    Rings that would be a speck at `tolerance_km` are dropped.
    """
    tolerance = tolerance_km * KILOMETRE
    rings = shapely.polygons(shapely.get_rings(shapely.get_parts(list(polygons))))
    visible_rings = rings[shapely.area(rings) > (4 * tolerance) ** 2]
    return list(shapely.simplify(visible_rings, tolerance))


def simplify_lines(lines: Iterable[Geometry], tolerance_km: float) -> list[Geometry]:
    """Join the lines that meet end to end, so that the app rounds the joint, and simplify them."""
    merged = shapely.line_merge(shapely.multilinestrings(shapely.get_parts(list(lines))))
    return list(shapely.simplify(shapely.get_parts(merged), tolerance_km * KILOMETRE))


def close_gaps(lines: list[Geometry], network: list[Geometry], max_gap_km: float) -> list[Geometry]:
    """Extend each loose end of `lines` to the nearest other line of `network`."""
    index = shapely.STRtree(network)

    def find_junction(line: Geometry, end: Geometry) -> FloatArray:
        indexes = index.query(end, predicate="dwithin", distance=max_gap_km * KILOMETRE)
        neighbours = [network[i] for i in indexes if network[i] is not line]
        nearest = min(neighbours, key=end.distance, default=end)
        return np.asarray(shapely.get_coordinates(shapely.shortest_line(end, nearest))[1:])

    return [
        shapely.linestrings(
            np.vstack(
                [
                    find_junction(line, shapely.get_point(line, 0)),
                    shapely.get_coordinates(line),
                    find_junction(line, shapely.get_point(line, -1)),
                ]
            )
        )
        for line in lines
    ]


def clip_geometries(geometries: Iterable[Geometry], bounds: Bounds) -> list[Geometry]:
    parts = shapely.get_parts(shapely.clip_by_rect(list(geometries), *bounds))
    return list(parts[~shapely.is_empty(parts)])
