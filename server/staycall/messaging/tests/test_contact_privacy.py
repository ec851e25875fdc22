from staycall.bookings.services import cancel_booking, create_booking
from staycall.messaging.models import Message
from staycall.messaging.services import anonymize_messages
from staycall.messaging.tests.factories import send_as_host

BODY = "Call 912 345 678"
MASKED_BODY = "Call •••••"


def get_body_and_flag(message):
    return message["body"], message["is_masked"]


def test_contact_is_masked_before_booking(post_message, traveller, offer):
    assert get_body_and_flag(post_message(traveller, offer, BODY).json()) == (MASKED_BODY, True)


def test_contact_is_not_stored_before_booking(offer):
    send_as_host(offer, BODY)

    assert list(Message.objects.values_list("body", "unmasked_body")) == [(MASKED_BODY, "")]


def test_masking_uses_the_country_of_the_sender(host, offer):
    host.country = "DK"

    assert send_as_host(offer, "Ring 32 12 34 56").body == "Ring •••••"


def test_earlier_message_stays_masked_after_booking(get_messages, traveller, offer):
    send_as_host(offer, BODY)

    create_booking(traveller=traveller, response_id=offer.id)

    assert get_body_and_flag(get_messages(traveller, offer)["results"][0]) == (MASKED_BODY, True)


def test_contact_is_served_during_a_confirmed_booking(get_messages, traveller, booking):
    send_as_host(booking.response, BODY)

    page = get_messages(traveller, booking.response)

    assert get_body_and_flag(page["results"][0]) == (BODY, False)
    assert page["are_contacts_visible"] is True


def test_cancellation_masks_earlier_contacts(get_messages, traveller, host, booking):
    send_as_host(booking.response, BODY)

    cancel_booking(user=host, booking_id=booking.id)

    page = get_messages(traveller, booking.response)
    assert get_body_and_flag(page["results"][0]) == (MASKED_BODY, True)
    assert page["are_contacts_visible"] is False


def test_completion_masks_earlier_contacts(get_messages, traveller, booking, clock):
    send_as_host(booking.response, BODY)

    clock.move_to(booking.completes_at)

    assert get_messages(traveller, booking.response)["results"][0]["body"] == MASKED_BODY


def test_message_after_a_host_cancels_is_delivered_masked(
    post_message, get_messages, traveller, host, booking
):
    cancel_booking(user=host, booking_id=booking.id)

    post_message(traveller, booking.response, BODY)

    assert get_messages(host, booking.response)["results"][0]["body"] == MASKED_BODY


def test_anonymizing_erases_the_stored_contacts(host, booking):
    send_as_host(booking.response, BODY)

    anonymize_messages(user=host)

    assert list(Message.objects.values_list("body", "unmasked_body")) == [(MASKED_BODY, "")]
