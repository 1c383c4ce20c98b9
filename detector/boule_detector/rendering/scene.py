"""Random scenes: boules and jacks around the origin, among clutter."""

import math
from random import Random
from typing import NamedTuple

from boule_detector.rendering import clutter
from boule_detector.rendering.arrays import Vector
from boule_detector.rendering.materials import sample_boule_material, sample_jack_material
from boule_detector.rendering.primitives import Material, Primitive, pack_primitives
from boule_detector.rendering.sampling import sample_color, sample_log_uniform, sample_rotation
from boule_detector.rendering.shading import World
from boule_detector.rendering.surroundings import sample_ground_surface, sample_lighting
from boule_detector.rendering.textures import TextureLibrary

JACK_RADIUS_MM = 15.0
BOULE_RADIUS_RANGE_MM = (35.5, 38.0)
MAX_PLACEMENT_ATTEMPTS = 20


class SceneSettings(NamedTuple):
    boule_count: int
    jack_count: int
    extent_mm: float
    """Radius of the area in view."""
    view_azimuth: float
    view_tilt: float


class Scene(NamedTuple):
    world: World
    jacks: list[Primitive]
    boules: list[Primitive]
    distractors: list[Primitive]


def sample_position(rng: Random, radius_mm: float) -> tuple[float, float]:
    distance_mm, angle = radius_mm * math.sqrt(rng.random()), rng.uniform(0, math.tau)
    return distance_mm * math.cos(angle), distance_mm * math.sin(angle)


def sample_position_beside(rng: Random, sphere: Primitive, gap_mm: float) -> tuple[float, float]:
    distance_mm, angle = sphere.semi_axes[0] + gap_mm, rng.uniform(0, math.tau)
    return sphere.center[0] + distance_mm * math.cos(angle), sphere.center[1] + distance_mm * math.sin(angle)


def is_clear(center: Vector, radius_mm: float, spheres: list[Primitive]) -> bool:
    return all(math.dist(center, sphere.center) >= radius_mm + sphere.semi_axes[0] for sphere in spheres)


def add_sphere(
    rng: Random, spheres: list[Primitive], radius_mm: float, material: Material, extent_mm: float
) -> None:
    """Append a sphere that intersects none of `spheres`, unless no free position is found."""
    depth_mm = radius_mm * (rng.uniform(0.1, 0.7) if rng.random() < 0.12 else rng.uniform(0, 0.05))
    for _ in range(MAX_PLACEMENT_ATTEMPTS):
        if not spheres:
            x, y = sample_position(rng, extent_mm * 0.4)
        elif rng.random() < 0.3:
            x, y = sample_position_beside(rng, rng.choice(spheres), radius_mm + rng.uniform(-5, 14))
        else:
            x, y = sample_position(rng, max(extent_mm, 110))
        center = (x, y, radius_mm - depth_mm)
        if is_clear(center, radius_mm, spheres):
            spheres.append(
                Primitive(center, (radius_mm, radius_mm, radius_mm), sample_rotation(rng), material)
            )
            return


def sample_distractors(rng: Random, extent_mm: float, ground_color: Vector) -> list[Primitive]:
    """Return objects of about a jack's or a boule's size."""
    stones = [
        clutter.create_stone(
            rng, *sample_position(rng, extent_mm), sample_log_uniform(rng, 7, 30), ground_color
        )
        for _ in range(rng.choice([0, 1, 3, 12]))
    ]
    leaves = [
        clutter.create_leaf(rng, *sample_position(rng, extent_mm)) for _ in range(rng.choice([0, 0, 2, 6]))
    ]
    litter = [
        clutter.create_litter(rng, *sample_position(rng, extent_mm)) for _ in range(rng.choice([0, 0, 1, 2]))
    ]
    ring = clutter.create_ring(rng, *sample_position(rng, extent_mm + 200)) if rng.random() < 0.05 else []
    return stones + leaves + litter + ring


