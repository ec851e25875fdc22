import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

from config.settings.environment import SERVER_DIRECTORY

ResultT = TypeVar("ResultT")

HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(
    probe: Callable[[], ResultT], description: str, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> ResultT:
    """Return the first truthy result of `probe`, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := probe()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s until {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ManagedProcess:
    """A command in a process group of its own, which can be killed and started again."""

    command: Sequence[str]
    environment: Mapping[str, str]
    log_path: Path
    is_ready: Callable[[], bool]
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)
    _log_offset: int = field(default=0, init=False)

    @property
    def pid(self) -> int:
        assert self._process, f"{self.log_path.stem} is not running"
        return self._process.pid

    def start(self) -> None:
        """Start the process unless it runs, without waiting for it."""
        if self._process:
            return
        with self.log_path.open("a") as log_file:
            self._log_offset = log_file.tell()
            self._process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def read_current_log(self) -> str:
        """Return the output since the last start."""
        return self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def wait_until_ready(self) -> None:
        def probe() -> bool:
            if not self._process or self._process.poll() is not None:
                raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_current_log()}")
            return self.is_ready()

        wait_until(probe, f"{self.log_path.stem} is ready")

    @contextmanager
    def suspend(self) -> Iterator[None]:
        """Freeze the process and its children. Their connections stay open and never answer."""
        os.killpg(self.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.pid, signal.SIGCONT)

    def kill(self) -> None:
        """End the process and its children with SIGKILL, as a crash of their machine would."""
        if not self._process:
            return
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()
        self._process = None
