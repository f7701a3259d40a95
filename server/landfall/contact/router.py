from fastapi import APIRouter

from landfall.auth.dependencies import CurrentUser
from landfall.contact.schemas import SupportForm, SupportRequest
from landfall.contact.submission import submit_support_form
from landfall.context import AppContext

router = APIRouter(tags=["support"])


@router.post("/support", status_code=201)
async def create_support_request(
    context: AppContext, user: CurrentUser, form: SupportForm
) -> SupportRequest:
    request = await context.database.write(submit_support_form, user.id, form, context.clock.now())
    return SupportRequest.model_validate(request)
