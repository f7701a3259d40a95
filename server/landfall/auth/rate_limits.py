"""Sliding-window rate limits, kept in the database so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.auth.models import RateLimitWindow
from landfall.database import build_insert
from landfall.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    # It is stored, so it is a user id, or a keyed hash of an email or a client address.
    subject: str
    max_event_count: int
    period: timedelta

    def check_capacity(self, session: Session, now: datetime) -> None:
        """Raise `rate_limited` if no event is left. The window stays locked until the commit."""
        event_times = self._lock_window(session, now).event_times
        if len(event_times) >= self.max_event_count:
            free_at = event_times[-self.max_event_count] + self.period.total_seconds()
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit of {self.max_event_count} {self.name} is reached",
                {"Retry-After": str(math.ceil(free_at - now.timestamp()))},
            )

    def add_event(self, session: Session, now: datetime) -> None:
        window = self._lock_window(session, now)
        window.event_times = sorted([*window.event_times, now.timestamp()])
        window.expires_at = now + self.period

    def consume_capacity(self, session: Session, now: datetime) -> None:
        self.check_capacity(session, now)
        self.add_event(session, now)

    def remove_last_event(self, session: Session, now: datetime) -> None:
        window = self._lock_window(session, now)
        window.event_times = window.event_times[:-1]

    def _lock_window(self, session: Session, now: datetime) -> RateLimitWindow:
        key = f"{self.name}:{self.subject}"
        # The upsert locks the row whether or not it existed; SELECT FOR UPDATE would not.
        window = session.scalars(
            build_insert(session, RateLimitWindow)
            .values(key=key, event_times=[], expires_at=now)
            .on_conflict_do_update(index_elements=["key"], set_={"key": key})
            .returning(RateLimitWindow),
            execution_options={"populate_existing": True},
        ).one()
        start_time = (now - self.period).timestamp()
        window.event_times = [time for time in window.event_times if time > start_time]
        return window
