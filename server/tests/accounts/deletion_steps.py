from tests.purchases import buy_esim, sign_in_referred_user


def delete_account(server, headers):
    server.client.delete("/account", headers=headers).raise_for_status()


def finish_erasure(server):
    """Run the refunds and emails that erasure waits for, and then erasure itself."""
    server.advance_time(minutes=10)
    server.advance_time(minutes=10)


def earn_commission(server, headers):
    """Credit 110 minor units to the wallet of `headers`."""
    buy_esim(server, sign_in_referred_user(server, headers), "JP-5GB-30D")
