from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from pitchoun.clock import get_current_time
from pitchoun.errors import ErrorCode, InvalidInputError

# Lets an organizer who is already at the field publish a game for the current minute.
PAST_START_TOLERANCE = timedelta(minutes=5)
MAX_DAYS_AHEAD = 366


def compute_start_time(local_date: date, local_time: str, time_zone: str) -> datetime:
    """Convert a wall-clock start to UTC. A time that occurs twice means its first occurrence."""
    zone = ZoneInfo(time_zone)
    now = get_current_time()
    local_start = datetime.combine(local_date, time.fromisoformat(local_time), zone)
    if local_start < now - PAST_START_TOLERANCE:
        field = "localDate" if local_date < now.astimezone(zone).date() else "localTime"
        raise InvalidInputError(
            ErrorCode.START_IN_PAST, field, f"start {local_start} is in the past"
        )
    if local_start > now + timedelta(days=MAX_DAYS_AHEAD):
        message = f"localDate must be within {MAX_DAYS_AHEAD} days, got {local_date}"
        raise InvalidInputError(ErrorCode.START_TOO_FAR, "localDate", message)
    starts_at = local_start.astimezone(UTC)
    if starts_at.astimezone(zone).time() != local_start.time():
        message = f"{local_time} does not exist on {local_date} in {time_zone}"
        raise InvalidInputError(ErrorCode.START_DOES_NOT_EXIST, "localTime", message)
    return starts_at
