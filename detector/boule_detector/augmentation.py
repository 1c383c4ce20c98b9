"""Augmentations shared by both networks' batches."""

from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor

from boule_detector.networks import PADDING_VALUE
from boule_detector.rendering.arrays import ByteArray, FloatArray


def sample_axis_symmetry(rng: Random) -> FloatArray:
    """Return one of the eight symmetries of a square, as a 2×2 matrix."""
    symmetry = np.diag([rng.choice([-1.0, 1.0]), rng.choice([-1.0, 1.0])])
    return symmetry[::-1] if rng.random() < 0.5 else symmetry


def warp_image(image: ByteArray, linear: FloatArray, offset: FloatArray, size_px: int) -> ByteArray:
    """Map point p to `linear @ p + offset`, in coordinates where a pixel's centre is at +0.5."""
    matrix = np.column_stack([linear, offset + linear.sum(axis=1) / 2 - 0.5])
    return np.asarray(cv2.warpAffine(image, matrix, (size_px, size_px), borderMode=cv2.BORDER_REPLICATE))


def jitter_color(rng: Random, image: ByteArray) -> ByteArray:
    """Change saturation, white balance, contrast and brightness with one colour matrix."""
    saturation, gain = rng.uniform(0.6, 1.45), rng.lognormvariate(0, 0.17)
    balance = np.array([[gain * rng.lognormvariate(0, 0.035)] for _ in range(3)])
    matrix = np.full((3, 4), (1 - saturation) / 3) + saturation * np.eye(3, 4)
    matrix[:, 3] = rng.gauss(0, 9) + 60 * (1 - gain)
    return np.asarray(cv2.transform(image, matrix * balance))


def jitter_processing(rng: Random, image: ByteArray) -> ByteArray:
    """Imitate strong in-camera processing: crushed shadows, then sharpening or smoothing."""
    black_level, gamma = rng.uniform(0, 0.18), rng.lognormvariate(0, 0.2)
    levels = np.clip((np.linspace(0, 1, 256) - black_level) / (1 - black_level), 0, 1) ** gamma
    image = cv2.LUT(image, (levels * 255).astype(np.uint8))
    amount = rng.uniform(-0.7, 1.3)
    blurred = cv2.GaussianBlur(image, (0, 0), sigmaX=rng.uniform(0.5, 2), sigmaY=rng.uniform(0.5, 2))
    return np.asarray(cv2.addWeighted(image, 1 + amount, blurred, -amount, 0))


def pad_side(rng: Random, image: ByteArray, width_px: int) -> tuple[int, int, int, int]:
    """Fill one side of `image` as a photo's edge would; return the remaining left, top, right, bottom."""
    size_px, side = len(image), rng.randrange(4)
    bounds = [0, 0, size_px, size_px]
    bounds[side] = width_px if side < 2 else size_px - width_px
    left, top, right, bottom = bounds
    image[:top], image[bottom:], image[:, :left], image[:, right:] = (PADDING_VALUE,) * 4
    return left, top, right, bottom


def stack_images(images: list[ByteArray]) -> Tensor:
    """Return an NCHW float tensor with channels-last strides, the fastest layout on a CPU."""
    return torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2).float()
