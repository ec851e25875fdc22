from importlib import import_module

from django.apps import AppConfig


class NotificationDeliveryConfig(AppConfig):
    name = "staycall.notification_delivery"

    def ready(self) -> None:
        # The outbox enqueues its task by name, and only a worker discovers tasks by itself.
        import_module(f"{self.name}.tasks")
