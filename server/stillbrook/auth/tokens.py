"""Bearer tokens: JWTs that name an account and one of its device sessions."""

from datetime import timedelta
from uuid import UUID

from flask import Flask, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from stillbrook.api.errors import UnauthorizedError
from stillbrook.auth.accounts import SESSION_LIFETIME, Identity, is_device_session_active
from stillbrook.resources import get_resources
from stillbrook.settings import Settings

# Without leeway, a host whose clock is behind refuses a new token and signs its user out.
CLOCK_LEEWAY = timedelta(days=1)


def configure_tokens(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = settings.jwt_secret_key.get_secret_value()
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = SESSION_LIFETIME
    app.config["JWT_DECODE_LEEWAY"] = CLOCK_LEEWAY
    JWTManager(app)


def create_token(identity: Identity) -> str:
    claims = {"sid": str(identity.device_session_id)}
    token: str = create_access_token(str(identity.account_id), additional_claims=claims)
    return token


def decode_identity(token: str) -> Identity | None:
    """Return whom `token` was issued to, or None if it is forged or expired."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        return None
    return Identity(account_id=UUID(claims["sub"]), device_session_id=UUID(claims["sid"]))


def authenticate_request() -> Identity:
    """Return the identity of the current request's bearer token, or raise a 401 error."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    identity = decode_identity(token) if scheme.lower() == "bearer" else None
    if identity is None:
        raise UnauthorizedError
    with get_resources().begin_transaction() as session:
        if not is_device_session_active(session, identity):
            raise UnauthorizedError
    return identity
