from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.geography import Position, create_point_column
from pitchoun.links import build_referral_url
from pitchoun.schemas import Level, Locale, Role


class Account(Base):
    """Credentials, kept apart from the profile that other players can see."""

    __tablename__ = "accounts"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lower_case"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(String(254), unique=True)
    password_hash: Mapped[str]

    profile: Mapped["Profile"] = relationship(back_populates="account")


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("char_length(display_name) >= 2", name="display_name_length"),
        CheckConstraint("(approx_lat IS NULL) = (approx_lng IS NULL)", name="complete_position"),
        Index(
            "ix_profiles_point", "point", postgresql_using="gist", postgresql_where="discoverable"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    auth_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), unique=True
    )
    display_name: Mapped[str] = mapped_column(String(40))
    level: Mapped[Level]
    role: Mapped[Role]
    style: Mapped[str] = mapped_column(String(140), default="")
    discoverable: Mapped[bool] = mapped_column(default=False)
    approx_lat: Mapped[float | None]
    approx_lng: Mapped[float | None]
    point: Mapped[str] = create_point_column("approx_lat", "approx_lng")
    locale: Mapped[Locale]
    referral_code: Mapped[str] = mapped_column(String(8), unique=True)
    referred_by: Mapped[str | None] = mapped_column(
        ForeignKey("profiles.referral_code", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    account: Mapped[Account] = relationship(back_populates="profile")
    notification_preferences: Mapped["NotificationPref"] = relationship()

    @property
    def position(self) -> Position | None:
        if self.approx_lat is None or self.approx_lng is None:
            return None
        return Position(self.approx_lat, self.approx_lng)

    @property
    def email(self) -> str:
        return self.account.email

    @property
    def referral_url(self) -> str:
        return build_referral_url(self.referral_code)


class NotificationPref(Base):
    __tablename__ = "notification_prefs"
    __table_args__ = (CheckConstraint("reminder_lead_min BETWEEN 5 AND 1440", name="lead_range"),)

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    reminders: Mapped[bool] = mapped_column(default=True)
    invitations: Mapped[bool] = mapped_column(default=True)
    feedback: Mapped[bool] = mapped_column(default=True)
    reminder_lead_min: Mapped[int] = mapped_column(default=60)


class AuthSession(Base):
    """A token is valid only while its row exists."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)

    profile: Mapped[Profile] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """A password reset request. The row outlives its code by a day, to enforce the daily cap."""

    __tablename__ = "email_codes"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    is_email_pending: Mapped[bool] = mapped_column(default=True)
    # None until the email is sent, and again once the code is used, replaced or expired.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    account: Mapped[Account] = relationship()
