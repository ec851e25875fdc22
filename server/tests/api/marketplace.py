"""One record of every kind that the API addresses, and a user in each relation to them."""

from datetime import date, timedelta

import time_machine
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from staycall.accounts.models import UserBlock
from staycall.accounts.services import create_session_token
from staycall.accounts.sign_in_codes import issue_sign_in_secrets
from staycall.accounts.tests.api import PASSWORD
from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.services import create_booking
from staycall.messaging.tests.factories import send_as_host
from staycall.moderation.services.suspension import suspend_user
from staycall.notifications.tests.factories import NotificationFactory
from staycall.place_management.services.photos import add_photo
from staycall.place_management.tests.factories import build_image_file
from staycall.places.models import CalendarFeed
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory

ACTORS = ("anonymous", "stranger", "traveller", "host", "rival", "suspended")


class Marketplace:
    """The records are between `traveller` and `host`. Every request also reached `rival`."""

    def __init__(self):
        self._create_users()
        self._create_places()
        self._create_open_request()
        self.booking = self._book_stay(check_in=date(2027, 8, 10))
        with time_machine.travel(timezone.now() - timedelta(days=30), tick=False):
            self.past_booking = self._book_stay(check_in=date(2027, 5, 25))

    def _create_users(self):
        users = {actor: UserFactory(password=make_password(PASSWORD)) for actor in ACTORS[1:]}
        self.tokens = {actor: create_session_token(user) for actor, user in users.items()}
        self.traveller, self.host = users["traveller"], users["host"]
        self.rival = users["rival"]
        suspend_user(user_id=users["suspended"].id)
        self.block = UserBlock.objects.create(blocker=self.traveller, blocked=UserFactory())
        self.link_token = issue_sign_in_secrets("newcomer@example.com").token

    def _create_places(self):
        self.place, self.booked_place = PlaceFactory.create_batch(2, host=self.host)
        self.rival_place = PlaceFactory(host=self.rival)
        self.photo = add_photo(host=self.host, place_id=self.place.id, file=build_image_file())
        self.feed = CalendarFeed.objects.create(place=self.place, url="https://feed.example/a.ics")

    def _create_open_request(self):
        self.request = StayRequestFactory(traveller=self.traveller)
        self.offer = PlaceResponseFactory(request=self.request, place=self.place, state="accepted")
        self.pending_response = PlaceResponseFactory(request=self.request, place=self.booked_place)
        PlaceResponseFactory(request=self.request, place=self.rival_place, state="accepted")
        self.message = send_as_host(self.offer)
        self.notification = NotificationFactory(recipient=self.host, request_id=self.request.id)

    def _book_stay(self, check_in):
        request = StayRequestFactory(traveller=self.traveller, check_in=check_in)
        offer = PlaceResponseFactory(request=request, place=self.booked_place, state="accepted")
        PlaceResponseFactory(request=request, place=self.rival_place, state="accepted")
        return create_booking(traveller=self.traveller, response_id=offer.id)

    def get_headers(self, actor):
        return {} if actor == "anonymous" else {"Authorization": f"Bearer {self.tokens[actor]}"}
