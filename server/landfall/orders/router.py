from typing import Annotated

from fastapi import APIRouter, Query, Response, status

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.orders import queries
from landfall.orders.cancellation import refund_unused_esim
from landfall.orders.checkout import submit_order
from landfall.orders.provider_events import ProviderEventBatch, apply_provider_event
from landfall.orders.schemas import Order, OrderList, OrderRequest
from landfall.pagination import Cursor
from landfall.schemas import Identifier
from landfall.webhook_signature import SignedWebhook

router = APIRouter(tags=["orders"])


@router.post(
    "/orders",
    status_code=status.HTTP_201_CREATED,
    responses={status.HTTP_409_CONFLICT: {"model": Order, "description": "Repeated key"}},
)
async def create_order(
    context: AppContext, user: CurrentUser, request: OrderRequest, response: Response
) -> Order:
    submission = await submit_order(context, user.id, request)
    if submission.is_repeated:
        response.status_code = status.HTTP_409_CONFLICT
    return await context.database.read(queries.get_order, user.id, submission.record_id)


@router.get("/orders")
async def list_orders(
    context: AppContext,
    user: CurrentUser,
    cursor: Cursor = None,
    client_order_key: Annotated[Identifier | None, Query(alias="clientOrderKey")] = None,
) -> OrderList:
    return await context.database.read(queries.list_orders, user.id, cursor, client_order_key)


@router.get("/orders/{order_id}")
async def get_order(context: AppContext, user: CurrentUser, order_id: Identifier) -> Order:
    return await context.database.read(queries.get_order, user.id, order_id)


@router.post("/orders/{order_id}/refund")
async def refund_order(context: AppContext, user: CurrentUser, order_id: Identifier) -> Order:
    """After `provider_unavailable` the server goes on asking, and refunds once it is confirmed."""
    await refund_unused_esim(context, user.id, order_id)
    return await context.database.read(queries.get_order, user.id, order_id)


@router.post(
    "/webhooks/esims", status_code=status.HTTP_204_NO_CONTENT, dependencies=[SignedWebhook]
)
async def receive_provider_events(context: AppContext, batch: ProviderEventBatch) -> None:
    # One transaction for each event, because a transaction locks only one buyer.
    for event in batch.events:
        await context.database.write(apply_provider_event, event, context.clock.now())
