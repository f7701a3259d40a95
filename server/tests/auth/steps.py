"""The requests of a sign-in, as the app sends them."""

import re

EMAIL = "ali@example.com"


def extract_code(email):
    return re.search(r"\b\d{6}\b", email.text)[0]


def post_code_request(server, email=EMAIL, **fields):
    return server.client.post("/auth/code", json={"email": email, **fields})


def request_code(server, email=EMAIL, **fields):
    post_code_request(server, email, **fields).raise_for_status()
    return extract_code(server.gateways.mailer.emails[-1])


def verify_code(server, code, email=EMAIL):
    return server.client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(server, code, count):
    """Submit `count` codes that differ from `code`, and return the last response."""
    wrong_code = f"{(int(code) + 1) % 10**6:06d}"
    return [verify_code(server, wrong_code) for _ in range(count)][-1]


def sign_in_by_code(server, email=EMAIL, **fields):
    code = request_code(server, email, **fields)
    return verify_code(server, code, email).raise_for_status().json()
