import json
import logging

import pytest
from django.test import Client

from staycall.core.log_format import JsonFormatter

logger = logging.getLogger(__name__)


@pytest.fixture
def read_log(settings, caplog):
    """Log as production does, and return a function that parses the lines so far."""
    middleware = "staycall.core.request_logging.RequestLoggingMiddleware"
    settings.MIDDLEWARE = [middleware, *settings.MIDDLEWARE]
    caplog.set_level(logging.INFO, "staycall")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield lambda: [json.loads(line) for line in caplog.text.splitlines()]
    caplog.handler.setFormatter(original_formatter)


def test_request_is_logged_with_the_id_in_its_response(read_log):
    response = Client().get("/health")

    [record] = read_log()
    assert record["request_id"] == response["X-Request-ID"]
    assert record["message"].startswith("GET /health 200 ")


def test_request_keeps_the_id_from_the_proxy(read_log):
    response = Client().get("/health", headers={"X-Request-ID": "proxy-1234"})

    assert response["X-Request-ID"] == "proxy-1234"


def test_malformed_request_id_is_replaced(read_log):
    response = Client().get("/health", headers={"X-Request-ID": '"},{"forged'})

    assert response["X-Request-ID"].isalnum()


@pytest.mark.parametrize("path", ["/open/secret", "/unknown/secret", "/health?token=secret"])
def test_path_and_query_are_never_logged(read_log, path):
    Client().get(path)

    assert read_log()
    assert "secret" not in str(read_log())


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Refused {'maya@example.com': 550}", "Refused {'[redacted]': 550}"),
        ("GET https://cal.example/a.ics?s=1 failed", "GET https://[redacted] failed"),
        ("Failed with url: /a.ics?s=1 (timeout)", "Failed with url: [redacted] (timeout)"),
        ("No ExponentPushToken[abc]", "No ExponentPushToken[[redacted]]"),
        ("Violation\nDETAIL:  Failing row contains (Rua 14)", "Violation\n[redacted]"),
    ],
)
def test_private_text_is_redacted_from_message_and_exception(read_log, text, expected):
    logger.error(text, exc_info=ValueError(text))

    [record] = read_log()
    assert (record["message"], record["exception"]) == (expected, f"ValueError: {expected}")
