"""A phone's imaging chain: tone curve, blur, noise, sharpening and JPEG compression."""

from random import Random

import cv2
import numpy as np

from boule_detector.rendering.arrays import FloatArray
from boule_detector.rendering.filters import blur_image
from boule_detector.rendering.sampling import sample_log_uniform


def apply_tone_curve(rng: Random, radiance: FloatArray) -> FloatArray:
    shoulder = rng.choice([0.0, rng.uniform(0, 0.9)])
    compressed = np.clip(radiance * (1 + shoulder / 2) / (1 + shoulder * radiance), 0, 1)
    image = cv2.pow(compressed, 1 / rng.uniform(1.8, 2.4))
    contrast = rng.choice([0.0, rng.uniform(0, 1.0)])
    return np.asarray(image + contrast * (image * image * (3 - 2 * image) - image))


def apply_motion_blur(rng: Random, image: FloatArray) -> FloatArray:
    kernel = np.zeros((5, 5), np.float32)
    across, down = rng.randint(-2, 2), rng.randint(0, 2)
    cv2.line(kernel, (2 - across, 2 - down), (2 + across, 2 + down), 1.0)
    # The rasterized line is made symmetric so that the blur does not shift the image.
    kernel = kernel + kernel[::-1, ::-1]
    return np.asarray(cv2.filter2D(image, -1, kernel / kernel.sum()))


def develop_jpeg(rng: Random, radiance: FloatArray, max_blur_px: float) -> bytes:
    """Return the JPEG file that a random camera would record for linear RGB `radiance`."""
    blur_px = sample_log_uniform(rng, 0.25, max_blur_px)
    # Optical blur acts on radiance, while downscaling acts on encoded values.
    if rng.random() < 0.4:
        image = apply_tone_curve(rng, blur_image(radiance, blur_px))
    else:
        image = blur_image(apply_tone_curve(rng, radiance), blur_px)
    if rng.random() < 0.12:
        image = apply_motion_blur(rng, image)
    noise = np.random.default_rng(rng.getrandbits(32)).standard_normal(
        (*image.shape[:2], 1), dtype=np.float32
    )
    image = image + noise * sample_log_uniform(rng, 0.002, 0.02)
    if rng.random() < 0.5:
        image = image + rng.uniform(0.2, 1.2) * (image - blur_image(image, rng.uniform(0.7, 1.8)))
    sampling = (
        cv2.IMWRITE_JPEG_SAMPLING_FACTOR_420 if rng.random() < 0.4 else cv2.IMWRITE_JPEG_SAMPLING_FACTOR_444
    )
    options = [cv2.IMWRITE_JPEG_QUALITY, rng.randint(72, 98), cv2.IMWRITE_JPEG_SAMPLING_FACTOR, sampling]
    _, encoded = cv2.imencode(".jpg", np.clip(image[..., ::-1] * 255 + 0.5, 0, 255).astype(np.uint8), options)
    return bytes(encoded)
