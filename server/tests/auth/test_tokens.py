from datetime import timedelta

import jwt
import pytest

from landfall.auth.tokens import AuthenticatedUser, encode_token
from tests.auth.steps import request_code
from tests.harness import build_settings
from tests.responses import get_error
from tests.users import build_auth_headers, sign_in


def get_status(client, headers):
    return client.get("/account", headers=headers).status_code


def refresh_token(client, headers):
    return build_auth_headers(client.post("/auth/refresh", headers=headers).json()["token"])


def read_claims(headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_missing_or_malformed_token_is_refused(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(client, clock, headers):
    claims = read_claims(headers)
    token = encode_token(
        build_settings(secret_key="another-secret-key-of-32-characters"),
        AuthenticatedUser(id=claims["sub"], session_id=claims["sid"]),
        issued_at=clock.now(),
        expires_at=clock.now() + timedelta(days=1),
    )

    assert get_status(client, build_auth_headers(token)) == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_lasts_ninety_days(client, clock, headers, age_days, expected_status):
    clock.advance(days=age_days)

    assert get_status(client, headers) == expected_status


def test_renewed_token_outlasts_the_first_one_and_the_purge(server, client, headers):
    request_code(server)
    server.advance_time(days=60)
    renewed_headers = refresh_token(client, headers)

    server.advance_time(days=60)

    assert get_status(client, renewed_headers) == 200


def test_renewal_does_not_revoke_the_old_token(client, clock, headers):
    clock.advance(days=1)
    refresh_token(client, headers)

    assert get_status(client, headers) == 200


def test_sign_out_revokes_every_token_of_the_device(client, clock, headers):
    clock.advance(days=1)
    renewed_headers = refresh_token(client, headers)

    assert client.post("/auth/sign-out", headers=renewed_headers).status_code == 204

    assert [get_status(client, headers), get_status(client, renewed_headers)] == [401, 401]


def test_sign_out_leaves_other_devices_signed_in(server, client, headers):
    other_device_headers = sign_in(server)

    client.post("/auth/sign-out", headers=headers)

    assert get_status(client, other_device_headers) == 200
