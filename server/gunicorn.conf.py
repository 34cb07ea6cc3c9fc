"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the number of processes."""

wsgi_app = "config.wsgi"
worker_class = "gthread"
threads = 4
keepalive = 75
