"""A loopback TCP proxy that can cut the connections between the server and MySQL or Redis."""

import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import urlsplit


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        if self.server.is_cut:
            return
        with socket.create_connection(self.server.target_address) as upstream:
            self.server.connections += [self.request, upstream]
            Thread(target=self.forward_data, args=(upstream, self.request), daemon=True).start()
            self.forward_data(self.request, upstream)

    def forward_data(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                if self.server.cut_trigger and self.server.cut_trigger in data:
                    self.server.cut_connections()
                if not self.server.is_discarding:
                    destination.sendall(data)
        shut_down_socket(destination)


class TcpProxy(ThreadingTCPServer):
    """Forwards to the host of `target_url`. `url` is the same URL through the proxy."""

    daemon_threads = True

    def __init__(self, target_url, default_port):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        target = urlsplit(target_url)
        credentials, separator, _ = target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self.server_address[1]}"
        self.url = target._replace(netloc=netloc).geturl()
        self.target_address = (target.hostname, target.port or default_port)
        self.connections = []
        self.is_cut = False
        # Accepts connections but forwards nothing, as a network that drops packets does.
        self.is_discarding = False
        # Bytes that cut all connections when they are about to be forwarded.
        self.cut_trigger = None
        Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def cut_connections(self):
        self.is_cut = True
        while self.connections:
            shut_down_socket(self.connections.pop())

    def restore_connections(self):
        self.is_cut = self.is_discarding = False
        self.cut_trigger = None

    def server_close(self):
        self.shutdown()
        self.cut_connections()
        super().server_close()
