from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError
from django.db import connection

from dev.server import logins
from dev.server.listings import ListingsError, get_host_email, load_listings, read_listings
from staycall.places.models import Place


class Command(BaseCommand):
    help = "Load a CSV with host_index, lat, lng, max_guests and room_type as hosts and places."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            listings = read_listings(file)
            host_count = load_listings(listings)
        except (OSError, UnicodeDecodeError, ListingsError) as error:
            raise CommandError(f"{file}: {error}") from error
        with connection.cursor() as cursor:
            cursor.execute(f"VACUUM ANALYZE {Place._meta.db_table}")
        self.stdout.write(
            f"Loaded {len(listings):,} places of {host_count:,} hosts. A host signs in as "
            f"{get_host_email(listings[0].host_index)} (by host_index) with {logins.PASSWORD}."
        )
