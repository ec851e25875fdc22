"""Stores on a response what its traveller sorts and filters by, so that a sort reads no place."""

from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import F, FloatField, OuterRef, Subquery
from django.db.models.functions import Coalesce, Cos, Radians, Sin

from staycall.stay_requests.models import VISIBLE_TO_TRAVELLER, PlaceResponse
from staycall.stay_requests.services.locks import lock_open_responses

# Sorting by the exact position would disclose it.
_LAT, _LNG = Radians("place__approximate_lat"), Radians("place__approximate_lng")
_EXPRESSIONS = {
    "place_type": F("place__place_type"),
    "rating_avg": Coalesce("place__rating_avg", 0, output_field=FloatField()),
    "rating_count": F("place__rating_count"),
    "distance_cosine": Cos(_LAT) * Cos(_LNG) * F("request__unit_x")
    + Cos(_LAT) * Sin(_LNG) * F("request__unit_y")
    + Sin(_LAT) * F("request__unit_z"),
}

# The values to add to each UPDATE that makes responses visible to their traveller.
SORT_KEYS = {
    name: Subquery(PlaceResponse.objects.filter(id=OuterRef("id")).values(key=expression))
    for name, expression in _EXPRESSIONS.items()
}


def schedule_sort_key_refresh(*, place_id: UUID) -> None:
    """Call this in a transaction that changed a place's type, rating or approximate position."""
    transaction.on_commit(partial(_refresh_sort_keys, place_id), robust=True)


@transaction.atomic
def _refresh_sort_keys(place_id: UUID) -> None:
    # Locking the silent responses too waits for an answer that is copying the old values.
    response_ids = lock_open_responses(PlaceResponse.objects.filter(place_id=place_id))
    responses = PlaceResponse.objects.filter(VISIBLE_TO_TRAVELLER, id__in=response_ids)
    responses.update(**SORT_KEYS)
