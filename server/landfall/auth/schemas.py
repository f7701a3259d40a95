import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from landfall.accounts.schemas import User
from landfall.schemas import Locale, Schema


def remove_separators(typed_code: str) -> str:
    """Remove the spaces, hyphens and invisible characters that a pasted code can contain."""
    return re.sub(r"\W", "", typed_code)


TypedEmail = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254)]
TypedCode = Annotated[
    str, StringConstraints(to_upper=True, max_length=32), AfterValidator(remove_separators)
]


class CodeRequest(Schema):
    email: TypedEmail
    referral_code: TypedCode | None = None
    locale: Locale = Locale.EN


class VerifyRequest(Schema):
    email: TypedEmail
    code: TypedCode


class TokenResponse(Schema):
    token: str


class SignInResponse(Schema):
    token: str
    user: User
