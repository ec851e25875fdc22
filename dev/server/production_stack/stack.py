import os
import secrets
import subprocess
import sys
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import requests

from config.settings.environment import SERVER_DIRECTORY
from dev.server.production_stack.mail_sink import MailSink
from dev.server.production_stack.processes import (
    HOST,
    ManagedProcess,
    find_free_port,
    is_port_open,
)
from dev.server.production_stack.push_service import MockPushService

QUEUES = ("default", "bulk", "mail")
WORKER_CONCURRENCY = 2
PROBE_TIMEOUT_SECONDS = 1


class ProductionStack:
    """Redis, gunicorn, uvicorn, a worker for each queue and beat, on production settings."""

    def __init__(
        self,
        *,
        directory: Path,
        mail_sink: MailSink,
        push_service: MockPushService,
        http_server_count: int,
        variables: Mapping[str, str],
    ) -> None:
        self.directory = directory
        self.mail_sink = mail_sink
        self.push_service = push_service
        redis_port = find_free_port()
        socket_port = find_free_port()
        http_ports = [find_free_port() for _ in range(http_server_count)]
        self.http_urls = [f"http://{HOST}:{port}" for port in http_ports]
        self.socket_url = f"ws://{HOST}:{socket_port}/ws"
        self.environment = {
            "PATH": os.environ["PATH"],
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "PUBLIC_URL": self.http_urls[0],
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "EMAIL_URL": mail_sink.url,
            "DEFAULT_FROM_EMAIL": "Staycall <hello@staycall.example>",
            "EXPO_PUSH_URL": push_service.url,
            "MEDIA_ROOT": str(directory / "media"),
            "STATIC_ROOT": str(directory / "static"),
            **variables,
        }

        # Without persistence, a restart also loses every queued task.
        redis_options = ["--bind", HOST, "--port", str(redis_port), "--dir", str(directory)]
        self.redis = self._define(
            "redis",
            ["redis-server", *redis_options, "--save", ""],
            partial(is_port_open, redis_port),
        )
        self.http_servers = [self._define_http_server(port) for port in http_ports]
        socket_options = f"--host {HOST} --port {socket_port} --ws-max-size 4096"
        self.socket_server = self._define(
            "uvicorn",
            _build_command(f"uvicorn config.asgi:application --workers 1 {socket_options}"),
            partial(is_port_open, socket_port),
        )
        self.workers = {queue: self._define_worker(queue) for queue in QUEUES}
        self.beat = self._define(
            "beat",
            [*_build_command("celery --app config beat --schedule"), str(directory / "schedule")],
            lambda: True,
        )
        self.processes = [
            self.redis,
            *self.http_servers,
            self.socket_server,
            *self.workers.values(),
            self.beat,
        ]

    def start(self) -> None:
        """Start each process that is not running, and wait until all are ready."""
        self.redis.start()
        self.redis.wait_until_ready()
        for process in self.processes:
            process.start()
        for process in self.processes:
            process.wait_until_ready()

    def kill(self) -> None:
        for process in self.processes:
            process.kill()

    def read_logs(self) -> str:
        return "".join(process.log_path.read_text() for process in self.processes)

    def run_management_command(
        self, *arguments: str, **variables: str | None
    ) -> subprocess.CompletedProcess[str]:
        """Run manage.py on production settings. A variable whose value is None is unset."""
        environment = {**self.environment, **variables}
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=SERVER_DIRECTORY,
            env={name: value for name, value in environment.items() if value is not None},
            capture_output=True,
            text=True,
            check=False,
        )

    def _define(
        self, name: str, command: list[str], is_ready: Callable[[], bool]
    ) -> ManagedProcess:
        return ManagedProcess(command, self.environment, self.directory / f"{name}.log", is_ready)

    def _define_http_server(self, port: int) -> ManagedProcess:
        return self._define(
            f"gunicorn-{port}",
            _build_command(f"gunicorn --config python:config.gunicorn --bind {HOST}:{port}"),
            partial(_is_http_server_live, port),
        )

    def _define_worker(self, queue: str) -> ManagedProcess:
        node_name = f"{queue}@staycall"
        options = f"--queues {queue} --hostname {node_name} --concurrency {WORKER_CONCURRENCY}"
        worker: ManagedProcess = self._define(
            f"worker-{queue}",
            _build_command(
                f"celery --app config worker {options} --without-gossip --without-mingle"
            ),
            lambda: f"{node_name} ready." in worker.read_current_log(),
        )
        return worker


def _build_command(module_command: str) -> list[str]:
    return [sys.executable, "-m", *module_command.split()]


def _is_http_server_live(port: int) -> bool:
    try:
        return requests.get(f"http://{HOST}:{port}/health", timeout=PROBE_TIMEOUT_SECONDS).ok
    except requests.RequestException:
        return False


@contextmanager
def run_production_stack(
    database_url: str, *, http_server_count: int = 1, **variables: str
) -> Iterator[ProductionStack]:
    """Run the stack on the migrated database at `database_url`; `variables` are its settings."""
    with ExitStack() as resources:
        stack = ProductionStack(
            directory=Path(resources.enter_context(TemporaryDirectory(prefix="staycall-"))),
            mail_sink=resources.enter_context(MailSink()),
            push_service=resources.enter_context(MockPushService()),
            http_server_count=http_server_count,
            variables={"DATABASE_URL": database_url, **variables},
        )
        stack.run_management_command("collectstatic", "--no-input").check_returncode()
        resources.callback(stack.kill)
        stack.start()
        yield stack
