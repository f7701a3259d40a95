from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from landfall.auth.models import AuthSession, RateLimitWindow, SignInCode
from tests.auth.steps import (
    post_code_request,
    request_code,
    sign_in_by_code,
    submit_wrong_codes,
    verify_code,
)
from tests.responses import get_error


def request_codes(server, count):
    for _ in range(count):
        request_code(server)


def count_sign_in_records(session):
    models = (SignInCode, RateLimitWindow, AuthSession)
    return sum(session.scalar(select(func.count()).select_from(model)) for model in models)


def test_fifth_attempt_can_succeed(server):
    code = request_code(server)
    submit_wrong_codes(server, code, count=4)

    assert verify_code(server, code).status_code == 200


def test_sixth_attempt_fails_even_with_the_right_code(server):
    code = request_code(server)
    submit_wrong_codes(server, code, count=5)

    assert get_error(verify_code(server, code)) == (422, "code_expired")


def test_concurrent_guesses_get_five_attempts(server):
    code = request_code(server)

    with ThreadPoolExecutor(12) as pool:
        responses = list(pool.map(lambda _: submit_wrong_codes(server, code, count=1), range(12)))

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_sixth_code_in_an_hour_is_refused_until_the_first_is_an_hour_old(server, clock):
    request_code(server)
    clock.advance(minutes=20)
    request_codes(server, 4)

    response = post_code_request(server)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == str(40 * 60)


def test_each_code_leaves_the_limit_an_hour_after_it_was_sent(server, clock):
    request_code(server)
    clock.advance(minutes=20)
    request_codes(server, 4)

    clock.advance(minutes=40)

    assert [post_code_request(server).status_code for _ in range(2)] == [204, 429]


def test_concurrent_requests_get_five_codes(server, mailer):
    with ThreadPoolExecutor(12) as pool:
        statuses = pool.map(lambda _: post_code_request(server).status_code, range(12))

    assert sorted(statuses) == [204] * 5 + [429] * 7


def test_code_limit_is_per_email(server):
    request_codes(server, 5)

    assert post_code_request(server, "other@example.com").status_code == 204


def test_codes_that_could_not_be_sent_do_not_count(server, mailer):
    mailer.is_available = False
    for _ in range(5):
        post_code_request(server)

    mailer.is_available = True

    assert post_code_request(server).status_code == 204


@pytest.mark.settings(sign_in_attempts_per_code=20)
def test_fifteen_failures_block_the_right_code(server):
    code = request_code(server)
    submit_wrong_codes(server, code, count=15)

    assert get_error(verify_code(server, code)) == (429, "rate_limited")


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 204)])
def test_fifteen_failures_block_new_codes_for_a_day(server, clock, hours, expected_status):
    for _ in range(3):
        submit_wrong_codes(server, request_code(server), count=5)

    clock.advance(hours=hours)

    assert post_code_request(server).status_code == expected_status


@pytest.mark.settings(sign_in_requests_per_address_per_hour=2)
def test_address_limit_counts_refused_requests_for_any_email(server):
    post_code_request(server, "first@example.com", referralCode="UNKNOWN2")
    verify_code(server, "000000", "second@example.com")

    assert get_error(post_code_request(server)) == (429, "rate_limited")


def test_expired_records_are_purged(server):
    sign_in_by_code(server)
    request_code(server)

    server.advance_time(days=90)

    assert server.read(count_sign_in_records) == 0
