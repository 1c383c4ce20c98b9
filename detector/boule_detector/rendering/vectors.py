"""Three-component vector arithmetic on tuples, which Numba keeps in registers."""

import math
from collections.abc import Callable
from typing import TypeVar, cast

import numba

from boule_detector.rendering.arrays import FloatArray, Vector

Kernel = TypeVar("Kernel", bound=Callable[..., object])


def compile_kernel(function: Kernel) -> Kernel:
    """Compile `function` without reference counting; it therefore cannot allocate arrays."""
    return cast(
        Kernel, numba.njit(fastmath=True, error_model="numpy", forceinline=True, _nrt=False)(function)
    )


@compile_kernel
def read_vector(values: FloatArray) -> Vector:
    return (values[0], values[1], values[2])


@compile_kernel
def add(a: Vector, b: Vector) -> Vector:
    return (a[0] + b[0], a[1] + b[1], a[2] + b[2])


@compile_kernel
def add_scaled(a: Vector, b: Vector, factor: float) -> Vector:
    return (a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor)


@compile_kernel
def subtract(a: Vector, b: Vector) -> Vector:
    return (a[0] - b[0], a[1] - b[1], a[2] - b[2])


@compile_kernel
def multiply(a: Vector, b: Vector) -> Vector:
    return (a[0] * b[0], a[1] * b[1], a[2] * b[2])


@compile_kernel
def scale(a: Vector, factor: float) -> Vector:
    return (a[0] * factor, a[1] * factor, a[2] * factor)


@compile_kernel
def dot(a: Vector, b: Vector) -> float:
    return a[0] * b[0] + a[1] * b[1] + a[2] * b[2]


@compile_kernel
def normalize(a: Vector) -> Vector:
    return scale(a, 1.0 / math.sqrt(dot(a, a) + 1e-20))


@compile_kernel
def mix(a: Vector, b: Vector, weight: float) -> Vector:
    return add_scaled(a, subtract(b, a), weight)


@compile_kernel
def saturate(value: float) -> float:
    return min(1.0, max(0.0, value))


@compile_kernel
def transform(matrix: FloatArray, a: Vector) -> Vector:
    return (
        matrix[0, 0] * a[0] + matrix[0, 1] * a[1] + matrix[0, 2] * a[2],
        matrix[1, 0] * a[0] + matrix[1, 1] * a[1] + matrix[1, 2] * a[2],
        matrix[2, 0] * a[0] + matrix[2, 1] * a[1] + matrix[2, 2] * a[2],
    )


@compile_kernel
def transform_transposed(matrix: FloatArray, a: Vector) -> Vector:
    return (
        matrix[0, 0] * a[0] + matrix[1, 0] * a[1] + matrix[2, 0] * a[2],
        matrix[0, 1] * a[0] + matrix[1, 1] * a[1] + matrix[2, 1] * a[2],
        matrix[0, 2] * a[0] + matrix[1, 2] * a[1] + matrix[2, 2] * a[2],
    )
