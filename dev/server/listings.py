"""Loads a listings CSV in bulk, to try the product at the size of a real city."""

import csv
from collections import defaultdict
from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework import serializers

from dev.server import logins
from staycall.accounts.models import User
from staycall.core.money import FALLBACK_CURRENCY, get_country_currency
from staycall.core.serializers import LatitudeField, LongitudeField
from staycall.geo.cities import find_nearest_city
from staycall.geo.time_zones import get_time_zone
from staycall.place_management.approximate_position import (
    PublishedSite,
    Site,
    choose_approximate_position,
)
from staycall.places.models import Place, PlaceType

PLACE_TYPES = {
    "Entire home/apt": PlaceType.APARTMENT,
    "Private room": PlaceType.PRIVATE_ROOM,
    "Shared room": PlaceType.SHARED_ROOM,
    "Hotel room": PlaceType.HOTEL_ROOM,
}
BATCH_SIZE = 2000

# Called with coordinates rounded to about a kilometre, which most listings share with others.
_find_city = cache(find_nearest_city)


class ListingsError(Exception):
    pass


@dataclass(frozen=True)
class Listing:
    line_number: int
    host_index: int
    lat: float
    lng: float
    max_guests: int
    room_type: str


class _RowSerializer(serializers.Serializer[Any]):
    host_index = serializers.IntegerField(min_value=0)
    lat = LatitudeField()
    lng = LongitudeField()
    max_guests = serializers.IntegerField(min_value=1, max_value=100)
    room_type = serializers.ChoiceField(list(PLACE_TYPES))


def read_listings(path: Path) -> list[Listing]:
    row_serializer = _RowSerializer()
    listings = []
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, skipinitialspace=True)
        if missing_columns := set(row_serializer.fields) - set(reader.fieldnames or ()):
            raise ListingsError(
                f"line 1 must be a comma-separated header; it lacks {sorted(missing_columns)}"
            )
        for row in reader:
            if not any(row.values()):
                continue
            try:
                listings.append(Listing(reader.line_num, **row_serializer.run_validation(row)))
            except serializers.ValidationError as error:
                name, [message, *_] = next(iter(dict(error.args[0]).items()))
                raise ListingsError(
                    f"line {reader.line_num}: {name} is {row[name]!r}. {message}"
                ) from error
    if not listings:
        raise ListingsError("the file has no rows")
    return listings


def get_host_email(host_index: int) -> str:
    return f"listings{host_index}@staycall.example"


@transaction.atomic
def load_listings(listings: list[Listing]) -> int:
    """Create the hosts and places; return the number of hosts."""
    listings_by_host: dict[int, list[Listing]] = defaultdict(list)
    for listing in listings:
        listings_by_host[listing.host_index].append(listing)
    if User.objects.filter(email__in=map(get_host_email, listings_by_host)).exists():
        raise ListingsError("its hosts are already loaded; run `prepare_database --reset` first")

    password_hash = make_password(logins.PASSWORD)
    hosts, places = [], []
    for host_listings in listings_by_host.values():
        host = _build_host(host_listings[0], password_hash)
        hosts.append(host)
        places += _build_places(host, host_listings)
    User.objects.bulk_create(hosts, batch_size=BATCH_SIZE)
    Place.objects.bulk_create(places, batch_size=BATCH_SIZE)
    return len(hosts)


def _build_host(listing: Listing, password_hash: str) -> User:
    city = _find_city(round(listing.lat, 2), round(listing.lng, 2))
    country = city.country if city else "PT"
    return User(
        email=get_host_email(listing.host_index),
        password=password_hash,
        display_name=f"Host {listing.host_index}",
        phone="+351910000100",
        country=country,
        currency=get_country_currency(country) or FALLBACK_CURRENCY,
    )


def _build_places(host: User, listings: list[Listing]) -> list[Place]:
    published_sites: list[PublishedSite] = []
    places = []
    for listing in listings:
        site = Site(listing.lat, listing.lng, f"Example Street {listing.line_number}")
        approximate_lat, approximate_lng = choose_approximate_position(site, published_sites)
        published_site = PublishedSite(
            **asdict(site), approximate_lat=approximate_lat, approximate_lng=approximate_lng
        )
        published_sites.append(published_site)
        city = _find_city(round(site.lat, 2), round(site.lng, 2))
        place_type = PLACE_TYPES[listing.room_type]
        places.append(
            Place(
                host=host,
                name=f"{place_type.label} {listing.line_number}",
                place_type=place_type,
                time_zone=get_time_zone(site.lat, site.lng),
                city_name=city.name if city else "",
                max_guests=listing.max_guests,
                currency=host.currency,
                **asdict(published_site),
            )
        )
    return places
