"""Loads eSIMs, always together with their plans."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session, selectinload

from landfall.errors import ApiError, ErrorCode
from landfall.esims.models import Esim, EsimPlan
from landfall.pagination import fetch_page

_SELECT_ESIMS = select(Esim).options(selectinload(Esim.plans))
_NEWEST_FIRST = (Esim.created_at.desc(), Esim.id.desc())


def _is_in_use(now: datetime) -> ColumnElement[bool]:
    return or_(Esim.service_ends_at.is_(None), Esim.service_ends_at > now)


def get_esim(session: Session, esim_id: str) -> Esim:
    return session.scalars(_SELECT_ESIMS.where(Esim.id == esim_id)).one()


def get_owned_esim(session: Session, user_id: str, esim_id: str) -> Esim:
    esim = session.scalar(_SELECT_ESIMS.where(Esim.id == esim_id, Esim.user_id == user_id))
    if esim is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"eSIM {esim_id} does not exist")
    return esim


def find_esim_by_iccid(session: Session, iccid: str) -> Esim | None:
    statement = _SELECT_ESIMS.where(Esim.iccid == iccid).order_by(*_NEWEST_FIRST).limit(1)
    return session.scalar(statement)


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
    """Return a page, newest first. The first page also holds every older eSIM that is in use."""
    owned_esims = _SELECT_ESIMS.where(Esim.user_id == user_id)
    if cursor is not None:
        return fetch_page(session, Esim, owned_esims.where(~_is_in_use(now)), cursor)
    esims, next_cursor = fetch_page(session, Esim, owned_esims, cursor)
    if next_cursor is not None:
        is_older = Esim.id.not_in([esim.id for esim in esims])
        esims += session.scalars(
            owned_esims.where(is_older, _is_in_use(now)).order_by(*_NEWEST_FIRST)
        )
    return esims, next_cursor
