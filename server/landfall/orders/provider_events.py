"""The provider's events about an order. They can repeat and arrive in any order."""

import logging
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy.orm import Session

from landfall.batches import OMIT_IF_INVALID
from landfall.esims.lifecycle import mark_esim_installed
from landfall.gateways.esim_provider import EsimProfile, ProviderOrder, ProviderOrderStatus
from landfall.orders.job_kinds import OrderJob, enqueue_order_job
from landfall.orders.models import OrderStatus
from landfall.orders.provisioning import apply_result
from landfall.orders.queries import lock_order
from landfall.schemas import Identifier, Schema

logger = logging.getLogger(__name__)

QrPayload = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=512)]


class ProviderEventType(StrEnum):
    READY = "ready"
    INSTALLED = "installed"
    FAILED = "failed"


class ProviderEvent(Schema):
    """`ready` has `iccid` and `qrPayload` for a new eSIM, and needs neither for a top-up."""

    type: ProviderEventType
    order_id: Identifier
    iccid: Identifier | None = None
    qr_payload: QrPayload | None = None

    def get_profile(self) -> EsimProfile | None:
        if self.iccid is None or self.qr_payload is None:
            return None
        return EsimProfile(iccid=self.iccid, qr_payload=self.qr_payload)


class ProviderEventBatch(Schema):
    """An invalid event is skipped, and the rest of the batch is applied."""

    events: list[Annotated[ProviderEvent, OMIT_IF_INVALID]]


def apply_provider_event(session: Session, event: ProviderEvent, now: datetime) -> None:
    order = lock_order(session, event.order_id)
    if order is None:
        logger.warning("Skipped a provider event: order %s does not exist", event.order_id)
    elif event.type is ProviderEventType.FAILED and order.status is OrderStatus.COMPLETED:
        enqueue_order_job(session, OrderJob.VERIFY_DELIVERY, order.id, now)
    elif event.type is ProviderEventType.FAILED:
        apply_result(session, order.id, ProviderOrder(ProviderOrderStatus.FAILED), now)
    elif event.type is ProviderEventType.INSTALLED:
        if order.esim_id is not None:
            mark_esim_installed(session, order.esim_id)
    elif order.is_top_up or event.get_profile() is not None:
        result = ProviderOrder(ProviderOrderStatus.READY, event.get_profile())
        apply_result(session, order.id, result, now)
    else:
        logger.warning("Skipped a ready event without a profile for order %s", order.id)
