from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from config import celery_app
from staycall.outbox import services
from staycall.outbox.models import EventKind, OutboxEvent
from staycall.outbox.services import process_event_once, publish_event

pytestmark = pytest.mark.django_db


@pytest.fixture
def enqueued_tasks(monkeypatch):
    tasks = []
    monkeypatch.setattr(services, "enqueue_on_commit", tasks.append)
    return tasks


def publish_any_event():
    return publish_event(EventKind.PLACES_CHANGED, place_ids=[])


def test_event_is_delivered_after_the_commit(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        publish_any_event()
        assert OutboxEvent.objects.get().delivered_at is None

    assert OutboxEvent.objects.get().delivered_at == timezone.now()


def test_rolled_back_event_is_neither_stored_nor_enqueued(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks, transaction.atomic():
        publish_any_event()
        transaction.set_rollback(True)

    assert (OutboxEvent.objects.count(), callbacks) == (0, [])


@pytest.mark.parametrize(
    ("kind", "queue"),
    [
        (EventKind.MESSAGE_CREATED, "default"),
        (EventKind.REQUEST_CREATED, "bulk"),
        (EventKind.REQUEST_CLOSED, "bulk"),
        (EventKind.BULK_PUSH_REQUESTED, "bulk"),
        (EventKind.BOOKING_MAIL_REQUESTED, "mail"),
    ],
)
def test_event_goes_to_the_queue_of_its_kind(enqueued_tasks, kind, queue):
    publish_event(kind)

    assert [task.options["queue"] for task in enqueued_tasks] == [queue]


def test_event_is_processed_once():
    event = publish_any_event()
    process = Mock()

    process_event_once(event, process)
    process_event_once(event, process)

    assert process.call_count == 1


def test_failed_processing_undoes_its_writes_and_leaves_the_event_undelivered():
    def publish_and_fail(event):
        publish_any_event()
        raise ConnectionError

    with pytest.raises(ConnectionError):
        process_event_once(publish_any_event(), publish_and_fail)

    assert OutboxEvent.objects.get().delivered_at is None


def test_only_overdue_undelivered_events_are_enqueued_again(enqueued_tasks, clock):
    overdue = publish_any_event()
    process_event_once(publish_any_event(), Mock())
    clock.shift(30)
    publish_any_event()
    enqueued_tasks.clear()

    services.retry_undelivered_events()

    assert [task.args for task in enqueued_tasks] == [(overdue.id,)]


def test_retry_delay_doubles_up_to_an_hour(clock):
    event = publish_any_event()
    delays_in_minutes = []

    for _ in range(8):
        clock.move_to(event.retry_at)
        services.retry_undelivered_events()
        event.refresh_from_db()
        delays_in_minutes.append((event.retry_at - timezone.now()) / timedelta(minutes=1))

    assert delays_in_minutes == [1, 2, 4, 8, 16, 32, 60, 60]


def test_event_that_always_fails_blocks_no_other(clock, django_capture_on_commit_callbacks):
    failing_event = publish_event(EventKind.MESSAGE_CREATED)
    publish_any_event()
    clock.shift(30)

    with django_capture_on_commit_callbacks(execute=True):
        services.retry_undelivered_events()

    assert list(OutboxEvent.objects.filter(delivered_at=None)) == [failing_event]


@pytest.mark.parametrize(("age_days", "remaining_count"), [(1, 2), (2, 1), (8, 0)])
def test_delivered_events_are_kept_a_day_and_others_a_week(clock, age_days, remaining_count):
    process_event_once(publish_any_event(), Mock())
    publish_any_event()
    clock.shift(timedelta(days=age_days))

    services.delete_old_events()

    assert OutboxEvent.objects.count() == remaining_count


def test_every_periodic_task_exists():
    celery_app.loader.import_default_modules()

    assert settings.CELERY_BEAT_SCHEDULE.keys() - celery_app.tasks.keys() == set()
