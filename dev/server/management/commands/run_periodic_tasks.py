from typing import Any

from django.core.management import BaseCommand

from dev.server.scheduler import run_periodic_tasks


class Command(BaseCommand):
    help = "Run every periodic task once."

    def handle(self, *args: Any, **options: Any) -> None:
        run_periodic_tasks()
