import re
from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.app import create_dev_app
from tests.users import build_auth_headers


@contextmanager
def start_dev_server(database_path):
    """Yield a client on loopback, with a provider that answers at once."""
    app = create_dev_app(f"sqlite:///{database_path}")
    with TestClient(app, client=("127.0.0.1", 50_000)) as client:
        client.post("/dev/provider", json={"mode": "ok", "delaySeconds": 0}).raise_for_status()
        yield client


def advance_clock(client, seconds=0):
    return client.post("/dev/clock", json={"advanceSeconds": seconds}).raise_for_status().json()


def sign_in_by_email(client, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    advance_clock(client)
    newest_email = client.get("/dev/emails", params={"to": email}).json()["items"][0]
    code = re.search(r"\d{6}", newest_email["text"])[0]
    response = client.post("/auth/verify", json={"email": email, "code": code})
    return build_auth_headers(response.json()["token"])
