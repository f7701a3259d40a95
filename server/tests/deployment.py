"""The production entry as a child process, with local processor, provider and SMTP servers."""

import asyncio
import json
import re
import subprocess
import sys
import threading
import time
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path

import httpx

from dev.gateways import FakeGateways
from dev.servers.environment import run_gateway_servers
from landfall.database import Database
from landfall.migrate import upgrade_database
from tests.auth.steps import sign_in_by_code
from tests.catalog_data import load_test_catalog
from tests.users import build_auth_headers

LANDFALL_SCRIPT = Path(sys.executable).with_name("landfall")
SERVE_COMMAND = [sys.executable, LANDFALL_SCRIPT, "serve", "--port", "0"]
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05

STORE_ENVIRONMENT = {
    "SECRET_KEY": "secret-key-of-the-test-suite-0123456789",
    "WEBHOOK_SECRET": "webhook-secret-of-the-test-suite-0123456789",
    "SELLER_NAME": "Landfall Test GmbH",
    "SELLER_ADDRESS": "Hauptstrasse 1, 10115 Berlin",
    "SELLER_TAX_ID": "DE000000000",
    "SUPPORT_EMAIL": "support@example.com",
    "SENDER_EMAIL": "hello@example.com",
}


def wait_until(get_result):
    """Return the first true result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed false for {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class ServerProcess:
    """Has `client` and `gateways`, as the helpers written for `tests.harness.Server` expect."""

    def __init__(self, environment, directory, gateways):
        self.gateways = gateways
        self.client = httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False)
        self.output_lines = []
        self._environment = environment
        self._directory = directory

    def start(self):
        self._process = subprocess.Popen(
            SERVE_COMMAND,
            env=self._environment,
            cwd=self._directory,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        for line in self._process.stdout:
            self.output_lines.append(line)
            if match := re.search(r"running on (http://[\d.:]+)", line):
                self.client.base_url = match[1]
                break
        else:
            raise RuntimeError(f"The server did not start: {''.join(self.output_lines)}")
        self._reader = threading.Thread(target=self._read_output)
        self._reader.start()

    def kill(self):
        self._process.kill()

    def wait_for_exit(self):
        self._process.wait(TIMEOUT_SECONDS)
        self._reader.join()

    def stop(self):
        self._process.terminate()
        self.wait_for_exit()

    def sign_in(self):
        return build_auth_headers(sign_in_by_code(self)["token"])

    def get_log_entries(self):
        return [json.loads(line) for line in self.output_lines]

    def _read_output(self):
        with self._process.stdout as output:
            for line in output:
                self.output_lines.append(line)


@contextmanager
def run_deployment(database_url, directory, *, process_count=1, **variables):
    """Yield the running processes, which share one migrated database and one set of gateways."""
    upgrade_database(database_url)
    with closing(Database(database_url)) as database:
        asyncio.run(database.write(load_test_catalog))
    gateways = FakeGateways()
    with run_gateway_servers(gateways) as gateway_environment, ExitStack() as stack:
        environment = STORE_ENVIRONMENT | gateway_environment | variables
        environment["DATABASE_URL"] = database_url
        processes = [ServerProcess(environment, directory, gateways) for _ in range(process_count)]
        for process in processes:
            process.start()
            stack.callback(process.stop)
            stack.callback(process.client.close)
        yield processes
