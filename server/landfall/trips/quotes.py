"""Finds the cheapest plans for a trip."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from landfall.catalog.schemas import Plan
from landfall.trips.schemas import TripQuote, TripQuoteRequest, TripQuotes, TripSegment


@dataclass(frozen=True)
class Stay:
    """The part of a trip that one plan has to cover."""

    usage_days: int
    span_days: int
    """From the first to the last day of use. A plan also runs while its owner is elsewhere."""


def quote_trip(
    plans_by_country: Mapping[str, Sequence[Plan]], trip: TripQuoteRequest, currency: str
) -> TripQuotes:
    stays = _compute_stays(trip.segments)
    plan_lists = [plans_by_country.get(country_code, []) for country_code in stays]
    country_plans = {
        country_code: _find_cheapest_plan(plans, stay, trip.daily_usage_mb)
        for (country_code, stay), plans in zip(stays.items(), plan_lists, strict=True)
    }
    uncovered_codes = [code for code, plan in country_plans.items() if plan is None]

    total_days = sum(segment.duration_days for segment in trip.segments)
    single_plan = _find_cheapest_plan(
        _intersect_plans(plan_lists), Stay(total_days, total_days), trip.daily_usage_mb
    )
    return TripQuotes(
        single_esim_quote=_build_quote([single_plan]),
        per_country_quote=_build_quote(list(country_plans.values())),
        uncovered_country_codes=uncovered_codes,
        currency=currency,
    )


def _compute_stays(segments: list[TripSegment]) -> dict[str, Stay]:
    """Merge the visits to each country. The keys are in the order of the first visits."""
    arrival_days: dict[str, int] = {}
    stays: dict[str, Stay] = {}
    elapsed_days = 0
    for segment in segments:
        code = segment.country_code
        arrival_day = arrival_days.setdefault(code, elapsed_days)
        earlier_usage_days = stays[code].usage_days if code in stays else 0
        elapsed_days += segment.duration_days
        stays[code] = Stay(earlier_usage_days + segment.duration_days, elapsed_days - arrival_day)
    return stays


def _intersect_plans(plan_lists: list[Sequence[Plan]]) -> list[Plan]:
    common_ids = set.intersection(*({plan.id for plan in plans} for plans in plan_lists))
    return [plan for plan in plan_lists[0] if plan.id in common_ids]


def _find_cheapest_plan(plans: Iterable[Plan], stay: Stay, daily_usage_mb: int) -> Plan | None:
    """Among plans of equal price, the one with more data wins, then the one that lasts longer."""
    return min(
        (plan for plan in plans if _is_sufficient(plan, stay, daily_usage_mb)),
        key=lambda plan: (plan.price_minor, -_get_allowance_mb(plan, stay), -plan.validity_days),
        default=None,
    )


def _is_sufficient(plan: Plan, stay: Stay, daily_usage_mb: int) -> bool:
    required_mb = stay.usage_days * daily_usage_mb
    return plan.validity_days >= stay.span_days and _get_allowance_mb(plan, stay) >= required_mb


def _get_allowance_mb(plan: Plan, stay: Stay) -> int:
    """Return the data that `plan` delivers at full speed during `stay`."""
    if plan.full_speed_mb_per_day is not None:
        return plan.full_speed_mb_per_day * stay.usage_days
    return plan.data_mb or 0


def _build_quote(candidates: list[Plan | None]) -> TripQuote | None:
    plans = [plan for plan in candidates if plan is not None]
    if len(plans) < len(candidates):
        return None
    return TripQuote(plans=plans, total_minor=sum(plan.price_minor for plan in plans))
