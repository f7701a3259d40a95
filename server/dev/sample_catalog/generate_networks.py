"""Writes networks.json from the `mcc-mnc-list` npm package.

Run `poetry -C server run python -m dev.sample_catalog.generate_networks` after `npm ci`.
The package (MIT, by Peter Bakondy) is extracted from Wikipedia's "Mobile country code" articles.
"""

import json
from collections import defaultdict
from pathlib import Path

from dev.sample_catalog.networks import NETWORKS_PATH, Coverage
from dev.sample_catalog.regions import COUNTRY_CODES

SOURCE_PATH = Path(__file__).parents[3] / "node_modules/mcc-mnc-list/mcc-mnc-list.json"
NETWORKS_PER_COUNTRY = 2
GENERATIONS = ("GSM", "UMTS", "LTE", "5G")

# The source's spelling of a brand, and the name that customers know.
CONSUMER_NAMES = {
    "3": "Three",
    "A1 BG": "A1",
    "A1 HR": "A1",
    "A1 MK": "A1",
    "A1 SI": "A1",
    "A1.net": "A1",
    "Al Jawal (STC )": "stc",
    "AT&T / Unefon": "AT&T",
    "Digicel Bermuda": "Digicel",
    "Digitel GSM": "Digitel",
    "GT&T Cellink Plus": "GTT",
    "HT HR": "Hrvatski Telekom",
    "Kiribati - ATH": "ATH Kiribati",
    "Namaste / NT Mobile / Sky Phone": "Nepal Telecom",
    "Office des Telephones": "Monaco Telecom",
    "olleh": "KT",
    "Orange Belgium": "Orange",
    "Orange GQ": "Orange",
    "Orange LBR": "Orange",
    "Orange Morocco": "Orange",
    "Orange RDC": "Orange",
    "SKTelecom": "SK Telecom",
    "Som, Mobiland": "Andorra Telecom",
    "T-Mobile (BEN)": "T-Mobile",
    "telekom.me": "Telekom",
    "Telekom.mk": "Telekom",
    "Vodafone UK": "Vodafone",
    "Yettel Hungary": "Yettel",
    "zain BH": "Zain",
    "zain JO": "Zain",
    "Zain SA": "Zain",
    "Zain SD": "Zain",
}

# Countries where the ranking by bands selects a regional, wholesale or closed network, or where
# the source has no usable brand.
SELECTED_BRANDS = {
    "CA": ["Rogers Wireless", "Bell Mobility"],
    "ET": ["Ethio Telecom"],
    "IN": ["Jio", "Airtel"],
    "MY": ["Maxis", "Celcom"],
    "SE": ["Telia", "Three"],
    "TR": ["Turkcell", "Vodafone"],
    "TW": ["Chunghwa", "FarEasTone"],
}


def read_bands_by_brand(source_path: Path) -> dict[str, dict[str, set[str]]]:
    """Map each country code to the radio bands of its operational consumer networks."""
    bands: dict[str, dict[str, set[str]]] = defaultdict(lambda: defaultdict(set))
    for record in json.loads(source_path.read_text(encoding="utf-8")):
        is_operational = record["type"] == "National" and record["status"] == "Operational"
        if not (is_operational and record["brand"] and record["bands"] and record["countryCode"]):
            continue
        if "MVNO" in record["bands"]:
            continue
        brand = CONSUMER_NAMES.get(record["brand"], record["brand"])
        for country_code in record["countryCode"].split("/"):
            bands[country_code][brand].update(band.strip() for band in record["bands"].split("/"))
    return bands


def has_generation(bands: set[str], generation: str) -> bool:
    return any(generation in band for band in bands)


def select_coverage(country_code: str, bands_by_brand: dict[str, set[str]]) -> Coverage:
    """Select the data networks with the most generations and bands, as the largest have both."""

    def get_rank(brand: str) -> tuple[bool, int, int]:
        bands = bands_by_brand[brand]
        generation_count = sum(has_generation(bands, generation) for generation in GENERATIONS)
        return has_generation(bands, "5G"), generation_count, len(bands)

    data_brands = [
        brand
        for brand, bands in bands_by_brand.items()
        if any(has_generation(bands, generation) for generation in ("UMTS", "LTE", "5G"))
    ]
    top_brands = sorted(data_brands, key=get_rank, reverse=True)[:NETWORKS_PER_COUNTRY]
    brands = SELECTED_BRANDS.get(country_code, top_brands)
    has_5g = any(has_generation(bands_by_brand[brand], "5G") for brand in brands)
    return Coverage(networks=brands, has_5g=has_5g)


def write_networks() -> None:
    bands = read_bands_by_brand(SOURCE_PATH)
    lines = [
        f'  "{code}": {select_coverage(code, bands[code]).model_dump_json()}'
        for code in COUNTRY_CODES
    ]
    NETWORKS_PATH.write_text("{\n" + ",\n".join(lines) + "\n}\n", encoding="utf-8")


if __name__ == "__main__":
    write_networks()
