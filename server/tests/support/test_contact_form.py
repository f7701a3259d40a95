from email import message_from_bytes, policy

import pytest

from landfall.contact.submission import MAX_REQUESTS_PER_WINDOW
from landfall.support.requests import list_support_requests
from tests.purchases import buy_esim
from tests.users import DEFAULT_EMAIL, sign_in


@pytest.fixture
def submit_form(server, headers):
    def submit_form(**fields):
        form = {"subject": "No signal", "message": "It stopped in Kyoto."} | fields
        response = server.client.post("/support", json=form, headers=headers)
        server.run_jobs()
        return response

    return submit_form


def parse_wire_format(email):
    return message_from_bytes(email.message.as_bytes(), policy=policy.default)


def test_form_needs_a_token(client):
    assert client.post("/support", json={"subject": "a", "message": "b"}).status_code == 401


def test_request_is_stored(server, submit_form):
    assert submit_form().status_code == 201

    [(request, sender)] = server.read(list_support_requests, 10)
    assert (request.subject, sender) == ("No signal", DEFAULT_EMAIL)


def test_staff_can_reply_to_the_user(mailer, submit_form):
    submit_form()

    [email] = mailer.find_emails("support@example.com")
    assert "It stopped in Kyoto." in email.text
    assert email.message["Reply-To"] == DEFAULT_EMAIL


def test_email_names_the_order_and_the_esim(server, headers, mailer, submit_form):
    order = buy_esim(server, headers)

    submit_form(orderId=order["id"], esimId=order["esimId"])

    assert f"Order: {order['id']}\neSIM: {order['esimId']}" in mailer.emails[-1].text


@pytest.mark.parametrize(("form_field", "order_field"), [("orderId", "id"), ("esimId", "esimId")])
def test_record_of_another_user_is_not_found(server, submit_form, form_field, order_field):
    order = buy_esim(server, sign_in(server, "other@example.com"))

    assert submit_form(**{form_field: order[order_field]}).status_code == 404


def test_subject_with_a_line_break_stays_one_header(mailer, submit_form):
    submit_form(subject="Help\r\nBcc: other@example.com")

    message = parse_wire_format(mailer.emails[0])
    assert message["Subject"] == "Support request: Help Bcc: other@example.com"
    assert message["Bcc"] is None


def test_subject_that_looks_like_an_encoded_word_is_not_decoded(mailer, submit_form):
    submit_form(subject="=?utf-8?q?a=0Ab?=")

    assert "?utf-8?q?a=0Ab?=" in parse_wire_format(mailer.emails[0])["Subject"]


def test_markup_stays_text(mailer, submit_form):
    submit_form(message='<b>&" {{ 1 + 1 }}')

    assert "&lt;b&gt;&amp;&#34; {{ 1 + 1 }}" in mailer.emails[0].html
    assert '<b>&" {{ 1 + 1 }}' in mailer.emails[0].text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("subject", " \n"),
        ("subject", "x" * 121),
        ("message", " \n"),
        ("message", "x" * 4001),
        ("message", "a\x00b"),
    ],
    ids=["blank subject", "long subject", "blank message", "long message", "NUL"],
)
def test_invalid_field_is_named(submit_form, field, value):
    response = submit_form(**{field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]


def test_rate_limit_lasts_an_hour(clock, submit_form):
    for _ in range(MAX_REQUESTS_PER_WINDOW):
        submit_form().raise_for_status()

    refusal = submit_form()
    clock.advance(hours=1)

    assert (refusal.status_code, refusal.headers["Retry-After"]) == (429, "3600")
    assert submit_form().status_code == 201
