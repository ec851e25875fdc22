import json
from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from dev.server.scenarios import create_past_stay, write_review
from dev.server.seed.catalog import GUEST_REVIEWS, PLACE_REVIEWS
from staycall.accounts.models import User
from staycall.places.models import Place


class Command(BaseCommand):
    help = "Book a three-night stay in the past, and print its ids as JSON."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--traveller", required=True, metavar="EMAIL")
        parser.add_argument("--place", required=True, metavar="ID")
        parser.add_argument(
            "--days-since-check-out", type=int, required=True, help="Negative for a current stay."
        )
        parser.add_argument("--traveller-review", type=int, metavar="STARS")
        parser.add_argument("--host-review", type=int, metavar="STARS")

    def handle(self, *args: Any, **options: Any) -> None:
        booking = create_past_stay(
            Place.objects.get(id=options["place"]),
            traveller=User.objects.get(email=options["traveller"]),
            days_since_check_out=options["days_since_check_out"],
        )
        if stars := options["traveller_review"]:
            write_review(booking, author=booking.traveller, stars=stars, body=PLACE_REVIEWS[0][1])
        if stars := options["host_review"]:
            write_review(booking, author=booking.host, stars=stars, body=GUEST_REVIEWS[0][1])
        ids = {
            "booking_id": booking.id,
            "request_id": booking.request_id,
            "response_id": booking.response_id,
        }
        self.stdout.write(json.dumps(ids, default=str))
