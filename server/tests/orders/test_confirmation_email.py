from tests.purchases import buy_esim, get_order_esim, post_refund


def list_content_types(email):
    return [part.get_content_type() for part in email.message.walk()]


def test_email_has_qr_code_and_receipt(server, headers, mailer):
    buy_esim(server, headers)
    assert {"image/png", "application/pdf"} <= set(list_content_types(mailer.emails[0]))


def test_email_ignores_notification_toggle(server, headers, mailer):
    server.client.patch(
        "/account", json={"notifyEsimReady": False}, headers=headers
    ).raise_for_status()
    buy_esim(server, headers)
    assert len(mailer.emails) == 1


def test_top_up_email_has_receipt_and_no_activation_code(server, headers, mailer):
    esim = get_order_esim(server, headers, buy_esim(server, headers))
    buy_esim(server, headers, esimId=esim["id"])
    assert "application/pdf" in list_content_types(mailer.emails[1])
    assert esim["activationCode"] not in mailer.emails[1].text


def test_email_is_sent_when_mailer_returns(server, headers, mailer):
    mailer.is_available = False
    assert buy_esim(server, headers)["status"] == "completed"
    mailer.is_available = True
    server.advance_time(minutes=5)
    assert len(mailer.emails) == 1


def test_waiting_email_is_dropped_after_refund(server, headers, mailer):
    mailer.is_available = False
    post_refund(server, headers, buy_esim(server, headers))
    mailer.is_available = True
    server.advance_time(minutes=5)
    assert ["application/pdf" in list_content_types(email) for email in mailer.emails] == [False]
