"""Generalized vegetation and built-up areas, as contours of two raster fields.

MODIS cells are 5 km wide, too coarse to show a village. Each town therefore adds a Gaussian
kernel sized by its population, which is contoured as built-up area. Vegetation is thinned around
towns and along rivers.
"""

import math

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray
from scipy import ndimage
from shapely import Geometry

from map_builder.geometry import KILOMETRE, Bounds, FloatArray, compute_latitudes, simplify_rings
from map_builder.towns import Town

CELL_SIZE_KM = 0.35
CELL_SIZE = CELL_SIZE_KM * KILOMETRE
VEGETATION_TOLERANCE_KM = 0.28
SETTLEMENT_TOLERANCE_KM = 0.15
LAND_COVER_CELLS_PER_DEGREE = 20

# Indexed by IGBP class: water, five forests, two shrublands, woody savanna, savanna, grassland,
# wetland, cropland, urban, cropland mosaic, snow, barren.
VEGETATION_BY_CLASS = np.array(
    [0.45, 1, 1, 1, 1, 1, 0.72, 0.58, 0.88, 0.68, 0.56, 0.56, 0.42, 0.36, 0.58, 0, 0]
)
VEGETATION_THRESHOLDS = [0.25, 0.37, 0.47, 0.555, 0.72]
SETTLEMENT_THRESHOLDS = [0.62, 1.6, 3.2]
INHABITANTS_PER_KM2 = 4_500
MAX_TOWN_RADIUS_KM = 3.5
# Smaller villages get a clearing but no built-up area, which would be hidden by their dot.
MIN_SETTLEMENT_POPULATION = 1_000
CLEARING_MARGIN_KM = 1.1
VALLEY_SIGMA_KM = 0.9


def sample_vegetation(land_cover: NDArray[np.uint8], bounds: Bounds) -> FloatArray:
    """Resample the land cover to a grid over `bounds`, from 0 (bare) to 1 (forest)."""
    left, top, right, bottom = bounds
    rows = (90 - compute_latitudes(np.arange(top, bottom, CELL_SIZE))) * LAND_COVER_CELLS_PER_DEGREE
    columns = np.arange(left, right, CELL_SIZE) * 360 * LAND_COVER_CELLS_PER_DEGREE
    classes = land_cover[np.ix_(rows.astype(int), columns.astype(int))]
    return np.asarray(ndimage.gaussian_filter(VEGETATION_BY_CLASS[classes], 2.2 / CELL_SIZE_KM))


def add_kernel(field: FloatArray, column: float, row: float, sigma_km: float, peak: float) -> None:
    sigma = sigma_km / CELL_SIZE_KM
    row_count, column_count = field.shape
    rows = np.arange(max(0, int(row - 4 * sigma)), min(row_count, int(row + 4 * sigma) + 2))
    columns = np.arange(
        max(0, int(column - 4 * sigma)), min(column_count, int(column + 4 * sigma) + 2)
    )
    field[np.ix_(rows, columns)] += peak * np.outer(
        np.exp(-0.5 * ((rows - row) / sigma) ** 2), np.exp(-0.5 * ((columns - column) / sigma) ** 2)
    )


def compute_valleys(rivers: list[Geometry], bounds: Bounds, shape: tuple[int, ...]) -> FloatArray:
    """Return a grid over `bounds` that is about 1 on a river and falls to 0 away from it."""
    points = shapely.get_coordinates(shapely.segmentize(rivers, CELL_SIZE))
    columns, rows = ((points - bounds[:2]) / CELL_SIZE).astype(int).T
    mask = np.zeros(shape)
    mask[rows.clip(0, shape[0] - 1), columns.clip(0, shape[1] - 1)] = 1
    sigma = VALLEY_SIGMA_KM / CELL_SIZE_KM
    return np.asarray(ndimage.gaussian_filter(mask, sigma) * sigma * math.sqrt(2 * math.pi))


def trace_contours(field: FloatArray, threshold: float, bounds: Bounds) -> list[Geometry]:
    # Padding with one cell of zeros closes the contours that reach the edge of the grid.
    contours = contourpy.contour_generator(z=np.pad(field, 1)).lines(threshold)
    return [
        shapely.polygons((np.asarray(contour) - 1) * CELL_SIZE + bounds[:2])
        for contour in contours
        if len(contour) > 3
    ]


def build_land_cover_layers(
    land_cover: NDArray[np.uint8], towns: list[Town], rivers: list[Geometry], bounds: Bounds
) -> dict[str, list[Geometry]]:
    left, top, right, bottom = bounds
    vegetation = sample_vegetation(land_cover, bounds)
    settlement = np.zeros_like(vegetation)
    for town in towns:
        if left < town.x < right and top < town.y < bottom:
            column, row = (town.x - left) / CELL_SIZE, (town.y - top) / CELL_SIZE
            radius_km = math.sqrt(town.population / INHABITANTS_PER_KM2 / math.pi)
            radius_km = min(radius_km, MAX_TOWN_RADIUS_KM)
            add_kernel(vegetation, column, row, radius_km + CLEARING_MARGIN_KM, peak=-0.16)
            if town.population >= MIN_SETTLEMENT_POPULATION:
                add_kernel(settlement, column, row, radius_km + 0.25, peak=1)
    vegetation -= 0.15 * settlement + 0.2 * compute_valleys(rivers, bounds, vegetation.shape)

    return {
        f"{name}{level}": simplify_rings(trace_contours(field, threshold, bounds), tolerance_km)
        for name, field, thresholds, tolerance_km in [
            ("vegetation", vegetation, VEGETATION_THRESHOLDS, VEGETATION_TOLERANCE_KM),
            ("settlement", settlement, SETTLEMENT_THRESHOLDS, SETTLEMENT_TOLERANCE_KM),
        ]
        for level, threshold in enumerate(thresholds, start=1)
    }
