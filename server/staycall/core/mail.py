"""The one layout of every mail, with a text and an HTML part."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class Mail:
    """The content of a mail, in display order. Every value is plain text; the layout escapes it."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    details: Sequence[tuple[str, str]] = ()
    action: MailAction | None = None
    code: str = ""
    footnote: str = ""


def build_app_link(path: str) -> str:
    """Return a web address that opens the app at the route `path`, such as "bookings/<id>".

    Mail clients do not follow links in the app's own scheme.
    """
    return f"{settings.PUBLIC_URL}/open/{path}"


def send_branded_mail(recipient: str, mail: Mail) -> None:
    """Send `mail` synchronously, so call it from a task. An SMTP failure raises OSError."""
    context = {"mail": mail}
    send_mail(
        # A header cannot hold a line break, and the subject may contain a user's text.
        subject=" ".join(mail.subject.split()),
        message=render_to_string("core/mail.txt", context),
        html_message=render_to_string("core/mail.html", context),
        from_email=None,
        recipient_list=[recipient],
    )
