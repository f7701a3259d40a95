from datetime import datetime

from landfall.context import Context
from landfall.jobs.worker import JobHandler, PermanentJobError
from landfall.models import JsonObject
from landfall.payments.charges import resolve_payment
from landfall.payments.refunds import RefundRefusedError, send_refund
from landfall.wallet.deposits import DEPOSIT_PURPOSE, REFUND_DEPOSIT_JOB, finish_deposit_refund


async def resolve_deposit_payment(context: Context, payload: JsonObject) -> datetime | None:
    return await resolve_payment(context, DEPOSIT_PURPOSE, payload["payment_id"])


async def refund_deposit(context: Context, payload: JsonObject) -> None:
    """A refused refund has gone to support, who may pay it another way, so it is not retried."""
    try:
        await send_refund(context, payload["payment_id"], finish_deposit_refund)
    except RefundRefusedError as error:
        raise PermanentJobError(error) from error


JOB_HANDLERS: dict[str, JobHandler] = {
    DEPOSIT_PURPOSE.resolve_job_kind: resolve_deposit_payment,
    REFUND_DEPOSIT_JOB: refund_deposit,
}
