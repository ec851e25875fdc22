"""These tests act through the production processes, and use the ORM only to arrange and assert.

They share one database and one stack, so each creates its own users and uses its own pin.
"""

import itertools
from urllib.parse import urlsplit

import psycopg
import pytest
from django.core.management import call_command
from django.db import connection
from psycopg import sql

from config.settings.environment import env
from dev.server.production_stack.stack import run_production_stack
from integration_tests.clients import ApiUser
from integration_tests.faults import DatabaseFaults
from integration_tests.stays import arrange_stay

REPORTED_LOG_LINE_COUNT = 10

_pin_indexes = itertools.count()


@pytest.fixture(autouse=True)
def clock():
    """Replace the frozen clock, which other processes cannot share."""


@pytest.fixture(scope="session")
def database_faults(django_db_blocker):
    """Create an empty database named after DATABASE_URL's, and point the ORM at it."""
    url = urlsplit(env.str("DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/staycall"))
    name = f"test_{url.path.removeprefix('/')}_integration"
    connection.close_pool()
    connection.settings_dict.update(NAME=name, OPTIONS={})
    with django_db_blocker.unblock():
        call_command("prepare_database", reset=True)
        with psycopg.connect(url._replace(path="/postgres").geturl(), autocommit=True) as server:
            yield DatabaseFaults(server, name, url._replace(path=f"/{name}").geturl())
            connection.close()
            server.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


@pytest.fixture(scope="session")
def shared_stack(database_faults):
    with run_production_stack(
        database_faults.url, http_server_count=2, WEB_CONCURRENCY="1", OUTBOX_RETRY_SECONDS="1"
    ) as stack:
        yield stack


@pytest.fixture
def stack(shared_stack):
    """The running stack, repaired after the previous test. A failure report shows its logs."""
    shared_stack.mail_sink.is_failing = False
    shared_stack.push_service.failure_status = None
    shared_stack.start()
    yield shared_stack
    for process in shared_stack.processes:
        last_lines = process.log_path.read_text().splitlines()[-REPORTED_LOG_LINE_COUNT:]
        print(process.log_path.name, *last_lines, sep="\n")  # noqa: T201


@pytest.fixture
def create_user(stack):
    return lambda **fields: ApiUser(stack, **fields)


@pytest.fixture
def stay(create_user):
    """A traveller, and a host with one place, 22 km from the pin of any other test."""
    return arrange_stay(create_user, lat=38 + next(_pin_indexes) * 0.2, lng=-8.0)
