from staycall.accounts.models import Role
from staycall.bookings.models import Booking, BookingState
from staycall.core.mail import send_branded_mail
from staycall.notification_delivery.booking_mail import (
    build_cancellation_mail,
    build_confirmation_mail,
)
from staycall.notification_delivery.notices import Notice
from staycall.notification_delivery.services import notify_users
from staycall.notifications.models import NotificationKind
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.outbox.models import EventKind, OutboxEvent
from staycall.outbox.services import publish_event


def handle_booking_created(event: OutboxEvent) -> None:
    booking = Booking.objects.get(id=event.payload["booking_id"])
    broadcast_booking_change(booking, SocketEventType.BOOKING_CHANGED)
    notify_participant(event, booking, NotificationKind.BOOKING_CONFIRMED, Role.HOST)
    _schedule_mails(booking, BookingState.CONFIRMED)


def handle_booking_cancelled(event: OutboxEvent) -> None:
    booking = Booking.objects.get(id=event.payload["booking_id"])
    broadcast_booking_change(booking, SocketEventType.BOOKING_CHANGED)
    other_role = Role.TRAVELLER if booking.cancelled_by == Role.HOST else Role.HOST
    notify_participant(event, booking, NotificationKind.BOOKING_CANCELLED, other_role)
    _schedule_mails(booking, BookingState.CANCELLED)


def handle_calendar_conflict(event: OutboxEvent) -> None:
    booking = Booking.objects.get(id=event.payload["booking_id"])
    if booking.current_state == BookingState.CONFIRMED:
        send_socket_event_on_commit([booking.host_id], SocketEvent(SocketEventType.PLACE_CHANGED))
        notify_participant(event, booking, NotificationKind.CALENDAR_CONFLICT, Role.HOST)


def send_booking_mail(event: OutboxEvent) -> None:
    bookings = Booking.objects.select_related("place", "host", "traveller")
    booking = bookings.get(id=event.payload["booking_id"])
    role = Role(event.payload["role"])
    recipient = booking.host if role == Role.HOST else booking.traveller
    # A delayed confirmation must not arrive after the cancellation.
    if not recipient.is_active or booking.state != event.payload["state"]:
        return
    is_cancelled = booking.state == BookingState.CANCELLED
    build_mail = build_cancellation_mail if is_cancelled else build_confirmation_mail
    send_branded_mail(recipient.email, build_mail(booking, role))


def notify_participant(
    event: OutboxEvent, booking: Booking, kind: NotificationKind, role: Role
) -> None:
    notice = Notice(
        kind=kind,
        role=role,
        request_id=booking.request_id,
        response_id=booking.response_id,
        booking_id=booking.id,
    )
    notify_users(event, notice, [booking.host_id if role == Role.HOST else booking.traveller_id])


def broadcast_booking_change(booking: Booking, event_type: SocketEventType) -> None:
    send_socket_event_on_commit(
        [booking.host_id, booking.traveller_id],
        SocketEvent(event_type, request_id=booking.request_id, response_id=booking.response_id),
    )


def _schedule_mails(booking: Booking, state: BookingState) -> None:
    for role in Role:
        publish_event(
            EventKind.BOOKING_MAIL_REQUESTED, booking_id=booking.id, role=role, state=state
        )
