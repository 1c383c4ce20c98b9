"""What a browser shows for an invite or referral link, and the files that hand links to the app."""

from functools import partial
from urllib.parse import quote

from apiflask import APIBlueprint
from flask import Response, jsonify, make_response, render_template, request

from pitchoun.accounts.service import find_referrer
from pitchoun.errors import NotFoundError
from pitchoun.fields.models import Field
from pitchoun.games.access import get_game_by_invite_token
from pitchoun.games.models import WAITING_STATES
from pitchoun.links import APP_URL_SCHEME
from pitchoun.localization import format_start_time, get_request_locale, translate
from pitchoun.settings import get_settings

APP_LINK_PATHS = ("/invite/*", "/referral/*")
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; frame-ancestors 'none'",
    # The URL holds the invite token, which must not reach a linked site or a search index.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "Cache-Control": "no-store",
}

blueprint = APIBlueprint("pages", __name__, enable_openapi=False)


@blueprint.get("/invite/<invite_token>")
def show_invite_page(invite_token: str) -> Response:
    try:
        game = get_game_by_invite_token(invite_token)
    except NotFoundError:
        return _render_page("not_found.html", 404)
    return _render_page(
        "invite.html",
        game=game,
        state="started" if game.state in WAITING_STATES and game.has_started else game.state,
        start=format_start_time(get_request_locale(), game.local_start),
        directions_url=_build_directions_url(game.field),
        app_url=f"{APP_URL_SCHEME}://invite/{game.invite_token}",
    )


@blueprint.get("/referral/<referral_code>")
def show_referral_page(referral_code: str) -> Response:
    referrer = find_referrer(referral_code)
    if referrer is None:
        return _render_page("not_found.html", 404)
    app_url = f"{APP_URL_SCHEME}://referral/{referrer.referral_code}"
    return _render_page("referral.html", referrer=referrer, app_url=app_url)


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_app_links() -> Response:
    app_id = get_settings().ios_app_id
    if app_id is None:
        raise NotFoundError("setting IOS_APP_ID")
    details = {"appIDs": [app_id], "components": [{"/": path} for path in APP_LINK_PATHS]}
    return jsonify(applinks={"details": [details]})


@blueprint.get("/.well-known/assetlinks.json")
def get_android_app_links() -> Response:
    settings = get_settings()
    if settings.android_package is None:
        raise NotFoundError("setting ANDROID_PACKAGE")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])


def _render_page(template_name: str, status_code: int = 200, **context: object) -> Response:
    locale, settings = get_request_locale(), get_settings()
    html = render_template(
        template_name,
        locale=locale,
        translate=partial(translate, locale),
        public_url=settings.public_url,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        **context,
    )
    return make_response(html, status_code, PAGE_HEADERS)


def _build_directions_url(field: Field) -> str:
    """Android opens geo: links in its map app; iOS needs Apple's URL; desktops get a web map."""
    destination = quote(field.address if field.is_approximate else f"{field.lat},{field.lng}")
    user_agent = request.user_agent.string
    if "Android" in user_agent:
        return f"geo:0,0?q={destination}"
    if "Mac OS X" in user_agent:
        return f"https://maps.apple.com/?daddr={destination}"
    return f"https://www.openstreetmap.org/search?query={destination}"
