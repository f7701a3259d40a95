"""Checks that no sequence of purchases, faults and refunds creates or loses money."""

from collections import Counter
from contextlib import ExitStack, suppress

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, initialize, invariant, multiple, rule
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.gateways.esim_provider import ProviderMode
from landfall.errors import ApiError
from landfall.esims.models import Esim
from landfall.gateways.esim_provider import ProviderOrder, ProviderOrderStatus
from landfall.jobs.queue import list_failed_jobs
from landfall.notifications.models import Notification
from landfall.orders.models import Order
from landfall.orders.refunds import refund_order_as_staff
from landfall.payments.models import Payment
from landfall.referrals.models import Referral
from landfall.wallet.models import Deposit, WalletTransaction
from tests.harness import build_settings, create_temporary_database, start_server
from tests.purchases import (
    build_order_request,
    capture_on_cancel,
    deposit_funds,
    post_provider_events,
    post_refund,
    reload_order,
    sign_in_referred_user,
)
from tests.users import sign_in

USER_INDEXES = st.integers(0, 2)
PLAN_IDS = st.sampled_from(["JP-1GB-7D", "JP-5GB-30D"])
METHODS = st.sampled_from(["card", "wallet", "google_pay"])
TOKENS = st.sampled_from(["tok_approve"] * 3 + ["tok_timeout", "tok_3ds", "tok_decline"])
UNCHARGED_FAILURE_CODES = ("payment_declined", "payment_expired")


def is_in_progress(record):
    """Tell whether the store holds money for an order that is neither delivered nor refunded."""
    is_refunding = record.status == "failed" and record.failure_code not in UNCHARGED_FAILURE_CODES
    return is_refunding or record.status in ("paid", "provisioning")


def sum_amounts(rows):
    return sum(row.amount_minor for row in rows)


