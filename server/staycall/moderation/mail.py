import logging
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.conf import settings
from django.urls import reverse

from staycall.accounts.models import User
from staycall.core.mail import Mail, MailAction, send_branded_mail
from staycall.moderation.models import Report

logger = logging.getLogger(__name__)

MIN_PERMANENT_FAILURE_CODE = 500


def send_report_mail(report_id: UUID) -> None:
    """Tell each staff member about a report. Its text stays in the admin site."""
    report = Report.objects.get(id=report_id)
    admin_path = reverse("admin:moderation_report_change", args=[report.id])
    mail = Mail(
        subject=str(report),
        heading="A new report is waiting",
        paragraphs=["Read it in the admin site, act on it if needed, and mark it as resolved."],
        details=[
            ("About", report.get_target_type_display()),
            ("Reason", report.get_reason_display()),
        ],
        action=MailAction("Open the report", f"{settings.PUBLIC_URL}{admin_path}"),
    )
    for staff_member in User.objects.filter(is_staff=True, is_active=True):
        try:
            send_branded_mail(staff_member.email, mail)
        except SMTPRecipientsRefused as error:
            if any(code < MIN_PERMANENT_FAILURE_CODE for code, _ in error.recipients.values()):
                raise
            # Each retry would mail the earlier staff members again and never reach the later ones.
            logger.warning("The mail server refused the address of user %s.", staff_member.id)
