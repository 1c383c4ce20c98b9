from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from pitchoun.accounts.models import Profile
from pitchoun.errors import (
    ConflictError,
    ErrorCode,
    InvalidInputError,
    NotFoundError,
)
from pitchoun.extensions import db
from pitchoun.fields import towns
from pitchoun.fields.models import FavoriteCourt, Field, Town
from pitchoun.fields.schemas import CreateFieldRequest, FieldSearchQuery, FieldSource
from pitchoun.games.models import Game
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.geography import Position, build_chord_expression, build_radius_filter
from pitchoun.idempotency import lock_client_id
from pitchoun.text import normalize_search_prefixes

DUPLICATE_RADIUS_KM = 0.05


def search_fields(viewer: Profile | None, query: FieldSearchQuery) -> list[Field]:
    if query.q:
        return find_fields_by_text(viewer, query.q, query.position, query.limit)
    if query.position is None:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "q", "q, or lat and lng, is required")
    nearby_fields = _select_nearby_fields(viewer, query.position, query.radius)
    return list(db.session.scalars(nearby_fields.limit(query.limit)))


def find_fields_by_text(
    viewer: Profile | None, text: str, origin: Position | None, limit: int
) -> list[Field]:
    """Match fields in which every word of `text` starts a word of the name, address or town."""
    readings = normalize_search_prefixes(text)
    if not readings:
        return []
    alternatives_by_word = zip(*(reading.split() for reading in readings), strict=True)
    word_filters = (
        or_(*(Field.search_text.like(f"% {word}%") for word in set(alternatives)))
        for alternatives in alternatives_by_word
    )
    query = (
        select(Field)
        .where(_build_field_filter(viewer), *word_filters)
        .order_by(build_chord_expression(Field.point, origin or towns.CENTER_OF_FRANCE))
    )
    return list(db.session.scalars(query.limit(limit)))


def find_duplicate_field(viewer: Profile | None, position: Position) -> Field | None:
    nearby_fields = _select_nearby_fields(viewer, position, DUPLICATE_RADIUS_KM)
    return db.session.scalar(nearby_fields.where(~Field.is_approximate).limit(1))


def get_visible_field(field_id: UUID, viewer: Profile | None) -> Field:
    field = db.session.scalar(
        select(Field).where(Field.id == field_id, _build_field_filter(viewer))
    )
    if field is None:
        raise NotFoundError("field")
    return field


def create_field(profile: Profile, body: CreateFieldRequest) -> Field:
    lock_client_id(body.id)
    if existing_field := db.session.get(Field, body.id):
        if existing_field.created_by != profile.id:
            raise ConflictError(ErrorCode.CONFLICT, f"id {body.id} is already in use", "id")
        return existing_field
    town = _resolve_town(body)
    position = body.position or town.position
    field = Field(
        id=body.id,
        lat=position.lat,
        lng=position.lng,
        time_zone=(towns.find_nearest_town(position) or town).time_zone,
        is_approximate=body.position is None,
        source=FieldSource.USER,
        created_by=profile.id,
    )
    field.set_text(body.name, body.address or town.name, town)
    db.session.add(field)
    db.session.commit()
    return field


def list_favorites(profile: Profile) -> list[Field]:
    query = (
        select(Field)
        .join(FavoriteCourt)
        .where(FavoriteCourt.profile_id == profile.id, _build_field_filter(profile))
        .order_by(FavoriteCourt.added_at.desc())
    )
    return list(db.session.scalars(query))


def add_favorite(profile: Profile, field_id: UUID) -> None:
    field = get_visible_field(field_id, profile)
    db.session.execute(
        insert(FavoriteCourt)
        .values(profile_id=profile.id, field_id=field.id)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def remove_favorite(profile: Profile, field_id: UUID) -> None:
    db.session.execute(delete(FavoriteCourt).filter_by(profile_id=profile.id, field_id=field_id))
    db.session.commit()


def _build_field_filter(viewer: Profile | None) -> ColumnElement[bool]:
    """A private field is visible to its creator and to those who can see one of its games."""
    if viewer is None:
        return Field.is_public.expression
    hosts_visible_game = (
        select(Game.id).where(Game.field_id == Field.id, build_visibility_filter(viewer)).exists()
    )
    return or_(Field.is_public, Field.created_by == viewer.id, hosts_visible_game)


def _select_nearby_fields(
    viewer: Profile | None, center: Position, radius_km: float
) -> Select[Field]:
    return (
        select(Field)
        .where(build_radius_filter(Field.point, center, radius_km), _build_field_filter(viewer))
        .order_by(build_chord_expression(Field.point, center))
    )


def _resolve_town(body: CreateFieldRequest) -> Town:
    if body.position is not None:
        town = towns.find_surrounding_town(body.position)
    elif body.town_id is not None:
        town = db.session.get(Town, body.town_id)
    else:
        town = next(iter(towns.find_towns_in_address(body.address, origin=None)), None)
    if town is None:
        raise InvalidInputError(
            ErrorCode.ADDRESS_NOT_FOUND, "address", "address, townId or position matches no town"
        )
    return town
