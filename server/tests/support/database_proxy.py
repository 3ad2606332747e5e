import select
import socket
from contextlib import suppress

from sqlalchemy import make_url

from tests.support.loopback_server import LoopbackServer


class DatabaseProxy(LoopbackServer):
    """Forwards to PostgreSQL. Stopping it is an outage for its clients alone."""

    def __init__(self, database_url):
        super().__init__()
        self.target_url = make_url(database_url)
        self.connections = []
        # When set, a connection is dropped instead of forwarding a request with these bytes.
        self.disconnect_marker = None

    @property
    def url(self):
        # Without TLS, so that disconnect_marker can match.
        url = self.target_url.set(host="127.0.0.1", port=self.port, query={"sslmode": "disable"})
        return url.render_as_string(hide_password=False)

    def stop(self):
        super().stop()
        for connection in self.connections:
            with suppress(OSError):  # Its client has already closed it.
                connection.shutdown(socket.SHUT_RDWR)

    def handle_connection(self, connection):
        self.connections.append(connection)
        address = (self.target_url.host, self.target_url.port or 5432)
        with socket.create_connection(address) as upstream, suppress(ConnectionError):
            peers = {connection: upstream, upstream: connection}
            while True:
                source = select.select(list(peers), [], [])[0][0]
                data = source.recv(65536)
                if not data or (self.disconnect_marker and self.disconnect_marker in data):
                    return
                peers[source].sendall(data)
