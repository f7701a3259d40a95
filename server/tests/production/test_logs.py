import json
import logging

from landfall.gateways.errors import GatewayUnavailableError
from landfall.production.logs import JsonFormatter


def format_error(error, cause=None):
    try:
        raise error from cause
    except Exception:
        record = logging.makeLogRecord({"msg": "Failed", "exc_info": (type(error), error, None)})
    return JsonFormatter().format(record)


def test_unexpected_error_is_logged_with_its_type_and_stack():
    error = json.loads(format_error(ValueError()))["error"]

    assert error["type"] == "builtins.ValueError"
    assert error["stack"][-1].endswith(" format_error")


def test_messages_of_an_unexpected_error_and_its_cause_are_left_out():
    line = format_error(ValueError("ali@example.com"), cause=KeyError("LPA:1$host$AB-12"))

    assert "builtins.KeyError" in line
    assert "ali@example.com" not in line
    assert "AB-12" not in line


def test_message_of_a_gateway_error_is_logged():
    line = format_error(GatewayUnavailableError("POST /charges returned status 503"))

    assert json.loads(line)["error"]["message"] == "POST /charges returned status 503"
