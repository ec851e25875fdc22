from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from staycall.accounts.models import User, UserBlock
from staycall.core.database import lock_rows
from staycall.moderation.selectors import get_known_user
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    send_socket_event_on_commit,
)
from staycall.stay_requests.services.answers import close_responses_between


@transaction.atomic
def block_user(*, blocker: User, user_id: UUID) -> None:
    """Block a user and close the pair's open responses. A confirmed booking is unaffected."""
    blocked = get_known_user(blocker, user_id)
    lock_rows(User.objects.filter(id__in=[blocker.id, blocked.id]))
    UserBlock.objects.get_or_create(blocker=blocker, blocked=blocked)
    close_responses_between(first_user_id=blocker.id, second_user_id=blocked.id)
    _refresh_open_threads(blocker.id, blocked.id)


@transaction.atomic
def unblock_user(*, blocker: User, user_id: UUID) -> None:
    """Let later requests reach the pair again. Responses that the block closed stay closed."""
    get_object_or_404(UserBlock, blocker=blocker, blocked=user_id).delete()
    _refresh_open_threads(blocker.id, user_id)


def _refresh_open_threads(*user_ids: UUID) -> None:
    send_socket_event_on_commit(user_ids, SocketEvent(SocketEventType.RESPONSE_CHANGED))
