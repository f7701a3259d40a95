import asyncio

import pytest
from sqlalchemy import event

from landfall.catalog.cache import CatalogCache
from landfall.catalog.queries import find_time_zone, load_offer
from landfall.catalog.updates import save_catalog
from landfall.errors import ApiError, ErrorCode
from tests.catalog_data import DESTINATIONS, build_plan, set_plan_price, update_plan


def get_items_by_id(client, path):
    return {item["id"]: item for item in client.get(path).json()["items"]}


def record_statements(server):
    statements = []
    engine = server.context.database.read_engine
    event.listen(engine, "before_cursor_execute", lambda *args: statements.append(args[2]))
    return statements


def unlist_japan(server):
    japan = DESTINATIONS[0].model_copy(update={"is_listed": False})
    server.write(save_catalog, [japan], [], server.clock.now())


def test_destination_has_its_names_and_lowest_price(client):
    assert get_items_by_id(client, "/destinations")["JP"] == {
        "id": "JP",
        "kind": "country",
        "name": {"tr": "Japonya", "en": "Japan", "es": "Japón", "fr": "Japon", "de": "Japan"},
        "countryCodes": ["JP"],
        "minPriceMinor": 450,
        "currency": "EUR",
        "timeZone": "Asia/Tokyo",
        "popularityRank": 1,
        "aliases": [],
        "installNotice": None,
    }


def test_region_lists_its_countries(client):
    assert get_items_by_id(client, "/destinations")["europe"]["countryCodes"] == ["IT", "PT", "TR"]


def test_packages_come_by_size_before_unlimited_plans_by_days(client):
    assert list(get_items_by_id(client, "/destinations/JP/plans")) == [
        "JP-1GB-7D",
        "JP-5GB-30D",
        "JP-20GB-30D",
        "JP-UNL-1D",
        "JP-UNL-7D",
    ]


def test_only_packages_have_a_price_per_gigabyte(client):
    plans = get_items_by_id(client, "/destinations/JP/plans").values()
    assert [plan["pricePerGBMinor"] for plan in plans] == [450, 220, 120, None, None]


def test_best_value_is_the_lowest_price_per_gigabyte_and_not_the_largest_package(server, client):
    server.write(save_catalog, [], [build_plan("JP", 50, 30, 6200)], server.clock.now())
    plans = get_items_by_id(client, "/destinations/JP/plans").values()
    assert [plan["id"] for plan in plans if plan["isBestValue"]] == ["JP-20GB-30D"]


def test_plans_of_an_unknown_destination_are_not_found(client):
    response = client.get("/destinations/atlantis/plans")
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unlisted_plan_does_not_set_the_lowest_price(server, client):
    server.write(update_plan, "JP-1GB-7D", is_listed=False)
    assert get_items_by_id(client, "/destinations")["JP"]["minPriceMinor"] == 500


def test_destination_without_a_listed_plan_is_hidden(server, client):
    server.write(update_plan, "TR-1GB-7D", is_listed=False)
    assert "TR" not in get_items_by_id(client, "/destinations")


def test_unlisted_destination_has_an_empty_plan_list(server, client):
    unlist_japan(server)
    assert client.get("/destinations/JP/plans").json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("path", ["/destinations", "/destinations/JP/plans"])
@pytest.mark.parametrize("template", ["{}", '"other", {}', "*"])
def test_current_entity_tag_gives_304(client, path, template):
    entity_tag = client.get(path).headers["etag"]
    response = client.get(path, headers={"If-None-Match": template.format(entity_tag)})
    assert (response.status_code, response.content) == (304, b"")


def test_price_change_is_served_after_one_second(server, client, clock):
    entity_tag = client.get("/destinations/TR/plans").headers["etag"]
    server.write(set_plan_price, "TR-1GB-7D", 400)
    clock.advance(seconds=1)
    response = client.get("/destinations/TR/plans", headers={"If-None-Match": entity_tag})
    assert response.json()["items"][0]["priceMinor"] == 400


def test_price_change_keeps_the_entity_tag_of_other_destinations(server, client, clock):
    entity_tag = client.get("/destinations/JP/plans").headers["etag"]
    server.write(set_plan_price, "TR-1GB-7D", 400)
    clock.advance(seconds=1)
    assert client.get("/destinations/JP/plans").headers["etag"] == entity_tag


def test_requests_within_one_second_run_no_query(server, client):
    client.get("/destinations")
    statements = record_statements(server)
    client.get("/destinations/JP/plans")
    assert statements == []


def test_concurrent_first_requests_share_one_transaction(server):
    async def get_snapshots():
        cache = CatalogCache(server.context)
        await asyncio.gather(*(cache.get_snapshot() for _ in range(20)))

    statements = record_statements(server)
    server.call(get_snapshots)
    assert sum("catalog_revisions" in statement for statement in statements) == 1


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip", "gzip"), ("br, GZIP; q=0.5", "gzip"), ("identity", None), ("gzip;q=0", None)],
)
def test_body_is_compressed_only_for_a_client_that_accepts_gzip(
    client, accept_encoding, expected_encoding
):
    response = client.get("/destinations", headers={"Accept-Encoding": accept_encoding})
    assert response.headers.get("content-encoding") == expected_encoding
    assert len(response.json()["items"]) == len(DESTINATIONS)


def test_offer_has_the_current_price_while_the_cache_is_stale(server, client):
    client.get("/destinations")
    server.write(set_plan_price, "JP-1GB-7D", 475)
    assert server.read(load_offer, "JP-1GB-7D").price_minor == 475


def test_offer_of_a_region_counts_its_countries(server):
    assert server.read(load_offer, "europe-5GB-30D").destination.country_count == 3


def test_unlisted_plan_has_no_offer(server):
    server.write(update_plan, "JP-1GB-7D", is_listed=False)
    with pytest.raises(ApiError) as raised:
        server.read(load_offer, "JP-1GB-7D")
    assert raised.value.code is ErrorCode.PLAN_UNAVAILABLE


def test_plan_of_an_unlisted_destination_has_no_offer(server):
    unlist_japan(server)
    with pytest.raises(ApiError) as raised:
        server.read(load_offer, "JP-1GB-7D")
    assert raised.value.code is ErrorCode.PLAN_UNAVAILABLE


def test_unlisted_destination_keeps_its_time_zone(server):
    unlist_japan(server)
    assert server.read(find_time_zone, "JP") == "Asia/Tokyo"
