"""Session tokens, and the decorators that read them from the Authorization header."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar, cast
from uuid import UUID

import jwt
from apiflask import HTTPTokenAuth
from apiflask.scaffold import APIScaffold
from flask import request
from sqlalchemy import delete

from pitchoun.accounts.models import AuthSession, Profile
from pitchoun.clock import get_current_time
from pitchoun.errors import ApiError, ErrorCode
from pitchoun.extensions import db
from pitchoun.settings import get_settings

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"
OPTIONAL_AUTHENTICATION_EXTENSION = "x-optional-authentication"

View = TypeVar("View", bound=Callable[..., object])

token_auth = HTTPTokenAuth()
_decorators = APIScaffold()


def create_session_token(profile: Profile) -> str:
    session = AuthSession(profile=profile, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _get_signing_key())


def find_session(token: str) -> AuthSession | None:
    try:
        claims = jwt.decode(token, _get_signing_key())
    except jwt.InvalidTokenError:
        return None
    return db.session.get(AuthSession, UUID(claims["sid"]))


token_auth.verify_token(find_session)


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
    db.session.commit()


def require_authentication(view: View) -> View:
    return _decorators.auth_required(token_auth)(view)


def accept_authentication(view: View) -> View:
    """Let anonymous callers through. The view reads the caller with get_optional_profile."""
    documented_view = _decorators.doc(extensions={OPTIONAL_AUTHENTICATION_EXTENSION: True})(view)
    return _decorators.auth_required(token_auth, optional="true")(documented_view)


def get_current_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def get_current_profile() -> Profile:
    return get_current_session().profile


def get_optional_profile() -> Profile | None:
    """Return None without a token. A revoked token gets 401, so that the app discards it."""
    if token_auth.current_user is not None:
        return get_current_profile()
    if "Authorization" in request.headers:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "session token is invalid or revoked")
    return None


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key, TOKEN_ALGORITHM)
