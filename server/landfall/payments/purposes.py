"""What a payment is for: an order or a deposit."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from landfall.payments.models import Payment
from landfall.payments.schemas import FailureCode
from landfall.settings import Settings


@dataclass(frozen=True)
class PaymentPurpose:
    """One callback runs once, in the transaction that settles the payment and locks its user."""

    resolve_job_kind: str
    on_captured: Callable[[Session, Settings, Payment, datetime], None]
    on_failed: Callable[[Session, Payment, FailureCode, datetime], None]
