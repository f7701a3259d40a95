from landfall.schemas import Schema


class DeletionPreview(Schema):
    """`balanceMinor` is the sum of `refundableMinor` and `lapsingMinor`."""

    active_esim_count: int
    balance_minor: int
    refundable_minor: int
    lapsing_minor: int
    currency: str
    is_blocked: bool
