"""Schemathesis sends valid and invalid requests to every route, and checks the responses.

SCHEMATHESIS_EXAMPLE_COUNT sets the number of random requests for each route.
"""

import os
from functools import partial

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import CHECKS, load_all_checks

from dev.servers.runners import run_http_server
from landfall.app import create_api
from landfall.webhook_signature import SIGNATURE_HEADER, compute_signature
from tests.purchases import buy_esim, deposit_funds, get_json, get_order_esim
from tests.users import sign_in

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "20"))
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

load_all_checks()
RESPONSE_CHECKS = CHECKS.get_by_names(
    [
        "not_a_server_error",
        "status_code_conformance",
        "content_type_conformance",
        "response_schema_conformance",
    ]
)


@pytest.fixture
def base_url(server):
    with run_http_server(server.client.app) as url:
        yield url


@pytest.fixture
def known_values(server, headers):
    """Values of existing records by field name, which take a request past the lookups."""
    deposit_funds(server, headers)
    order = buy_esim(server, headers)
    [notification] = get_json(server, headers, "/notifications")["items"]
    return {
        "order_id": order["id"],
        "orderId": order["id"],
        "esim_id": order["esimId"],
        "esimId": order["esimId"],
        "iccid": get_order_esim(server, headers, order)["iccid"],
        "notification_id": notification["id"],
        "destination_id": "JP",
        "countryCode": "JP",
        "planId": order["planId"],
        "expectedAmountMinor": order["amountMinor"],
        "paymentToken": "tok_approve",
        "amountMinor": 1000,
        "email": "ali@example.com",
    }


def replace_values(data, values):
    if isinstance(data, dict):
        return {key: values.get(key) or replace_values(item, values) for key, item in data.items()}
    if isinstance(data, list):
        return [replace_values(item, values) for item in data]
    return data


def authenticate_request(server, request):
    """Sign in for each request, because some routes sign out or delete the account."""
    body = request.body.encode() if isinstance(request.body, str) else request.body or b""
    secret, timestamp = server.context.settings.webhook_secret, int(server.clock.now().timestamp())
    request.headers[SIGNATURE_HEADER] = compute_signature(secret, timestamp, body)
    request.headers.update(sign_in(server))
    return request


@pytest.mark.settings(sign_in_requests_per_address_per_hour=None)
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_openapi_document(server, base_url, known_values, operation):
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]),
        uses_known_values=st.booleans(),
    )
    def check_case(case, uses_known_values):
        if uses_known_values:
            case.path_parameters = replace_values(case.path_parameters, known_values)
            case.body = replace_values(case.body, known_values)
        response = case.call(base_url, auth=partial(authenticate_request, server))
        case.validate_response(response, checks=RESPONSE_CHECKS)

    check_case()
