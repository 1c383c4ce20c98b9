"""The content of the two zoom levels."""

import itertools

import shapely
from shapely import Geometry

from map_builder.geometry import (
    KILOMETRE,
    clip_geometries,
    close_gaps,
    simplify_lines,
    simplify_rings,
)
from map_builder.land_cover import build_land_cover_layers
from map_builder.sources import Sources
from map_builder.tiles import TILE_BUFFER, TileAddress, TileSet, compute_tile_bounds
from map_builder.towns import Town

WORLD_ZOOM = 4
# Rows 0 and 12 to 15 are polar, and have no town.
WORLD_ROWS = range(1, 12)
MIN_WORLD_POPULATION = 20_000
TOWN_DISC_RADIUS_KM = 2.5

DETAIL_ZOOM = 8
DETAIL_COUNTRIES = {"AND", "BEL", "CHE", "DEU", "ESP", "FRA", "ITA", "LUX", "MCO", "NLD"}
# Europe only: the overseas territories of DETAIL_COUNTRIES are left to the world tiles.
DETAIL_COLUMNS = range(120, 143)
DETAIL_ROWS = range(79, 102)
DETAIL_MARGIN_KM = 25
# GSHHG shorelines are off by about 250 m. Growing the land keeps seafront pitches out of the sea.
SHORELINE_OFFSET_KM = 0.12
MAX_ROAD_GAP_KM = 1.5

BORDERS = "cultural/ne_10m_admin_0_boundary_lines_land"
ROADS = "cultural/ne_10m_roads"
MINOR_ROAD_TYPES = {"Secondary Highway", "Road", "Beltway", "Unknown"}


def find_addresses(
    zoom: int, columns: range, rows: range, areas: list[Geometry], margin_km: float
) -> list[TileAddress]:
    """Return the tiles that lie within `margin_km` of one of `areas`."""
    index = shapely.STRtree(areas)
    addresses = []
    for address in itertools.product(columns, rows):
        tile_box = shapely.box(*compute_tile_bounds(zoom, address))
        if len(index.query(tile_box.buffer(margin_km * KILOMETRE), predicate="intersects")):
            addresses.append(address)
    return addresses


def build_world_land(sources: Sources, towns: list[Town]) -> Geometry:
    """Return simplified land, with a disc added wherever that would leave a town in the water."""
    coasts, lakes, lake_islands = (
        shapely.union_all(
            shapely.buffer(simplify_rings(sources.read_shorelines("i", level), tolerance_km), 0)
        )
        for level, tolerance_km in [(1, 1.6), (2, 2.4), (3, 1.6)]
    )
    land = coasts.difference(lakes).union(lake_islands)
    shapely.prepare(land)
    discs = [
        shapely.Point(town.x, town.y).buffer(TOWN_DISC_RADIUS_KM * KILOMETRE, quad_segs=2)
        for town in towns
        if not shapely.contains_xy(land, town.x, town.y)
    ]
    return land.union(shapely.union_all(discs))


def build_world_tile_set(sources: Sources, towns: list[Town]) -> TileSet:
    main_towns = [town for town in towns if town.population >= MIN_WORLD_POPULATION]
    land = simplify_rings([build_world_land(sources, main_towns)], 0.5)
    highways = sources.read_natural_earth(
        ROADS, lambda road: road["type"] == "Major Highway" and road["continent"] == "Europe"
    )
    rivers = sources.read_natural_earth("physical/ne_50m_rivers_lake_centerlines")
    layers = {
        "shoreline": land,
        "river": simplify_lines(rivers, 4),
        "border": simplify_lines(sources.read_natural_earth(BORDERS), 3),
        "road": simplify_lines(highways, 2),
    }
    return TileSet(
        WORLD_ZOOM,
        find_addresses(WORLD_ZOOM, range(2**WORLD_ZOOM), WORLD_ROWS, land, margin_km=1),
        layers,
        main_towns,
    )


def build_detail_tile_set(sources: Sources, towns: list[Town]) -> TileSet:
    first_tile = (DETAIL_COLUMNS[0], DETAIL_ROWS[0])
    last_tile = (DETAIL_COLUMNS[-1], DETAIL_ROWS[-1])
    bounds = (
        compute_tile_bounds(DETAIL_ZOOM, first_tile, TILE_BUFFER)[:2]
        + compute_tile_bounds(DETAIL_ZOOM, last_tile, TILE_BUFFER)[2:]
    )

    def prepare_lines(lines: list[Geometry]) -> list[Geometry]:
        return simplify_lines(clip_geometries(lines, bounds), 0.1)

    coasts = simplify_rings(clip_geometries(sources.read_shorelines("f", 1), bounds), 0.05)
    land = shapely.union_all(shapely.buffer(coasts, SHORELINE_OFFSET_KM * KILOMETRE, quad_segs=2))
    lakes = clip_geometries(
        sources.read_shorelines("f", 2) + sources.read_shorelines("f", 3), bounds
    )
    rivers = prepare_lines(sources.read_rivers())
    highways = prepare_lines(
        sources.read_natural_earth(ROADS, lambda road: road["type"] == "Major Highway")
    )
    roads = prepare_lines(
        sources.read_natural_earth(ROADS, lambda road: road["type"] in MINOR_ROAD_TYPES)
    )
    layers = {
        **build_land_cover_layers(sources.read_land_cover(), towns, rivers, bounds),
        "shoreline": simplify_rings([land, *lakes], 0.08),
        "river": rivers,
        "border": prepare_lines(sources.read_natural_earth(BORDERS)),
        "railway": prepare_lines(sources.read_natural_earth("cultural/ne_10m_railroads")),
        "road": close_gaps(roads, roads + highways, MAX_ROAD_GAP_KM),
        "highway": close_gaps(highways, roads + highways, MAX_ROAD_GAP_KM),
    }
    countries = sources.read_natural_earth(
        "cultural/ne_10m_admin_0_countries", lambda country: country["ADM0_A3"] in DETAIL_COUNTRIES
    )
    addresses = find_addresses(
        DETAIL_ZOOM, DETAIL_COLUMNS, DETAIL_ROWS, countries, DETAIL_MARGIN_KM
    )
    return TileSet(DETAIL_ZOOM, addresses, layers, towns)
