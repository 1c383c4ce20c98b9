import pytest

from tests.factories import GAME_START, build_guest, create_field, create_game

FRENCH = {"Accept-Language": "fr-FR,fr;q=0.9,en;q=0.8"}
ANDROID = {"User-Agent": "Mozilla/5.0 (Linux; Android 15)"}
IPHONE = {"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"}


@pytest.mark.parametrize(
    ("headers", "expected_texts"),
    [
        ({}, ["Tuesday 2 March at 18:00", "Le Pharo", "3 of 4 spots left", "No spot is held"]),
        (FRENCH, ["mardi 2 mars à 18 h 00", "Le Pharo", "3 places libres sur 4", "Répondez à Léa"]),
    ],
)
def test_invite_page_uses_the_reader_language(anonymous, organizer, headers, expected_texts):
    html = anonymous.get(create_game(organizer)["inviteUrl"], headers=headers).text

    assert [text for text in expected_texts if text not in html] == []


def test_invite_page_names_only_the_organizer(anonymous, organizer, player):
    game = create_game(organizer, [player], guests=[build_guest("Maël")], visibility="friends")

    html = anonymous.get(game["inviteUrl"]).text

    assert [name for name in ("Léa", "Karim", "Maël") if name in html] == ["Léa"]


def test_invite_page_has_a_link_preview(anonymous, organizer):
    html = anonymous.get(create_game(organizer)["inviteUrl"]).text

    assert '<meta property="og:title" content="Léa invites you to play pétanque">' in html
    assert 'content="https://pitchoun.example.org/static/link-preview.png"' in html


def test_invite_page_escapes_user_text(anonymous, organizer):
    markup = '"><script>alert(1)</script>'
    organizer.patch("/me", {"displayName": markup})
    field = create_field(organizer, name=markup, address=markup)

    html = anonymous.get(create_game(organizer, fieldId=field["id"])["inviteUrl"]).text

    assert "<script>" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


def test_invite_page_shows_a_game_cancelled_by_account_deletion(anonymous, organizer):
    game = create_game(organizer)

    organizer.delete("/me")

    assert ">Cancelled<" in anonymous.get(game["inviteUrl"]).text


def test_invite_page_offers_no_spot_after_the_start(anonymous, organizer, clock):
    game = create_game(organizer)

    clock.move_to(GAME_START)

    html = anonymous.get(game["inviteUrl"]).text
    assert ">Started<" in html
    assert "spots left" not in html


@pytest.mark.parametrize(
    ("headers", "position", "expected_url"),
    [
        (ANDROID, {}, "geo:0,0?q=43.2965%2C5.3698"),
        (IPHONE, {}, "https://maps.apple.com/?daddr=43.2965%2C5.3698"),
        (ANDROID, {"lat": None, "lng": None}, "geo:0,0?q=Le%20Bourg%2C%20Cajarc"),
    ],
)
def test_directions_use_the_position_unless_it_is_approximate(
    anonymous, organizer, headers, position, expected_url
):
    field = create_field(organizer, address="Le Bourg, Cajarc", **position)
    game = create_game(organizer, fieldId=field["id"])

    assert f'href="{expected_url}"' in anonymous.get(game["inviteUrl"], headers=headers).text


@pytest.mark.parametrize("path", ["/invite/unknown", "/invite/%00", "/referral/unknown"])
def test_unknown_link_renders_a_404_page(anonymous, path):
    response = anonymous.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_referral_page_opens_the_app_with_the_code(anonymous, player):
    profile = player.get("/me").json

    html = anonymous.get(profile["referralUrl"]).text

    assert f'href="pitchoun://referral/{profile["referralCode"]}"' in html


def test_apple_association_file_comes_from_settings(app, anonymous, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "ios_app_id", "TEAM.org.example.pitchoun")

    response = anonymous.get("/.well-known/apple-app-site-association")

    assert response.json["applinks"]["details"] == [
        {
            "appIDs": ["TEAM.org.example.pitchoun"],
            "components": [{"/": "/invite/*"}, {"/": "/referral/*"}],
        }
    ]


def test_android_asset_links_come_from_settings(app, anonymous, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "android_package", "org.example.pitchoun")
    monkeypatch.setattr(app.config["SETTINGS"], "android_certificate_fingerprints", ["AB:CD"])

    assert anonymous.get("/.well-known/assetlinks.json").json[0]["target"] == {
        "namespace": "android_app",
        "package_name": "org.example.pitchoun",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
