from datetime import timedelta

from flask import Blueprint, request

from stillbrook.api.operation import define_operation
from stillbrook.auth.accounts import (
    Identity,
    end_device_session,
    extend_device_session,
    remove_account,
)
from stillbrook.auth.codes import issue_code, redeem_code
from stillbrook.auth.hashing import compute_keyed_hash
from stillbrook.auth.rate_limits import RateLimit, consume_rate_limit, get_client_key
from stillbrook.auth.schemas import CodeRequest, CodeResponse, TokenResponse, VerifyRequest
from stillbrook.auth.tokens import create_token
from stillbrook.resources import get_resources

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@define_operation(body=CodeRequest, responses={202: CodeResponse}, errors=[429, 503])
def request_code(body: CodeRequest) -> CodeResponse:
    """Email a one-time code, whether or not the address has an account."""
    enforce_client_rate_limit()
    return CodeResponse(resend_after_sec=issue_code(get_resources(), body.email))


@blueprint.post("/auth/verify")
@define_operation(body=VerifyRequest, responses={200: TokenResponse}, errors=[401, 429, 503])
def verify_code(body: VerifyRequest) -> TokenResponse:
    """Exchange a one-time code for a token. The first sign-in creates the account."""
    enforce_client_rate_limit()
    return build_token_response(redeem_code(get_resources(), body.email, body.code))


@blueprint.post("/auth/refresh")
@define_operation(authenticated=True, responses={200: TokenResponse})
def refresh_token(identity: Identity) -> TokenResponse:
    """Get a fresh token. The old one stays valid, so a lost reply does not sign the user out."""
    with get_resources().begin_transaction() as session:
        extend_device_session(session, identity)
    return build_token_response(identity)


@blueprint.delete("/auth/session")
@define_operation(authenticated=True, responses={204: None})
def delete_session(identity: Identity) -> None:
    """Sign this device out, which revokes all of its tokens."""
    with get_resources().begin_transaction() as session:
        end_device_session(session, identity)


@blueprint.delete("/account")
@define_operation(authenticated=True, responses={204: None})
def delete_account(identity: Identity) -> None:
    """Delete the account and its backup, and sign out all of its devices."""
    with get_resources().begin_transaction() as session:
        remove_account(session, identity.account_id)


def enforce_client_rate_limit() -> None:
    resources = get_resources()
    client_key = get_client_key(request.remote_addr or "")
    key_hash = compute_keyed_hash(resources.settings, "client", client_key)
    limit = RateLimit(resources.settings.sign_in_requests_per_client_per_hour, timedelta(hours=1))
    with resources.begin_transaction() as session:
        consume_rate_limit(session, key_hash, [limit])


def build_token_response(identity: Identity) -> TokenResponse:
    return TokenResponse(token=create_token(identity), account_id=identity.account_id)
