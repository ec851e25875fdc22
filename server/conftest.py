from datetime import UTC, datetime

import pytest
import time_machine
from rest_framework.test import APIClient

from staycall.accounts.tests.factories import UserFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture(autouse=True)
def clock():
    """Freeze time at 2027-06-01T12:00Z. Tests advance it with `clock.move_to` and `clock.shift`."""
    with time_machine.travel(datetime(2027, 6, 1, 12, tzinfo=UTC), tick=False) as coordinates:
        yield coordinates


@pytest.fixture(autouse=True)
def _isolate_files(settings, tmp_path):
    settings.DATA_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def create_client():
    """Return a function that makes an API client signed in as the given user."""

    def create(user):
        client = APIClient()
        client.force_authenticate(user)
        return client

    return create


@pytest.fixture
def traveller(db):
    return UserFactory(display_name="Maya")


@pytest.fixture
def host(db):
    return UserFactory(display_name="Inês")


@pytest.fixture
def traveller_client(create_client, traveller):
    return create_client(traveller)


@pytest.fixture
def host_client(create_client, host):
    return create_client(host)


@pytest.fixture
def offer(traveller, host):
    """The accepted response of a place of `host` to a request by `traveller`."""
    return PlaceResponseFactory(state="accepted", request__traveller=traveller, place__host=host)


def pytest_addoption(parser):
    parser.addoption(
        "--fuzz-examples",
        type=int,
        help="Number of new Schemathesis examples per operation. By default a few seeded ones run.",
    )
