from landfall.schemas import Schema


class ReferralSummary(Schema):
    code: str
    pending_count: int
    confirmed_count: int
    commission_minor: int
    currency: str
