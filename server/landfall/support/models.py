from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, generate_id


class SupportRequest(Base):
    __tablename__ = "support_requests"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    subject: Mapped[str]
    message: Mapped[str]
    order_id: Mapped[str | None]
    esim_id: Mapped[str | None]
    created_at: Mapped[datetime]
