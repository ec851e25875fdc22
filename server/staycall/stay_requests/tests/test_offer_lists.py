import pytest

from staycall.places.models import Place
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.services.sort_keys import SORT_KEYS
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory


@pytest.fixture
def stay_request(traveller):
    return StayRequestFactory(traveller=traveller)


@pytest.fixture
def get_page(create_client, traveller, stay_request):
    client = create_client(traveller)
    return lambda **query: client.get(f"/requests/{stay_request.id}/responses", query).json()


@pytest.fixture
def list_names(get_page):
    return lambda **query: [offer["place"]["name"] for offer in get_page(**query)["results"]]


@pytest.fixture
def create_offer(stay_request):
    def create(name, state="accepted", **fields):
        return PlaceResponseFactory(request=stay_request, state=state, place__name=name, **fields)

    return create


def test_a_silent_pending_place_is_not_listed(list_names, create_offer):
    create_offer("Silent", "pending")

    assert list_names() == []


def test_a_silent_pending_place_cannot_be_opened(create_client, traveller, create_offer):
    response = create_offer("Silent", "pending")

    assert create_client(traveller).get(f"/responses/{response.id}").status_code == 404


@pytest.mark.parametrize(
    ("group", "expected"),
    [("offers", "Offer"), ("questions", "Question"), ("passed", "Pass"), ("closed", "Gone")],
)
def test_filters_by_group(list_names, create_offer, group, expected):
    create_offer("Offer")
    create_offer("Question", "pending", has_thread=True)
    create_offer("Pass", "passed")
    create_offer("Gone", "withdrawn")

    assert list_names(group=group) == [expected]


def test_filters_by_place_type(list_names, create_offer):
    create_offer("Flat")
    create_offer("Hut", place__place_type="cabin")

    assert list_names(place_type="cabin") == ["Hut"]


def test_sorts_by_price(list_names, create_offer):
    create_offer("Above", "countered", counter_minor=9900)
    create_offer("Budget")
    create_offer("Below", "countered", counter_minor=7800)

    assert list_names(sort="price") == ["Below", "Budget", "Above"]


def test_sorts_by_rating_with_unrated_places_last(list_names, create_offer):
    create_offer("Unrated")
    create_offer("Good", place__rating_avg=4.5, place__rating_count=9)
    create_offer("Best", place__rating_avg=4.9, place__rating_count=2)

    assert list_names(sort="rating") == ["Best", "Good", "Unrated"]


def test_sorts_by_the_approximate_position_and_not_the_exact_one(list_names, create_offer):
    lat = LISBON["lat"]
    create_offer("Looks far", place__lat=lat + 0.010, place__approximate_lat=lat + 0.014)
    create_offer("Looks near", place__lat=lat + 0.012, place__approximate_lat=lat + 0.008)

    assert list_names(sort="distance") == ["Looks near", "Looks far"]


def test_each_side_gets_its_own_rounded_distance(create_client, traveller, create_offer):
    lat = LISBON["lat"]
    offer = create_offer("Flat", place__lat=lat + 0.018, place__approximate_lat=lat + 0.022)

    distances = [
        create_client(user).get(f"/responses/{offer.id}").json()["distance_km"]
        for user in [traveller, offer.host]
    ]

    assert distances == [2.5, 2.0]


@pytest.mark.parametrize("offer_count", [1, 15])
def test_query_count_does_not_grow_with_the_offers(
    get_page, create_offer, offer_count, django_assert_num_queries
):
    for _ in range(offer_count):
        create_offer("Flat")

    with django_assert_num_queries(3):
        get_page()


@pytest.mark.parametrize(
    ("sort", "offer_count"), [("price", 2000), ("distance", 50), ("rating", 50)]
)
def test_paging_through_ties_returns_each_offer_once(
    get_page, stay_request, host, sort, offer_count
):
    places = Place.objects.bulk_create(PlaceFactory.build_batch(offer_count, host=host))
    PlaceResponse.objects.bulk_create(
        PlaceResponseFactory.build(request=stay_request, place=place, state="accepted")
        for place in places
    )
    PlaceResponse.objects.update(**SORT_KEYS)

    page = get_page(sort=sort)
    ids = [offer["id"] for offer in page["results"]]
    while page["next"]:
        page = get_page(sort=sort, cursor=page["next"])
        ids += [offer["id"] for offer in page["results"]]

    assert (len(ids), len(set(ids))) == (offer_count, offer_count)


def test_an_invalid_cursor_gets_a_field_error(get_page):
    assert get_page(cursor="abc")["errors"][0]["code"] == "invalid_cursor"
