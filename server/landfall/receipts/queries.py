from sqlalchemy.orm import Session

from landfall.errors import ApiError, ErrorCode
from landfall.receipts import schemas
from landfall.receipts.models import Receipt


def get_owned_receipt(session: Session, user_id: str, order_id: str) -> schemas.Receipt:
    receipt = session.get(Receipt, order_id)
    if receipt is None or receipt.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"No receipt has orderId={order_id}")
    return schemas.Receipt.model_validate(receipt)
