from collections.abc import Sequence
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from staycall.accounts.models import User
from staycall.core.errors import ConflictError, LimitExceededError
from staycall.place_management.images import EncodedPhoto, encode_photo
from staycall.place_management.selectors import get_own_place, lock_own_place
from staycall.places.models import Place, PlacePhoto
from staycall.places.services import refresh_cover_photos

MAX_PHOTOS_PER_PLACE = 12


def add_photo(*, host: User, place_id: UUID, file: IO[bytes]) -> PlacePhoto:
    """Append a photo. It is encoded before the place is locked, so that Book does not wait."""
    _require_room_for_photo(get_own_place(host, place_id))
    encoded_photo = encode_photo(file)
    with transaction.atomic():
        place = lock_own_place(host, place_id)
        _require_room_for_photo(place)
        last_photo = place.photos.last()
        position = last_photo.position + 1 if last_photo else 0
        photo = _store_photo(place, encoded_photo, position=position)
        refresh_cover_photos(place_ids=[place_id])
        return photo


@transaction.atomic
def reorder_photos(*, host: User, place_id: UUID, photo_ids: Sequence[UUID]) -> None:
    """Put the photos in the order of `photo_ids`, which names each of them once."""
    photos = list(_filter_visible_photos(lock_own_place(host, place_id)))
    if sorted(photo_ids) != sorted(photo.id for photo in photos):
        raise ConflictError("The photos have changed. Try again.", code="photos_changed")
    for photo in photos:
        photo.position = photo_ids.index(photo.id)
    PlacePhoto.objects.bulk_update(photos, ["position"])
    refresh_cover_photos(place_ids=[place_id])


@transaction.atomic
def delete_photo(*, host: User, place_id: UUID, photo_id: UUID) -> None:
    photos = _filter_visible_photos(lock_own_place(host, place_id)).filter(id=photo_id)
    get_object_or_404(photos)
    erase_photos(photos)
    refresh_cover_photos(place_ids=[place_id])


def copy_photos(*, source: Place, target: Place) -> None:
    """Give `target` its own files, so that deleting either place leaves the other's photos."""
    for photo in _filter_visible_photos(source):
        with photo.thumbnail.open() as thumbnail, photo.large.open() as large:
            encoded_photo = EncodedPhoto(thumbnail=thumbnail.read(), large=large.read())
        _store_photo(target, encoded_photo, position=photo.position)
    refresh_cover_photos(place_ids=[target.id])


def erase_photos(photos: QuerySet[PlacePhoto]) -> None:
    """Delete the rows now and their files after the commit, so that a rollback loses nothing."""
    file_names = [name for pair in photos.values_list("thumbnail", "large") for name in pair]
    photos.delete()

    def delete_files() -> None:
        for file_name in file_names:
            default_storage.delete(file_name)

    transaction.on_commit(delete_files, robust=True)


def _filter_visible_photos(place: Place) -> QuerySet[PlacePhoto]:
    return place.photos.filter(hidden_at=None)


def _require_room_for_photo(place: Place) -> None:
    if _filter_visible_photos(place).count() >= MAX_PHOTOS_PER_PLACE:
        raise LimitExceededError("A place can have up to 12 photos.", code="photo_limit")


def _store_photo(place: Place, encoded_photo: EncodedPhoto, *, position: int) -> PlacePhoto:
    photo = PlacePhoto(place=place, position=position)
    photo.thumbnail = ContentFile(encoded_photo.thumbnail, name=f"{photo.id}-thumbnail.jpg")
    photo.large = ContentFile(encoded_photo.large, name=f"{photo.id}-large.jpg")
    photo.save(force_insert=True)
    return photo
