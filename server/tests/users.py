"""Signs users in without the one-time code."""

from landfall.accounts.queries import find_user_by_referral_code
from landfall.accounts.registration import find_or_create_user
from landfall.auth.sessions import start_session
from landfall.schemas import Locale

DEFAULT_EMAIL = "traveller@example.com"


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def sign_in(server, email=DEFAULT_EMAIL, *, locale="en", referral_code=None):
    """Return the request headers of `email`, whose account is created if needed."""
    settings, now = server.context.settings, server.clock.now()

    def create_token(session):
        referrer_id = referral_code and find_user_by_referral_code(session, referral_code).id
        user = find_or_create_user(
            session, settings, email=email, locale=Locale(locale), referrer_id=referrer_id, now=now
        )
        return start_session(session, settings, user.id, now)

    return build_auth_headers(server.write(create_token))


def get_account(server, headers):
    return server.client.get("/account", headers=headers).raise_for_status().json()
