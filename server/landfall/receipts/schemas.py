from datetime import datetime

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.schemas import PaymentMethod, Schema


class Seller(Schema):
    name: str
    address: str
    tax_id: str
    email: str


class ReceiptLine(Schema):
    """`label` is English. A client builds the text in its language from the other fields."""

    label: str
    amount_minor: int
    destination: DestinationSummary
    plan: PlanTerms
    is_top_up: bool


class Receipt(Schema):
    order_id: str
    number: str
    lines: list[ReceiptLine]
    tax_minor: int
    tax_rate_basis_points: int
    total_minor: int
    currency: str
    method: PaymentMethod
    card_brand: str | None
    card_last4: str | None
    buyer_email: str
    seller: Seller
    issued_at: datetime
    refunded_at: datetime | None
