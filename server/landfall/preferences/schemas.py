from landfall.schemas import Locale, Schema


class AccountUpdate(Schema):
    """A field that is left out, or null, keeps its value."""

    locale: Locale | None = None
    notify_esim_ready: bool | None = None
    notify_low_data: bool | None = None
    notify_refund: bool | None = None
