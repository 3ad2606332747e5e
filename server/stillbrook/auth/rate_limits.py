"""Sliding-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.orm import Session

from stillbrook.api.errors import ApiError
from stillbrook.auth.models import RateLimitEvent
from stillbrook.clock import get_current_time

MAX_WINDOW = timedelta(days=1)
# Events further in the future than this predate a clock correction, and are ignored.
MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class RateLimit:
    request_count: int
    window: timedelta


def consume_rate_limit(session: Session, key_hash: bytes, limits: Sequence[RateLimit]) -> int:
    """Count one request for `key_hash`, and return the seconds until the next is allowed.

    Raises a 429 error, and counts nothing, if any of `limits` is already reached.
    """
    # The lock makes the check and the insert atomic for parallel requests with the same key.
    lock_id = int.from_bytes(key_hash[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))

    now = get_current_time()
    request_times = session.scalars(
        select(RateLimitEvent.created_at)
        .where(
            RateLimitEvent.key_hash == key_hash, RateLimitEvent.created_at <= now + MAX_CLOCK_SKEW
        )
        .order_by(RateLimitEvent.created_at.desc())
        .limit(max(limit.request_count for limit in limits))
    ).all()
    if delay_sec := compute_delay_sec(request_times, limits, now):
        raise ApiError(
            429,
            "rate_limited",
            f"Too many requests. Retry after {delay_sec} seconds.",
            headers={"Retry-After": str(delay_sec)},
        )
    session.add(RateLimitEvent(key_hash=key_hash, created_at=now))
    return compute_delay_sec([now, *request_times], limits, now)


def compute_delay_sec(
    request_times: Sequence[datetime], limits: Sequence[RateLimit], now: datetime
) -> int:
    """Return the seconds until every limit allows a request. `request_times` is newest first."""
    allowed_times = [
        request_times[limit.request_count - 1] + limit.window
        for limit in limits
        if len(request_times) >= limit.request_count
    ]
    return math.ceil((max([now, *allowed_times]) - now).total_seconds())


def reset_rate_limit(session: Session, key_hash: bytes) -> None:
    session.execute(delete(RateLimitEvent).where(RateLimitEvent.key_hash == key_hash))


def get_client_key(remote_address: str) -> str:
    """Return the IPv4 address, or the IPv6 /64, since one client controls a whole /64."""
    try:
        address = ip_address(remote_address)
    except ValueError:
        # A Unix socket has no address, and some proxies forward "unknown" or "address:port".
        return remote_address.partition(":")[0]
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)
