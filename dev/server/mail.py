"""Stands in for the SMTP server."""

import json
from pathlib import Path

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend


class RecordingEmailBackend(EmailBackend):
    """Prints each mail's text and appends it to mail.jsonl in DATA_DIRECTORY, for Playwright."""

    def write_message(self, message: EmailMessage) -> None:
        recipients = ", ".join(message.to)
        self.stream.write(f"Mail to {recipients}: {message.subject}\n\n{message.body}\n")

        record = {"to": message.to, "subject": message.subject, "body": message.body}
        data_directory = Path(settings.DATA_DIRECTORY)
        data_directory.mkdir(parents=True, exist_ok=True)
        with (data_directory / "mail.jsonl").open("a", encoding="utf-8") as file:
            file.write(f"{json.dumps(record)}\n")
