import io
from email import message_from_bytes, policy

import pytest
import zxingcpp
from PIL import Image

from tests.emails.helpers import find_part
from tests.esims.helpers import PurchasedEsim
from tests.users import sign_in


def test_qr_code_of_the_ready_email_decodes_to_the_payload(server, headers, mailer):
    qr_payload = PurchasedEsim(server, headers).fetch()["qrPayload"]

    image = Image.open(io.BytesIO(find_part(mailer.emails[0], "image/png").get_content()))

    assert [barcode.text for barcode in zxingcpp.read_barcodes(image)] == [qr_payload]


def test_ready_email_shows_the_qr_code_inline(server, headers, mailer):
    PurchasedEsim(server, headers)

    [email] = mailer.emails
    content_id = find_part(email, "image/png")["Content-ID"].strip("<>")
    assert f'src="cid:{content_id}"' in email.html


@pytest.mark.parametrize("field", ["smdpAddress", "activationCode", "qrPayload"])
def test_ready_email_has_the_install_details_in_both_parts(server, headers, mailer, field):
    value = PurchasedEsim(server, headers).fetch()[field]

    assert value in mailer.emails[0].text
    assert value in mailer.emails[0].html


def test_ready_email_has_the_install_notice(server, headers, mailer):
    destination = PurchasedEsim(server, headers, "TR-1GB-7D").fetch()["destination"]

    assert destination["installNotice"]["en"] in mailer.emails[0].text


def test_label_stays_text(server, headers, mailer):
    PurchasedEsim(server, headers, label='<b>&"')

    assert "&lt;b&gt;&amp;&#34;" in mailer.emails[0].html
    assert 'Name: <b>&"' in mailer.emails[0].text


@pytest.mark.parametrize(
    ("locale", "expected_subject", "expected_plan"),
    [
        ("en", "Your eSIM is ready: Japan", "Unlimited · 1 day"),
        ("tr", "eSIM’in hazır: Japonya", "Sınırsız · 1 gün"),
        ("es", "Tu eSIM está lista: Japón", "Ilimitado · 1 día"),
        ("fr", "Votre eSIM est prête\xa0: Japon", "Illimité · 1\xa0jour"),
        ("de", "Deine eSIM ist bereit: Japan", "Unbegrenzt · 1 Tag"),
    ],
)
def test_ready_email_is_in_the_users_language(
    server, mailer, locale, expected_subject, expected_plan
):
    PurchasedEsim(server, sign_in(server, locale=locale), "JP-UNL-1D")

    message = message_from_bytes(mailer.emails[0].message.as_bytes(), policy=policy.default)
    assert message["Subject"] == expected_subject
    assert expected_plan in message.get_body(("plain",)).get_content()


def test_top_up_email_has_a_receipt_and_no_qr_code(server, headers, mailer):
    PurchasedEsim(server, headers).buy_top_up()

    email = mailer.emails[-1]
    assert email.subject == "Top-up added: Japan"
    assert find_part(email, "application/pdf") is not None
    assert find_part(email, "image/png") is None
