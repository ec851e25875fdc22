import json
import logging
import re
from datetime import UTC, datetime

from celery import current_task
from django.http import HttpRequest

from staycall.core.request_logging import current_request_id, get_route

# Libraries quote their input in error messages: PostgreSQL the failing row, requests the URL of
# a calendar feed, smtplib the recipient, and Expo the push token.
_PRIVATE_TEXT_PATTERN = re.compile(
    r"""
      ^(?:DETAIL:|CONTEXT:|LINE\ \d+:).*
    | (?<=://)\S+
    | (?<=url:\ )\S+
    | (?<=PushToken\[)[^\]]+
    | [\w.+-]{1,64}@[\w-]{1,63}\.[\w.-]+
    """,
    re.MULTILINE | re.VERBOSE,
)


def _redact_private_text(text: str) -> str:
    return _PRIVATE_TEXT_PATTERN.sub("[redacted]", text)


class JsonFormatter(logging.Formatter):
    """Writes each record as one line of JSON, with the current request id or task name."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        # Django's own records quote the request's path.
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest):
            message = message.replace(request.path, get_route(request))

        fields = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_private_text(message),
            "request_id": current_request_id.get(),
            "task": current_task.name if current_task else None,
        }
        if record.exc_info:
            fields["exception"] = _redact_private_text(self.formatException(record.exc_info))
        return json.dumps({name: value for name, value in fields.items() if value is not None})
