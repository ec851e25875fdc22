"""Stands in for the push service."""

import json
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path

from django.conf import settings

from staycall.notification_delivery.push.sender import PushMessage, PushResult, PushSender


def _get_record_path() -> Path:
    return Path(settings.DATA_DIRECTORY) / "pushes.jsonl"


class RecordingPushSender(PushSender):
    """Appends each message to pushes.jsonl in DATA_DIRECTORY."""

    def send_batch(self, messages: Sequence[PushMessage]) -> dict[str, PushResult]:
        path = _get_record_path()
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("a") as record_file:
            record_file.writelines(f"{json.dumps(asdict(message))}\n" for message in messages)
        return {message.token: PushResult() for message in messages}

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        return {}


def read_recorded_pushes() -> list[PushMessage]:
    path = _get_record_path()
    lines = path.read_text().splitlines() if path.exists() else []
    return [PushMessage(**json.loads(line)) for line in lines]
