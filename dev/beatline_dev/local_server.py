"""Runs the real API inside the current process, where time-machine controls its clock."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import httpx
import uvicorn
from fastapi import FastAPI


@contextmanager
def run_local_server(app: FastAPI) -> Iterator[httpx.Client]:
    """Serve `app` on a free loopback port, and yield a client for it."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_level="warning"))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    try:
        while not server.started:
            if not thread.is_alive():
                raise RuntimeError("uvicorn exited before it started listening")
            time.sleep(0.01)
        _, port = server.servers[0].sockets[0].getsockname()
        base_url = f"http://127.0.0.1:{port}"
        with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()
