from django.db import models
from django.db.models import Q
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.models import UuidModel

MAX_REPORT_DETAILS_LENGTH = 1000


class ReportTarget(models.TextChoices):
    MESSAGE = "message"
    REVIEW = "review"
    PLACE = "place"
    USER = "user"


class ReportReason(models.TextChoices):
    SCAM = "scam", "Scam or spam"
    ABUSE = "abuse", "Abuse or harassment"
    MISLEADING = "misleading", "False or misleading"
    UNSAFE = "unsafe", "Unsafe or illegal"
    OTHER = "other", "Something else"


class Report(UuidModel):
    """A user's complaint about a message, review, place or user, for staff to resolve."""

    reporter = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    target_type = models.TextField(choices=ReportTarget)
    target_id = models.UUIDField()
    reported_user = models.ForeignKey(
        User, models.PROTECT, related_name="+", help_text="The target, or its author or host."
    )
    reason = models.TextField(choices=ReportReason)
    details = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    resolved_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="report_unique_while_open",
                fields=["reporter", "target_type", "target_id"],
                condition=Q(resolved_at__isnull=True),
            ),
        )

    def __str__(self) -> str:
        return f"{self.get_target_type_display()} report: {self.get_reason_display()}"
