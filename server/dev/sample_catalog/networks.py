"""The mobile networks of each sample country, as written by generate_networks.py."""

from collections import Counter
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

NETWORKS_PATH = Path(__file__).with_name("networks.json")
NETWORKS_PER_REGION = 3


class Coverage(BaseModel):
    networks: list[str]
    has_5g: bool


def read_coverage_by_country() -> dict[str, Coverage]:
    return TypeAdapter(dict[str, Coverage]).validate_json(NETWORKS_PATH.read_bytes())


def merge_coverage(coverages: list[Coverage]) -> Coverage:
    """Describe a region by the networks that operate in most of its countries."""
    counts = Counter(network for coverage in coverages for network in coverage.networks)
    return Coverage(
        networks=[network for network, _ in counts.most_common(NETWORKS_PER_REGION)],
        has_5g=any(coverage.has_5g for coverage in coverages),
    )
