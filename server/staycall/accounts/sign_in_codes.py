"""Issues and consumes the link token and the code of a sign-in mail."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from staycall.accounts.errors import SignInError
from staycall.accounts.models import SignInCode

CODE_LENGTH = 6
LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5


@dataclass(frozen=True)
class SignInSecrets:
    token: str
    code: str


def _calculate_digest(secret: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversed in a second.
    return salted_hmac("sign_in_code", secret, algorithm="sha256").hexdigest()


def _filter_unexpired_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(expires_at__gt=timezone.now())


def issue_sign_in_secrets(email: str) -> SignInSecrets:
    """Return a new token and code for `email`, replacing its earlier ones."""
    token = secrets.token_urlsafe()
    code = get_random_string(CODE_LENGTH, "0123456789")
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "token_digest": _calculate_digest(token),
            "code_digest": _calculate_digest(code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + LIFETIME,
        },
    )
    return SignInSecrets(token, code)


@transaction.atomic
def consume_link_token(token: str) -> str:
    """Return the address that `token` was mailed to, or raise a 401."""
    matches = _filter_unexpired_codes().filter(token_digest=_calculate_digest(token))
    sign_in_code = matches.select_for_update().first()
    if sign_in_code is None:
        raise SignInError(
            "This link has expired or was already used. Ask for a new one.", code="link_expired"
        )
    sign_in_code.delete()
    return sign_in_code.email


def consume_code(*, email: str, code: str) -> None:
    """Raise a 401 unless `code` was mailed to `email`.

    Call it outside a transaction, whose rollback would undo the count of failed attempts.
    """
    usable_codes = _filter_unexpired_codes().filter(
        email=email, failed_attempt_count__lt=MAX_CODE_ATTEMPTS
    )
    with transaction.atomic():
        sign_in_code = usable_codes.select_for_update().first()
        if sign_in_code is None:
            raise SignInError(
                "This code no longer works. A code lasts 15 minutes and allows 5 attempts.",
                code="code_expired",
            )
        if constant_time_compare(sign_in_code.code_digest, _calculate_digest(code)):
            sign_in_code.delete()
            return
        usable_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
    raise SignInError("That code isn't right. Check the latest e-mail.", code="wrong_code")
