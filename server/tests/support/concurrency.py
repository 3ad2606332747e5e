import threading
import time
from concurrent.futures import ThreadPoolExecutor

# Only bounds a test that is already failing.
TIMEOUT_SEC = 60


def run_in_parallel(function, count):
    """Call `function(index)` from `count` threads that start together, and return the results."""
    barrier = threading.Barrier(count)

    def run_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not is_done():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SEC} s"
        time.sleep(0.02)
