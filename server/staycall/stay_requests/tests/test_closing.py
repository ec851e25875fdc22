from datetime import timedelta

import pytest

from staycall.core.tests.api import get_error
from staycall.outbox.models import OutboxEvent
from staycall.stay_requests.models import InboxEntry
from staycall.stay_requests.tasks import expire_requests
from staycall.stay_requests.tests.factories import (
    PlaceResponseFactory,
    StayRequestFactory,
    get_stored_state,
)


@pytest.fixture
def stay_request(traveller):
    return StayRequestFactory(traveller=traveller)


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("pending", ("declined", "request_cancelled")),
        ("accepted", ("declined", "request_cancelled")),
        ("countered", ("declined", "request_cancelled")),
        ("passed", ("passed", None)),
    ],
)
def test_cancelling_declines_the_open_responses(traveller_client, stay_request, state, expected):
    response = PlaceResponseFactory(request=stay_request, state=state)

    traveller_client.post(f"/requests/{stay_request.id}/cancel")

    assert get_stored_state(response) == expected


def test_a_cancelled_request_can_be_posted_again(traveller_client, stay_request):
    body = traveller_client.post(f"/requests/{stay_request.id}/cancel").json()

    assert (body["state"], body["allowed_actions"]) == ("cancelled", ["repost"])


def test_cancelling_removes_the_inbox_entries(traveller_client, stay_request):
    PlaceResponseFactory(request=stay_request)

    traveller_client.post(f"/requests/{stay_request.id}/cancel")

    assert InboxEntry.objects.count() == 0


def test_only_an_open_request_can_be_cancelled(traveller_client, stay_request):
    traveller_client.post(f"/requests/{stay_request.id}/cancel")

    response = traveller_client.post(f"/requests/{stay_request.id}/cancel")

    assert get_error(response) == (409, "request_cancelled", None)


@pytest.mark.parametrize(("seconds_early", "expected"), [(1, "open"), (0, "expired")])
def test_expiry_shows_without_the_scheduler(
    traveller_client, stay_request, clock, seconds_early, expected
):
    clock.move_to(stay_request.expires_at - timedelta(seconds=seconds_early))

    assert traveller_client.get(f"/requests/{stay_request.id}").json()["state"] == expected


def test_an_offer_reads_as_declined_after_an_unstored_expiry(traveller_client, stay_request, clock):
    response = PlaceResponseFactory(request=stay_request, state="accepted")
    clock.move_to(stay_request.expires_at)

    body = traveller_client.get(f"/responses/{response.id}").json()

    assert (body["state"], body["close_reason"], body["allowed_actions"]) == (
        "declined",
        "request_expired",
        [],
    )


def test_the_periodic_task_stores_an_expiry(stay_request, clock):
    response = PlaceResponseFactory(request=stay_request, state="accepted")
    clock.move_to(stay_request.expires_at)

    expire_requests()

    assert get_stored_state(response) == ("declined", "request_expired")


def test_the_periodic_task_publishes_an_expiry_once(stay_request, clock):
    clock.move_to(stay_request.expires_at)

    expire_requests()
    expire_requests()

    assert [event.kind for event in OutboxEvent.objects.all()] == ["request_closed"]


def test_the_periodic_task_leaves_a_request_that_is_not_due(stay_request):
    expire_requests()

    stay_request.refresh_from_db()
    assert stay_request.state == "open"
