from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from staycall.accounts.models import Role
from staycall.notification_delivery.notices import Notice
from staycall.notification_delivery.services import notify_users, store_notifications
from staycall.notifications.models import NotificationKind
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.outbox.models import OutboxEvent
from staycall.stay_requests.models import OFFER_STATES, CloseReason, PlaceResponse, ResponseState


def handle_responses_answered(event: OutboxEvent) -> None:
    """Notify each traveller once, naming the cheapest offer. A pass only updates their screen."""
    responses = _load_responses(event.payload["response_ids"])
    _broadcast_response_changes(responses)
    for offers in _group_by_request(r for r in responses if r.current_state in OFFER_STATES):
        cheapest = min(offers, key=lambda offer: offer.nightly_minor)
        is_accepted = cheapest.state == ResponseState.ACCEPTED
        notice = Notice(
            kind=NotificationKind.OFFER_ACCEPTED
            if is_accepted
            else NotificationKind.OFFER_COUNTERED,
            role=Role.TRAVELLER,
            request_id=cheapest.request_id,
            response_id=cheapest.id,
            place_count=sum(offer.state == cheapest.state for offer in offers),
        )
        notify_users(event, notice, [cheapest.request.traveller_id])


def handle_responses_withdrawn(event: OutboxEvent) -> None:
    """Notify the travellers who lost an offer, and all whose place someone else booked."""
    responses = _load_responses(event.payload["response_ids"])
    _broadcast_response_changes(responses)
    for withdrawn in _group_by_request(responses):
        first = withdrawn[0]
        recipient_ids = [first.request.traveller_id]
        if offers := [response for response in withdrawn if response.responded_at]:
            notice = Notice(
                kind=NotificationKind.OFFER_WITHDRAWN,
                role=Role.TRAVELLER,
                request_id=first.request_id,
                response_id=offers[0].id,
                place_count=len(offers),
            )
            notify_users(event, notice, recipient_ids)
        elif first.close_reason == CloseReason.PLACE_BOOKED:
            notice = Notice(
                kind=NotificationKind.PLACE_UNAVAILABLE,
                role=Role.TRAVELLER,
                request_id=first.request_id,
                # A traveller does not know a place that has neither answered nor written.
                response_id=first.id if first.has_thread else None,
            )
            store_notifications(event, notice, recipient_ids)


def handle_offer_declined(event: OutboxEvent) -> None:
    [response] = _load_responses([event.payload["response_id"]])
    _broadcast_response_changes([response])
    notice = Notice(
        kind=NotificationKind.OFFER_DECLINED,
        role=Role.HOST,
        request_id=response.request_id,
        response_id=response.id,
    )
    notify_users(event, notice, [response.host_id])


def _load_responses(response_ids: list[str]) -> list[PlaceResponse]:
    responses = PlaceResponse.objects.filter(id__in=response_ids)
    return list(responses.select_related("request").order_by("id"))


def _group_by_request(responses: Iterable[PlaceResponse]) -> Iterable[list[PlaceResponse]]:
    groups: defaultdict[UUID, list[PlaceResponse]] = defaultdict(list)
    for response in responses:
        groups[response.request_id].append(response)
    return groups.values()


def _broadcast_response_changes(responses: list[PlaceResponse]) -> None:
    """The event names a request only when all its recipients take part in that one."""
    request_ids = {response.request_id for response in responses}
    send_socket_event_on_commit(
        {
            id_
            for response in responses
            for id_ in (response.host_id, response.request.traveller_id)
        },
        SocketEvent(
            SocketEventType.RESPONSE_CHANGED,
            request_id=request_ids.pop() if len(request_ids) == 1 else None,
        ),
    )