def sample_occluders(rng: Random, spheres: list[Primitive], ground_color: Vector) -> list[Primitive]:
    """Return gravel or grass that hides the base of each sphere."""
    kind = rng.choices(["none", "gravel", "grass"], [65, 25, 10])[0]
    grass_color = sample_color(rng, (0.15, 0.3), (0.5, 0.9), (0.35, 0.7))
    occluders = []
    for sphere in spheres if kind != "none" else []:
        for _ in range(4):
            x, y = sample_position_beside(rng, sphere, rng.uniform(-3, 20))
            if kind == "gravel":
                occluders.append(clutter.create_stone(rng, x, y, rng.uniform(4, 13), ground_color))
            else:
                occluders += clutter.create_grass_tuft(rng, x, y, grass_color)
    return occluders


def sample_people(
    rng: Random, settings: SceneSettings, spheres: list[Primitive]
) -> tuple[list[Primitive], list[Primitive]]:
    """Return the visible and the out-of-view parts of the photographer and a bystander."""
    visible: list[Primitive] = []
    hidden: list[Primitive] = []
    if rng.random() < 0.7:
        yaw, distance_mm = (
            settings.view_azimuth,
            rng.uniform(300, 650) + 1000 * math.sin(settings.view_tilt) ** 2,
        )
        x, y = -distance_mm * math.cos(yaw), -distance_mm * math.sin(yaw)
        hidden = clutter.create_legs(rng, x, y, yaw, is_visible=False) + clutter.create_upper_body(
            rng, x, y, yaw
        )
    if rng.random() < 0.45:
        azimuth = settings.view_azimuth + rng.uniform(-1.3, 1.3) * (1.0 if settings.view_tilt > 0.6 else 2.4)
        distance_mm = settings.extent_mm * rng.uniform(0.3, 1) + 170
        yaw = azimuth + math.pi + rng.gauss(0, 0.8)
        legs = clutter.create_legs(
            rng, distance_mm * math.cos(azimuth), distance_mm * math.sin(azimuth), yaw, True
        )
        if all(is_clear(part.center, 70, spheres) for part in legs):
            visible = legs
    return visible, [part for part in hidden if is_clear(part.center, 120, spheres)]


def sample_scene(rng: Random, library: TextureLibrary, settings: SceneSettings) -> Scene:
    has_border = rng.random() < 0.22
    border = (
        settings.view_azimuth + rng.uniform(-1.4, 1.4),
        settings.extent_mm * rng.uniform(0.4, 0.9) + 130,
    )
    ground = sample_ground_surface(
        rng, library, settings.view_azimuth, settings.view_tilt, border if has_border else None
    )
    sphere_extent_mm = border[1] - 130 if has_border else settings.extent_mm

    spheres: list[Primitive] = []
    radii_mm = [JACK_RADIUS_MM] * settings.jack_count
    radii_mm += [rng.uniform(*BOULE_RADIUS_RANGE_MM) for _ in range(settings.boule_count)]
    if settings.jack_count > 1:
        rng.shuffle(radii_mm)
    for radius_mm in radii_mm:
        is_jack = radius_mm == JACK_RADIUS_MM
        material = sample_jack_material(rng) if is_jack else sample_boule_material(rng, ground.mean_albedo)
        add_sphere(rng, spheres, radius_mm, material, sphere_extent_mm)

    candidates = sample_distractors(rng, max(settings.extent_mm * 1.2, 200), ground.mean_albedo)
    distractors = [
        item for item in candidates if is_clear(item.center, min(item.semi_axes[0], 80) * 0.7, spheres)
    ]
    visible_parts, hidden_parts = sample_people(rng, settings, spheres)
    distractors += visible_parts + (clutter.create_border(rng, *border) if has_border else [])
    primitives = spheres + distractors + hidden_parts + sample_occluders(rng, spheres, ground.mean_albedo)
    world = World(pack_primitives(primitives), ground, sample_lighting(rng, library, ground), library.noise)
    jacks = [sphere for sphere in spheres if sphere.semi_axes[0] == JACK_RADIUS_MM]
    boules = [sphere for sphere in spheres if sphere.semi_axes[0] != JACK_RADIUS_MM]
    return Scene(world, jacks, boules, distractors)
