from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from pitchoun.accounts.authentication import (
    accept_authentication,
    get_current_profile,
    get_optional_profile,
    require_authentication,
)
from pitchoun.fields import service, towns
from pitchoun.fields.schemas import (
    AddressMatches,
    CreateFieldRequest,
    DuplicateField,
    FieldList,
    FieldSchema,
    FieldSearchQuery,
    NearestTown,
    PlaceSearchQuery,
    TownList,
)
from pitchoun.schemas import PositionQuery

ADDRESS_FIELD_LIMIT = 8

blueprint = APIBlueprint("fields", __name__)


@blueprint.get("/fields")
@accept_authentication
@blueprint.input(FieldSearchQuery, location="query", arg_name="query")
@blueprint.output(FieldList)
def search_fields(query: FieldSearchQuery) -> dict[str, object]:
    """List the fields that match `q`, or else those within `radius`, nearest first."""
    return {"items": service.search_fields(get_optional_profile(), query)}


@blueprint.post("/fields")
@require_authentication
@blueprint.input(CreateFieldRequest, arg_name="body")
@blueprint.output(FieldSchema, 201)
def create_field(body: CreateFieldRequest) -> FieldSchema:
    """Create a field, private until a public game uses it. Error: address_not_found."""
    return FieldSchema.model_validate(service.create_field(get_current_profile(), body))


@blueprint.get("/fields/duplicate")
@accept_authentication
@blueprint.input(PositionQuery, location="query", arg_name="query")
@blueprint.output(DuplicateField)
def find_duplicate_field(query: PositionQuery) -> dict[str, object]:
    """Find an existing field within 50 m, to offer in place of a new one."""
    return {"field": service.find_duplicate_field(get_optional_profile(), query.position)}


@blueprint.get("/fields/<uuid:field_id>")
@accept_authentication
@blueprint.output(FieldSchema)
def get_field(field_id: UUID) -> FieldSchema:
    """Get a field."""
    return FieldSchema.model_validate(service.get_visible_field(field_id, get_optional_profile()))


@blueprint.get("/addresses")
@accept_authentication
@blueprint.input(PlaceSearchQuery, location="query", arg_name="query")
@blueprint.output(AddressMatches)
def resolve_address(query: PlaceSearchQuery) -> dict[str, object]:
    """List the fields that match a typed address, and the towns that it names."""
    viewer = get_optional_profile()
    return {
        "fields": service.find_fields_by_text(viewer, query.q, query.position, ADDRESS_FIELD_LIMIT),
        "towns": towns.find_towns_in_address(query.q, query.position),
    }


@blueprint.get("/towns")
@blueprint.input(PlaceSearchQuery, location="query", arg_name="query")
@blueprint.output(TownList)
def search_towns(query: PlaceSearchQuery) -> dict[str, object]:
    """List up to 10 towns whose name starts with `q` (2 characters or more)."""
    return {"items": towns.search_towns(query.q, query.position)}


@blueprint.get("/towns/nearest")
@blueprint.input(PositionQuery, location="query", arg_name="query")
@blueprint.output(NearestTown)
def find_nearest_town(query: PositionQuery) -> dict[str, object]:
    """Find the town that best names a position."""
    return {"town": towns.find_surrounding_town(query.position)}


@blueprint.get("/me/favorites")
@require_authentication
@blueprint.output(FieldList)
def list_favorites() -> dict[str, object]:
    """List favorite fields, most recently added first."""
    return {"items": service.list_favorites(get_current_profile())}


@blueprint.put("/me/favorites/<uuid:field_id>")
@require_authentication
@blueprint.output(EmptySchema, 204)
def add_favorite(field_id: UUID) -> str:
    """Add a field to the favorites. Idempotent."""
    service.add_favorite(get_current_profile(), field_id)
    return ""


@blueprint.delete("/me/favorites/<uuid:field_id>")
@require_authentication
@blueprint.output(EmptySchema, 204)
def remove_favorite(field_id: UUID) -> str:
    """Remove a field from the favorites. Idempotent."""
    service.remove_favorite(get_current_profile(), field_id)
    return ""
