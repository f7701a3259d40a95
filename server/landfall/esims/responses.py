"""Builds the API representation of an eSIM at a given time."""

from datetime import datetime

from landfall.esims import consumption, schemas, timeline
from landfall.esims.models import Esim, EsimPlan
from landfall.esims.schemas import EsimPlanState, EsimState


def _build_plan_response(plan: EsimPlan, state: EsimPlanState) -> schemas.EsimPlan:
    # The stored times of a queued plan are a projection, which an early depletion changes.
    is_queued = state is EsimPlanState.QUEUED
    return schemas.EsimPlan(
        id=plan.id,
        esim_id=plan.esim_id,
        plan_id=plan.plan_id,
        order_id=plan.order_id,
        data_mb=plan.data_mb,
        used_mb=plan.used_mb,
        starts_at=None if is_queued else plan.starts_at,
        ends_at=None if is_queued else plan.ends_at,
        state=state,
        terms=plan.terms,
    )


def build_esim_response(esim: Esim, now: datetime) -> schemas.Esim:
    state = timeline.get_esim_state(esim, now)
    plans = esim.remaining_plans
    current_plan = timeline.get_current_plan(esim, now)
    is_active = state is EsimState.ACTIVE
    is_failed = state is EsimState.FAILED
    is_refundable = timeline.can_refund(esim, now)

    today = consumption.get_local_date(now, esim.network_time_zone)
    used_today_mb = consumption.compute_daily_usage(current_plan).get(today, 0)
    daily_allowance_mb = current_plan.full_speed_mb_per_day if is_active else None

    return schemas.Esim(
        id=esim.id,
        user_id=esim.user_id,
        order_id=esim.order_id,
        label=esim.label,
        state=state,
        created_at=esim.created_at,
        destination=esim.destination,
        iccid=esim.iccid,
        smdp_address=esim.smdp_address,
        activation_code=esim.activation_code,
        qr_payload=esim.qr_payload,
        first_connected_at=esim.first_connected_at,
        expires_at=None if is_failed else current_plan.ends_at,
        last_synced_at=esim.last_synced_at,
        plans=[
            _build_plan_response(plan, timeline.get_plan_state(plan, current_plan, state))
            for plan in plans
        ],
        current_plan_id=None if is_failed else current_plan.id,
        used_today_mb=used_today_mb,
        is_throttled=daily_allowance_mb is not None and used_today_mb > daily_allowance_mb,
        resets_at=(
            consumption.get_next_midnight(now, esim.network_time_zone)
            if daily_allowance_mb is not None
            else None
        ),
        daily_usage=[
            {"date": usage_date, "usedMB": used_mb}
            for usage_date, used_mb in consumption.compute_usage_history(esim, now).items()
        ],
        forecast_depletion_at=(
            consumption.forecast_depletion(current_plan, now) if is_active else None
        ),
        can_top_up=timeline.can_top_up(esim, state),
        can_share=state is EsimState.READY and not esim.is_locked_for_refund,
        refundable_until=esim.refundable_until if is_refundable else None,
        refund_amount_minor=sum(plan.amount_minor for plan in plans) if is_refundable else None,
        server_time=now,
    )
