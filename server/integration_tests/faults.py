from contextlib import contextmanager
from dataclasses import dataclass

import psycopg
from django.db import connection
from psycopg import sql

from dev.server.production_stack.processes import wait_until


@dataclass
class DatabaseFaults:
    """Faults in the test database alone. `server` is connected to another database."""

    server: psycopg.Connection
    name: str
    url: str

    @contextmanager
    def lock_table(self, model, mode):
        """Hold a table lock, which stops another process at a known statement."""
        table = sql.Identifier(model._meta.db_table)
        with psycopg.connect(self.url) as holder:
            holder.execute(sql.SQL("LOCK TABLE {} IN {} MODE").format(table, sql.SQL(mode)))
            yield

    def wait_until_blocked(self, statement_prefix, session_count=1):
        query = """
            SELECT 1 FROM pg_stat_activity
            WHERE datname = %s AND wait_event = 'relation' AND starts_with(query, %s)
        """
        parameters = [self.name, statement_prefix]
        wait_until(
            lambda: self.server.execute(query, parameters).rowcount >= session_count,
            f"{statement_prefix} waits for the lock",
        )

    @contextmanager
    def refuse_connections(self):
        """End every connection and refuse new ones, as a stopped PostgreSQL does."""
        connection.close()
        self._allow_connections(False)
        self.server.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [self.name],
        )
        try:
            yield
        finally:
            self._allow_connections(True)

    def _allow_connections(self, is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        self.server.execute(statement.format(sql.Identifier(self.name), sql.Literal(is_allowed)))
