import hmac

from pydantic import SecretStr


def compute_keyed_hash(key: SecretStr, message: bytes) -> str:
    """Return the HMAC-SHA256 of `message` in hexadecimal."""
    return hmac.new(key.get_secret_value().encode(), message, "sha256").hexdigest()
