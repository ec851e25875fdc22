from uuid import uuid4

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models import Q
from django.db.models.functions import Round
from django.utils import timezone

from staycall.account_management.services.sessions import revoke_tokens
from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import SignInCode, User, UserBlock
from staycall.bookings.models import Booking
from staycall.core.database import lock_rows
from staycall.core.errors import ConflictError
from staycall.messaging.services import anonymize_messages
from staycall.notifications.services import delete_notification_data
from staycall.place_management.selectors import filter_own_places
from staycall.place_management.services.places import erase_places
from staycall.stay_requests.models import RequestState, StayRequest
from staycall.stay_requests.services.closing import close_user_activity
from staycall.stay_requests.services.sort_keys import erase_distances

DELETED_USER_NAME = "Deleted user"


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End the user's requests and offers and erase their personal data, or raise a 409.

    The row stays, anonymous, because other users' bookings, threads and reviews refer to it.
    """
    user = lock_active_user(user.id)
    requests = lock_rows(StayRequest.objects.filter(traveller=user))
    place_ids = [place.id for place in lock_rows(filter_own_places(user))]
    # Book needs one of the locks above, so no booking can appear after this check.
    if Booking.objects.filter_participant(user).filter_confirmed().exists():
        raise ConflictError(
            "You can delete your account once your confirmed bookings are cancelled or over.",
            code="account_has_booking",
        )

    erase_places(place_ids=place_ids)
    close_user_activity(
        requests=[request for request in requests if request.state == RequestState.OPEN],
        place_ids=place_ids,
    )
    # One decimal place is about 11 km: it keeps the city and no longer points at a home.
    StayRequest.objects.filter(traveller=user).update(
        note="", lat=Round("lat", precision=1), lng=Round("lng", precision=1)
    )
    erase_distances(traveller=user)
    anonymize_messages(user=user)
    delete_notification_data(user=user)
    revoke_tokens(user)
    _erase_identity(user)


def _erase_identity(user: User) -> None:
    SignInCode.objects.filter(email=user.email).delete()
    UserBlock.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    LogEntry.objects.filter(object_id=str(user.id)).update(object_repr=DELETED_USER_NAME)
    # The column is unique, so the replacement is one that nobody can have registered.
    user.email = f"{uuid4()}@deleted.invalid"
    user.display_name = DELETED_USER_NAME
    user.phone = user.country = ""
    user.set_unusable_password()
    user.is_active = user.is_staff = user.is_superuser = False
    user.deleted_at = timezone.now()
    user.save()
