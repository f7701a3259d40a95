from datetime import timedelta

import pytest
from pydantic import SecretStr

from landfall.webhook_signature import SIGNATURE_HEADER, compute_signature
from tests.responses import get_error
from tests.webhooks import build_webhook_headers

BODY = b'{"events":[]}'
INVALID_SIGNATURE = (401, "invalid_signature")


def post_usage(client, headers, body=BODY):
    return client.post("/webhooks/usage", content=body, headers=headers)


def test_signature_matches_the_documented_example():
    assert compute_signature(SecretStr("example-secret"), 1_800_000_000, BODY) == (
        "t=1800000000,v1=8e180455eaad63316d5de41ddb14a7dde6a449945217a667af40fc1ca6e4694e"
    )


@pytest.mark.parametrize(
    ("offset_seconds", "expected_status"), [(-301, 401), (-300, 204), (300, 204), (301, 401)]
)
def test_timestamp_must_be_within_five_minutes(
    client, clock, settings, offset_seconds, expected_status
):
    signed_at = clock.now() + timedelta(seconds=offset_seconds)

    response = post_usage(client, build_webhook_headers(settings.webhook_secret, signed_at, BODY))

    assert response.status_code == expected_status


def test_changed_body_is_refused(client, clock, settings):
    headers = build_webhook_headers(settings.webhook_secret, clock.now(), BODY)

    assert get_error(post_usage(client, headers, BODY + b" ")) == INVALID_SIGNATURE


def test_wrong_secret_is_refused(client, clock):
    headers = build_webhook_headers(SecretStr("wrong"), clock.now(), BODY)

    assert get_error(post_usage(client, headers)) == INVALID_SIGNATURE


@pytest.mark.parametrize("path", ["/webhooks/usage", "/webhooks/esims"])
@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "t=now,v1=0"}])
def test_missing_or_malformed_signature_is_refused(client, path, headers):
    assert get_error(client.post(path, json={"events": []}, headers=headers)) == INVALID_SIGNATURE
