"""Procedural gravel, pebbles and grass, with their height maps."""

import math
from random import Random
from typing import Literal

import cv2
import numpy as np

from boule_detector.rendering.arrays import ByteArray, FloatArray, IndexArray
from boule_detector.rendering.filters import blur_image, generate_noise
from boule_detector.rendering.sampling import sample_color, sample_log_uniform

GroundKind = Literal["gravel", "pebbles", "grass"]
BLADE_COUNT = 25_000


def sample_outline(rng: Random, kind: GroundKind, radius_px: float, size_px: int) -> IndexArray:
    """Return the corners of a convex stone or blade at a random position in a square of `size_px`."""
    corner_count = 12 if kind == "pebbles" else 7
    corners = (
        np.array([index + rng.uniform(-0.45, 0.45) for index in range(corner_count)])
        * math.tau
        / corner_count
    )
    stretch = sample_log_uniform(rng, 0.05, 0.3) if kind == "grass" else rng.uniform(0.55, 1)
    outline = (np.cos(corners) + 1j * stretch * np.sin(corners)) * radius_px * (3 if kind == "grass" else 1)
    outline *= 1 + 0.07 * np.cos(3 * corners + rng.uniform(0, math.tau))
    outline = outline * np.exp(1j * rng.uniform(0, math.tau)) + complex(rng.random(), rng.random()) * size_px
    return np.column_stack([outline.real, outline.imag]).astype(np.int32)


def draw_twigs(rng: Random, color: FloatArray) -> None:
    for _ in range(rng.choice([0, 0, 300])):
        start = (rng.randrange(len(color)), rng.randrange(len(color)))
        end = (start[0] + rng.randint(-70, 70), start[1] + rng.randint(-70, 70))
        twig_color = np.sqrt(sample_color(rng, (0.04, 0.14), (0.3, 0.7), (0.3, 0.9)))
        cv2.line(color, start, end, twig_color, rng.randint(1, 6))


def generate_ground(rng: Random, kind: GroundKind, size_px: int) -> tuple[ByteArray, FloatArray]:
    """Stack random stones or blades; return the gamma-2 colour and the height."""
    is_grass = kind == "grass"
    hue = rng.uniform(0.2, 0.3) if is_grass else rng.uniform(0.05, 0.14)
    saturation = rng.uniform(0.6, 0.9) if is_grass else rng.uniform(0.03, 0.35)
    variety = rng.uniform(0.05, 0.3)
    stone_px = rng.uniform(11, 20) if kind == "pebbles" else rng.uniform(5, 15)
    count = (
        BLADE_COUNT
        if is_grass
        else int(rng.choice([0.03, 0.1, 0.3, 0.8, 1.2, 1.2]) * (size_px / stone_px) ** 2)
    )
    soil = np.sqrt(sample_color(rng, (hue, hue), (saturation, saturation), (0.3, 0.65)))
    color = np.full((size_px, size_px, 3), soil, np.float32)
    height = np.zeros((size_px, size_px), np.float32)
    for index in range(count):
        relative_radius = min(3.0, rng.lognormvariate(-0.3, 0.45))
        outline = sample_outline(rng, kind, stone_px * relative_radius, size_px)
        hues, saturations = (
            (hue - 0.03, hue + 0.03),
            (max(0, saturation - variety), min(1, saturation + variety / 2)),
        )
        if not is_grass and rng.random() < variety:
            hues, saturations = (0.55, 1.05), (0.0, 0.25)
        cv2.fillConvexPoly(
            color, outline, np.sqrt(sample_color(rng, hues, saturations, (0.65 - variety, 0.7 + variety)))
        )
        cv2.fillConvexPoly(height, outline, 0.3 + index / count * relative_radius)
    draw_twigs(rng, color)
    occlusion = np.clip(1 + rng.uniform(0.5, 2.5) * (height - blur_image(height, stone_px / 2)), 0.15, 1.05)
    grain = generate_noise(rng.getrandbits(32), size_px, rng.uniform(0.4, 1.0))
    color = blur_image(color * (occlusion * (1 + rng.uniform(0.05, 0.13) * grain))[..., None], 0.6)
    rounded_height = blur_image(height, stone_px * rng.uniform(0.12, 0.3))
    return np.clip(color * 255, 0, 255).astype(np.uint8), rounded_height + 0.03 * grain
