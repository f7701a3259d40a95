from fastapi import APIRouter

from landfall.context import AppContext
from landfall.store.schemas import StoreInfo

router = APIRouter(tags=["store"])


@router.get("/store")
async def get_store(context: AppContext) -> StoreInfo:
    return StoreInfo.model_validate(context.settings)
