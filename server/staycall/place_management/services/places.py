from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from staycall.accounts.errors import require_complete_profile
from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import User
from staycall.core.errors import ConflictError, LimitExceededError
from staycall.core.masking import mask_contacts
from staycall.geo.pins import describe_pin
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.place_management.approximate_position import (
    PublishedSite,
    Site,
    choose_approximate_position,
)
from staycall.place_management.selectors import (
    filter_confirmed_bookings,
    filter_own_places,
    lock_own_place,
)
from staycall.place_management.services.photos import copy_photos, erase_photos
from staycall.places.models import BlockedDate, CalendarFeed, Place, PlacePhoto
from staycall.places.services import refresh_blocked_date_ranges
from staycall.stay_requests.services.withdrawals import withdraw_after_place_change

MAX_PLACES_PER_HOST = 1000

PUBLIC_TEXT_FIELDS = {"name", "description"}
PIN_FIELDS = {"lat", "lng"}
OFFER_SORT_FIELDS = {"place_type", "approximate_lat", "approximate_lng"}
REACH_FIELDS = {*PIN_FIELDS, "max_guests", "active"}
DUPLICATED_FIELDS = (
    "description",
    "place_type",
    "lat",
    "lng",
    "address",
    "arrival_instructions",
    "max_guests",
    "bedroom_count",
    "bed_count",
    "amenities",
    "check_in_time",
    "check_out_time",
)


def create_place(
    *,
    host: User,
    name: str,
    lat: float,
    lng: float,
    address: str,
    max_guests: int,
    idempotency_key: str | None = None,
    **details: Any,
) -> Place:
    """Create a place in the host's currency. Repeating `idempotency_key` returns it.

    `details` are other editable fields of Place.
    """
    fields = _mask_public_text({"name": name, **details}, host) | _build_pin_fields(lat, lng)
    with transaction.atomic():
        host = lock_active_user(host.id)
        repeated_places = filter_own_places(host).filter(idempotency_key=idempotency_key)
        if idempotency_key and (repeated_place := repeated_places.first()):
            return repeated_place
        require_complete_profile(host)
        if filter_own_places(host).count() >= MAX_PLACES_PER_HOST:
            raise LimitExceededError("An account can have up to 1,000 places.", code="place_limit")
        return Place.objects.create(
            host=host,
            currency=host.currency,
            address=address,
            max_guests=max_guests,
            idempotency_key=idempotency_key,
            **fields,
            **_choose_approximate_fields(host, Site(lat, lng, address)),
        )


def update_place(*, host: User, place_id: UUID, **changes: Any) -> Place:
    """Apply `changes`, which hold both `lat` and `lng` or neither, and withdraw what they end."""
    changes = _mask_public_text(changes, host)
    if "lat" in changes:
        changes |= _build_pin_fields(changes["lat"], changes["lng"])

    with transaction.atomic():
        # Serializes the choice of approximate positions among the host's places.
        lock_active_user(host.id)
        place = lock_own_place(host, place_id)
        changes = {name: value for name, value in changes.items() if getattr(place, name) != value}
        _validate_changes(place, changes)

        if changes.keys() & {*PIN_FIELDS, "address"}:
            site = Site(
                lat=changes.get("lat", place.lat),
                lng=changes.get("lng", place.lng),
                address=changes.get("address", place.address),
            )
            changes |= _choose_approximate_fields(host, site)
        for name, value in changes.items():
            setattr(place, name, value)
        place.save(update_fields=changes.keys())

        if changes.keys() & REACH_FIELDS:
            withdraw_after_place_change(place_ids=[place.id])
        elif changes.keys() & OFFER_SORT_FIELDS:
            publish_event(EventKind.PLACES_CHANGED, place_ids=[place.id])
        return place


@transaction.atomic
def duplicate_place(*, host: User, place_id: UUID, name: str | None = None) -> Place:
    """Create a paused copy with the same details and photos, and an empty calendar."""
    lock_active_user(host.id)
    source = lock_own_place(host, place_id)
    _require_not_hidden(source)
    details = {field_name: getattr(source, field_name) for field_name in DUPLICATED_FIELDS}
    duplicate = create_place(host=host, name=name or source.name, active=False, **details)
    copy_photos(source=source, target=duplicate)
    return duplicate


@transaction.atomic
def delete_place(*, host: User, place_id: UUID) -> None:
    place = lock_own_place(host, place_id)
    if filter_confirmed_bookings(place).exists():
        raise ConflictError(
            "A place cannot be deleted while it has a confirmed booking.",
            code="delete_blocked_by_booking",
        )
    erase_places(place_ids=[place.id])
    withdraw_after_place_change(place_ids=[place.id])


def erase_places(*, place_ids: Collection[UUID]) -> None:
    """Deactivate places and erase their private data, photos and calendars.

    The caller holds the locks on the places and withdraws their responses. The name stays,
    because past bookings and reviews show it.
    """
    erase_photos(PlacePhoto.objects.filter(place__in=place_ids))
    BlockedDate.objects.filter(place__in=place_ids).delete()
    CalendarFeed.objects.filter(place__in=place_ids).delete()
    places = Place.objects.filter(id__in=place_ids, deleted_at=None)
    refresh_blocked_date_ranges(places)
    places.update(
        active=False,
        deleted_at=timezone.now(),
        lat=F("approximate_lat"),
        lng=F("approximate_lng"),
        address="",
        arrival_instructions="",
        description="",
        cover_photo_id=None,
        idempotency_key=None,
    )


def _validate_changes(place: Place, changes: dict[str, Any]) -> None:
    if changes.get("active"):
        _require_not_hidden(place)
    if changes.keys() & PIN_FIELDS and filter_confirmed_bookings(place).exists():
        raise ConflictError(
            "The pin cannot move while the place has a confirmed booking.",
            code="pin_locked_by_booking",
        )


def _require_not_hidden(place: Place) -> None:
    if place.hidden_at:
        raise ConflictError("Staycall has hidden this place after a report.", code="place_hidden")


def _mask_public_text(fields: dict[str, Any], host: User) -> dict[str, Any]:
    return {
        name: mask_contacts(value, region=host.country) if name in PUBLIC_TEXT_FIELDS else value
        for name, value in fields.items()
    }


def _build_pin_fields(lat: float, lng: float) -> dict[str, Any]:
    pin = describe_pin(lat, lng)
    return {"lat": lat, "lng": lng, "time_zone": pin.time_zone, "city_name": pin.city_name}


def _choose_approximate_fields(host: User, site: Site) -> dict[str, float]:
    stored_sites = (
        filter_own_places(host)
        .order_by("created_at", "id")
        .values("lat", "lng", "address", "approximate_lat", "approximate_lng")
    )
    lat, lng = choose_approximate_position(site, (PublishedSite(**row) for row in stored_sites))
    return {"approximate_lat": lat, "approximate_lng": lng}
