"""Follows one stay through the API and searches all that each side receives for private data."""

import logging
import re
from datetime import UTC, datetime

import pytest
from django.db.models import F
from django.test import TestCase

from dev.server.scheduler import run_periodic_tasks
from staycall.accounts.tests.factories import UserFactory
from staycall.core.pagination import KeysetPagination
from staycall.notifications import socket_events
from staycall.places.models import Place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import StayRequest
from tests.api.participant import Participant

AFTER_COMPLETION = datetime(2027, 7, 14, 12, tzinfo=UTC)
HOST_CONTACTS = "Call 961 872 534 or write to ines.quintela@example.org"
TRAVELLER_CONTACTS = "Call +351 934 758 162 or write to maya.lindqvist@example.org"

# A coordinate matches from its fourth decimal, about 11 m, whether rounded or not.
HOST_SECRETS = {
    "address": "Beco do Quebra-Costas",
    "arrival instructions": "blue flowerpot",
    "place latitude": r"38\.7134",
    "place longitude": r"9\.1372",
    "host phone": "961 ?872 ?534",
    "host e-mail": r"ines\.quintela",
}
TRAVELLER_SECRETS = {
    "pin latitude": r"38\.7281",
    "pin longitude": r"9\.1563",
    "traveller phone": "934 ?758 ?162",
    "traveller e-mail": r"maya\.lindqvist",
}
ALL_SECRETS = HOST_SECRETS | TRAVELLER_SECRETS

pytestmark = pytest.mark.django_db


class Stay:
    """A request with offers from two places of `host` and one of `rival`, and some chat."""

    def __init__(self):
        self.traveller = Participant(
            UserFactory(email="maya.lindqvist@example.org", phone="+351934758162")
        )
        self.host = Participant(
            UserFactory(email="ines.quintela@example.org", phone="+351961872534")
        )
        self.rival = Participant(UserFactory())
        self.participants = [self.traveller, self.host, self.rival]

    def collect_offers(self):
        self._create_places()
        request = self._send_request()
        self.offer, other_offer = request.responses.filter(host=self.host.user)
        rival_offer = request.responses.get(host=self.rival.user)
        self.host.write("post", f"/responses/{self.offer.id}/accept")
        self.host.write("post", f"/responses/{other_offer.id}/counter", {"counter_minor": 9000})
        self.rival.write("post", f"/responses/{rival_offer.id}/accept")
        self.traveller.write("post", f"/responses/{other_offer.id}/decline")
        self._exchange_contacts()

    def book(self):
        booking = self.traveller.write("post", f"/responses/{self.offer.id}/book")
        self.booking_path = f"/bookings/{booking['id']}"
        self._exchange_contacts()
        # These replies rightly hold contacts.
        self.traveller.write_replies.clear()
        self.host.write_replies.clear()

    def _create_places(self):
        PlaceFactory(host=self.rival.user)
        for place in PlaceFactory.create_batch(
            2,
            host=self.host.user,
            lat=38.713417,
            lng=-9.137236,
            approximate_lat=38.711,
            approximate_lng=-9.135,
            address="Beco do Quebra-Costas 47",
            arrival_instructions="The key is under the blue flowerpot.",
        ):
            self.host.write("patch", f"/places/{place.id}", {"description": HOST_CONTACTS})

    def _send_request(self):
        body = {"lat": 38.728143, "lng": -9.156329, "radius_km": 10, "adults": 2}
        body |= {"check_in": "2027-07-10", "check_out": "2027-07-13", "budget_minor": 8500}
        reply = self.traveller.write("post", "/requests", body | {"note": TRAVELLER_CONTACTS})
        return StayRequest.objects.get(id=reply["id"])

    def _exchange_contacts(self):
        path = f"/responses/{self.offer.id}/messages"
        self.host.write("post", path, {"body": HOST_CONTACTS})
        self.traveller.write("post", path, {"body": TRAVELLER_CONTACTS})


@pytest.fixture(autouse=True)
def _give_every_list_a_cursor(monkeypatch):
    for pagination_class in [KeysetPagination, *KeysetPagination.__subclasses__()]:
        monkeypatch.setattr(pagination_class, "page_size", 1)


@pytest.fixture(autouse=True)
def _log_as_in_production(settings, caplog):
    logging_middleware = "staycall.core.request_logging.RequestLoggingMiddleware"
    settings.MIDDLEWARE = [logging_middleware, *settings.MIDDLEWARE]
    caplog.set_level(logging.DEBUG, logger="staycall")


@pytest.fixture
def stay(monkeypatch):
    stay = Stay()

    def record_socket_event(user_ids, message):
        for participant in stay.participants:
            if participant.user.id in user_ids:
                participant.socket_events.append(message)

    monkeypatch.setattr(socket_events, "_send_to_users", record_socket_event)
    stay.collect_offers()
    return stay


