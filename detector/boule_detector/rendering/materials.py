"""Random finishes of boules, jacks and clutter."""

from random import Random

from boule_detector.rendering.arrays import ZERO, Vector
from boule_detector.rendering.primitives import Material
from boule_detector.rendering.sampling import sample_color, sample_log_uniform, sample_tint

BOULE_FINISH_WEIGHTS = {
    "chrome": 34,
    "satin": 31,
    "dark": 13,
    "rusty": 8,
    "matte": 8,
    "brass": 2,
    "painted": 4,
}
JACK_FINISH_WEIGHTS = {"vivid": 50, "yellow": 10, "faded": 12, "white": 13, "wood": 12, "black": 3}


def choose_finish(rng: Random, weights: dict[str, int]) -> str:
    return rng.choices(list(weights), list(weights.values()))[0]


def sample_rust_color(rng: Random) -> Vector:
    return sample_color(rng, (0.03, 0.09), (0.25, 0.65), (0.18, 0.5))


def sample_boule_finish(rng: Random) -> Material:
    finish = choose_finish(rng, BOULE_FINISH_WEIGHTS)
    if finish == "chrome":
        return Material(
            ZERO, sample_tint(rng, rng.uniform(0.5, 0.92), 0.03), sample_log_uniform(rng, 0.008, 0.12)
        )
    if finish == "satin":
        diffuse = sample_tint(rng, rng.uniform(0, 0.08), 0.05)
        return Material(diffuse, sample_tint(rng, rng.uniform(0.18, 0.7), 0.06), rng.uniform(0.12, 0.45))
    if finish == "dark":
        diffuse = sample_tint(rng, rng.uniform(0.003, 0.04), 0.1)
        return Material(
            diffuse, sample_tint(rng, sample_log_uniform(rng, 0.03, 0.2), 0.1), rng.uniform(0.12, 0.5)
        )
    if finish == "rusty":
        specular = sample_color(rng, (0.03, 0.1), (0.05, 0.35), (0.25, 0.7))
        return Material(
            sample_color(rng, (0.03, 0.09), (0.2, 0.6), (0.1, 0.4)), specular, rng.uniform(0.2, 0.5)
        )
    if finish == "matte":
        diffuse = sample_tint(rng, sample_log_uniform(rng, 0.03, 0.3), 0.07)
        return Material(diffuse, sample_tint(rng, rng.uniform(0.03, 0.2), 0.05), rng.uniform(0.35, 0.58))
    if finish == "brass":
        return Material(
            ZERO, sample_color(rng, (0.07, 0.14), (0.2, 0.55), (0.6, 0.95)), rng.uniform(0.03, 0.35)
        )
    paint = sample_color(rng, (0.55, 0.65) if rng.random() < 0.4 else (0, 1), (0.4, 0.95), (0.3, 0.8))
    if rng.random() < 0.4:
        return Material(ZERO, paint, rng.uniform(0.1, 0.4))
    return Material(paint, roughness=rng.uniform(0.1, 0.5))


def sample_boule_material(rng: Random, dust_color: Vector) -> Material:
    material = sample_boule_finish(rng)._replace(fresnel_strength=rng.choice([0.0, rng.random()]))
    is_worn = rng.random() < (0.35 if material.roughness < 0.12 else 0.75)
    if is_worn:
        material = material._replace(mottling=rng.uniform(0, 0.16), bump=sample_log_uniform(rng, 0.004, 0.06))
    if is_worn and rng.random() < 0.65:
        material = material._replace(
            stain_color=dust_color if rng.random() < 0.65 else sample_rust_color(rng),
            stain_coverage=rng.uniform(0.02, 0.45),
            stain_sharpness=sample_log_uniform(rng, 0.8, 4),
            stain_frequency=sample_log_uniform(rng, 8, 120),
        )
    if rng.random() < 0.25:
        return material
    spacing = rng.uniform(0.06, 0.2)
    paint = sample_color(rng, (0, 1), (0, 1), (0.5, 0.9))
    return material._replace(
        groove_axis_count=rng.choice([1, 2, 2, 3, 3]),
        groove_count=rng.choice([1, 1, 1, 2, 2, 3, 4, 8]),
        groove_offset=rng.choice([0.0, spacing / 2, spacing / 2, rng.uniform(0.2, 0.8)]),
        groove_spacing=spacing,
        groove_width=rng.uniform(0.006, 0.026),
        groove_color=rng.choices([ZERO, dust_color, paint], [6, 3, 1])[0],
    )


