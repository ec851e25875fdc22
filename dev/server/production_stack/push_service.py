"""A mock of the Expo push API, written from its documented requests, limits and errors."""

import json
import threading
import uuid
from collections import defaultdict
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

from dev.server.production_stack.processes import HOST, POLL_INTERVAL_SECONDS

MAX_MESSAGES_PER_CALL = 100
MAX_MESSAGE_BYTES = 4096

Reply = tuple[int, dict[str, Any]]


def _build_refusal(status: int, code: str, **fields: Any) -> Reply:
    return status, {"errors": [{"code": code, "message": code, **fields}]}


def _build_message_error(error: str) -> dict[str, Any]:
    return {"status": "error", "message": error, "details": {"error": error}}


class MockPushService(ThreadingHTTPServer):
    """Records accepted `messages`. Its other attributes select the failures that it answers."""

    def __init__(self) -> None:
        super().__init__((HOST, 0), _RequestHandler)
        self.url = f"http://{HOST}:{self.server_port}"
        self.messages: list[dict[str, Any]] = []
        self.authorization_headers: list[str | None] = []
        self.receipts: dict[str, dict[str, Any]] = {}
        self.failure_status: int | None = None
        self.refusal_count = 0
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}
        self.projects_by_token: dict[str, str] = {}

    def __enter__(self) -> "MockPushService":
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.shutdown()
        self.server_close()

    def list_messages(self, token: str) -> list[dict[str, Any]]:
        return [message for message in self.messages if message["to"] == token]

    def build_reply(self, path: str, body: Any) -> Reply:
        if self.failure_status:
            self.refusal_count += 1
            code = "TOO_MANY_REQUESTS" if self.failure_status == 429 else "INTERNAL_SERVER_ERROR"
            return _build_refusal(self.failure_status, code)
        if path == "/getReceipts":
            ready_ids = self.receipts.keys() & set(body["ids"])
            return 200, {"data": {id_: self.receipts[id_] for id_ in ready_ids}}
        return self._accept_messages(body)

    def _accept_messages(self, messages: list[dict[str, Any]]) -> Reply:
        if len(messages) > MAX_MESSAGES_PER_CALL:
            return _build_refusal(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        tokens_by_project = defaultdict(list)
        for token in (message["to"] for message in messages):
            tokens_by_project[self.projects_by_token.get(token, "@staycall/app")].append(token)
        if len(tokens_by_project) > 1:
            return _build_refusal(400, "PUSH_TOO_MANY_EXPERIENCE_IDS", details=tokens_by_project)
        return 200, {"data": [self._issue_ticket(message) for message in messages]}

    def _issue_ticket(self, message: dict[str, Any]) -> dict[str, Any]:
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return _build_message_error("MessageTooBig")
        if error := self.ticket_errors_by_token.get(message["to"]):
            return _build_message_error(error)
        self.messages.append(message)
        ticket_id = str(uuid.uuid4())
        error = self.receipt_errors_by_token.get(message["to"])
        self.receipts[ticket_id] = _build_message_error(error) if error else {"status": "ok"}
        return {"status": "ok", "id": ticket_id}


class _RequestHandler(BaseHTTPRequestHandler):
    server: MockPushService

    def do_POST(self) -> None:
        self.server.authorization_headers.append(self.headers["Authorization"])
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, reply = self.server.build_reply(self.path, body)
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(reply).encode())

    def log_message(self, format: str, *arguments: Any) -> None:
        """Keep the default access log out of the test output."""
