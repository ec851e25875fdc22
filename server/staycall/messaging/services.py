from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Least
from django.shortcuts import get_object_or_404

from staycall.accounts.models import User
from staycall.core.database import lock_rows
from staycall.core.errors import ConflictError
from staycall.core.masking import mask_contacts
from staycall.messaging.models import READ_SEQUENCE_FIELDS, Message, Thread
from staycall.messaging.rules import get_read_only_reason, has_confirmed_booking
from staycall.messaging.selectors import filter_thread_responses, filter_user_threads
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.selectors.responses import filter_accessible_responses
from staycall.stay_requests.services.inbox_entries import refresh_inbox_entries
from staycall.stay_requests.services.sort_keys import SORT_KEYS


@transaction.atomic
def send_message(
    *, sender: User, response_id: UUID, body: str, idempotency_key: str | None = None
) -> Message:
    """Append a message to the thread of a response. Repeating `idempotency_key` returns it."""
    masked_body = mask_contacts(body, region=sender.country)

    # The lock makes sequence numbers commit in order, so a reader never skips one.
    lock_rows(filter_accessible_responses(sender).filter(id=response_id).only("id"))
    response = get_object_or_404(filter_thread_responses(sender), id=response_id)

    sent_messages = Message.objects.filter(sender=sender, thread__response=response)
    if idempotency_key and (sent := sent_messages.filter(idempotency_key=idempotency_key).first()):
        return sent
    if reason := get_read_only_reason(response):
        raise ConflictError(str(reason.label), code="thread_read_only")

    thread = response.thread if response.has_thread else _create_thread(response)
    has_contacts = masked_body != body
    message = Message.objects.create(
        thread=thread,
        sender=sender,
        sequence=thread.last_sequence + 1,
        body=masked_body,
        has_contacts=has_contacts,
        unmasked_body=body if has_contacts and has_confirmed_booking(response) else "",
        idempotency_key=idempotency_key,
    )
    Thread.objects.filter(id=thread.id).update(
        last_message=message,
        last_message_at=message.created_at,
        last_sequence=message.sequence,
        **{READ_SEQUENCE_FIELDS[response.get_role(sender)]: message.sequence},
    )
    publish_event(EventKind.MESSAGE_CREATED, message_id=message.id)
    return message


def _create_thread(response: PlaceResponse) -> Thread:
    PlaceResponse.objects.filter(id=response.id).update(has_thread=True, **SORT_KEYS)
    refresh_inbox_entries(response_ids=[response.id])
    return Thread.objects.create(
        response=response, traveller_id=response.request.traveller_id, host_id=response.host_id
    )


@transaction.atomic
def mark_thread_read(*, reader: User, response: PlaceResponse, sequence: int) -> None:
    """Record that `reader` has seen the messages up to `sequence`. It never moves backwards."""
    field_name = READ_SEQUENCE_FIELDS[response.get_role(reader)]
    read_sequence = Least(sequence, F("last_sequence"))
    threads = Thread.objects.filter(response=response, **{f"{field_name}__lt": read_sequence})
    if threads.update(**{field_name: read_sequence}):
        send_socket_event_on_commit(
            [response.request.traveller_id, response.host_id],
            SocketEvent(SocketEventType.MESSAGE_READ, response_id=response.id),
        )


def anonymize_messages(*, user: User) -> None:
    """Erase the contacts that `user` sent or was sent during confirmed bookings."""
    messages = Message.objects.filter(thread__in=filter_user_threads(user))
    messages.exclude(unmasked_body="").update(unmasked_body="")
