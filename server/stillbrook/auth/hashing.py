import hmac

from stillbrook.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    """Return an HMAC of `value`, under a key derived from JWT_SECRET_KEY for `purpose`.

    An unkeyed hash of a six-digit code or an IP address could be reversed by enumeration.
    """
    secret = settings.jwt_secret_key.get_secret_value().encode()
    key = hmac.digest(secret, purpose.encode(), "sha256")
    return hmac.digest(key, value.encode(), "sha256")
