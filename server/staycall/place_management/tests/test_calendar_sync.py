from datetime import date, timedelta
from unittest.mock import Mock

import pytest
from icalendar import Calendar

from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.outbox.models import OutboxEvent
from staycall.place_management.calendar_sync.errors import FeedError
from staycall.place_management.services.blocked_dates import update_blocked_dates
from staycall.place_management.services.calendar_sync import delete_feed
from staycall.place_management.services.feed_import import import_feed
from staycall.place_management.tasks import enqueue_due_calendar_feeds
from staycall.place_management.tests.factories import build_calendar, build_event
from staycall.places.models import CalendarFeed, FeedErrorCode
from staycall.stay_requests.tests.factories import PlaceResponseFactory

FEED_URL = "https://www.rentals.example/calendar/1.ics?s=secret"
JULY_10 = date(2027, 7, 10)
JULY_10_CALENDAR = build_calendar(build_event("20270710", "20270711"))


@pytest.fixture(autouse=True)
def fetch_feed(monkeypatch):
    mock = Mock(return_value=JULY_10_CALENDAR)
    monkeypatch.setattr("staycall.place_management.services.feed_import.fetch_feed", mock)
    return mock


@pytest.fixture
def feed(place):
    return CalendarFeed.objects.create(place=place, url=FEED_URL)


@pytest.fixture
def get_sync(host_client, place):
    return lambda: host_client.get(f"/places/{place.id}/calendar-sync").json()


@pytest.fixture
def add_feed(host_client, place):
    return lambda url: host_client.post(f"/places/{place.id}/calendar-feeds", {"url": url})


def list_blocks(place):
    return list(place.blocked_dates.order_by("date", "reason").values_list("date", "reason"))


def block_nights(place, *nights):
    update_blocked_dates(host=place.host, place_id=place.id, dates_to_block=nights)


def test_added_feed_is_imported(place, add_feed, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        add_feed(FEED_URL)

    assert list_blocks(place) == [(JULY_10, "feed")]


def test_result_names_the_site_but_not_the_url(feed, get_sync):
    import_feed(feed_id=feed.id)

    assert get_sync()["feeds"] == [
        {
            "id": str(feed.id),
            "hostname": "rentals.example",
            "is_sync_requested": False,
            "last_attempt_at": "2027-06-01T12:00:00Z",
            "last_success_at": "2027-06-01T12:00:00Z",
            "last_error": None,
            "night_count": 1,
        }
    ]


@pytest.mark.parametrize(
    ("url", "code"),
    [
        ("http://rentals.example/1.ics", "feed_not_https"),
        ("rentals", "invalid"),
        (FEED_URL, "feed_duplicate"),
    ],
)
def test_unusable_url_gets_a_field_error(feed, add_feed, url, code):
    assert get_error(add_feed(url)) == (400, code, "url")


def test_sixth_feed_is_refused(add_feed):
    for index in range(5):
        add_feed(f"https://rentals.example/{index}.ics")

    assert get_error(add_feed(FEED_URL)) == (429, "feed_limit", None)


def test_imported_night_counts_in_reach(create_client, traveller, place, feed):
    import_feed(feed_id=feed.id)

    query = {"lat": place.lat, "lng": place.lng, "radius_km": 5, "adults": 1, "children": 0}
    response = create_client(traveller).post(
        "/requests/reach", {**query, "check_in": "2027-07-10", "check_out": "2027-07-11"}
    )

    assert response.json()["reach_count"] == 0


def test_imported_night_withdraws_offers(place, feed):
    offer = PlaceResponseFactory(place=place, state="accepted")

    import_feed(feed_id=feed.id)

    offer.refresh_from_db()
    assert offer.state == "withdrawn"


def test_night_that_left_the_feed_is_freed(place, feed, fetch_feed):
    import_feed(feed_id=feed.id)
    fetch_feed.return_value = build_calendar(build_event("20270801", "20270802"))

    import_feed(feed_id=feed.id)

    assert list_blocks(place) == [(date(2027, 8, 1), "feed")]


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (b"<html><body>Sign in</body></html>", "invalid_calendar"),
        (b"", "invalid_calendar"),
        (FeedError(FeedErrorCode.TIMEOUT), "timeout"),
    ],
)
def test_failed_import_keeps_earlier_blocks_and_shows_the_error(
    place, feed, fetch_feed, get_sync, outcome, expected_error
):
    import_feed(feed_id=feed.id)
    fetch_feed.side_effect = [outcome]

    import_feed(feed_id=feed.id)

    assert list_blocks(place) == [(JULY_10, "feed")]
    assert get_sync()["feeds"][0]["last_error"] == expected_error


