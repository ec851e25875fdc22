"""Extends how drf-standardized-errors turns an exception into a response."""

from dataclasses import replace

from django.db import OperationalError
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error

from staycall.core.errors import ServiceUnavailableError


class DatabaseOutageExceptionHandler(ExceptionHandler):
    """Answers 503 to a statement or lock timeout, a deadlock, and a lost or refused connection."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, OperationalError):
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)


class EncodableExceptionFormatter(ExceptionFormatter):
    """Escapes lone surrogates: a message may quote one from the input, and UTF-8 has none."""

    def get_errors(self) -> list[Error]:
        return [
            replace(error, detail=error.detail.encode(errors="backslashreplace").decode())
            for error in super().get_errors()
        ]
