"""What staff do to a reported place or photo."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from staycall.core.database import lock_rows
from staycall.places.models import Place, PlacePhoto
from staycall.places.services import refresh_cover_photos
from staycall.stay_requests.services.withdrawals import withdraw_after_place_change


@transaction.atomic
def hide_place(*, place_id: UUID) -> None:
    """Pause a place so that its host cannot activate it again. Its bookings stand."""
    place = Place.objects.filter(id=place_id, hidden_at=None)
    if lock_rows(place):
        place.update(active=False, hidden_at=timezone.now())
        withdraw_after_place_change(place_ids=[place_id])


@transaction.atomic
def hide_photo(*, photo_id: UUID) -> None:
    """Stop listing and serving a photo, to its host too. Its files stay as evidence."""
    places = lock_rows(Place.objects.filter(photos=photo_id))
    PlacePhoto.objects.filter(id=photo_id, hidden_at=None).update(hidden_at=timezone.now())
    refresh_cover_photos(place_ids=[place.id for place in places])
