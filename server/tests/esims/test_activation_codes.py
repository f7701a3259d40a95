import pytest

from dev.gateways import esim_provider
from landfall.esims.activation_codes import parse_qr_payload
from landfall.gateways.esim_provider import EsimProfile
from tests.esims.helpers import PurchasedEsim


def buy_profile(server, headers, monkeypatch, profile):
    monkeypatch.setattr(esim_provider, "generate_profile", lambda: profile)
    return PurchasedEsim(server, headers)


@pytest.mark.parametrize("suffix", ["", "$$1", "$1.3.6.1.4.1.31746", "$1.3.6.1.4.1.31746$1"])
def test_activation_code_is_the_matching_id(server, headers, monkeypatch, suffix):
    qr_payload = f"LPA:1$smdp.example.com$AB-12{suffix}"

    body = buy_profile(server, headers, monkeypatch, EsimProfile("8901", qr_payload)).fetch()

    assert body["smdpAddress"] == "smdp.example.com"
    assert body["activationCode"] == "AB-12"
    assert body["qrPayload"] == qr_payload


@pytest.mark.parametrize("iccid", ["8944500102198304826F", "0089445001021983048261"])
def test_iccid_keeps_its_padding(server, headers, monkeypatch, iccid):
    profile = EsimProfile(iccid, "LPA:1$smdp.example.com$AB-12")

    assert buy_profile(server, headers, monkeypatch, profile).iccid == iccid


@pytest.mark.parametrize("qr_payload", ["", "AB-12", "LPA:1$smdp.example.com", "LPA:1$$AB-12"])
def test_malformed_payload_is_rejected(qr_payload):
    with pytest.raises(ValueError, match="qr_payload"):
        parse_qr_payload(qr_payload)
