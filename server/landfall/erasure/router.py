from fastapi import APIRouter

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.erasure.deletion import build_deletion_preview, request_deletion
from landfall.erasure.schemas import DeletionPreview

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/deletion-preview")
async def get_deletion_preview(context: AppContext, user: CurrentUser) -> DeletionPreview:
    return await context.database.read(
        build_deletion_preview, context.settings, user.id, context.clock.now()
    )


@router.delete("", status_code=204)
async def delete_account(context: AppContext, user: CurrentUser) -> None:
    await context.database.write(request_deletion, context.settings, user.id, context.clock.now())
