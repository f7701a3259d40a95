"""Runs a command against the configured database and turns refusals into an exit status."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from sqlalchemy.exc import ArgumentError, OperationalError

from landfall.context import Context
from landfall.errors import ApiError
from landfall.production.context import open_context
from landfall.production.errors import ConfigurationError
from landfall.production.settings import load_settings

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (ApiError, ConfigurationError, OSError) as error:
        exit_with_error(str(error))
    except (ArgumentError, OperationalError) as error:
        exit_with_error(f"The database at DATABASE_URL is unusable: {error.args[0]}")


def run_with_context(function: Callable[[Context], Awaitable[Result]]) -> Result:
    async def call_function() -> Result:
        async with open_context(load_settings()) as context:
            return await function(context)

    with report_errors():
        return asyncio.run(call_function())
