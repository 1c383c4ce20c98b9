from typing import Annotated, Self
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, Field, StrictBool, model_validator

from pitchoun.notifications.preference_schemas import NotificationPreferences
from pitchoun.schemas import (
    PRINTABLE,
    SINGLE_LINE,
    Latitude,
    Level,
    Locale,
    Longitude,
    Role,
    Schema,
)


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form, which every SMTP server accepts."""
    address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()


Email = Annotated[str, Field(max_length=254), SINGLE_LINE, AfterValidator(normalize_email)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
DisplayName = Annotated[str, Field(min_length=2, max_length=40), SINGLE_LINE, PRINTABLE]
PlayingStyle = Annotated[str, Field(max_length=140), SINGLE_LINE, PRINTABLE]
ReferralCode = Annotated[str, Field(max_length=20), SINGLE_LINE, PRINTABLE]


class RegisterRequest(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    level: Level
    role: Role
    locale: Locale | None = Field(None, description="Defaults to the Accept-Language header.")
    referral_code: ReferralCode | None = None


class LoginRequest(Schema):
    email: Email
    password: str = Field(max_length=128)


class EmailCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{3} ?[0-9]{3}$"), SINGLE_LINE]
    password: NewPassword


class UpdateProfileRequest(Schema):
    display_name: DisplayName | None = None
    level: Level | None = None
    role: Role | None = None
    style: PlayingStyle | None = None
    discoverable: StrictBool | None = Field(None, description="False also erases the position.")
    approx_lat: Latitude | None = None
    approx_lng: Longitude | None = None
    locale: Locale | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.approx_lat is None) != (self.approx_lng is None):
            raise ValueError("approxLat and approxLng must be given together")
        return self


class ProfileSchema(Schema):
    """The signed-in user's own profile."""

    id: UUID
    email: str
    display_name: str
    level: Level
    role: Role
    style: str
    discoverable: bool
    approx_lat: float | None
    approx_lng: float | None
    locale: Locale
    referral_code: str
    referral_url: str
    referred_by: str | None = Field(description="The referral code given at registration.")
    notification_preferences: NotificationPreferences
    created_at: AwareDatetime


class SessionSchema(Schema):
    token: str
    profile: ProfileSchema
