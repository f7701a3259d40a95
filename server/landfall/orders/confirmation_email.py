"""Sends the email of a completed order, with the QR code and the receipt."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email.message import EmailMessage

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.context import Context
from landfall.emails.builders import build_ready_email, build_top_up_email
from landfall.esims.activation_codes import parse_qr_payload
from landfall.esims.models import Esim
from landfall.esims.queries import get_esim
from landfall.orders.models import Order, OrderStatus
from landfall.receipts.pdf import build_receipt_attachment
from landfall.receipts.queries import get_owned_receipt
from landfall.receipts.schemas import Receipt

# Rendering is CPU work. On more than one thread, a backlog of emails starves requests of the GIL.
_RENDERER = ThreadPoolExecutor(1, "email-renderer")


@dataclass(frozen=True)
class _Confirmation:
    order: Order
    buyer: User
    esim: Esim
    receipt: Receipt


async def send_confirmation_email(context: Context, order_id: str) -> None:
    confirmation = await context.database.read(_load_confirmation, order_id)
    if confirmation is not None:
        loop = asyncio.get_running_loop()
        message = await loop.run_in_executor(_RENDERER, _build_message, confirmation)
        await context.gateways.mailer.send_message(message)


def _load_confirmation(session: Session, order_id: str) -> _Confirmation | None:
    """Return None if the order was refunded or erased while the email was waiting."""
    order = session.get(Order, order_id)
    if order is None or order.status is not OrderStatus.COMPLETED:
        return None
    return _Confirmation(
        order=order,
        buyer=session.get_one(User, order.user_id),
        esim=get_esim(session, order.require_esim_id()),
        receipt=get_owned_receipt(session, order.user_id, order.id),
    )


def _build_message(confirmation: _Confirmation) -> EmailMessage:
    order, buyer, esim = confirmation.order, confirmation.buyer, confirmation.esim
    attachment = build_receipt_attachment(confirmation.receipt, buyer.locale)
    if order.is_top_up:
        return build_top_up_email(
            recipient=buyer.email,
            locale=buyer.locale,
            destination=order.destination_summary,
            plan=order.plan_terms,
            label=esim.label,
            receipt=attachment,
        )
    if esim.qr_payload is None:
        raise ValueError(f"The eSIM of completed order {order.id} has no qr_payload")
    manual_details = parse_qr_payload(esim.qr_payload)
    return build_ready_email(
        recipient=buyer.email,
        locale=buyer.locale,
        destination=order.destination_summary,
        plan=order.plan_terms,
        label=esim.label,
        qr_payload=esim.qr_payload,
        smdp_address=manual_details.smdp_address,
        activation_code=manual_details.activation_code,
        receipt=attachment,
    )
