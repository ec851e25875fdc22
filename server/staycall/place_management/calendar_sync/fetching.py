"""Downloads a feed from an address that a user typed."""

import time
from contextlib import suppress
from functools import partial
from http import HTTPStatus
from threading import Timer
from typing import Any

import requests
import urllib3
from requests_hardened import Config, HTTPSession
from requests_hardened.ip_filter import InvalidIPAddress

from staycall.place_management.calendar_sync.errors import FeedError
from staycall.places.models import FeedErrorCode

MAX_FEED_BYTES = 2 * 1024 * 1024
FETCH_TIMEOUT_SECONDS = 10.0
MAX_REDIRECTS = 3
CHUNK_BYTES = 64 * 1024

SESSION_CONFIG = Config(
    ip_filter_enable=True,
    ip_filter_allow_loopback_ips=False,
    never_redirect=False,
    default_timeout=None,
    user_agent_override="Staycall calendar sync",
)


def fetch_feed(url: str) -> bytes:
    """Return the body at the public HTTPS address `url`, or raise FeedError."""
    deadline = time.monotonic() + FETCH_TIMEOUT_SECONDS
    try:
        with (
            _create_session() as session,
            session.get(
                url,
                stream=True,
                timeout=FETCH_TIMEOUT_SECONDS,
                hooks={"response": partial(_check_response, deadline=deadline)},
            ) as response,
        ):
            if response.status_code != HTTPStatus.OK:
                raise FeedError(FeedErrorCode.HTTP_ERROR)
            return _read_body(response, deadline)
    # `from None` keeps the URL, which these errors quote, out of tracebacks.
    except (InvalidIPAddress, requests.exceptions.InvalidSchema):
        raise FeedError(FeedErrorCode.FORBIDDEN_ADDRESS) from None
    except (requests.RequestException, urllib3.exceptions.HTTPError, ValueError):
        _require_time_left(deadline)
        raise FeedError(FeedErrorCode.UNREACHABLE) from None


def _create_session() -> HTTPSession:
    session = HTTPSession(SESSION_CONFIG)
    # A proxy from the environment would be exempt from the address filter.
    session.trust_env = False
    session.max_redirects = MAX_REDIRECTS
    # Without this adapter, a redirect to plain HTTP raises InvalidSchema.
    del session.adapters["http://"]
    return session


def _check_response(response: requests.Response, *, deadline: float, **_: Any) -> None:
    # requests would otherwise read the body of a redirect without a limit.
    if response.is_redirect:
        response.close()
    _require_time_left(deadline)


def _read_body(response: requests.Response, deadline: float) -> bytes:
    # The timeout of requests applies to each read, so a slow stream never reaches it.
    timer = Timer(deadline - time.monotonic(), _interrupt_read, [response])
    timer.start()
    body = bytearray()
    try:
        for chunk in response.iter_content(CHUNK_BYTES):
            body += chunk
            if len(body) > MAX_FEED_BYTES:
                raise FeedError(FeedErrorCode.TOO_LARGE)
    finally:
        timer.cancel()
    _require_time_left(deadline)
    return bytes(body)


def _interrupt_read(response: requests.Response) -> None:
    # These mean that the read ended at the same moment.
    with suppress(OSError, RuntimeError, ValueError):
        response.raw.shutdown()


def _require_time_left(deadline: float) -> None:
    if time.monotonic() >= deadline:
        raise FeedError(FeedErrorCode.TIMEOUT) from None
