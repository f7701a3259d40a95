"""The listed destinations and plans of one catalog revision, ready to serve."""

from collections import defaultdict
from dataclasses import dataclass
from fractions import Fraction

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog import models
from landfall.catalog.encoded_body import EncodedBody
from landfall.catalog.queries import get_revision_number
from landfall.catalog.schemas import (
    MB_PER_GB,
    Destination,
    DestinationList,
    Plan,
    PlanList,
    PlanTerms,
)


@dataclass(frozen=True)
class CatalogSnapshot:
    revision_number: int
    destinations_body: EncodedBody
    plan_bodies_by_destination: dict[str, EncodedBody]
    plans_by_country: dict[str, list[Plan]]
    """The plans that work in each country: its own and those of its regions."""


def load_snapshot(session: Session, currency: str) -> CatalogSnapshot:
    rows_by_destination = _load_listed_plans(session)
    destinations = []
    plan_bodies = {}
    plans_by_country: defaultdict[str, list[Plan]] = defaultdict(list)
    for row in session.scalars(select(models.Destination).order_by(models.Destination.id)):
        plans = build_plans(rows_by_destination[row.id], currency)
        # A destination with nothing on sale keeps an empty plan list, as its eSIMs still ask.
        plan_bodies[row.id] = EncodedBody(PlanList(items=plans))
        if plans:
            min_price_minor = min(plan.price_minor for plan in plans)
            destinations.append(build_destination(row, min_price_minor, currency))
            for country_code in row.country_codes:
                plans_by_country[country_code] += plans
    return CatalogSnapshot(
        revision_number=get_revision_number(session),
        destinations_body=EncodedBody(DestinationList(items=destinations)),
        plan_bodies_by_destination=plan_bodies,
        plans_by_country=dict(plans_by_country),
    )


def _load_listed_plans(session: Session) -> defaultdict[str, list[models.Plan]]:
    plan = models.Plan
    statement = (
        select(plan)
        .join(models.Destination)
        .where(plan.is_listed, models.Destination.is_listed)
        .order_by(plan.type, plan.data_mb, plan.validity_days, plan.price_minor, plan.id)
    )
    rows_by_destination = defaultdict(list)
    for row in session.scalars(statement):
        rows_by_destination[row.destination_id].append(row)
    return rows_by_destination


def build_plans(rows: list[models.Plan], currency: str) -> list[Plan]:
    prices_per_gb = {
        row.id: Fraction(row.price_minor * MB_PER_GB, row.data_mb) for row in rows if row.data_mb
    }
    best_value_id = min(prices_per_gb, key=lambda plan_id: prices_per_gb[plan_id], default=None)
    return [
        Plan(
            **dict(PlanTerms.model_validate(row)),
            id=row.id,
            destination_id=row.destination_id,
            price_minor=row.price_minor,
            currency=currency,
            top_up_compatible=row.top_up_compatible,
            is_best_value=row.id == best_value_id,
            price_per_gb_minor=round(prices_per_gb[row.id]) if row.data_mb else None,
        )
        for row in rows
    ]


def build_destination(row: models.Destination, min_price_minor: int, currency: str) -> Destination:
    return Destination(
        id=row.id,
        kind=row.kind,
        name=row.name,
        country_codes=row.country_codes,
        min_price_minor=min_price_minor,
        currency=currency,
        time_zone=row.time_zone,
        popularity_rank=row.popularity_rank,
        aliases=row.aliases,
        install_notice=row.install_notice,
    )
