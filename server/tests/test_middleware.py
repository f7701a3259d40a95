import json

import pytest

from tests.responses import get_error
from tests.webhooks import post_webhook

JSON_HEADERS = {"Content-Type": "application/json"}


def build_code_request(byte_count):
    return json.dumps({"email": "ali@example.com"}).ljust(byte_count).encode()


def test_body_of_64_kb_is_accepted(client):
    response = client.post("/auth/code", content=build_code_request(65_536), headers=JSON_HEADERS)

    assert response.status_code == 204


def test_body_over_64_kb_is_refused(client):
    response = client.post("/auth/code", content=build_code_request(65_537), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_64_kb_is_refused(client):
    chunks = iter([build_code_request(40_000), b" " * 40_000])

    response = client.post("/auth/code", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1_000_000, 204), (1_100_000, 413)])
def test_usage_feed_has_a_limit_of_1_mb(server, byte_count, expected_status):
    response = post_webhook(server, "/webhooks/usage", {"events": [], "note": " " * byte_count})

    assert response.status_code == expected_status


def test_personal_response_is_not_cacheable(client, headers):
    assert client.get("/account", headers=headers).headers["Cache-Control"] == "no-store"


def test_catalog_keeps_its_own_cache_policy(client):
    assert "no-store" not in client.get("/destinations").headers["Cache-Control"]
