import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landfall.catalog.csv_files import cells
from landfall.catalog.csv_files.tables import escape_cell, unescape_cell


@pytest.mark.parametrize(
    ("text", "expected_minor"),
    [
        ("4.50", 450),
        ("4,5", 450),
        ("19.99", 1999),
        ("11", 1100),
        ("€ 20", 2000),
        ("4,50 €", 450),
        ("EUR 4.50", 450),
        ("4.5000", 450),
        ("1,234.50", 123_450),
        ("1.234,50", 123_450),
        ("1 234,50", 123_450),
    ],
)
def test_price_is_read_as_people_write_it(text, expected_minor):
    assert cells.parse_price(text, "EUR") == expected_minor


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("1.000", "ambiguous"),
        ("5,555", "ambiguous"),
        ("$4.50", "store's currency, EUR"),
        ("-4.50", "not a positive amount"),
        ("=1+1", "not a positive amount"),
        ("4.5051", "more than the 2 decimals"),
        ("1.234.50", "not a positive number"),
        ("1E+03", "not a positive number"),
    ],
)
def test_refused_price_names_the_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        cells.parse_price(text, "EUR")


@settings(derandomize=True)
@given(st.integers(1, 100_000_000), st.sampled_from(["EUR", "JPY", "KWD"]))
def test_formatted_price_is_read_back(price_minor, currency):
    assert cells.parse_price(cells.format_price(price_minor, currency), currency) == price_minor


@pytest.mark.parametrize("text", ["20000", "20000.0", "20 000", "20,000.00", "20.000,00"])
def test_integer_may_have_spreadsheet_formatting(text):
    assert cells.parse_integer(text) == 20_000


def test_fraction_is_not_an_integer():
    with pytest.raises(ValueError, match="not a whole number"):
        cells.parse_integer("7.5")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Yes", True), ("TRUE", True), ("WAHR", True), ("0", False), ("YANLIŞ", False)],
)
def test_boolean_is_read_in_spreadsheet_languages(text, expected):
    assert cells.parse_boolean(text) is expected


def test_line_break_in_a_cell_becomes_a_space():
    assert cells.normalize_cell(" South\r\nKorea\u00a0\u200b") == "South Korea"


def test_joiner_inside_an_emoji_is_kept():
    assert cells.normalize_cell("👩\u200d🎨") == "👩\u200d🎨"


def test_control_character_is_refused():
    with pytest.raises(ValueError, match="control character"):
        cells.normalize_cell("Ja\x00pan")


@settings(derandomize=True)
@given(st.text("=+-@' a1"))
def test_escaped_cell_is_read_back(text):
    assert unescape_cell(escape_cell(text)) == text
