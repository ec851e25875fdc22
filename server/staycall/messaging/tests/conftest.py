import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture
def pending_response(traveller, host):
    return PlaceResponseFactory(request__traveller=traveller, place__host=host)


@pytest.fixture
def booking(traveller, host):
    """A confirmed stay in Lisbon from 10 to 13 July 2027."""
    return book_stay(traveller=traveller, place=PlaceFactory(host=host))


@pytest.fixture
def post_message(create_client):
    def post(sender, response, body="Hello", *, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        url = f"/responses/{response.id}/messages"
        return create_client(sender).post(url, {"body": body}, headers=headers)

    return post


@pytest.fixture
def get_messages(create_client):
    def get(reader, response, **query):
        return create_client(reader).get(f"/responses/{response.id}/messages", query).json()

    return get


@pytest.fixture
def get_thread(create_client):
    def get(reader, response):
        return create_client(reader).get(f"/responses/{response.id}/thread").json()

    return get
