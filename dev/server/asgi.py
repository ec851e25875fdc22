"""The development server: HTTP, WebSockets and the periodic tasks in one process."""

import os

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.server.settings"

from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler

from config.asgi import application as production_application
from dev.server.scheduler import with_periodic_tasks

# The stubs allow only Django's own handler here, but any ASGI application works.
_application = ASGIStaticFilesHandler(production_application)  # type: ignore[arg-type]
application = with_periodic_tasks(_application)
