from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.auth.steps import (
    EMAIL,
    post_code_request,
    request_code,
    sign_in_by_code,
    submit_wrong_codes,
    verify_code,
)
from tests.database_dump import find_tables_with_text
from tests.responses import get_error
from tests.users import build_auth_headers, get_account, sign_in


@pytest.fixture
def referrer(server, headers):
    return get_account(server, headers)


def test_emailed_code_gives_a_token_of_the_new_account(server):
    body = sign_in_by_code(server)

    assert body["user"]["email"] == EMAIL
    assert get_account(server, build_auth_headers(body["token"])) == body["user"]


def test_new_account_has_the_requested_locale(server):
    assert sign_in_by_code(server, locale="tr")["user"]["locale"] == "tr"


def test_code_email_has_the_requested_locale(server, mailer):
    request_code(server, locale="de")

    assert 'lang="de"' in mailer.emails[0].html


@pytest.mark.parametrize("typed_email", ["Ali@Example.com ", "\tALI@EXAMPLE.COM\n"])
def test_email_is_trimmed_and_case_insensitive(server, typed_email):
    existing_account = get_account(server, sign_in(server, EMAIL))

    code = request_code(server, typed_email)

    assert verify_code(server, code).json()["user"] == existing_account


def test_international_domain_is_stored_in_its_ascii_form(server):
    user = sign_in_by_code(server, "ali@Bücher.de")["user"]

    assert user["email"] == "ali@xn--bcher-kva.de"


@pytest.mark.parametrize(
    "email", ["", "ali", "ali@example", "alı@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_email_is_refused(server, email):
    assert get_error(post_code_request(server, email)) == (422, "invalid_email")


@pytest.mark.parametrize("local_part", ["=?utf-8?q?other?=", "=?utf-8?q?a=0Ab?="])
def test_email_that_looks_like_an_encoded_word_is_refused(server, local_part):
    response = post_code_request(server, f"{local_part}@example.com")

    assert get_error(response) == (422, "invalid_email")


def test_overlong_email_is_refused(server):
    response = post_code_request(server, f"{'a' * 250}@example.com")

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
def test_pasted_code_may_contain_a_separator(server, separator):
    code = request_code(server)

    assert verify_code(server, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


def test_wrong_code_is_refused_without_signing_the_app_out(server):
    response = submit_wrong_codes(server, request_code(server), count=1)

    assert get_error(response) == (422, "invalid_code")


def test_code_of_another_email_is_refused(server):
    code = request_code(server, "other@example.com")

    assert get_error(verify_code(server, code)) == (422, "code_expired")


def test_code_works_once(server):
    code = request_code(server)

    with ThreadPoolExecutor(8) as pool:
        statuses = pool.map(lambda _: verify_code(server, code).status_code, range(8))

    assert sorted(statuses) == [200] + [422] * 7


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_lasts_ten_minutes(server, clock, age_seconds, expected_status):
    code = request_code(server)

    clock.advance(seconds=age_seconds)

    assert verify_code(server, code).status_code == expected_status


def test_new_code_replaces_the_old_one(server):
    old_code = request_code(server)
    new_code = request_code(server)

    assert verify_code(server, old_code).status_code == 422
    assert verify_code(server, new_code).status_code == 200


def test_code_is_not_stored(server, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 918_273)

    assert request_code(server) == "918273"
    assert server.read(find_tables_with_text, "918273") == set()


def test_unverified_email_is_not_stored(server):
    request_code(server)

    assert server.read(find_tables_with_text, EMAIL) == set()


def test_responses_do_not_reveal_whether_an_account_exists(server):
    sign_in(server, EMAIL)

    def collect_responses(email):
        responses = [post_code_request(server, email), verify_code(server, "wrong", email)]
        return [(response.status_code, response.text) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.com")


def test_mail_outage_is_reported(server, mailer):
    mailer.is_available = False

    assert get_error(post_code_request(server)) == (503, "email_unavailable")


def test_referral_code_is_trimmed_and_case_insensitive(server, referrer):
    typed_code = f" {referrer['referralCode'].lower()} "

    user = sign_in_by_code(server, referralCode=typed_code)["user"]

    assert user["referredBy"] == referrer["id"]


def test_blank_referral_code_is_no_referral(server):
    assert sign_in_by_code(server, referralCode=" ")["user"]["referredBy"] is None


def test_unknown_referral_code_is_refused_before_an_email_is_sent(server, mailer):
    response = post_code_request(server, referralCode="UNKNOWN2")

    assert get_error(response) == (422, "unknown_referral_code")
    assert mailer.emails == []


def test_referral_code_is_ignored_for_an_existing_account(server, referrer):
    sign_in(server, EMAIL)

    user = sign_in_by_code(server, referralCode=referrer["referralCode"])["user"]

    assert user["referredBy"] is None
