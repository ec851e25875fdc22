import json
from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from dev.server.scenarios import create_expired_request
from staycall.accounts.models import User
from staycall.places.models import Place


class Command(BaseCommand):
    help = "Send a request whose check-in has passed, and print its id as JSON."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--traveller", required=True, metavar="EMAIL")
        parser.add_argument("--place", required=True, metavar="ID")

    def handle(self, *args: Any, **options: Any) -> None:
        request = create_expired_request(
            Place.objects.get(id=options["place"]),
            traveller=User.objects.get(email=options["traveller"]),
        )
        self.stdout.write(json.dumps({"request_id": str(request.id)}))
