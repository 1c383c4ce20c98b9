"""Finds what the locator mistakes for spheres, so that the refiner learns to reject it."""

import math

import torch
from torch.nn import functional

from boule_detector.augmentation import stack_images
from boule_detector.networks import LOCATOR_REFERENCE_RADIUS_PX, LOCATOR_STRIDE, Locator
from boule_detector.rendering.camera import Circle
from boule_detector.samples import Sample, decode_image

PEAK_COUNT = 24
MAX_FALSE_PROPOSAL_COUNT = 3


def is_on_sphere(circle: Circle, tile: Sample) -> bool:
    return any(
        math.hypot((x - circle.x) / r, (y - circle.y) / r, math.log(r / circle.r)) < 0.6
        for x, y, r in tile.labels[:, :3].tolist()
    )


def find_false_proposals(locator: Locator, tile: Sample) -> list[Circle]:
    """Return the highest heatmap peaks of `tile` that match no label."""
    with torch.no_grad():
        outputs = locator(stack_images([decode_image(tile)]))[0]
    logits = outputs[:1]
    peaks = logits.masked_fill(logits < functional.max_pool2d(logits, 3, 1, 1), -math.inf)
    proposals = []
    for index in peaks.flatten().topk(PEAK_COUNT).indices.tolist():
        row, column = divmod(index, outputs.shape[2])
        offset_x, offset_y, log_radius = outputs[1:, row, column].tolist()
        x, y = (column + 0.5 + offset_x) * LOCATOR_STRIDE, (row + 0.5 + offset_y) * LOCATOR_STRIDE
        proposals.append(Circle(x, y, LOCATOR_REFERENCE_RADIUS_PX * math.exp(log_radius)))
    return [circle for circle in proposals if not is_on_sphere(circle, tile)][:MAX_FALSE_PROPOSAL_COUNT]
