"""Fetches from an HTTPS server that each test starts on the loopback interface."""

import gzip
import ssl
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
import trustme

from staycall.place_management.calendar_sync import fetching
from staycall.place_management.calendar_sync.errors import FeedError
from staycall.place_management.calendar_sync.fetching import MAX_FEED_BYTES, fetch_feed

POLL_INTERVAL_SECONDS = 0.02


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        # The client hangs up on the responses that it refuses.
        with suppress(OSError):
            self.server.routes[self.path](self)

    def respond(self, status=200, body=b"", headers=None):
        self.send_response(status)
        for name, value in (headers or {}).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def stream_until_stopped(self, status=200, headers=None):
        self.respond(status, headers=headers)
        while not self.server.is_stopping.wait(POLL_INTERVAL_SECONDS):
            self.wfile.write(b"x")

    def log_message(self, *arguments):
        pass


@pytest.fixture
def server(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setattr("requests.adapters.DEFAULT_CA_BUNDLE_PATH", str(tmp_path / "ca.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)

    with ThreadingHTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.socket = context.wrap_socket(server.socket, server_side=True)
        server.url = f"https://127.0.0.1:{server.server_port}"
        server.routes = {"/feed": lambda handler: handler.respond(body=b"calendar")}
        server.request_count = 0
        server.is_stopping = threading.Event()
        threading.Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        yield server
        server.is_stopping.set()
        server.shutdown()


@pytest.fixture
def allowed_server(server, monkeypatch):
    monkeypatch.setattr(fetching.SESSION_CONFIG, "ip_filter_allow_loopback_ips", True)
    return server


def fetch_route(server, handle):
    server.routes["/test"] = handle
    return fetch_feed(f"{server.url}/test")


def redirect_to(location):
    return lambda handler: handler.respond(302, headers={"Location": location})


def test_private_address_is_refused_without_a_request(server):
    with pytest.raises(FeedError, match="forbidden_address"):
        fetch_feed(f"{server.url}/feed")

    assert server.request_count == 0


def test_body_is_returned(allowed_server):
    assert fetch_feed(f"{allowed_server.url}/feed") == b"calendar"


def test_redirect_is_followed_without_reading_its_body(allowed_server):
    def redirect(handler):
        handler.stream_until_stopped(302, {"Location": "/feed"})

    assert fetch_route(allowed_server, redirect) == b"calendar"


def test_address_filter_also_applies_to_a_redirect(allowed_server, monkeypatch):
    def forbid_loopback_and_redirect(handler):
        monkeypatch.setattr("requests_hardened.ip_filter_adapter.filter_host", refuse_host)
        redirect_to("/feed")(handler)

    def refuse_host(hostname, port, allow_loopback):
        raise fetching.InvalidIPAddress(hostname)

    with pytest.raises(FeedError, match="forbidden_address"):
        fetch_route(allowed_server, forbid_loopback_and_redirect)


def test_redirect_to_plain_http_is_refused(allowed_server):
    with pytest.raises(FeedError, match="forbidden_address"):
        fetch_route(allowed_server, redirect_to(allowed_server.url.replace("https", "http")))


def test_redirect_loop_ends(allowed_server):
    with pytest.raises(FeedError, match="unreachable"):
        fetch_route(allowed_server, redirect_to("/test"))

    assert allowed_server.request_count == 4


def test_untrusted_certificate_is_refused(allowed_server, tmp_path):
    trustme.CA().cert_pem.write_to_path(tmp_path / "ca.pem")

    with pytest.raises(FeedError, match="unreachable"):
        fetch_feed(f"{allowed_server.url}/feed")


def test_error_status_is_reported(allowed_server):
    with pytest.raises(FeedError, match="http_error"):
        fetch_route(allowed_server, lambda handler: handler.respond(404))


def test_size_limit_applies_after_decompression(allowed_server):
    def respond(handler):
        body = gzip.compress(bytes(MAX_FEED_BYTES + 1))
        handler.respond(body=body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(FeedError, match="too_large"):
        fetch_route(allowed_server, respond)


@pytest.mark.parametrize(
    "handle",
    [lambda handler: handler.server.is_stopping.wait(), FeedHandler.stream_until_stopped],
    ids=["no answer", "endless slow body"],
)
def test_fetch_ends_at_the_deadline(allowed_server, monkeypatch, handle):
    monkeypatch.setattr(fetching, "FETCH_TIMEOUT_SECONDS", 0.3)

    with pytest.raises(FeedError, match="timeout"):
        fetch_route(allowed_server, handle)
