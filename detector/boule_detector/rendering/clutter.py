"""Everything on a pitch that is neither a boule nor a jack."""

import math
from random import Random

from boule_detector.rendering.arrays import ONE, Vector
from boule_detector.rendering.materials import sample_clutter_material, sample_stone_material
from boule_detector.rendering.primitives import Material, Primitive
from boule_detector.rendering.sampling import (
    compute_rotation,
    sample_color,
    sample_log_uniform,
    sample_rotation,
)

BOX_CLIP = (0.57, 0.57, 0.57)
RING_SEGMENT_COUNT = 24


def create_stone(rng: Random, x: float, y: float, size_mm: float, ground_color: Vector) -> Primitive:
    semi_axes = (size_mm, size_mm * rng.uniform(0.55, 0.92), size_mm * rng.uniform(0.35, 0.75))
    clip = (
        (rng.uniform(0.55, 0.9), rng.uniform(0.55, 0.9), rng.uniform(0.55, 0.9))
        if rng.random() < 0.75
        else ONE
    )
    rotation = compute_rotation(rng.uniform(0, math.tau), rng.gauss(0, 0.4), rng.gauss(0, 0.5))
    center = (x, y, semi_axes[2] * rng.uniform(0, 0.7))
    return Primitive(center, semi_axes, rotation, sample_stone_material(rng, ground_color), clip)


def create_leaf(rng: Random, x: float, y: float) -> Primitive:
    size_mm = sample_log_uniform(rng, 10, 50)
    color = sample_color(rng, (0.03, 0.3), (0.45, 0.95), (0.3, 0.95))
    material = Material(color, mottling=rng.uniform(0, 0.2), bump=rng.choice([0.0, rng.uniform(0, 0.3)]))
    rotation = compute_rotation(rng.uniform(0, math.tau), rng.gauss(0, 0.15), rng.gauss(0, 0.3))
    return Primitive((x, y, 3.0), (size_mm, size_mm * rng.uniform(0.2, 0.7), 1.5), rotation, material)


def create_grass_tuft(rng: Random, x: float, y: float, color: Vector) -> list[Primitive]:
    blades = []
    for _ in range(rng.randint(2, 6)):
        length_mm = rng.uniform(10, 32)
        rotation = compute_rotation(rng.uniform(0, math.tau), rng.uniform(0.3, 1.5), rng.uniform(0, math.tau))
        material = Material(color, mottling=0.2, emission=rng.uniform(0, 2))
        center = (x + rng.gauss(0, 8), y + rng.gauss(0, 8), length_mm * 0.3)
        blades.append(Primitive(center, (length_mm, rng.uniform(1, 3), 0.6), rotation, material))
    return blades


def create_litter(rng: Random, x: float, y: float) -> Primitive:
    """Return a bottle cap, a stick or tape, or a box."""
    material, rotation = sample_clutter_material(rng), compute_rotation(rng.uniform(0, math.tau))
    kind = rng.choice(["cap", "stick", "box"])
    if kind == "cap":
        radius_mm = sample_log_uniform(rng, 12, 40)
        material = material._replace(groove_axis_count=0, mottling=0.1)
        return Primitive((x, y, 2.0), (radius_mm, radius_mm, 40.0), rotation, material, (1.0, 1.0, 0.1))
    if kind == "stick":
        semi_axes = (sample_log_uniform(rng, 30, 500), sample_log_uniform(rng, 3, 20), 5.0)
        return Primitive((x, y, 2.0), semi_axes, rotation, material, BOX_CLIP)
    semi_axes = (
        sample_log_uniform(rng, 15, 130),
        sample_log_uniform(rng, 15, 80),
        sample_log_uniform(rng, 10, 40),
    )
    return Primitive((x, y, semi_axes[2] / 2), semi_axes, rotation, material, BOX_CLIP)


