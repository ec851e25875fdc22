"""Stands in for Celery beat."""

import asyncio
import itertools
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any

from asgiref.sync import ThreadSensitiveContext
from channels.db import database_sync_to_async

from config import celery_app

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

TICK_INTERVAL = timedelta(minutes=1)


def run_periodic_tasks(elapsed: timedelta = timedelta()) -> None:
    """Run each periodic task whose interval divides `elapsed`; by default, all of them."""
    celery_app.loader.import_default_modules()
    for entry in celery_app.conf.beat_schedule.values():
        if not elapsed % entry["schedule"]:
            celery_app.tasks[entry["task"]].apply()


async def _run_scheduler() -> None:
    async with ThreadSensitiveContext():
        for tick in itertools.count(1):
            await asyncio.sleep(TICK_INTERVAL.total_seconds())
            await database_sync_to_async(run_periodic_tasks)(tick * TICK_INTERVAL)


def add_periodic_tasks(application: AsgiApplication) -> AsgiApplication:
    """Run the scheduler for the lifespan of `application`.

    It shares the server's event loop, because the in-memory channel layer wakes no other.
    """

    async def handle_connection(scope: Any, receive: Any, send: Any) -> None:
        if scope["type"] != "lifespan":
            await application(scope, receive, send)
            return
        await receive()
        scheduler = asyncio.create_task(_run_scheduler())
        await send({"type": "lifespan.startup.complete"})
        await receive()
        scheduler.cancel()
        await send({"type": "lifespan.shutdown.complete"})

    return handle_connection
