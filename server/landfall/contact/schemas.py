from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from landfall.schemas import Identifier, Schema
from landfall.user_text import SINGLE_LINE, WITHOUT_NUL_PATTERN

MAX_SUBJECT_LENGTH = 120
MAX_MESSAGE_LENGTH = 4000


class SupportForm(Schema):
    subject: Annotated[
        str,
        StringConstraints(min_length=1, max_length=MAX_SUBJECT_LENGTH, pattern=WITHOUT_NUL_PATTERN),
        SINGLE_LINE,
    ]
    message: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_MESSAGE_LENGTH,
            pattern=WITHOUT_NUL_PATTERN,
        ),
    ]
    order_id: Identifier | None = None
    esim_id: Identifier | None = None


class SupportRequest(Schema):
    id: str
    subject: str
    message: str
    order_id: str | None
    esim_id: str | None
    created_at: datetime
