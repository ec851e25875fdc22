"""The development server: HTTP, WebSockets and the periodic tasks in one process."""

import os

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.server.settings"

from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler

from config.asgi import application as production_application
from dev.server.scheduler import with_periodic_tasks

application = with_periodic_tasks(ASGIStaticFilesHandler(production_application))
