from pathlib import PurePath
from uuid import UUID

from sqlalchemy import select
from werkzeug.utils import secure_filename

from pitchoun.accounts.models import Profile
from pitchoun.concurrency import run_in_thread
from pitchoun.errors import (
    ConflictError,
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from pitchoun.extensions import db
from pitchoun.games import access
from pitchoun.games.lifecycle import publish_game
from pitchoun.games.models import Game
from pitchoun.games.permissions import MAX_PHOTO_COUNT, holds_spot
from pitchoun.games.visibility import build_visibility_filter
from pitchoun.media.images import MAX_PIXEL_COUNT, encode_photo
from pitchoun.media.models import Photo
from pitchoun.media.schemas import UploadPhotoRequest
from pitchoun.realtime.events import EventName

MAX_FILENAME_STEM_LENGTH = 60


def add_photo(profile: Profile, body: UploadPhotoRequest) -> Photo:
    # Decoding comes before the lock, so that it does not delay the game's scoring.
    _require_uploader(access.get_visible_game(body.game_id, profile), profile)
    upload = body.file.read()
    encoded = run_in_thread(lambda: encode_photo(upload))
    if encoded is None:
        message = f"file must be a JPEG, PNG or WebP image of at most {MAX_PIXEL_COUNT} pixels"
        raise InvalidInputError(ErrorCode.INVALID_IMAGE, "file", message)

    game = access.lock_visible_game(body.game_id, profile)
    _require_uploader(game, profile)
    for photo in game.photos:
        if photo.id == body.id and photo.uploader_id == profile.id:
            return photo
    if len(game.photos) >= MAX_PHOTO_COUNT:
        raise ConflictError(ErrorCode.PHOTO_LIMIT_REACHED, f"game has {MAX_PHOTO_COUNT} photos")
    stem = PurePath(secure_filename(body.file.filename or "")).stem[:MAX_FILENAME_STEM_LENGTH]
    photo = Photo(
        id=body.id,
        uploader_id=profile.id,
        filename=f"{stem or 'photo'}.jpg",
        width=encoded.width,
        height=encoded.height,
        content=encoded.content,
        thumbnail=encoded.thumbnail,
    )
    game.photos.append(photo)
    publish_game(game, EventName.GAME_UPDATED)
    db.session.commit()
    return photo


def get_visible_photo(photo_id: UUID, viewer: Profile, invite_token: str | None = None) -> Photo:
    is_visible = build_visibility_filter(viewer, invite_token)
    photo = db.session.scalar(select(Photo).join(Game).where(Photo.id == photo_id, is_visible))
    if photo is None:
        raise NotFoundError("photo")
    return photo


def delete_photo(profile: Profile, photo_id: UUID) -> None:
    photo = db.session.get(Photo, photo_id)
    if photo is None:
        raise NotFoundError("photo")
    if photo.uploader_id == profile.id:
        game = access.lock_game(photo.game_id)
    else:
        game = access.lock_organized_game(photo.game_id, profile)
    db.session.delete(photo)
    publish_game(game, EventName.GAME_UPDATED)
    db.session.commit()


def _require_uploader(game: Game, profile: Profile) -> None:
    if not holds_spot(game, profile):
        raise ForbiddenError(f"only participants may add a photo to game {game.id}")
    access.require_not_cancelled(game)
