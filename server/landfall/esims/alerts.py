"""The notifications that an eSIM causes."""

from datetime import datetime

from sqlalchemy.orm import Session

from landfall.esims.consumption import compute_daily_usage, get_local_date
from landfall.esims.models import Esim, EsimPlan
from landfall.notifications.inbox import add_notification
from landfall.notifications.models import Notification, NotificationKind

PACKAGE_ALERT_USED_PERCENT = 90
DAILY_ALLOWANCE_ALERT_USED_PERCENT = 80


def _build_notification(esim: Esim, kind: NotificationKind, now: datetime) -> Notification:
    return Notification(
        user_id=esim.user_id,
        kind=kind,
        target_id=esim.id,
        created_at=now,
        destination=esim.destination,
        esim_label=esim.label,
    )


def notify_esim_ready(session: Session, esim: Esim, *, is_top_up: bool, now: datetime) -> None:
    notification = _build_notification(esim, NotificationKind.ESIM_READY, now)
    notification.is_top_up = is_top_up
    add_notification(session, notification)


def notify_if_data_is_low(session: Session, esim: Esim, plan: EsimPlan, now: datetime) -> None:
    """Alert once for a package, and once each local day for an unlimited plan."""
    today = get_local_date(now, esim.network_time_zone)
    if plan.data_mb is not None:
        is_alerted = plan.last_alert_date is not None
        used_mb, allowance_mb = plan.used_mb, plan.data_mb
        alert_percent = PACKAGE_ALERT_USED_PERCENT
    elif plan.full_speed_mb_per_day is not None:
        is_alerted = plan.last_alert_date is not None and plan.last_alert_date >= today
        used_mb, allowance_mb = compute_daily_usage(plan).get(today, 0), plan.full_speed_mb_per_day
        alert_percent = DAILY_ALLOWANCE_ALERT_USED_PERCENT
    else:
        return
    if is_alerted or used_mb * 100 < allowance_mb * alert_percent:
        return
    plan.last_alert_date = today
    notification = _build_notification(esim, NotificationKind.LOW_DATA, now)
    notification.remaining_mb = max(allowance_mb - used_mb, 0)
    notification.is_daily_allowance = plan.data_mb is None
    add_notification(session, notification)
