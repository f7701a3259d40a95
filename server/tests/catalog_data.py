"""A small catalog that every test server starts with."""

from datetime import UTC, datetime

from landfall.catalog.models import Plan
from landfall.catalog.records import DestinationRecord, PlanRecord
from landfall.catalog.updates import save_catalog
from landfall.schemas import LocalizedText

REVISION_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def build_text(tr, en, es, fr, de):
    return LocalizedText(tr=tr, en=en, es=es, fr=fr, de=de)


def build_destination(destination_id, name, time_zone, **overrides):
    defaults = {
        "kind": "country",
        "country_codes": [],
        "popularity_rank": None,
        "aliases": [],
        "install_notice": None,
        "is_listed": True,
    }
    return DestinationRecord(
        id=destination_id, name=name, time_zone=time_zone, **defaults | overrides
    )


def build_plan(destination_id, size_gb, validity_days, price_minor, **overrides):
    """`size_gb` is None for an unlimited plan."""
    size_label = f"{size_gb}GB" if size_gb else "UNL"
    defaults = {
        "id": f"{destination_id}-{size_label}-{validity_days}D",
        "type": "package" if size_gb else "unlimited",
        "data_mb": size_gb * 1000 if size_gb else None,
        "full_speed_mb_per_day": None if size_gb else 2000,
        "throttled_kbps": None if size_gb else 512,
        "networks": ["NTT docomo", "SoftBank"] if destination_id == "JP" else ["Vodafone"],
        "has_5g": True,
        "allows_hotspot": True,
        "apn": "internet",
        "top_up_compatible": True,
        "is_listed": True,
    }
    return PlanRecord(
        destination_id=destination_id,
        validity_days=validity_days,
        price_minor=price_minor,
        **defaults | overrides,
    )


DESTINATIONS = [
    build_destination(
        "JP",
        build_text("Japonya", "Japan", "Japón", "Japon", "Japan"),
        "Asia/Tokyo",
        popularity_rank=1,
    ),
    build_destination(
        "TR",
        build_text("Türkiye", "Türkiye", "Turquía", "Turquie", "Türkei"),
        "Europe/Istanbul",
        aliases=["turkey"],
        install_notice=build_text(
            "Gelmeden önce kurun.",
            "Install before you arrive.",
            "Instálala antes de llegar.",
            "Installez-la avant d’arriver.",
            "Vor der Ankunft installieren.",
        ),
    ),
    build_destination(
        "IT", build_text("İtalya", "Italy", "Italia", "Italie", "Italien"), "Europe/Rome"
    ),
    build_destination(
        "PT",
        build_text("Portekiz", "Portugal", "Portugal", "Portugal", "Portugal"),
        "Europe/Lisbon",
    ),
    build_destination(
        "europe",
        build_text("Avrupa", "Europe", "Europa", "Europe", "Europa"),
        "Europe/Berlin",
        kind="region",
        country_codes=["IT", "PT", "TR"],
    ),
]

PLANS = [
    build_plan("JP", 1, 7, 450),
    build_plan("JP", 5, 30, 1100),
    build_plan("JP", 20, 30, 2400),
    build_plan("JP", None, 7, 2500),
    build_plan("JP", None, 1, 500, top_up_compatible=False),
    build_plan("TR", 1, 7, 350),
    build_plan("IT", 1, 7, 500),
    build_plan("IT", 5, 30, 1000),
    build_plan("PT", 1, 7, 500),
    build_plan("europe", 5, 30, 1600),
    build_plan("europe", None, 7, 2900),
]


def load_test_catalog(session):
    save_catalog(session, DESTINATIONS, PLANS, REVISION_TIME)


def update_plan(session, plan_id, **changes):
    record = PlanRecord.model_validate(session.get_one(Plan, plan_id))
    save_catalog(session, [], [record.model_copy(update=changes)], REVISION_TIME)


def set_plan_price(session, plan_id, price_minor):
    update_plan(session, plan_id, price_minor=price_minor)
