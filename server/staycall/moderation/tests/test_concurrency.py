"""Deletion, suspension and blocking race with Book and Send. A deadlock fails the test."""

from functools import partial

import pytest

from staycall.account_management.services.deletion import delete_account
from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.models import Booking
from staycall.bookings.services import create_booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.concurrency import run_concurrently
from staycall.moderation.services.blocks import block_user
from staycall.moderation.services.suspension import suspend_user
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import OPEN_RESPONSE_STATES, PlaceResponse, StayRequest
from staycall.stay_requests.tests.factories import PlaceResponseFactory, send_request

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 8

for_each_side = pytest.mark.parametrize("side", ["traveller", "host"])
for_each_deactivation = pytest.mark.parametrize(
    "deactivate_user",
    [lambda user: delete_account(user=user), lambda user: suspend_user(user_id=user.id)],
    ids=["deletion", "suspension"],
)


@for_each_side
@for_each_deactivation
def test_inactive_account_keeps_no_booking_that_raced_with_it(deactivate_user, side):
    for _ in range(ROUND_COUNT):
        offer = PlaceResponseFactory(state="accepted")
        user = offer.host if side == "host" else offer.request.traveller

        run_concurrently(
            partial(deactivate_user, user),
            partial(create_booking, traveller=offer.request.traveller, response_id=offer.id),
        )

        user.refresh_from_db()
        has_booking = Booking.objects.filter_participant(user).filter_confirmed().exists()
        assert has_booking == user.is_active


@for_each_deactivation
def test_inactive_traveller_keeps_no_request_that_raced_with_it(deactivate_user):
    PlaceFactory()
    for traveller in UserFactory.create_batch(ROUND_COUNT):
        run_concurrently(partial(deactivate_user, traveller), partial(send_request, traveller))

    assert StayRequest.objects.filter(state="open").count() == 0


@for_each_deactivation
def test_inactive_host_keeps_no_response_of_a_request_that_raced_with_it(deactivate_user):
    for _ in range(ROUND_COUNT):
        host = PlaceFactory().host
        run_concurrently(partial(deactivate_user, host), partial(send_request, UserFactory()))

    assert PlaceResponse.objects.filter(state__in=OPEN_RESPONSE_STATES).count() == 0


def test_users_who_booked_each_other_are_suspended_at_once():
    for _ in range(ROUND_COUNT):
        first_place, second_place = PlaceFactory.create_batch(2)
        book_stay(traveller=first_place.host, place=second_place)
        book_stay(traveller=second_place.host, place=first_place)

        results = run_concurrently(
            partial(suspend_user, user_id=first_place.host_id),
            partial(suspend_user, user_id=second_place.host_id),
        )

        assert results == [None, None]
    assert Booking.objects.filter_confirmed().count() == 0


def test_blocked_pair_keeps_no_response_of_a_request_that_raced_with_the_block(host):
    place = PlaceFactory(host=host)
    for traveller in UserFactory.create_batch(ROUND_COUNT):
        PlaceResponseFactory(place=place, request__traveller=traveller)
        run_concurrently(
            partial(block_user, blocker=host, user_id=traveller.id),
            partial(send_request, traveller),
        )

    assert PlaceResponse.objects.filter(state__in=OPEN_RESPONSE_STATES).count() == 0
