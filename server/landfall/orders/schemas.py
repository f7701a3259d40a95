from datetime import datetime

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.esims.schemas import Label
from landfall.orders.models import OrderStatus
from landfall.payments.schemas import AmountMinor, FailureCode, PaymentToken
from landfall.schemas import Identifier, PaymentMethod, Schema


class OrderRequest(Schema):
    """`esimId` makes the order a top-up; otherwise `label` names the new eSIM.

    `paymentToken` is required, except for the wallet and when `clientOrderKey` is repeated.
    """

    client_order_key: Identifier
    plan_id: Identifier
    expected_amount_minor: AmountMinor
    method: PaymentMethod
    payment_token: PaymentToken | None = None
    esim_id: Identifier | None = None
    label: Label = None


class Order(Schema):
    id: str
    user_id: str
    client_order_key: str
    plan_id: str
    destination: DestinationSummary
    plan: PlanTerms
    esim_id: str | None
    is_top_up: bool
    amount_minor: int
    currency: str
    method: PaymentMethod
    status: OrderStatus
    failure_code: FailureCode | None
    created_at: datetime
    refunded_at: datetime | None
    has_receipt: bool = False
    payment_ref: str | None = None
    next_action_url: str | None = None
    card_brand: str | None = None
    card_last4: str | None = None


class OrderList(Schema):
    items: list[Order]
    next_cursor: str | None
