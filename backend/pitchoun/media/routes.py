from io import BytesIO
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request, send_file

from pitchoun.accounts.authentication import get_current_profile, require_authentication
from pitchoun.media import service
from pitchoun.media.schemas import PhotoQuery, PhotoSchema, PhotoSize, UploadPhotoRequest
from pitchoun.media.serializers import serialize_photo

MAX_UPLOAD_BYTES = 15 * 1024 * 1024

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def set_upload_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/media")
@require_authentication
@blueprint.input(UploadPhotoRequest, location="files", arg_name="body")
@blueprint.output(PhotoSchema, 201)
def upload_photo(body: UploadPhotoRequest) -> PhotoSchema:
    """Add a JPEG, PNG or WebP photo of at most 15 MiB and 50 megapixels to a game (participants).

    Errors: invalid_image, payload_too_large, photo_limit_reached.
    """
    return serialize_photo(service.add_photo(get_current_profile(), body), can_delete=True)


@blueprint.get("/media/<uuid:photo_id>")
@require_authentication
@blueprint.input(PhotoQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(photo_id: UUID, query: PhotoQuery) -> Response:
    """Download a photo of a game that the caller may see."""
    photo = service.get_visible_photo(photo_id, get_current_profile(), query.invite_token)
    content = photo.thumbnail if query.size == PhotoSize.THUMBNAIL else photo.content
    response = send_file(
        BytesIO(content), "image/jpeg", download_name=photo.filename, etag=photo.id.hex
    )
    response.cache_control.private = True
    return response


@blueprint.delete("/media/<uuid:photo_id>")
@require_authentication
@blueprint.output(EmptySchema, 204)
def delete_photo(photo_id: UUID) -> str:
    """Delete a photo (its uploader or the organizer)."""
    service.delete_photo(get_current_profile(), photo_id)
    return ""
