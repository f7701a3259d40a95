from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from landfall.auth.models import AuthSession
from landfall.auth.tokens import AuthenticatedUser, build_unauthorized_error, encode_token
from landfall.models import generate_id
from landfall.settings import Settings

# Built once, because every authenticated request runs it.
SELECT_SESSION_ID = select(AuthSession.id).where(AuthSession.id == bindparam("session_id"))


def start_session(session: Session, settings: Settings, user_id: str, now: datetime) -> str:
    """Sign the user in and return the first token."""
    auth_session = AuthSession(id=generate_id(), user_id=user_id)
    session.add(auth_session)
    return _issue_token(settings, auth_session, now)


def renew_session(session: Session, settings: Settings, session_id: str, now: datetime) -> str:
    """Return a new token. Earlier tokens of the session stay valid until they expire."""
    auth_session = session.get(AuthSession, session_id, with_for_update=True)
    if auth_session is None:
        raise build_unauthorized_error("The token is revoked")
    return _issue_token(settings, auth_session, now)


def is_session_active(session: Session, session_id: str) -> bool:
    return session.connection().scalar(SELECT_SESSION_ID, {"session_id": session_id}) is not None


def revoke_session(session: Session, session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_user_sessions(session: Session, user_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))


def _issue_token(settings: Settings, auth_session: AuthSession, now: datetime) -> str:
    auth_session.expires_at = now + timedelta(days=settings.token_lifetime_days)
    user = AuthenticatedUser(id=auth_session.user_id, session_id=auth_session.id)
    return encode_token(settings, user, issued_at=now, expires_at=auth_session.expires_at)
