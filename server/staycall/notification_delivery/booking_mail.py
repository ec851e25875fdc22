"""Mails about a booking. They hold no address or phone number, since a mail outlives a booking."""

from django.template.defaultfilters import pluralize
from django.utils.dateformat import format as format_date

from staycall.accounts.models import Role
from staycall.bookings.models import Booking
from staycall.core.mail import Mail, MailAction, build_app_link
from staycall.notification_delivery.formatting import format_date_range, format_money


def build_confirmation_mail(booking: Booking, role: Role) -> Mail:
    dates = format_date_range(booking.check_in, booking.check_out)
    if role == Role.HOST:
        heading = f"{booking.traveller.display_name} booked your place"
        paragraph = "The nights are blocked in your calendar. Your guest's number is in the app."
        footnote = "Staycall takes no payment. Your guest settles the stay with you."
    else:
        heading = "Your stay is booked"
        paragraph = "The address, arrival instructions and your host's number are in the app."
        footnote = "Staycall takes no payment. You settle the stay with your host."
    return Mail(
        subject=f"Booking confirmed: {booking.place.name}, {dates}",
        heading=heading,
        paragraphs=[paragraph],
        details=_list_details(booking, role),
        action=_build_action(booking),
        footnote=footnote,
    )


def build_cancellation_mail(booking: Booking, role: Role) -> Mail:
    dates = format_date_range(booking.check_in, booking.check_out)
    is_own_cancellation = booking.cancelled_by == role
    other_side = booking.traveller if role == Role.HOST else booking.host
    name = "You" if is_own_cancellation else other_side.display_name
    paragraphs = [f"{name} cancelled the stay at {booking.place.name}."]
    if booking.cancellation_reason:
        paragraphs.append(f"Reason: {booking.cancellation_reason}")
    if role == Role.TRAVELLER and not is_own_cancellation:
        paragraphs.append("To find another place, open the booking and tap Post again.")
    return Mail(
        subject=f"Booking cancelled: {booking.place.name}, {dates}",
        heading="This booking is cancelled",
        paragraphs=paragraphs,
        details=_list_details(booking, role),
        action=_build_action(booking),
    )


def _list_details(booking: Booking, role: Role) -> list[tuple[str, str]]:
    nights = f"{booking.night_count} night{pluralize(booking.night_count)}"
    return [
        ("Place", booking.place.name),
        ("Guest", booking.traveller.display_name)
        if role == Role.HOST
        else ("Host", booking.host.display_name),
        ("Check-in", format_date(booking.check_in, "D j M Y")),
        ("Check-out", format_date(booking.check_out, "D j M Y")),
        ("Total", f"{format_money(booking.total_minor, booking.currency)} for {nights}"),
    ]


def _build_action(booking: Booking) -> MailAction:
    return MailAction("View booking", build_app_link(f"bookings/{booking.id}"))
