"""The columns of the two catalog files."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from landfall.catalog.csv_files import cells
from landfall.schemas import Locale


@dataclass(frozen=True)
class Column:
    name: str
    field: str
    """The field of the record that the column holds."""
    parse: Callable[[str], object] = str
    is_required: bool = True
    format: Callable[[Any], str] = cells.format_cell
    locale: Locale | None = None
    """Set if the column holds one language of a localized field."""
    default: object = None
    """The value of an empty cell."""


DESTINATION_COLUMNS = [
    Column("id", "id", cells.parse_destination_id),
    Column("kind", "kind", str.lower),
    *(Column(f"name_{locale}", "name", locale=locale) for locale in Locale),
    Column(
        "country_codes",
        "country_codes",
        cells.parse_country_codes,
        is_required=False,
        format=" ".join,
        default=[],
    ),
    Column("time_zone", "time_zone"),
    Column("popularity_rank", "popularity_rank", cells.parse_integer, is_required=False),
    Column("aliases", "aliases", cells.parse_list, is_required=False, default=[]),
    *(
        Column(f"install_notice_{locale}", "install_notice", is_required=False, locale=locale)
        for locale in Locale
    ),
    Column("listed", "is_listed", cells.parse_boolean),
]


def build_plan_columns(currency: str) -> list[Column]:
    return [
        Column("id", "id"),
        Column("destination_id", "destination_id", cells.parse_destination_id),
        Column("type", "type", str.lower),
        Column("data_mb", "data_mb", cells.parse_integer, is_required=False),
        Column(
            "full_speed_mb_per_day", "full_speed_mb_per_day", cells.parse_integer, is_required=False
        ),
        Column("throttled_kbps", "throttled_kbps", cells.parse_integer, is_required=False),
        Column("validity_days", "validity_days", cells.parse_integer),
        Column(
            "price",
            "price_minor",
            partial(cells.parse_price, currency=currency),
            format=partial(cells.format_price, currency=currency),
        ),
        Column("networks", "networks", cells.parse_list),
        Column("has_5g", "has_5g", cells.parse_boolean),
        Column("allows_hotspot", "allows_hotspot", cells.parse_boolean),
        Column("apn", "apn", is_required=False),
        Column("top_up_compatible", "top_up_compatible", cells.parse_boolean),
        Column("listed", "is_listed", cells.parse_boolean),
    ]
