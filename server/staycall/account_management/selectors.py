from staycall.accounts.models import User
from staycall.place_management.selectors import filter_own_places


def is_country_locked(user: User) -> bool:
    """Return whether `user` has a place, whose currency is fixed by the account's country."""
    return filter_own_places(user).exists()
