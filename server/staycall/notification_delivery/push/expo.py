"""The Expo push API, which forwards to Apple's and Google's push services."""

import re
import time
from collections.abc import Sequence
from typing import Any

import requests
from django.conf import settings

from staycall.notification_delivery.push.sender import (
    DEVICE_NOT_REGISTERED,
    PushMessage,
    PushResult,
    PushSender,
    PushServiceError,
)

MAX_MESSAGES_PER_CALL = 100
# Expo accepts 600 a second, and the bulk worker has two processes. Celery's `rate_limit` is not
# used, because under a backlog it slows to one task a second.
MAX_MESSAGES_PER_SECOND = 300
TIMEOUT_SECONDS = 5

_TOKEN_PATTERN = re.compile(r"Expo(nent)?PushToken\[[^\]]+\]")

# Shared, so that consecutive calls reuse one TLS connection.
_session = requests.Session()


class _MixedProjectsError(PushServiceError):
    """The tokens of one call belong to several Expo projects."""

    def __init__(self, token_groups: list[list[str]]) -> None:
        super().__init__(f"The tokens belong to {len(token_groups)} Expo projects.")
        self.token_groups = token_groups


class ExpoPushSender(PushSender):
    def send_batch(self, messages: Sequence[PushMessage]) -> dict[str, PushResult]:
        # Expo refuses a whole call that has one malformed token.
        sendable = [message for message in messages if _TOKEN_PATTERN.fullmatch(message.token)]
        results: dict[str, PushResult] = {}
        for start in range(0, len(sendable), MAX_MESSAGES_PER_CALL):
            results |= _send_by_project(sendable[start : start + MAX_MESSAGES_PER_CALL])
        malformed = PushResult(error_code=DEVICE_NOT_REGISTERED)
        return {message.token: results.get(message.token, malformed) for message in messages}

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        receipts = _call_api("getReceipts", {"ids": list(ticket_ids)})
        return {ticket_id: _parse_result(receipt) for ticket_id, receipt in receipts.items()}


def _send_by_project(messages: Sequence[PushMessage]) -> dict[str, PushResult]:
    """Any user can register a token of another project, which must not fail the other messages."""
    try:
        return _send_messages(messages)
    except _MixedProjectsError as error:
        results = {message.token: PushResult(error_code="UnknownProject") for message in messages}
        for tokens in error.token_groups:
            results |= _send_messages([message for message in messages if message.token in tokens])
        return results


def _send_messages(messages: Sequence[PushMessage]) -> dict[str, PushResult]:
    body = [
        {
            "to": message.token,
            "title": message.title,
            "body": message.body,
            "data": message.data,
            "sound": "default",
            "priority": "high",
            "channelId": "default",
        }
        for message in messages
    ]
    earliest_end = time.monotonic() + len(messages) / MAX_MESSAGES_PER_SECOND
    tickets = _call_api("send", body)
    time.sleep(max(0, earliest_end - time.monotonic()))
    return {
        message.token: _parse_result(ticket)
        for message, ticket in zip(messages, tickets, strict=True)
    }


def _parse_result(result: dict[str, Any]) -> PushResult:
    if result["status"] == "ok":
        return PushResult(ticket_id=result.get("id"))
    return PushResult(error_code=result.get("details", {}).get("error", "Unknown"))


def _call_api(operation: str, body: Any) -> Any:
    access_token = settings.EXPO_ACCESS_TOKEN
    try:
        response = _session.post(
            f"{settings.EXPO_PUSH_URL}/{operation}",
            json=body,
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
            timeout=TIMEOUT_SECONDS,
        )
        reply = response.json()
    except requests.RequestException as error:
        raise PushServiceError(f"Expo's {operation} call failed: {error!r}") from error

    errors = {error["code"]: error for error in reply.get("errors", [])}
    if mixed_projects := errors.get("PUSH_TOO_MANY_EXPERIENCE_IDS"):
        raise _MixedProjectsError(list(mixed_projects["details"].values()))
    if errors or not response.ok:
        raise PushServiceError(
            f"Expo answered {operation} with status {response.status_code}, codes {list(errors)}."
        )
    return reply["data"]