def find_secrets(secrets, texts_by_source):
    """Return the sources that hold each secret, for the secrets that occur."""
    sources_by_secret = {
        name: [
            source for source, texts in texts_by_source.items() if re.search(pattern, str(texts))
        ]
        for name, pattern in secrets.items()
    }
    return {name: sources for name, sources in sources_by_secret.items() if sources}


def read_everything(participant):
    replies = {"write replies": participant.write_replies}
    return participant.read_api() | replies | participant.read_deliveries()


def find_leaks(stay):
    """Return the secrets that any participant has received of another."""
    return (
        find_secrets(HOST_SECRETS, read_everything(stay.traveller))
        | find_secrets(TRAVELLER_SECRETS, read_everything(stay.host))
        | find_secrets(ALL_SECRETS, read_everything(stay.rival))
    )


def complete_stay(clock):
    clock.move_to(AFTER_COMPLETION)
    with TestCase.captureOnCommitCallbacks(execute=True):
        run_periodic_tasks()


def test_the_scan_finds_all_but_the_pin_during_a_confirmed_booking(stay):
    stay.book()

    assert set(find_leaks(stay)) == set(ALL_SECRETS) - {"pin latitude", "pin longitude"}


def test_the_scan_finds_the_pin_in_what_its_owner_reads(stay):
    assert set(find_secrets(TRAVELLER_SECRETS, stay.traveller.read_api())) == set(TRAVELLER_SECRETS)


def test_nothing_leaks_before_booking(stay):
    assert find_leaks(stay) == {}


def test_nothing_leaks_to_a_rival_during_a_confirmed_booking(stay):
    stay.book()

    assert find_secrets(ALL_SECRETS, read_everything(stay.rival)) == {}


@pytest.mark.parametrize("role", ["traveller", "host"])
def test_nothing_leaks_after_a_cancellation(stay, role):
    stay.book()
    reason = f"{HOST_CONTACTS}. {TRAVELLER_CONTACTS}"

    getattr(stay, role).write("post", f"{stay.booking_path}/cancel", {"reason": reason})

    assert find_leaks(stay) == {}


def test_nothing_leaks_after_a_completion_that_is_not_yet_stored(stay, clock):
    stay.book()

    clock.move_to(AFTER_COMPLETION)

    assert find_leaks(stay) == {}


def test_nothing_leaks_after_completion_and_reviews(stay, clock):
    stay.book()
    complete_stay(clock)

    path = f"{stay.booking_path}/reviews"
    stay.host.write("post", path, {"stars": 5, "body": HOST_CONTACTS})
    stay.traveller.write("post", path, {"stars": 5, "body": TRAVELLER_CONTACTS})

    assert find_leaks(stay) == {}


def test_the_scan_covers_socket_events_pushes_and_mails(stay):
    stay.book()

    deliveries = [stay.traveller.read_deliveries(), stay.host.read_deliveries()]

    assert all(texts for channels in deliveries for texts in channels.values())


def test_logs_hold_no_secret(stay, caplog):
    stay.book()
    stay.host.write("post", f"{stay.booking_path}/cancel", {"reason": HOST_CONTACTS})
    stay.traveller.read_api()

    records = caplog.get_records("setup") + caplog.get_records("call")
    messages = [record.getMessage() for record in records]

    assert any(message.startswith("POST /requests 201") for message in messages)
    assert find_secrets(ALL_SECRETS, {"logs": messages}) == {}


def test_no_value_that_a_traveller_reads_is_derived_from_the_exact_position(stay):
    pages_before = stay.traveller.read_api()

    Place.objects.update(lat=F("lat") + 0.005)

    assert stay.traveller.read_api() == pages_before


def test_moving_the_pin_by_ten_metres_changes_nothing_that_a_host_reads(stay):
    pages_before = stay.host.read_api()

    StayRequest.objects.update(lat=F("lat") + 0.00009)

    assert stay.host.read_api() == pages_before


@pytest.mark.parametrize(("author", "recipient"), [("traveller", "host"), ("host", "traveller")])
def test_an_unpublished_review_shows_only_as_a_prompt_to_write(stay, clock, author, recipient):
    author, recipient = getattr(stay, author), getattr(stay, recipient)
    stay.book()
    complete_stay(clock)
    pages_before = recipient.read_api()

    author.write("post", f"{stay.booking_path}/reviews", {"stars": 1, "body": "Mouldy towels"})

    pages = recipient.read_api()
    assert {url for url in pages if pages[url] != pages_before[url]} == {
        "/badges?",
        "/notifications?",
    }
    assert find_secrets({"review": "Mouldy|stars"}, pages | recipient.read_deliveries()) == {}
