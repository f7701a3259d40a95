"""The routes under /dev. They answer only on loopback, because the mailbox holds sign-in codes."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from dev.clock import AdjustableClock
from dev.controls.inspection import create_inspection_router
from dev.controls.simulation import create_simulation_router
from dev.gateways import FakeGateways
from landfall.errors import ApiError, ErrorCode
from landfall.jobs.worker import Worker


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(ErrorCode.NOT_FOUND, "The dev controls answer only on loopback")


def create_controls_router(
    gateways: FakeGateways, clock: AdjustableClock, worker: Worker
) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_loopback)], include_in_schema=False)
    router.include_router(create_inspection_router(gateways), prefix="/dev")
    router.include_router(create_simulation_router(gateways, clock, worker), prefix="/dev")
    return router
