from datetime import datetime

from landfall.context import Context
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject
from landfall.receipts.retention import PURGE_INTERVAL, PURGE_RECEIPTS_JOB, delete_expired_receipts


async def purge_receipts(context: Context, _payload: JsonObject) -> datetime:
    now = context.clock.now()
    retention_years = context.settings.receipt_retention_years
    await context.database.write(delete_expired_receipts, retention_years, now)
    return now + PURGE_INTERVAL


JOB_HANDLERS: dict[str, JobHandler] = {PURGE_RECEIPTS_JOB: purge_receipts}
