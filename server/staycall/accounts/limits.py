"""Rate limits of the calls that need no token."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.conf import settings

from staycall.core.rate_limits import RateLimit

WINDOW = timedelta(minutes=15)

FAILED_SIGN_INS_PER_EMAIL = RateLimit(
    code="too_many_failed_sign_ins",
    max_count=10,
    window=WINDOW,
    message=(
        "An address can have 10 failed sign-ins in 15 minutes. "
        "Try again later, or use a sign-in link."
    ),
)
SIGN_IN_MAILS_PER_EMAIL = RateLimit(
    code="too_many_sign_in_mails",
    max_count=5,
    window=WINDOW,
    message="We send an address at most 5 sign-in e-mails in 15 minutes. Use the latest one.",
)


def _build_ip_limit(code: str, max_count: int, counted_calls: str) -> RateLimit:
    message = f"A network can make {max_count} {counted_calls} in 15 minutes. Try again later."
    return RateLimit(code=code, max_count=max_count, window=WINDOW, message=message)


@contextmanager
def _count_failure(limit: RateLimit, subject: str) -> Iterator[None]:
    # Counting first and refunding a success keeps parallel guesses within the limit.
    limit.consume(subject)
    yield
    limit.refund(subject)


@contextmanager
def limit_failed_sign_ins_by_email(email: str) -> Iterator[None]:
    """Count a failed sign-in if the block raises; at the limit, raise a 429 instead of entering."""
    with _count_failure(FAILED_SIGN_INS_PER_EMAIL, email):
        yield


@contextmanager
def limit_failed_sign_ins_by_ip(ip_address: str) -> Iterator[None]:
    """Count a failed sign-in if the block raises; at the limit, raise a 429 instead of entering."""
    limit = _build_ip_limit(
        "too_many_failed_sign_ins_from_ip", settings.FAILED_SIGN_INS_PER_IP, "failed sign-ins"
    )
    with _count_failure(limit, ip_address):
        yield


def count_sign_in_mail(*, email: str, ip_address: str) -> None:
    _build_ip_limit(
        "too_many_sign_in_mails_from_ip", settings.SIGN_IN_MAILS_PER_IP, "sign-in link requests"
    ).consume(ip_address)
    SIGN_IN_MAILS_PER_EMAIL.consume(email)


def count_sign_up(ip_address: str) -> None:
    limit = _build_ip_limit("too_many_sign_ups_from_ip", settings.SIGN_UPS_PER_IP, "sign-ups")
    limit.consume(ip_address)
