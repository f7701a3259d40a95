"""The activation code format of GSMA SGP.22: `LPA:1$host$matchingId[$OID[$1]]`."""

import re
from typing import NamedTuple

_QR_PAYLOAD_PATTERN = re.compile(r"LPA:1\$([^$\s]+)\$([^$\s]*)(?:\$\S*)?", re.IGNORECASE)


class ManualDetails(NamedTuple):
    smdp_address: str
    activation_code: str


def parse_qr_payload(qr_payload: str) -> ManualDetails:
    match = _QR_PAYLOAD_PATTERN.fullmatch(qr_payload)
    if match is None:
        # The value is a secret, so the message leaves it out.
        raise ValueError("qr_payload does not have the form LPA:1$host$matchingId")
    return ManualDetails(smdp_address=match[1], activation_code=match[2])
