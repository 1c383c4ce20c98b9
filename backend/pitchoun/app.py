"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from pitchoun import health
from pitchoun.accounts import routes as account_routes
from pitchoun.errors import register_error_handlers
from pitchoun.extensions import db, limiter, mail, migrate
from pitchoun.fields import commands as field_commands
from pitchoun.fields import routes as field_routes
from pitchoun.games import routes as game_routes
from pitchoun.matches import routes as match_routes
from pitchoun.media import routes as media_routes
from pitchoun.notifications import routes as notification_routes
from pitchoun.openapi import process_document
from pitchoun.pages import routes as page_routes
from pitchoun.players import routes as player_routes
from pitchoun.realtime.handlers import init_socket_server
from pitchoun.settings import Settings

API_VERSION = "1.0.0"
MAX_JSON_BODY_BYTES = 64 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Planner settings for short queries on solid-state storage.
POSTGRESQL_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"
BLUEPRINTS = (
    account_routes.blueprint,
    field_routes.blueprint,
    field_commands.blueprint,
    game_routes.blueprint,
    match_routes.blueprint,
    player_routes.blueprint,
    notification_routes.blueprint,
    media_routes.blueprint,
    page_routes.blueprint,
    health.blueprint,
)


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or Settings()
    app = APIFlask("pitchoun", title="Pitchoun API", version=API_VERSION, docs_path=None)
    app.config.from_mapping(_build_flask_config(settings))

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    mail.init_app(app)
    limiter.init_app(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    register_error_handlers(app)
    app.spec_processor(process_document)
    init_socket_server(app, settings)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 8,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 3, "options": POSTGRESQL_OPTIONS},
        },
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "RATELIMIT_ENABLED": settings.rate_limits_enabled,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {"socket_timeout": 1},
        "OPENAPI_VERSION": "3.1.0",
        "AUTO_SERVERS": False,
        "AUTO_404_RESPONSE": False,
        "AUTO_AUTH_ERROR_RESPONSE": False,
        "AUTO_VALIDATION_ERROR_RESPONSE": False,
    }
