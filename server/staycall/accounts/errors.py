from rest_framework import status
from rest_framework.exceptions import APIException


class SignInError(APIException):
    """401: the credentials of a sign-in are wrong, expired or those of a suspended account.

    DRF turns its own AuthenticationFailed into a 403 in views without an authenticator.
    """

    status_code = status.HTTP_401_UNAUTHORIZED
    auth_header = "Bearer"

    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message, code)


class MailUnavailableError(APIException):
    """503: the broker did not accept the task that sends the mail."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "mail_unavailable"
    default_detail = "We can't send e-mail right now. Try again in a few minutes."
