from dev.server.push import read_recorded_pushes
from staycall.notifications.models import Notification
from staycall.outbox.models import OutboxEvent


def list_notifications():
    """Return (recipient's name, kind) for every stored notification."""
    return sorted(Notification.objects.values_list("recipient__display_name", "kind"))


def list_pushes():
    return sorted((push.token, push.title, push.body) for push in read_recorded_pushes())


def discard_events():
    """Forget the events of a test's arrangement."""
    OutboxEvent.objects.all().delete()
