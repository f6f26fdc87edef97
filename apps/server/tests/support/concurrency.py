import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(*functions):
    """Start `functions` at once, each on its own connection, and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
