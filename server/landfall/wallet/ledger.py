from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from landfall.errors import ApiError, ErrorCode
from landfall.wallet.models import TransactionKind, WalletTransaction

_SELECT_BALANCE = select(func.sum(WalletTransaction.amount_minor)).where(
    WalletTransaction.user_id == bindparam("user_id")
)


def get_balance(session: Session, user_id: str, *kinds: TransactionKind) -> int:
    """Return the sum of the user's transactions, or only of those of `kinds`."""
    statement = _SELECT_BALANCE
    if kinds:
        statement = statement.where(WalletTransaction.kind.in_(kinds))
    return session.scalar(statement, {"user_id": user_id}) or 0


def post_transaction(session: Session, transaction: WalletTransaction) -> None:
    """Append `transaction`, unless it is zero. The caller must have locked its user."""
    if transaction.amount_minor == 0:
        return
    if transaction.amount_minor < 0:
        balance_minor = get_balance(session, transaction.user_id)
        if balance_minor < -transaction.amount_minor:
            message = f"balanceMinor={balance_minor} is less than {-transaction.amount_minor}"
            raise ApiError(ErrorCode.INSUFFICIENT_BALANCE, message)
    session.add(transaction)
