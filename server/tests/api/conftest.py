import logging

import pytest

from staycall.place_management.services import feed_import
from staycall.place_management.tests.factories import build_calendar
from tests.api.calls import build_valid_calls
from tests.api.marketplace import Marketplace


@pytest.fixture(autouse=True)
def _replace_feed_fetcher(monkeypatch):
    """No URL that these tests send, generated or not, is ever resolved or fetched."""
    monkeypatch.setattr(feed_import, "fetch_feed", lambda url: build_calendar())


@pytest.fixture(autouse=True)
def _use_fast_password_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]


@pytest.fixture(autouse=True)
def _fail_on_logged_error(caplog):
    """An exception in the work that follows a commit is logged and leaves the status as it is."""
    yield
    records = caplog.get_records("call")
    assert [record.getMessage() for record in records if record.levelno >= logging.ERROR] == []


@pytest.fixture
def marketplace(db):
    return Marketplace()


@pytest.fixture
def valid_calls(marketplace):
    return build_valid_calls(marketplace)
