from django.utils import timezone
from knox.auth import TokenAuthentication
from knox.crypto import hash_token
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from staycall.accounts.models import User


class BearerTokenAuthentication(TokenAuthentication):  # type: ignore[misc]
    """knox's authentication in one query.

    knox also reads all of the user's tokens on every call, to delete the expired ones. Here a
    periodic task deletes them.
    """

    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        try:
            digest = hash_token(token.decode())
            auth_token = AuthToken.objects.select_related("user").get(digest=digest)
        except (AuthToken.DoesNotExist, UnicodeError):
            raise AuthenticationFailed("Invalid token.") from None
        if auth_token.expiry:
            if auth_token.expiry <= timezone.now():
                raise AuthenticationFailed("Invalid token.")
            self.renew_token(auth_token)
        user, _ = self.validate_user(auth_token)
        return user, auth_token
