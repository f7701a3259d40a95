"""What routes, jobs and commands need from the running server."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from landfall.clock import Clock
from landfall.database import Database
from landfall.gateways import Gateways
from landfall.settings import Settings


@dataclass(frozen=True)
class Context:
    settings: Settings
    database: Database
    gateways: Gateways
    clock: Clock


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
