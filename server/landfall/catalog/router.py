from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request, Response

from landfall.catalog.cache import CatalogCache, get_catalog
from landfall.catalog.schemas import DestinationList, PlanList
from landfall.errors import ApiError, ErrorCode
from landfall.schemas import Identifier


@asynccontextmanager
async def _create_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.catalog_cache = CatalogCache(app.state.context)
    yield


router = APIRouter(
    tags=["catalog"],
    lifespan=_create_cache,
    responses={304: {"description": "The ETag in `If-None-Match` is current."}},
)


@router.get("/destinations", response_model=DestinationList)
async def list_destinations(request: Request) -> Response:
    catalog = await get_catalog(request)
    return catalog.destinations_body.build_response(request)


@router.get("/destinations/{destination_id}/plans", response_model=PlanList)
async def list_plans(destination_id: Identifier, request: Request) -> Response:
    catalog = await get_catalog(request)
    body = catalog.plan_bodies_by_destination.get(destination_id)
    if body is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Destination {destination_id} does not exist")
    return body.build_response(request)
