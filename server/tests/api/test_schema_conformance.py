"""Schemathesis generates valid and invalid input for each operation, sent in process.

By default the examples are few and always the same. `--fuzz-examples=N` draws N new ones for
each operation; `--hypothesis-seed` repeats such a run.
"""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.calls import roll_back_afterwards
from tests.api.schema import OPERATIONS, SCHEMA_PATH

SEEDED_EXAMPLE_COUNT = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema():
    schema = schemathesis.openapi.from_path(SCHEMA_PATH)
    schema.app = get_wsgi_application()
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(autouse=True)
def _keep_database_connection():
    """Keep the test's transaction open across requests, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def fuzz_settings(pytestconfig):
    example_count = pytestconfig.getoption("fuzz_examples")
    return settings(
        max_examples=example_count or SEEDED_EXAMPLE_COUNT,
        derandomize=example_count is None,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )


def build_case(operation, call):
    path_parameters = {name: str(value) for name, value in call.path_parameters.items()}
    body = {} if call.body is None else {"body": call.body, "media_type": call.media_type}
    return operation.Case(path_parameters=path_parameters, query=call.query, **body)


@st.composite
def generate_cases(draw, operation, valid_case):
    """Draw a case for real ids. Most wholly random bodies end at validation, so some are mixed."""
    mode = draw(st.sampled_from(GenerationMode))
    case = draw(operation.as_strategy(mode, path_parameters=valid_case.path_parameters))
    if isinstance(valid_case.body, dict) and isinstance(case.body, dict) and draw(st.booleans()):
        kept_fields = {name: value for name, value in case.body.items() if draw(st.booleans())}
        case.body = valid_case.body | kept_fields
    return case


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_every_reply_conforms_to_the_schema(
    api_schema, marketplace, valid_calls, fuzz_settings, operation_id
):
    operation = api_schema.find_operation_by_id(operation_id)
    valid_call = valid_calls[operation_id]
    valid_case = build_case(operation, valid_call)

    @fuzz_settings
    @given(case=generate_cases(operation, valid_case), actor=st.just(valid_call.actor))
    @example(case=valid_case, actor="traveller")
    @example(case=valid_case, actor="host")
    @example(case=valid_case, actor="anonymous")
    def send_and_validate(case, actor):
        with roll_back_afterwards():
            response = case.call(headers=marketplace.get_headers(actor))
        case.validate_response(response, checks=CHECKS)

    send_and_validate()
