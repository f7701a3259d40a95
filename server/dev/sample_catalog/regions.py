"""The regions of the sample catalog. Their members are the sample's countries."""

from dataclasses import dataclass

from landfall.schemas import LocalizedText


@dataclass(frozen=True)
class Region:
    id: str
    name: LocalizedText
    time_zone: str
    member_codes: str
    country_price_percent: int
    """Price of a member's own plans, relative to the base prices."""
    region_price_percent: int

    @property
    def country_codes(self) -> list[str]:
        return self.member_codes.split()


# A country that is in two regions takes its prices from the first.
REGIONS = [
    Region(
        id="europe",
        name=LocalizedText(tr="Avrupa", en="Europe", es="Europa", fr="Europe", de="Europa"),
        time_zone="Europe/Berlin",
        member_codes="""
            AD AL AT BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE
            LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM TR UA XK
        """,
        country_price_percent=90,
        region_price_percent=130,
    ),
    Region(
        id="asia",
        name=LocalizedText(tr="Asya", en="Asia", es="Asia", fr="Asie", de="Asien"),
        time_zone="Asia/Singapore",
        member_codes="""
            AF AM AZ BD BN BT CN GE HK ID IN JP KG KH KR KZ LA LK MM MN MO MV MY NP PH PK SG TH
            TJ TL TM TW UZ VN
        """,
        country_price_percent=100,
        region_price_percent=150,
    ),
    Region(
        id="americas",
        name=LocalizedText(tr="Amerika", en="Americas", es="América", fr="Amériques", de="Amerika"),
        time_zone="America/New_York",
        member_codes="""
            AG AI AR AW BB BL BM BO BQ BR BS BZ CA CL CO CR CW DM DO EC GD GF GL GP GT GY HN HT
            JM KN KY LC MF MQ MX NI PA PE PR PY SR SV SX TC TT US UY VC VE VG VI
        """,
        country_price_percent=135,
        region_price_percent=190,
    ),
    Region(
        id="middle-east",
        name=LocalizedText(
            tr="Orta Doğu",
            en="Middle East",
            es="Oriente Medio",
            fr="Moyen-Orient",
            de="Naher Osten",
        ),
        time_zone="Asia/Riyadh",
        member_codes="AE BH EG IL IQ JO KW LB OM PS QA SA TR YE",
        country_price_percent=125,
        region_price_percent=180,
    ),
    Region(
        id="africa",
        name=LocalizedText(tr="Afrika", en="Africa", es="África", fr="Afrique", de="Afrika"),
        time_zone="Africa/Johannesburg",
        member_codes="""
            AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG ET GA GH GM GN GQ GW KE KM LR LS LY MA MG
            ML MR MU MW MZ NA NE NG RE RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG YT ZA ZM ZW
        """,
        country_price_percent=160,
        region_price_percent=230,
    ),
    Region(
        id="oceania",
        name=LocalizedText(tr="Okyanusya", en="Oceania", es="Oceanía", fr="Océanie", de="Ozeanien"),
        time_zone="Australia/Sydney",
        member_codes="AS AU CK FJ GU KI MP NC NR NZ PF PG PW SB TO TV VU WS",
        country_price_percent=150,
        region_price_percent=200,
    ),
]

COUNTRY_CODES = sorted({code for region in REGIONS for code in region.country_codes})
