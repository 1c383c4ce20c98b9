"""A pinhole camera. World units are millimetres with z up; pixel (0, 0) is the image's top-left corner."""

import math
from typing import NamedTuple

import numpy as np

from boule_detector.rendering.arrays import FloatArray, Vector, to_vector
from boule_detector.rendering.sampling import compute_rotation


class Circle(NamedTuple):
    x: float
    y: float
    r: float


class Camera(NamedTuple):
    position: Vector
    rotation: FloatArray
    """Rows are the camera's right, down and forward axes."""
    focal_length_px: float
    principal_x: float
    principal_y: float


def compute_camera_rotation(azimuth: float, tilt: float, roll: float) -> FloatArray:
    """Return `Camera.rotation` for a view `tilt` radians from straight down, toward `azimuth`."""
    return compute_rotation(azimuth, tilt - math.pi / 2, roll)[[1, 2, 0]]


def project_sphere(camera: Camera, center: Vector, radius_mm: float) -> Circle:
    """Return the circle with the area of the sphere's elliptical image, centred on the image of `center`."""
    x, y, z = to_vector(camera.rotation @ np.subtract(center, camera.position))
    z = max(z, 1.0)
    range_mm = max(math.hypot(x, y, z), radius_mm * 1.01)
    on_axis_radius_px = camera.focal_length_px * math.tan(math.asin(radius_mm / range_mm))
    return Circle(
        camera.principal_x + camera.focal_length_px * x / z,
        camera.principal_y + camera.focal_length_px * y / z,
        on_axis_radius_px / math.pow(z / range_mm, 1.5),
    )


def zoom_camera(camera: Camera, center_x: float, center_y: float, zoom: float, size_px: int) -> Camera:
    """Return the camera of a square of `size_px`, centred on a pixel of `camera`, magnified by `zoom`."""
    return camera._replace(
        focal_length_px=camera.focal_length_px * zoom,
        principal_x=(camera.principal_x - center_x) * zoom + size_px / 2,
        principal_y=(camera.principal_y - center_y) * zoom + size_px / 2,
    )
