from datetime import timedelta

import pytest

from tests.esims.helpers import PurchasedEsim, count_queries, format_time, post_usage_events
from tests.harness import START_TIME
from tests.purchases import post_refund
from tests.users import sign_in
from tests.webhooks import post_webhook


def fetch_used_mb(esim):
    return esim.fetch()["plans"][0]["usedMB"]


def test_unsigned_batch_is_refused(esim, client):
    response = client.post("/webhooks/usage", json={"events": [esim.build_event(100)]})

    assert response.status_code == 401
    assert fetch_used_mb(esim) == 0


def test_body_without_an_event_list_is_refused(server):
    assert post_webhook(server, "/webhooks/usage", {"events": 5}).status_code == 422


def test_batch_updates_the_esims_of_several_users(esim, server):
    other_esim = PurchasedEsim(server, sign_in(server, "other@example.com"))

    post_usage_events(server, esim.build_event(100), other_esim.build_event(200))

    assert (fetch_used_mb(esim), fetch_used_mb(other_esim)) == (100, 200)


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"usedMB": -1},
        {"usedMB": "many"},
        {"usedMB": 10**20},
        {"measuredAt": "2027-03-01T12:00:00"},
        {"measuredAt": "0001-01-01T00:00:00Z"},
        {"firstConnectedAt": "1970-01-01T00:00:00Z"},
        {"iccid": "8900000000000000000"},
        {"iccid": None},
        {"orderId": "unknown"},
        {"orderId": "\x00"},
    ],
)
def test_bad_event_does_not_reject_its_batch(esim, server, invalid_fields):
    post_usage_events(server, esim.build_event(700) | invalid_fields, esim.build_event(100))

    assert fetch_used_mb(esim) == 100


@pytest.mark.parametrize("padding", ["F", "f"])
def test_padding_of_the_iccid_is_ignored(esim, padding):
    esim.report_usage(100, iccid=esim.iccid + padding)

    assert fetch_used_mb(esim) == 100


def test_event_that_is_not_an_object_is_skipped(esim, server):
    post_usage_events(server, None, "text", esim.build_event(100))

    assert fetch_used_mb(esim) == 100


def test_usage_never_decreases(esim, clock):
    esim.report_usage(300)
    clock.advance(hours=1)

    esim.report_usage(200)

    assert fetch_used_mb(esim) == 300


def test_sync_time_starts_at_provisioning(esim):
    assert esim.fetch()["lastSyncedAt"] == format_time(START_TIME)


def test_sync_time_follows_the_newest_measurement(esim, clock):
    clock.advance(hours=5)
    newest_time = START_TIME + timedelta(hours=3)

    esim.report_usage(300, measured_at=newest_time)
    esim.report_usage(200, measured_at=START_TIME + timedelta(hours=2))

    assert esim.fetch()["lastSyncedAt"] == format_time(newest_time)


def test_future_times_count_as_now(esim):
    future_time = START_TIME + timedelta(days=400)

    esim.report_usage(100, measured_at=future_time, firstConnectedAt=format_time(future_time))

    body = esim.fetch()
    assert body["lastSyncedAt"] == body["firstConnectedAt"] == format_time(START_TIME)


def test_event_does_not_revive_a_refunded_esim(esim, server, headers):
    post_refund(server, headers, esim.order).raise_for_status()
    server.run_jobs()

    esim.report_usage(950)

    assert esim.fetch()["state"] == "failed"


def test_query_count_does_not_grow_with_the_batch(server, headers):
    single_esim, *batch_esims = (PurchasedEsim(server, headers) for _ in range(6))

    single_count = count_queries(server, post_usage_events, server, single_esim.build_event(10))
    batch_events = [esim.build_event(10) for esim in batch_esims]

    assert count_queries(server, post_usage_events, server, *batch_events) == single_count
