"""Command line: python -m map_builder SOURCE_DIRECTORY OUTPUT_DIRECTORY."""

import argparse
from pathlib import Path

from map_builder.sources import Sources
from map_builder.tile_sets import build_detail_tile_set, build_world_tile_set
from map_builder.tiles import write_tiles
from map_builder.towns import load_towns

MAX_TOTAL_BYTES = 12_000_000


def main() -> None:
    parser = argparse.ArgumentParser(prog="map_builder", description="Build the app's map tiles.")
    parser.add_argument("source_directory", type=Path, help="data packages (see docs/map.md)")
    parser.add_argument("output_directory", type=Path, help="its .tile files are replaced")
    arguments = parser.parse_args()

    sources = Sources(arguments.source_directory)
    towns = load_towns(sources)
    tile_sets = [build_world_tile_set(sources, towns), build_detail_tile_set(sources, towns)]
    write_tiles(tile_sets, arguments.output_directory)

    sizes = [path.stat().st_size for path in arguments.output_directory.glob("*.tile")]
    print(f"{len(sizes)} tiles, {sum(sizes)} bytes, largest {max(sizes)} bytes")
    if sum(sizes) > MAX_TOTAL_BYTES:
        raise SystemExit(f"total tile size must be <= {MAX_TOTAL_BYTES} bytes, got {sum(sizes)}")


if __name__ == "__main__":
    main()
