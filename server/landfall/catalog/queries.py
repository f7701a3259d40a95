"""Reads of the catalog tables that must not be served from the cache."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from landfall.catalog.models import CatalogRevision, Destination, Plan
from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Offer:
    """A plan that is on sale, with the parts that an order copies."""

    plan_id: str
    price_minor: int
    top_up_compatible: bool
    destination: DestinationSummary
    terms: PlanTerms


def load_offer(session: Session, plan_id: str) -> Offer:
    row = session.execute(
        select(Plan, Destination)
        .join(Destination)
        .where(Plan.id == plan_id, Plan.is_listed, Destination.is_listed)
    ).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.PLAN_UNAVAILABLE, f"Plan {plan_id} is not on sale")
    plan, destination = row
    return Offer(
        plan_id=plan.id,
        price_minor=plan.price_minor,
        top_up_compatible=plan.top_up_compatible,
        destination=DestinationSummary(
            id=destination.id,
            kind=destination.kind,
            name=destination.name,
            country_count=len(destination.country_codes),
            install_notice=destination.install_notice,
        ),
        terms=PlanTerms.model_validate(plan),
    )


def find_time_zone(session: Session, destination_id: str) -> str | None:
    return session.scalar(select(Destination.time_zone).where(Destination.id == destination_id))


def get_revision_number(session: Session) -> int:
    """Return 0 for a catalog that was never written."""
    return session.scalar(select(func.max(CatalogRevision.number))) or 0
