from datetime import datetime

from landfall.context import Context
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject
from landfall.orders import delivery_failures, provisioning
from landfall.orders.cancellation import cancel_esim
from landfall.orders.checkout import ORDER_PURPOSE
from landfall.orders.confirmation_email import send_confirmation_email
from landfall.orders.job_kinds import OrderJob
from landfall.orders.refunds import send_order_refund
from landfall.payments.charges import resolve_payment


async def resolve_order_payment(context: Context, payload: JsonObject) -> datetime | None:
    return await resolve_payment(context, ORDER_PURPOSE, payload["payment_id"])


async def provision_order(context: Context, payload: JsonObject) -> datetime | None:
    return await provisioning.provision_order(context, payload["order_id"])


async def enforce_deadline(context: Context, payload: JsonObject) -> None:
    now = context.clock.now()
    await context.database.write(provisioning.enforce_deadline, payload["order_id"], now)


async def verify_delivery(context: Context, payload: JsonObject) -> None:
    await delivery_failures.verify_delivery(context, payload["order_id"])


async def send_order_email(context: Context, payload: JsonObject) -> None:
    await send_confirmation_email(context, payload["order_id"])


async def refund_order(context: Context, payload: JsonObject) -> None:
    await send_order_refund(context, payload["payment_id"])


async def revoke_order(context: Context, payload: JsonObject) -> None:
    await provisioning.revoke_order(context, payload["order_id"])


async def resume_cancellation(context: Context, payload: JsonObject) -> None:
    await cancel_esim(context, payload["order_id"])


JOB_HANDLERS: dict[str, JobHandler] = {
    OrderJob.RESOLVE_PAYMENT: resolve_order_payment,
    OrderJob.PROVISION: provision_order,
    OrderJob.ENFORCE_DEADLINE: enforce_deadline,
    OrderJob.VERIFY_DELIVERY: verify_delivery,
    OrderJob.SEND_EMAIL: send_order_email,
    OrderJob.REFUND: refund_order,
    OrderJob.REVOKE: revoke_order,
    OrderJob.RESUME_CANCELLATION: resume_cancellation,
}
