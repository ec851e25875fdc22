from django.contrib import admin
from django.utils.html import format_html
from django.utils.text import Truncator

from staycall.messaging.models import Message
from staycall.moderation.admin.base import (
    ReadOnlyAdmin,
    build_action,
    render_record_link,
    render_search_link,
)
from staycall.moderation.admin.records import SUSPENSION_CONSEQUENCE
from staycall.moderation.models import Report, ReportTarget
from staycall.moderation.services.reports import hide_reported_content, resolve_report
from staycall.moderation.services.suspension import suspend_user
from staycall.places.models import Place
from staycall.reviews.models import Review

DETAILS_PREVIEW_LENGTH = 80


@admin.register(Report)
class ReportAdmin(ReadOnlyAdmin):
    list_display = ("__str__", "reported_user", "truncate_details", "created_at", "resolved_at")
    list_filter = (("resolved_at", admin.EmptyFieldListFilter), "target_type", "reason")
    list_select_related = ("reported_user",)
    # PostgreSQL sorts NULL first in descending order, so the open reports lead.
    ordering = ("-resolved_at", "created_at")
    id_fields = ("id", "target_id")
    user_fields = ("reporter", "reported_user")
    search_help_text = "The id of a report or its target, or either side's e-mail address."
    fields = (
        "render_target",
        "reported_user",
        "reason",
        "details",
        "reporter",
        "created_at",
        "resolved_at",
        "render_actions_link",
    )
    actions = (
        build_action(
            "resolve_reports",
            consequence="This closes the report and changes nothing else.",
            run=lambda report: resolve_report(report_id=report.id),
        ),
        build_action(
            "hide_reported_reviews_and_places",
            consequence="A report about a message or a user is skipped.",
            run=lambda report: hide_reported_content(report=report),
        ),
        build_action(
            "suspend_reported_accounts",
            consequence=SUSPENSION_CONSEQUENCE,
            run=lambda report: suspend_user(user_id=report.reported_user_id),
        ),
    )

    @admin.display(description="Details")
    def truncate_details(self, report: Report) -> str:
        return Truncator(report.details).chars(DETAILS_PREVIEW_LENGTH)

    @admin.display(description="Actions")
    def render_actions_link(self, report: Report) -> str:
        return render_search_link(Report, report.id, label="Resolve, hide or suspend")

    @admin.display(description="Reported")
    def render_target(self, report: Report) -> str:
        match report.target_type:
            case ReportTarget.MESSAGE:
                return Message.objects.get(id=report.target_id).body
            case ReportTarget.REVIEW:
                review = Review.objects.get(id=report.target_id)
                return format_html("{}<br>{}", review.body, render_record_link(review))
            case ReportTarget.PLACE:
                return render_record_link(Place.objects.get(id=report.target_id))
        return render_record_link(report.reported_user)
