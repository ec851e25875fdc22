"""Calls that the tests of several apps make without a session."""

import re

from django.core import mail
from rest_framework.test import APIClient

from staycall.accounts.services import create_session_token

EMAIL = "maya@example.com"
PASSWORD = "correct horse battery"


def sign_up(email=EMAIL, password=PASSWORD, **headers):
    return APIClient().post("/auth/signup", {"email": email, "password": password}, **headers)


def sign_in(email=EMAIL, password=PASSWORD, **headers):
    return APIClient().post("/auth/login", {"email": email, "password": password}, **headers)


def request_mail(email=EMAIL, **headers):
    return APIClient().post("/auth/magic", {"email": email}, **headers)


def verify_mail(**proof):
    return APIClient().post("/auth/magic/verify", proof)


def read_link():
    return re.search(r"https://\S+", mail.outbox[-1].body)[0]


def read_link_token():
    return read_link().partition("#token=")[2]


def read_code():
    return re.search(r"in the app: (\d+)", mail.outbox[-1].body)[1]


def sign_in_by_link(email=EMAIL):
    request_mail(email)
    return verify_mail(token=read_link_token())


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_session_client(user):
    """Return a client with a real token, for tests in which the token itself matters."""
    return create_token_client(create_session_token(user))
