"""The HTTP server: `gunicorn --config python:config.gunicorn`."""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gthread"
threads = 4
# Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
keepalive = 75
# Invalid settings then stop the master, and the workers share the loaded code.
preload_app = True
# Its default path is in the home directory, where two instances would share it.
control_socket_disable = True
