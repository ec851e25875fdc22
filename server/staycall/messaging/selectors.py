from collections.abc import Collection
from uuid import UUID

from django.db.models import Count, F, Prefetch, Q, QuerySet

from staycall.accounts.models import Role, User
from staycall.accounts.public_serializers import PUBLIC_USER_FIELDS
from staycall.core.database import select_related_fields
from staycall.messaging.models import UNREAD_BY_HOST, UNREAD_BY_TRAVELLER, Message, Thread
from staycall.places.public_serializers import PLACE_REFERENCE_FIELDS
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.selectors.responses import filter_accessible_responses


def filter_thread_responses(user: User) -> QuerySet[PlaceResponse]:
    """Return the responses whose thread `user` can open, with the rows that `rules` reads."""
    return filter_accessible_responses(user).select_related(
        "request__traveller", "host", "booking", "thread"
    )


def list_threads(user: User, role: Role) -> QuerySet[Thread]:
    threads = Thread.objects.filter(Q(host=user) if role == Role.HOST else Q(traveller=user))
    # A second query, because PostgreSQL takes longer to plan one join of all seven tables.
    responses = select_related_fields(
        PlaceResponse.objects.all(),
        request=["state", "expires_at", "check_in", "check_out"],
        place=PLACE_REFERENCE_FIELDS,
        booking=["response", "state", "completes_at"],
    )
    return select_related_fields(
        threads.prefetch_related(Prefetch("response", responses)).order_by(
            "-last_message_at", "-id"
        ),
        traveller=PUBLIC_USER_FIELDS,
        last_message=["sender", "body", "created_at"],
    )


def list_messages(response: PlaceResponse, *, after: int, before: int) -> QuerySet[Message]:
    """Return the messages with a sequence between `after` and `before`, newest first."""
    messages = response.thread.messages.all() if response.has_thread else Message.objects.none()
    return messages.filter(sequence__gt=after, sequence__lt=before).order_by("-sequence")


def filter_user_threads(user: User) -> QuerySet[Thread]:
    return Thread.objects.filter(Q(traveller=user) | Q(host=user))


def filter_received_messages(user: User) -> QuerySet[Message]:
    return Message.objects.filter(thread__in=filter_user_threads(user)).exclude(sender=user)


def list_threaded_ids(responses: Collection[PlaceResponse]) -> list[UUID]:
    return [response.id for response in responses if response.has_thread]


def get_unread_counts(user: User, response_ids: Collection[UUID]) -> dict[UUID, int]:
    """Map each of the user's `response_ids` that has unread messages to their number."""
    if not response_ids:
        return {}
    counts = {
        thread.response_id: thread.count_unread(
            Role.HOST if thread.host_id == user.id else Role.TRAVELLER
        )
        for thread in Thread.objects.filter(response_id__in=response_ids)
    }
    return {response_id: count for response_id, count in counts.items() if count}


def list_host_unread_counts(responses: QuerySet[PlaceResponse]) -> list[tuple[UUID, UUID, int]]:
    """Return the request id, id and unread count of the `responses` unread by their host."""
    unread_responses = responses.annotate(
        unread_count=F("thread__last_sequence") - F("thread__host_read_sequence")
    ).filter(has_thread=True, unread_count__gt=0)
    return list(unread_responses.values_list("request_id", "id", "unread_count"))


def count_unread_threads(user: User) -> dict[Role, int]:
    """Return the number of threads with messages unread by `user`, for each role."""
    unread_threads = Thread.objects.filter(
        Q(UNREAD_BY_TRAVELLER, traveller=user) | Q(UNREAD_BY_HOST, host=user)
    )
    counts = unread_threads.aggregate(
        as_traveller=Count("id", filter=Q(traveller=user)), as_host=Count("id", filter=Q(host=user))
    )
    return {Role.TRAVELLER: counts["as_traveller"], Role.HOST: counts["as_host"]}
