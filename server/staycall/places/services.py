from collections.abc import Collection, Iterable
from datetime import date, timedelta
from uuid import UUID

from django.contrib.postgres.fields import DateRangeField
from django.db.models import F, Func, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from staycall.core.database import EMPTY_DATE_RANGES, DateRangeUnion
from staycall.places.models import BlockedDate, Place, PlacePhoto


def list_nights(check_in: date, check_out: date) -> list[date]:
    return [check_in + timedelta(days=offset) for offset in range((check_out - check_in).days)]


def replace_blocked_dates(
    *,
    place: Place,
    added: Iterable[BlockedDate] = (),
    removed: QuerySet[BlockedDate] | None = None,
) -> None:
    """Delete the `removed` rows and insert the `added` ones. The caller has locked `place`."""
    if removed is not None:
        removed.delete()
    BlockedDate.objects.bulk_create(added)
    refresh_blocked_date_ranges(Place.objects.filter(id=place.id))


def refresh_blocked_date_ranges(places: QuerySet[Place]) -> None:
    """Recompute `blocked_date_ranges` from BlockedDate. The caller holds the locks on `places`.

    Past nights are left out, because an index row holds only about 200 ranges.
    """
    night = Func(
        F("date"), F("date"), Value("[]"), function="daterange", output_field=DateRangeField()
    )
    # No request can include a night before today's UTC date, in any time zone.
    ranges = (
        BlockedDate.objects.filter(place=OuterRef("id"), date__gte=timezone.now().date())
        .values("place")
        .annotate(ranges=DateRangeUnion(night))
        .values("ranges")
    )
    places.update(blocked_date_ranges=Coalesce(Subquery(ranges), EMPTY_DATE_RANGES))


def refresh_cover_photos(*, place_ids: Collection[UUID]) -> None:
    """Recompute `cover_photo_id` from PlacePhoto. The caller holds the locks on the places."""
    photos = PlacePhoto.objects.filter(place=OuterRef("id"), hidden_at=None)
    Place.objects.filter(id__in=place_ids).update(cover_photo_id=Subquery(photos.values("id")[:1]))
