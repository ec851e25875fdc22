import io
from pathlib import Path

import pytest
from django.db import transaction
from PIL import Image

from staycall.core.tests.api import get_error
from staycall.place_management.services.hiding import hide_photo
from staycall.place_management.services.photos import add_photo, delete_photo
from staycall.place_management.tests.factories import build_gps_exif, build_image_file
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture
def upload(host_client, place):
    def post(file, place_id=place.id):
        return host_client.post(f"/places/{place_id}/photos", {"file": file}, format="multipart")

    return post


@pytest.fixture
def count_files(settings):
    return lambda: len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg")))


def add_photos(place, count):
    return [
        add_photo(host=place.host, place_id=place.id, file=build_image_file()) for _ in range(count)
    ]


def get_cover_photo(client, place):
    return client.get(f"/places/{place.id}").json()["cover_photo"]


def list_photo_ids(client, place):
    return [photo["id"] for photo in client.get(f"/places/{place.id}").json()["photos"]]


@pytest.mark.parametrize("url_field", ["thumbnail_url", "large_url"])
def test_photo_of_an_offer_is_served_without_its_gps_tag(
    client, create_client, place, upload, url_field
):
    upload(build_image_file(exif=build_gps_exif()))
    offer = PlaceResponseFactory(place=place, state="accepted")
    body = create_client(offer.request.traveller).get(f"/responses/{offer.id}").json()

    response = client.get(body["place"]["photos"][0][url_field])

    assert response["Content-Type"] == "image/jpeg"
    assert dict(Image.open(io.BytesIO(response.getvalue())).getexif()) == {}


def test_stored_name_omits_the_uploaded_name(upload):
    file = build_image_file()
    file.name = "Rua das Janelas 3.jpg"

    body = upload(file).json()

    assert body["large_url"] == f"http://testserver/media/photos/{body['id']}-large.jpg"


def test_unreadable_file_gets_a_field_error(upload):
    assert get_error(upload(io.BytesIO(b"%PDF-1.7"))) == (400, "photo_unreadable", "file")


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_file_over_15_megabytes_is_refused(upload, excess_bytes):
    file = io.BytesIO(bytes(15 * 1024 * 1024 + excess_bytes))

    assert get_error(upload(file)) == (413, "photo_too_large", None)


def test_thirteenth_photo_is_refused(place, upload):
    add_photos(place, 12)

    assert get_error(upload(build_image_file())) == (429, "photo_limit", None)


def test_upload_to_another_hosts_place_is_not_found(upload):
    assert upload(build_image_file(), PlaceFactory().id).status_code == 404


def test_new_photo_comes_last_after_a_deletion(host_client, host, place):
    first, second = add_photos(place, 2)
    delete_photo(host=host, place_id=place.id, photo_id=first.id)

    [third] = add_photos(place, 1)

    assert list_photo_ids(host_client, place) == [str(second.id), str(third.id)]


def test_first_photo_becomes_the_cover(host_client, place):
    first, _ = add_photos(place, 2)

    assert get_cover_photo(host_client, place)["id"] == str(first.id)


def test_deleting_the_cover_promotes_the_next_photo(host_client, host, place):
    first, second = add_photos(place, 2)

    delete_photo(host=host, place_id=place.id, photo_id=first.id)

    assert get_cover_photo(host_client, place)["id"] == str(second.id)


def test_hiding_the_only_photo_leaves_no_cover(host_client, place):
    [photo] = add_photos(place, 1)

    hide_photo(photo_id=photo.id)

    assert get_cover_photo(host_client, place) is None


def test_deleting_a_place_removes_the_cover_from_its_offers(host_client, create_client, place):
    add_photos(place, 1)
    offer = PlaceResponseFactory(place=place, state="accepted")

    host_client.delete(f"/places/{place.id}")

    body = create_client(offer.request.traveller).get(f"/responses/{offer.id}").json()
    assert body["place"]["cover_photo"] is None


def test_reordering_changes_the_cover(host_client, place):
    first, second = add_photos(place, 2)

    response = host_client.put(
        f"/places/{place.id}/photos/order", {"photo_ids": [second.id, first.id]}
    )

    assert response.json()["cover_photo"]["id"] == str(second.id)


def test_order_that_omits_a_photo_is_refused(host_client, place):
    first, _ = add_photos(place, 2)

    response = host_client.put(f"/places/{place.id}/photos/order", {"photo_ids": [first.id]})

    assert get_error(response) == (409, "photos_changed", None)


def test_photo_of_another_place_cannot_be_deleted(host_client, place):
    [photo] = add_photos(PlaceFactory(), 1)

    assert host_client.delete(f"/places/{place.id}/photos/{photo.id}").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_deleting_a_photo_removes_its_files(host_client, place, count_files):
    [photo] = add_photos(place, 1)

    host_client.delete(f"/places/{place.id}/photos/{photo.id}")

    assert count_files() == 0


@pytest.mark.django_db(transaction=True)
def test_rolled_back_deletion_keeps_the_files(host, place, count_files):
    [photo] = add_photos(place, 1)

    with transaction.atomic():
        delete_photo(host=host, place_id=place.id, photo_id=photo.id)
        transaction.set_rollback(True)

    assert count_files() == 2


@pytest.mark.django_db(transaction=True)
def test_deleting_a_place_removes_its_files_but_not_a_duplicates(
    client, host_client, place, count_files
):
    add_photos(place, 1)
    duplicate = host_client.post(f"/places/{place.id}/duplicate").json()

    host_client.delete(f"/places/{place.id}")

    assert count_files() == 2
    assert client.get(duplicate["cover_photo"]["large_url"]).getvalue()


def test_hidden_photo_is_neither_listed_nor_served(client, host_client, place):
    [photo] = add_photos(place, 1)

    hide_photo(photo_id=photo.id)

    assert list_photo_ids(host_client, place) == []
    assert client.get(photo.large.url).status_code == 404
