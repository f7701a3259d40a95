import pytest


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("DELETE", "/health", 405, "method_not_allowed"),
        ("GET", "/orders", 401, "unauthorized"),
    ],
)
def test_framework_error_has_code(client, method, path, status_code, code):
    response = client.request(method, path)
    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_validation_error_names_field(client, headers):
    response = client.post("/wallet/deposits", json={}, headers=headers)
    assert "body.amountMinor" in response.json()["message"]
