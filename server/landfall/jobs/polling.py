from datetime import datetime, timedelta

MIN_POLL_INTERVAL = timedelta(seconds=2)
MAX_POLL_INTERVAL = timedelta(seconds=30)
POLL_INTERVAL_RATIO = 0.05


def get_next_poll_time(started_at: datetime, now: datetime) -> datetime:
    """Poll often while the user is likely to be waiting, and less often later."""
    interval = (now - started_at) * POLL_INTERVAL_RATIO
    return now + min(max(interval, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
