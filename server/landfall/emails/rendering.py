"""Renders the content of an email as a MIME message with a text and an HTML part."""

import io
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.policy import EmailPolicy
from email.utils import make_msgid

import segno
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from landfall.emails import theme
from landfall.emails.translation import Translator

QR_PIXELS_PER_MODULE = 12

_POLICY = EmailPolicy(cte_type="7bit")
_environment = Environment(
    loader=PackageLoader("landfall.emails"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class PdfAttachment:
    filename: str
    content: bytes


@dataclass(frozen=True)
class Installation:
    qr_payload: str
    links: dict[str, str]
    manual_details: dict[str, str]
    steps: list[str]


@dataclass(frozen=True)
class EmailContent:
    """The translated blocks of an email, in display order."""

    subject: str
    heading: str
    introduction: str
    code: str | None = None
    warning: str | None = None
    details: dict[str, str] = field(default_factory=dict)
    installation: Installation | None = None
    footnotes: list[str] = field(default_factory=list)
    attachment: PdfAttachment | None = None


def _render_qr_code(qr_payload: str) -> bytes:
    output = io.BytesIO()
    segno.make_qr(qr_payload, error="m").save(output, kind="png", scale=QR_PIXELS_PER_MODULE)
    return output.getvalue()


def _escape_header(text: str) -> str:
    """Keep `text` on one line, and keep `=?` from starting an RFC 2047 encoded word."""
    return " ".join(text.splitlines()).replace("=?", "=\N{ZERO WIDTH SPACE}?")


def render_email(recipient: str, translator: Translator, content: EmailContent) -> EmailMessage:
    qr_content_id = make_msgid("qr", domain="landfall.invalid")
    variables = {
        "content": content,
        "locale": translator.locale,
        "text": translator.get_text,
        "theme": theme,
        "qr_content_id": qr_content_id.strip("<>"),
    }
    message = EmailMessage(_POLICY)
    message["To"] = recipient
    message["Subject"] = _escape_header(content.subject)
    message.set_content(_environment.get_template("email.txt.jinja").render(variables))

    html_part = EmailMessage(_POLICY)
    html_part.set_content(_environment.get_template("email.html.jinja").render(variables), "html")
    if content.installation:
        html_part.add_related(
            _render_qr_code(content.installation.qr_payload),
            "image",
            "png",
            cid=qr_content_id,
            disposition="inline",
            filename="esim-qr-code.png",
        )
    message.make_alternative()
    message.attach(html_part)

    if content.attachment:
        message.add_attachment(
            content.attachment.content, "application", "pdf", filename=content.attachment.filename
        )
    return message
