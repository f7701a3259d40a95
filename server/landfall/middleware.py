from fastapi import FastAPI

from landfall.settings import Settings


def install_middleware(app: FastAPI, settings: Settings) -> None:
    pass
