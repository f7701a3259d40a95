"""An account with an eSIM in each state, made by running the real rules on a clock set back."""

from datetime import timedelta
from itertools import accumulate

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.clock import AdjustableClock
from dev.gateways import FakeGateways
from dev.gateways.esim_provider import FakeEsimProvider, ProviderMode
from dev.gateways.payment_processor import APPROVE_TOKEN
from landfall.accounts.models import User
from landfall.accounts.registration import find_or_create_user
from landfall.catalog.queries import load_offer
from landfall.context import Context
from landfall.database import Database
from landfall.domains import load_job_handlers
from landfall.esims.lifecycle import mark_esim_installed
from landfall.esims.models import Esim
from landfall.esims.queries import get_esim
from landfall.esims.usage_events import UsageEvent
from landfall.esims.usage_feed import apply_usage_events
from landfall.jobs.worker import Worker
from landfall.models import generate_id
from landfall.notifications.inbox import mark_all_read
from landfall.orders.checkout import submit_order
from landfall.orders.queries import get_owned_order
from landfall.orders.schemas import OrderRequest
from landfall.schemas import Locale, PaymentMethod
from landfall.settings import Settings
from landfall.wallet.deposits import submit_deposit
from landfall.wallet.schemas import DepositRequest

DEMO_EMAIL = "demo@example.com"


class Scenario:
    """Acts as the users and as the network. Its charges and emails stay out of the dev controls."""

    def __init__(self, settings: Settings, database: Database, provider: FakeEsimProvider) -> None:
        self.database = database
        self.provider = provider
        self.clock = AdjustableClock()
        self.context = Context(settings, database, FakeGateways(esim_provider=provider), self.clock)
        self.worker = Worker(self.context, load_job_handlers())

    def set_clock(self, *, days_ago: float) -> None:
        self.clock.offset = -timedelta(days=days_ago)

    async def register_user(self, email: str, referrer: User | None = None) -> User:
        return await self.database.write(
            find_or_create_user,
            self.context.settings,
            email=email,
            locale=Locale.EN,
            referrer_id=referrer.id if referrer else None,
            now=self.clock.now(),
        )

    async def deposit_funds(self, user: User, amount_minor: int) -> None:
        request = DepositRequest(
            client_deposit_key=generate_id(),
            amount_minor=amount_minor,
            method=PaymentMethod.CARD,
            payment_token=APPROVE_TOKEN,
        )
        await submit_deposit(self.context, user.id, request)

    async def buy_plan(
        self,
        user: User,
        plan_id: str,
        *,
        method: PaymentMethod = PaymentMethod.CARD,
        label: str | None = None,
        esim_id: str | None = None,
        provider_mode: ProviderMode = ProviderMode.OK,
    ) -> Esim:
        offer = await self.database.read(load_offer, plan_id)
        request = OrderRequest(
            client_order_key=generate_id(),
            plan_id=plan_id,
            expected_amount_minor=offer.price_minor,
            method=method,
            payment_token=None if method is PaymentMethod.WALLET else APPROVE_TOKEN,
            label=label,
            esim_id=esim_id,
        )
        self.provider.mode = provider_mode
        submission = await submit_order(self.context, user.id, request)
        await self.worker.run_due_jobs()
        self.provider.mode = ProviderMode.OK
        order = await self.database.read(get_owned_order, user.id, submission.record_id)
        return await self.database.read(get_esim, order.require_esim_id())

    async def report_usage(self, esim: Esim, daily_mb: list[int], *, last_days_ago: int) -> None:
        """Report one snapshot a day, the last one `last_days_ago`."""
        for index, used_mb in enumerate(accumulate(daily_mb), start=1):
            self.set_clock(days_ago=last_days_ago + len(daily_mb) - index)
            now = self.clock.now()
            event = UsageEvent(
                iccid=esim.iccid,
                order_id=esim.order_id,
                used_mb=used_mb,
                measured_at=now,
                first_connected_at=now - timedelta(hours=1),
            )
            await self.database.write(apply_usage_events, [event], now)
        await self.worker.run_due_jobs()


async def _play_history(scenario: Scenario) -> None:
    scenario.set_clock(days_ago=45)
    user = await scenario.register_user(DEMO_EMAIL)
    expired_esim = await scenario.buy_plan(user, "IT-1GB-7D")
    await scenario.report_usage(expired_esim, [60, 140, 95, 180, 120, 150], last_days_ago=37)

    scenario.set_clock(days_ago=20)
    await scenario.deposit_funds(user, 2500)

    scenario.set_clock(days_ago=16)
    friend = await scenario.register_user("friend@example.com", referrer=user)
    await scenario.buy_plan(friend, "JP-20GB-30D")
    await scenario.register_user("colleague@example.com", referrer=user)

    scenario.set_clock(days_ago=14)
    await scenario.buy_plan(
        user, "PT-1GB-7D", method=PaymentMethod.WALLET, provider_mode=ProviderMode.ERROR
    )

    scenario.set_clock(days_ago=12)
    depleted_esim = await scenario.buy_plan(user, "TH-3GB-15D")
    await scenario.report_usage(depleted_esim, [420, 910, 1080, 590], last_days_ago=8)

    scenario.set_clock(days_ago=7.5)
    installed_esim = await scenario.buy_plan(user, "US-5GB-30D")
    await scenario.database.write(mark_esim_installed, installed_esim.id)

    scenario.set_clock(days_ago=7)
    active_esim = await scenario.buy_plan(user, "JP-5GB-30D", label="Tokyo trip")

    scenario.set_clock(days_ago=5)
    throttled_esim = await scenario.buy_plan(user, "TR-UNL-7D", method=PaymentMethod.GOOGLE_PAY)

    scenario.set_clock(days_ago=2)
    await scenario.buy_plan(user, "JP-1GB-7D", method=PaymentMethod.WALLET, esim_id=active_esim.id)
    await scenario.database.write(mark_all_read, user.id)

    scenario.set_clock(days_ago=1)
    await scenario.buy_plan(user, "europe-10GB-30D")

    await scenario.report_usage(active_esim, [90, 310, 240, 420, 180, 350, 210], last_days_ago=0)
    await scenario.report_usage(throttled_esim, [300, 1450, 980, 1240, 2150], last_days_ago=0)

    # This order stays in provisioning until its deadline, and is then refunded like any other.
    await scenario.buy_plan(user, "MX-3GB-15D", provider_mode=ProviderMode.PENDING)


def _has_users(session: Session) -> bool:
    return session.scalars(select(exists(User))).one()


async def create_demo_account(
    settings: Settings, database: Database, provider: FakeEsimProvider
) -> None:
    """Create the account, unless the database already has users."""
    if not await database.read(_has_users):
        await _play_history(Scenario(settings, database, provider))
