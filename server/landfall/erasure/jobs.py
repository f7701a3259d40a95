from datetime import datetime, timedelta

from landfall.context import Context
from landfall.erasure.personal_data import erase_personal_data
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject

ERASE_JOB = "erase_account"
RETRY_INTERVAL = timedelta(minutes=1)


async def erase_account(context: Context, payload: JsonObject) -> datetime | None:
    is_erased = await context.database.write(erase_personal_data, payload["user_id"])
    return None if is_erased else context.clock.now() + RETRY_INTERVAL


JOB_HANDLERS: dict[str, JobHandler] = {ERASE_JOB: erase_account}
