"""Batches and loss of the outliner."""

import math
from random import Random

import torch
from torch import Tensor, nn

from boule_detector.augmentation import jitter_color, pad_side, sample_axis_symmetry, stack_images, warp_image
from boule_detector.networks import CROP_EXTENT, CROP_SIZE
from boule_detector.rendering.arrays import ByteArray
from boule_detector.samples import STORED_OUTLINE_EXTENT, Sample, decode_image

BATCH_SIZE = 48
MIN_ERROR_SCALE = 0.003


def augment_outline(rng: Random, sample: Sample) -> tuple[ByteArray, tuple[float, float, float]]:
    """Return a crop whose sphere is misplaced as the refiner leaves it, and the correction."""
    image = decode_image(sample)
    deviation = rng.choices([0.025, 0.06, 0.12], [55, 33, 12])[0]
    offset_x, offset_y, log_ratio = (min(0.3, max(-0.3, rng.gauss(0, deviation))) for _ in range(3))
    query_radius_px = CROP_SIZE / (2 * CROP_EXTENT)
    zoom = query_radius_px * math.exp(log_ratio) * 2 * STORED_OUTLINE_EXTENT / len(image)
    linear = sample_axis_symmetry(rng) * zoom
    center = [CROP_SIZE / 2 + offset * query_radius_px for offset in (offset_x, offset_y)]
    window = jitter_color(
        rng, warp_image(image, linear, center - linear.sum(axis=1) * len(image) / 2, CROP_SIZE)
    )
    if rng.random() < 0.03:
        pad_side(rng, window, rng.randint(1, CROP_SIZE // 2 - 2))
    return window, (offset_x, offset_y, log_ratio)


def compute_outliner_loss(network: nn.Module, rng: Random, samples: list[Sample]) -> dict[str, Tensor]:
    windows, rows = zip(
        *(augment_outline(rng, sample) for sample in rng.sample(samples, BATCH_SIZE)), strict=True
    )
    outputs = network(stack_images(list(windows)))
    errors = (outputs[:, :3] - torch.tensor(rows)).abs()
    error, log_scale = (errors[:, 0] + errors[:, 1] + 2 * errors[:, 2]) / 4, outputs[:, 3]
    weight = (log_scale.detach().exp() + MIN_ERROR_SCALE).rsqrt()
    return {
        "circle": 20 * (error * weight / weight.mean()).mean(),
        "error_scale": 0.05 * (error.detach() * (-log_scale).exp() + log_scale + 3).mean(),
    }
