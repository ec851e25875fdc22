from uuid import UUID

from django.db import transaction
from django.utils import timezone

from staycall.accounts.models import User
from staycall.moderation.models import Report, ReportTarget
from staycall.moderation.selectors import get_responsible_user
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.place_management.services.hiding import hide_place
from staycall.reviews.services import hide_review


@transaction.atomic
def create_report(
    *, reporter: User, target_type: str, target_id: UUID, reason: str, details: str = ""
) -> Report:
    """Store a report and tell staff. While it is open, a repeat adds to it and mails nobody."""
    reported_user = get_responsible_user(reporter, target_type, target_id)
    report, is_created = Report.objects.select_for_update().get_or_create(
        reporter=reporter,
        target_type=target_type,
        target_id=target_id,
        resolved_at=None,
        defaults={"reported_user": reported_user, "reason": reason, "details": details},
    )
    if is_created:
        publish_event(EventKind.REPORT_CREATED, report_id=report.id)
    elif details not in report.details:
        report.details = f"{report.details}\n\n{details}".strip()
        report.save(update_fields=["details"])
    return report


def resolve_report(*, report_id: UUID) -> None:
    Report.objects.filter(id=report_id, resolved_at=None).update(resolved_at=timezone.now())


def hide_reported_content(*, report: Report) -> None:
    """Hide the review or place that `report` is about. A message or a user cannot be hidden."""
    if report.target_type == ReportTarget.REVIEW:
        hide_review(review_id=report.target_id)
    elif report.target_type == ReportTarget.PLACE:
        hide_place(place_id=report.target_id)
