"""The development server: HTTP, WebSockets and the periodic tasks in one process."""

import os

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.server.settings"

from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler

from config.asgi import application as production_application
from config.warm_up import load_lazy_data
from dev.server.scheduler import add_periodic_tasks

load_lazy_data()

# The stubs allow only Django's own handler here, but any ASGI application works.
_application = ASGIStaticFilesHandler(production_application)  # type: ignore[arg-type]
application = add_periodic_tasks(_application)
