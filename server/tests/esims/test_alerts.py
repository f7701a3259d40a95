import pytest

from tests.harness import START_TIME
from tests.purchases import list_notifications


@pytest.mark.parametrize(("used_mb", "expected_count"), [(899, 0), (900, 1)])
def test_package_alerts_at_ten_percent_left(esim, used_mb, expected_count):
    esim.report_usage(used_mb)

    assert len(esim.fetch_low_data_alerts()) == expected_count


def test_package_alerts_once(esim, clock):
    esim.report_usage(905)
    clock.advance(days=1)

    esim.report_usage(950)

    [alert] = esim.fetch_low_data_alerts()
    assert (alert["targetId"], alert["remainingMB"]) == (esim.id, 95)


def test_overrun_reports_no_negative_remainder(esim):
    esim.report_usage(1020)

    assert esim.fetch_low_data_alerts()[0]["remainingMB"] == 0


def test_top_up_has_its_own_alert(esim):
    esim.report_usage(1000)

    esim.report_usage(4500, orderId=esim.buy_top_up("JP-5GB-30D")["id"])

    assert len(esim.fetch_low_data_alerts()) == 2


@pytest.mark.parametrize(("used_mb", "expected_count"), [(1599, 0), (1600, 1)])
def test_unlimited_plan_alerts_at_80_percent_used(unlimited_esim, used_mb, expected_count):
    unlimited_esim.report_usage(used_mb)

    assert len(unlimited_esim.fetch_low_data_alerts()) == expected_count


def test_unlimited_plan_alerts_once_a_day(unlimited_esim):
    unlimited_esim.report_usage(1600)

    unlimited_esim.report_usage(2500)

    [alert] = unlimited_esim.fetch_low_data_alerts()
    assert (alert["isDailyAllowance"], alert["remainingMB"]) == (True, 400)


def test_unlimited_plan_alerts_again_on_the_next_local_day(unlimited_esim, clock):
    unlimited_esim.report_usage(1600)
    clock.advance(hours=4)

    unlimited_esim.report_usage(3200)

    assert len(unlimited_esim.fetch_low_data_alerts()) == 2


def test_no_alert_for_an_allowance_that_has_been_reset(unlimited_esim, clock):
    clock.advance(hours=4)

    unlimited_esim.report_usage(1900, measured_at=START_TIME)

    assert unlimited_esim.fetch_low_data_alerts() == []


def test_delivery_and_top_up_each_notify_once(esim, server, headers):
    esim.buy_top_up()

    notifications = list_notifications(server, headers, "esim_ready")

    targets = [(item["targetId"], item["isTopUp"]) for item in notifications]
    assert targets == [(esim.id, True), (esim.id, False)]
