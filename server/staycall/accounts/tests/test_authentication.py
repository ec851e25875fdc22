from datetime import timedelta

import pytest

from staycall.accounts.models import User
from staycall.accounts.services import create_session_token


@pytest.fixture
def get_status(client, db):
    def get(token):
        return client.get("/geo/ip-city", headers={"Authorization": f"Bearer {token}"}).status_code

    return get


def test_valid_token_takes_one_query(get_status, traveller, django_assert_num_queries):
    token = create_session_token(traveller)

    with django_assert_num_queries(1):
        assert get_status(token) == 200


@pytest.mark.parametrize("token", ["unknown", "ÿþ"])
def test_unknown_token_is_refused(get_status, token):
    assert get_status(token) == 401


def test_token_expires_after_90_days_without_use(get_status, clock, traveller):
    token = create_session_token(traveller)
    clock.shift(timedelta(days=90))

    assert get_status(token) == 401


def test_using_a_token_extends_it(get_status, clock, traveller):
    token = create_session_token(traveller)
    clock.shift(timedelta(days=89))
    get_status(token)
    clock.shift(timedelta(days=89))

    assert get_status(token) == 200


def test_token_of_an_inactive_user_is_refused(get_status, traveller):
    token = create_session_token(traveller)
    User.objects.filter(id=traveller.id).update(is_active=False)

    assert get_status(token) == 401
