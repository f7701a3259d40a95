"""Collects the `models`, `router` and `jobs` modules of all domain packages."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

from fastapi import APIRouter
from sqlalchemy import MetaData

import landfall
from landfall.jobs.worker import JobHandler
from landfall.models import Base


def _import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `module_name` from each package of `landfall` that has such a module."""
    packages = (module for module in pkgutil.iter_modules(landfall.__path__) if module.ispkg)
    names = (f"landfall.{package.name}.{module_name}" for package in packages)
    return [import_module(name) for name in names if find_spec(name)]


def load_metadata() -> MetaData:
    _import_domain_modules("models")
    return Base.metadata


def load_routers() -> list[APIRouter]:
    return [module.router for module in _import_domain_modules("router")]


def load_job_handlers() -> dict[str, JobHandler]:
    return {
        kind: handler
        for module in _import_domain_modules("jobs")
        for kind, handler in module.JOB_HANDLERS.items()
    }
