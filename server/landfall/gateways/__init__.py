"""Interfaces to the external services, and their real adapters."""

from dataclasses import dataclass

from landfall.gateways.esim_provider import EsimProvider
from landfall.gateways.mailer import Mailer
from landfall.gateways.payment_processor import PaymentProcessor


@dataclass(frozen=True)
class Gateways:
    payment_processor: PaymentProcessor
    esim_provider: EsimProvider
    mailer: Mailer
