from fastapi import APIRouter, Request

from landfall.catalog.cache import get_catalog
from landfall.context import AppContext
from landfall.trips.quotes import quote_trip
from landfall.trips.schemas import TripQuoteRequest, TripQuotes

router = APIRouter(tags=["trips"])


@router.post("/trip-quotes")
async def create_trip_quotes(
    trip: TripQuoteRequest, request: Request, context: AppContext
) -> TripQuotes:
    catalog = await get_catalog(request)
    return quote_trip(catalog.plans_by_country, trip, context.settings.currency)
