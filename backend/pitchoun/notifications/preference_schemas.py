from pydantic import Field, StrictBool, StrictInt

from pitchoun.schemas import Schema

MIN_REMINDER_LEAD_MINUTES = 5
MAX_REMINDER_LEAD_MINUTES = 24 * 60


class NotificationPreferences(Schema):
    reminders: bool
    invitations: bool
    feedback: bool
    reminder_lead_min: int


class UpdateNotificationPreferencesRequest(Schema):
    reminders: StrictBool | None = None
    invitations: StrictBool | None = None
    feedback: StrictBool | None = None
    reminder_lead_min: StrictInt | None = Field(
        None, ge=MIN_REMINDER_LEAD_MINUTES, le=MAX_REMINDER_LEAD_MINUTES
    )
