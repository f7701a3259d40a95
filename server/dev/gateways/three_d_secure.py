"""The page behind the fake processor's `next_action_url`, in place of a bank's challenge."""

from html import escape
from typing import Literal

from fastapi import APIRouter, HTTPException
from fastapi.responses import HTMLResponse

from dev.gateways.payment_processor import FakePaymentProcessor
from landfall.gateways.payment_processor import PAYMENT_RETURN_URL

PAGE_TEMPLATE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test bank</title>
<style>body {{ font: 18px system-ui; margin: 2em }} button {{ font: inherit; padding: 1em }}</style>
<h1>Test bank</h1>
{content}
</html>"""


def create_three_d_secure_router(processor: FakePaymentProcessor) -> APIRouter:
    router = APIRouter(prefix="/3ds", include_in_schema=False)

    @router.get("/{key}")
    async def show_challenge(key: str) -> HTMLResponse:
        content = f"""<form method="post">
            <button formaction="/3ds/{escape(key)}/approve">Approve</button>
            <button formaction="/3ds/{escape(key)}/decline">Decline</button>
        </form>"""
        return HTMLResponse(PAGE_TEMPLATE.format(content=content))

    @router.post("/{key}/{answer}")
    async def answer_challenge(key: str, answer: Literal["approve", "decline"]) -> HTMLResponse:
        if key not in processor.records_by_key:
            raise HTTPException(404, f"No charge has key={key}")
        processor.complete_authentication(key, is_approved=answer == "approve")
        content = f"""<a href="{PAYMENT_RETURN_URL}">Return to Landfall</a>
            <script>location.href = "{PAYMENT_RETURN_URL}"</script>"""
        return HTMLResponse(PAGE_TEMPLATE.format(content=content))

    return router
