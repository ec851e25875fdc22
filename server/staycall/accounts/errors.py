from rest_framework import status
from rest_framework.exceptions import APIException

from staycall.accounts.models import User
from staycall.core.errors import ConflictError


class SignInError(APIException):
    """401: the credentials of a sign-in are wrong, expired or those of a suspended account.

    DRF turns its own AuthenticationFailed into a 403 in views without an authenticator.
    """

    status_code = status.HTTP_401_UNAUTHORIZED
    auth_header = "Bearer"

    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message, code)


def require_complete_profile(user: User) -> None:
    if not user.is_profile_complete:
        raise ConflictError("Complete your profile first.", code="profile_incomplete")
