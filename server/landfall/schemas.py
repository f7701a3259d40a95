"""The base class of request and response bodies, and the types that all domains share."""

from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

_UPPERCASE_WORDS = {"mb", "gb", "5g"}

Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:-]+$", max_length=128)]
"""An id or client key in a path, a query or a body."""


def convert_to_camel_case(name: str) -> str:
    """Convert `name` to its JSON form, such as `data_mb` to `dataMB` and `has_5g` to `has5G`."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(
        word.upper() if word in _UPPERCASE_WORDS else word.capitalize() for word in other_words
    )


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Locale(StrEnum):
    TR = "tr"
    EN = "en"
    ES = "es"
    FR = "fr"
    DE = "de"


class PaymentMethod(StrEnum):
    CARD = "card"
    GOOGLE_PAY = "google_pay"
    WALLET = "wallet"


class LocalizedText(Schema):
    tr: str
    en: str
    es: str
    fr: str
    de: str

    def get_text(self, locale: Locale) -> str:
        text: str = getattr(self, locale)
        return text
