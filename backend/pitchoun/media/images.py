from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
FULL_SIDE_PX = 1600
THUMBNAIL_SIDE_PX = 400
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(upload: bytes) -> EncodedPhoto | None:
    """Return upright JPEGs without metadata, or None for an unreadable or oversized image."""
    try:
        with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                return None
            source.thumbnail((FULL_SIDE_PX, FULL_SIDE_PX), reducing_gap=1)
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None
    # A new image carries none of the source's EXIF, XMP or comments.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    content = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    return EncodedPhoto(content, _encode_jpeg(image), upright.width, upright.height)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
