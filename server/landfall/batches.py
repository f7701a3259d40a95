"""Lets a webhook accept a batch in which some events are invalid."""

import logging

from pydantic import ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic_core import PydanticOmit

logger = logging.getLogger(__name__)


def _omit_invalid_event(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError as error:
        problems = [(detail["loc"], detail["type"]) for detail in error.errors()]
        logger.warning("Skipped an invalid event: %s", problems)
        raise PydanticOmit from error


OMIT_IF_INVALID = WrapValidator(_omit_invalid_event)
"""Annotates the item type of a list."""
