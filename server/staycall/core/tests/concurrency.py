import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction
from rest_framework.exceptions import APIException

from dev.server.production_stack.processes import wait_until


def run_concurrently(*functions):
    """Start the functions together, each on its own database connection.

    Return each one's result, or the APIException that it raised. Any other exception propagates.
    """
    barrier = threading.Barrier(len(functions))

    def run(function):
        barrier.wait()
        return _run_in_thread(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def run_while_blocked_by(blocking_function, blocked_function):
    """Commit `blocking_function` only once `blocked_function` waits for one of its locks.

    Return the result of `blocked_function`, or the APIException that it raised.
    """
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            blocking_function()
            future = executor.submit(_run_in_thread, blocked_function)
            wait_until(_is_blocking_another_connection, "blocked_function waits for a lock")
        return future.result()


def _run_in_thread(function):
    try:
        return function()
    except APIException as error:
        return error
    finally:
        connection.close()


def _is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None
