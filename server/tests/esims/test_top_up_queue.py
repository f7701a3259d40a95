from datetime import timedelta

from landfall.orders.refunds import refund_order_as_staff
from tests.esims.helpers import format_time
from tests.harness import START_TIME


def refund_order(server, order):
    server.write(refund_order_as_staff, order["id"], server.clock.now())
    server.run_jobs()


def test_top_up_is_queued_behind_the_active_plan(esim):
    esim.connect()

    esim.buy_top_up()

    first_plan, top_up = esim.fetch()["plans"]
    assert (first_plan["state"], top_up["state"], top_up["startsAt"]) == ("active", "queued", None)


def test_top_up_is_queued_before_the_first_connection(esim):
    esim.buy_top_up()

    assert esim.fetch_plan_states() == ["active", "queued"]


def test_expiry_is_the_end_of_the_current_plan(esim):
    esim.connect()

    esim.buy_top_up()

    assert esim.fetch()["expiresAt"] == format_time(START_TIME + timedelta(days=7))


def test_top_up_starts_when_the_previous_plan_is_used_up(esim, clock):
    esim.connect()
    esim.buy_top_up()
    clock.advance(days=2)

    esim.report_usage(1000)

    assert esim.fetch_plan_states() == ["finished", "active"]
    assert esim.fetch()["expiresAt"] == format_time(START_TIME + timedelta(days=2 + 30))


def test_top_up_starts_when_the_previous_plan_ends(esim, clock):
    esim.connect()
    esim.buy_top_up()

    clock.advance(days=9)

    body = esim.fetch()
    assert body["state"] == "active"
    assert body["currentPlanId"] == body["plans"][1]["id"]
    assert body["plans"][1]["startsAt"] == format_time(START_TIME + timedelta(days=7))


def test_queued_plans_run_one_after_another_without_events(esim, clock):
    esim.connect()
    esim.buy_top_up("JP-1GB-7D")
    esim.buy_top_up("JP-1GB-7D")

    clock.advance(days=15)

    assert esim.fetch_plan_states() == ["finished", "finished", "active"]


def test_top_up_of_a_depleted_esim_starts_at_once(esim, clock):
    esim.report_usage(1000)
    clock.advance(days=2)

    esim.buy_top_up()

    body = esim.fetch()
    assert (body["state"], body["plans"][1]["startsAt"]) == ("active", format_time(clock.now()))


def test_late_depletion_event_does_not_start_a_top_up_before_its_purchase(esim, clock):
    esim.connect()
    clock.advance(days=2)
    esim.buy_top_up()

    esim.report_usage(1000, measured_at=START_TIME + timedelta(days=1))

    assert esim.fetch()["plans"][1]["startsAt"] == format_time(clock.now())


def test_top_up_starts_at_once_if_the_esim_expired_during_provisioning(esim, provider, server):
    esim.connect()
    server.clock.advance(days=7, minutes=-1)
    provider.is_available = False
    esim.buy_top_up()
    provider.is_available = True

    server.advance_time(minutes=2)

    assert esim.fetch()["expiresAt"] == format_time(server.clock.now() + timedelta(days=30))


def test_expired_esim_cannot_be_topped_up(esim, clock):
    esim.connect()

    clock.advance(days=7)

    assert not esim.fetch()["canTopUp"]


def test_usage_goes_to_the_plan_of_the_order(esim):
    top_up_order = esim.buy_top_up()
    esim.report_usage(1000)

    esim.report_usage(300, orderId=top_up_order["id"])

    assert [plan["usedMB"] for plan in esim.fetch()["plans"]] == [1000, 300]


def test_top_up_starts_when_the_network_reports_its_usage(esim, clock):
    esim.report_usage(998)
    top_up_order = esim.buy_top_up()
    clock.advance(days=2)

    esim.report_usage(300, orderId=top_up_order["id"])

    assert esim.fetch_plan_states() == ["finished", "active"]
    assert esim.fetch()["expiresAt"] == format_time(START_TIME + timedelta(days=2 + 30))


def test_empty_snapshot_does_not_start_a_top_up(esim):
    esim.connect()

    esim.report_usage(0, orderId=esim.buy_top_up()["id"])

    assert esim.fetch_plan_states() == ["active", "queued"]


def test_usage_of_a_top_up_finishes_all_plans_before_it(esim):
    esim.connect()
    esim.buy_top_up()

    esim.report_usage(300, orderId=esim.buy_top_up()["id"])

    assert esim.fetch_plan_states() == ["finished", "finished", "active"]


def test_late_depletion_event_corrects_the_start_of_a_used_top_up(esim, clock):
    esim.connect()
    top_up_order = esim.buy_top_up()
    clock.advance(days=2)
    esim.report_usage(300, orderId=top_up_order["id"])

    esim.report_usage(1000, measured_at=START_TIME + timedelta(days=1))

    assert esim.fetch()["plans"][1]["startsAt"] == format_time(START_TIME + timedelta(days=1))


def test_top_up_behind_an_unlimited_plan_does_not_restore_the_speed(unlimited_esim):
    unlimited_esim.report_usage(2500)

    unlimited_esim.buy_top_up()

    assert unlimited_esim.fetch()["isThrottled"]


def test_refunded_top_up_leaves_the_queue(esim, server):
    esim.connect()
    refund_order(server, esim.buy_top_up())

    server.clock.advance(days=7)

    assert esim.fetch()["state"] == "expired"
    assert esim.fetch_plan_states() == ["finished"]


def test_refund_of_a_finished_top_up_keeps_the_times_of_the_next_one(esim, server):
    esim.connect()
    refunded_order = esim.buy_top_up("JP-1GB-7D")
    esim.buy_top_up("JP-1GB-7D")
    server.clock.advance(days=15)

    refund_order(server, refunded_order)

    assert esim.fetch()["expiresAt"] == format_time(START_TIME + timedelta(days=21))
