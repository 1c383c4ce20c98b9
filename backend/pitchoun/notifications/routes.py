from apiflask import APIBlueprint

from pitchoun.accounts.authentication import get_current_profile, require_authentication
from pitchoun.accounts.schemas import ProfileSchema
from pitchoun.notifications import inbox, service
from pitchoun.notifications.preference_schemas import UpdateNotificationPreferencesRequest
from pitchoun.notifications.schemas import Inbox, MarkReadRequest

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/inbox")
@require_authentication
@blueprint.output(Inbox)
def get_inbox() -> Inbox:
    """Get pending invitations, friend requests and notifications, newest first."""
    return inbox.get_inbox(get_current_profile())


@blueprint.post("/inbox/read")
@require_authentication
@blueprint.input(MarkReadRequest, arg_name="body")
@blueprint.output(Inbox)
def mark_notifications_read(body: MarkReadRequest) -> Inbox:
    """Mark notifications as read."""
    profile = get_current_profile()
    inbox.mark_read(profile, body.notification_ids)
    return inbox.get_inbox(profile)


@blueprint.patch("/me/notification-preferences")
@require_authentication
@blueprint.input(UpdateNotificationPreferencesRequest, arg_name="body")
@blueprint.output(ProfileSchema)
def update_notification_preferences(body: UpdateNotificationPreferencesRequest) -> ProfileSchema:
    """Update the given preferences."""
    profile = get_current_profile()
    service.update_preferences(profile, body)
    return ProfileSchema.model_validate(profile)
