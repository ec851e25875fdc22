"""Hands tasks to Celery without making the caller wait for the broker."""

import logging
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from typing import Any

from celery import current_app
from celery.canvas import Signature
from celery.signals import task_postrun
from django.db import close_old_connections, transaction
from kombu.exceptions import OperationalError as BrokerError

logger = logging.getLogger(__name__)

# Its thread starts with the first task, and so after gunicorn or Celery has forked.
_publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-publisher")


def enqueue_on_commit(task: "Signature[Any]") -> None:
    """Enqueue `task` after the current transaction commits, or now if there is none.

    The task is lost, and the loss logged, when the broker is unreachable or the process dies.
    Work that must survive both is published as an outbox event.
    """
    transaction.on_commit(lambda: _enqueue(task), robust=True)


def _enqueue(task: "Signature[Any]") -> None:
    if current_app.conf.task_always_eager:
        task.apply_async()
    else:
        _publisher.submit(copy_context().run, _publish, task)


def _publish(task: "Signature[Any]") -> None:
    try:
        task.apply_async()
    except Exception as error:
        logger.warning("Task %s was not enqueued: %r", task.task, error)


def is_broker_reachable() -> bool:
    try:
        with current_app.connection_for_write() as broker:
            broker.ensure_connection(max_retries=0)
    except BrokerError:
        return False
    return True


@task_postrun.connect
def release_connections(task: Any, **kwargs: Any) -> None:
    """Return a worker's database connection to the pool, as the end of a request does."""
    if not task.request.is_eager:
        close_old_connections()
