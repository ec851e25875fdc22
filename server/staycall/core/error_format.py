from dataclasses import replace

from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error


class EncodableExceptionFormatter(ExceptionFormatter):
    """Escapes lone surrogates: a message may quote one from the input, and UTF-8 has none."""

    def get_errors(self) -> list[Error]:
        return [
            replace(error, detail=error.detail.encode(errors="backslashreplace").decode())
            for error in super().get_errors()
        ]
