from typing import Any

from django.core.management import BaseCommand
from django.db import transaction
from django.test import override_settings
from knox.crypto import hash_token
from knox.models import AuthToken
from knox.settings import CONSTANTS

from dev.server import logins
from dev.server.seed import activity, history
from dev.server.seed.population import create_population
from staycall.accounts.models import User
from staycall.bookings.services import complete_due_bookings
from staycall.notification_delivery.tasks import deliver_event
from staycall.outbox.models import OutboxEvent
from staycall.stay_requests.services.closing import expire_due_requests


class Command(BaseCommand):
    help = "Fill the database with a fictional Lisbon and Porto, once, and print the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.filter(email=logins.TRAVELLER_EMAIL).exists():
            self.stdout.write("Seeding the database...")
            with override_settings(EMAIL_BACKEND="django.core.mail.backends.dummy.EmailBackend"):
                _seed_database()
        self.stdout.write(
            f"Traveller         {logins.TRAVELLER_EMAIL}\n"
            f"Host              {logins.HOST_EMAIL}\n"
            f"Staff (/admin/)   {logins.STAFF_EMAIL}\n"
            f"Password          {logins.PASSWORD}\n"
            f"Bearer token      {logins.FIXED_TOKEN}"
        )


@transaction.atomic
def _seed_database() -> None:
    population = create_population()
    AuthToken(
        user=population.traveller,
        digest=hash_token(logins.FIXED_TOKEN),
        token_key=logins.FIXED_TOKEN[: CONSTANTS.TOKEN_KEY_LENGTH],
    ).save()

    history.create_reviewed_stays(population)
    complete_due_bookings()
    history.create_recent_stays(population)
    # Notifications about the past would bury the current ones.
    OutboxEvent.objects.all().delete()
    complete_due_bookings()
    expire_due_requests()

    for create_activity in [
        activity.create_traveller_bookings,
        activity.create_host_inbox,
        activity.create_traveller_offers,
    ]:
        create_activity(population)
        for event in OutboxEvent.objects.filter(delivered_at=None).order_by("id"):
            deliver_event(event.id)
