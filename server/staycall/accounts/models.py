from datetime import timedelta
from typing import TYPE_CHECKING, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from staycall.core.models import RatedModel, UuidModel
from staycall.core.money import FALLBACK_CURRENCY

if TYPE_CHECKING:
    from knox.models import AuthToken

# How long after a sign-in by link or code a forgotten password can be replaced.
PASSWORD_RECOVERY_PERIOD = timedelta(hours=1)


class Role(models.TextChoices):
    """The side that a user is on in one request. An account can act in both."""

    TRAVELLER = "traveller"
    HOST = "host"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(
            email=normalize_email(email),
            password=make_password(password),
            is_email_verified=True,
            is_staff=True,
            is_superuser=True,
        )


class User(UuidModel, RatedModel, AbstractBaseUser, PermissionsMixin):
    """An account. Its rating is the one that hosts gave it as a guest."""

    email = models.EmailField(unique=True)
    is_email_verified = models.BooleanField(default=False)
    link_signed_in_at = models.DateTimeField(null=True, blank=True)
    display_name = models.CharField(max_length=60, blank=True)
    phone = models.CharField(max_length=16, blank=True, help_text="E.164.")
    country = models.CharField(max_length=2, blank=True)
    currency = models.CharField(max_length=3, default=FALLBACK_CURRENCY)
    is_active = models.BooleanField(default=True, help_text="False once suspended or deleted.")
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.display_name and self.phone and self.country)

    @property
    def has_password(self) -> bool:
        return bool(self.password) and self.has_usable_password()

    def is_current_password_required(self, auth_token: "AuthToken") -> bool:
        """Whether the session `auth_token` must confirm a password change with the current one.

        A session that is older than the sign-in by link has proved nothing, so it always must.
        """
        is_recovering = (
            self.link_signed_in_at is not None
            and auth_token.created >= self.link_signed_in_at
            and timezone.now() < self.link_signed_in_at + PASSWORD_RECOVERY_PERIOD
        )
        return self.has_password and not is_recovering


class SignInCode(UuidModel):
    """The link token and the code of the latest sign-in mail to an address. One use ends both."""

    email = models.EmailField(unique=True)
    token_digest = models.CharField(max_length=64, unique=True)
    code_digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class UserBlock(UuidModel):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="user_block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="user_block_not_self", condition=~Q(blocker=F("blocked"))),
        )
