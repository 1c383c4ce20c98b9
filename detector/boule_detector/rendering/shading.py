"""Radiance of ground and primitive surfaces: direct lights, sky, ground bounce and glossy reflections."""

import math
from typing import NamedTuple

import numpy as np

from boule_detector.rendering.arrays import ONE, ZERO, FloatArray, IndexArray, Vector
from boule_detector.rendering.environment import (
    Ground,
    Lighting,
    sample_canopy,
    sample_ground,
    sample_noise,
    sample_sky,
)
from boule_detector.rendering.primitives import (
    PrimitiveArray,
    compute_normal,
    compute_transmission,
    find_nearest_hit,
)
from boule_detector.rendering.vectors import (
    add,
    add_scaled,
    compile_kernel,
    dot,
    mix,
    multiply,
    normalize,
    read_vector,
    saturate,
    scale,
    subtract,
    transform,
)

JITTER_COUNT = 64
_JITTER_HALF = np.random.default_rng(0).normal(size=(JITTER_COUNT // 2, 1, 3))
# Antithetic pairs halve the variance of a glossy reflection.
REFLECTION_JITTER = np.concatenate([_JITTER_HALF, -_JITTER_HALF], axis=1).reshape(JITTER_COUNT, 3)


class World(NamedTuple):
    primitives: PrimitiveArray
    ground: Ground
    lighting: Lighting
    noise: FloatArray


@compile_kernel
def compute_visibility(world: World, occluders: IndexArray, point: Vector, light: Vector) -> float:
    visibility = sample_canopy(world.lighting, world.noise, point, light)
    for index in occluders:
        visibility *= compute_transmission(world.primitives[index], point, light, world.lighting.softness)
    return visibility


@compile_kernel
def compute_ambient_visibility(world: World, occluders: IndexArray, point: Vector, normal: Vector) -> float:
    """Return the unoccluded fraction of the hemisphere, treating occluders as inscribed spheres."""
    visibility = 1.0
    for index in occluders:
        offset = subtract(read_vector(world.primitives[index]["center"]), point)
        squared_radius, squared_distance = world.primitives[index]["min_radius"] ** 2, dot(offset, offset)
        if squared_distance < 30.0 * squared_radius:
            cosine = max(0.0, dot(offset, normal)) / math.sqrt(squared_distance)
            visibility *= 1.0 - world.lighting.occlusion_strength * saturate(
                cosine * squared_radius / squared_distance
            )
    return visibility


@compile_kernel
def shade_ground(world: World, occluders: IndexArray, point: Vector, footprint_mm: float) -> Vector:
    lighting = world.lighting
    main_light = read_vector(lighting.light_directions[0])
    albedo, relief = sample_ground(world.ground, world.noise, point, footprint_mm, main_light)
    ambient = compute_ambient_visibility(world, occluders, point, (0.0, 0.0, 1.0))
    irradiance = scale(lighting.sky_color, ambient * (0.8 + 0.2 * relief))
    for index in range(len(lighting.light_directions)):
        light = read_vector(lighting.light_directions[index])
        intensity = light[2] * relief * compute_visibility(world, occluders, point, light)
        irradiance = add_scaled(irradiance, read_vector(lighting.light_colors[index]), intensity)
    return multiply(albedo, irradiance)


@compile_kernel
def trace_reflection(
    world: World, occluders: IndexArray, point: Vector, ray: Vector, roughness: float
) -> Vector:
    index, distance = find_nearest_hit(world.primitives, occluders, point, ray)
    ground_distance = point[2] / -ray[2] if ray[2] < -1e-3 else 1e8
    if distance < ground_distance:
        primitive = world.primitives[index]
        albedo = add_scaled(read_vector(primitive["diffuse"]), read_vector(primitive["specular"]), 0.6)
        return multiply(albedo, add_scaled(world.lighting.ground_radiance, world.lighting.sky_color, 0.4))
    if ground_distance < 1e8:
        footprint_mm = 1.0 + ground_distance * (0.04 + roughness)
        return shade_ground(world, occluders, add_scaled(point, ray, ground_distance), footprint_mm)
    return sample_sky(
        world.lighting, ray, int(roughness > 0.04) + int(roughness > 0.12) + int(roughness > 0.3)
    )


@compile_kernel
def compute_groove_coverage(primitive: np.void, local_point: Vector, footprint: float) -> float:
    coverage = 0.0
    for axis in range(int(primitive["groove_axis_count"])):
        position = (abs(local_point[axis]) - primitive["groove_offset"]) / primitive["groove_spacing"]
        nearest = min(max(math.floor(position + 0.5), 0.0), primitive["groove_count"] - 1.0)
        distance = abs(position - nearest) * primitive["groove_spacing"]
        edge = saturate(0.5 + (primitive["groove_width"] - distance) / footprint)
        coverage = max(coverage, edge * saturate(2.0 * primitive["groove_width"] / footprint))
    return coverage


@compile_kernel
def compute_surface(
    world: World, index: int, point: Vector, footprint_mm: float
) -> tuple[Vector, Vector, Vector, float]:
    """Return the normal, diffuse colour, specular colour and roughness after stains and grooves."""
    primitive = world.primitives[index]
    local = transform(primitive["to_local"], subtract(point, read_vector(primitive["center"])))
    u, v = local[0] + 0.6 * local[2] * local[1] + index * 1.7, local[1] + 0.6 * abs(local[2]) + index * 2.9
    frequency = primitive["stain_frequency"]
    stain_noise = sample_noise(world.noise, u * frequency, v * frequency)
    grain = sample_noise(world.noise, u * 170.0, v * 170.0)
    cross_grain = sample_noise(world.noise, v * 150.0, u * 150.0)
    perturbation = (grain, cross_grain, 0.5 * (grain - cross_grain))
    normal = normalize(add_scaled(compute_normal(primitive, local), perturbation, primitive["bump"]))
    stain = saturate(
        (stain_noise * 0.22 + primitive["stain_coverage"] - 0.5) * primitive["stain_sharpness"] + 0.5
    )
    stain *= saturate(primitive["stain_coverage"] * 20.0)
    groove = compute_groove_coverage(primitive, local, 0.6 * footprint_mm / primitive["min_radius"])
    diffuse = mix(read_vector(primitive["diffuse"]), read_vector(primitive["stain_color"]), stain)
    diffuse = mix(diffuse, read_vector(primitive["groove_color"]), groove)
    brightness = max(0.1, 1.0 + primitive["mottling"] * (grain + stain_noise))
    specular = scale(read_vector(primitive["specular"]), (1.0 - stain) * (1.0 - 0.9 * groove) * brightness)
    return normal, scale(diffuse, brightness), specular, primitive["roughness"] * (1.0 + 0.5 * stain)


@compile_kernel
def compute_highlight(normal: Vector, view: Vector, light: Vector, roughness: float) -> float:
    """Return the GGX lobe times pi and the cosine of incidence."""
    cosine = max(0.0, dot(normal, normalize(add(view, light))))
    variance = roughness * roughness + 0.001
    distribution = variance / (cosine * cosine * (variance - 1.0) + 1.0) ** 2
    incidence, exitance = dot(normal, light), max(0.02, dot(normal, view))
    masking = (incidence + 0.5 * roughness * (1.0 - incidence)) * (
        exitance + 0.5 * roughness * (1.0 - exitance)
    )
    return distribution * incidence / (4.0 * masking)


@compile_kernel
def shade_primitive(
    world: World,
    occluders: IndexArray,
    index: int,
    point: Vector,
    view: Vector,
    footprint_mm: float,
    seed: int,
) -> Vector:
    lighting, primitive = world.lighting, world.primitives[index]
    normal, diffuse, specular, roughness = compute_surface(world, index, point, footprint_mm)
    point = add_scaled(point, normal, 0.3)
    sky_weight = 0.5 + 0.5 * normal[2]
    upper_normal = normalize((normal[0], normal[1], max(0.0, normal[2]) + 0.5))
    bounce = scale(lighting.ground_radiance, 0.85 + 0.6 * min(0.0, normal[2]))
    irradiance = mix(bounce, sample_sky(lighting, upper_normal, 3), sky_weight)
    irradiance = scale(irradiance, compute_ambient_visibility(world, occluders, point, normal))
    irradiance = add_scaled(irradiance, lighting.ground_radiance, primitive["emission"])
    highlight = ZERO
    for light_index in range(len(lighting.light_directions)):
        light = read_vector(lighting.light_directions[light_index])
        if dot(normal, light) > 0.0:
            color = scale(
                read_vector(lighting.light_colors[light_index]),
                compute_visibility(world, occluders, point, light),
            )
            irradiance = add_scaled(irradiance, color, dot(normal, light))
            highlight = add_scaled(
                highlight,
                color,
                compute_highlight(normal, view, light, max(roughness, 0.8 * lighting.softness)),
            )
    radiance = add(multiply(diffuse, irradiance), multiply(specular, highlight))
    if primitive["roughness"] >= 0.6:
        return radiance

    cosine = max(0.0, dot(normal, view))
    mirror = add_scaled(scale(view, -1.0), normal, 2.0 * cosine)
    ray_count = 1 if roughness < 0.06 else 2
    reflection = ZERO
    for ray_index in range(ray_count):
        jitter = read_vector(REFLECTION_JITTER[(2 * seed + ray_index) % JITTER_COUNT])
        ray = normalize(add_scaled(mirror, jitter, 1.3 * roughness))
        ray = add_scaled(ray, normal, -2.0 * min(0.0, dot(ray, normal)))
        reflection = add_scaled(
            reflection, trace_reflection(world, occluders, point, ray, roughness), 1.0 / ray_count
        )
    grazing_weight = (1.0 - cosine) ** 5 * saturate(1.0 - 2.0 * roughness) * primitive["fresnel_strength"]
    fresnel = mix(specular, ONE, grazing_weight)
    return add(radiance, multiply(fresnel, reflection))
