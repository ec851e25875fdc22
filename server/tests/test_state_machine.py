from contextlib import suppress
from datetime import UTC, datetime, timedelta

import pytest
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from rest_framework.exceptions import APIException

from staycall.bookings.services import complete_due_bookings
from staycall.stay_requests.services.closing import expire_due_requests
from tests import operations
from tests.invariants import assert_invariants


class MarketplaceMachine(RuleBasedStateMachine):
    """Each run works in a savepoint that is rolled back."""

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.clock.move_to(datetime(2027, 6, 1, 12, tzinfo=UTC))
        self.savepoint_id = transaction.savepoint()
        operations.create_places()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    # Rows have random ids, so choices come from a seeded generator and not from Hypothesis itself.
    @rule(
        steps=st.lists(st.sampled_from(operations.OPERATIONS), min_size=2, max_size=6),
        generator=st.randoms(use_true_random=True),
    )
    def run_operations(self, steps, generator):
        for operation in steps:
            with suppress(APIException):
                operation(generator.choice)

    @rule(hours=st.integers(6, 48), is_scheduler_running=st.booleans())
    def advance_time(self, hours, is_scheduler_running):
        self.clock.shift(timedelta(hours=hours))
        if is_scheduler_running:
            expire_due_requests()
            complete_due_bookings()

    @invariant()
    def verify_database(self):
        assert_invariants()


@pytest.mark.django_db
def test_any_sequence_of_operations_keeps_the_invariants(clock):
    run_state_machine_as_test(
        lambda: MarketplaceMachine(clock),
        settings=settings(
            max_examples=20,
            stateful_step_count=20,
            deadline=None,
            derandomize=True,
            suppress_health_check=list(HealthCheck),
        ),
    )
