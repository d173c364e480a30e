"""Starts and stops the processes of a server, for development, tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
STOP_TIMEOUT_SECONDS = 3
CELERY_COMMAND = (
    sys.executable,
    # Containers run as root, which Celery answers with a warning of eight lines.
    *("-W", "ignore:You're running the worker with superuser"),
    *("-m", "celery", "--quiet", "--app", "favilla.worker"),
)

Process = subprocess.Popen[bytes]
Environment = Mapping[str, str]


def wait_until(condition: Callable[[], object], timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} is still false after {timeout_seconds} s")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(
    command: list[str], environment: Environment, port: int | None = None, stdout: int | None = None
) -> Iterator[Process]:
    """Run `command` until the context exits. With `port`, wait until it accepts connections."""
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stdout=stdout
    )
    try:
        if port is not None:
            wait_until(lambda: process.poll() is not None or is_port_open(port))
            if process.returncode is not None:
                raise subprocess.CalledProcessError(process.returncode, command)
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_redis(port: int | None = None) -> Iterator[str]:
    """Yield the URL of a private redis-server. Pass the same `port` again to simulate a restart."""
    port = port or find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    with run_process(["redis-server", *options], {}, port):
        yield f"redis://127.0.0.1:{port}"


def run_api(
    environment: Environment,
    port: int,
    *,
    host: str = "127.0.0.1",
    factory: str = "favilla.main:create_app",
    stdout: int | None = None,
) -> AbstractContextManager[Process]:
    uvicorn = [sys.executable, "-m", "uvicorn", factory, "--factory"]
    options = ["--host", host, "--port", str(port), "--log-level", "warning"]
    return run_process([*uvicorn, *options], environment, port, stdout)


def run_worker(
    environment: Environment, stdout: int | None = None
) -> AbstractContextManager[Process]:
    options = ["--without-mingle", "--without-gossip"]
    return run_process([*CELERY_COMMAND, "worker", *options], environment, stdout=stdout)


def run_beat(environment: Environment) -> AbstractContextManager[Process]:
    return run_process([*CELERY_COMMAND, "beat"], environment)
