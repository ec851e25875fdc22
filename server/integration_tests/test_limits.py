from collections import Counter
from concurrent.futures import ThreadPoolExecutor


def count_statuses(user, path, body, call_count):
    """Make the calls concurrently, alternating between the two HTTP servers."""

    def call(index):
        return user.call("POST", path, body, server_index=index % 2).status_code

    with ThreadPoolExecutor(4) as executor:
        return Counter(executor.map(call, range(call_count)))


def test_reach_limit_holds_across_processes(stay):
    statuses = count_statuses(stay.traveller, "/requests/reach", stay.reach_body, 124)

    assert statuses == {200: 120, 429: 4}


def test_open_request_limit_holds_across_processes(stay):
    statuses = count_statuses(stay.traveller, "/requests", stay.request_body, 14)

    assert statuses == {201: 10, 429: 4}


def test_message_limit_holds_across_processes(stay):
    path = f"/responses/{stay.send_request()}/messages"

    assert count_statuses(stay.host, path, {"body": "Hello"}, 64) == {201: 60, 429: 4}


def test_failed_sign_in_limit_holds_across_processes(create_user):
    user = create_user()
    credentials = {"email": user.user.email, "password": "not the password"}

    assert count_statuses(user, "/auth/login", credentials, 14) == {401: 10, 429: 4}


def test_sign_in_mail_limit_holds_across_processes(create_user):
    user = create_user()

    assert count_statuses(user, "/auth/magic", {"email": user.user.email}, 9) == {204: 5, 429: 4}
