"""The dev entry: `python -m dev`. It reads only DEV_* variables."""

import logging
from pathlib import Path

import uvicorn
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.app import create_dev_app
from dev.demo_account import DEMO_EMAIL

DEFAULT_DATABASE_PATH = Path(__file__).parent.parent / "dev.sqlite3"


class DevOptions(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_", env_ignore_empty=True)

    host: str = "127.0.0.1"
    port: int = 8000
    database_url: str = f"sqlite:///{DEFAULT_DATABASE_PATH}"


def run_dev_server() -> None:
    options = DevOptions()
    logging.basicConfig(level=logging.WARNING)
    app = create_dev_app(options.database_url)
    print(f"Demo account: {DEMO_EMAIL}")
    print(f"Mailbox and dev controls: http://127.0.0.1:{options.port}/dev", flush=True)
    # With proxy headers, a forwarded address would replace the one that the loopback check reads.
    uvicorn.run(app, host=options.host, port=options.port, log_level="warning", proxy_headers=False)


if __name__ == "__main__":
    run_dev_server()
