"""The default settings. A variable without a default must be set, or the process exits."""

from config.settings.base import *
from config.settings.base import DATABASE_OPTIONS
from config.settings.environment import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
# The address at which phones and mail recipients reach this server, without a trailing slash.
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")

DATABASES = {"default": {**env.db_url("DATABASE_URL"), "OPTIONS": DATABASE_OPTIONS}}
