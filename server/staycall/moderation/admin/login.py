from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError

from staycall.accounts import limits
from staycall.accounts.models import normalize_email
from staycall.core.client_ip import get_client_ip
from staycall.core.errors import LimitExceededError


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Counts its failures together with those of the API, which checks the same passwords."""

    def clean(self) -> dict[str, Any]:
        assert self.request is not None, "The admin's login view passes its request to the form."
        email = normalize_email(self.cleaned_data.get("username", ""))
        try:
            with (
                limits.limit_failed_sign_ins_by_ip(get_client_ip(self.request)),
                limits.limit_failed_sign_ins_by_email(email),
            ):
                return super().clean()
        except LimitExceededError as error:
            raise ValidationError(str(error.detail)) from error
