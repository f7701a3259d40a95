"""Controls that act as the provider, the network and the passage of time."""

from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.clock import AdjustableClock
from dev.gateways import FakeGateways
from dev.gateways.esim_provider import ProviderMode
from landfall.accounts.locking import lock_user
from landfall.context import AppContext
from landfall.errors import ApiError, ErrorCode
from landfall.esims.lifecycle import mark_esim_installed
from landfall.esims.models import Esim
from landfall.esims.queries import get_esim
from landfall.esims.timeline import get_current_plan
from landfall.esims.usage_events import CountryCode, EventTime, UsageEvent, UsedMb
from landfall.esims.usage_feed import apply_usage_events
from landfall.jobs.worker import Worker
from landfall.schemas import Identifier, Schema

DEFAULT_PROVIDER_DELAY_SECONDS = 2
MAX_CLOCK_ADVANCE = timedelta(days=20 * 365)


class ProviderControl(Schema):
    mode: ProviderMode
    delay_seconds: float = Field(default=DEFAULT_PROVIDER_DELAY_SECONDS, ge=0, le=600)


class InstallControl(Schema):
    iccid: Identifier


class UsageControl(Schema):
    iccid: Identifier
    used_mb: UsedMb
    order_id: Identifier | None = None
    measured_at: EventTime | None = None
    first_connected_at: EventTime | None = None
    country_code: CountryCode | None = None


class ClockControl(Schema):
    advance_seconds: float = Field(ge=0, le=MAX_CLOCK_ADVANCE.total_seconds())


class ClockState(Schema):
    server_time: datetime


def _get_esim_by_iccid(session: Session, iccid: str) -> Esim:
    esim_id = session.scalar(select(Esim.id).filter_by(iccid=iccid))
    if esim_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No eSIM has iccid={iccid}")
    return get_esim(session, esim_id)


def _build_usage_event(session: Session, control: UsageControl, now: datetime) -> UsageEvent:
    esim = _get_esim_by_iccid(session, control.iccid)
    order_id = control.order_id or get_current_plan(esim, now).order_id
    if all(plan.order_id != order_id for plan in esim.remaining_plans):
        raise ApiError(ErrorCode.NOT_FOUND, f"The eSIM has no plan with orderId={order_id}")
    measured_at = control.measured_at or now
    return UsageEvent(
        iccid=control.iccid,
        order_id=order_id,
        used_mb=control.used_mb,
        measured_at=measured_at,
        first_connected_at=control.first_connected_at or measured_at,
        country_code=control.country_code,
    )


def _install_esim(session: Session, esim: Esim) -> None:
    lock_user(session, esim.user_id)
    mark_esim_installed(session, esim.id)


def create_simulation_router(
    gateways: FakeGateways, clock: AdjustableClock, worker: Worker
) -> APIRouter:
    router = APIRouter()
    provider = gateways.esim_provider

    @router.post("/provider", status_code=204)
    async def configure_provider(control: ProviderControl) -> None:
        provider.mode = control.mode
        provider.delay_seconds = control.delay_seconds

    @router.post("/install", status_code=204)
    async def install_esim(context: AppContext, control: InstallControl) -> None:
        esim = await context.database.read(_get_esim_by_iccid, control.iccid)
        provider.installed_iccids.add(control.iccid)
        await context.database.write(_install_esim, esim)

    @router.post("/usage", status_code=204)
    async def report_usage(context: AppContext, control: UsageControl) -> None:
        now = clock.now()
        event = await context.database.read(_build_usage_event, control, now)
        provider.installed_iccids.add(control.iccid)
        await context.database.write(apply_usage_events, [event], now)

    @router.post("/clock")
    async def advance_clock(control: ClockControl) -> ClockState:
        clock.offset += timedelta(seconds=control.advance_seconds)
        await worker.run_due_jobs()
        return ClockState(server_time=clock.now())

    return router
