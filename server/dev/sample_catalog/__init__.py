"""A sample catalog for development. Names, networks and time zones are real; prices are not."""

from sqlalchemy.orm import Session

from dev.sample_catalog.destinations import build_destinations
from dev.sample_catalog.plans import build_plans
from landfall.catalog.queries import get_revision_number
from landfall.catalog.updates import save_catalog
from landfall.clock import SystemClock


def load_sample_catalog(session: Session) -> None:
    """Fill an empty catalog. One that was loaded or imported before stays as it is."""
    if get_revision_number(session) == 0:
        save_catalog(session, build_destinations(), build_plans(), SystemClock().now())
