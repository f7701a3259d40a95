from datetime import datetime

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, generate_id
from landfall.schemas import Locale


class SignInCode(Base):
    """The current one-time code of an email, and what a new account would be created with."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    locale: Mapped[Locale]
    referrer_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in on one device. Its tokens, renewed ones included, work while the row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    # The expiry of the newest token.
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitWindow(Base):
    """The recent events of one subject under one rate limit."""

    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    # POSIX timestamps, oldest first.
    event_times: Mapped[list[float]] = mapped_column(JSON)
    expires_at: Mapped[datetime] = mapped_column(index=True)
