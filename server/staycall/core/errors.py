"""API errors. Each has a stable `code`, which the app maps to its own text."""

from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError


class FieldError(ValidationError):
    """400: the input field `field_name` is invalid."""

    def __init__(self, field_name: str, message: str, *, code: str) -> None:
        super().__init__({field_name: [ErrorDetail(message, code=code)]})


class ConflictError(APIException):
    """409: the current state of a record forbids the action."""

    status_code = status.HTTP_409_CONFLICT

    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message, code)


class PayloadTooLargeError(APIException):
    """413: the request body exceeds a size limit."""

    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message, code)


class LimitExceededError(APIException):
    """429: a rate or quota is used up. `wait` becomes the Retry-After header."""

    status_code = status.HTTP_429_TOO_MANY_REQUESTS

    def __init__(self, message: str, *, code: str, wait: float | None = None) -> None:
        super().__init__(message, code)
        self.wait = wait


class ServiceUnavailableError(APIException):
    """503: the call can be repeated. `wait` becomes the Retry-After header."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "Staycall is busy right now. Please try again in a moment."
    default_code = "temporarily_unavailable"
    wait = 2
