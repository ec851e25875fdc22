"""Development settings: one process with in-memory stand-ins, so that only PostgreSQL is needed."""

from pathlib import Path

from config.settings.base import *
from config.settings.base import DATABASE_OPTIONS, INSTALLED_APPS, MIDDLEWARE
from config.settings.environment import env

DEBUG = True
SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default=f"http://127.0.0.1:{env.int('API_PORT', default=8000)}")

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/staycall"),
        "OPTIONS": DATABASE_OPTIONS,
    }
}

# Uploads and recorded mail and pushes, kept apart for each database.
DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data" / DATABASES["default"]["NAME"]
MEDIA_ROOT = str(DATA_DIRECTORY / "media")

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev.server"]

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "dev.server.mail.RecordingEmailBackend"
DEFAULT_FROM_EMAIL = "Staycall <hello@staycall.example>"
PUSH_SENDER = "dev.server.push.RecordingPushSender"

# The browser tests sign up hundreds of users from one address.
FAILED_SIGN_INS_PER_IP = SIGN_IN_MAILS_PER_IP = SIGN_UPS_PER_IP = 100_000

SUPPORT_URL = "mailto:support@staycall.example"
TERMS_URL = "https://staycall.example/terms"
PRIVACY_URL = "https://staycall.example/privacy"
