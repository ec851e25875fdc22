import pytest

from staycall.core.tests.api import get_error


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ('{"note": "' + "x" * 256 * 1024 + '"}', (413, "body_too_large", None)),
        ('{"note": "' + "x" * 3_000_000 + '"}', (413, "body_too_large", None)),
        ("[" * 100_000, (400, "parse_error", None)),
        ('{"lat": NaN}', (400, "parse_error", None)),
        ("[]", (400, "invalid", "non_field_errors")),
    ],
    ids=["oversized", "over Django's own limit", "deeply nested", "NaN", "not an object"],
)
def test_a_bad_body_gets_a_clear_error(create_client, traveller, body, expected):
    response = create_client(traveller).post("/requests", body, content_type="application/json")

    assert get_error(response) == expected


def test_a_malformed_id_gets_the_api_error_shape(create_client, traveller):
    assert get_error(create_client(traveller).get("/requests/abc")) == (404, "not_found", None)
