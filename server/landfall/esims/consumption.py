"""Daily usage, the daily reset and the forecast, derived from a plan's snapshots."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from landfall.esims.models import Esim, EsimPlan

HISTORY_DAY_COUNT = 30
MIN_FORECAST_HISTORY = timedelta(days=1)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def get_next_midnight(now: datetime, time_zone: str) -> datetime:
    tomorrow = get_local_date(now, time_zone) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def compute_daily_usage(plan: EsimPlan) -> dict[date, int]:
    """Return the growth of the snapshot on each day. The order of arrival does not affect it."""
    usage_by_date = {}
    previous_mb = 0
    for iso_date, snapshot_mb in sorted(plan.snapshots_by_date.items()):
        if snapshot_mb > previous_mb:
            usage_by_date[date.fromisoformat(iso_date)] = snapshot_mb - previous_mb
            previous_mb = snapshot_mb
    return usage_by_date


def compute_usage_history(esim: Esim, now: datetime) -> dict[date, int]:
    """Return the usage of all plans on the last days of service, days without usage included."""
    if esim.first_connected_at is None or esim.service_ends_at is None:
        return {}
    usage_by_date: dict[date, int] = {}
    for plan in esim.plans:
        for usage_date, used_mb in compute_daily_usage(plan).items():
            usage_by_date[usage_date] = usage_by_date.get(usage_date, 0) + used_mb
    dates = [
        get_local_date(esim.first_connected_at, esim.network_time_zone),
        get_local_date(min(now, esim.service_ends_at), esim.network_time_zone),
        *usage_by_date,
    ]
    ordinals = range(min(dates).toordinal(), max(dates).toordinal() + 1)[-HISTORY_DAY_COUNT:]
    return {day: usage_by_date.get(day, 0) for day in map(date.fromordinal, ordinals)}


def forecast_depletion(plan: EsimPlan, now: datetime) -> datetime | None:
    """Return when a package runs out at its average rate, if that is between now and its end."""
    if not (plan.data_mb and plan.used_mb and plan.starts_at and plan.ends_at and plan.measured_at):
        return None
    history = plan.measured_at - plan.starts_at
    if history < MIN_FORECAST_HISTORY:
        return None
    # Compared in seconds, because a very low rate overflows `timedelta`.
    lifetime_seconds = history.total_seconds() * plan.data_mb / plan.used_mb
    if lifetime_seconds >= (plan.ends_at - plan.starts_at).total_seconds():
        return None
    depletion_at = plan.starts_at + timedelta(seconds=round(lifetime_seconds))
    return depletion_at if depletion_at > now else None