def create_ring(rng: Random, x: float, y: float) -> list[Primitive]:
    """Return a throwing circle, a hose or a coiled tape, as a chain of flat boxes."""
    radius_mm, material = rng.uniform(100, 270), sample_clutter_material(rng)
    semi_axes = (rng.uniform(10, 35), radius_mm * 0.27, 5.0)
    angles = [index * math.tau / RING_SEGMENT_COUNT for index in range(RING_SEGMENT_COUNT)]
    centers = [(x + radius_mm * math.cos(angle), y + radius_mm * math.sin(angle), 2.0) for angle in angles]
    return [
        Primitive(center, semi_axes, compute_rotation(angle), material, BOX_CLIP)
        for angle, center in zip(angles, centers, strict=True)
    ]


def create_legs(rng: Random, x: float, y: float, yaw: float, is_visible: bool) -> list[Primitive]:
    """Return two shoes and two legs of a person standing at (x, y) and facing `yaw`."""
    shoe_material, leg_material = sample_clutter_material(rng), sample_clutter_material(rng)
    stance_mm, primitives = rng.uniform(70, 170), []
    for side in (-stance_mm, stance_mm):
        foot_x, foot_y = x - side * math.sin(yaw), y + side * math.cos(yaw)
        shoe_yaw = yaw + rng.gauss(0, 0.25)
        shoe_axes = (rng.uniform(115, 150), rng.uniform(42, 55), rng.uniform(35, 55))
        forward_x, forward_y = math.cos(shoe_yaw), math.sin(shoe_yaw)
        shoe_center = (foot_x + 70 * forward_x, foot_y + 70 * forward_y, 25.0)
        rotation, leg_mm = compute_rotation(shoe_yaw), rng.uniform(50, 75)
        primitives += [
            Primitive(shoe_center, shoe_axes, rotation, shoe_material, ONE, is_visible),
            Primitive(
                (foot_x, foot_y, 520.0),
                (leg_mm, leg_mm, 700.0),
                rotation,
                leg_material,
                (1.0, 1.0, 0.66),
                is_visible,
            ),
        ]
        if is_visible and rng.random() < 0.3:
            toe_center = (foot_x + 150 * forward_x, foot_y + 150 * forward_y, 20.0)
            primitives.append(
                Primitive(toe_center, (65.0, 43.0, 30.0), rotation, sample_clutter_material(rng))
            )
    return primitives


def create_upper_body(rng: Random, x: float, y: float, yaw: float) -> list[Primitive]:
    """Return the photographer's torso and arms, which only cast shadows and appear in reflections."""
    material = Material(sample_color(rng, (0, 1), (0, 0.7), (0.05, 0.5)))
    arms_center = (x + 300 * math.cos(yaw), y + 300 * math.sin(yaw), 1350.0)
    return [
        Primitive((x, y, 1250.0), (140.0, 230.0, 480.0), compute_rotation(yaw), material, is_visible=False),
        Primitive(arms_center, (330.0, 90.0, 50.0), compute_rotation(yaw), material, is_visible=False),
    ]


def create_border(rng: Random, azimuth: float, distance_mm: float) -> list[Primitive]:
    """Return a kerb or plank at `distance_mm` toward `azimuth`, with objects behind it."""
    cosine, sine = math.cos(azimuth), math.sin(azimuth)
    color = sample_color(rng, (0.05, 0.14), (0, 0.6), (0.3, 0.9))
    material = Material(color, mottling=rng.uniform(0.03, 0.2), bump=rng.uniform(0, 0.1))
    semi_axes = (rng.uniform(30, 110), 4000.0, rng.uniform(40, 160))
    center = (distance_mm * cosine, distance_mm * sine, 0.0)
    primitives = [Primitive(center, semi_axes, compute_rotation(azimuth), material, BOX_CLIP)]
    for _ in range(rng.randint(0, 10)):
        behind_mm, along_mm = distance_mm + rng.uniform(200, 600), rng.uniform(-700, 700)
        center = (
            behind_mm * cosine - along_mm * sine,
            behind_mm * sine + along_mm * cosine,
            rng.uniform(0, 100),
        )
        semi_axes = (rng.uniform(80, 300), sample_log_uniform(rng, 10, 150), sample_log_uniform(rng, 10, 60))
        clip = rng.choice([BOX_CLIP, (0.6, 1.0, 1.0)])
        primitives.append(
            Primitive(center, semi_axes, sample_rotation(rng), sample_clutter_material(rng), clip)
        )
    return primitives
