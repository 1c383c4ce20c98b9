from collections.abc import Callable
from typing import TypeVar

import gevent

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound code that releases the GIL without blocking gevent's event loop.

    The function must not raise: gevent prints such an exception before passing it on.
    """
    return gevent.get_hub().threadpool.apply(function)
