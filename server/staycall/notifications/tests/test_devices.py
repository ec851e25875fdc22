from datetime import timedelta

import pytest

from staycall.accounts.tests.api import create_session_client
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_while_blocked_by
from staycall.moderation.services.suspension import suspend_user
from staycall.notifications.selectors import filter_signed_in_devices

PHONE = {"token": "ExponentPushToken[phone]", "platform": "ios"}
TABLET = {"token": "ExponentPushToken[tablet]", "platform": "android"}


def list_devices():
    return sorted(filter_signed_in_devices().values_list("token", "user__display_name"))


def test_registering_twice_stores_one_device(host):
    client = create_session_client(host)

    statuses = [client.post("/devices", PHONE).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_devices() == [("ExponentPushToken[phone]", "Inês")]


def test_token_moves_to_the_account_that_signs_in(host, traveller):
    create_session_client(host).post("/devices", PHONE)

    create_session_client(traveller).post("/devices", PHONE)

    assert list_devices() == [("ExponentPushToken[phone]", "Maya")]


def test_new_token_of_a_session_replaces_its_previous_one(host):
    client = create_session_client(host)
    client.post("/devices", PHONE)

    client.post("/devices", TABLET)

    assert list_devices() == [("ExponentPushToken[tablet]", "Inês")]


def test_sign_out_removes_only_the_device_of_that_session(host):
    phone_client = create_session_client(host)
    phone_client.post("/devices", PHONE)
    create_session_client(host).post("/devices", TABLET)

    phone_client.post("/auth/logout")

    assert list_devices() == [("ExponentPushToken[tablet]", "Inês")]


@pytest.mark.django_db(transaction=True)
def test_sign_out_removes_a_device_that_is_being_registered(host):
    client = create_session_client(host)

    run_while_blocked_by(
        lambda: client.post("/devices", PHONE), lambda: client.post("/auth/logout")
    )

    assert (client.get("/me").status_code, list_devices()) == (401, [])


@pytest.mark.django_db(transaction=True)
def test_suspension_removes_a_device_that_is_being_registered(host):
    client = create_session_client(host)

    run_while_blocked_by(
        lambda: client.post("/devices", PHONE), lambda: suspend_user(user_id=host.id)
    )

    assert (client.get("/me").status_code, list_devices()) == (401, [])


def test_suspension_removes_the_devices(host):
    create_session_client(host).post("/devices", PHONE)

    suspend_user(user_id=host.id)

    assert list_devices() == []


def test_device_of_an_expired_session_is_not_used(host, clock):
    create_session_client(host).post("/devices", PHONE)

    clock.shift(timedelta(days=90))

    assert list_devices() == []


def test_unknown_platform_is_a_field_error(host):
    response = create_session_client(host).post("/devices", {**PHONE, "platform": "web"})

    assert get_error(response) == (400, "invalid_choice", "platform")
