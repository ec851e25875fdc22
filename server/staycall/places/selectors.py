from collections.abc import Collection

from staycall.places.models import Place, PlacePhoto


def load_cover_photos(places: Collection[Place]) -> None:
    """Set `cover_photo` on all of `places`, with one query that returns no other photo."""
    covers = (
        PlacePhoto.objects.filter(place_id__in={place.id for place in places}, hidden_at=None)
        .order_by("place_id", "position")
        .distinct("place_id")
    )
    covers_by_place_id = {cover.place_id: cover for cover in covers}
    for place in places:
        place.cover_photo = covers_by_place_id.get(place.id)
