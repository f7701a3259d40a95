from datetime import timedelta

from dev.gateways.esim_provider import ProviderMode
from tests.esims.helpers import PurchasedEsim, format_time
from tests.harness import START_TIME
from tests.purchases import post_refund


def test_esim_is_provisioning_until_the_provider_delivers(server, headers, provider):
    provider.mode = ProviderMode.PENDING

    body = PurchasedEsim(server, headers).fetch()

    assert (body["state"], body["qrPayload"], body["canTopUp"]) == ("provisioning", None, False)


def test_provider_error_fails_the_esim(server, headers, provider):
    provider.mode = ProviderMode.ERROR

    esim = PurchasedEsim(server, headers)

    assert esim.fetch()["state"] == "failed"
    assert esim.fetch_plan_states() == ["finished"]


def test_first_plan_is_active_without_a_start_until_the_first_connection(esim):
    [plan] = esim.fetch()["plans"]

    assert (plan["state"], plan["startsAt"], plan["endsAt"]) == ("active", None, None)


def test_unconnected_esim_does_not_expire(esim, clock):
    clock.advance(days=60)

    body = esim.fetch()

    assert (body["state"], body["expiresAt"]) == ("ready", None)


def test_validity_starts_at_the_first_connection(esim, clock):
    clock.advance(days=3)
    connected_at = clock.now() - timedelta(hours=2)

    esim.report_usage(5, firstConnectedAt=format_time(connected_at))

    body = esim.fetch()
    assert body["state"] == "active"
    assert body["firstConnectedAt"] == format_time(connected_at)
    assert body["expiresAt"] == format_time(connected_at + timedelta(days=7))


def test_usage_without_a_connection_time_starts_the_validity(esim):
    esim.report_usage(5)

    assert esim.fetch()["firstConnectedAt"] == format_time(START_TIME)


def test_empty_snapshot_does_not_start_the_validity(esim):
    esim.report_usage(0)

    assert esim.fetch()["state"] == "ready"


def test_first_connection_time_never_moves(esim):
    esim.connect()

    esim.report_usage(5, firstConnectedAt=format_time(START_TIME - timedelta(hours=1)))

    assert esim.fetch()["firstConnectedAt"] == format_time(START_TIME)


def test_esim_expires_without_an_event(esim, clock):
    esim.connect()

    clock.advance(days=7, seconds=-1)
    assert esim.fetch()["state"] == "active"
    clock.advance(seconds=1)
    assert esim.fetch()["state"] == "expired"


def test_used_up_package_is_depleted(esim):
    esim.report_usage(1000)

    assert esim.fetch()["state"] == "depleted"
    assert esim.fetch_plan_states() == ["finished"]


def test_depleted_esim_expires_at_the_end_of_its_validity(esim, clock):
    esim.report_usage(1000)

    clock.advance(days=7)

    assert esim.fetch()["state"] == "expired"


def test_unlimited_plan_is_never_depleted(unlimited_esim):
    unlimited_esim.report_usage(900_000)

    assert unlimited_esim.fetch()["state"] == "active"


def test_ready_esim_can_be_shared_and_refunded(esim):
    body = esim.fetch()

    assert body["canShare"]
    assert body["refundableUntil"] == format_time(START_TIME + timedelta(days=14))


def test_refund_amount_includes_the_top_ups(esim):
    esim.buy_top_up("JP-5GB-30D")

    assert esim.fetch()["refundAmountMinor"] == 450 + 1100


def test_refund_is_not_offered_after_the_window(esim, clock):
    clock.advance(days=14, seconds=1)

    body = esim.fetch()

    assert (body["refundableUntil"], body["refundAmountMinor"]) == (None, None)


def test_connected_esim_counts_as_installed(esim):
    esim.connect()

    body = esim.fetch()

    assert (body["canShare"], body["refundableUntil"]) == (False, None)


def test_refunded_esim_loses_its_install_details(esim, server, headers):
    post_refund(server, headers, esim.order).raise_for_status()
    server.run_jobs()

    body = esim.fetch()

    assert (body["state"], body["qrPayload"], body["activationCode"]) == ("failed", None, None)


def test_esim_being_cancelled_cannot_be_topped_up_or_shared(esim, server, headers, provider):
    provider.is_available = False
    post_refund(server, headers, esim.order)

    body = esim.fetch()

    assert (body["state"], body["canTopUp"], body["canShare"]) == ("ready", False, False)
