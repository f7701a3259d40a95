from datetime import UTC, datetime, timedelta

import pytest

from tests.esims.helpers import PurchasedEsim, format_time
from tests.harness import START_TIME


def fetch_usage_by_date(esim):
    return {day["date"]: day["usedMB"] for day in esim.fetch()["dailyUsage"]}


def test_growth_is_booked_on_the_local_day(esim, clock):
    esim.report_usage(100)
    clock.advance(hours=4)

    esim.report_usage(250)

    assert fetch_usage_by_date(esim) == {"2027-03-01": 100, "2027-03-02": 150}


def test_days_without_usage_are_listed(esim, clock):
    esim.report_usage(100)

    clock.advance(days=2)

    assert list(fetch_usage_by_date(esim).values()) == [100, 0, 0]


def test_late_event_moves_usage_to_its_own_day(esim, clock):
    esim.connect()
    clock.advance(days=1)
    esim.report_usage(500)

    esim.report_usage(400, measured_at=START_TIME)

    assert fetch_usage_by_date(esim) == {"2027-03-01": 400, "2027-03-02": 100}


def test_history_sums_the_plans_of_a_day(esim):
    esim.report_usage(1000)

    esim.report_usage(200, orderId=esim.buy_top_up()["id"])

    assert fetch_usage_by_date(esim) == {"2027-03-01": 1200}


def test_history_holds_the_last_30_days(esim, clock):
    esim.connect()
    esim.buy_top_up("JP-5GB-30D")

    clock.advance(days=35)

    dates = list(fetch_usage_by_date(esim))
    assert (len(dates), dates[-1]) == (30, "2027-04-05")


def test_history_ends_with_the_service(esim, clock):
    esim.report_usage(100)

    clock.advance(days=60)

    assert list(fetch_usage_by_date(esim))[-1] == "2027-03-08"


@pytest.mark.parametrize(("used_mb", "expected"), [(2000, False), (2001, True)])
def test_speed_is_reduced_past_the_daily_allowance(unlimited_esim, used_mb, expected):
    unlimited_esim.report_usage(used_mb)

    assert unlimited_esim.fetch()["isThrottled"] is expected


def test_allowance_resets_at_local_midnight_without_an_event(unlimited_esim, clock):
    unlimited_esim.report_usage(2500)
    assert unlimited_esim.fetch()["resetsAt"] == "2027-03-01T15:00:00Z"

    clock.advance(hours=3)

    body = unlimited_esim.fetch()
    assert (body["usedTodayMB"], body["isThrottled"]) == (0, False)


def test_package_has_no_reset(esim):
    esim.report_usage(100)

    assert esim.fetch()["resetsAt"] is None


@pytest.mark.parametrize(
    ("plan_id", "country_code", "expected"),
    [
        ("europe-UNL-7D", "TR", "2027-03-01T21:00:00Z"),
        ("europe-UNL-7D", "pt", "2027-03-02T00:00:00Z"),
        ("europe-UNL-7D", None, "2027-03-01T23:00:00Z"),
        ("europe-UNL-7D", "ZZ", "2027-03-01T23:00:00Z"),
        ("JP-UNL-7D", "TR", "2027-03-01T15:00:00Z"),
    ],
)
def test_only_a_region_follows_the_country_of_the_event(
    server, headers, plan_id, country_code, expected
):
    esim = PurchasedEsim(server, headers, plan_id)

    esim.report_usage(10, countryCode=country_code)

    assert esim.fetch()["resetsAt"] == expected


def test_late_event_does_not_change_the_time_zone(server, headers, clock):
    esim = PurchasedEsim(server, headers, "europe-UNL-7D")
    clock.advance(hours=1)
    esim.report_usage(20, countryCode="PT")

    esim.report_usage(10, countryCode="TR", measured_at=START_TIME)

    assert esim.fetch()["resetsAt"] == "2027-03-02T00:00:00Z"


def test_reset_follows_daylight_saving_time(server, headers, clock):
    clock.advance(seconds=(datetime(2027, 3, 28, 0, 30, tzinfo=UTC) - START_TIME).total_seconds())
    esim = PurchasedEsim(server, headers, "europe-UNL-7D")

    esim.report_usage(10, countryCode="IT")

    assert esim.fetch()["resetsAt"] == "2027-03-28T22:00:00Z"


def fetch_forecast(esim, used_mb, **elapsed):
    esim.connect()
    esim.server.clock.advance(**elapsed)
    esim.report_usage(used_mb)
    return esim.fetch()["forecastDepletionAt"]


def test_forecast_uses_the_average_rate(esim):
    assert fetch_forecast(esim, 500, days=2) == format_time(START_TIME + timedelta(days=4))


def test_no_forecast_from_less_than_a_day_of_data(esim):
    assert fetch_forecast(esim, 500, hours=23) is None


@pytest.mark.parametrize("used_mb", [0, 1, 200])
def test_no_forecast_if_the_data_outlasts_the_plan(esim, used_mb):
    assert fetch_forecast(esim, used_mb, days=2) is None


def test_no_forecast_for_an_unlimited_plan(unlimited_esim):
    assert fetch_forecast(unlimited_esim, 9000, days=2) is None


def test_forecast_in_the_past_is_dropped(esim, clock):
    fetch_forecast(esim, 500, days=2)

    clock.advance(days=3)

    assert esim.fetch()["forecastDepletionAt"] is None
