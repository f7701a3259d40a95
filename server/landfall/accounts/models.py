from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, generate_id
from landfall.schemas import Locale

IS_NOT_DELETED = text("deletion_requested_at IS NULL")


class User(Base):
    """Erasure keeps the row, with an empty `email`, because payment records refer to it."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            None, "email", unique=True, sqlite_where=IS_NOT_DELETED, postgresql_where=IS_NOT_DELETED
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    email: Mapped[str]
    locale: Mapped[Locale]
    referral_code: Mapped[str] = mapped_column(unique=True)
    referred_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    notify_esim_ready: Mapped[bool] = mapped_column(default=True)
    notify_low_data: Mapped[bool] = mapped_column(default=True)
    notify_refund: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]


class FormerEmail(Base):
    """The keyed hash of a deleted account's email, which cannot be referred again."""

    __tablename__ = "former_emails"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
