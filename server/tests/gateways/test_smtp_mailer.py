"""The SMTP adapter against a local aiosmtpd server."""

from dataclasses import replace
from email.message import EmailMessage

import pytest

from dev.gateways.mailer import FakeMailer
from dev.servers.runners import LOOPBACK_HOST, run_smtp_server
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.smtp_mailer import SmtpMailer

pytestmark = pytest.mark.anyio

RECIPIENT = "ali@example.com"
SENDER = "Landfall <hello@example.org>"


@pytest.fixture
def mailbox():
    return FakeMailer()


@pytest.fixture
def adapter(mailbox):
    with run_smtp_server(mailbox) as port:
        yield SmtpMailer(LOOPBACK_HOST, port, "none", SENDER, timeout_seconds=30)


def build_message():
    message = EmailMessage()
    message["To"] = RECIPIENT
    message["Subject"] = "Kırgızistan eSIM'iniz hazır"
    message.set_content("ğ Ş İ ₺")
    return message


async def test_message_arrives_with_its_text_unchanged(adapter, mailbox):
    await adapter.send_message(build_message())

    [email] = mailbox.find_emails(RECIPIENT)
    assert (email.subject, email.text.strip()) == ("Kırgızistan eSIM'iniz hazır", "ğ Ş İ ₺")


async def test_mailer_adds_the_headers_that_receivers_require(adapter, mailbox):
    await adapter.send_message(build_message())

    message = mailbox.emails[0].message
    assert message["From"] == SENDER
    assert message["Message-ID"].endswith("@example.org>")
    assert message["Date"].datetime.tzinfo is not None


async def test_error_about_a_refused_message_does_not_quote_the_recipient(adapter, mailbox):
    mailbox.is_available = False

    with pytest.raises(GatewayUnavailableError, match="SMTPDataError") as error:
        await adapter.send_message(build_message())
    assert RECIPIENT not in str(error.value)


async def test_refused_connection_is_an_outage(adapter, closed_port):
    with pytest.raises(GatewayUnavailableError, match="SMTPConnectError"):
        await replace(adapter, port=closed_port).send_message(build_message())


async def test_nothing_is_sent_unencrypted_when_starttls_is_missing(adapter, mailbox):
    with pytest.raises(GatewayUnavailableError):
        await replace(adapter, security="starttls").send_message(build_message())
    assert mailbox.emails == []
