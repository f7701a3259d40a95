from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.catalog.schemas import MB_PER_GB, DestinationSummary, PlanTerms
from landfall.database import build_insert
from landfall.payments.models import Payment
from landfall.receipts.models import Receipt, ReceiptCounter
from landfall.receipts.retention import schedule_purge
from landfall.receipts.schemas import ReceiptLine, Seller
from landfall.schemas import PaymentMethod
from landfall.settings import BASIS_POINTS_PER_UNIT, Settings


def calculate_included_tax(total_minor: int, rate_basis_points: int) -> int:
    """Return the tax that `total_minor` includes, rounded half up."""
    divisor = BASIS_POINTS_PER_UNIT + rate_basis_points
    return (2 * total_minor * rate_basis_points + divisor) // (2 * divisor)


def build_receipt_line(
    destination: DestinationSummary, plan: PlanTerms, amount_minor: int, *, is_top_up: bool
) -> ReceiptLine:
    product = "top-up" if is_top_up else "eSIM"
    data = "unlimited" if plan.data_mb is None else f"{plan.data_mb / MB_PER_GB:g} GB"
    return ReceiptLine(
        label=f"{destination.name.en} {product}, {data}, {plan.validity_days}-day plan",
        amount_minor=amount_minor,
        destination=destination,
        plan=plan,
        is_top_up=is_top_up,
    )


def issue_receipt(
    session: Session,
    settings: Settings,
    *,
    order_id: str,
    buyer: User,
    line: ReceiptLine,
    currency: str,
    payment: Payment | None,
    now: datetime,
) -> None:
    """Issue the receipt of an order. `payment` is None if the wallet paid.

    This locks the counter that all users share, so it must be the transaction's last lock.
    """
    seller = Seller(
        name=settings.seller_name,
        address=settings.seller_address,
        tax_id=settings.seller_tax_id,
        email=settings.support_email,
    )
    receipt = Receipt(
        order_id=order_id,
        user_id=buyer.id,
        number=_allocate_number(session, now.year),
        lines=[line.model_dump(mode="json")],
        tax_minor=calculate_included_tax(line.amount_minor, settings.tax_rate_basis_points),
        tax_rate_basis_points=settings.tax_rate_basis_points,
        total_minor=line.amount_minor,
        currency=currency,
        method=payment.method if payment else PaymentMethod.WALLET,
        card_brand=payment.card_brand if payment else None,
        card_last4=payment.card_last4 if payment else None,
        buyer_email=buyer.email,
        seller=seller.model_dump(mode="json"),
        issued_at=now,
    )
    session.add(receipt)
    schedule_purge(session, now)


def mark_receipt_refunded(session: Session, order_id: str, now: datetime) -> None:
    session.execute(update(Receipt).filter_by(order_id=order_id).values(refunded_at=now))


def _allocate_number(session: Session, year: int) -> str:
    statement = (
        build_insert(session, ReceiptCounter)
        .values(year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=["year"], set_={"last_number": ReceiptCounter.last_number + 1}
        )
        .returning(ReceiptCounter.last_number)
    )
    return f"{year}-{session.scalars(statement).one():06d}"
