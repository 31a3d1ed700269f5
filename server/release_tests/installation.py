"""Runs the commands of an installed wheel, with nothing from the checkout on their path."""

import os
import re
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from beatline.core.settings import Settings
from tests.support.clients import PASSWORD, ApiClient, read_json
from tests.support.environment import REPOSITORY_ROOT, build_environment, wait_until
from tests.support.processes import find_free_port, is_port_open

DEPLOYMENT_GUIDE = (REPOSITORY_ROOT / "docs" / "deployment.md").read_text()


@dataclass(frozen=True)
class Installation:
    environment_directory: Path
    settings: Settings

    def build_process_options(self, **variables):
        search_path = f"{self.environment_directory / 'bin'}:{os.environ['PATH']}"
        environment = build_environment(self.settings) | variables | {"PATH": search_path}
        return {"cwd": self.environment_directory, "env": environment}

    def run_script(self, script, **variables):
        options = self.build_process_options(**variables)
        return subprocess.check_output(["sh", "-eu", "-c", script], text=True, **options)

    def run_documented_commands(self, heading, **variables):
        """Run the first shell block under `heading` in the deployment guide."""
        match = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", DEPLOYMENT_GUIDE, re.DOTALL)
        return self.run_script(match[1], **variables)

    @contextmanager
    def connect_as_admin(self, password=PASSWORD):
        """Start the server, and yield a client of the admin that the guide creates."""
        port = find_free_port()
        command = ["beatline", "serve", "--port", str(port)]
        credentials = {"companyCode": "HARBOUR", "employeeId": "A-1", "password": password}
        with (
            subprocess.Popen(command, **self.build_process_options()) as process,
            ApiClient(f"http://127.0.0.1:{port}") as client,
        ):
            try:
                wait_until(lambda: is_port_open(port), timeout_s=60)
                token = read_json(client.post("/auth/login", json=credentials))["token"]
                client.headers["Authorization"] = f"Bearer {token}"
                yield client
            finally:
                process.terminate()
