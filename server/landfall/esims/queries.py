"""Loads eSIMs, always together with their plans."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, func, or_, select
from sqlalchemy.orm import Session, joinedload, selectinload

from landfall import pagination
from landfall.errors import ApiError, ErrorCode
from landfall.esims.models import Esim, EsimPlan

_SELECT_ESIMS = select(Esim).options(selectinload(Esim.plans))
_NEWEST_FIRST = (Esim.created_at.desc(), Esim.id.desc())
# The app polls the list, so its statement is built once and needs one round trip.
_SELECT_NEWEST_ESIMS = (
    select(Esim)
    .options(joinedload(Esim.plans, innerjoin=True))
    .where(Esim.user_id == bindparam("user_id"))
    .order_by(*_NEWEST_FIRST)
    .limit(bindparam("limit"))
)


def _is_in_use(now: datetime) -> ColumnElement[bool]:
    return or_(Esim.service_ends_at.is_(None), Esim.service_ends_at > now)


def get_esim(session: Session, esim_id: str) -> Esim:
    return session.scalars(_SELECT_ESIMS.where(Esim.id == esim_id)).one()


def get_owned_esim(session: Session, user_id: str, esim_id: str) -> Esim:
    esim = session.scalar(_SELECT_ESIMS.where(Esim.id == esim_id, Esim.user_id == user_id))
    if esim is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"eSIM {esim_id} does not exist")
    return esim


def find_esims_by_order_ids(session: Session, order_ids: Collection[str]) -> list[Esim]:
    esim_ids = select(EsimPlan.esim_id).where(EsimPlan.order_id.in_(order_ids))
    return list(session.scalars(_SELECT_ESIMS.where(Esim.id.in_(esim_ids))))


def count_esims_in_use(session: Session, user_id: str, now: datetime) -> int:
    """Count the eSIMs that are neither expired nor failed."""
    statement = select(func.count()).where(Esim.user_id == user_id, _is_in_use(now))
    return session.scalars(statement).one()


def fetch_esim_page(
    session: Session, user_id: str, cursor: str | None, now: datetime
) -> tuple[list[Esim], str | None]:
    """Return a page, newest first. Only ended eSIMs are paged: all others are on the first page."""
    if cursor is None:
        parameters = {"user_id": user_id, "limit": pagination.PAGE_SIZE + 1}
        esims = list(session.scalars(_SELECT_NEWEST_ESIMS, parameters).unique())
        if len(esims) <= pagination.PAGE_SIZE:
            return esims, None

    owned_esims = _SELECT_ESIMS.where(Esim.user_id == user_id)
    ended_query = pagination.PageQuery(Esim, owned_esims.where(~_is_in_use(now)))
    ended_esims, next_cursor = ended_query.fetch_page(session, cursor)
    if cursor is not None:
        return ended_esims, next_cursor
    esims = [*session.scalars(owned_esims.where(_is_in_use(now))), *ended_esims]
    return sorted(esims, key=lambda esim: (esim.created_at, esim.id), reverse=True), next_cursor