def test_sync_on_demand_clears_the_error(
    host_client, place, feed, get_sync, django_capture_on_commit_callbacks
):
    CalendarFeed.objects.update(last_error="timeout")

    with django_capture_on_commit_callbacks(execute=True):
        host_client.post(f"/places/{place.id}/calendar-feeds/{feed.id}/sync")

    assert get_sync()["feeds"][0]["last_error"] is None


def test_slow_import_does_not_replace_a_later_one(place, feed, fetch_feed, clock):
    def run_later_import(url):
        clock.shift(5)
        fetch_feed.side_effect = None
        import_feed(feed_id=feed.id)
        return build_calendar()

    fetch_feed.side_effect = run_later_import

    import_feed(feed_id=feed.id)

    assert list_blocks(place) == [(JULY_10, "feed")]


def test_feed_deleted_during_its_fetch_blocks_nothing(host, place, feed, fetch_feed):
    def delete_and_respond(url):
        delete_feed(host=host, place_id=place.id, feed_id=feed.id)
        return JULY_10_CALENDAR

    fetch_feed.side_effect = delete_and_respond

    import_feed(feed_id=feed.id)

    assert list_blocks(place) == []


def test_deleting_a_feed_leaves_other_sources(host_client, place, feed):
    block_nights(place, JULY_10)
    import_feed(feed_id=feed.id)

    host_client.delete(f"/places/{place.id}/calendar-feeds/{feed.id}")

    assert list_blocks(place) == [(JULY_10, "host")]


def test_overlap_is_reported_once_per_booking(place, feed, fetch_feed):
    booking = book_stay(place=place)
    import_feed(feed_id=feed.id)
    fetch_feed.return_value = build_calendar(build_event("20270710", "20270713"))

    import_feed(feed_id=feed.id)

    events = OutboxEvent.objects.filter(kind="calendar_conflict")
    assert [event.payload for event in events] == [{"booking_id": str(booking.id)}]


def test_imported_night_on_check_out_day_is_no_overlap(place, feed):
    book_stay(place=place, check_in=date(2027, 7, 7), check_out=JULY_10)

    import_feed(feed_id=feed.id)

    assert not OutboxEvent.objects.filter(kind="calendar_conflict").exists()


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(14, 1), (15, 2)])
def test_feed_is_imported_every_15_minutes(
    feed, fetch_feed, clock, elapsed_minutes, expected_count
):
    enqueue_due_calendar_feeds()
    clock.shift(timedelta(minutes=elapsed_minutes))

    enqueue_due_calendar_feeds()

    assert fetch_feed.call_count == expected_count


def test_export_merges_host_and_booked_nights_and_omits_imported_ones(
    client, place, feed, get_sync
):
    import_feed(feed_id=feed.id)
    book_stay(place=place, check_in=date(2027, 8, 1), check_out=date(2027, 8, 3))
    block_nights(place, date(2027, 8, 2), date(2027, 8, 3), date(2027, 9, 1))

    events = Calendar.from_ical(client.get(get_sync()["export_url"]).content).events

    assert [(event.start, event.end) for event in events] == [
        (date(2027, 8, 1), date(2027, 8, 4)),
        (date(2027, 9, 1), date(2027, 9, 2)),
    ]


def test_export_holds_dates_only(client, place, get_sync):
    book_stay(place=place)

    [event] = Calendar.from_ical(client.get(get_sync()["export_url"]).content).events

    assert set(event) == {"UID", "DTSTAMP", "DTSTART", "DTEND", "SUMMARY"}
    assert event["SUMMARY"] == "Not available"


@pytest.mark.parametrize("query", ["", "?token=", "?token=é"])
def test_export_needs_the_token(client, place, query):
    assert client.get(f"/places/{place.id}/calendar.ics{query}").status_code == 404


def test_reset_replaces_the_export_address(client, host_client, place, get_sync):
    old_url = get_sync()["export_url"]

    response = host_client.post(f"/places/{place.id}/calendar-sync/reset-export")

    assert client.get(old_url).status_code == 404
    assert client.get(response.json()["export_url"]).status_code == 200


def test_deleted_place_has_no_export(client, host_client, place, get_sync):
    export_url = get_sync()["export_url"]

    host_client.delete(f"/places/{place.id}")

    assert client.get(export_url).status_code == 404
