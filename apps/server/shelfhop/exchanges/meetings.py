"""A meeting is entered and shown in its city's time zone, and stored in UTC."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from shelfhop.core.errors import InvalidInputError

LOCAL_TIME_FORMAT = "%Y-%m-%dT%H:%M"
MAX_MEETING_DELAY = timedelta(days=180)


def convert_to_local_time(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def resolve_meeting_time(local_time: datetime, time_zone: str) -> datetime:
    """Return the UTC instant of a naive `local_time`; of an ambiguous one, the first."""
    zoned_time = local_time.replace(tzinfo=ZoneInfo(time_zone))
    now = timezone.now()
    if zoned_time <= now:
        raise InvalidInputError({"local_time": ["Choose a time in the future."]})
    if zoned_time > now + MAX_MEETING_DELAY:
        raise InvalidInputError({"local_time": ["Choose a time within the next six months."]})

    instant = zoned_time.astimezone(UTC)
    if convert_to_local_time(instant, time_zone) != local_time:
        raise InvalidInputError({"local_time": ["The clocks skip this time. Choose another."]})
    return instant
