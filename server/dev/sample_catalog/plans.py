"""The sample's plans: the same range for every destination, at prices that vary by region."""

from dev.sample_catalog.networks import Coverage, merge_coverage, read_coverage_by_country
from dev.sample_catalog.regions import REGIONS
from landfall.catalog.records import PlanRecord
from landfall.catalog.schemas import MB_PER_GB, PlanType

# (size in GB or None for unlimited, validity in days, base price in minor units)
BASE_PLANS = [
    (1, 7, 450),
    (3, 15, 800),
    (5, 30, 1100),
    (10, 30, 1700),
    (20, 30, 2400),
    (None, 1, 500),
    (None, 3, 1150),
    (None, 7, 2400),
    (None, 15, 4200),
    (None, 30, 6500),
]
FULL_SPEED_MB_PER_DAY = 2000
THROTTLED_KBPS = 512
PRICE_STEP_MINOR = 50

# Countries whose prices differ from those of their region, in percent of the base prices.
COUNTRY_PRICE_PERCENTS = {
    **dict.fromkeys(["TH", "TR"], 80),
    **dict.fromkeys(["AL", "AU", "NZ", "US"], 100),
    **dict.fromkeys(["AD", "CH", "DZ", "IL", "MX", "TN", "ZA"], 110),
    **dict.fromkeys(["BY", "CA", "FO", "GI", "MA", "MC"], 125),
    **dict.fromkeys(["AF", "BT", "MM", "MV", "TL", "TM"], 145),
    **dict.fromkeys(["BM", "BS", "HT", "KY", "LB", "VE", "YE"], 175),
}


def build_plans() -> list[PlanRecord]:
    coverages = read_coverage_by_country()
    region_price_percents = {
        code: region.country_price_percent
        for region in reversed(REGIONS)
        for code in region.country_codes
    }
    plans = []
    for code, price_percent in (region_price_percents | COUNTRY_PRICE_PERCENTS).items():
        plans += build_destination_plans(code, coverages[code], price_percent)
    for region in REGIONS:
        coverage = merge_coverage([coverages[code] for code in region.country_codes])
        plans += build_destination_plans(region.id, coverage, region.region_price_percent)
    return plans


def build_destination_plans(
    destination_id: str, coverage: Coverage, price_percent: int
) -> list[PlanRecord]:
    return [
        PlanRecord(
            id=f"{destination_id}-{f'{size_gb}GB' if size_gb else 'UNL'}-{validity_days}D",
            destination_id=destination_id,
            type=PlanType.PACKAGE if size_gb else PlanType.UNLIMITED,
            data_mb=size_gb * MB_PER_GB if size_gb else None,
            full_speed_mb_per_day=None if size_gb else FULL_SPEED_MB_PER_DAY,
            throttled_kbps=None if size_gb else THROTTLED_KBPS,
            validity_days=validity_days,
            networks=coverage.networks,
            has_5g=coverage.has_5g,
            allows_hotspot=True,
            apn="internet",
            price_minor=scale_price(base_price_minor, price_percent),
            top_up_compatible=True,
            is_listed=True,
        )
        for size_gb, validity_days, base_price_minor in BASE_PLANS
    ]


def scale_price(base_price_minor: int, percent: int) -> int:
    return round(base_price_minor * percent / 100 / PRICE_STEP_MINOR) * PRICE_STEP_MINOR
