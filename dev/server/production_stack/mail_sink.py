import email
import email.policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.production_stack.processes import HOST, find_free_port

STARTUP_TIMEOUT_SECONDS = 30


class MailSink:
    """An SMTP server that keeps what it receives, or refuses it while `is_failing`."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_failing = False
        self.refusal_count = 0
        port = find_free_port()
        self.url = f"smtp://{HOST}:{port}"
        self._controller = Controller(self, HOST, port, ready_timeout=STARTUP_TIMEOUT_SECONDS)

    def __enter__(self) -> "MailSink":
        self._controller.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self._controller.stop()

    def list_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_failing:
            self.refusal_count += 1
            return "451 Temporary failure"
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"
