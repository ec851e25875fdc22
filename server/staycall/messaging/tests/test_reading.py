from datetime import timedelta

import pytest

from staycall.messaging.selectors import count_unread_threads, get_unread_counts
from staycall.messaging.tests.factories import send_as_host, send_as_traveller
from staycall.stay_requests.tests.factories import PlaceResponseFactory


def send_many_as_host(response, message_count):
    for _ in range(message_count):
        send_as_host(response)


def list_sequences(page):
    return [message["sequence"] for message in page["results"]]


@pytest.fixture
def mark_read(create_client):
    def post(reader, response, sequence):
        create_client(reader).post(f"/responses/{response.id}/thread/read", {"sequence": sequence})

    return post


def test_thread_without_messages_is_an_empty_page(get_messages, host, pending_response):
    expected = {"results": [], "next": None, "are_contacts_visible": False}

    assert get_messages(host, pending_response) == expected


def test_history_pages_from_the_newest_message(get_messages, traveller, offer):
    send_many_as_host(offer, 52)

    first_page = get_messages(traveller, offer)
    second_page = get_messages(traveller, offer, cursor=first_page["next"])

    assert list_sequences(first_page) == list(range(52, 2, -1))
    assert (list_sequences(second_page), second_page["next"]) == ([2, 1], None)


def test_after_returns_only_later_messages(get_messages, traveller, offer):
    send_many_as_host(offer, 4)

    assert list_sequences(get_messages(traveller, offer, after=2)) == [4, 3]


def test_before_returns_only_earlier_messages(get_messages, traveller, offer):
    send_many_as_host(offer, 4)

    assert list_sequences(get_messages(traveller, offer, before=3)) == [2, 1]


def test_detail_shows_the_offer_and_the_other_side(get_thread, traveller, offer):
    thread = get_thread(traveller, offer)

    assert (thread["role"], thread["other_user"]["display_name"]) == ("traveller", "Inês")
    assert thread["response"]["allowed_actions"] == ["decline", "book"]
    assert thread["booking"] is None


def test_detail_names_the_booking(get_thread, host, booking):
    expected = {"id": str(booking.id), "state": "confirmed"}

    assert get_thread(host, booking.response)["booking"] == expected


def test_only_the_recipient_has_unread_messages(traveller, host, offer):
    send_many_as_host(offer, 2)

    assert get_unread_counts(traveller, [offer.id]) == {offer.id: 2}
    assert get_unread_counts(host, [offer.id]) == {}


def test_replying_marks_earlier_messages_read(traveller, offer):
    send_as_host(offer)

    send_as_traveller(offer)

    assert get_unread_counts(traveller, [offer.id]) == {}


def test_sender_sees_how_far_the_recipient_has_read(mark_read, get_thread, traveller, host, offer):
    send_many_as_host(offer, 3)

    mark_read(traveller, offer, 2)

    assert get_thread(host, offer)["other_read_sequence"] == 2


def test_read_position_never_moves_backwards(mark_read, traveller, offer):
    send_many_as_host(offer, 3)
    mark_read(traveller, offer, 2)

    mark_read(traveller, offer, 1)

    assert get_unread_counts(traveller, [offer.id]) == {offer.id: 1}


def test_read_position_stops_at_the_last_message(mark_read, traveller, offer):
    send_as_host(offer)
    mark_read(traveller, offer, 99)

    send_as_host(offer)

    assert get_unread_counts(traveller, [offer.id]) == {offer.id: 1}


def test_unread_threads_are_counted_per_role(traveller, offer):
    send_many_as_host(offer, 3)
    for response in PlaceResponseFactory.create_batch(2, state="accepted", place__host=traveller):
        send_as_traveller(response)

    assert count_unread_threads(traveller) == {"traveller": 1, "host": 2}


def test_thread_list_has_the_latest_message_first(create_client, traveller, offer, clock):
    send_as_host(PlaceResponseFactory(request=offer.request), "Earlier")
    clock.shift(timedelta(minutes=1))
    send_as_host(offer, "Later")

    threads = create_client(traveller).get("/threads").json()["results"]

    previews = [(thread["last_message"]["body"], thread["unread_count"]) for thread in threads]
    assert previews == [("Later", 1), ("Earlier", 1)]


@pytest.mark.parametrize(("role", "expected_count"), [("host", 1), ("traveller", 0)])
def test_thread_list_holds_one_role(create_client, host, offer, role, expected_count):
    send_as_traveller(offer)

    threads = create_client(host).get("/threads", {"role": role}).json()["results"]

    assert len(threads) == expected_count


def test_thread_list_takes_two_queries(create_client, traveller, offer, django_assert_num_queries):
    for response in PlaceResponseFactory.create_batch(5, request=offer.request):
        send_as_host(response)

    with django_assert_num_queries(2):
        create_client(traveller).get("/threads")
