from staycall.accounts.models import Role
from staycall.accounts.selectors import get_blocked_user_ids
from staycall.notification_delivery.notices import Notice
from staycall.notification_delivery.push.services import schedule_push
from staycall.notification_delivery.services import notify_users, store_notifications
from staycall.notifications.models import NotificationKind
from staycall.notifications.presence import list_present_user_ids
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.outbox.models import OutboxEvent
from staycall.stay_requests.models import (
    OPEN_RESPONSE_STATES,
    CloseReason,
    RequestState,
    ResponseState,
    StayRequest,
)

_KIND_BY_STATE: dict[str, NotificationKind] = {
    RequestState.BOOKED: NotificationKind.REQUEST_BOOKED_ELSEWHERE,
    RequestState.CANCELLED: NotificationKind.REQUEST_CANCELLED,
    RequestState.EXPIRED: NotificationKind.REQUEST_EXPIRED,
}


def handle_request_created(event: OutboxEvent) -> None:
    request = StayRequest.objects.get(id=event.payload["request_id"])
    if request.current_state != RequestState.OPEN:
        return
    _broadcast_request_change(request)
    notify_users(
        event,
        Notice(kind=NotificationKind.REQUEST_RECEIVED, role=Role.HOST, request_id=request.id),
        request.responses.filter(state__in=OPEN_RESPONSE_STATES).values("host"),
    )


def handle_request_closed(event: OutboxEvent) -> None:
    """Notify every host whose response the closing declined, and push to those who had offered."""
    request = StayRequest.objects.get(id=event.payload["request_id"])
    _broadcast_request_change(request)
    kind = _KIND_BY_STATE[request.state]

    declined_responses = request.responses.filter(state=ResponseState.DECLINED).exclude(
        close_reason=CloseReason.DECLINED_BY_TRAVELLER
    )
    if request.state == RequestState.BOOKED:
        declined_responses = declined_responses.exclude(host=request.booking.host_id)
    notice = Notice(kind=kind, role=Role.HOST, request_id=request.id)
    store_notifications(event, notice, declined_responses.values("host"))
    schedule_push(notice, declined_responses.exclude(responded_at=None).values("host"))

    if request.state == RequestState.EXPIRED:
        notice = Notice(kind=kind, role=Role.TRAVELLER, request_id=request.id)
        notify_users(event, notice, [request.traveller_id])


def _broadcast_request_change(request: StayRequest) -> None:
    host_ids = set(list_present_user_ids(request.responses.values("host")))
    # The id is all that a matched host needs to read the request.
    host_ids -= get_blocked_user_ids(request.traveller_id)
    send_socket_event_on_commit(
        [request.traveller_id, *host_ids],
        SocketEvent(SocketEventType.REQUEST_CHANGED, request_id=request.id),
    )
