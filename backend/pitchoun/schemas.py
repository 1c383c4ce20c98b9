"""Base classes and value types for request and response schemas."""

import unicodedata
from enum import StrEnum
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    model_validator,
)
from pydantic.alias_generators import to_camel

from pitchoun.geography import Position

DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 50


class Level(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    CONFIRMED = "confirmed"
    EXPERT = "expert"


class Role(StrEnum):
    POINTER = "pointer"
    SHOOTER = "shooter"
    BOTH = "both"


class Locale(StrEnum):
    EN = "en"
    FR = "fr"


class Schema(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def normalize_whitespace(value: object) -> object:
    if not isinstance(value, str):
        return value
    return " ".join(unicodedata.normalize("NFC", value).split())


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(character) in {"Cc", "Cs"} for character in value):
        raise ValueError("must not contain control characters")
    return value


# Length constraints precede these two in each Annotated, so that they reach the OpenAPI file.
SINGLE_LINE = BeforeValidator(normalize_whitespace)
PRINTABLE = AfterValidator(reject_control_characters)

SearchText = Annotated[str, Field(max_length=200), SINGLE_LINE, PRINTABLE]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
RadiusKm = Annotated[float, Field(gt=0, le=MAX_RADIUS_KM, description="In kilometres.")]


class PositionQuery(Schema):
    lat: Latitude
    lng: Longitude

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class AreaQuery(PositionQuery):
    radius: RadiusKm = DEFAULT_RADIUS_KM


class OptionalPosition(Schema):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def position(self) -> Position | None:
        return None if self.lat is None or self.lng is None else Position(self.lat, self.lng)
