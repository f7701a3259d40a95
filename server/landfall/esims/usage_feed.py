"""Applies usage events. They can repeat, arrive late and arrive out of order."""

import logging
from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.catalog.queries import find_time_zone
from landfall.catalog.schemas import DestinationKind
from landfall.esims.alerts import notify_if_data_is_low
from landfall.esims.consumption import get_local_date
from landfall.esims.models import Esim, EsimPlan, ProfileStatus
from landfall.esims.queries import find_esims_by_order_ids
from landfall.esims.timeline import schedule_plans
from landfall.esims.usage_events import UsageEvent

logger = logging.getLogger(__name__)


def apply_usage_events(session: Session, events: Sequence[UsageEvent], now: datetime) -> None:
    """Apply a batch with one load and one flush. An event that matches no plan is skipped."""
    order_ids = {event.order_id for event in events}
    _lock_owners(session, order_ids)
    targets = {
        (_strip_padding(esim.iccid), plan.order_id): (esim, plan)
        for esim in find_esims_by_order_ids(session, order_ids)
        if esim.iccid is not None
        for plan in esim.remaining_plans
    }
    country_time_zones = {
        country_code: find_time_zone(session, country_code)
        for country_code in {event.country_code for event in events}
        if country_code is not None
    }

    updated_plans: dict[EsimPlan, Esim] = {}
    for event in sorted(events, key=lambda event: event.measured_at):
        target = targets.get((_strip_padding(event.iccid), event.order_id))
        if target is None:
            logger.warning("Skipped a usage event: no plan matches order %s", event.order_id)
            continue
        esim, plan = target
        country_time_zone = country_time_zones.get(event.country_code or "")
        _apply_event(esim, plan, event, _select_time_zone(esim, country_time_zone), now)
        updated_plans[plan] = esim

    for plan, esim in updated_plans.items():
        schedule_plans(esim)
        notify_if_data_is_low(session, esim, plan, now)


def _strip_padding(iccid: str) -> str:
    """Some of a provider's systems pad an ICCID to 20 digits with F, and others do not."""
    return iccid.rstrip("Ff")


def _lock_owners(session: Session, order_ids: Collection[str]) -> None:
    """Lock the newest user first, as an order does with its buyer and the referrer."""
    owner_ids = select(Esim.user_id).join(Esim.plans).where(EsimPlan.order_id.in_(order_ids))
    session.execute(
        select(User.id)
        .where(User.id.in_(owner_ids))
        .order_by(User.id.desc())
        .with_for_update(key_share=True)
    )


def _select_time_zone(esim: Esim, country_time_zone: str | None) -> str:
    if country_time_zone and esim.destination["kind"] == DestinationKind.REGION:
        return country_time_zone
    return esim.destination_time_zone


def _apply_event(
    esim: Esim, plan: EsimPlan, event: UsageEvent, time_zone: str, now: datetime
) -> None:
    # The provider's clock can be ahead of ours, and a future time would mask all later events.
    measured_at = min(event.measured_at, now)
    is_first_connection = esim.first_connected_at is None and (
        event.first_connected_at is not None or event.used_mb > 0
    )
    if is_first_connection:
        esim.first_connected_at = min(event.first_connected_at or measured_at, now)
        esim.status = ProfileStatus.INSTALLED
    if is_first_connection or measured_at >= esim.last_synced_at:
        esim.network_time_zone = time_zone
    esim.last_synced_at = max(esim.last_synced_at, measured_at)
    _record_snapshot(plan, event.used_mb, measured_at, time_zone)


def _record_snapshot(plan: EsimPlan, used_mb: int, measured_at: datetime, time_zone: str) -> None:
    """Merge a snapshot using only `max` and `min`, so that order and repeats do not matter."""
    plan.used_mb = max(plan.used_mb, used_mb)
    plan.measured_at = max(plan.measured_at or measured_at, measured_at)
    iso_date = get_local_date(measured_at, time_zone).isoformat()
    if used_mb > plan.snapshots_by_date.get(iso_date, 0):
        plan.snapshots_by_date = {**plan.snapshots_by_date, iso_date: used_mb}
    if used_mb > 0:
        plan.first_used_at = min(plan.first_used_at or measured_at, measured_at)
    if plan.data_mb is not None and used_mb >= plan.data_mb:
        plan.depleted_at = min(plan.depleted_at or measured_at, measured_at)
