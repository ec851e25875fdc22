import time
from datetime import timedelta

import pytest

from dev.server.production_stack.push_service import MockPushService
from staycall.messaging.tests.factories import send_as_traveller
from staycall.notification_delivery.models import PushTicket
from staycall.notification_delivery.push.expo import ExpoPushSender
from staycall.notification_delivery.push.sender import PushMessage, PushServiceError
from staycall.notification_delivery.push.services import check_push_receipts
from staycall.notifications.models import DeviceToken
from staycall.outbox.models import OutboxEvent

TOKEN = "ExponentPushToken[phone]"


@pytest.fixture(autouse=True)
def expo(settings):
    with MockPushService() as service:
        settings.PUSH_SENDER = "staycall.notification_delivery.push.expo.ExpoPushSender"
        settings.EXPO_PUSH_URL = service.url
        settings.EXPO_ACCESS_TOKEN = "access-token"
        yield service


@pytest.fixture
def push_to_host(host, create_response, deliver_events):
    DeviceToken.objects.filter(user=host).update(token=TOKEN)

    def push():
        send_as_traveller(create_response(state="accepted"))
        deliver_events()

    return push


def build_messages(*tokens):
    return [PushMessage(token, "Title", "Body") for token in tokens]


def is_registered():
    return DeviceToken.objects.filter(token=TOKEN).exists()


def test_send_posts_the_message_with_the_access_token(expo):
    ExpoPushSender().send(TOKEN, "Title", "Body", {"kind": "offer_accepted"})

    assert expo.authorization_headers == ["Bearer access-token"]
    assert expo.messages == [
        {
            "to": TOKEN,
            "title": "Title",
            "body": "Body",
            "data": {"kind": "offer_accepted"},
            "sound": "default",
            "priority": "high",
            "channelId": "default",
        }
    ]


def test_250_messages_take_three_calls(expo):
    tokens = [f"ExponentPushToken[{index}]" for index in range(250)]

    ExpoPushSender().send_batch(build_messages(*tokens))

    assert (len(expo.authorization_headers), len(expo.messages)) == (3, 250)


def test_sender_keeps_to_300_messages_a_second():
    messages = build_messages(*(f"ExponentPushToken[{index}]" for index in range(60)))
    start = time.monotonic()

    ExpoPushSender().send_batch(messages)

    assert time.monotonic() - start >= 0.2


def test_malformed_token_is_not_sent_and_fails_no_other(expo):
    results = ExpoPushSender().send_batch(build_messages("malformed", TOKEN))

    assert [message["to"] for message in expo.messages] == [TOKEN]
    assert results["malformed"].error_code == "DeviceNotRegistered"


def test_token_of_another_project_fails_no_other(expo):
    expo.projects_by_token["ExponentPushToken[foreign]"] = "@someone/else"

    ExpoPushSender().send_batch(build_messages("ExponentPushToken[foreign]", TOKEN))

    assert len(expo.list_messages(TOKEN)) == 1


def test_unreachable_service_raises_a_push_service_error(settings):
    with MockPushService() as stopped_service:
        settings.EXPO_PUSH_URL = stopped_service.url

    with pytest.raises(PushServiceError):
        ExpoPushSender().send(TOKEN, "Title", "Body")


@pytest.mark.parametrize("status", [429, 503])
def test_refused_push_is_sent_once_by_a_retry(expo, push_to_host, deliver_events, status):
    expo.failure_status = status
    push_to_host()
    expo.failure_status = None

    deliver_events()

    assert (expo.refusal_count, len(expo.messages)) == (1, 1)


def test_retry_skips_a_device_that_changed_its_account(
    expo, traveller, push_to_host, deliver_events
):
    expo.failure_status = 503
    push_to_host()
    expo.failure_status = None
    DeviceToken.objects.filter(token=TOKEN).update(user=traveller)

    deliver_events()

    assert expo.messages == []


def test_push_older_than_an_hour_is_dropped(expo, push_to_host, deliver_events, clock):
    expo.failure_status = 503
    push_to_host()
    expo.failure_status = None
    clock.shift(timedelta(minutes=61))

    deliver_events()

    assert expo.messages == []
    assert not OutboxEvent.objects.filter(delivered_at=None).exists()


def test_unregistered_ticket_deletes_the_token(expo, push_to_host):
    expo.ticket_errors_by_token[TOKEN] = "DeviceNotRegistered"

    push_to_host()

    assert not is_registered()


def test_other_ticket_error_is_logged_and_keeps_the_token(expo, push_to_host, caplog):
    expo.ticket_errors_by_token[TOKEN] = "MessageRateExceeded"

    push_to_host()

    assert caplog.messages == ["Pushes failed, by error code: {'MessageRateExceeded': 1}"]
    assert is_registered()


@pytest.mark.parametrize(("elapsed_minutes", "is_kept"), [(14, True), (15, False)])
def test_unregistered_receipt_deletes_the_token_after_15_minutes(
    expo, push_to_host, clock, elapsed_minutes, is_kept
):
    expo.receipt_errors_by_token[TOKEN] = "DeviceNotRegistered"
    push_to_host()
    clock.shift(timedelta(minutes=elapsed_minutes))

    check_push_receipts()

    assert (is_registered(), PushTicket.objects.exists()) == (is_kept, is_kept)


@pytest.mark.parametrize(("elapsed_hours", "is_kept"), [(23, True), (25, False)])
def test_ticket_without_a_receipt_is_kept_for_a_day(
    expo, push_to_host, clock, elapsed_hours, is_kept
):
    push_to_host()
    expo.receipts.clear()
    clock.shift(timedelta(hours=elapsed_hours))

    check_push_receipts()

    assert PushTicket.objects.exists() == is_kept
