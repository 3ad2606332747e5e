"""gunicorn reads this file from its working directory. Command-line options override it."""

import os

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# One thread per pooled database connection. Threads also let the proxy keep connections alive.
threads = 5
# A missing setting then stops start-up once, before any worker is forked.
preload_app = True
