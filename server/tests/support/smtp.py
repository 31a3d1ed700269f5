"""A loopback SMTP server that keeps the messages that it receives."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class SmtpServer:
    """Refuses connections outside `accept_connections`."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.refused_addresses = set()

    @property
    def settings_overrides(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_from": "alerts@example.com",
        }

    @contextmanager
    def accept_connections(self):
        controller = Controller(self, hostname="127.0.0.1", port=self.port)
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def list_messages(self, address):
        return [message for message in self.messages if message["To"] == address]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return f"550 No such user: {envelope.rcpt_tos[0]}"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
