"""Render training shards: tiles for the locator and crops for the refiner."""

import argparse
import math
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch

from boule_detector.hard_negatives import find_false_proposals
from boule_detector.networks import Locator
from boule_detector.rendering.arrays import ONE, FloatArray, to_vector
from boule_detector.rendering.camera import (
    Camera,
    Circle,
    compute_camera_rotation,
    project_sphere,
    zoom_camera,
)
from boule_detector.rendering.primitives import Primitive
from boule_detector.rendering.sampling import sample_log_uniform
from boule_detector.rendering.scene import Scene, SceneSettings, sample_scene
from boule_detector.rendering.sensor import develop_jpeg
from boule_detector.rendering.textures import TextureLibrary, load_texture_library
from boule_detector.rendering.tracer import trace_image
from boule_detector.samples import BOULE_CLASS, JACK_CLASS, STORED_CROP_EXTENT, TILE_SIZE, Sample, write_shard

SCENES_PER_SHARD = 500
EMPTY_SCENE_PROBABILITY = 0.25
NOMINAL_BOULE_RADIUS_MM = 36.5
# A sunflower pattern of points that samples the unit disc evenly.
DISC_POINTS = np.sqrt((np.arange(48) + 0.5) / 48) * np.exp(2.39996j * np.arange(48))


def compute_labels(scene: Scene, camera: Camera) -> FloatArray:
    """Return `Sample.labels`; the visible fraction accounts for nearer spheres."""
    spheres = [(sphere, BOULE_CLASS) for sphere in scene.boules] + [
        (sphere, JACK_CLASS) for sphere in scene.jacks
    ]
    spheres.sort(key=lambda item: math.dist(item[0].center, camera.position))
    rows = [
        (*project_sphere(camera, sphere.center, sphere.semi_axes[0]), kind, 1.0) for sphere, kind in spheres
    ]
    labels = np.array(rows, np.float32).reshape(-1, 5)
    centers, radii = labels[:, 0] + 1j * labels[:, 1], labels[:, 2]
    points = centers[:, None] + radii[:, None] * DISC_POINTS
    is_covered = (np.abs(points[:, :, None] - centers) < radii) & np.tri(len(labels), k=-1, dtype=bool)[
        :, None, :
    ]
    labels[:, 4] = 1 - is_covered.any(axis=2).mean(axis=1)
    return labels


def sample_view(rng: Random, library: TextureLibrary) -> tuple[Scene, Camera]:
    """Return a scene and the camera of one tile, which may lie far from the optical axis."""
    boule_radius_px = (
        sample_log_uniform(rng, 5.5, 28) if rng.random() < 0.72 else sample_log_uniform(rng, 28, 95)
    )
    extent_mm = TILE_SIZE * 0.55 * NOMINAL_BOULE_RADIUS_MM / boule_radius_px
    azimuth = rng.uniform(0, math.tau)
    tilt = math.radians(rng.uniform(0, 42) if rng.random() < 0.62 else rng.uniform(42, 82))
    range_mm = max(sample_log_uniform(rng, 600, 2500), extent_mm * 3.5)
    view = compute_camera_rotation(azimuth, tilt, rng.uniform(0, math.tau))
    off_axis = math.radians(rng.uniform(0, 36) if tilt < 0.75 else rng.uniform(0, 20))
    rotation = compute_camera_rotation(rng.uniform(0, math.tau), off_axis, 0.0) @ np.diag([1, -1, -1]) @ view
    camera = Camera(to_vector(-view[2] * range_mm + [0, 0, 30]), rotation, 1000.0, 0.0, 0.0)
    center = project_sphere(camera, (0.0, 0.0, 30.0), NOMINAL_BOULE_RADIUS_MM)
    camera = zoom_camera(camera, center.x, center.y, boule_radius_px / center.r, TILE_SIZE)
    boule_count = rng.randint(2, 9) if boule_radius_px < 28 else rng.randint(1, 4)
    jack_count = rng.randint(1, 3)
    if rng.random() < EMPTY_SCENE_PROBABILITY:
        boule_count, jack_count = 0, 0
    settings = SceneSettings(boule_count, jack_count, extent_mm, azimuth, tilt)
    return sample_scene(rng, library, settings), camera


