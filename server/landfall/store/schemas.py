from landfall.schemas import Schema


class StoreInfo(Schema):
    """The settings that the app shows. Each field has the name of its setting."""

    currency: str
    support_email: str
    commission_percent: int
    min_deposit_minor: int
    max_deposit_minor: int
    refund_window_days: int
