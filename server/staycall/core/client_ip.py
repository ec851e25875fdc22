from typing import cast

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_ip(request: HttpRequest | Request) -> str:
    """Return the caller's IP address, trusting X-Forwarded-For only as far as PROXY_COUNT."""
    # A WSGI server may omit REMOTE_ADDR.
    return BaseThrottle().get_ident(cast(Request, request)) or ""
