"""Vector and array types. They do not depend on Numba."""

import numpy as np
from numpy.typing import NDArray

Vector = tuple[float, float, float]
FloatArray = NDArray[np.floating]
ByteArray = NDArray[np.uint8]
IndexArray = NDArray[np.int32]

ZERO: Vector = (0.0, 0.0, 0.0)
ONE: Vector = (1.0, 1.0, 1.0)


def to_vector(values: FloatArray) -> Vector:
    return (float(values[0]), float(values[1]), float(values[2]))
