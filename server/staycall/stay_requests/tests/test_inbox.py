from datetime import date, timedelta

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.messaging.tests.factories import send_as_traveller
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.selectors.inbox import count_new_requests
from staycall.stay_requests.services.closing import cancel_request
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def create_response(host):
    return lambda **fields: PlaceResponseFactory(**{"place__host": host, **fields})


@pytest.fixture
def list_inbox(host_client):
    return lambda **query: host_client.get("/inbox", query).json()["results"]


@pytest.fixture
def list_budgets(list_inbox):
    return lambda **query: [entry["request"]["budget_minor"] for entry in list_inbox(**query)]


def test_groups_the_hosts_places_under_one_request(list_inbox, create_response):
    request = StayRequestFactory()
    for state in ["pending", "pending", "accepted", "passed"]:
        create_response(request=request, state=state)
    PlaceResponseFactory(request=request)

    [entry] = list_inbox()

    assert (entry["place_count"], entry["pending_count"], entry["offer_count"]) == (4, 2, 1)


def test_a_card_lists_six_responses_with_the_unread_one_first(list_inbox, create_response):
    request = StayRequestFactory()
    for _ in range(12):
        create_response(request=request)
    send_as_traveller(create_response(request=request, state="accepted"))

    [entry] = list_inbox()

    assert entry["place_count"] == 13
    assert [response["unread_count"] for response in entry["responses"]] == [1] + [0] * 5


def test_a_card_counts_the_unread_messages_of_unlisted_responses(list_inbox, create_response):
    request = StayRequestFactory()
    for _ in range(7):
        send_as_traveller(create_response(request=request, state="accepted"))

    assert list_inbox()[0]["unread_count"] == 7


def test_the_place_filter_counts_only_that_places_messages(list_inbox, create_response):
    response = create_response(state="accepted")
    send_as_traveller(response)
    send_as_traveller(create_response(request=response.request, state="accepted"))

    assert list_inbox(place_id=response.place_id)[0]["unread_count"] == 1


def test_gives_a_rounded_distance(list_inbox, create_response):
    create_response(request__lat=LISBON["lat"] + 0.012)

    assert list_inbox()[0]["responses"][0]["distance_km"] == 1.5


@pytest.mark.parametrize("path", ["/inbox", "/inbox/{id}", "/inbox/{id}/responses"])
def test_never_gives_the_pin_or_the_travellers_contacts(host_client, create_response, path):
    traveller = UserFactory(email="maya@example.com", phone="+351912345678")
    response = create_response(request__traveller=traveller, request__lat=38.72345)

    text = host_client.get(path.format(id=response.request_id)).content.decode()

    assert str(response.id) in text
    assert [value for value in ["38.72345", "maya@", "912345678"] if value in text] == []


@pytest.mark.parametrize(
    ("status", "expected"), [("new", [1000, 3000]), ("answered", [2000, 3000])]
)
def test_filters_by_status(list_budgets, create_response, status, expected):
    create_response(request__budget_minor=1000)
    create_response(request__budget_minor=2000, state="passed")
    partly_answered = create_response(request__budget_minor=3000).request
    create_response(request=partly_answered, state="accepted")
    create_response(request__budget_minor=4000, state="withdrawn", responded_at=None)

    assert sorted(list_budgets(status=status)) == expected


def test_filters_by_place(list_inbox, create_response):
    response = create_response(place__name="Garden Studio")
    create_response(request=response.request)
    create_response()

    [entry] = list_inbox(place_id=response.place_id)

    assert [item["place"]["name"] for item in entry["responses"]] == ["Garden Studio"]


@pytest.mark.parametrize(("state", "expected"), [("pending", (1, 1, 0)), ("accepted", (1, 0, 1))])
def test_the_place_filter_counts_only_that_place(list_inbox, create_response, state, expected):
    response = create_response(state=state)
    for other_state in ["pending", "accepted"]:
        create_response(request=response.request, state=other_state)

    [entry] = list_inbox(place_id=response.place_id)

    assert (entry["place_count"], entry["pending_count"], entry["offer_count"]) == expected


@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        ("newest", [6000, 9000, 7000]),
        ("budget", [9000, 7000, 6000]),
        ("check_in", [7000, 6000, 9000]),
    ],
)
def test_sorts_by_the_chosen_key(list_budgets, create_response, clock, sort, expected):
    for budget_minor, day in [(7000, 1), (9000, 20), (6000, 10)]:
        create_response(request__budget_minor=budget_minor, request__check_in=date(2027, 7, day))
        clock.shift(timedelta(minutes=1))

    assert list_budgets(sort=sort) == expected


def test_sorts_budgets_in_other_currencies_after_the_hosts_own(list_budgets, create_response):
    create_response(request__budget_minor=900_000, request__currency="CZK")
    create_response(request__budget_minor=8500)

    assert list_budgets(sort="budget") == [8500, 900_000]


