"""Training samples and their storage. A shard is one pickle file per kind of sample."""

import pickle
from pathlib import Path
from typing import Literal, NamedTuple

import cv2
import numpy as np

from boule_detector.rendering.arrays import ByteArray, FloatArray

SampleKind = Literal["tiles", "crops", "outlines"]

BACKGROUND_CLASS, BOULE_CLASS, JACK_CLASS = 0, 1, 2
TILE_SIZE = 192
STORED_CROP_EXTENT = 2.3
"""Half the side of a stored crop, in radii of its subject; it leaves room for shifts and scaling."""
STORED_OUTLINE_EXTENT = 1.65


class Sample(NamedTuple):
    jpeg: bytes
    labels: FloatArray
    """One row per sphere: x, y, r in pixels, class, visible fraction."""


def decode_image(sample: Sample) -> ByteArray:
    return np.asarray(cv2.imdecode(np.frombuffer(sample.jpeg, np.uint8), cv2.IMREAD_COLOR_RGB))


def write_shard(data_directory: Path, kind: SampleKind, seed: int, samples: list[Sample]) -> None:
    """Write atomically, since a running training may read the directory."""
    path = data_directory / kind / f"{seed:06}.pickle"
    path.parent.mkdir(parents=True, exist_ok=True)
    path.with_suffix(".partial").write_bytes(pickle.dumps(samples))
    path.with_suffix(".partial").rename(path)


def read_samples(data_directory: Path, kind: SampleKind) -> list[Sample]:
    paths = sorted((data_directory / kind).glob("*.pickle"))
    if not paths:
        raise ValueError(f"data_directory must contain {kind}/*.pickle, got {data_directory}")
    return [sample for path in paths for sample in pickle.loads(path.read_bytes())]
