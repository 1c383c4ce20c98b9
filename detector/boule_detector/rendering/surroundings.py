"""Random grounds and lighting."""

import math
from random import Random

import numpy as np

from boule_detector.rendering.arrays import ByteArray, FloatArray, to_vector
from boule_detector.rendering.environment import Ground, GroundLayer, Lighting
from boule_detector.rendering.sampling import compute_direction, sample_color, sample_log_uniform, sample_tint
from boule_detector.rendering.textures import TEXTURE_SIZE, TextureLibrary

NO_CANOPY_BIAS = 10.0


def create_layer(
    rng: Random, texture: ByteArray, mm_per_texel: float, view_azimuth: float, view_tilt: float
) -> tuple[GroundLayer, FloatArray]:
    """Return a layer with a random orientation, colour and contrast, and its mean albedo."""
    # Stones have height, so an oblique view foreshortens them less than it does a flat texture.
    compression = math.pow(math.cos(view_tilt), rng.uniform(0.3, 0.8))
    along = np.array([math.cos(view_azimuth), math.sin(view_azimuth)]) * compression / mm_per_texel
    across = np.array([-math.sin(view_azimuth), math.cos(view_azimuth)]) / mm_per_texel
    angle = rng.uniform(0, math.tau)
    u_axis = np.append(math.cos(angle) * along + math.sin(angle) * across, rng.uniform(0, TEXTURE_SIZE))
    v_axis = np.append(math.cos(angle) * across - math.sin(angle) * along, rng.uniform(0, TEXTURE_SIZE))

    texture_mean = texture[-64:, :3].mean(axis=0) / 255
    mean = texture_mean * (rng.uniform(0.35, 0.65) / texture_mean.max()) ** 0.7
    if rng.random() < 0.55:
        hue = (0.03, 0.15) if rng.random() < 0.85 else (0.2, 0.7)
        mean = np.sqrt(sample_color(rng, hue, (0.0, rng.choice([0.15, 0.4, 0.55])), (0.35, 0.8)))
    contrast = (
        sample_log_uniform(rng, 0.2, 0.6) if rng.random() < 0.25 else sample_log_uniform(rng, 0.55, 1.4)
    )
    gain = mean / np.maximum(texture_mean, 0.75 * texture_mean.max()) * contrast
    relief = sample_log_uniform(rng, 0.002, 0.025) * contrast
    bias = mean - gain * texture_mean
    axes = (to_vector(u_axis), to_vector(v_axis))
    return GroundLayer(
        texture, *axes, 1 / mm_per_texel, to_vector(gain / 255), to_vector(bias), relief
    ), mean**2


def sample_ground_layer(
    rng: Random, library: TextureLibrary, view_azimuth: float, view_tilt: float
) -> tuple[GroundLayer, FloatArray]:
    if rng.random() < 0.45:
        texture, mm_per_texel = rng.choice(library.generated_grounds), sample_log_uniform(rng, 0.25, 1.5)
    else:
        texture, mm_per_texel = rng.choice(library.photographed_grounds), sample_log_uniform(rng, 0.4, 2.2)
    return create_layer(rng, texture, mm_per_texel, view_azimuth, view_tilt)


def sample_ground_surface(
    rng: Random,
    library: TextureLibrary,
    view_azimuth: float,
    view_tilt: float,
    border: tuple[float, float] | None,
) -> Ground:
    """Return a ground; `border` is the azimuth and distance in millimetres where the pitch ends."""
    base, mean_albedo = sample_ground_layer(rng, library, view_azimuth, view_tilt)
    overlay, _ = sample_ground_layer(rng, library, view_azimuth, view_tilt)
    overlay_plane, overlay_noise = (0.0, 0.0, -rng.uniform(0.5, 2.0)), float(rng.random() < 0.25)
    if border is not None:
        azimuth, distance_mm = border
        overlay_plane, overlay_noise = (math.cos(azimuth), math.sin(azimuth), -distance_mm), 10.0
        if rng.random() < 0.7:
            overlay, _ = create_layer(
                rng, rng.choice(library.backdrops), rng.uniform(2, 7), view_azimuth, view_tilt
            )
    noise_frequency, mottling = sample_log_uniform(rng, 0.03, 0.4), rng.uniform(0, 0.16)
    return Ground(
        base, overlay, overlay_plane, overlay_noise, noise_frequency, mottling, to_vector(mean_albedo)
    )


def sample_lighting(rng: Random, library: TextureLibrary, ground: Ground) -> Lighting:
    """Return sun, overcast or floodlight lighting, scaled as a camera's automatic exposure would."""
    kind = rng.choices(["sun", "overcast", "floodlight"], [46, 34, 20])[0]
    light_count = rng.randint(1, 3) if kind == "floodlight" else 1
    elevations = [math.radians(rng.uniform(14, 75)) for _ in range(light_count)]
    directions = np.array(
        [compute_direction(rng.uniform(0, math.tau), elevation) for elevation in elevations]
    )
    direct_share = {"sun": (0.5, 0.96), "overcast": (0.0, 0.3), "floodlight": (0.7, 0.99)}[kind]
    share = rng.uniform(*direct_share)
    warmth = rng.uniform(0, 0.25)
    direct = np.array([1 + warmth / 2, 1, 1 - warmth / 2]) * share / directions[:, 2].sum()
    sky_color = np.array([1 - warmth * share, 1, 1 + warmth * share]) * (1 - share)

    has_canopy = kind == "sun" and rng.random() < 0.25
    exposure = rng.lognormvariate(0.2, 0.38) * (0.24 / (sum(ground.mean_albedo) / 3)) ** 0.6
    gain = np.array(sample_tint(rng, exposure * (1.4 if has_canopy else 1.0), 0.07))
    sky_angle = rng.uniform(0, math.tau)
    return Lighting(
        sky=rng.choice(library.skies),
        sky_color=to_vector(sky_color * gain),
        sky_cosine=math.cos(sky_angle),
        sky_sine=math.sin(sky_angle),
        light_directions=directions,
        light_colors=np.tile(direct * gain, (light_count, 1)),
        softness=rng.uniform(0.1, 0.5) if kind == "overcast" else sample_log_uniform(rng, 0.005, 0.12),
        occlusion_strength=rng.uniform(0.4, 1.0),
        canopy_bias=rng.uniform(-0.7, 1.0) if has_canopy else NO_CANOPY_BIAS,
        canopy_frequency=sample_log_uniform(rng, 0.015, 0.12),
        canopy_sharpness=sample_log_uniform(rng, 0.8, 5),
        ground_radiance=to_vector(np.array(ground.mean_albedo) * gain * (0.6 if has_canopy else 1.0)),
    )
