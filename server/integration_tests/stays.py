from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.server.production_stack.processes import wait_until
from integration_tests.clients import ApiUser
from staycall.outbox.models import OutboxEvent
from staycall.places.models import Place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import PlaceResponse


@dataclass
class Stay:
    traveller: ApiUser
    host: ApiUser
    place: Place

    @property
    def reach_body(self):
        check_in = timezone.now().date() + timedelta(days=30)
        return {
            "lat": self.place.lat,
            "lng": self.place.lng,
            "radius_km": 5,
            "check_in": str(check_in),
            "check_out": str(check_in + timedelta(days=3)),
            "adults": 2,
            "children": 0,
        }

    @property
    def request_body(self):
        return {**self.reach_body, "budget_minor": 8500, "currency": "EUR"}

    def send_request(self):
        """Return the id of the place's response, once the host has been told."""
        request_id = self.traveller.post("/requests", self.request_body)["id"]
        wait_until_delivered()
        return PlaceResponse.objects.get(request=request_id, place=self.place).id

    def create_offer(self):
        response_id = self.send_request()
        self.host.post(f"/responses/{response_id}/accept")
        wait_until_delivered()
        return response_id


def arrange_stay(create_user, **pin):
    host = create_user(display_name="Inês")
    place = PlaceFactory(host=host.user, name="Casa das Janelas", **pin)
    return Stay(create_user(display_name="Maya"), host, place)


def wait_until_delivered():
    undelivered = OutboxEvent.objects.filter(delivered_at=None)
    wait_until(lambda: not undelivered.exists(), "the outbox is empty")
