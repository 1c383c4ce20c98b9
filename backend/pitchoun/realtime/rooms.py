"""Socket.IO room names.

Joining a room grants nothing. Access is decided when an event is emitted: a friends-only game is
sent to the private rooms of the profiles that may see it at that moment.
"""

import math
from uuid import UUID

from pitchoun.geography import EARTH_RADIUS_KM, Position

AREA_ROOM_PREFIX = "area:"
# Areas are cubes of a 3D grid, which has no special case at the poles or the antimeridian.
CELL_SIZE_KM = 10


def get_profile_room(profile_id: UUID) -> str:
    return f"profile:{profile_id}"


def get_game_room(game_id: UUID) -> str:
    return f"game:{game_id}"


def get_invite_room(game_id: UUID, invite_token: str) -> str:
    return f"{get_game_room(game_id)}:invite:{invite_token}"


def get_private_room(room: str, profile_id: UUID) -> str:
    return f"{room}:profile:{profile_id}"


def get_area_room(position: Position) -> str:
    x, y, z = (math.floor(value / CELL_SIZE_KM) for value in position.to_cartesian_km())
    return _get_cell_room(x, y, z)


def list_area_rooms(center: Position, radius_km: float) -> list[str]:
    """Return the cells that may hold a point of the Earth's surface within the radius."""
    point = center.to_cartesian_km()
    x_range, y_range, z_range = (
        range(
            math.floor((value - radius_km) / CELL_SIZE_KM),
            math.floor((value + radius_km) / CELL_SIZE_KM) + 1,
        )
        for value in point
    )
    return [
        _get_cell_room(x, y, z)
        for x in x_range
        for y in y_range
        for z in z_range
        if _crosses_surface((x, y, z)) and _compute_cell_distance_km((x, y, z), point) <= radius_km
    ]


def _get_cell_room(x: int, y: int, z: int) -> str:
    return f"{AREA_ROOM_PREFIX}{x},{y},{z}"


def _crosses_surface(cell: tuple[int, int, int]) -> bool:
    center_distance_km = math.hypot(*((index + 0.5) * CELL_SIZE_KM for index in cell))
    return abs(center_distance_km - EARTH_RADIUS_KM) <= CELL_SIZE_KM * math.sqrt(3) / 2


def _compute_cell_distance_km(cell: tuple[int, int, int], point: tuple[float, ...]) -> float:
    nearest_point = [
        min(max(value, index * CELL_SIZE_KM), (index + 1) * CELL_SIZE_KM)
        for index, value in zip(cell, point, strict=True)
    ]
    return math.dist(nearest_point, point)