def sample_jack_material(rng: Random) -> Material:
    wood = sample_color(rng, (0.05, 0.13), (0.2, 0.65), (0.4, 0.95))
    color = {
        "vivid": sample_color(rng, (-0.1, 0.1) if rng.random() < 0.4 else (0, 1), (0.65, 1), (0.45, 1)),
        "yellow": sample_color(rng, (0.13, 0.2), (0.6, 1), (0.8, 1)),
        "faded": sample_color(rng, (-0.1, 0.05) if rng.random() < 0.5 else (0, 1), (0.3, 0.65), (0.45, 0.95)),
        "white": sample_color(rng, (0.05, 0.2), (0, 0.15), (0.8, 1)),
        "wood": wood,
        "black": sample_color(rng, (0, 1), (0, 0.6), (0.05, 0.2)),
    }[choose_finish(rng, JACK_FINISH_WEIGHTS)]
    material = Material(
        color,
        roughness=rng.uniform(0.1, 0.9),
        mottling=rng.choice([0.0, rng.uniform(0, 0.1)]),
        bump=rng.choice([0.0, rng.uniform(0, 0.04)]),
        emission=rng.choice([0.0, 0.0, rng.uniform(0, 2.5)]),
    )
    if rng.random() < 0.65:
        return material
    return material._replace(
        stain_color=wood if rng.random() < 0.5 else sample_color(rng, (0, 1), (0, 0.8), (0.1, 0.9)),
        stain_coverage=rng.uniform(0.05, 0.42),
        stain_sharpness=sample_log_uniform(rng, 1.5, 20),
        stain_frequency=sample_log_uniform(rng, 6, 60),
    )


def sample_stone_material(rng: Random, ground_color: Vector) -> Material:
    level = sample_log_uniform(rng, 0.5, 2.5)
    like_ground = (
        min(0.8, ground_color[0] * level),
        min(0.8, ground_color[1] * level),
        min(0.8, ground_color[2] * level),
    )
    color = like_ground if rng.random() < 0.6 else sample_color(rng, (0.02, 0.15), (0, 0.4), (0.25, 0.95))
    return Material(color, mottling=rng.uniform(0.03, 0.2), bump=rng.uniform(0.03, 0.25))


def sample_clutter_material(rng: Random) -> Material:
    saturation = (0.0, 0.25) if rng.random() < 0.6 else (0.3, 1.0)
    if rng.random() < 0.35:
        return Material(sample_color(rng, (0, 1), saturation, (0.05, 1.0)), roughness=rng.uniform(0.15, 0.9))
    return Material(
        sample_color(rng, (0, 1), saturation, rng.choice([(0.05, 0.3), (0.1, 1.0)])),
        roughness=rng.choice([0.6, 0.6, rng.uniform(0.1, 0.5)]),
        stain_color=sample_color(rng, (0, 1), (0, 0.5), (0.05, 1)),
        stain_coverage=rng.choice([0.0, rng.uniform(0.1, 0.5)]),
        stain_sharpness=sample_log_uniform(rng, 2, 30),
        stain_frequency=sample_log_uniform(rng, 4, 50),
        mottling=rng.uniform(0, 0.15),
        bump=rng.choice([0.0, rng.uniform(0, 0.2)]),
        groove_axis_count=rng.choice([0, 0, 0, 1, 2]),
        groove_count=rng.randint(1, 6),
        groove_spacing=rng.uniform(0.08, 0.3),
        groove_width=rng.uniform(0.01, 0.05),
        groove_color=sample_tint(rng, rng.uniform(0, 0.8), 0.1),
    )
