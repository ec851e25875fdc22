"""The default settings. A variable without a default must be set, or the process exits."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.base import DATABASE_OPTIONS, MIDDLEWARE
from config.settings.environment import SERVER_DIRECTORY, env

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
# The address at which phones and mail recipients reach this server, without a trailing slash.
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")

# TLS ends at a reverse proxy, which must overwrite X-Forwarded-Proto.
_uses_https = PUBLIC_URL.startswith("https://")
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = _uses_https
SECURE_REDIRECT_EXEMPT = [r"^health(/ready)?$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = _uses_https
CSRF_COOKIE_SECURE = _uses_https

_security_middleware, *_other_middleware = MIDDLEWARE
MIDDLEWARE = [
    "staycall.core.request_logging.RequestLoggingMiddleware",
    _security_middleware,
    "whitenoise.middleware.WhiteNoiseMiddleware",
    *_other_middleware,
]

STATIC_ROOT = env.str("STATIC_ROOT", default=str(SERVER_DIRECTORY / "static"))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

_database = env.db_url("DATABASE_URL", engine="staycall.core.postgresql")
_session_timeout_seconds = {
    "statement_timeout": env.int("DATABASE_STATEMENT_TIMEOUT_SECONDS", default=15),
    "lock_timeout": env.int("DATABASE_LOCK_TIMEOUT_SECONDS", default=5),
    "idle_in_transaction_session_timeout": 120,
}
_database["OPTIONS"] = {
    "connect_timeout": 5,
    "options": " ".join(f"-c {name}={value}s" for name, value in _session_timeout_seconds.items()),
    # The delay between a pool's connection attempts doubles until `reconnect_timeout` resets it.
    "pool": {**DATABASE_OPTIONS["pool"], "timeout": 5, "reconnect_timeout": 2},
    **_database.get("OPTIONS", {}),
}
DATABASES = {"default": _database}

REDIS_URL = env.str("REDIS_URL")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # An idle layer blocks in Redis for 5 s, which must be less than `socket_timeout`.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 30, "socket_connect_timeout": 2}],
            # All sockets of a process share this capacity, and events above it are dropped.
            "capacity": 50_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
    "max_retries": 0,
    # With it, a Celery 5.7 worker exits if Redis goes down during a task. It would only redeliver
    # a dead worker's tasks after an hour, and the outbox and beat repeat those much sooner.
    "ack_emulation": False,
}
# A publisher gives up at once, as set above, and a worker reconnects without limit.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_TIME_LIMIT = 15 * 60
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# Celery otherwise closes the connection pool after every task. See `release_connections`.
CELERY_DB_REUSE_MAX = 10_000

_smtp = env.email_url("EMAIL_URL")
EMAIL_HOST = _smtp["EMAIL_HOST"]
EMAIL_PORT = _smtp["EMAIL_PORT"] or 25
EMAIL_HOST_USER = _smtp["EMAIL_HOST_USER"] or ""
EMAIL_HOST_PASSWORD = _smtp["EMAIL_HOST_PASSWORD"] or ""
EMAIL_USE_TLS = _smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

PUSH_SENDER = "staycall.notification_delivery.push.expo.ExpoPushSender"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "staycall.core.log_format.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "staycall": {"level": env.str("LOG_LEVEL", default="INFO")},
        "django": {"handlers": [], "level": "WARNING"},
        # RequestLoggingMiddleware already logs each 4xx response.
        "django.request": {"level": "ERROR"},
        "celery.apps.worker": {"level": "INFO"},
        "urllib3": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
