from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class PushResult:
    """The push service's verdict on one message, at sending or in its later receipt."""

    ticket_id: str | None = None
    error_code: str | None = None


# The error code of a token that will never work again.
DEVICE_NOT_REGISTERED = "DeviceNotRegistered"


class PushServiceError(Exception):
    """The push service was unreachable or refused the whole call, which can be repeated later."""


class PushSender(ABC):
    def send(
        self, token: str, title: str, body: str, data: Mapping[str, str] | None = None
    ) -> PushResult:
        return self.send_batch([PushMessage(token, title, body, data or {})])[token]

    @abstractmethod
    def send_batch(self, messages: Sequence[PushMessage]) -> dict[str, PushResult]:
        """Send `messages`, whose tokens are distinct, and return each one's result by token."""

    @abstractmethod
    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return the receipts that are ready, by ticket id."""


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
