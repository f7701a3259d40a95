from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, JsonObject, generate_id


class Job(Base):
    """Work that follows a commit. The row is deleted when the work is done."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "kind", "run_at"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    kind: Mapped[str]
    payload: Mapped[JsonObject]
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    # The end of the lease while the job runs, and NULL once it has failed.
    run_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    failed_at: Mapped[datetime | None] = mapped_column(index=True)
