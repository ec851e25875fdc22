from datetime import timedelta
from functools import partial

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_concurrently
from staycall.messaging.models import Message
from staycall.messaging.services import send_message
from staycall.messaging.tests.factories import send_as_host, send_as_traveller
from staycall.outbox.models import OutboxEvent


def test_messages_are_numbered_in_order(post_message, traveller, host, offer):
    replies = [post_message(sender, offer) for sender in (traveller, host, traveller)]

    assert [reply.json()["sequence"] for reply in replies] == [1, 2, 3]


def test_message_publishes_one_event(offer):
    message = send_as_host(offer)

    events = OutboxEvent.objects.values_list("kind", "payload")
    assert list(events) == [("message_created", {"message_id": str(message.id)})]


def test_traveller_cannot_write_to_a_silent_place(post_message, traveller, pending_response):
    assert post_message(traveller, pending_response).status_code == 404


def test_question_from_a_host_lets_the_traveller_reply(post_message, traveller, pending_response):
    send_as_host(pending_response)

    assert post_message(traveller, pending_response).status_code == 201


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("get", "thread", None),
        ("post", "thread/read", {"sequence": 1}),
        ("get", "messages", None),
        ("post", "messages", {"body": "Hello"}),
    ],
)
def test_stranger_gets_404(create_client, offer, method, path, body):
    send_as_host(offer)
    call = getattr(create_client(UserFactory()), method)

    assert call(f"/responses/{offer.id}/{path}", body).status_code == 404


@pytest.mark.parametrize(
    ("body", "code"),
    [(" \n", "blank"), ("a" * 2001, "max_length"), ("a\0b", "null_characters_not_allowed")],
)
def test_invalid_body_is_a_field_error(post_message, host, offer, body, code):
    assert get_error(post_message(host, offer, body)) == (400, code, "body")


@pytest.mark.parametrize("body", ["😀" * 2000, "مرحبا\nשלום"])
def test_body_is_returned_as_typed(post_message, host, offer, body):
    assert post_message(host, offer, body).json()["body"] == body


def test_repeated_idempotency_key_returns_the_first_message(post_message, host, offer):
    first = post_message(host, offer, key="key-1")

    second = post_message(host, offer, key="key-1")

    assert second.json() == first.json()
    assert Message.objects.count() == 1


def test_repeated_key_succeeds_after_the_thread_closes(post_message, host, offer, clock):
    post_message(host, offer, key="key-1")
    clock.move_to(offer.request.expires_at)

    assert post_message(host, offer, key="key-1").status_code == 201


def test_idempotency_key_is_served_only_to_the_sender(
    post_message, get_messages, traveller, host, offer
):
    post_message(host, offer, key="key-1")

    assert get_messages(host, offer)["results"][0]["idempotency_key"] == "key-1"
    assert get_messages(traveller, offer)["results"][0]["idempotency_key"] is None


def test_sixty_first_message_in_a_minute_is_refused(post_message, host, offer):
    statuses = {post_message(host, offer).status_code for _ in range(60)}

    assert statuses == {201}
    assert get_error(post_message(host, offer)) == (429, "message_limit", None)


def test_message_limit_resets_after_a_minute(post_message, host, offer, clock):
    for _ in range(60):
        post_message(host, offer)

    clock.shift(timedelta(minutes=1))

    assert post_message(host, offer).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_messages_get_distinct_sequences(offer):
    senders = [partial(send_as_host, offer), partial(send_as_traveller, offer)] * 3

    messages = run_concurrently(*senders)

    assert sorted(message.sequence for message in messages) == [1, 2, 3, 4, 5, 6]


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_with_one_key_store_one_message(host, offer):
    send = partial(send_message, sender=host, response_id=offer.id, body="Hi", idempotency_key="k")

    messages = run_concurrently(*[send] * 5)

    assert len({message.id for message in messages}) == 1
