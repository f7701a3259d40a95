import re

import pytest

from landfall.emails.translation import Translator, load_texts
from landfall.schemas import Locale


def list_placeholders(locale):
    return {key: set(re.findall(r"{(\w+)}", text)) for key, text in load_texts(locale).items()}


@pytest.mark.parametrize("locale", Locale)
def test_locale_has_the_english_keys_and_placeholders(locale):
    assert list_placeholders(locale) == list_placeholders(Locale.EN)


@pytest.mark.parametrize(
    ("locale", "amount_minor", "currency", "expected"),
    [
        (Locale.EN, 450, "EUR", "€4.50"),
        (Locale.DE, 450, "EUR", "4,50\N{NO-BREAK SPACE}€"),
        (Locale.TR, 123_450, "TRY", "₺1.234,50"),
        (Locale.EN, 450, "JPY", "¥450"),
    ],
)
def test_money_follows_the_locale_and_the_currency(locale, amount_minor, currency, expected):
    assert Translator(locale).format_money(amount_minor, currency) == expected


@pytest.mark.parametrize(
    ("locale", "data_mb", "expected"),
    [(Locale.EN, 95, "95 MB"), (Locale.EN, 1000, "1 GB"), (Locale.FR, 1500, "1,5 Go")],
)
def test_data_uses_decimal_units(locale, data_mb, expected):
    assert Translator(locale).format_data(data_mb).split() == expected.split()
