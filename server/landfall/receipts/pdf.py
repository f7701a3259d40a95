"""Draws a receipt as a PDF in the user's language."""

import io
import threading
from html import escape
from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    PageTemplate,
    Paragraph,
    Spacer,
    Table,
)

from landfall.emails import theme
from landfall.emails.rendering import PdfAttachment
from landfall.emails.translation import Translator
from landfall.receipts.schemas import Receipt, ReceiptLine
from landfall.schemas import Locale

# The built-in fonts of reportlab lack the Turkish letters and the lira sign.
REGULAR_FONT = "Onest-Regular"
SEMIBOLD_FONT = "Onest-SemiBold"
for _font in (REGULAR_FONT, SEMIBOLD_FONT):
    pdfmetrics.registerFont(TTFont(_font, Path(__file__).parent / "fonts" / f"{_font}.ttf"))

# reportlab reads font subsets through a file position that all documents share.
_FONT_LOCK = threading.Lock()

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 56
HEADER_HEIGHT = 84
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
AMOUNT_COLUMN_WIDTH = 140

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=11, leading=16, textColor=HexColor(theme.TEXT)
)
MUTED = ParagraphStyle("muted", BODY, textColor=HexColor(theme.TEXT_MUTED))
CAPTION = ParagraphStyle("caption", MUTED, fontSize=9)
STRONG = ParagraphStyle("strong", BODY, fontName=SEMIBOLD_FONT, textColor=HexColor(theme.ACTION))
TOTAL = ParagraphStyle("total", STRONG, fontSize=17, leading=22)
TITLE = ParagraphStyle("title", STRONG, fontSize=28, leading=36)
WARNING = ParagraphStyle("warning", STRONG, textColor=HexColor(theme.WARNING))
TABLE_STYLE = [
    ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
]


def _build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


def _build_amount(text: str, style: ParagraphStyle) -> Paragraph:
    return _build_paragraph(text, ParagraphStyle("amount", style, alignment=TA_RIGHT))


def _build_field(name: str, *lines: str) -> list[Flowable]:
    return [_build_paragraph(name, CAPTION), *(_build_paragraph(line, BODY) for line in lines)]


def _describe_method(receipt: Receipt, translator: Translator) -> str:
    method = translator.get_text(f"method.{receipt.method}")
    if receipt.card_brand is None or receipt.card_last4 is None:
        return method
    return f"{method} · {receipt.card_brand.capitalize()} •••• {receipt.card_last4}"


def _build_summary(receipt: Receipt, translator: Translator) -> Table:
    get_text, seller = translator.get_text, receipt.seller
    tax_id = get_text("receipt.tax_id", tax_id=seller.tax_id)
    rows = [
        [
            _build_field(get_text("receipt.number"), receipt.number),
            _build_field(get_text("receipt.issued_at"), translator.format_date(receipt.issued_at)),
        ],
        [
            _build_field(get_text("receipt.buyer"), receipt.buyer_email),
            _build_field(get_text("receipt.method"), _describe_method(receipt, translator)),
        ],
        [
            _build_field(
                get_text("receipt.seller"), seller.name, seller.address, tax_id, seller.email
            ),
            [],
        ],
    ]
    return Table(
        rows,
        colWidths=CONTENT_WIDTH / 2,
        style=[
            *TABLE_STYLE,
            ("BOTTOMPADDING", (0, 0), (-1, -1), 12),
        ],
    )


def _describe_line(line: ReceiptLine, translator: Translator) -> list[Flowable]:
    product = translator.get_text("receipt.top_up" if line.is_top_up else "receipt.esim")
    return [
        _build_paragraph(line.destination.name.get_text(translator.locale), STRONG),
        _build_paragraph(f"{product} · {translator.format_plan(line.plan)}", MUTED),
    ]


def _build_amounts(receipt: Receipt, translator: Translator) -> Table:
    def build_row(name: str, amount_minor: int, style: ParagraphStyle) -> list[Paragraph]:
        amount = translator.format_money(amount_minor, receipt.currency)
        return [_build_paragraph(name, style), _build_amount(amount, style)]

    tax_rate = translator.format_rate(receipt.tax_rate_basis_points)
    header_row = [
        _build_paragraph(translator.get_text("receipt.description"), CAPTION),
        _build_amount(translator.get_text("receipt.amount"), CAPTION),
    ]
    line_rows = [
        [
            _describe_line(line, translator),
            _build_amount(translator.format_money(line.amount_minor, receipt.currency), BODY),
        ]
        for line in receipt.lines
    ]
    tax_row = build_row(translator.get_text("receipt.tax", rate=tax_rate), receipt.tax_minor, MUTED)
    total_row = build_row(translator.get_text("receipt.total"), receipt.total_minor, TOTAL)
    return Table(
        [header_row, *line_rows, tax_row, total_row],
        colWidths=[CONTENT_WIDTH - AMOUNT_COLUMN_WIDTH, AMOUNT_COLUMN_WIDTH],
        style=[
            *TABLE_STYLE,
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 11),
            ("BOTTOMPADDING", (0, 1), (-1, -1), 11),
            ("LINEBELOW", (0, 0), (-1, -3), 0.75, theme.BORDER),
            ("LINEABOVE", (0, -1), (-1, -1), 0.75, theme.TEXT_MUTED, "butt", (3, 3)),
        ],
    )


def _build_story(receipt: Receipt, translator: Translator) -> list[Flowable]:
    story: list[Flowable] = [_build_paragraph(translator.get_text("receipt.title"), TITLE)]
    if receipt.refunded_at is not None:
        date = translator.format_date(receipt.refunded_at)
        story.append(_build_paragraph(translator.get_text("receipt.refunded", date=date), WARNING))
    return [
        *story,
        Spacer(0, 18),
        _build_summary(receipt, translator),
        Spacer(0, 12),
        _build_amounts(receipt, translator),
        Spacer(0, 28),
        _build_paragraph(translator.get_text("receipt.order", order_id=receipt.order_id), CAPTION),
        _build_paragraph(translator.get_text("common.tagline"), CAPTION),
    ]


def _draw_header(canvas: Canvas, _document: BaseDocTemplate) -> None:
    canvas.setFillColor(theme.BRAND)
    canvas.rect(0, PAGE_HEIGHT - HEADER_HEIGHT, PAGE_WIDTH, HEADER_HEIGHT, stroke=0, fill=1)
    wordmark = canvas.beginText(MARGIN, PAGE_HEIGHT - HEADER_HEIGHT + 34)
    wordmark.setFont(SEMIBOLD_FONT, 22)
    wordmark.setFillColor(theme.SURFACE)
    wordmark.textOut("Landfall")
    wordmark.setFillColor(theme.HIGHLIGHT)
    wordmark.textOut(".")
    canvas.drawText(wordmark)


def build_receipt_attachment(receipt: Receipt, locale: Locale) -> PdfAttachment:
    """Draw `receipt`. This is CPU-bound, so call it outside the event loop."""
    translator = Translator(locale)
    frame_height = PAGE_HEIGHT - HEADER_HEIGHT - MARGIN - 32
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, frame_height, leftPadding=0, rightPadding=0)
    output = io.BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=_draw_header)],
        title=f"{translator.get_text('receipt.title')} {receipt.number}",
        author=receipt.seller.name,
        lang=locale.value,
        initialFontName=REGULAR_FONT,
    )
    with _FONT_LOCK:
        document.build(_build_story(receipt, translator))
    return PdfAttachment(f"Landfall-{receipt.number}.pdf", output.getvalue())