def render_sample(rng: Random, scene: Scene, camera: Camera, size_px: int, max_blur_px: float) -> Sample:
    radiance = trace_image(scene.world, camera, size_px, size_px)
    return Sample(develop_jpeg(rng, radiance, max_blur_px), compute_labels(scene, camera))


def render_crop(rng: Random, scene: Scene, camera: Camera, subject: Circle, radius_px: float) -> Sample:
    """Render `subject` again, at a resolution where its radius is about `radius_px`."""
    size_px = round(2 * STORED_CROP_EXTENT * radius_px)
    zoom = size_px / (2 * STORED_CROP_EXTENT * subject.r)
    max_blur_px = 3.0 if rng.random() < 0.15 else 0.9
    return render_sample(
        rng, scene, zoom_camera(camera, subject.x, subject.y, zoom, size_px), size_px, max_blur_px
    )


def project_shadow(scene: Scene, camera: Camera, boule: Primitive) -> Circle:
    light = scene.world.lighting.light_directions[0]
    return project_sphere(
        camera, to_vector(boule.center - light * boule.center[2] / light[2]), boule.semi_axes[0]
    )


def project_tip(camera: Camera, item: Primitive) -> Circle:
    """Return the rounded end of an elongated item, such as the toe of a shoe."""
    length_mm, width_mm, _ = item.semi_axes
    center = to_vector(item.center + item.rotation[0] * (length_mm - width_mm))
    return project_sphere(camera, center, width_mm * (0.85 if length_mm > 2 * width_mm else 1.1))


def sample_negative_subjects(rng: Random, scene: Scene, camera: Camera) -> list[Circle]:
    """Return a few objects and shadows that resemble a sphere."""
    rounded = [item for item in scene.distractors if item.semi_axes[0] < min(200, 4 * item.semi_axes[1])]
    shoes = [item for item in rounded if item.clip == ONE and item.semi_axes[0] > 60]
    items = [
        rng.choice(group) for group in ([item for item in rounded if item.center[2] < 200], shoes) if group
    ]
    shadows = [project_shadow(scene, camera, boule) for boule in scene.boules[:1] if rng.random() < 0.5]
    return [project_tip(camera, item) for item in items] + shadows


def render_crops(rng: Random, scene: Scene, camera: Camera, false_proposals: list[Circle]) -> list[Sample]:
    subjects = [
        (project_sphere(camera, boule.center, boule.semi_axes[0]), 12.0) for boule in scene.boules[:4]
    ]
    subjects += [(project_sphere(camera, jack.center, jack.semi_axes[0]), 6.0) for jack in scene.jacks[:1]]
    subjects += [(circle, 6.0) for circle in sample_negative_subjects(rng, scene, camera) + false_proposals]
    return [
        render_crop(rng, scene, camera, circle, min(21.0, sample_log_uniform(rng, min_radius_px, 45)))
        for circle, min_radius_px in subjects
    ]


def render_shard(library: TextureLibrary, locator: Locator, seed: int) -> tuple[list[Sample], list[Sample]]:
    rng = Random(seed)
    tiles, crops = [], []
    for _ in range(SCENES_PER_SHARD):
        scene, camera = sample_view(rng, library)
        tiles.append(render_sample(rng, scene, camera, TILE_SIZE, 2.5 if rng.random() < 0.2 else 0.8))
        crops += render_crops(rng, scene, camera, find_false_proposals(locator, tiles[-1]))
    return tiles, crops


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("textures_directory", type=Path)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--locator", type=Path, help="checkpoint whose false proposals become negative crops")
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--shard-count", type=int, default=40)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.manual_seed(0)
    locator = Locator().eval()
    if arguments.locator is not None:
        locator.load_state_dict(torch.load(arguments.locator))
    library = load_texture_library(arguments.textures_directory)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.shard_count):
        tiles, crops = render_shard(library, locator, seed)
        write_shard(arguments.data_directory, "tiles", seed, tiles)
        write_shard(arguments.data_directory, "crops", seed, crops)
        print(f"seed={seed} tile_count={len(tiles)} crop_count={len(crops)}", flush=True)


if __name__ == "__main__":
    main()