@pytest.mark.parametrize("sort", ["newest", "budget", "check_in"])
def test_paging_through_ties_returns_each_request_once(host_client, host, traveller, sort):
    PlaceResponseFactory.create_batch(
        15, place=PlaceFactory(host=host), request__traveller=traveller
    )

    first_page = host_client.get("/inbox", {"sort": sort}).json()
    last_page = host_client.get("/inbox", {"sort": sort, "cursor": first_page["next"]}).json()

    request_ids = [entry["request_id"] for entry in first_page["results"] + last_page["results"]]
    assert (len(request_ids), len(set(request_ids)), last_page["next"]) == (15, 15, None)


def test_an_unstored_expiry_removes_the_request(list_inbox, create_response, clock):
    clock.move_to(create_response().request.expires_at)

    assert list_inbox() == []


def test_the_new_count_has_each_waiting_request_once(create_response, host):
    create_response(request=create_response().request)
    create_response(state="accepted")

    assert count_new_requests(host) == 1


def test_the_new_count_drops_when_a_request_expires_unread(create_response, host, clock):
    clock.move_to(create_response().request.expires_at)

    assert count_new_requests(host) == 0


def test_a_closed_request_leaves_the_list_but_still_opens(host_client, list_inbox, create_response):
    request = create_response().request
    cancel_request(traveller=request.traveller, request_id=request.id)

    entry = host_client.get(f"/inbox/{request.id}").json()

    assert list_inbox() == []
    assert entry["responses"][0]["close_reason"] == "request_cancelled"


@pytest.mark.parametrize("suffix", ["", "/responses", "/pending-responses"])
def test_a_request_that_reached_other_hosts_answers_404(host_client, suffix):
    assert host_client.get(f"/inbox/{PlaceResponseFactory().request_id}{suffix}").status_code == 404


def test_lists_pending_responses_first_then_by_name(host_client, create_response):
    request = StayRequestFactory()
    for name, state in [("A", "passed"), ("B", "accepted"), ("D", "pending"), ("C", "pending")]:
        create_response(request=request, place__name=name, state=state)

    results = host_client.get(f"/inbox/{request.id}/responses").json()["results"]

    assert [response["place"]["name"] for response in results] == ["C", "D", "B", "A"]


def test_gives_the_places_last_counter_in_the_requests_currency(host_client, host, clock):
    place = PlaceFactory(host=host)
    for counter_minor, currency in [(9000, "EUR"), (9500, "EUR"), (12_000, "USD")]:
        PlaceResponseFactory(
            place=place, state="countered", counter_minor=counter_minor, request__currency=currency
        )
        clock.shift(timedelta(minutes=1))
    request_id = PlaceResponseFactory(place=place).request_id

    [response] = host_client.get(f"/inbox/{request_id}/responses").json()["results"]

    assert response["last_counter_minor"] == 9500


def test_lists_every_pending_response_in_one_reply(host_client, create_response):
    request = create_response(state="accepted").request
    pending_ids = {str(create_response(request=request).id) for _ in range(21)}

    rows = host_client.get(f"/inbox/{request.id}/pending-responses").json()

    assert {row["id"] for row in rows} == pending_ids


def test_a_pending_response_has_its_places_name_and_last_counter(host_client, create_response):
    place = create_response(place__name="Loft", state="countered", counter_minor=9000).place
    response = PlaceResponseFactory(place=place)

    rows = host_client.get(f"/inbox/{response.request_id}/pending-responses").json()

    assert rows == [
        {
            "id": str(response.id),
            "place_name": "Loft",
            "place_currency": "EUR",
            "last_counter_minor": 9000,
        }
    ]


def test_an_unstored_expiry_leaves_no_pending_response(host_client, create_response, clock):
    request = create_response().request
    clock.move_to(request.expires_at)

    assert host_client.get(f"/inbox/{request.id}/pending-responses").json() == []


def test_lists_the_hosts_places_for_the_filter(host_client, host):
    PlaceFactory(host=host, name="Loft")
    PlaceFactory(host=host, name="Attic", active=False)
    PlaceFactory(host=host, name="Deleted", active=False, deleted_at=host.created_at)
    PlaceFactory(name="Another host's")

    assert [place["name"] for place in host_client.get("/inbox/places").json()] == ["Attic", "Loft"]


@pytest.mark.parametrize("row_count", [1, 6])
def test_the_list_takes_four_queries(list_inbox, host, django_assert_num_queries, row_count):
    places = PlaceFactory.create_batch(row_count, host=host)
    for request in StayRequestFactory.create_batch(row_count):
        for place in places:
            PlaceResponseFactory(request=request, place=place)

    with django_assert_num_queries(4):
        list_inbox()


def test_the_response_list_takes_two_queries(host_client, host, django_assert_num_queries):
    request = StayRequestFactory()
    PlaceResponseFactory.create_batch(6, request=request, place__host=host)

    with django_assert_num_queries(2):
        host_client.get(f"/inbox/{request.id}/responses")
