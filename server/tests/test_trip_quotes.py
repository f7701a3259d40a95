from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landfall.catalog.schemas import Plan
from landfall.trips.quotes import quote_trip
from landfall.trips.schemas import TripQuoteRequest
from tests.catalog_data import build_plan

COUNTRIES_BY_DESTINATION = {
    "AT": {"AT"},
    "BE": {"BE"},
    "CH": {"CH"},
    "alps": {"AT", "CH"},
    "europe": {"AT", "BE", "CH"},
}


def build_trip(segments, daily_usage_mb):
    return {
        "segments": [{"countryCode": code, "durationDays": days} for code, days in segments],
        "dailyUsageMB": daily_usage_mb,
    }


def get_quotes(client, segments, daily_usage_mb):
    return client.post("/trip-quotes", json=build_trip(segments, daily_usage_mb)).json()


def summarize_quote(quote):
    return [plan["id"] for plan in quote["plans"]], quote["totalMinor"]


def test_trip_gets_a_regional_plan_and_a_plan_for_each_country(client):
    quotes = get_quotes(client, [("PT", 3), ("IT", 10)], 300)
    assert summarize_quote(quotes["singleEsimQuote"]) == (["europe-5GB-30D"], 1600)
    assert summarize_quote(quotes["perCountryQuote"]) == (["PT-1GB-7D", "IT-5GB-30D"], 1500)


def test_countries_without_a_common_region_have_no_single_quote(client):
    assert get_quotes(client, [("JP", 3), ("IT", 3)], 300)["singleEsimQuote"] is None


def test_uncovered_country_is_named(client):
    assert get_quotes(client, [("JP", 3), ("AQ", 3)], 300) == {
        "singleEsimQuote": None,
        "perCountryQuote": None,
        "uncoveredCountryCodes": ["AQ"],
        "currency": "EUR",
    }


def test_stay_longer_than_every_plan_is_uncovered(client):
    assert get_quotes(client, [("JP", 31)], 10)["uncoveredCountryCodes"] == ["JP"]


@pytest.mark.parametrize(
    ("daily_usage_mb", "expected_plan_id"), [(2000, "JP-UNL-1D"), (2001, "JP-5GB-30D")]
)
def test_unlimited_plan_needs_enough_full_speed_data(client, daily_usage_mb, expected_plan_id):
    quote = get_quotes(client, [("JP", 1)], daily_usage_mb)["singleEsimQuote"]
    assert quote["plans"][0]["id"] == expected_plan_id


def test_plan_for_a_country_visited_twice_lasts_until_the_second_visit_ends(client):
    quote = get_quotes(client, [("JP", 1), ("IT", 7), ("JP", 1)], 100)["perCountryQuote"]
    assert summarize_quote(quote) == (["JP-5GB-30D", "IT-1GB-7D"], 1600)


def test_country_code_is_case_insensitive(client):
    assert get_quotes(client, [("jp", 3)], 300) == get_quotes(client, [("JP", 3)], 300)


@pytest.mark.parametrize(
    ("segments", "daily_usage_mb"),
    [
        ([], 300),
        ([("JP", 1)] * 21, 300),
        ([("JP", 0)], 300),
        ([("Japan", 1)], 300),
        ([("JP", 1)], 0),
    ],
)
def test_trip_outside_the_limits_is_refused(client, segments, daily_usage_mb):
    assert get_quotes(client, segments, daily_usage_mb)["code"] == "invalid_request"


@st.composite
def draw_plans(draw):
    terms = st.tuples(
        st.sampled_from(list(COUNTRIES_BY_DESTINATION)),
        st.sampled_from([None, 1, 3, 10]),
        st.sampled_from([1, 3, 7, 15, 30]),
        st.integers(1, 30),
    )
    return [
        Plan(
            **dict(build_plan(*values, id=f"plan-{index}")),
            currency="EUR",
            is_best_value=False,
            price_per_gb_minor=None,
        )
        for index, values in enumerate(draw(st.lists(terms, min_size=3, max_size=10)))
    ]


def simulate_plan(plan, itinerary, countries, daily_usage_mb):
    """Use `plan` day by day in `countries`, and return whether it never falls short."""
    usage_days = [day for day, country in enumerate(itinerary) if country in countries]
    used_mb = 0
    for day in usage_days:
        used_mb = daily_usage_mb + (used_mb if plan.type == "package" else 0)
        if (
            itinerary[day] not in COUNTRIES_BY_DESTINATION[plan.destination_id]
            or day >= usage_days[0] + plan.validity_days
            or used_mb > (plan.data_mb or plan.full_speed_mb_per_day)
        ):
            return False
    return True


@settings(derandomize=True, max_examples=300, deadline=None)
@given(
    draw_plans(),
    st.lists(
        st.tuples(st.sampled_from(["AT", "BE", "CH"]), st.integers(1, 7)), min_size=1, max_size=4
    ),
    st.sampled_from([100, 500, 1000, 2000, 2001]),
)
def test_quotes_equal_a_brute_force_search(plans, segments, daily_usage_mb):
    itinerary = [code for code, days in segments for _ in range(days)]
    countries = list(dict.fromkeys(itinerary))
    plans_by_country = {
        code: [plan for plan in plans if code in COUNTRIES_BY_DESTINATION[plan.destination_id]]
        for code in countries
    }
    trip = TripQuoteRequest.model_validate(build_trip(segments, daily_usage_mb))

    quotes = quote_trip(plans_by_country, trip, "EUR")

    for quote, country_groups in [
        (quotes.single_esim_quote, [countries]),
        (quotes.per_country_quote, [[code] for code in countries]),
    ]:
        totals_by_selection = {
            tuple(plan.id for plan in selection): sum(plan.price_minor for plan in selection)
            for selection in product(plans, repeat=len(country_groups))
            if all(
                simulate_plan(plan, itinerary, group, daily_usage_mb)
                for plan, group in zip(selection, country_groups, strict=True)
            )
        }
        assert (quote and quote.total_minor) == min(totals_by_selection.values(), default=None)
        assert quote is None or tuple(plan.id for plan in quote.plans) in totals_by_selection