class MoneyMachine(RuleBasedStateMachine):
    purchases = Bundle("purchases")

    def __init__(self):
        super().__init__()
        self.exit_stack = ExitStack()
        database_url = self.exit_stack.enter_context(create_temporary_database())
        self.server = self.exit_stack.enter_context(
            start_server(build_settings(database_url=database_url))
        )
        self.processor = self.server.gateways.payment_processor
        self.provider = self.server.gateways.esim_provider
        # Each user is referred by the previous one.
        self.users = [sign_in(self.server)]
        for email in ("second@example.com", "third@example.com"):
            self.users.append(sign_in_referred_user(self.server, self.users[-1], email))

    def load_rows(self, model):
        with Session(self.server.context.database.read_engine) as session:
            return list(session.scalars(select(model)))

    def submit_order(self, headers, plan_id, **fields):
        request = build_order_request(self.server, plan_id, **fields)
        response = self.server.client.post("/orders", json=request, headers=headers)
        assert response.status_code in (201, 422)
        return (headers, request, response.json()) if response.is_success else multiple()

    @initialize(target=purchases, user_index=USER_INDEXES)
    def buy_esim_with_top_up(self, user_index):
        deposit_funds(self.server, self.users[user_index], 1100)
        purchase = self.submit_order(self.users[user_index], "JP-1GB-7D")
        self.server.run_jobs()
        self.order_top_up(purchase, "JP-1GB-7D", "wallet", None)
        self.server.run_jobs()
        return purchase

    @rule(user_index=USER_INDEXES, amount_minor=st.integers(500, 3000), token=TOKENS)
    def make_deposit(self, user_index, amount_minor, token):
        deposit_funds(self.server, self.users[user_index], amount_minor, paymentToken=token)

    @rule(target=purchases, user_index=USER_INDEXES, plan_id=PLAN_IDS, method=METHODS, token=TOKENS)
    def order_esim(self, user_index, plan_id, method, token):
        return self.submit_order(self.users[user_index], plan_id, method=method, paymentToken=token)

    @rule(target=purchases, purchase=purchases, plan_id=PLAN_IDS, method=METHODS, token=TOKENS)
    def order_top_up(self, purchase, plan_id, method, token):
        headers, _request, order = purchase
        esim_id = reload_order(self.server, headers, order)["esimId"]
        return self.submit_order(
            headers, plan_id, method=method, paymentToken=token, esimId=esim_id
        )

    @rule(purchase=purchases)
    def repeat_order(self, purchase):
        headers, request, order = purchase
        response = self.server.client.post("/orders", json=request, headers=headers)
        assert (response.status_code, response.json()["id"]) == (409, order["id"])

    @rule(purchase=purchases)
    def request_refund(self, purchase):
        headers, _request, order = purchase
        assert post_refund(self.server, headers, order).status_code in (200, 422)

    @rule(purchase=purchases)
    def refund_as_staff(self, purchase):
        with suppress(ApiError):
            self.server.write(refund_order_as_staff, purchase[2]["id"], self.server.clock.now())

    @rule(is_approved=st.booleans())
    def answer_challenges(self, is_approved):
        for key in self.processor.records_by_key:
            self.processor.complete_authentication(key, is_approved=is_approved)

    @initialize(has_late_captures=st.booleans())
    def configure_late_captures(self, has_late_captures):
        if has_late_captures:
            capture_on_cancel(self.processor)

    @rule(is_reported=st.booleans())
    def install_esims(self, is_reported):
        delivered_ids = {order.id for order in self.load_rows(Order) if order.status == "completed"}
        for record in self.provider.deliveries:
            if record.key in delivered_ids and record.order.profile:
                self.provider.installed_iccids.add(record.order.profile.iccid)
                if is_reported:
                    post_provider_events(self.server, {"type": "installed", "orderId": record.key})

    @rule(purchase=purchases, is_stale=st.booleans())
    def send_failed_event(self, purchase, is_stale):
        _headers, _request, order = purchase
        record = self.provider.records_by_key.get(order["id"])
        if record is not None and not is_stale:
            record.order = ProviderOrder(ProviderOrderStatus.FAILED)
        post_provider_events(self.server, {"type": "failed", "orderId": order["id"]})

    @rule(mode=st.sampled_from(ProviderMode), is_available=st.booleans())
    def configure_provider(self, mode, is_available):
        self.provider.mode = mode
        self.provider.is_available = is_available

    @rule(is_available=st.booleans(), refuses_refunds=st.booleans())
    def configure_processor(self, is_available, refuses_refunds):
        self.processor.is_available = is_available
        self.processor.refuses_refunds = refuses_refunds

    @rule(seconds=st.sampled_from([0, 20, 600, 1800]))
    def advance_time(self, seconds):
        self.server.advance_time(seconds=seconds)

    @invariant()
    def check_no_balance_is_negative(self):
        balances = Counter()
        for transaction in self.load_rows(WalletTransaction):
            balances[transaction.user_id] += transaction.amount_minor
        assert min(balances.values(), default=0) >= 0

    @invariant()
    def check_captured_money_is_accounted_for(self):
        orders = self.load_rows(Order)
        transactions = self.load_rows(WalletTransaction)
        captures = self.processor.captures
        pending_ids = {row.id for row in self.load_rows(Payment) if row.status == "pending"}
        refunding_deposits = filter(is_in_progress, self.load_rows(Deposit))

        commission = sum_amounts(row for row in transactions if row.kind == "commission")
        delivered = sum_amounts(order for order in orders if order.status == "completed")
        refunded = sum(record.refunded_minor for record in captures)
        in_progress = (
            sum_amounts(filter(is_in_progress, orders))
            + sum_amounts(deposit.payment for deposit in refunding_deposits)
            + sum_amounts(record for record in captures if record.key in pending_ids)
        )
        held = sum_amounts(transactions)
        assert sum_amounts(captures) + commission == delivered + refunded + in_progress + held

    @invariant()
    def check_each_refund_happens_once(self):
        orders = self.load_rows(Order)
        expected = [
            (order.id, order.amount_minor) for order in orders if order.status == "refunded"
        ]
        order_ids = {order.id for order in orders}
        card_refunds = [
            (record.key, amount_minor)
            for record in self.processor.captures
            for amount_minor in record.refunds_by_key.values()
            if record.key in order_ids
        ]
        wallet_refunds = [
            (row.order_id, row.amount_minor)
            for row in self.load_rows(WalletTransaction)
            if row.kind == "refund"
        ]
        notified_ids = [
            row.target_id for row in self.load_rows(Notification) if row.kind == "refund"
        ]
        assert sorted(card_refunds + wallet_refunds) == sorted(expected)
        assert sorted(notified_ids) == sorted(order_id for order_id, _amount in expected)

    @invariant()
    def check_confirmed_referrals_have_completed_orders(self):
        statuses = {order.id: order.status for order in self.load_rows(Order)}
        for referral in self.load_rows(Referral):
            assert (referral.status == "confirmed") == (statuses[referral.order_id] == "completed")

    @invariant()
    def check_completed_orders_have_usable_esims(self):
        usable_ids = {esim.id for esim in self.load_rows(Esim) if esim.qr_payload}
        orders = self.load_rows(Order)
        assert {order.esim_id for order in orders if order.status == "completed"} <= usable_ids

    def teardown(self):
        with self.exit_stack:
            self.check_everything_settles_after_recovery()

    def check_everything_settles_after_recovery(self):
        self.configure_processor(is_available=True, refuses_refunds=False)
        self.configure_provider(ProviderMode.OK, is_available=True)
        self.advance_time(1800)
        self.advance_time(1800)
        orders = self.load_rows(Order)
        assert [order.id for order in orders if is_in_progress(order)] == []
        assert [row.id for row in self.load_rows(Payment) if row.status == "pending"] == []
        assert self.server.read(list_failed_jobs) == []
        completed_ids = {order.id for order in orders if order.status == "completed"}
        assert completed_ids <= {record.key for record in self.provider.deliveries}
        self.check_captured_money_is_accounted_for()
        self.check_each_refund_happens_once()


TestMoneyInvariants = MoneyMachine.TestCase
TestMoneyInvariants.settings = settings(
    max_examples=25,
    stateful_step_count=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
