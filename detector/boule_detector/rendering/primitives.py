"""The only geometric primitive: a unit sphere clipped by three slabs, then scaled and rotated.

No clipping gives ellipsoids, slight clipping gives angular stones, strong clipping gives boxes and discs.
"""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from boule_detector.rendering.arrays import ONE, ZERO, FloatArray, IndexArray, Vector
from boule_detector.rendering.vectors import (
    add_scaled,
    compile_kernel,
    dot,
    normalize,
    read_vector,
    saturate,
    subtract,
    transform,
    transform_transposed,
)

PrimitiveArray = NDArray[np.void]
NO_HIT = 1e9


class Material(NamedTuple):
    diffuse: Vector
    specular: Vector = (0.03, 0.03, 0.03)
    roughness: float = 0.6
    stain_color: Vector = ZERO
    stain_coverage: float = 0.0
    stain_sharpness: float = 3.0
    stain_frequency: float = 30.0
    mottling: float = 0.0
    bump: float = 0.0
    groove_axis_count: int = 0
    groove_count: int = 0
    groove_offset: float = 0.0
    groove_spacing: float = 0.1
    groove_width: float = 0.02
    groove_color: Vector = ZERO
    emission: float = 0.0
    fresnel_strength: float = 1.0
    """Dust and scratches weaken the reflection at grazing angles."""


class Primitive(NamedTuple):
    center: Vector
    semi_axes: Vector
    rotation: FloatArray
    material: Material
    clip: Vector = ONE
    is_visible: bool = True
    """False for a primitive that appears only in reflections and shadows."""


PRIMITIVE_DTYPE = np.dtype(
    [
        ("center", "f8", 3),
        ("to_local", "f8", (3, 3)),
        ("clip", "f8", 3),
        ("bounding_radius", "f8"),
        ("min_radius", "f8"),
        ("is_clipped", "i8"),
        ("is_visible", "i8"),
        *[
            (name, "f8", 3) if kind == Vector else (name, "f8")
            for name, kind in Material.__annotations__.items()
        ],
    ]
)


def pack_primitives(primitives: list[Primitive]) -> PrimitiveArray:
    rows = [
        (
            primitive.center,
            primitive.rotation / np.array(primitive.semi_axes)[:, None],
            primitive.clip,
            max(primitive.semi_axes),
            min(axis * clip for axis, clip in zip(primitive.semi_axes, primitive.clip, strict=True)),
            primitive.clip != ONE,
            primitive.is_visible,
            *primitive.material,
        )
        for primitive in primitives
    ]
    return np.array(rows, dtype=PRIMITIVE_DTYPE)


@compile_kernel
def is_near_ray(
    primitive: np.void, origin: Vector, direction: Vector, margin_mm: float, spread: float
) -> bool:
    """Test the bounding sphere against a cone of radius `margin_mm + spread * distance`."""
    offset = subtract(read_vector(primitive["center"]), origin)
    along = max(0.0, dot(offset, direction))
    reach = float(primitive["bounding_radius"]) + margin_mm + spread * along
    return dot(offset, offset) - along * along < reach * reach


@compile_kernel
def intersect_primitive(primitive: np.void, origin: Vector, direction: Vector) -> float:
    """Return the distance along `direction` to the primitive, or NO_HIT."""
    start = transform(primitive["to_local"], subtract(origin, read_vector(primitive["center"])))
    step = transform(primitive["to_local"], direction)
    a, b = dot(step, step), dot(start, step)
    discriminant = b * b - a * (dot(start, start) - 1.0)
    if discriminant <= 0.0:
        return NO_HIT
    root = math.sqrt(discriminant)
    near, far = (-b - root) / a, (-b + root) / a
    if primitive["is_clipped"]:
        for axis in range(3):
            inverse = 1.0 / (step[axis] + 1e-12)
            middle, half_width = -start[axis] * inverse, abs(primitive["clip"][axis] * inverse)
            near, far = max(near, middle - half_width), min(far, middle + half_width)
    return near if 0.0 < near < far else NO_HIT


@compile_kernel
def find_nearest_hit(
    primitives: PrimitiveArray, indices: IndexArray, origin: Vector, direction: Vector
) -> tuple[int, float]:
    """Return the index and distance of the nearest of `indices`, or (-1, NO_HIT)."""
    nearest_index, nearest_distance = -1, NO_HIT
    for index in indices:
        if is_near_ray(primitives[index], origin, direction, 0.0, 0.0):
            distance = intersect_primitive(primitives[index], origin, direction)
            if distance < nearest_distance:
                nearest_index, nearest_distance = int(index), distance
    return nearest_index, nearest_distance


@compile_kernel
def compute_normal(primitive: np.void, local_point: Vector) -> Vector:
    normal = local_point
    if primitive["is_clipped"] and dot(local_point, local_point) < 0.999:
        ratio_x = local_point[0] / primitive["clip"][0]
        ratio_y = local_point[1] / primitive["clip"][1]
        ratio_z = local_point[2] / primitive["clip"][2]
        normal = (ratio_x**15, ratio_y**15, ratio_z**15)
    return normalize(transform_transposed(primitive["to_local"], normal))


@compile_kernel
def compute_transmission(primitive: np.void, origin: Vector, direction: Vector, softness: float) -> float:
    """Return the fraction of a light of angular radius `softness` that the primitive lets through."""
    if not is_near_ray(primitive, origin, direction, 0.0, softness):
        return 1.0
    if primitive["is_clipped"]:
        return 1.0 if intersect_primitive(primitive, origin, direction) == NO_HIT else 0.0
    start = transform(primitive["to_local"], subtract(origin, read_vector(primitive["center"])))
    step = transform(primitive["to_local"], direction)
    distance = -dot(start, step) / dot(step, step)
    if distance <= 0.0:
        return 1.0
    closest = add_scaled(start, step, distance)
    penumbra = min(0.9, softness * distance / primitive["min_radius"] + 0.03)
    return saturate(0.5 + 0.5 * (math.sqrt(dot(closest, closest)) - 1.0) / penumbra)
