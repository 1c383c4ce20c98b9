from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, or_, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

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
from pitchoun.games.visibility import build_personal_access_filters
from pitchoun.geography import Position, build_chord_expression, is_within_radius
from pitchoun.idempotency import lock_client_id
from pitchoun.text import normalize_search_prefixes

DUPLICATE_RADIUS_KM = 0.05
NEARBY_CANDIDATE_COUNT = 300


def search_fields(viewer: Profile | None, query: FieldSearchQuery) -> list[Field]:
    if query.q:
        return find_fields_by_text(viewer, query.q, query.position, query.limit)
    if query.position is None:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "q", "q, or lat and lng, is required")
    fields = db.session.scalars(_select_nearest_fields(viewer, query.position).limit(query.limit))
    return [row for row in fields if is_within_radius(row.position, query.position, query.radius)]


def find_fields_by_text(
    viewer: Profile | None, text: str, origin: Position | None, limit: int
) -> list[Field]:
    """Match fields in which every word of `text` starts a word of the name, address or town."""
    readings = normalize_search_prefixes(text)
    if not readings:
        return []
    center = origin or towns.CENTER_OF_FRANCE

    def find_matches(source: type[Field], *conditions: ColumnElement[bool]) -> list[Field]:
        word_filters = (
            or_(*(source.search_text.like(f"% {word}%") for word in set(alternatives)))
            for alternatives in zip(*(reading.split() for reading in readings), strict=True)
        )
        # "+ 0" stops the planner from scanning the position index for matches that are far away.
        distance = build_chord_expression(source.point, center) + 0
        query = select(source).where(*conditions, *word_filters).order_by(distance)
        return list(db.session.scalars(query.limit(limit)))

    # A common word fills the page from nearby fields. A rare one is cheap in the trigram index.
    nearby_fields = _select_nearest_fields(viewer, center).limit(NEARBY_CANDIDATE_COUNT)
    nearby_matches = find_matches(aliased(Field, nearby_fields.subquery()))
    if len(nearby_matches) == limit:
        return nearby_matches
    return find_matches(Field, _build_field_filter(viewer))


def find_duplicate_field(viewer: Profile | None, position: Position) -> Field | None:
    field = db.session.scalar(
        _select_nearest_fields(viewer, position).where(~Field.is_approximate).limit(1)
    )
    return (
        field if field and is_within_radius(field.position, position, DUPLICATE_RADIUS_KM) else None
    )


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
    visible_game_fields = union_all(
        *(select(Game.field_id).where(access) for access in build_personal_access_filters(viewer))
    )
    return or_(Field.is_public, Field.created_by == viewer.id, Field.id.in_(visible_game_fields))


def _select_nearest_fields(viewer: Profile | None, center: Position) -> Select[Field]:
    """The index returns rows nearest first, so a limit bounds the work at any density."""
    distance = build_chord_expression(Field.point, center)
    return select(Field).where(_build_field_filter(viewer)).order_by(distance)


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
