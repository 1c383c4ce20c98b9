"""Primary rays, traced in blocks that each test only the primitives near them."""

import math

import numpy as np

from boule_detector.rendering.arrays import ZERO, FloatArray, IndexArray, Vector
from boule_detector.rendering.camera import Camera
from boule_detector.rendering.environment import sample_sky
from boule_detector.rendering.primitives import NO_HIT, find_nearest_hit, is_near_ray
from boule_detector.rendering.shading import World, shade_ground, shade_primitive
from boule_detector.rendering.vectors import (
    add_scaled,
    compile_kernel,
    dot,
    multiply,
    normalize,
    read_vector,
    scale,
    subtract,
    transform_transposed,
)

BLOCK_SIZE = 8
SUBPIXEL_OFFSETS = np.array([[0.375, 0.125], [0.875, 0.375], [0.625, 0.875], [0.125, 0.625]])
MAX_RADIANCE = 6.0
MIN_REFLECTED_RADIUS_MM = 12.0


@compile_kernel
def compute_ray(camera: Camera, x: float, y: float) -> Vector:
    direction = (x - camera.principal_x, y - camera.principal_y, camera.focal_length_px)
    return normalize(transform_transposed(camera.rotation, direction))


@compile_kernel
def compute_ground_distance(camera: Camera, ray: Vector) -> float:
    return camera.position[2] / -ray[2] if ray[2] < -0.01 else NO_HIT


@compile_kernel
def select_primitives(world: World, camera: Camera, ray: Vector, lists: IndexArray) -> tuple[int, int, int]:
    """Fill `lists` with the block's visible, shadow-casting and reflected primitives; return the counts."""
    spread = 0.75 * BLOCK_SIZE / camera.focal_length_px
    distance = min(compute_ground_distance(camera, ray), 1e5)
    point = add_scaled(camera.position, ray, distance)
    margin_mm = spread * distance / max(0.05, -ray[2])
    visible_count, shadow_count, reflected_count = 0, 0, 0
    for index in range(len(world.primitives)):
        primitive = world.primitives[index]
        is_visible = primitive["is_visible"] and is_near_ray(primitive, camera.position, ray, 0.0, spread)
        if is_visible:
            lists[0, visible_count] = index
            visible_count += 1
        offset = subtract(read_vector(primitive["center"]), point)
        separation = math.sqrt(dot(offset, offset)) - margin_mm
        casts_shadow = separation < 5.5 * primitive["min_radius"]
        for light_index in range(len(world.lighting.light_directions)):
            light = read_vector(world.lighting.light_directions[light_index])
            casts_shadow = casts_shadow or is_near_ray(
                primitive, point, light, margin_mm, world.lighting.softness
            )
        if casts_shadow:
            lists[1, shadow_count] = index
            shadow_count += 1
        is_large = primitive["min_radius"] > MIN_REFLECTED_RADIUS_MM
        if is_large and (is_visible or casts_shadow or separation < 5.0 * primitive["bounding_radius"]):
            lists[2, reflected_count] = index
            reflected_count += 1
    return visible_count, shadow_count, reflected_count


@compile_kernel
def encode_gamma(radiance: Vector) -> Vector:
    """Samples are averaged after gamma encoding, as they are when the app reduces a photo."""
    red, green, blue = scale(radiance, min(1.0, MAX_RADIANCE / (max(radiance) + 1e-6)))
    return (math.sqrt(max(red, 0.0)), math.sqrt(max(green, 0.0)), math.sqrt(max(blue, 0.0)))


@compile_kernel
def trace_pixel(
    world: World, camera: Camera, lists: tuple[IndexArray, IndexArray, IndexArray], column: int, row: int
) -> Vector:
    """Return the pixel's radiance. The ground is filtered by its mip chain, so it is shaded once a pixel."""
    visible, shadow_casters, reflected = lists
    center_ray = compute_ray(camera, column + 0.5, row + 0.5)
    total, hit_count = ZERO, 0
    radiance, shaded_index = ZERO, -1
    if len(visible) > 0:
        for sample in range(4):
            ray = compute_ray(camera, column + SUBPIXEL_OFFSETS[sample, 0], row + SUBPIXEL_OFFSETS[sample, 1])
            index, distance = find_nearest_hit(world.primitives, visible, camera.position, ray)
            if distance < compute_ground_distance(camera, ray):
                # Coverage takes four samples; shading, which costs more, is shared between two.
                if sample % 2 == 0 or index != shaded_index:
                    point, footprint_mm = (
                        add_scaled(camera.position, ray, distance),
                        distance / camera.focal_length_px,
                    )
                    seed = sample // 2 + 2 * ((column * 3 + row * 5 + (column * row) // 3) % 16)
                    radiance = shade_primitive(
                        world, reflected, index, point, scale(ray, -1.0), footprint_mm, seed
                    )
                    shaded_index = index
                total = add_scaled(total, encode_gamma(radiance), 0.25)
                hit_count += 1
    if hit_count == 4:
        return multiply(total, total)
    distance = compute_ground_distance(camera, center_ray)
    if distance == NO_HIT:
        background = sample_sky(world.lighting, center_ray, 0)
    else:
        footprint_mm = distance / camera.focal_length_px
        background = shade_ground(
            world, shadow_casters, add_scaled(camera.position, center_ray, distance), footprint_mm
        )
    total = add_scaled(total, encode_gamma(background), 1.0 - 0.25 * hit_count)
    return multiply(total, total)


@compile_kernel
def trace_blocks(world: World, camera: Camera, lists: IndexArray, image: FloatArray) -> None:
    height, width = image.shape[0], image.shape[1]
    for top in range(0, height, BLOCK_SIZE):
        for left in range(0, width, BLOCK_SIZE):
            ray = compute_ray(camera, left + BLOCK_SIZE / 2, top + BLOCK_SIZE / 2)
            visible_count, shadow_count, reflected_count = select_primitives(world, camera, ray, lists)
            block_lists = (lists[0, :visible_count], lists[1, :shadow_count], lists[2, :reflected_count])
            for row in range(top, min(top + BLOCK_SIZE, height)):
                for column in range(left, min(left + BLOCK_SIZE, width)):
                    radiance = trace_pixel(world, camera, block_lists, column, row)
                    for channel in range(3):
                        image[row, column, channel] = radiance[channel]


def trace_image(world: World, camera: Camera, width: int, height: int) -> FloatArray:
    """Return linear RGB radiance of shape (height, width, 3)."""
    image = np.empty((height, width, 3), np.float32)
    trace_blocks(world, camera, np.empty((3, len(world.primitives)), np.int32), image)
    return image
