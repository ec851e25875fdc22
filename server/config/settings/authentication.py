"""Users, passwords, session tokens and the operator's links."""

from datetime import timedelta

from config.settings.environment import env

AUTH_USER_MODEL = "accounts.User"

PASSWORD_HASHERS = ["django.contrib.auth.hashers.BCryptSHA256PasswordHasher"]

AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Migrations with a foreign key to the swappable token model read this setting.
KNOX_TOKEN_MODEL = "knox.AuthToken"

REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=90),
    "AUTO_REFRESH": True,
    "MIN_REFRESH_INTERVAL": int(timedelta(days=1).total_seconds()),
}

# Counts per 15 minutes. They exceed the limits per e-mail address, since users can share an IP.
FAILED_SIGN_INS_PER_IP = env.int("FAILED_SIGN_INS_PER_IP", default=100)
SIGN_IN_MAILS_PER_IP = env.int("SIGN_IN_MAILS_PER_IP", default=50)
SIGN_UPS_PER_IP = env.int("SIGN_UPS_PER_IP", default=50)

# A link in a mail opens the app at this prefix followed by the route's path.
APP_LINK_PREFIX = env.str("APP_LINK_PREFIX", default="staycall://")

# Shown in the app's About screen, which omits an empty one.
SUPPORT_URL = env.str("SUPPORT_URL", default="")
TERMS_URL = env.str("TERMS_URL", default="")
PRIVACY_URL = env.str("PRIVACY_URL", default="")
