"""The sign-in and password writes that revoke tokens."""

from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import User
from staycall.accounts.services import create_session_token
from staycall.core.database import lock_rows
from staycall.core.errors import FieldError
from staycall.notifications.socket_events import close_revoked_sockets


@dataclass(frozen=True)
class LinkSession:
    token: str
    was_password_revoked: bool


def revoke_tokens(user: User, *, except_token: AuthToken | None = None) -> None:
    """End the sessions of `user`, with their push registrations and open sockets."""
    tokens = AuthToken.objects.filter(user=user)
    _delete_tokens(user.id, tokens.exclude(pk=except_token.pk) if except_token else tokens)


def _delete_tokens(user_id: UUID, tokens: QuerySet[AuthToken]) -> None:
    # Waits for `register_device`, whose uncommitted DeviceToken the cascade would miss.
    lock_rows(tokens)
    tokens.delete()
    close_revoked_sockets(user_id)


@transaction.atomic
def sign_in_verified_address(*, email: str) -> LinkSession:
    """Start a session for someone who has just proved that they receive mail at `email`."""
    user, is_new = User.objects.select_for_update(no_key=True).get_or_create(
        email=email, defaults={"password": make_password(None)}
    )
    # Someone else may have registered an unverified address.
    must_revoke_credentials = not is_new and not user.is_email_verified
    if must_revoke_credentials:
        user.set_unusable_password()
        revoke_tokens(user)
    user.is_email_verified = True
    user.link_signed_in_at = timezone.now()
    user.save(update_fields=["password", "is_email_verified", "link_signed_in_at"])
    return LinkSession(create_session_token(user), was_password_revoked=must_revoke_credentials)


@transaction.atomic
def sign_out(*, auth_token: AuthToken) -> None:
    _delete_tokens(auth_token.user_id, AuthToken.objects.filter(pk=auth_token.pk))


@transaction.atomic
def change_password(
    *, user: User, auth_token: AuthToken, current_password: str, new_password: str
) -> None:
    """Replace the password and revoke every token of `user` but `auth_token`."""
    user = lock_active_user(user.id)
    # A first sign-in by link may have revoked the caller while it waited for the lock.
    if not AuthToken.objects.filter(pk=auth_token.pk).exists():
        raise AuthenticationFailed
    if user.is_current_password_required(auth_token) and not user.check_password(current_password):
        raise FieldError(
            "current_password", "That isn't your current password.", code="wrong_password"
        )
    user.set_password(new_password)
    user.link_signed_in_at = None
    user.save(update_fields=["password", "link_signed_in_at"])
    revoke_tokens(user, except_token=auth_token)
