import secrets

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from pitchoun.accounts import email_codes
from pitchoun.accounts.authentication import create_session_token
from pitchoun.accounts.models import Account, AuthSession, NotificationPref, Profile
from pitchoun.accounts.passwords import hash_password, verify_password
from pitchoun.accounts.schemas import (
    PasswordResetRequest,
    ProfileSchema,
    RegisterRequest,
    SessionSchema,
    UpdateProfileRequest,
)
from pitchoun.errors import ApiError, ConflictError, ErrorCode, InvalidInputError
from pitchoun.extensions import db
from pitchoun.games.models import CLOSED_STATES, Game, Participant
from pitchoun.localization import get_request_locale
from pitchoun.realtime.connections import disconnect_revoked_sockets

# No 0, 1, I, L or O, which are confused when a code is typed.
REFERRAL_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERRAL_CODE_LENGTH = 8
# 0.01 degrees of latitude is 1.1 km.
POSITION_DECIMAL_COUNT = 2


def register_account(body: RegisterRequest) -> SessionSchema:
    password_hash = hash_password(body.password)
    referrer = find_referrer(body.referral_code) if body.referral_code else None
    if body.referral_code and referrer is None:
        raise InvalidInputError(
            ErrorCode.INVALID_REFERRAL_CODE, "referralCode", "referralCode matches no profile"
        )
    account = db.session.scalar(
        insert(Account)
        .values(email=body.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account)
    )
    if account is None:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "email is already registered", "email")
    profile = Profile(
        account=account,
        display_name=body.display_name,
        level=body.level,
        role=body.role,
        locale=body.locale or get_request_locale(),
        referral_code=generate_referral_code(),
        referred_by=referrer.referral_code if referrer else None,
        notification_preferences=NotificationPref(),
    )
    db.session.add(profile)
    return _start_session(profile)


def log_in(email: str, password: str) -> SessionSchema:
    # The shared lock makes a concurrent password reset wait, and then revoke this session too.
    account = db.session.scalar(
        select(Account).where(Account.email == email).with_for_update(read=True)
    )
    is_valid = verify_password(account.password_hash if account else None, password)
    if account is None or not is_valid:
        raise ApiError(400, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return _start_session(account.profile)


def log_out(session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session.id))
    db.session.commit()
    disconnect_revoked_sockets()


def reset_password(body: PasswordResetRequest) -> SessionSchema:
    account = email_codes.consume_code(body.email, body.code.replace(" ", ""))
    account.password_hash = hash_password(body.password)
    db.session.execute(delete(AuthSession).where(AuthSession.profile_id == account.profile.id))
    session = _start_session(account.profile)
    disconnect_revoked_sockets()
    return session


def update_profile(profile: Profile, body: UpdateProfileRequest) -> None:
    changes = body.model_dump(exclude_none=True, exclude={"approx_lat", "approx_lng"})
    for name, value in changes.items():
        setattr(profile, name, value)
    if not profile.discoverable:
        profile.approx_lat = profile.approx_lng = None
    elif body.approx_lat is not None and body.approx_lng is not None:
        profile.approx_lat = round(body.approx_lat, POSITION_DECIMAL_COUNT)
        profile.approx_lng = round(body.approx_lng, POSITION_DECIMAL_COUNT)
    if body.level or body.role:
        _copy_level_and_role_to_games(profile)
    db.session.commit()


def find_referrer(typed_code: str) -> Profile | None:
    code = "".join(character for character in typed_code.upper() if character.isalnum())
    return db.session.scalar(select(Profile).where(Profile.referral_code == code))


def generate_referral_code() -> str:
    return "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))


def _start_session(profile: Profile) -> SessionSchema:
    token = create_session_token(profile)
    session = SessionSchema(token=token, profile=ProfileSchema.model_validate(profile))
    db.session.commit()
    return session


def _copy_level_and_role_to_games(profile: Profile) -> None:
    """Past games keep the level and role that their teams were drawn with."""
    db.session.execute(
        update(Participant)
        .where(
            Participant.profile_id == profile.id,
            Participant.game_id == Game.id,
            Game.state.not_in(CLOSED_STATES),
        )
        .values(level=profile.level, role=profile.role)
    )
