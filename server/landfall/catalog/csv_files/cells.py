"""Converts cell text to values. Each parser raises ValueError with the cause."""

import re
import unicodedata
from decimal import Decimal

from babel.numbers import get_currency_precision, get_currency_symbol

LIST_SEPARATOR = "|"
MAX_CELL_LENGTH = 1000
# Soft hyphen, zero-width space, direction marks and byte order mark, as pasted from web pages.
INVISIBLE_MARK_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\ufeff]")
# Spreadsheets write a Boolean cell in the language of their user interface.
TRUE_WORDS = {"yes", "y", "true", "1", "wahr", "vrai", "verdadero", "doğru"}
FALSE_WORDS = {"no", "n", "false", "0", "falsch", "faux", "falso", "yanlış", "yanliş"}

NUMBER_PATTERN = re.compile(
    r"(?P<integer>\d{1,12}|[1-9]\d{0,2}(?P<group>[.,'’\s])\d{3}(?:(?P=group)\d{3}){0,2})"
    r"(?:(?P<point>[.,])(?P<fraction>\d{1,6}))?"
)
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")


def normalize_cell(text: str) -> str:
    """Return `text` on one line, with single spaces and without invisible formatting marks."""
    if len(text) > MAX_CELL_LENGTH:
        raise ValueError(f"the cell has {len(text)} characters; the limit is {MAX_CELL_LENGTH}")
    visible_text = INVISIBLE_MARK_PATTERN.sub("", text)
    line = unicodedata.normalize("NFC", " ".join(visible_text.split()))
    if any(unicodedata.category(char) == "Cc" for char in line):
        raise ValueError(f"{line!r} contains a control character")
    return line


def parse_destination_id(text: str) -> str:
    """Country codes are uppercase and region ids, which are longer, lowercase."""
    return text.upper() if len(text) == 2 else text.lower()


def parse_number(text: str) -> Decimal:
    """Accept a decimal point or comma, and digit grouping where it has one reading."""
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise ValueError(
            f"{text!r} is ambiguous: {text[-4]!r} can group thousands or start the decimals; "
            "write the number without a thousands separator"
        )
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None or (match["point"] and match["point"] == match["group"]):
        raise ValueError(f"{text!r} is not a positive number in plain digits, such as 1500")
    integer_digits = re.sub(r"\D", "", match["integer"])
    return Decimal(f"{integer_digits}.{match['fraction'] or 0}")


def parse_integer(text: str) -> int:
    number = parse_number(text)
    if number != number.to_integral_value():
        raise ValueError(f"{text!r} is not a whole number")
    return int(number)


def parse_price(text: str, currency: str) -> int:
    """Return minor units. The amount may carry the code or symbol of `currency`."""
    amount = text
    for mark in (currency, get_currency_symbol(currency, "en")):
        amount = amount.removeprefix(mark).removesuffix(mark).strip()
    if not (amount[:1].isdigit() and amount[-1:].isdigit()):
        raise ValueError(f"{text!r} is not a positive amount in the store's currency, {currency}")
    precision = get_currency_precision(currency)
    # The exported form is never ambiguous, even as 1.000 in a currency with three decimals.
    is_exported_form = re.fullmatch(rf"\d{{1,12}}\.\d{{{precision}}}", amount)
    price_minor = (Decimal(amount) if is_exported_form else parse_number(amount)).scaleb(precision)
    if price_minor != price_minor.to_integral_value():
        raise ValueError(f"{text!r} has more than the {precision} decimals of {currency}")
    return int(price_minor)


def format_price(price_minor: int, currency: str) -> str:
    return str(Decimal(price_minor).scaleb(-get_currency_precision(currency)))


def parse_boolean(text: str) -> bool:
    word = text.lower()
    if word not in TRUE_WORDS | FALSE_WORDS:
        raise ValueError(f"{text!r} is neither yes nor no")
    return word in TRUE_WORDS


def parse_list(text: str) -> list[str]:
    return [item.strip() for item in text.split(LIST_SEPARATOR) if item.strip()]


def parse_country_codes(text: str) -> list[str]:
    return [code for code in re.split(r"[\s,;|]+", text.upper()) if code]


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, list):
        return LIST_SEPARATOR.join(value)
    return str(value)
