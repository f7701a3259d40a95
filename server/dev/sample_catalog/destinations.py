"""The sample's countries and regions. Names come from CLDR through Babel, zones from tzdata."""

from importlib.resources import files

import babel

from dev.sample_catalog.aliases import ALIASES
from dev.sample_catalog.regions import COUNTRY_CODES, REGIONS
from landfall.catalog.records import DestinationRecord
from landfall.catalog.schemas import DestinationKind
from landfall.schemas import Locale, LocalizedText

POPULAR_IDS = ["JP", "TR", "IT", "US", "TH", "ES", "FR", "GB", "AE", "GR", "MX", "DE"]

# Where the first line of zone.tab is not the zone of the largest city, or there is no line.
MAIN_TIME_ZONES = {
    "AU": "Australia/Sydney",
    "BR": "America/Sao_Paulo",
    "CA": "America/Toronto",
    "UA": "Europe/Kyiv",
    "UZ": "Asia/Tashkent",
    "XK": "Europe/Belgrade",
}

# CLDR's short forms, which Babel does not include.
SHORT_NAMES = {
    "HK": LocalizedText(
        tr="Hong Kong", en="Hong Kong", es="Hong Kong", fr="Hong Kong", de="Hongkong"
    ),
    "MO": LocalizedText(tr="Makao", en="Macao", es="Macao", fr="Macao", de="Macau"),
    "PS": LocalizedText(
        tr="Filistin", en="Palestine", es="Palestina", fr="Palestine", de="Palästina"
    ),
}

INSTALL_NOTICES = {
    "TR": LocalizedText(
        tr="eSIM’ini Türkiye’ye gelmeden önce kur. Ülke içinde kurulum engellenebilir.",
        en="Install your eSIM before you arrive in Türkiye. Installing it there may be blocked.",
        es="Instala tu eSIM antes de llegar a Turquía. Allí la instalación puede estar bloqueada.",
        fr="Installez votre eSIM avant d’arriver en Turquie. Sur place, cela peut être bloqué.",
        de="Installiere deine eSIM vor der Ankunft in der Türkei. Vor Ort kann das gesperrt sein.",
    )
}


def read_time_zones() -> dict[str, str]:
    time_zones = dict(MAIN_TIME_ZONES)
    for line in (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines():
        if not line.startswith("#"):
            country_code, _coordinates, time_zone, *_comment = line.split("\t")
            time_zones.setdefault(country_code, time_zone)
    return time_zones


def get_country_name(country_code: str) -> LocalizedText:
    names = {locale: babel.Locale(locale).territories[country_code] for locale in Locale}
    return SHORT_NAMES.get(country_code) or LocalizedText.model_validate(names)


def build_destinations() -> list[DestinationRecord]:
    time_zones = read_time_zones()
    countries = [
        DestinationRecord(
            id=code,
            kind=DestinationKind.COUNTRY,
            name=get_country_name(code),
            country_codes=[code],
            time_zone=time_zones[code],
            popularity_rank=POPULAR_IDS.index(code) + 1 if code in POPULAR_IDS else None,
            aliases=ALIASES.get(code, []),
            install_notice=INSTALL_NOTICES.get(code),
            is_listed=True,
        )
        for code in COUNTRY_CODES
    ]
    regions = [
        DestinationRecord(
            id=region.id,
            kind=DestinationKind.REGION,
            name=region.name,
            country_codes=region.country_codes,
            time_zone=region.time_zone,
            popularity_rank=None,
            aliases=ALIASES.get(region.id, []),
            install_notice=INSTALL_NOTICES["TR"] if "TR" in region.country_codes else None,
            is_listed=True,
        )
        for region in REGIONS
    ]
    return countries + regions
