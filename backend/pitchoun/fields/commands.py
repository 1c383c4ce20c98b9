from typing import TextIO

import click
from apiflask import APIBlueprint
from pydantic import ValidationError

from pitchoun.fields.osm_import import FeatureCollection, import_pitches
from pitchoun.fields.town_import import load_towns

blueprint = APIBlueprint("field_commands", __name__, cli_group=None, enable_openapi=False)


@blueprint.cli.command("load-towns")
@click.option(
    "--country",
    "country_codes",
    multiple=True,
    help="ISO code, repeatable. Other countries then keep only towns of 15,000 people or more.",
)
def run_town_import(country_codes: tuple[str, ...]) -> None:
    """Replace the town table with the GeoNames towns of 500 people or more."""
    town_count = load_towns({code.upper() for code in country_codes})
    click.echo(f"Loaded {town_count} towns.")


@blueprint.cli.command("import-pitches")
@click.argument("geojson_file", type=click.File(encoding="utf-8-sig"))
def run_pitch_import(geojson_file: TextIO) -> None:
    """Create or update fields from a GeoJSON export of OpenStreetMap pitches."""
    try:
        collection = FeatureCollection.model_validate_json(geojson_file.read())
    except (ValidationError, UnicodeDecodeError) as error:
        message = f"{geojson_file.name} is not a GeoJSON FeatureCollection: {error}"
        raise click.ClickException(message) from error
    try:
        report = import_pitches(collection)
    except LookupError as error:
        raise click.ClickException(str(error)) from error
    click.echo(
        f"Created {report.created_count} fields, updated {report.updated_count}, "
        f"skipped {report.private_count} private pitches."
    )
    if report.errors:
        raise click.ClickException("\n".join(["unreadable features:", *report.errors]))
