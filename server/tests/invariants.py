"""What must hold in the database after any sequence of operations."""

from collections import Counter

from django.utils import timezone

from staycall.bookings.models import Booking
from staycall.places.models import BlockedDate, Place
from staycall.places.services import list_nights
from staycall.stay_requests.models import (
    OPEN_RESPONSE_STATES,
    InboxEntry,
    PlaceResponse,
    StayRequest,
)
from staycall.stay_requests.selectors.summaries import summarize_responses


def assert_invariants():
    _assert_bookings_own_their_nights()
    _assert_ranges_equal_blocked_dates()
    _assert_open_responses_are_bookable()
    _assert_requests_agree_with_responses()
    _assert_inbox_entries_summarize_responses()


def _assert_bookings_own_their_nights():
    booked_nights = Counter(
        (booking.place_id, night)
        for booking in Booking.objects.exclude(state="cancelled")
        for night in list_nights(booking.check_in, booking.check_out)
    )
    assert all(count == 1 for count in booked_nights.values()), "a night is booked twice"
    rows = BlockedDate.objects.filter(reason="booking").values_list("place", "date")
    assert set(rows) == set(booked_nights)


def _assert_ranges_equal_blocked_dates():
    today = timezone.now().date()
    nights_in_ranges = {
        (place.id, night)
        for place in Place.objects.all()
        for date_range in place.blocked_date_ranges
        for night in list_nights(max(date_range.lower, today), date_range.upper)
    }
    rows = BlockedDate.objects.filter(date__gte=today).values_list("place", "date")
    assert nights_in_ranges == set(rows)


def _assert_open_responses_are_bookable():
    blocked_nights = set(BlockedDate.objects.values_list("place", "date"))
    for response in PlaceResponse.objects.select_related("request", "place"):
        if response.current_state in OPEN_RESPONSE_STATES:
            request = response.request
            nights = list_nights(request.check_in, request.check_out)
            assert request.state == "open", "an open response is on a closed request"
            assert response.place.active, "an open response is on a paused place"
            assert blocked_nights.isdisjoint((response.place_id, night) for night in nights), (
                "an open response is on a blocked night"
            )


def _assert_requests_agree_with_responses():
    booked_response_ids = set(Booking.objects.values_list("response", flat=True))
    for request in StayRequest.objects.prefetch_related("responses"):
        responses = request.responses.all()
        booked_ids = {response.id for response in responses if response.state == "booked"}
        assert len(responses) == request.reach_count
        assert len(booked_ids) == (1 if request.state == "booked" else 0)
        assert booked_ids <= booked_response_ids


def _assert_inbox_entries_summarize_responses():
    for entry in InboxEntry.objects.all():
        responses = PlaceResponse.objects.filter(host=entry.host_id, request=entry.request_id)
        [summary] = summarize_responses(responses)
        assert {name: getattr(entry, name) for name in summary} == summary
