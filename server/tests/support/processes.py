"""Runs the `beatline` command in a process of its own."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support.environment import build_environment, wait_until

# Poetry can write a relative interpreter path into the script, which fails in other directories.
BEATLINE_COMMAND = (sys.executable, Path(sys.executable).with_name("beatline"))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_server_process(settings, worker_count=1, log_file=subprocess.DEVNULL):
    """Run `beatline serve`, and yield its base URL and its process."""
    port = find_free_port()
    command = [*BEATLINE_COMMAND, "serve", "--port", str(port), "--workers", str(worker_count)]
    environment = os.environ | build_environment(settings)
    with subprocess.Popen(command, env=environment, stderr=log_file) as process:
        try:
            wait_until(lambda: is_port_open(port), timeout_s=60)
            yield f"http://127.0.0.1:{port}", process
        finally:
            process.terminate()
