"""Counts requests in the memory of one worker, so a limit costs no database query."""

import math
import time
from collections import Counter
from collections.abc import Callable, Hashable

from heartwood.errors import TooManyRequestsError

WINDOW_SECONDS = 60


class RateLimiter:
    """A fixed window. It is not thread-safe: call it from the event loop only."""

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._window_end = -math.inf
        self._request_counts: Counter[Hashable] = Counter()

    def count_request(self, key: Hashable, limit: int) -> None:
        """Raise `TooManyRequestsError` if `key` has made more than `limit` in this window."""
        now = self._get_time()
        if now >= self._window_end:
            self._window_end = now + WINDOW_SECONDS
            self._request_counts.clear()
        self._request_counts[key] += 1
        if self._request_counts[key] > limit:
            raise TooManyRequestsError(limit, math.ceil(self._window_end - now))
