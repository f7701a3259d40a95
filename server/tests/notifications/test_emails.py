import pytest

from dev.gateways.esim_provider import ProviderMode
from tests.esims.helpers import PurchasedEsim
from tests.purchases import list_notifications
from tests.users import DEFAULT_EMAIL


def update_account(client, headers, **fields):
    client.patch("/account", json=fields, headers=headers).raise_for_status()


@pytest.fixture
def esim(server, headers, mailer):
    esim = PurchasedEsim(server, headers)
    mailer.emails.clear()
    return esim


def test_low_data_alert_is_emailed(server, mailer, esim):
    esim.report_usage(905)
    server.run_jobs()

    [email] = mailer.emails
    assert (email.to, email.subject) == (DEFAULT_EMAIL, "Your data is running low: Japan")
    assert "Data left: 95 MB" in email.text


def test_daily_allowance_email_does_not_ask_for_a_top_up(server, headers, mailer):
    PurchasedEsim(server, headers, "JP-UNL-7D").report_usage(1700)
    server.run_jobs()

    assert "Full speed left today: 300 MB" in mailer.emails[-1].text
    assert "Top up" not in mailer.emails[-1].text


def test_email_follows_the_language_at_sending_time(server, client, headers, mailer, esim):
    esim.report_usage(905)

    update_account(client, headers, locale="de")
    server.run_jobs()

    assert mailer.emails[0].subject == "Dein Datenvolumen wird knapp: Japan"


def test_low_data_toggle_stops_only_the_email(server, client, headers, mailer, esim):
    update_account(client, headers, notifyLowData=False)

    esim.report_usage(905)
    server.run_jobs()

    assert (mailer.emails, len(esim.fetch_low_data_alerts())) == ([], 1)


def test_refund_is_emailed(server, headers, mailer, provider):
    provider.mode = ProviderMode.ERROR

    PurchasedEsim(server, headers)

    assert [email.subject for email in mailer.emails] == ["We refunded €4.50"]


def test_refund_toggle_stops_only_the_email(server, client, headers, mailer, provider):
    update_account(client, headers, notifyRefund=False)
    provider.mode = ProviderMode.ERROR

    PurchasedEsim(server, headers)

    assert (mailer.emails, len(list_notifications(server, headers, "refund"))) == ([], 1)


def test_ready_email_ignores_the_toggle(server, client, headers, mailer):
    update_account(client, headers, notifyEsimReady=False)

    PurchasedEsim(server, headers)

    assert [email.subject for email in mailer.emails] == ["Your eSIM is ready: Japan"]


def test_email_is_sent_after_an_outage(server, mailer, esim):
    mailer.is_available = False
    esim.report_usage(905)
    server.run_jobs()

    mailer.is_available = True
    server.advance_time(minutes=1)

    assert len(mailer.emails) == 1


def test_deleted_account_gets_no_email(server, client, headers, mailer, esim):
    esim.report_usage(905)

    client.delete("/account", headers=headers).raise_for_status()
    server.run_jobs()

    assert mailer.emails == []
