"""JSON logs on standard output, one object a line, without personal data or secrets."""

import json
import logging
import sys
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from landfall.gateways.errors import GatewayUnavailableError
from landfall.jobs.worker import PermanentJobError

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Other exceptions can quote an email address, a token or an activation code in their message.
LOGGABLE_ERROR_TYPES = (GatewayUnavailableError, PermanentJobError)


def describe_error(error: BaseException) -> dict[str, object]:
    frames = traceback.walk_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in frames
        ],
    }
    if isinstance(error, LOGGABLE_ERROR_TYPES):
        description["message"] = str(error)
    elif error.__cause__ is not None:
        description["cause"] = describe_error(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Adds the mapping in `extra={"fields": ...}` to the entry."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            "requestId": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["error"] = describe_error(record.exc_info[1])
        return json.dumps(entry)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    # Below WARNING, libraries log URLs, headers and SQL parameters, so `level` is not theirs.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn.error").setLevel(logging.INFO)
    logging.getLogger("landfall").setLevel(level)
