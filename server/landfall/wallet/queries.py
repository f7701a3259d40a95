from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from landfall.pagination import PageQuery
from landfall.wallet import schemas
from landfall.wallet.ledger import get_balance
from landfall.wallet.models import Deposit, WalletTransaction

_TRANSACTIONS = PageQuery(
    WalletTransaction, select(WalletTransaction).filter_by(user_id=bindparam("user_id"))
)
_SELECT_DEPOSITS = select(Deposit).filter_by(user_id=bindparam("user_id"))
_DEPOSITS = PageQuery(Deposit, _SELECT_DEPOSITS)
_DEPOSITS_BY_KEY = PageQuery(
    Deposit, _SELECT_DEPOSITS.filter_by(client_deposit_key=bindparam("key"))
)


def get_wallet(session: Session, user_id: str, currency: str, cursor: str | None) -> schemas.Wallet:
    transactions, next_cursor = _TRANSACTIONS.fetch_page(session, cursor, user_id=user_id)
    return schemas.Wallet(
        balance_minor=get_balance(session, user_id),
        currency=currency,
        transactions=schemas.WalletTransactionList(
            items=[schemas.WalletTransaction.model_validate(row) for row in transactions],
            next_cursor=next_cursor,
        ),
    )


def get_deposit(session: Session, deposit_id: str) -> schemas.Deposit:
    return _serialize_deposit(session.get_one(Deposit, deposit_id))


def list_deposits(
    session: Session, user_id: str, cursor: str | None, client_deposit_key: str | None
) -> schemas.DepositList:
    query = _DEPOSITS if client_deposit_key is None else _DEPOSITS_BY_KEY
    deposits, next_cursor = query.fetch_page(
        session, cursor, user_id=user_id, key=client_deposit_key
    )
    return schemas.DepositList(
        items=[_serialize_deposit(deposit) for deposit in deposits], next_cursor=next_cursor
    )


def _serialize_deposit(deposit: Deposit) -> schemas.Deposit:
    return schemas.Deposit(
        id=deposit.id,
        client_deposit_key=deposit.client_deposit_key,
        amount_minor=deposit.payment.amount_minor,
        currency=deposit.payment.currency,
        method=schemas.DepositMethod(deposit.payment.method),
        status=deposit.status,
        failure_code=deposit.failure_code,
        next_action_url=deposit.payment.next_action_url,
        created_at=deposit.created_at,
    )
