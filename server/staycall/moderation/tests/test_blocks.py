import pytest

from staycall.accounts.models import UserBlock
from staycall.bookings.tests.factories import book_stay
from staycall.moderation.services.blocks import block_user
from staycall.stay_requests.tests.factories import PlaceResponseFactory, send_request

pytestmark = pytest.mark.django_db


def post_message(client, response_id):
    return client.post(f"/responses/{response_id}/messages", {"body": "Hello"})


def test_blocking_withdraws_the_offer(create_client, offer, traveller, host):
    response = create_client(traveller).put(f"/blocked-users/{host.id}")

    offer.refresh_from_db()
    assert (response.status_code, offer.state) == (204, "withdrawn")


def test_blocking_passes_the_pending_response(traveller, host):
    response = PlaceResponseFactory(request__traveller=traveller, place__host=host)

    block_user(blocker=host, user_id=traveller.id)

    response.refresh_from_db()
    assert response.state == "passed"


def test_blocking_leaves_other_hosts_offers(offer, traveller, host):
    other_offer = PlaceResponseFactory(request=offer.request, state="accepted")

    block_user(blocker=traveller, user_id=host.id)

    other_offer.refresh_from_db()
    assert other_offer.state == "accepted"


def test_later_request_counts_the_place_and_is_passed(offer, traveller, host):
    block_user(blocker=host, user_id=traveller.id)

    request = send_request(traveller)

    assert (request.reach_count, request.responses.get().state) == (1, "passed")


def test_blocking_ends_the_chat(create_client, offer, traveller, host):
    block_user(blocker=traveller, user_id=host.id)

    assert post_message(create_client(host), offer.id).status_code == 409


def test_chat_of_a_confirmed_booking_continues(create_client):
    booking = book_stay()

    block_user(blocker=booking.traveller, user_id=booking.host_id)

    assert post_message(create_client(booking.host), booking.response_id).status_code == 201


def test_blocking_twice_keeps_one_block(offer, traveller, host):
    block_user(blocker=traveller, user_id=host.id)
    block_user(blocker=traveller, user_id=host.id)

    assert UserBlock.objects.count() == 1


def test_unrelated_user_is_not_found(create_client, traveller, host):
    assert create_client(traveller).put(f"/blocked-users/{host.id}").status_code == 404


def test_user_cannot_block_themselves(create_client, offer, traveller):
    assert create_client(traveller).put(f"/blocked-users/{traveller.id}").status_code == 404


def test_only_the_blocker_sees_the_block(create_client, offer, traveller, host):
    block_user(blocker=traveller, user_id=host.id)

    assert create_client(traveller).get("/blocked-users").json()["results"] == [
        {"id": str(host.id), "display_name": "Inês", "blocked_at": "2027-06-01T12:00:00Z"}
    ]
    assert create_client(host).get("/blocked-users").json()["results"] == []


def test_request_reaches_the_host_after_unblocking(create_client, offer, traveller, host):
    block_user(blocker=traveller, user_id=host.id)

    create_client(traveller).delete(f"/blocked-users/{host.id}")

    assert send_request(traveller).responses.get().state == "pending"


def test_blocked_user_cannot_remove_the_block(create_client, offer, traveller, host):
    block_user(blocker=traveller, user_id=host.id)

    assert create_client(host).delete(f"/blocked-users/{traveller.id}").status_code == 404
