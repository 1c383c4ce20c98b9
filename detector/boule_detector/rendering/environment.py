"""The ground and the lighting of a scene, with their texture lookups."""

import math
from typing import NamedTuple

from boule_detector.rendering.arrays import ByteArray, FloatArray, Vector
from boule_detector.rendering.textures import MIP_LEVEL_COUNT, MIP_OFFSETS, NOISE_SIZE, SKY_SIZE, TEXTURE_SIZE
from boule_detector.rendering.vectors import add_scaled, compile_kernel, dot, mix, multiply, saturate, scale


class GroundLayer(NamedTuple):
    texture: ByteArray
    u_axis: Vector
    """Texels per millimetre along x and y, then the offset in texels."""
    v_axis: Vector
    texels_per_mm: float
    gain: Vector
    bias: Vector
    """Albedo is (texel * gain + bias) ** 2, which sets the colour and contrast."""
    relief: float


class Ground(NamedTuple):
    base: GroundLayer
    overlay: GroundLayer
    overlay_plane: Vector
    overlay_noise: float
    """The overlay covers points where overlay_plane · (x, y, 1) + overlay_noise * noise is positive."""
    noise_frequency: float
    mottling: float
    mean_albedo: Vector


class Lighting(NamedTuple):
    sky: FloatArray
    sky_color: Vector
    sky_cosine: float
    sky_sine: float
    light_directions: FloatArray
    light_colors: FloatArray
    softness: float
    occlusion_strength: float
    canopy_bias: float
    """Foliage shades the ground where noise + canopy_bias is negative."""
    canopy_frequency: float
    canopy_sharpness: float
    ground_radiance: Vector


@compile_kernel
def sample_noise(noise: FloatArray, u: float, v: float) -> float:
    column, row = math.floor(u), math.floor(v)
    weight_u, weight_v = u - column, v - row
    mask = NOISE_SIZE - 1
    left, right, top, bottom = column & mask, (column + 1) & mask, row & mask, (row + 1) & mask
    upper = noise[top, left] * (1.0 - weight_u) + noise[top, right] * weight_u
    lower = noise[bottom, left] * (1.0 - weight_u) + noise[bottom, right] * weight_u
    return float(upper + (lower - upper) * weight_v)


@compile_kernel
def sample_texture(texture: ByteArray, level: int, u: float, v: float) -> tuple[Vector, float]:
    """Return the bilinear colour and height, from 0 to 255, at level-0 coordinates (u, v)."""
    size = TEXTURE_SIZE >> level
    u, v = u * size / TEXTURE_SIZE - 0.5, v * size / TEXTURE_SIZE - 0.5
    column, row = math.floor(u), math.floor(v)
    color, height = (0.0, 0.0, 0.0), 0.0
    for down in range(2):
        for across in range(2):
            weight = (1.0 - abs(u - column - across)) * (1.0 - abs(v - row - down))
            index = MIP_OFFSETS[level] + ((row + down) & (size - 1)) * size + ((column + across) & (size - 1))
            texel = (float(texture[index, 0]), float(texture[index, 1]), float(texture[index, 2]))
            color = add_scaled(color, texel, weight)
            height += texture[index, 3] * weight
    return color, height


@compile_kernel
def sample_layer(
    layer: GroundLayer, point: Vector, footprint_mm: float, light: Vector
) -> tuple[Vector, float]:
    """Return the albedo, and the factor that the relief applies to a light from direction `light`."""
    level, span = 0, footprint_mm * layer.texels_per_mm
    while span > 1.7 and level < MIP_LEVEL_COUNT - 1:
        level, span = level + 1, span * 0.5
    u, v = dot(layer.u_axis, (point[0], point[1], 1.0)), dot(layer.v_axis, (point[0], point[1], 1.0))
    color, height = sample_texture(layer.texture, level, u, v)
    step = (light[0] * 3.0 / layer.texels_per_mm, light[1] * 3.0 / layer.texels_per_mm, 0.0)
    _, next_height = sample_texture(
        layer.texture, level, u + dot(layer.u_axis, step), v + dot(layer.v_axis, step)
    )
    color = add_scaled(layer.bias, multiply(color, layer.gain), 1.0)
    color = (max(color[0], 0.03), max(color[1], 0.03), max(color[2], 0.03))
    return multiply(color, color), min(2.0, max(0.0, 1.0 + layer.relief * (height - next_height)))


@compile_kernel
def sample_ground(
    ground: Ground, noise: FloatArray, point: Vector, footprint_mm: float, light: Vector
) -> tuple[Vector, float]:
    variation = sample_noise(noise, point[0] * ground.noise_frequency, point[1] * ground.noise_frequency)
    if dot(ground.overlay_plane, (point[0], point[1], 1.0)) + ground.overlay_noise * variation > 0.0:
        albedo, relief = sample_layer(ground.overlay, point, footprint_mm, light)
    else:
        albedo, relief = sample_layer(ground.base, point, footprint_mm, light)
    return scale(albedo, max(0.2, 1.0 + ground.mottling * variation)), relief


@compile_kernel
def sample_sky(lighting: Lighting, direction: Vector, blur_level: int) -> Vector:
    factor = 0.5 * (SKY_SIZE - 1.001) / (1.0 + abs(direction[2]))
    u = (direction[0] * lighting.sky_cosine - direction[1] * lighting.sky_sine) * factor + 0.5 * (
        SKY_SIZE - 1
    )
    v = (direction[0] * lighting.sky_sine + direction[1] * lighting.sky_cosine) * factor + 0.5 * (
        SKY_SIZE - 1
    )
    column, row, sky = int(u), int(v), lighting.sky
    left = (sky[blur_level, row, column, 0], sky[blur_level, row, column, 1], sky[blur_level, row, column, 2])
    column += 1
    right = (
        sky[blur_level, row, column, 0],
        sky[blur_level, row, column, 1],
        sky[blur_level, row, column, 2],
    )
    return multiply(mix(scale(left, 1.0), scale(right, 1.0), u - int(u)), lighting.sky_color)


@compile_kernel
def sample_canopy(lighting: Lighting, noise: FloatArray, point: Vector, light: Vector) -> float:
    """Return the fraction of direct light that foliage lets through."""
    if lighting.canopy_bias > 4.0:
        return 1.0
    u = (point[0] - light[0] * point[2] / light[2]) * lighting.canopy_frequency
    v = (point[1] - light[1] * point[2] / light[2]) * lighting.canopy_frequency
    return saturate(
        0.5 + (sample_noise(noise, u + 77.0, v + 31.0) + lighting.canopy_bias) * lighting.canopy_sharpness
    )
