from importlib import import_module

from django.conf import settings

from staycall.accounts.countries import get_countries_by_code
from staycall.core.money import list_currencies
from staycall.geo.cities import load_city_index
from staycall.geo.time_zones import get_time_zone


def load_lazy_data() -> None:
    """Load the views and the reference data, which would delay a process's first request."""
    import_module(settings.ROOT_URLCONF)
    load_city_index()
    get_time_zone(0, 0)
    get_countries_by_code()
    list_currencies()
