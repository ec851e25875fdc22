import pytest

from staycall.places.tests.factories import PlaceFactory


@pytest.fixture
def place(host):
    return PlaceFactory(host=host)
