"""The title and body of each push. The app words the same notifications by itself."""

from staycall.accounts.models import Role
from staycall.messaging.models import Message
from staycall.notification_delivery.formatting import format_date_range, format_money
from staycall.notification_delivery.notices import Notice
from staycall.notification_delivery.subjects import load_subjects
from staycall.notifications.models import NotificationKind as Kind

# A lock screen shows no more, and the whole push then stays below Expo's 4,096 bytes.
MAX_BODY_LENGTH = 180

_TEMPLATES: dict[tuple[Kind, Role], tuple[str, str]] = {
    (Kind.REQUEST_RECEIVED, Role.HOST): ("New request from {guest}", "{price} a night, {stay}"),
    (Kind.REQUEST_BOOKED_ELSEWHERE, Role.HOST): (
        "{guest} booked another place",
        "Your offer for {dates} is closed.",
    ),
    (Kind.REQUEST_CANCELLED, Role.HOST): (
        "{guest} cancelled their request",
        "Your offer for {dates} is closed.",
    ),
    (Kind.REQUEST_EXPIRED, Role.HOST): (
        "{guest}'s request expired",
        "Your offer for {dates} is closed.",
    ),
    (Kind.REQUEST_EXPIRED, Role.TRAVELLER): (
        "Your request expired",
        "Nothing was booked for {stay}.",
    ),
    (Kind.OFFER_ACCEPTED, Role.TRAVELLER): (
        "{places} accepted your price",
        "{price} a night, {stay}",
    ),
    (Kind.OFFER_COUNTERED, Role.TRAVELLER): (
        "{places} sent a counter-offer",
        "{price} a night, {stay}",
    ),
    (Kind.OFFER_DECLINED, Role.HOST): ("{guest} declined your offer", "{places}, {dates}"),
    (Kind.OFFER_WITHDRAWN, Role.TRAVELLER): (
        "No longer available: {places}",
        "The offer for {dates} was withdrawn.",
    ),
    (Kind.BOOKING_CONFIRMED, Role.HOST): ("{guest} booked {places}", "{price} a night, {dates}"),
    (Kind.BOOKING_CANCELLED, Role.HOST): ("{guest} cancelled their booking", "{places}, {dates}"),
    (Kind.BOOKING_CANCELLED, Role.TRAVELLER): (
        "{places} cancelled your booking",
        "Post again to find another place for {dates}.",
    ),
    (Kind.CALENDAR_CONFLICT, Role.HOST): (
        "Possible double booking at {places}",
        "An imported calendar overlaps {guest}'s stay, {dates}.",
    ),
    (Kind.MESSAGE_RECEIVED, Role.HOST): ("{guest}", "{message}"),
    (Kind.MESSAGE_RECEIVED, Role.TRAVELLER): ("{places}", "{message}"),
    (Kind.REVIEW_REQUESTED, Role.HOST): ("How was hosting {guest}?", "Write a short review."),
    (Kind.REVIEW_REQUESTED, Role.TRAVELLER): ("How was {places}?", "Write a short review."),
    (Kind.REVIEW_RECEIVED, Role.HOST): ("{guest} wrote a review", "Write yours to read it now."),
    (Kind.REVIEW_RECEIVED, Role.TRAVELLER): (
        "{places} wrote a review",
        "Write yours to read it now.",
    ),
    (Kind.REVIEW_REMINDER, Role.HOST): ("Last days to review {guest}", "{places}, {dates}"),
    (Kind.REVIEW_REMINDER, Role.TRAVELLER): ("Last days to review {places}", "Your stay, {dates}"),
    (Kind.REVIEW_PUBLISHED, Role.HOST): ("Read {guest}'s review", "{places}, {dates}"),
    (Kind.REVIEW_PUBLISHED, Role.TRAVELLER): (
        "Read your review from {places}",
        "Your stay, {dates}",
    ),
}


def build_push_text(notice: Notice) -> tuple[str, str]:
    """Return the title and the body."""
    [subject] = load_subjects([notice])
    dates = format_date_range(subject.check_in, subject.check_out)
    other_places = f" and {notice.place_count - 1} more" if notice.place_count > 1 else ""
    values = {
        "guest": subject.traveller_name,
        "places": f"{subject.place_name}{other_places}",
        "price": format_money(subject.nightly_minor, subject.currency),
        "dates": dates,
        "stay": f"{dates} near {subject.city_name}" if subject.city_name else dates,
        "message": Message.objects.get(id=notice.message_id).body if notice.message_id else "",
    }
    title, body = (template.format(**values) for template in _TEMPLATES[notice.kind, notice.role])
    return title, _truncate(body)


def _truncate(text: str) -> str:
    return text if len(text) <= MAX_BODY_LENGTH else f"{text[: MAX_BODY_LENGTH - 1]}…"
