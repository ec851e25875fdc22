from datetime import timedelta
from unittest.mock import Mock

import pytest
from knox.models import AuthToken
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from staycall.accounts.models import SignInCode, User
from staycall.accounts.services import create_session_token
from staycall.accounts.tasks import delete_expired_credentials, send_sign_in_mail
from staycall.accounts.tests.api import (
    EMAIL,
    create_token_client,
    read_code,
    read_link,
    read_link_token,
    request_mail,
    sign_in,
    sign_in_by_link,
    sign_up,
    verify_mail,
)
from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def submit_wrong_codes(count):
    for _ in range(count):
        verify_mail(email=EMAIL, code="wrong")


def test_known_and_unknown_addresses_get_the_same_answer(traveller, mailoutbox):
    responses = [request_mail(traveller.email), request_mail("new@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2
    assert [message.to for message in mailoutbox] == [[traveller.email], ["new@example.com"]]


def test_link_signs_in_a_new_address_without_a_profile():
    session = sign_in_by_link().json()

    user = create_token_client(session["token"]).get("/me").json()
    assert (user["email"], user["is_profile_complete"]) == ("maya@example.com", False)
    assert session["was_password_revoked"] is False


def test_code_signs_in():
    request_mail()

    assert verify_mail(email="Maya@example.com", code=read_code()).status_code == 200


def test_code_does_not_sign_in_another_address():
    request_mail()

    assert verify_mail(email="other@example.com", code=read_code()).status_code == 401


def test_link_survives_a_mail_scanner_and_then_works_once(client):
    request_mail()
    scans = [client.get(read_link()), client.get(read_link())]

    first_use = verify_mail(token=read_link_token())
    second_use = verify_mail(token=read_link_token())

    assert [scan.status_code for scan in scans] == [200, 200]
    assert first_use.status_code == 200
    assert get_error(second_use) == (401, "link_expired", None)


def test_link_page_opens_the_app(client, settings):
    settings.APP_LINK_PREFIX = "staycall://"

    assert 'href="staycall://magic-link"' in client.get("/open/magic-link").text


def test_using_the_link_ends_the_code():
    sign_in_by_link()

    assert get_error(verify_mail(email=EMAIL, code=read_code())) == (401, "code_expired", None)


def test_new_mail_ends_the_earlier_link():
    request_mail()
    earlier_token = read_link_token()

    request_mail()

    assert verify_mail(token=earlier_token).status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_link_lasts_15_minutes(clock, elapsed_seconds, expected_status):
    request_mail()

    clock.shift(timedelta(seconds=elapsed_seconds))

    assert verify_mail(token=read_link_token()).status_code == expected_status


def test_code_expires_after_15_minutes(clock):
    request_mail()

    clock.shift(timedelta(minutes=15))

    assert get_error(verify_mail(email=EMAIL, code=read_code())) == (401, "code_expired", None)


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(wrong_count, expected_status):
    request_mail()

    submit_wrong_codes(wrong_count)

    assert verify_mail(email=EMAIL, code=read_code()).status_code == expected_status


def test_wrong_codes_leave_the_link_usable():
    request_mail()

    submit_wrong_codes(5)

    assert verify_mail(token=read_link_token()).status_code == 200


def test_token_and_code_are_not_stored():
    request_mail()

    stored_values = SignInCode.objects.values_list().get()
    assert {read_link_token(), read_code()}.isdisjoint(stored_values)


@pytest.mark.parametrize("proof", [{}, {"email": EMAIL}, {"token": "a", "code": "123456"}])
def test_verification_needs_a_token_or_an_address_with_a_code(proof):
    assert verify_mail(**proof).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_link_opened_twice_at_once_signs_in_once():
    request_mail()

    responses = run_concurrently(*[lambda: verify_mail(token=read_link_token())] * 2)

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_sixth_mail_to_an_address_is_refused():
    for _ in range(5):
        request_mail()

    assert get_error(request_mail()) == (429, "too_many_sign_in_mails", None)


def test_mails_from_one_ip_are_limited_across_addresses(settings):
    settings.SIGN_IN_MAILS_PER_IP = 1
    request_mail("first@example.com")

    assert get_error(request_mail()) == (429, "too_many_sign_in_mails_from_ip", None)


def test_broker_outage_gives_503(monkeypatch):
    monkeypatch.setattr(send_sign_in_mail, "delay", Mock(side_effect=OperationalError))
    client = APIClient(raise_request_exception=False)

    assert client.post("/auth/magic", {"email": EMAIL}).status_code == 503


def test_first_link_sign_in_revokes_the_password_and_tokens_of_an_unverified_address():
    earlier_client = create_token_client(sign_up().json()["token"])

    session = sign_in_by_link().json()

    assert session["was_password_revoked"] is True
    assert [earlier_client.get("/me").status_code, sign_in().status_code] == [401, 401]


def test_later_link_sign_in_keeps_other_sessions():
    earlier_client = create_token_client(sign_in_by_link().json()["token"])

    session = sign_in_by_link().json()

    assert session["was_password_revoked"] is False
    assert earlier_client.get("/me").status_code == 200


def test_suspended_account_cannot_sign_in_by_link():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error(sign_in_by_link()) == (401, "account_suspended", None)
    assert User.objects.get().is_email_verified is False


def test_clean_up_deletes_only_expired_codes_and_tokens(clock, traveller, host):
    request_mail("old@example.com")
    create_session_token(traveller)
    clock.shift(timedelta(days=90))
    request_mail("new@example.com")
    create_session_token(host)

    delete_expired_credentials()

    assert SignInCode.objects.get().email == "new@example.com"
    assert AuthToken.objects.get().user == host
