"""Texts and number formats of the emails and the receipt PDF, in one locale."""

import tomllib
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from importlib.resources import files

from babel import dates, numbers, units

from landfall.catalog.schemas import MB_PER_GB, PlanTerms
from landfall.schemas import Locale
from landfall.settings import BASIS_POINTS_PER_UNIT


@cache
def load_texts(locale: Locale) -> dict[str, str]:
    """Return the texts of `locale`, keyed by `section.name`."""
    source = files("landfall.emails").joinpath("texts", f"{locale}.toml").read_text("utf-8")
    return {
        f"{section}.{name}": text
        for section, texts in tomllib.loads(source).items()
        for name, text in texts.items()
    }


@dataclass(frozen=True)
class Translator:
    locale: Locale

    def get_text(self, key: str, **values: str) -> str:
        return load_texts(self.locale)[key].format(**values)

    def format_money(self, amount_minor: int, currency: str) -> str:
        amount = Decimal(amount_minor).scaleb(-numbers.get_currency_precision(currency))
        return numbers.format_currency(amount, currency, locale=self.locale)

    def format_rate(self, basis_points: int) -> str:
        rate = Decimal(basis_points) / BASIS_POINTS_PER_UNIT
        return numbers.format_percent(rate, locale=self.locale, decimal_quantization=False)

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "long", locale=self.locale)

    def format_minutes(self, minute_count: int) -> str:
        return units.format_unit(minute_count, "duration-minute", locale=self.locale)

    def format_data(self, data_mb: int) -> str:
        if data_mb < MB_PER_GB:
            return units.format_unit(data_mb, "digital-megabyte", "short", locale=self.locale)
        data_gb = Decimal(data_mb) / MB_PER_GB
        return units.format_unit(data_gb, "digital-gigabyte", "short", "0.##", locale=self.locale)

    def format_plan(self, plan: PlanTerms) -> str:
        """Return a summary such as `5 GB · 30 days`."""
        if plan.data_mb is None:
            data = self.get_text("common.unlimited")
        else:
            data = self.format_data(plan.data_mb)
        validity = units.format_unit(plan.validity_days, "duration-day", locale=self.locale)
        return f"{data} · {validity}"
