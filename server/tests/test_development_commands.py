import pytest
from django.core.management import call_command
from rest_framework.test import APIClient

from dev.server import logins
from dev.server.listings import ListingsError, load_listings, read_listings
from staycall.accounts.models import User
from staycall.places.models import Place

pytestmark = pytest.mark.django_db

HEADER = "host_index,lat,lng,max_guests,room_type,nightly_price\n"
ROWS = "1,38.71,-9.14,4,Private room,73.00\n1,38.72,-9.15,2,Entire home/apt,\n"


@pytest.fixture
def write_csv(tmp_path):
    def write(text):
        path = tmp_path / "listings.csv"
        path.write_bytes(text.encode())
        return path

    return write


def test_the_fixed_token_opens_a_seeded_traveller_with_a_request_in_each_state():
    call_command("seed")

    page = APIClient().get("/requests", headers={"Authorization": f"Bearer {logins.FIXED_TOKEN}"})

    states = {request["state"] for request in page.json()["results"]}
    assert states == {"open", "booked", "expired", "cancelled"}


def test_the_seed_leaves_a_seeded_database_alone():
    User.objects.create(email=logins.TRAVELLER_EMAIL)

    call_command("seed")

    assert User.objects.count() == 1


def test_listings_become_places_of_their_host(write_csv):
    load_listings(read_listings(write_csv(HEADER + ROWS)))

    assert set(Place.objects.values_list("host__email", "place_type", "max_guests")) == {
        ("listings1@staycall.example", "private_room", 4),
        ("listings1@staycall.example", "apartment", 2),
    }


def test_listings_saved_by_a_spreadsheet_read_the_same(write_csv):
    expected = read_listings(write_csv(HEADER + ROWS))
    text = "\ufeff" + (HEADER + ROWS + ",,,,,\n").replace("\n", "\r\n")

    assert read_listings(write_csv(text)) == expected


@pytest.mark.parametrize(
    ("text", "message"),
    [
        (HEADER.replace(",", ";") + ROWS, "line 1 must be a comma-separated header"),
        (HEADER + "1,north,-9.14,4,Private room,\n", "line 2: lat is 'north'"),
        (HEADER, "the file has no rows"),
    ],
)
def test_invalid_listings_name_the_cause(write_csv, text, message):
    with pytest.raises(ListingsError, match=message):
        read_listings(write_csv(text))


def test_listings_are_not_loaded_twice(write_csv):
    listings = read_listings(write_csv(HEADER + ROWS))
    load_listings(listings)

    with pytest.raises(ListingsError, match="already loaded"):
        load_listings(listings)
