from staycall.messaging.models import Message
from staycall.notification_delivery.notices import Notice
from staycall.notification_delivery.push.services import schedule_push
from staycall.notifications.models import NotificationKind
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.outbox.models import OutboxEvent


def handle_message_created(event: OutboxEvent) -> None:
    message = Message.objects.select_related("thread__response").get(id=event.payload["message_id"])
    thread = message.thread
    request_id = thread.response.request_id
    send_socket_event_on_commit(
        [thread.host_id, thread.traveller_id],
        SocketEvent(
            SocketEventType.MESSAGE_NEW, request_id=request_id, response_id=thread.response_id
        ),
    )
    if thread.get_read_sequence(message.recipient_role) < message.sequence:
        notice = Notice(
            kind=NotificationKind.MESSAGE_RECEIVED,
            role=message.recipient_role,
            request_id=request_id,
            response_id=thread.response_id,
            message_id=message.id,
        )
        schedule_push(notice, [message.recipient_id])
