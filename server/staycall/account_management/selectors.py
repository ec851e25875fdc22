from staycall.accounts.models import User
from staycall.places.models import Place


def is_country_locked(user: User) -> bool:
    """Return whether `user` has a place, whose currency is fixed by the account's country."""
    return Place.objects.filter(host=user, deleted_at__isnull=True).exists()
