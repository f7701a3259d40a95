from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Session

from landfall.jobs.queue import cancel_job, enqueue_job


class OrderJob(StrEnum):
    RESOLVE_PAYMENT = "resolve_order_payment"
    PROVISION = "provision_order"
    ENFORCE_DEADLINE = "enforce_provisioning_deadline"
    VERIFY_DELIVERY = "verify_delivery"
    SEND_EMAIL = "send_order_email"
    REFUND = "refund_order"
    REVOKE = "revoke_order"
    RESUME_CANCELLATION = "resume_cancellation"


def enqueue_order_job(session: Session, kind: OrderJob, order_id: str, run_at: datetime) -> None:
    key = f"{kind}:{order_id}"
    enqueue_job(session, kind, {"order_id": order_id}, run_at=run_at, deduplication_key=key)


def cancel_order_job(session: Session, kind: OrderJob, order_id: str) -> None:
    cancel_job(session, f"{kind}:{order_id}")
