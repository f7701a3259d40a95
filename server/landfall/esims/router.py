from datetime import datetime

from fastapi import APIRouter
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_user
from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.esims.queries import fetch_esim_page, get_owned_esim
from landfall.esims.responses import build_esim_response
from landfall.esims.schemas import Esim, EsimList, EsimUpdate
from landfall.esims.usage_events import UsageBatch
from landfall.esims.usage_feed import apply_usage_events
from landfall.pagination import Cursor
from landfall.schemas import Identifier
from landfall.webhook_signature import SignedWebhook

router = APIRouter(tags=["esims"])


@router.get("/esims")
async def list_esims(context: AppContext, user: CurrentUser, cursor: Cursor = None) -> EsimList:
    """The first page holds every eSIM that is neither expired nor failed."""
    now = context.clock.now()
    esims, next_cursor = await context.database.read(fetch_esim_page, user.id, cursor, now)
    return EsimList(
        items=[build_esim_response(esim, now) for esim in esims], next_cursor=next_cursor
    )


@router.get("/esims/{esim_id}")
async def get_esim(context: AppContext, user: CurrentUser, esim_id: Identifier) -> Esim:
    esim = await context.database.read(get_owned_esim, user.id, esim_id)
    return build_esim_response(esim, context.clock.now())


def _rename_esim(
    session: Session, user_id: str, esim_id: str, label: str | None, now: datetime
) -> Esim:
    lock_user(session, user_id)
    esim = get_owned_esim(session, user_id, esim_id)
    esim.label = label
    return build_esim_response(esim, now)


@router.patch("/esims/{esim_id}")
async def update_esim(
    context: AppContext, user: CurrentUser, esim_id: Identifier, body: EsimUpdate
) -> Esim:
    return await context.database.write(
        _rename_esim, user.id, esim_id, body.label, context.clock.now()
    )


@router.post("/webhooks/usage", status_code=204, dependencies=[SignedWebhook])
async def receive_usage_events(context: AppContext, body: UsageBatch) -> None:
    await context.database.write(apply_usage_events, body.events, context.clock.now())
