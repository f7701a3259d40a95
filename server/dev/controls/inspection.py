"""Shows what the fake gateways received, as JSON and on the /dev page."""

import re
from base64 import b64encode
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.gateways import FakeGateways
from dev.gateways.esim_provider import ProviderMode
from dev.gateways.mailer import SentEmail
from landfall.accounts.models import User
from landfall.context import AppContext
from landfall.errors import ApiError, ErrorCode
from landfall.esims.models import Esim
from landfall.schemas import Schema

_templates = Jinja2Templates(Path(__file__).parent)


class MailboxEntry(Schema):
    to: str
    subject: str
    text: str
    html: str


class Capture(Schema):
    amount_minor: int
    refunded_minor: int


class Mailbox(Schema):
    items: list[MailboxEntry]
    next_cursor: None = None


class CaptureList(Schema):
    items: list[Capture]
    next_cursor: None = None


def embed_images(email: SentEmail) -> str:
    """Return the HTML of `email` with its `cid:` images as data URLs, which a browser can show."""
    images = {part["Content-ID"]: part for part in email.message.walk() if part["Content-ID"]}

    def build_source(match: re.Match[str]) -> str:
        content = b64encode(images[f"<{match[1]}>"].get_content()).decode()
        return f'<img src="data:image/png;base64,{content}"'

    return re.sub(r'<img src="cid:([^"]+)"', build_source, email.html)


def _list_delivered_esims(session: Session) -> list[tuple[Esim, str]]:
    statement = (
        select(Esim, User.email).join(User).where(Esim.iccid.is_not(None)).order_by(Esim.id.desc())
    )
    return [(esim, email) for esim, email in session.execute(statement)]


def create_inspection_router(gateways: FakeGateways) -> APIRouter:
    router = APIRouter()
    mailer = gateways.mailer

    def get_email(index: int) -> SentEmail:
        if not 0 <= index < len(mailer.emails):
            raise ApiError(ErrorCode.NOT_FOUND, f"No email has index={index}")
        return mailer.emails[index]

    @router.get("")
    async def show_dev_page(request: Request, context: AppContext) -> HTMLResponse:
        variables = {
            "gateways": gateways,
            "provider_modes": list(ProviderMode),
            "esims": await context.database.read(_list_delivered_esims),
            "now": context.clock.now(),
        }
        return _templates.TemplateResponse(request, "page.html", variables)

    @router.get("/emails")
    async def list_emails(to: str | None = None) -> Mailbox:
        emails = mailer.find_emails(to) if to else mailer.emails
        return Mailbox(items=[MailboxEntry.model_validate(email) for email in reversed(emails)])

    @router.get("/emails/{index}")
    async def show_email(index: int) -> HTMLResponse:
        return HTMLResponse(embed_images(get_email(index)))

    @router.get("/emails/{index}/receipt")
    async def show_receipt(index: int) -> Response:
        for part in get_email(index).message.walk():
            if part.get_content_type() == "application/pdf":
                return Response(part.get_content(), media_type="application/pdf")
        raise ApiError(ErrorCode.NOT_FOUND, f"The email with index={index} has no receipt")

    @router.get("/charges")
    async def list_captures() -> CaptureList:
        captures = gateways.payment_processor.captures
        return CaptureList(items=[Capture.model_validate(item) for item in reversed(captures)])

    return router
