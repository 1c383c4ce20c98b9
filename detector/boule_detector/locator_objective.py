"""Batches and loss of the locator, a centre heatmap in the style of CenterNet."""

import math
from random import Random

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from boule_detector.augmentation import jitter_color, pad_side, sample_axis_symmetry, stack_images, warp_image
from boule_detector.networks import LOCATOR_REFERENCE_RADIUS_PX, LOCATOR_STRIDE
from boule_detector.rendering.arrays import ByteArray, FloatArray
from boule_detector.samples import Sample, decode_image

BATCH_SIZE = 12
WINDOW_SIZE = 160
GRID_SIZE = WINDOW_SIZE // LOCATOR_STRIDE
MIN_VISIBLE_FRACTION = 0.25
CELL_X, CELL_Y = np.meshgrid(
    np.arange(GRID_SIZE, dtype=np.float32) + 0.5, np.arange(GRID_SIZE, dtype=np.float32) + 0.5
)
HEAT, OFFSET_X, OFFSET_Y, LOG_RADIUS, REGRESSION_WEIGHT, HEAT_WEIGHT = range(6)


def build_targets(labels: FloatArray, bounds: tuple[int, int, int, int]) -> FloatArray:
    targets = np.zeros((6, GRID_SIZE, GRID_SIZE), np.float32)
    targets[HEAT_WEIGHT] = 1
    left, top, right, bottom = bounds
    for x, y, r, _, visible_fraction in labels.tolist():
        if not (-r < x < WINDOW_SIZE + r and -r < y < WINDOW_SIZE + r):
            continue
        offset_x, offset_y = x / LOCATOR_STRIDE - CELL_X, y / LOCATOR_STRIDE - CELL_Y
        sigma = max(0.6, 0.2 * r / LOCATOR_STRIDE)
        heat = np.exp(-(offset_x**2 + offset_y**2) / (2 * sigma**2))
        if visible_fraction < MIN_VISIBLE_FRACTION or not (left <= x < right and top <= y < bottom):
            targets[HEAT_WEIGHT][(heat > 0.05) & (targets[HEAT] < 0.05)] = 0
            continue
        heat /= heat.max()
        region = (heat > 0.2) & (heat > targets[HEAT])
        targets[OFFSET_X][region], targets[OFFSET_Y][region] = offset_x[region], offset_y[region]
        targets[LOG_RADIUS][region] = math.log(r / LOCATOR_REFERENCE_RADIUS_PX)
        targets[REGRESSION_WEIGHT][region] = heat[region] / heat[heat > 0.2].sum()
        targets[HEAT_WEIGHT][region] = 1
        targets[HEAT] = np.maximum(targets[HEAT], heat)
    return targets


def augment_tile(rng: Random, tile: Sample) -> tuple[ByteArray, FloatArray]:
    image = decode_image(tile)
    zoom = rng.uniform(0.85, 1.15)
    linear = sample_axis_symmetry(rng) * zoom
    slack_px = (len(image) * zoom - WINDOW_SIZE) / 2
    offset = (
        WINDOW_SIZE / 2
        - linear.sum(axis=1) * len(image) / 2
        + [rng.uniform(-slack_px, slack_px) for _ in range(2)]
    )
    window = jitter_color(rng, warp_image(image, linear, offset, WINDOW_SIZE))
    bounds = pad_side(rng, window, rng.randint(1, 40) if rng.random() < 0.12 else 0)
    labels = tile.labels.copy()
    labels[:, :2] = labels[:, :2] @ linear.T + offset
    labels[:, 2] *= zoom
    return window, build_targets(labels, bounds)


def compute_locator_loss(network: nn.Module, rng: Random, tiles: list[Sample]) -> dict[str, Tensor]:
    windows, target_maps = zip(
        *(augment_tile(rng, tile) for tile in rng.sample(tiles, BATCH_SIZE)), strict=True
    )
    outputs, targets = (
        network(stack_images(list(windows))).contiguous(),
        torch.from_numpy(np.stack(target_maps)),
    )
    logits, heat = outputs[:, HEAT], targets[:, HEAT]
    # Quality focal loss: the soft target keeps a large sphere's peak as high as a small one's.
    focal = (
        functional.binary_cross_entropy_with_logits(logits, heat, reduction="none")
        * (logits.sigmoid() - heat) ** 2
    )
    radius_cells = targets[:, LOG_RADIUS].exp() * LOCATOR_REFERENCE_RADIUS_PX / LOCATOR_STRIDE
    area_weight = 1 / (1 + (heat > 0.2) * (radius_cells / 3 - 1).clamp(min=0))
    errors = (outputs[:, OFFSET_X : LOG_RADIUS + 1] - targets[:, OFFSET_X : LOG_RADIUS + 1]).abs()
    sphere_count = 4 * BATCH_SIZE
    center_errors = (errors[:, 0] + errors[:, 1]) / radius_cells.clamp(min=1.5)
    return {
        "heat": (focal * targets[:, HEAT_WEIGHT] * area_weight).sum() / sphere_count,
        "center": (center_errors * targets[:, REGRESSION_WEIGHT]).sum() / sphere_count,
        "radius": 2 * (errors[:, 2] * targets[:, REGRESSION_WEIGHT]).sum() / sphere_count,
    }
