from apiflask import APIBlueprint
from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import select

from pitchoun.extensions import db
from pitchoun.schemas import Schema
from pitchoun.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    is_redis_reachable: bool


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Answer 503 when PostgreSQL is unreachable. The API keeps serving without Redis."""
    db.session.execute(select(1))
    return Health(is_redis_reachable=_ping_redis())


def _ping_redis() -> bool:
    try:
        with Redis.from_url(
            get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            return bool(redis.ping())
    except RedisError as error:
        current_app.logger.warning("Redis ping failed: %s", error)
        return False
