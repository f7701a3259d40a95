from tests.purchases import buy_esim
from tests.users import get_account, sign_in


def delete_account(server, headers):
    server.client.delete("/account", headers=headers).raise_for_status()


def finish_erasure(server):
    """Run the refunds and emails that erasure waits for, and then erasure itself."""
    server.advance_time(minutes=10)
    server.advance_time(minutes=10)


def refer_friend(server, headers):
    """Return the headers of a new user who signed up with the referral code of `headers`."""
    referral_code = get_account(server, headers)["referralCode"]
    return sign_in(server, "friend@example.com", referral_code=referral_code)


def earn_commission(server, headers):
    """Credit 110 minor units to the wallet of `headers`."""
    buy_esim(server, refer_friend(server, headers), "JP-5GB-30D")
