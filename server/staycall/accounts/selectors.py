from uuid import UUID

from django.db.models import Q

from staycall.accounts.models import UserBlock


def get_blocked_user_ids(user_id: UUID) -> set[UUID]:
    """Return the users whom `user_id` blocked or is blocked by."""
    blocks = UserBlock.objects.filter(Q(blocker_id=user_id) | Q(blocked_id=user_id))
    return {id_ for pair in blocks.values_list("blocker", "blocked") for id_ in pair} - {user_id}
