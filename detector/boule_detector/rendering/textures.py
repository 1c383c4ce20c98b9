"""Ground textures, sky maps and noise: loaded from the textures directory or generated."""

import math
from pathlib import Path
from random import Random
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from boule_detector.rendering.arrays import ByteArray, FloatArray
from boule_detector.rendering.filters import blur_image, generate_noise
from boule_detector.rendering.generated_grounds import GroundKind, generate_ground
from boule_detector.rendering.sampling import sample_color

TEXTURE_SIZE = 1024
MIP_LEVEL_COUNT = 8
MIP_OFFSETS = np.cumsum([0, *[(TEXTURE_SIZE >> level) ** 2 for level in range(MIP_LEVEL_COUNT)]])
NOISE_SIZE = 256
SKY_SIZE = 128
SKY_BLUR_SIGMAS = (0.4, 2.0, 6.0, 18.0)
GENERATED_GROUND_COUNTS: dict[GroundKind, int] = {"gravel": 14, "pebbles": 10, "grass": 3}
GENERATED_SKY_COUNT = 72


class TextureLibrary(NamedTuple):
    """Grounds are flattened mip chains of gamma-2 RGB and height; skies are stereographic blur pyramids."""

    photographed_grounds: list[ByteArray]
    generated_grounds: list[ByteArray]
    backdrops: list[ByteArray]
    skies: list[FloatArray]
    noise: FloatArray


def build_mip_chain(color: ByteArray, height: FloatArray) -> ByteArray:
    normalized_height = np.clip(128 + 45 * (height - height.mean()) / height.std(), 0, 255).astype(np.uint8)
    texture = np.dstack([color, normalized_height])
    sizes = [TEXTURE_SIZE >> level for level in range(MIP_LEVEL_COUNT)]
    levels = [
        cv2.resize(texture, (size, size), interpolation=cv2.INTER_AREA).reshape(-1, 4) for size in sizes
    ]
    return np.asarray(np.concatenate(levels), dtype=np.uint8)


def build_photographed_ground(color: ByteArray) -> ByteArray:
    luminance = color.mean(axis=2, dtype=np.float32)
    return build_mip_chain(color, blur_image(luminance, 1.2) - blur_image(luminance, 12))


def build_backdrop(panorama: FloatArray) -> ByteArray:
    """Tile the panorama's horizon, whose trees, fences and buildings resemble a pitch's surroundings."""
    band = panorama[panorama.shape[0] * 3 // 8 : panorama.shape[0] * 5 // 8]
    encoded = np.clip(np.sqrt(np.maximum(band, 0) * 0.12 / np.median(band)) * 255, 0, 255).astype(np.uint8)
    tiled = np.vstack([np.roll(encoded[:: (-1) ** row], row * 300, axis=1) for row in range(8)])
    return build_photographed_ground(np.asarray(cv2.resize(tiled, (TEXTURE_SIZE, TEXTURE_SIZE))))


def compute_sky_angles() -> tuple[FloatArray, FloatArray]:
    """Return the azimuth and zenith angle of each texel of a stereographic sky map."""
    x, y = np.meshgrid(np.linspace(-1, 1, SKY_SIZE), np.linspace(-1, 1, SKY_SIZE))
    return np.arctan2(y, x), 2 * np.arctan(np.minimum(np.hypot(x, y), 0.999))


def build_sky_pyramid(sky: FloatArray) -> FloatArray:
    """Remove the sun, which scenes add as a light, and normalize the sky to unit irradiance."""
    sky = np.clip(sky, 0, np.percentile(sky, 98) * 1.5).astype(np.float32)
    is_upper_sky = compute_sky_angles()[1] < math.radians(65)
    sky = sky / sky[is_upper_sky].mean()
    sky = sky / np.sqrt(sky[is_upper_sky].mean(axis=0))
    return np.stack([blur_image(sky, sigma) for sigma in SKY_BLUR_SIGMAS]).astype(np.float32)


def project_panorama(panorama: FloatArray) -> FloatArray:
    azimuth, zenith = compute_sky_angles()
    rows = (zenith / math.pi * panorama.shape[0]).astype(int)
    columns = (azimuth / math.tau * panorama.shape[1]).astype(int)
    return np.asarray(blur_image(panorama, 1.0)[rows, columns])


def generate_tree_mask(rng: Random) -> NDArray[np.bool_]:
    """Return the texels covered by isolated trees above an open horizon."""
    azimuth, zenith = compute_sky_angles()
    mask = np.zeros_like(zenith, dtype=bool)
    for _ in range(rng.randint(0, 9)):
        azimuth_offset = (azimuth - rng.uniform(0, math.tau)) % math.tau - math.pi
        mask |= np.hypot(azimuth_offset * np.sin(zenith), zenith - rng.uniform(0.9, 1.5)) < rng.uniform(
            0.08, 0.35
        )
    return mask


def generate_sky(rng: Random) -> FloatArray:
    """Return a clear, cloudy or overcast sky with dark foliage."""
    zenith = compute_sky_angles()[1]
    blue = np.array(sample_color(rng, (0.56, 0.64), (0.0, 0.55), (0.6, 0.9)))
    clouds = np.clip(generate_noise(rng.getrandbits(32), SKY_SIZE, 2.0) * 1.5 + rng.uniform(-3, 2), 0, 1)
    sky = (blue + (1 - blue) * clouds[..., None]) * (
        1 + rng.uniform(-0.4, 0.8) * zenith[..., None] ** 2 / 2.5
    )
    foliage_noise = generate_noise(rng.getrandbits(32), SKY_SIZE, rng.uniform(1.3, 3.5))
    is_foliage = foliage_noise + rng.uniform(0, 4) * (zenith - 1.2) > rng.uniform(0, 2.5)
    if rng.random() < 0.5:
        is_foliage = generate_tree_mask(rng)
    sky[is_foliage] = sample_color(rng, (0.1, 0.35), (0.0, 0.6), (0.1, 0.4))
    return np.asarray(sky)


def load_texture_library(textures_directory: Path) -> TextureLibrary:
    """Read `ground/*.jpg` and `hdri/*.hdr`, and add the generated textures."""
    ground_paths = sorted(textures_directory.glob("ground/*.jpg"))
    panorama_paths = sorted(textures_directory.glob("hdri/*.hdr"))
    if not ground_paths or not panorama_paths:
        raise ValueError(
            f"textures_directory must contain ground/*.jpg and hdri/*.hdr, got {textures_directory}"
        )
    grounds = [
        cv2.resize(cv2.imread(str(path))[..., ::-1], (TEXTURE_SIZE, TEXTURE_SIZE)) for path in ground_paths
    ]
    panoramas = [cv2.imread(str(path), cv2.IMREAD_UNCHANGED)[..., ::-1].copy() for path in panorama_paths]
    rng = Random(0)
    skies = [project_panorama(panorama) for panorama in panoramas] * 3
    skies += [generate_sky(rng) for _ in range(GENERATED_SKY_COUNT)]
    kinds = [kind for kind, count in GENERATED_GROUND_COUNTS.items() for _ in range(count)]
    return TextureLibrary(
        photographed_grounds=[build_photographed_ground(ground) for ground in grounds],
        generated_grounds=[build_mip_chain(*generate_ground(rng, kind, TEXTURE_SIZE)) for kind in kinds],
        backdrops=[build_backdrop(panorama) for panorama in panoramas],
        skies=[build_sky_pyramid(sky) for sky in skies],
        noise=generate_noise(0, NOISE_SIZE, 1.4),
    )
