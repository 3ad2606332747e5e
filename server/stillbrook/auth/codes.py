"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete

from stillbrook.api.errors import ApiError
from stillbrook.auth.accounts import Identity, start_device_session
from stillbrook.auth.hashing import compute_keyed_hash
from stillbrook.auth.models import SignInCode
from stillbrook.auth.rate_limits import MAX_WINDOW, RateLimit, consume_rate_limit, reset_rate_limit
from stillbrook.auth.schemas import CODE_LENGTH
from stillbrook.clock import get_current_time
from stillbrook.mail.message import Message
from stillbrook.mail.outbox import enqueue_message
from stillbrook.resources import Resources

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5
EMAIL_RATE_LIMITS = (
    RateLimit(1, timedelta(seconds=30)),
    RateLimit(5, timedelta(hours=1)),
    RateLimit(15, MAX_WINDOW),
)


def issue_code(resources: Resources, email: str) -> int:
    """Replace the code of `email` and queue its mail. Return the seconds until a resend is allowed.

    No account is looked up, so neither the reply nor its timing depends on whether one exists.
    """
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    email_hash = compute_keyed_hash(resources.settings, "email", email)
    code_hash = compute_keyed_hash(resources.settings, "code", f"{email} {code}")
    with resources.begin_transaction() as session:
        resend_after_sec = consume_rate_limit(session, email_hash, EMAIL_RATE_LIMITS)
        session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
        session.add(
            SignInCode(
                email_hash=email_hash,
                code_hash=code_hash,
                failed_attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
        enqueue_message(session, resources.cipher, compose_code_message(email, code), code_hash)
    return resend_after_sec


def redeem_code(resources: Resources, email: str, code: str) -> Identity:
    """Use up the code of `email` and start a device session, or raise a 401 error."""
    email_hash = compute_keyed_hash(resources.settings, "email", email)
    code_hash = compute_keyed_hash(resources.settings, "code", f"{email} {code}")
    with resources.begin_transaction() as session:
        # The row lock makes parallel attempts count one after another.
        stored = session.get(SignInCode, email_hash, with_for_update=True)
        if stored is None or not is_redeemable(stored):
            raise ApiError(401, "expired_code", "The address has no valid code. Request a new one.")
        if hmac.compare_digest(stored.code_hash, code_hash):
            session.delete(stored)
            # The owner of the address may sign in on a second device without waiting.
            reset_rate_limit(session, email_hash)
            return start_device_session(session, email)
        stored.failed_attempt_count += 1
    # Raised after the commit, because an exception inside the block would roll the count back.
    raise ApiError(401, "invalid_code", "The code is incorrect.")


def is_redeemable(code: SignInCode) -> bool:
    return (
        code.expires_at > get_current_time()
        and code.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
    )


def compose_code_message(email: str, code: str) -> Message:
    return Message(
        recipient=email,
        subject="Your Stillbrook sign-in code",
        text=(
            f"Your Stillbrook code is {code}.\n\n"
            f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
