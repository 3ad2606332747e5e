import socketserver
import threading


class TcpServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True


class LoopbackServer:
    """A TCP server that can stop and start again on the same port."""

    def __init__(self):
        self.port = 0
        self.server = None

    def start(self):
        self.server = TcpServer(
            ("127.0.0.1", self.port), lambda connection, *_: self.handle_connection(connection)
        )
        self.port = self.server.server_address[1]
        threading.Thread(target=self.server.serve_forever, args=[0.01], daemon=True).start()

    def stop(self):
        self.server.shutdown()
        self.server.server_close()

    def handle_connection(self, connection):
        raise NotImplementedError
