from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone
from knox.models import AuthToken
from kombu.exceptions import OperationalError

from staycall.accounts.errors import SignInError
from staycall.accounts.models import User
from staycall.accounts.tasks import send_sign_in_mail
from staycall.core.database import lock_rows
from staycall.core.errors import FieldError, ServiceUnavailableError


def create_session_token(user: User) -> str:
    """Return a new bearer token for `user`, or raise a 401 if the account is suspended."""
    if not user.is_active:
        raise SignInError(
            "This account is suspended. Contact support to find out more.",
            code="account_suspended",
        )
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    _, token = AuthToken.objects.create(user)
    return str(token)


def sign_up(*, email: str, password: str) -> str:
    """Create an account and return its first bearer token."""
    password_hash = make_password(password)
    try:
        with transaction.atomic():
            return create_session_token(User.objects.create(email=email, password=password_hash))
    except IntegrityError as error:
        raise FieldError(
            "email", "This address already has an account. Sign in instead.", code="email_taken"
        ) from error


def sign_in_with_password(*, email: str, password: str) -> str:
    """Return a new bearer token, or raise a 401."""
    user = User.objects.filter(email=email).first()
    # An absent user costs one hash too, so that timing does not reveal which addresses exist.
    is_correct = (user or User(password=make_password(None))).check_password(password)
    if user and is_correct:
        with transaction.atomic():
            # The password may have been revoked while it was being checked.
            [locked_user] = lock_rows(User.objects.filter(id=user.id))
            if locked_user.password == user.password:
                return create_session_token(locked_user)
    raise SignInError("That e-mail and password don't match.", code="wrong_credentials")


def request_sign_in_mail(*, email: str) -> None:
    """Enqueue the mail, or raise a 503 so that the user does not wait for one that never comes."""
    try:
        send_sign_in_mail.delay(email)
    except OperationalError as error:
        raise ServiceUnavailableError from error
