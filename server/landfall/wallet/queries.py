from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.pagination import fetch_page
from landfall.wallet import schemas
from landfall.wallet.ledger import get_balance
from landfall.wallet.models import Deposit, WalletTransaction


def get_wallet(session: Session, user_id: str, currency: str, cursor: str | None) -> schemas.Wallet:
    statement = select(WalletTransaction).where(WalletTransaction.user_id == user_id)
    transactions, next_cursor = fetch_page(session, WalletTransaction, statement, cursor)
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
    statement = select(Deposit).where(Deposit.user_id == user_id)
    if client_deposit_key is not None:
        statement = statement.where(Deposit.client_deposit_key == client_deposit_key)
    deposits, next_cursor = fetch_page(session, Deposit, statement, cursor)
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
