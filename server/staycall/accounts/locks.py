from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed

from staycall.accounts.models import User
from staycall.core.database import lock_rows


def lock_active_user(user_id: UUID) -> User:
    """Lock and return the user; raise a 401 if it was suspended or deleted during this call."""
    [user] = lock_rows(User.objects.filter(id=user_id))
    if not user.is_active:
        raise AuthenticationFailed("This account is no longer active.", code="account_inactive")
    return user
