"""Rate limits counted in PostgreSQL, so that they are atomic and shared by all processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from staycall.core.errors import LimitExceededError
from staycall.core.models import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """At most `max_count` calls per subject in a `window` that starts with the first call."""

    code: str
    max_count: int
    window: timedelta
    message: str

    def consume(self, subject: object) -> None:
        """Count one call by `subject`, or raise a 429.

        Call it outside a transaction that may roll back, which would undo the count.
        """
        key = self._build_key(subject)
        now = timezone.now()
        counter = RateLimitCounter.objects.filter(key=key)
        below_limit = counter.filter(expires_at__gt=now, count__lt=self.max_count)
        if below_limit.update(count=F("count") + 1):
            return

        counter.filter(expires_at__lte=now).delete()
        current, is_created = RateLimitCounter.objects.get_or_create(
            key=key, defaults={"count": 1, "expires_at": now + self.window}
        )
        # A concurrent call may have started the window since the first update.
        if not is_created and not below_limit.update(count=F("count") + 1):
            wait_seconds = math.ceil((current.expires_at - now).total_seconds())
            raise LimitExceededError(self.message, code=self.code, wait=wait_seconds)

    def refund(self, subject: object) -> None:
        """Undo one `consume`, for a limit that counts failures only."""
        counter = RateLimitCounter.objects.filter(key=self._build_key(subject), count__gt=0)
        counter.update(count=F("count") - 1)

    def _build_key(self, subject: object) -> str:
        # Hashed, because a subject can be an e-mail or IP address.
        return f"{self.code}:{hashlib.sha256(str(subject).encode()).hexdigest()}"
