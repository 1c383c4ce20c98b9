"""Password reset codes. The worker generates each code as it sends it, so only a hash is stored."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update

from pitchoun.accounts.models import Account, EmailCode
from pitchoun.clock import get_current_time
from pitchoun.errors import ApiError, ErrorCode
from pitchoun.extensions import db
from pitchoun.localization import translate
from pitchoun.mailer import send_email
from pitchoun.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
CAP_WINDOW = timedelta(days=1)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_DAY = 5
MAX_ATTEMPTS_PER_DAY = 15


def request_code(email: str) -> None:
    account = _lock_account(email)
    if account is None:
        return
    recent_codes = _lock_recent_codes(account)
    if len(recent_codes) >= MAX_CODES_PER_DAY:
        return
    for email_code in recent_codes:
        email_code.is_email_pending = False
        email_code.code_hash = None
    db.session.add(EmailCode(account=account, expires_at=get_current_time() + CODE_LIFETIME))
    db.session.commit()


def consume_code(email: str, code: str) -> Account:
    """Void the code and return its account. A wrong code commits one failed attempt and raises."""
    account = _lock_account(email)
    email_code = _find_usable_code(account) if account else None
    if email_code is not None:
        if hmac.compare_digest(email_code.code_hash or "", _hash_code(email_code, code)):
            email_code.code_hash = None
            return email_code.account
        email_code.attempt_count += 1
        db.session.commit()
    raise ApiError(400, ErrorCode.INVALID_CODE, "code is incorrect, used or expired", "code")


def send_pending_codes() -> None:
    pending_codes = select(EmailCode).where(
        EmailCode.is_email_pending, EmailCode.expires_at > get_current_time()
    )
    for code_id in db.session.scalars(pending_codes.with_only_columns(EmailCode.id)).all():
        email_code = db.session.scalar(
            pending_codes.where(EmailCode.id == code_id).with_for_update(skip_locked=True)
        )
        if email_code is not None:
            _send_code(email_code)
        db.session.commit()


def expire_codes() -> None:
    now = get_current_time()
    db.session.execute(delete(EmailCode).where(EmailCode.created_at <= now - CAP_WINDOW))
    db.session.execute(
        update(EmailCode)
        .where(EmailCode.expires_at <= now, EmailCode.code_hash.is_not(None))
        .values(code_hash=None)
    )
    db.session.commit()


def _send_code(email_code: EmailCode) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    profile = email_code.account.profile
    subject = translate(profile.locale, "email_code.subject", code=code)
    body = translate(profile.locale, "email_code.body", code=code, name=profile.display_name)
    if send_email(profile.email, subject, body):
        email_code.is_email_pending = False
        email_code.code_hash = _hash_code(email_code, code)
        email_code.expires_at = get_current_time() + CODE_LIFETIME


def _find_usable_code(account: Account) -> EmailCode | None:
    recent_codes = _lock_recent_codes(account)
    if sum(email_code.attempt_count for email_code in recent_codes) >= MAX_ATTEMPTS_PER_DAY:
        return None
    usable_codes = (
        email_code
        for email_code in recent_codes
        if email_code.code_hash is not None
        and email_code.expires_at > get_current_time()
        and email_code.attempt_count < MAX_ATTEMPTS_PER_CODE
    )
    return next(usable_codes, None)


def _lock_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == email).with_for_update())


def _lock_recent_codes(account: Account) -> list[EmailCode]:
    window_start = get_current_time() - CAP_WINDOW
    query = select(EmailCode).where(
        EmailCode.account_id == account.id, EmailCode.created_at > window_start
    )
    return list(db.session.scalars(query.with_for_update()))


def _hash_code(email_code: EmailCode, code: str) -> str:
    """Keyed with SECRET_KEY, because an unkeyed hash of six digits is reversed by enumeration."""
    key = get_settings().secret_key.encode()
    return hmac.new(key, f"{email_code.id}:{code}".encode(), "sha256").hexdigest()
