"""Stores on a response what its traveller sorts and filters by, so that a sort reads no place."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import F, FloatField, OuterRef, Subquery
from django.db.models.functions import Coalesce, Cos, Radians, Sin

from staycall.accounts.models import User
from staycall.places.models import Place
from staycall.stay_requests.models import VISIBLE_TO_TRAVELLER, PlaceResponse
from staycall.stay_requests.services.locks import lock_open_responses

# Sorting by the exact position would disclose it.
_LAT, _LNG = Radians("place__approximate_lat"), Radians("place__approximate_lng")
_DISTANCE_COSINE = (
    Cos(_LAT) * Cos(_LNG) * F("request__unit_x")
    + Cos(_LAT) * Sin(_LNG) * F("request__unit_y")
    + Sin(_LAT) * F("request__unit_z")
)
_PLACE = Place.objects.filter(id=OuterRef("place_id"))
_RESPONSE = PlaceResponse.objects.filter(id=OuterRef("id"))

# The values to add to each UPDATE that makes responses visible to their traveller.
SORT_KEYS = {
    "place_type": Subquery(_PLACE.values("place_type")),
    "rating_avg": Coalesce(Subquery(_PLACE.values("rating_avg")), 0, output_field=FloatField()),
    "rating_count": Subquery(_PLACE.values("rating_count")),
    "distance_cosine": Subquery(_RESPONSE.values(cosine=_DISTANCE_COSINE)),
}


@transaction.atomic
def refresh_sort_keys(*, place_ids: Collection[UUID]) -> None:
    """Update the open responses of places whose type, rating or position may have changed."""
    # Locking the unanswered responses too waits for an answer that is copying the old values.
    response_ids = lock_open_responses(PlaceResponse.objects.filter(place_id__in=place_ids))
    responses = PlaceResponse.objects.filter(VISIBLE_TO_TRAVELLER, id__in=response_ids)
    responses.update(**SORT_KEYS)


def erase_distances(*, traveller: User) -> None:
    """Erase the distances from the pins of `traveller`, of which three would locate a pin."""
    responses = PlaceResponse.objects.filter(VISIBLE_TO_TRAVELLER, request__traveller=traveller)
    responses.update(distance_cosine=0)
