import subprocess
import sys

import pytest

from stillbrook.settings import SERVER_DIRECTORY
from tests.support.concurrency import wait_until


class ServerProcess:
    """A `flask --app stillbrook` command, whose output goes to a file."""

    def __init__(self, args, log_path):
        self.log_path = log_path
        with log_path.open("w") as log:
            command = [sys.executable, "-m", "flask", "--app", "stillbrook", *args]
            self.process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=log, stderr=log)

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text):
        wait_until(lambda: text in self.read_log() or self.process.poll() is not None)
        assert text in self.read_log()

    def kill(self):
        self.process.kill()
        self.process.wait()


@pytest.fixture
def start_process(tmp_path, database_proxy, monkeypatch):
    """Return a function that starts a process whose database is behind `database_proxy`."""
    processes = []

    def start_command(*args):
        with monkeypatch.context() as patch:
            patch.setenv("DATABASE_URL", database_proxy.url)
            processes.append(ServerProcess(args, tmp_path / f"process-{len(processes)}.log"))
        return processes[-1]

    yield start_command
    for process in processes:
        process.kill()
