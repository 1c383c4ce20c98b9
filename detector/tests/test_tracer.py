import math
from random import Random

import numpy as np
import pytest

from boule_detector.rendering.arrays import ZERO
from boule_detector.rendering.camera import Camera, compute_camera_rotation, project_sphere, zoom_camera
from boule_detector.rendering.filters import generate_noise
from boule_detector.rendering.primitives import Material, Primitive, pack_primitives
from boule_detector.rendering.scene import SceneSettings, sample_scene
from boule_detector.rendering.textures import (
    NOISE_SIZE,
    TEXTURE_SIZE,
    TextureLibrary,
    build_photographed_ground,
    build_sky_pyramid,
    generate_sky,
)
from boule_detector.rendering.tracer import trace_image

SETTINGS = SceneSettings(boule_count=12, jack_count=1, extent_mm=200.0, view_azimuth=0.0, view_tilt=0.2)


@pytest.fixture(scope="module")
def library():
    pixels = np.random.default_rng(0).integers(100, 160, (TEXTURE_SIZE, TEXTURE_SIZE, 3), dtype=np.uint8)
    grounds = [build_photographed_ground(pixels)]
    skies = [build_sky_pyramid(generate_sky(Random(0)))]
    return TextureLibrary(grounds, grounds, grounds, skies, generate_noise(0, NOISE_SIZE, 1.4))


@pytest.mark.parametrize("offset_mm", [0.0, 600.0])
def test_label_has_the_centroid_and_area_of_the_rendered_silhouette(library, offset_mm):
    world = sample_scene(Random(0), library, SETTINGS).world
    sphere = Primitive((offset_mm, 0.0, 36.5), (36.5, 36.5, 36.5), np.eye(3), Material(ZERO, ZERO))
    camera = Camera((0.0, 0.0, 1200.0), compute_camera_rotation(0.0, 0.0, 0.7), 1500.0, 0.0, 0.0)
    center = project_sphere(camera, sphere.center, 36.5)
    camera = zoom_camera(camera, center.x + 3.3, center.y, 0.5, 96)

    with_sphere, without_sphere = (
        trace_image(world._replace(primitives=pack_primitives([primitive])), camera, 96, 96).sum(axis=2)
        for primitive in (sphere, sphere._replace(is_visible=False))
    )

    # The tracer averages gamma-2 encoded samples.
    coverage = 1 - np.sqrt(with_sphere / without_sphere)
    rows, columns = np.indices(coverage.shape) + 0.5
    centroid = (np.average(columns, weights=coverage), np.average(rows, weights=coverage))
    silhouette = (*centroid, math.sqrt(coverage.sum() / math.pi))
    assert silhouette == pytest.approx(
        project_sphere(camera, sphere.center, 36.5), abs=0.4 if offset_mm else 0.03
    )


@pytest.mark.parametrize("seed", range(5))
def test_spheres_do_not_intersect(library, seed):
    scene = sample_scene(Random(seed), library, SETTINGS)

    spheres = scene.jacks + scene.boules
    gaps_mm = [
        math.dist(a.center, b.center) - a.semi_axes[0] - b.semi_axes[0]
        for a in spheres
        for b in spheres
        if a is not b
    ]
    assert min(gaps_mm) >= 0


def test_same_seed_gives_the_same_scene(library):
    first, second = (sample_scene(Random(7), library, SETTINGS) for _ in range(2))

    assert first.world.primitives.tobytes() == second.world.primitives.tobytes()
