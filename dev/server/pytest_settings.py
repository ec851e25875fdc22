"""Settings of the pytest suite."""

from dev.server.settings import *

DEBUG = False
PUBLIC_URL = "https://staycall.example"
CELERY_TASK_EAGER_PROPAGATES = True
