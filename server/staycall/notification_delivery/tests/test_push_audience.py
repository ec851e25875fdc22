from datetime import UTC, datetime, time

import pytest

from staycall.notification_delivery.tests.outcomes import list_notifications, list_pushes
from staycall.notifications.models import NotificationPreferences
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.services.answers import decline_offer

NIGHT_IN_TOKYO = {"quiet_hours_enabled": True, "time_zone": "Asia/Tokyo"}


@pytest.fixture
def count_request_pushes(host, create_response, deliver_events):
    """Return a function that delivers an €85 request to a host with the given preferences."""

    def count(*, currency="EUR", **preferences):
        NotificationPreferences.objects.create(user=host, **preferences)
        response = create_response(request__currency=currency)
        publish_event(EventKind.REQUEST_CREATED, request_id=response.request_id)
        deliver_events()
        assert list_notifications() == [("Inês", "request_received")]
        return len(list_pushes())

    return count


def test_disabled_category_stops_the_push(count_request_pushes):
    assert count_request_pushes(push_new_requests=False) == 0


def test_other_disabled_categories_do_not_stop_the_push(count_request_pushes):
    assert count_request_pushes(push_offers=False, push_messages=False) == 1


@pytest.mark.parametrize(("minimum_minor", "push_count"), [(8500, 1), (8501, 0)])
def test_budget_below_the_minimum_stops_the_push(count_request_pushes, minimum_minor, push_count):
    assert count_request_pushes(minimum_budget_minor=minimum_minor) == push_count


def test_minimum_budget_ignores_a_request_in_another_currency(count_request_pushes):
    assert count_request_pushes(minimum_budget_minor=9000, currency="GBP") == 1


@pytest.mark.parametrize(
    ("utc_time", "push_count"),
    [(time(12, 59), 1), (time(13), 0), (time(22, 59), 0), (time(23), 1)],
)
def test_quiet_hours_span_midnight_in_the_hosts_zone(
    count_request_pushes, clock, utc_time, push_count
):
    clock.move_to(datetime.combine(datetime.now(UTC), utc_time, UTC))

    assert count_request_pushes(**NIGHT_IN_TOKYO) == push_count


@pytest.mark.parametrize(("end", "push_count"), [(time(12), 1), (time(13), 0)])
def test_quiet_hours_can_lie_within_one_day(count_request_pushes, end, push_count):
    preferences = {"quiet_hours_start": time(9), "quiet_hours_end": end}

    assert count_request_pushes(quiet_hours_enabled=True, **preferences) == push_count


def test_quiet_hours_apply_only_to_new_requests(
    traveller, host, create_response, deliver_events, clock
):
    clock.move_to(datetime(2027, 6, 1, 15, tzinfo=UTC))
    NotificationPreferences.objects.create(user=host, **NIGHT_IN_TOKYO)
    decline_offer(traveller=traveller, response_id=create_response(state="accepted").id)

    deliver_events()

    assert len(list_pushes()) == 1
