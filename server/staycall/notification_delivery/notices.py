from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from staycall.accounts.models import Role
from staycall.notifications.models import NotificationKind

# A queryset of ids becomes a subquery, so that a fan-out's recipients stay in the database.
RecipientIds = list[UUID] | QuerySet[Any, Any]


@dataclass(frozen=True, kw_only=True)
class Notice:
    """The content that all recipients of one notification or push share."""

    kind: NotificationKind
    role: Role
    request_id: UUID
    response_id: UUID | None = None
    booking_id: UUID | None = None
    message_id: UUID | None = None
    place_count: int = 1

    @classmethod
    def from_json(cls, fields: dict[str, Any]) -> "Notice":
        """Reverse `to_json`."""
        ids: dict[str, Any] = {
            name: UUID(value) for name, value in fields.items() if name.endswith("_id")
        }
        return cls(
            kind=NotificationKind(fields["kind"]),
            role=Role(fields["role"]),
            place_count=int(fields["place_count"]),
            **ids,
        )

    def to_json(self) -> dict[str, str]:
        return {name: str(value) for name, value in vars(self).items() if value is not None}
