from argparse import ArgumentParser
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand
from django.db import transaction
from django.utils import timezone

from staycall.messaging.models import Message, Thread

MESSAGE_INTERVAL = timedelta(minutes=10)


class Command(BaseCommand):
    help = 'Extend a thread to --count messages, named "Message 2", "Message 3" and so on.'

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--response", type=UUID, required=True, help="It must have a thread.")
        parser.add_argument("--count", type=int, required=True)

    @transaction.atomic
    def handle(self, *args: Any, response: UUID, count: int, **options: Any) -> None:
        thread = Thread.objects.get(response_id=response)
        now = timezone.now()
        thread.messages.update(created_at=now - count * MESSAGE_INTERVAL)
        messages = Message.objects.bulk_create(
            Message(
                thread=thread,
                sender_id=thread.host_id if sequence % 2 else thread.traveller_id,
                sequence=sequence,
                body=f"Message {sequence}",
                created_at=now - (count - sequence) * MESSAGE_INTERVAL,
            )
            for sequence in range(thread.last_sequence + 1, count + 1)
        )
        thread.last_message = messages[-1]
        thread.last_message_at = now
        thread.last_sequence = thread.host_read_sequence = thread.traveller_read_sequence = count
        thread.save()
