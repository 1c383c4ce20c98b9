"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

wsgi_app = "pitchoun.wsgi:app"
worker_class = "gevent"
# Each open socket holds one connection.
worker_connections = 5000
keepalive = 75
graceful_timeout = 10
