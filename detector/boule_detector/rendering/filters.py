"""Blur and noise for textures and images."""

import cv2
import numpy as np

from boule_detector.rendering.arrays import FloatArray


def blur_image(image: FloatArray, sigma: float) -> FloatArray:
    return np.asarray(cv2.GaussianBlur(image, (0, 0), sigma))


def generate_noise(seed: int, size: int, falloff: float) -> FloatArray:
    """Return tileable noise of unit variance whose amplitude decays as frequency ** -falloff."""
    frequency = np.hypot(*np.meshgrid(np.fft.fftfreq(size, 1 / size), np.fft.fftfreq(size, 1 / size)))
    spectrum = np.fft.fft2(np.random.default_rng(seed).normal(size=(size, size))) / (frequency + 4) ** falloff
    noise = np.fft.ifft2(spectrum).real
    return np.asarray((noise - noise.mean()) / noise.std(), dtype=np.float32)
