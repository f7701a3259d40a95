from email_validator import EmailNotValidError, validate_email

from landfall.errors import ApiError, ErrorCode
from landfall.hashing import compute_keyed_hash
from landfall.settings import Settings


def normalize_email(typed_email: str) -> str:
    """Return the trimmed, lowercase ASCII form that identifies an account."""
    try:
        address = validate_email(
            typed_email.strip(), allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, f"email is invalid: {error}") from None
    if "=?" in address.local_part:
        # The email package would decode it as an RFC 2047 encoded word and change the recipient.
        raise ApiError(ErrorCode.INVALID_EMAIL, 'email must not contain "=?"')
    return f"{address.local_part}@{address.ascii_domain}".lower()


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings.secret_key, f"email:{email}".encode())
