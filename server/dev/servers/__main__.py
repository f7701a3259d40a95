"""Runs a local processor, provider and SMTP server, to try the production entry without vendors.

`python -m dev.servers` prints the settings that point at them, and then every email.
"""

import threading
from contextlib import suppress

from dev.gateways import FakeGateways
from dev.servers.common import PUBLISHABLE_KEY
from dev.servers.environment import run_gateway_servers

if __name__ == "__main__":
    gateways = FakeGateways()
    gateways.mailer.listeners.append(
        lambda email: print(f"\nTo: {email.to}\nSubject: {email.subject}\n{email.text}", flush=True)
    )
    with run_gateway_servers(gateways) as environment, suppress(KeyboardInterrupt):
        print(*(f"{name}={value}" for name, value in environment.items()), sep="\n")
        print(f"# The publishable key for POST /tokens is {PUBLISHABLE_KEY}.", flush=True)
        threading.Event().wait()
