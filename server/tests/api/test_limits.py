"""Quotas hold between database connections, and so between processes, and name their limit."""

from functools import partial

import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_concurrently
from staycall.place_management.services.photos import add_photo
from staycall.place_management.tests.factories import build_image_file
from staycall.places.models import CalendarFeed
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import (
    REACH_BODY,
    REQUEST_BODY,
    PlaceResponseFactory,
    StayRequestFactory,
)


@pytest.fixture
def place(host):
    return PlaceFactory(host=host)


@pytest.fixture
def post_concurrently(create_client):
    """Return a function that posts each (path, body) at once and gives the refusals' texts."""

    def post(user, calls, **options):
        responses = run_concurrently(
            *(partial(create_client(user).post, path, body, **options) for path, body in calls)
        )
        return [
            (response.status_code, response.json()["errors"][0]["detail"])
            for response in responses
            if response.status_code != 201
        ]

    return post


@pytest.mark.django_db(transaction=True)
def test_one_of_two_requests_is_the_30th_of_the_day(post_concurrently, traveller, place):
    StayRequestFactory.create_batch(29, traveller=traveller, state="cancelled")

    refusals = post_concurrently(traveller, [("/requests", REQUEST_BODY)] * 2)

    assert refusals == [(429, "You can post 30 requests a day.")]


@pytest.mark.django_db(transaction=True)
def test_one_of_two_bookings_is_the_tenth_upcoming_one(post_concurrently, traveller):
    for _ in range(9):
        book_stay(traveller=traveller)
    offers = PlaceResponseFactory.create_batch(2, request__traveller=traveller, state="accepted")

    refusals = post_concurrently(
        traveller, [(f"/responses/{offer.id}/book", None) for offer in offers]
    )

    assert refusals == [(429, "You can have 10 upcoming bookings.")]


@pytest.mark.django_db(transaction=True)
def test_one_of_two_feeds_is_the_fifth(post_concurrently, host, place):
    for index in range(4):
        CalendarFeed.objects.create(place=place, url=f"https://feed.example/{index}.ics")
    path = f"/places/{place.id}/calendar-feeds"

    refusals = post_concurrently(
        host, [(path, {"url": f"https://feed.example/{name}.ics"}) for name in ("a", "b")]
    )

    assert refusals == [(429, "A place can import up to 5 calendars.")]


@pytest.mark.django_db(transaction=True)
def test_one_of_two_photos_is_the_twelfth(post_concurrently, host, place):
    for _ in range(11):
        add_photo(host=host, place_id=place.id, file=build_image_file())
    calls = [(f"/places/{place.id}/photos", {"file": build_image_file()}) for _ in range(2)]

    refusals = post_concurrently(host, calls, format="multipart")

    assert refusals == [(429, "A place can have up to 12 photos.")]


def test_the_121st_price_guide_in_a_minute_is_refused(create_client, traveller):
    client = create_client(traveller)
    body = REACH_BODY | {"currency": "EUR"}

    responses = [client.post("/requests/price-guide", body) for _ in range(121)]

    assert responses[-2].status_code == 200
    assert get_error(responses[-1]) == (429, "price_guide_limit", None)


def test_the_21st_feed_sync_in_a_minute_is_refused(create_client, host, place):
    client = create_client(host)
    feed = CalendarFeed.objects.create(place=place, url="https://feed.example/a.ics")

    responses = [
        client.post(f"/places/{place.id}/calendar-feeds/{feed.id}/sync") for _ in range(21)
    ]

    assert responses[-2].status_code == 202
    assert get_error(responses[-1]) == (429, "feed_sync_rate_limit", None)


def test_the_61st_upload_in_a_minute_is_refused_even_without_a_file(create_client, host, place):
    client = create_client(host)

    responses = [client.post(f"/places/{place.id}/photos", format="multipart") for _ in range(61)]

    assert responses[-2].status_code == 400
    assert get_error(responses[-1]) == (429, "photo_rate_limit", None)
