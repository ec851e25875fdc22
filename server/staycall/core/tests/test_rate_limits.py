from datetime import timedelta

import pytest

from staycall.core.errors import LimitExceededError
from staycall.core.models import RateLimitCounter
from staycall.core.rate_limits import RateLimit
from staycall.core.tasks import delete_expired_rate_limit_counters
from staycall.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = RateLimit(code="test_limit", max_count=3, window=timedelta(minutes=1), message="Too many.")


def count_allowed_calls(subject):
    for allowed_count in range(10):
        try:
            LIMIT.consume(subject)
        except LimitExceededError:
            return allowed_count
    return 10


def test_allows_max_count_calls():
    assert count_allowed_calls("a") == 3


def test_subjects_are_counted_apart():
    count_allowed_calls("a")

    assert count_allowed_calls("b") == 3


def test_a_new_window_starts_from_zero(clock):
    count_allowed_calls("a")
    clock.shift(timedelta(minutes=1))

    assert count_allowed_calls("a") == 3


def test_a_refund_allows_one_more_call():
    count_allowed_calls("a")

    LIMIT.refund("a")

    assert count_allowed_calls("a") == 1


def test_the_error_says_how_long_to_wait(clock):
    count_allowed_calls("a")
    clock.shift(timedelta(seconds=20))

    with pytest.raises(LimitExceededError) as error:
        LIMIT.consume("a")

    assert error.value.wait == 40


@pytest.mark.django_db(transaction=True)
def test_concurrent_calls_do_not_exceed_the_limit():
    results = run_concurrently(*[lambda: LIMIT.consume("a")] * 8)

    assert results.count(None) == 3


def test_the_periodic_task_deletes_only_expired_counters(clock):
    LIMIT.consume("expired")
    clock.shift(timedelta(minutes=1))
    LIMIT.consume("current")

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.count() == 1
