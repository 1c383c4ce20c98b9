import math

import numpy as np
import pytest

from boule_detector.rendering.camera import Camera, compute_camera_rotation, project_sphere, zoom_camera


def create_camera(tilt=0.0):
    return Camera((0.0, 0.0, 1000.0), compute_camera_rotation(0.0, tilt, 0.3), 1500.0, 750.0, 1000.0)


def test_camera_rotation_is_orthonormal():
    rotation = compute_camera_rotation(1.0, 0.4, 2.0)

    assert rotation @ rotation.T == pytest.approx(np.eye(3))


def test_tilt_is_the_angle_from_straight_down():
    assert create_camera(tilt=0.4).rotation[2, 2] == pytest.approx(-math.cos(0.4))


def test_sphere_on_the_axis_projects_to_the_principal_point():
    circle = project_sphere(create_camera(), (0.0, 0.0, 0.0), 10.0)

    assert circle == pytest.approx((750.0, 1000.0, 15.0), abs=0.01)


def test_zoom_centres_and_magnifies_a_circle():
    camera, center = create_camera(tilt=0.2), (200.0, -100.0, 36.5)
    circle = project_sphere(camera, center, 36.5)

    zoomed = project_sphere(zoom_camera(camera, circle.x, circle.y, 2.0, 64), center, 36.5)

    assert zoomed == pytest.approx((32.0, 32.0, 2 * circle.r))
