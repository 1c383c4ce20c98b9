from urllib.parse import urlencode

from pitchoun.links import build_public_url
from pitchoun.media.models import Photo
from pitchoun.media.schemas import PhotoSchema, PhotoSize


def serialize_photo(photo: Photo, can_delete: bool, invite_token: str | None = None) -> PhotoSchema:
    return PhotoSchema(
        id=photo.id,
        url=_build_photo_url(photo, PhotoSize.FULL, invite_token),
        thumbnail_url=_build_photo_url(photo, PhotoSize.THUMBNAIL, invite_token),
        width=photo.width,
        height=photo.height,
        can_delete=can_delete,
    )


def _build_photo_url(photo: Photo, size: PhotoSize, invite_token: str | None) -> str:
    query = {"size": size, "inviteToken": invite_token} if invite_token else {"size": size}
    return build_public_url(f"/media/{photo.id}?{urlencode(query)}")
