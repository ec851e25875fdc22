from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password

from staycall.accounts.tests.api import (
    EMAIL,
    PASSWORD,
    create_session_client,
    create_token_client,
    sign_in,
    sign_in_by_link,
)
from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error

NEW_PASSWORD = "another long phrase"


@pytest.fixture
def user(db):
    return UserFactory(email=EMAIL, password=make_password(PASSWORD), is_email_verified=True)


def change_password(client, **fields):
    return client.put("/me/password", {"new_password": NEW_PASSWORD, **fields})


def test_new_password_replaces_the_old_one(user):
    change_password(create_session_client(user), current_password=PASSWORD)

    assert [sign_in().status_code, sign_in(password=NEW_PASSWORD).status_code] == [401, 200]


def test_change_signs_out_the_other_devices_only(user):
    phone, tablet = create_session_client(user), create_session_client(user)

    change_password(phone, current_password=PASSWORD)

    assert [phone.get("/me").status_code, tablet.get("/me").status_code] == [200, 401]


def test_wrong_current_password_gives_a_field_error(user):
    response = change_password(create_session_client(user), current_password="wrong")

    assert get_error(response) == (400, "wrong_password", "current_password")


def test_wrong_current_passwords_count_as_failed_sign_ins(user):
    client = create_session_client(user)
    for _ in range(10):
        change_password(client, current_password="wrong")

    assert change_password(client, current_password=PASSWORD).status_code == 429


def test_first_password_needs_no_current_one(traveller):
    assert change_password(create_session_client(traveller)).status_code == 204


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 204), (60, 400)])
def test_forgotten_password_can_be_replaced_for_an_hour_after_a_link_sign_in(
    user, clock, elapsed_minutes, expected_status
):
    client = create_token_client(sign_in_by_link().json()["token"])

    clock.shift(timedelta(minutes=elapsed_minutes))

    assert change_password(client).status_code == expected_status


def test_a_session_older_than_the_link_sign_in_still_needs_the_current_password(user, clock):
    older_client = create_session_client(user)
    clock.shift(timedelta(minutes=1))

    sign_in_by_link()

    assert change_password(older_client).status_code == 400
