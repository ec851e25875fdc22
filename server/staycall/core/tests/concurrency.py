import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from rest_framework.exceptions import APIException


def run_concurrently(*functions):
    """Start the functions together, each on its own database connection.

    Return each one's result, or the APIException that it raised. Any other exception propagates.
    """
    barrier = threading.Barrier(len(functions))

    def run(function):
        barrier.wait()
        try:
            return function()
        except APIException as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
