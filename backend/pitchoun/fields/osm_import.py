"""Imports OpenStreetMap pitches from a GeoJSON FeatureCollection."""

from dataclasses import dataclass
from statistics import fmean
from typing import Annotated, Literal

from pydantic import AliasChoices, AliasPath, BaseModel, BeforeValidator, ValidationError
from pydantic import Field as SchemaField
from sqlalchemy import select

from pitchoun.extensions import db
from pitchoun.fields.models import Field
from pitchoun.fields.schemas import MAX_ADDRESS_LENGTH, MAX_FIELD_NAME_LENGTH, FieldSource
from pitchoun.fields.towns import find_nearest_town, find_surrounding_town
from pitchoun.geography import Position
from pitchoun.schemas import PRINTABLE, SINGLE_LINE, Latitude, Longitude

CLOSED_ACCESS_VALUES = {"private", "no"}
OSM_ID_ALIASES = AliasChoices(
    AliasPath("properties", "osm_id"),
    AliasPath("properties", "@id"),
    AliasPath("properties", "id"),
    "id",
)


def flatten_coordinates(coordinates: object) -> list[object]:
    """Return the [lng, lat] pairs of a geometry of any nesting depth, without altitudes."""
    if not isinstance(coordinates, list):
        return [coordinates]
    if coordinates and not isinstance(coordinates[0], list):
        return [coordinates[:2]]
    return [pair for child in coordinates for pair in flatten_coordinates(child)]


Tag = Annotated[str, SINGLE_LINE, PRINTABLE] | None


class Geometry(BaseModel):
    coordinates: Annotated[
        set[tuple[Longitude, Latitude]],
        SchemaField(min_length=1),
        BeforeValidator(flatten_coordinates),
    ]

    @property
    def center(self) -> Position:
        longitudes, latitudes = zip(*self.coordinates, strict=True)
        return Position(fmean(latitudes), fmean(longitudes))


class Tags(BaseModel, coerce_numbers_to_str=True):
    name: Tag = None
    access: Tag = None
    house_number: Tag = SchemaField(None, alias="addr:housenumber")
    street: Tag = SchemaField(None, validation_alias=AliasChoices("addr:street", "nearest_street"))
    city: Tag = SchemaField(None, validation_alias=AliasChoices("addr:city", "commune"))


class Pitch(BaseModel, coerce_numbers_to_str=True):
    osm_id: Annotated[str, SchemaField(max_length=40), PRINTABLE] = SchemaField(
        validation_alias=OSM_ID_ALIASES
    )
    geometry: Geometry
    properties: Tags | None = None


class FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[object]


@dataclass
class ImportReport:
    errors: list[str]
    created_count: int = 0
    updated_count: int = 0
    private_count: int = 0


def import_pitches(collection: FeatureCollection) -> ImportReport:
    """Create or update one field per readable feature. Requires a loaded town table."""
    report = ImportReport(errors=[])
    for index, feature in enumerate(collection.features):
        try:
            _import_pitch(Pitch.model_validate(feature), report)
        except ValidationError as error:
            report.errors.append(_describe_error(index, feature, error))
    db.session.commit()
    return report


def _import_pitch(pitch: Pitch, report: ImportReport) -> None:
    tags = pitch.properties or Tags()
    field = db.session.scalar(select(Field).where(Field.osm_id == pitch.osm_id))
    if tags.access in CLOSED_ACCESS_VALUES:
        report.private_count += 1
        if field is not None:
            field.is_public = False
        return
    position = pitch.geometry.center
    town, nearest_town = find_surrounding_town(position), find_nearest_town(position)
    if town is None or nearest_town is None:
        raise LookupError("the towns table is empty; run `flask load-towns` first")
    if field is None:
        field = Field(source=FieldSource.OSM, osm_id=pitch.osm_id)
        db.session.add(field)
        report.created_count += 1
    else:
        report.updated_count += 1
    city = tags.city or town.name
    street_address = " ".join(filter(None, [tags.house_number, tags.street]))
    name = tags.name or f"Pétanque {tags.street or city}"
    address = ", ".join(filter(None, [street_address, city]))
    field.set_text(name[:MAX_FIELD_NAME_LENGTH], address[:MAX_ADDRESS_LENGTH], town)
    field.lat, field.lng, field.time_zone = position.lat, position.lng, nearest_town.time_zone
    field.is_public = True


class _IdentifiedFeature(BaseModel):
    osm_id: object = SchemaField("no id", validation_alias=OSM_ID_ALIASES)


def _describe_error(index: int, feature: object, error: ValidationError) -> str:
    osm_id = _IdentifiedFeature.model_validate(feature if isinstance(feature, dict) else {}).osm_id
    detail = error.errors()[0]
    return f"features[{index}] ({osm_id}): {'.'.join(map(str, detail['loc']))}: {detail['msg']}"
