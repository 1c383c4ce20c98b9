"""Random distributions shared by the scene generators."""

import colorsys
import math
from random import Random

import numpy as np

from boule_detector.rendering.arrays import FloatArray, Vector


def sample_log_uniform(rng: Random, low: float, high: float) -> float:
    return math.exp(rng.uniform(math.log(low), math.log(high)))


def sample_color(
    rng: Random, hue: tuple[float, float], saturation: tuple[float, float], value: tuple[float, float]
) -> Vector:
    """Return a linear RGB colour from ranges of gamma-encoded HSV components."""
    red, green, blue = colorsys.hsv_to_rgb(
        rng.uniform(*hue) % 1, rng.uniform(*saturation), rng.uniform(*value)
    )
    return (red**2.2, green**2.2, blue**2.2)


def sample_tint(rng: Random, level: float, deviation: float) -> Vector:
    """Return a grey of intensity `level`, shifted mostly along the warm-cool axis."""
    warmth = rng.gauss(0, deviation)
    return (
        level * math.exp(warmth),
        level * math.exp(rng.gauss(0, deviation / 4)),
        level * math.exp(-warmth),
    )


def compute_direction(azimuth: float, elevation: float) -> Vector:
    return (
        math.cos(azimuth) * math.cos(elevation),
        math.sin(azimuth) * math.cos(elevation),
        math.sin(elevation),
    )


def compute_rotation(yaw: float, pitch: float = 0.0, roll: float = 0.0) -> FloatArray:
    """Return the matrix whose rows are the rotated x, y and z axes; angles are in radians."""
    x_axis = compute_direction(yaw, pitch)
    side = compute_direction(yaw + math.pi / 2, 0.0)
    up = compute_direction(yaw, pitch + math.pi / 2)
    cosine, sine = math.cos(roll), math.sin(roll)
    y_axis = [cosine * a + sine * b for a, b in zip(side, up, strict=True)]
    z_axis = [cosine * b - sine * a for a, b in zip(side, up, strict=True)]
    return np.array([x_axis, y_axis, z_axis])


def sample_rotation(rng: Random) -> FloatArray:
    return compute_rotation(rng.uniform(0, math.tau), math.asin(rng.uniform(-1, 1)), rng.uniform(0, math.tau))
