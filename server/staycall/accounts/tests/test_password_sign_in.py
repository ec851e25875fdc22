from datetime import timedelta

import pytest
from django.core.management import call_command

from staycall.accounts.models import User
from staycall.accounts.tests.api import (
    EMAIL,
    PASSWORD,
    create_session_client,
    create_token_client,
    sign_in,
    sign_in_by_link,
    sign_up,
)
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def fail_sign_ins(count):
    for _ in range(count):
        sign_in(password="wrong")


def test_sign_up_returns_a_token_for_an_account_without_a_profile():
    response = sign_up()

    user = create_token_client(response.json()["token"]).get("/me").json()
    assert response.status_code == 201
    assert (user["email"], user["is_profile_complete"]) == ("maya@example.com", False)


def test_password_is_stored_as_a_bcrypt_hash():
    sign_up()

    assert User.objects.get().password.startswith("bcrypt_sha256$")


def test_address_is_trimmed_and_case_insensitive():
    sign_up(email=" Maya@Example.com ")

    assert sign_in(email="MAYA@example.COM").status_code == 200


def test_sign_up_refuses_a_registered_address():
    sign_up()

    assert get_error(sign_up(email="MAYA@example.com")) == (400, "email_taken", "email")


@pytest.mark.parametrize(
    ("password", "code"),
    [
        ("x7!kq2m", "password_too_short"),
        ("password", "password_too_common"),
        ("x" * 257, "max_length"),
        ("null\x00character", "null_characters_not_allowed"),
    ],
)
def test_sign_up_refuses_an_unusable_password(password, code):
    assert get_error(sign_up(password=password)) == (400, code, "password")


def test_password_of_more_than_72_bytes_works():
    sign_up(password="é" * 37)

    assert sign_in(password="é" * 37).status_code == 200


def test_wrong_password_gives_401():
    sign_up()

    assert get_error(sign_in(password="wrong")) == (401, "wrong_credentials", None)


def test_unknown_address_gives_the_same_401_as_a_wrong_password():
    assert get_error(sign_in()) == (401, "wrong_credentials", None)


def test_account_without_a_password_cannot_sign_in_with_one():
    sign_in_by_link()

    assert sign_in().status_code == 401


def test_eleventh_attempt_is_refused_even_with_the_right_password():
    sign_up()
    fail_sign_ins(10)

    response = sign_in()

    assert get_error(response) == (429, "too_many_failed_sign_ins", None)
    assert response.headers["Retry-After"] == "900"


def test_failures_are_forgotten_after_15_minutes(clock):
    sign_up()
    fail_sign_ins(10)

    clock.shift(timedelta(minutes=15))

    assert sign_in().status_code == 200


def test_successful_sign_in_is_not_counted():
    sign_up()
    fail_sign_ins(9)

    assert [sign_in().status_code, sign_in().status_code] == [200, 200]


def test_link_still_works_after_the_password_limit_is_reached():
    fail_sign_ins(10)

    assert sign_in_by_link().status_code == 200


def test_failures_from_one_ip_are_limited_across_addresses(settings):
    settings.FAILED_SIGN_INS_PER_IP = 2
    sign_in(email="first@example.com")
    sign_in(email="second@example.com")

    assert get_error(sign_in()) == (429, "too_many_failed_sign_ins_from_ip", None)
    assert sign_in(REMOTE_ADDR="192.0.2.7").status_code == 401


def test_sign_ups_from_one_ip_are_limited(settings):
    settings.SIGN_UPS_PER_IP = 1
    sign_up(email="first@example.com")

    assert get_error(sign_up()) == (429, "too_many_sign_ups_from_ip", None)


@pytest.mark.django_db(transaction=True)
def test_concurrent_failures_do_not_exceed_the_limit():
    fail_sign_ins(8)

    responses = run_concurrently(*[sign_in] * 4)

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429]


def test_sign_out_revokes_only_its_own_token(traveller):
    phone, tablet = create_session_client(traveller), create_session_client(traveller)

    phone.post("/auth/logout")

    assert [phone.get("/me").status_code, tablet.get("/me").status_code] == [401, 200]


def test_createsuperuser_makes_a_staff_account(monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)

    call_command("createsuperuser", email="Maya@Example.com", interactive=False, verbosity=0)

    user = User.objects.get(email=EMAIL)
    assert (user.is_staff, user.is_superuser, user.check_password(PASSWORD)) == (True, True, True)
