"""What orders and deposits share when a request repeats a client key."""

from dataclasses import dataclass

from landfall.errors import ApiError, ErrorCode
from landfall.payments.models import Payment


@dataclass(frozen=True)
class Submission:
    """The order or deposit that a request has created or repeated."""

    record_id: str
    is_repeated: bool
    pending_payment: Payment | None


def check_repeated_request(original: dict[str, object], repeated: dict[str, object]) -> None:
    """Refuse a repeated client key unless each field has its `original` value."""
    changed_names = [name for name, value in original.items() if repeated[name] != value]
    if changed_names:
        message = f"The client key was first used with a different {', '.join(changed_names)}"
        raise ApiError(ErrorCode.CLIENT_KEY_REUSED, message)
