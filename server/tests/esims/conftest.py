import pytest

from tests.esims.helpers import PurchasedEsim


@pytest.fixture
def esim(server, headers):
    """1000 MB for 7 days in Japan. The clock starts at 21:00 on 1 March in Tokyo."""
    return PurchasedEsim(server, headers, "JP-1GB-7D")


@pytest.fixture
def unlimited_esim(server, headers):
    """2000 MB a day at full speed for 7 days in Japan."""
    return PurchasedEsim(server, headers, "JP-UNL-7D")
