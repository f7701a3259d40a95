"""In-memory gateways for the dev entry and the tests."""

from dataclasses import dataclass, field

from dev.gateways.esim_provider import FakeEsimProvider
from dev.gateways.mailer import FakeMailer
from dev.gateways.payment_processor import FakePaymentProcessor
from landfall.gateways import Gateways


@dataclass(frozen=True)
class FakeGateways(Gateways):
    payment_processor: FakePaymentProcessor = field(default_factory=FakePaymentProcessor)
    esim_provider: FakeEsimProvider = field(default_factory=FakeEsimProvider)
    mailer: FakeMailer = field(default_factory=FakeMailer)
