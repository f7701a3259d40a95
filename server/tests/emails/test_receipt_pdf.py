import io

import pytest
from pypdf import PdfReader

from landfall.receipts.pdf import build_receipt_attachment
from landfall.receipts.schemas import Receipt
from landfall.schemas import Locale
from tests.emails.helpers import find_part
from tests.purchases import buy_esim, get_json
from tests.users import DEFAULT_EMAIL, sign_in


def read_page(content):
    [page] = PdfReader(io.BytesIO(content)).pages
    return page


def extract_attached_text(mailer):
    return read_page(find_part(mailer.emails[-1], "application/pdf").get_content()).extract_text()


def fetch_receipt(server, headers, order):
    return get_json(server, headers, f"/orders/{order['id']}/receipt")


def test_pdf_holds_the_values_of_the_receipt(server, headers, mailer):
    receipt = fetch_receipt(server, headers, buy_esim(server, headers, "JP-1GB-7D"))

    text = extract_attached_text(mailer)

    expected_values = [
        receipt["number"],
        "March 1, 2027",
        DEFAULT_EMAIL,
        "Card · Visa •••• 4242",
        "Landfall Test GmbH",
        "Tax ID: DE000000000",
        "Japan",
        "eSIM · 1 GB · 7 days",
        "Tax included (20%)",
        "€0.75",
        "€4.50",
    ]
    assert [value for value in expected_values if value not in text] == []


@pytest.mark.settings(seller_name="Kırgızistan ğ Ş İ ₺")
def test_turkish_glyphs_are_extracted_unchanged(server, mailer):
    buy_esim(server, sign_in(server, locale="tr"))

    assert {"Kırgızistan ğ Ş İ ₺", "Makbuz"} <= set(extract_attached_text(mailer).splitlines())


@pytest.mark.settings(seller_name='<b>&"')
def test_markup_stays_text(server, headers, mailer):
    buy_esim(server, headers)

    assert '<b>&"' in extract_attached_text(mailer)


def test_every_font_is_embedded(server, headers, mailer):
    buy_esim(server, headers)

    page = read_page(find_part(mailer.emails[0], "application/pdf").get_content())

    fonts = [font.get_object() for font in page["/Resources"]["/Font"].values()]
    assert ["/FontFile2" in font.get("/FontDescriptor", {}) for font in fonts] == [True, True]


def test_refunded_receipt_is_marked(server, headers):
    receipt = fetch_receipt(server, headers, buy_esim(server, headers))
    refunded_receipt = Receipt.model_validate(receipt | {"refundedAt": "2027-03-05T10:00:00Z"})

    attachment = build_receipt_attachment(refunded_receipt, Locale.DE)

    assert "Erstattet am 5. März 2027" in read_page(attachment.content).extract_text()
