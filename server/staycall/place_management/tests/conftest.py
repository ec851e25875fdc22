import pytest

from staycall.places.tests.factories import PlaceFactory


@pytest.fixture
def place(host):
    return PlaceFactory(host=host)


@pytest.fixture
def host_client(create_client, host):
    return create_client(host)
