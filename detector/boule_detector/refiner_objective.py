"""Batches and loss of the refiner, which classifies a queried circle and corrects it."""

import math
from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from boule_detector.augmentation import (
    jitter_color,
    jitter_processing,
    pad_side,
    sample_axis_symmetry,
    stack_images,
    warp_image,
)
from boule_detector.networks import CROP_EXTENT, CROP_SIZE
from boule_detector.rendering.arrays import ByteArray, FloatArray
from boule_detector.rendering.camera import Circle
from boule_detector.samples import BACKGROUND_CLASS, STORED_CROP_EXTENT, Sample, decode_image

BATCH_SIZE = 48
IGNORED_CLASS = -100
MIN_VISIBLE_FRACTION = 0.25
MAX_POSITIVE_MISMATCH = 0.55
MIN_NEGATIVE_MISMATCH = 0.75
MIN_ERROR_SCALE = 0.01
SKY_REFLECTION_LOG_RATIO = -0.33
"""The sky's reflection in a shiny boule is a sharper disc than the outline, and attracts queries."""


def sample_query(rng: Random, size_px: int) -> Circle:
    """Return a circle near the crop's subject: as the refiner, the locator or a finger would place it."""
    deviation = rng.choices([0.03, 0.1, 0.22], [50, 35, 15])[0]
    radius_px = size_px / (2 * STORED_CROP_EXTENT)
    log_ratio = min(0.33, max(-0.5, rng.gauss(0, deviation)))
    if rng.random() < 0.07:
        log_ratio = max(-0.5, rng.gauss(SKY_REFLECTION_LOG_RATIO, 0.07))
    x, y = (size_px / 2 + radius_px * min(0.6, max(-0.6, rng.gauss(0, deviation))) for _ in range(2))
    return Circle(x, y, radius_px * math.exp(log_ratio))


def build_target(
    labels: FloatArray, query: Circle, symmetry: FloatArray
) -> tuple[float, float, float, float]:
    """Return the class, offsets and log radius ratio of the sphere that best matches `query`."""
    best_mismatch, target = MIN_NEGATIVE_MISMATCH, (float(BACKGROUND_CLASS), 0.0, 0.0, 0.0)
    for x, y, r, sphere_class, visible_fraction in labels.tolist():
        log_ratio = math.log(r / query.r)
        mismatch = math.hypot((x - query.x) / r, (y - query.y) / r, log_ratio)
        if mismatch < best_mismatch:
            best_mismatch = mismatch
            is_positive = mismatch < MAX_POSITIVE_MISMATCH and visible_fraction >= MIN_VISIBLE_FRACTION
            offset_x, offset_y = symmetry @ ((x - query.x) / query.r, (y - query.y) / query.r)
            target = (sphere_class if is_positive else IGNORED_CLASS, offset_x, offset_y, log_ratio)
    return target


def augment_crop(rng: Random, crop: Sample) -> tuple[ByteArray, tuple[float, float, float, float]]:
    image = decode_image(crop)
    query, symmetry = sample_query(rng, len(image)), sample_axis_symmetry(rng)
    linear = symmetry * CROP_SIZE / (2 * CROP_EXTENT * query.r)
    window = jitter_color(
        rng, warp_image(image, linear, CROP_SIZE / 2 - linear @ (query.x, query.y), CROP_SIZE)
    )
    if rng.random() < 0.35:
        window = jitter_processing(rng, window)
    if rng.random() < 0.1:
        pad_side(rng, window, rng.randint(1, CROP_SIZE // 2 - 2))
    return window, build_target(crop.labels, query, symmetry)


def compute_refiner_loss(network: nn.Module, rng: Random, crops: list[Sample]) -> dict[str, Tensor]:
    windows, rows = zip(*(augment_crop(rng, crop) for crop in rng.sample(crops, BATCH_SIZE)), strict=True)
    outputs, targets = network(stack_images(list(windows))), torch.tensor(rows, dtype=torch.float32)
    classes = targets[:, 0].long()
    is_sphere = classes > BACKGROUND_CLASS
    errors = (outputs[is_sphere, 3:6] - targets[is_sphere, 1:]).abs()
    error = (errors[:, 0] + errors[:, 1] + 2 * errors[:, 2]) / 4
    log_scale = outputs[is_sphere, 6]
    # Dividing by the root of the predicted error keeps ambiguous crops from drowning out sub-pixel precision.
    weight = (log_scale.detach().exp() + MIN_ERROR_SCALE).rsqrt()
    return {
        "class": functional.cross_entropy(
            outputs[:, :3], classes, ignore_index=IGNORED_CLASS, label_smoothing=0.005
        ),
        "circle": 20 * (error * weight / weight.mean()).mean(),
        "error_scale": 0.1
        * ((error.detach() + MIN_ERROR_SCALE / 2) * (-log_scale).exp() + log_scale + 3).mean(),
    }
