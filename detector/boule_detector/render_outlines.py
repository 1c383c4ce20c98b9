"""Render training shards for the outliner: sharp crops of spheres as a nearly level phone sees them."""

import argparse
from pathlib import Path
from random import Random

import cv2

from boule_detector.render_photos import sample_photo_view
from boule_detector.render_samples import render_sample
from boule_detector.rendering.camera import project_sphere, zoom_camera
from boule_detector.rendering.textures import TextureLibrary, load_texture_library
from boule_detector.samples import STORED_OUTLINE_EXTENT, Sample, write_shard

SCENES_PER_SHARD = 500
OBLIQUE_VIEW_PROBABILITY = 0.12


def render_shard(library: TextureLibrary, seed: int) -> list[Sample]:
    rng = Random(seed)
    samples = []
    for _ in range(SCENES_PER_SHARD):
        scene, camera = sample_photo_view(rng, library, rng.random() < OBLIQUE_VIEW_PROBABILITY)
        for sphere in scene.jacks + scene.boules[:6]:
            circle = project_sphere(camera, sphere.center, sphere.semi_axes[0])
            size_px = round(2 * STORED_OUTLINE_EXTENT * min(circle.r, rng.uniform(20, 26)))
            zoom = size_px / (2 * STORED_OUTLINE_EXTENT * circle.r)
            crop_camera = zoom_camera(camera, circle.x, circle.y, zoom, size_px)
            samples.append(
                render_sample(rng, scene, crop_camera, size_px, 1.8 if rng.random() < 0.2 else 0.7)
            )
    return samples


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("textures_directory", type=Path)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--shard-count", type=int, default=40)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    library = load_texture_library(arguments.textures_directory)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.shard_count):
        samples = render_shard(library, seed)
        write_shard(arguments.data_directory, "outlines", seed, samples)
        print(f"seed={seed} sample_count={len(samples)}", flush=True)


if __name__ == "__main__":
    main()
