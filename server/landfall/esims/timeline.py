"""When each plan of an eSIM runs, and the states that follow from that.

A write stores the start and end times of all plans, future ones included. A read compares them
with the clock, so a plan starts or expires without an event or a job.
"""

from datetime import datetime, timedelta

from landfall.esims.models import Esim, EsimPlan, ProfileStatus
from landfall.esims.schemas import EsimPlanState, EsimState

_STATES_FOR_TOP_UP = {EsimState.READY, EsimState.INSTALLED, EsimState.ACTIVE, EsimState.DEPLETED}


def schedule_plans(esim: Esim) -> None:
    """Recompute the plans' times. Call it when a plan is added, used or removed."""
    if esim.first_connected_at is None:
        return
    next_start = esim.first_connected_at
    for plan in esim.plans:
        is_top_up = plan.queue_index > 0
        starts_at = max(next_start, plan.created_at) if is_top_up else next_start
        ends_at = starts_at + timedelta(days=plan.validity_days)
        plan.starts_at, plan.ends_at = starts_at, ends_at
        # Usage of a later plan proves that this one has ended, even if its last snapshot is short.
        later_usage_times = [later.first_used_at for later in esim.plans[plan.queue_index + 1 :]]
        end_times = [ends_at, plan.depleted_at, plan.removed_at, *later_usage_times]
        next_start = max(next_start, min(time for time in end_times if time))
    esim.service_ends_at = esim.remaining_plans[-1].ends_at


def get_current_plan(esim: Esim, now: datetime) -> EsimPlan:
    """Return the plan that started last, or the first one if none has started."""
    plans = esim.remaining_plans
    started_plans = [plan for plan in plans if plan.starts_at and plan.starts_at <= now]
    return started_plans[-1] if started_plans else plans[0]


def get_esim_state(esim: Esim, now: datetime) -> EsimState:
    plan = get_current_plan(esim, now)
    if esim.status is ProfileStatus.FAILED or plan.ends_at is None:
        return EsimState(esim.status)
    if plan.ends_at <= now:
        return EsimState.EXPIRED
    return EsimState.DEPLETED if plan.depleted_at else EsimState.ACTIVE


def get_plan_state(plan: EsimPlan, current_plan: EsimPlan, esim_state: EsimState) -> EsimPlanState:
    if esim_state is EsimState.FAILED or plan.queue_index < current_plan.queue_index:
        return EsimPlanState.FINISHED
    if plan.queue_index > current_plan.queue_index:
        return EsimPlanState.QUEUED
    has_data = esim_state not in (EsimState.DEPLETED, EsimState.EXPIRED)
    return EsimPlanState.ACTIVE if has_data else EsimPlanState.FINISHED


def can_top_up(esim: Esim, state: EsimState) -> bool:
    return state in _STATES_FOR_TOP_UP and not esim.is_locked_for_refund


def can_refund(esim: Esim, now: datetime) -> bool:
    return esim.status is ProfileStatus.READY and now <= esim.refundable_until
