from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_user
from landfall.errors import ApiError, ErrorCode
from landfall.orders import schemas
from landfall.orders.models import REFUNDABLE_STATUSES, UNDELIVERED_STATUSES, Order
from landfall.pagination import PageQuery
from landfall.payments.models import Payment, PaymentRefundStatus
from landfall.payments.queries import has_pending_payments, has_pending_refunds
from landfall.receipts.models import Receipt

_SELECT_ORDERS = select(Order).filter_by(user_id=bindparam("user_id"))
_ORDERS = PageQuery(Order, _SELECT_ORDERS)
_ORDERS_BY_KEY = PageQuery(Order, _SELECT_ORDERS.filter_by(client_order_key=bindparam("key")))
_SELECT_PAYMENTS = select(Payment).where(Payment.id.in_(bindparam("order_ids")))
_SELECT_RECEIPT_ORDER_IDS = select(Receipt.order_id).where(
    Receipt.order_id.in_(bindparam("order_ids"))
)


def lock_order(session: Session, order_id: str) -> Order | None:
    """Lock the order's user and then load the order. Return None if it is unknown or erased."""
    user_id = session.scalar(select(Order.user_id).filter_by(id=order_id))
    if user_id is None:
        return None
    lock_user(session, user_id)
    return session.get(Order, order_id)


def require_order(order: Order | None, order_id: str) -> Order:
    if order is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Order {order_id} does not exist")
    return order


def get_owned_order(session: Session, user_id: str, order_id: str) -> Order:
    order = session.scalar(select(Order).filter_by(id=order_id, user_id=user_id))
    return require_order(order, order_id)


def list_refundable_top_ups(session: Session, order: Order) -> list[Order]:
    """Return the top-ups that end together with `order`. A top-up itself has none."""
    if order.is_top_up:
        return []
    statement = (
        select(Order)
        .filter_by(user_id=order.user_id, esim_id=order.esim_id, is_top_up=True)
        .where(Order.status.in_(REFUNDABLE_STATUSES))
        .order_by(Order.created_at, Order.id)
    )
    return list(session.scalars(statement))


def has_orders_in_progress(session: Session, user_id: str) -> bool:
    """Tell whether a payment, a provisioning or a refund is unfinished, counting deposits."""
    is_open = exists().where(
        Order.user_id == user_id, or_(Order.status.in_(UNDELIVERED_STATUSES), Order.is_cancelling)
    )
    is_refund_refused = exists().where(
        Order.user_id == user_id,
        Payment.id == Order.id,
        Payment.refund_status == PaymentRefundStatus.REFUSED,
    )
    return (
        session.scalars(select(or_(is_open, is_refund_refused))).one()
        or has_pending_payments(session, user_id)
        or has_pending_refunds(session, user_id)
    )


def get_order(session: Session, user_id: str, order_id: str) -> schemas.Order:
    return _serialize_orders(session, [get_owned_order(session, user_id, order_id)])[0]


def list_orders(
    session: Session, user_id: str, cursor: str | None, client_order_key: str | None = None
) -> schemas.OrderList:
    query = _ORDERS if client_order_key is None else _ORDERS_BY_KEY
    orders, next_cursor = query.fetch_page(session, cursor, user_id=user_id, key=client_order_key)
    return schemas.OrderList(items=_serialize_orders(session, orders), next_cursor=next_cursor)


def _serialize_orders(session: Session, orders: list[Order]) -> list[schemas.Order]:
    responses = {order.id: schemas.Order.model_validate(order) for order in orders}
    parameters = {"order_ids": list(responses)}
    for payment in session.scalars(_SELECT_PAYMENTS, parameters):
        response = responses[payment.id]
        response.payment_ref = payment.reference
        response.next_action_url = payment.next_action_url
        response.card_brand = payment.card_brand
        response.card_last4 = payment.card_last4
    for order_id in session.scalars(_SELECT_RECEIPT_ORDER_IDS, parameters):
        responses[order_id].has_receipt = True
    return list(responses.values())
