from argparse import ArgumentParser
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database named by DATABASE_URL if it is missing, then migrate it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        database = settings.DATABASES["default"]
        name = sql.Identifier(database["NAME"])
        parameters = {**connection.get_connection_params(), "dbname": "postgres"}
        try:
            server = psycopg.connect(**parameters, autocommit=True, connect_timeout=5)
        except psycopg.OperationalError as error:
            raise CommandError(
                f"Cannot connect to PostgreSQL at {database['HOST']}:{database['PORT']} as "
                f"{database['USER']}; start it or set DATABASE_URL ({str(error).splitlines()[0]})"
            ) from error
        with server:
            if reset:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if server.execute(query, [database["NAME"]]).fetchone() is None:
                server.execute(sql.SQL("CREATE DATABASE {}").format(name))
        call_command("migrate", verbosity=0)
