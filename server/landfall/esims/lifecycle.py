"""The changes that orders make to an eSIM. The caller holds the lock of the eSIM's user."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from landfall.catalog.queries import find_time_zone
from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.errors import ApiError, ErrorCode
from landfall.esims import timeline
from landfall.esims.activation_codes import parse_qr_payload
from landfall.esims.alerts import notify_esim_ready
from landfall.esims.models import Esim, EsimPlan, ProfileStatus
from landfall.esims.queries import find_esims_by_order_ids, get_esim, get_owned_esim


@dataclass(frozen=True)
class PlanPurchase:
    order_id: str
    plan_id: str
    terms: PlanTerms
    amount_minor: int


def _build_plan(purchase: PlanPurchase, queue_index: int, now: datetime) -> EsimPlan:
    return EsimPlan(
        order_id=purchase.order_id,
        plan_id=purchase.plan_id,
        amount_minor=purchase.amount_minor,
        queue_index=queue_index,
        created_at=now,
        terms=purchase.terms.model_dump(mode="json"),
        data_mb=purchase.terms.data_mb,
        full_speed_mb_per_day=purchase.terms.full_speed_mb_per_day,
        validity_days=purchase.terms.validity_days,
    )


def create_esim(
    session: Session,
    *,
    user_id: str,
    purchase: PlanPurchase,
    destination: DestinationSummary,
    label: str | None,
    refundable_until: datetime,
    now: datetime,
) -> Esim:
    time_zone = find_time_zone(session, destination.id)
    esim = Esim(
        user_id=user_id,
        order_id=purchase.order_id,
        status=ProfileStatus.PROVISIONING,
        label=label,
        created_at=now,
        destination=destination.model_dump(mode="json"),
        destination_time_zone=time_zone,
        network_time_zone=time_zone,
        last_synced_at=now,
        refundable_until=refundable_until,
        plans=[_build_plan(purchase, 0, now)],
    )
    session.add(esim)
    session.flush()
    return esim


def deliver_esim(
    session: Session, esim_id: str, *, iccid: str, qr_payload: str, now: datetime
) -> None:
    """Make a provisioning eSIM ready. Raises `ValueError` if `qr_payload` is malformed."""
    esim = get_esim(session, esim_id)
    if esim.status is ProfileStatus.PROVISIONING:
        esim.smdp_address, esim.activation_code = parse_qr_payload(qr_payload)
        esim.iccid = iccid
        esim.qr_payload = qr_payload
        esim.status = ProfileStatus.READY
        esim.last_synced_at = now
        notify_esim_ready(session, esim, is_top_up=False, now=now)


def mark_esim_installed(session: Session, esim_id: str) -> None:
    esim = get_esim(session, esim_id)
    if esim.status is ProfileStatus.READY:
        esim.status = ProfileStatus.INSTALLED


def mark_esim_failed(session: Session, esim_id: str, now: datetime) -> None:
    """End an eSIM that did not arrive or is refunded, and drop its install details."""
    esim = get_esim(session, esim_id)
    if esim.status is not ProfileStatus.FAILED:
        esim.status = ProfileStatus.FAILED
        esim.service_ends_at = now
        esim.iccid = esim.qr_payload = esim.smdp_address = esim.activation_code = None


def check_top_up(
    session: Session,
    *,
    user_id: str,
    esim_id: str,
    destination_id: str,
    is_top_up_compatible: bool,
    now: datetime,
) -> None:
    """Raise `ApiError` unless the user may buy a plan of `destination_id` for the eSIM."""
    esim = get_owned_esim(session, user_id, esim_id)
    state = timeline.get_esim_state(esim, now)
    if not is_top_up_compatible:
        reason = "the plan has topUpCompatible=false"
    elif destination_id != esim.destination["id"]:
        reason = f"the plan is for {destination_id} and the eSIM for {esim.destination['id']}"
    elif not timeline.can_top_up(esim, state):
        reason = "it is being refunded" if esim.is_locked_for_refund else f"its state is {state}"
    else:
        return
    raise ApiError(ErrorCode.TOP_UP_NOT_ALLOWED, f"eSIM {esim_id} cannot be topped up: {reason}")


def add_top_up(session: Session, esim_id: str, purchase: PlanPurchase, now: datetime) -> None:
    """Queue a provisioned plan behind the others, unless its order was added before."""
    esim = get_esim(session, esim_id)
    if esim.status is ProfileStatus.FAILED:
        raise ValueError(f"eSIM {esim_id} has failed and cannot take order {purchase.order_id}")
    if all(plan.order_id != purchase.order_id for plan in esim.plans):
        esim.plans.append(_build_plan(purchase, len(esim.plans), now))
        timeline.schedule_plans(esim)
        notify_esim_ready(session, esim, is_top_up=True, now=now)


def remove_plan(session: Session, order_id: str, now: datetime) -> None:
    """Remove the plan of a refunded order. An eSIM that would have no plan left fails instead."""
    for esim in find_esims_by_order_ids(session, [order_id]):
        plan = next(plan for plan in esim.plans if plan.order_id == order_id)
        if esim.remaining_plans == [plan]:
            mark_esim_failed(session, esim.id, now)
        elif plan.removed_at is None and esim.status is not ProfileStatus.FAILED:
            plan.removed_at = now
            timeline.schedule_plans(esim)


def lock_for_refund(session: Session, esim_id: str, now: datetime) -> None:
    """Block top-ups while the provider cancels the eSIM."""
    esim = get_esim(session, esim_id)
    if not timeline.can_refund(esim, now):
        raise ApiError(
            ErrorCode.REFUND_NOT_ALLOWED,
            f"eSIM {esim_id} is refundable in status ready until "
            f"{esim.refundable_until.isoformat()}, and its status is {esim.status}",
        )
    esim.is_locked_for_refund = True


def release_refund_lock(session: Session, esim_id: str) -> None:
    get_esim(session, esim_id).is_locked_for_refund = False
