import logging
import re
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponse

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def get_route(request: HttpRequest) -> str:
    """Return the URL pattern of `request`. Its path is never logged, as some hold a secret."""
    return f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"


class RequestLoggingMiddleware:
    """Gives each request an id, or keeps the proxy's, and logs one line when it ends."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = request.headers.get(REQUEST_ID_HEADER, "")
        if not _REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid.uuid4().hex
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        try:
            response = self.get_response(request)
            response[REQUEST_ID_HEADER] = request_id
            logger.info(
                "%s %s %d %.1f ms",
                request.method,
                get_route(request),
                response.status_code,
                (time.perf_counter() - start_time) * 1000,
            )
            return response
        finally:
            current_request_id.reset(context_token)
