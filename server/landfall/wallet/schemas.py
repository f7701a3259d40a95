from datetime import datetime
from enum import StrEnum

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.payments.schemas import AmountMinor, FailureCode, PaymentToken
from landfall.schemas import Identifier, Schema
from landfall.wallet.models import DepositStatus, TransactionKind


class DepositMethod(StrEnum):
    CARD = "card"
    GOOGLE_PAY = "google_pay"


class WalletTransaction(Schema):
    id: str
    user_id: str
    kind: TransactionKind
    amount_minor: int
    order_id: str | None
    destination: DestinationSummary | None
    plan: PlanTerms | None
    created_at: datetime


class WalletTransactionList(Schema):
    items: list[WalletTransaction]
    next_cursor: str | None


class Wallet(Schema):
    balance_minor: int
    currency: str
    transactions: WalletTransactionList


class DepositRequest(Schema):
    """`paymentToken` is required, except when `clientDepositKey` is repeated."""

    client_deposit_key: Identifier
    amount_minor: AmountMinor
    method: DepositMethod
    payment_token: PaymentToken | None = None


class Deposit(Schema):
    id: str
    client_deposit_key: str
    amount_minor: int
    currency: str
    method: DepositMethod
    status: DepositStatus
    failure_code: FailureCode | None
    next_action_url: str | None
    created_at: datetime


class DepositList(Schema):
    items: list[Deposit]
    next_cursor: str | None
