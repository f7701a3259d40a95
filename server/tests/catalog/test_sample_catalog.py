from collections import defaultdict

import pytest
from sqlalchemy import delete

from dev.sample_catalog import load_sample_catalog
from dev.sample_catalog.destinations import build_destinations
from dev.sample_catalog.plans import build_plans
from landfall.catalog.models import CatalogRevision, Destination, Plan


@pytest.fixture(scope="module")
def destinations():
    return {destination.id: destination for destination in build_destinations()}


@pytest.fixture(scope="module")
def plans():
    return {plan.id: plan for plan in build_plans()}


def replace_with_sample_catalog(session):
    for model in (Plan, Destination, CatalogRevision):
        session.execute(delete(model))
    load_sample_catalog(session)


def test_sample_has_at_least_190_countries(destinations):
    assert sum(destination.kind == "country" for destination in destinations.values()) >= 190


def test_sample_has_six_regions(destinations):
    region_ids = {region.id for region in destinations.values() if region.kind == "region"}
    assert region_ids == {"europe", "asia", "americas", "africa", "middle-east", "oceania"}


def test_japan_turkiye_and_italy_are_the_most_popular(destinations):
    assert [destinations[code].popularity_rank for code in ("JP", "TR", "IT")] == [1, 2, 3]


def test_names_are_localized(destinations):
    assert destinations["AT"].name.model_dump() == {
        "tr": "Avusturya",
        "en": "Austria",
        "es": "Austria",
        "fr": "Autriche",
        "de": "Österreich",
    }


def test_every_destination_with_turkiye_has_an_install_notice(destinations):
    noticed_ids = {item.id for item in destinations.values() if item.install_notice}
    assert noticed_ids == {"TR", "europe", "middle-east"}


def test_every_destination_has_the_standard_plans(destinations, plans):
    expected_terms = {(1000, 7), (5000, 30), *((None, days) for days in (1, 3, 7, 15, 30))}
    terms_by_destination = defaultdict(set)
    for plan in plans.values():
        terms_by_destination[plan.destination_id].add((plan.data_mb, plan.validity_days))
    assert [key for key in destinations if not expected_terms <= terms_by_destination[key]] == []


def test_region_costs_more_than_each_of_its_countries(destinations, plans):
    for region in (item for item in destinations.values() if item.kind == "region"):
        country_prices = [plans[f"{code}-5GB-30D"].price_minor for code in region.country_codes]
        assert plans[f"{region.id}-5GB-30D"].price_minor > max(country_prices)


def test_japan_runs_on_its_largest_networks_with_5g(plans):
    plan = plans["JP-1GB-7D"]
    assert (plan.networks, plan.has_5g) == (["NTT docomo", "SoftBank"], True)


def test_sample_is_at_most_15_kb_on_the_wire(server, client):
    server.write(replace_with_sample_catalog)
    response = client.get("/destinations")
    assert len(response.json()["items"]) > 190
    assert response.num_bytes_downloaded <= 15_000


def test_sample_does_not_replace_an_existing_catalog(server, client):
    server.write(load_sample_catalog)
    assert len(client.get("/destinations").json()["items"]) == 5
