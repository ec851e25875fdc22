"""Settings that every environment shares. Secrets and service addresses are not among them."""

import django_stubs_ext

from config.settings.api import *
from config.settings.authentication import *
from config.settings.environment import SERVER_DIRECTORY, env
from config.settings.tasks import *

# Lets generic Django classes be subscripted at run time, as their type stubs require.
django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "drf_standardized_errors",
    "knox",
    "rest_framework",
    "staycall.core",
    "staycall.geo",
    "staycall.outbox",
    "staycall.accounts",
    "staycall.notifications",
    "staycall.places",
    "staycall.stay_requests",
    "staycall.bookings",
    "staycall.messaging",
    "staycall.reviews",
    "staycall.place_management",
    "staycall.account_management",
    "staycall.moderation",
    "staycall.notification_delivery",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

DATABASE_OPTIONS = {
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
    },
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_I18N = False

STATIC_URL = "static/"
STATIC_ROOT = SERVER_DIRECTORY / "static"
MEDIA_URL = "media/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "media"))

# A newer GeoIP2 or DB-IP city database; the bundled one is used when this is empty.
GEOIP_CITY_PATH = env.str("GEOIP_CITY_PATH", default="")
