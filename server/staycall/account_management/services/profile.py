from django.db import transaction

from staycall.account_management.selectors import is_country_locked
from staycall.accounts.countries import get_countries_by_code, get_phone_country, normalize_phone
from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import User
from staycall.core.errors import FieldError
from staycall.core.masking import mask_contacts
from staycall.notifications.services import clear_minimum_budget


@transaction.atomic
def update_profile(
    *,
    user: User,
    display_name: str | None = None,
    phone: str | None = None,
    country: str | None = None,
) -> User:
    """Change the given fields. An account without a country takes that of its phone number."""
    user = lock_active_user(user.id)
    if country is not None:
        _set_country(user, country)
    if phone is not None:
        user.phone = normalize_phone(phone, user.country)
        if not user.country and (phone_country := get_phone_country(user.phone)):
            _set_country(user, phone_country)
    if display_name is not None:
        user.display_name = mask_contacts(display_name, region=user.country)
    user.save(update_fields=["display_name", "phone", "country", "currency"])
    return user


def _set_country(user: User, country: str) -> None:
    if country == user.country:
        return
    if is_country_locked(user):
        raise FieldError(
            "country",
            "You can't change your country while you have a place.",
            code="country_locked",
        )
    currency = get_countries_by_code()[country].currency
    if currency != user.currency:
        # It is an amount in the old currency, and amounts are never converted.
        clear_minimum_budget(user=user)
    user.country = country
    user.currency = currency
