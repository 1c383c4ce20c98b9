from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import (
    create_game,
    encode_image,
    generate_id,
    get_error,
    get_game,
    run_concurrently,
    upload_photo,
)


@pytest.fixture
def game(organizer, player):
    return create_game(organizer, [player])


def download_image(user, url):
    return Image.open(BytesIO(user.get(url).data))


def test_large_photo_is_resized(player, game):
    photo = upload_photo(player, game, encode_image((4000, 3000))).json

    assert (
        download_image(player, photo["url"]).size
        == (photo["width"], photo["height"])
        == (1600, 1200)
    )
    assert download_image(player, photo["thumbnailUrl"]).size == (400, 300)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
def test_accepted_formats_are_stored_as_jpeg(player, game, image_format, mode):
    photo = upload_photo(player, game, encode_image(image_format=image_format, mode=mode)).json

    assert download_image(player, photo["url"]).format == "JPEG"


def test_exif_orientation_is_applied(player, game):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(player, game, encode_image((40, 30), exif=exif)).json

    assert download_image(player, photo["url"]).size == (30, 40)


def test_metadata_is_removed(player, game):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    content = encode_image(exif=exif, comment=b"private", xmp=b"private")

    photo = upload_photo(player, game, content).json

    assert content.count(b"private") == 3
    assert b"private" not in player.get(photo["url"]).data


def test_filename_is_sanitized(player, game):
    photo = upload_photo(player, game, filename="../../belle partie.php").json

    disposition = player.get(photo["url"]).headers["Content-Disposition"]
    assert disposition == "inline; filename=belle_partie.jpg"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="text"),
        pytest.param(encode_image((400, 400))[:1000], id="truncated"),
        pytest.param(encode_image(image_format="TIFF"), id="unsupported format"),
        pytest.param(encode_image((7100, 7100), "PNG", "1"), id="over 50 megapixels"),
    ],
)
def test_unusable_file_is_refused(player, game, content):
    assert get_error(upload_photo(player, game, content)) == (422, "invalid_image")


def test_file_over_15_mebibytes_is_refused(player, game):
    response = upload_photo(player, game, bytes(15 * 1024 * 1024))

    assert (get_error(response), list(response.json["fields"])) == (
        (413, "payload_too_large"),
        ["file"],
    )


def test_retry_stores_one_photo(player, game):
    photo_id = generate_id()

    run_concurrently([lambda: upload_photo(player, game, photo_id=photo_id)] * 3)

    assert [photo["id"] for photo in get_game(player, game)["photos"]] == [photo_id]


def test_game_holds_at_most_twelve_photos(player, game):
    responses = run_concurrently([lambda: upload_photo(player, game)] * 14)

    refusals = [get_error(response) for response in responses if response.status_code != 201]
    assert refusals == [(409, "photo_limit_reached")] * 2


def test_uploader_can_delete_a_photo(player, game):
    photo = upload_photo(player, game).json

    player.delete(f"/media/{photo['id']}")

    assert player.get(photo["url"]).status_code == 404


def test_organizer_can_delete_any_photo(organizer, player, game):
    photo = upload_photo(player, game).json

    organizer.delete(f"/media/{photo['id']}")

    assert get_game(player, game)["photos"] == []


def test_shared_caches_may_not_store_a_photo(player, game):
    assert player.get(upload_photo(player, game).json["url"]).cache_control.private
