"""What a user has been shown, and so can report or block. Anything else answers 404."""

from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from staycall.accounts.models import User, UserBlock
from staycall.messaging.selectors import filter_received_messages
from staycall.moderation.models import ReportTarget
from staycall.places.models import Place
from staycall.reviews.models import Review, ReviewSubject
from staycall.stay_requests.models import VISIBLE_TO_TRAVELLER, PlaceResponse


def list_blocks(blocker: User) -> QuerySet[UserBlock]:
    blocks = UserBlock.objects.filter(blocker=blocker)
    return blocks.select_related("blocked").order_by("-created_at", "-id")


def get_known_user(viewer: User, user_id: UUID) -> User:
    """Return another user who shares a request with `viewer` or wrote a review shown to them."""
    is_known = (
        _filter_responses_shown_to_traveller(viewer).filter(host=user_id).exists()
        or PlaceResponse.objects.filter(host=viewer, request__traveller=user_id).exists()
        or _filter_readable_reviews(viewer).filter(author=user_id).exists()
    )
    if not is_known:
        raise Http404
    return get_object_or_404(User, id=user_id)


def get_responsible_user(viewer: User, target_type: str, target_id: UUID) -> User:
    """Return the sender, author or host of a target that `viewer` can see, or that user."""
    match target_type:
        case ReportTarget.MESSAGE:
            return get_object_or_404(filter_received_messages(viewer), id=target_id).sender
        case ReportTarget.REVIEW:
            return get_object_or_404(_filter_readable_reviews(viewer), id=target_id).author
        case ReportTarget.PLACE:
            place_ids = _filter_responses_shown_to_traveller(viewer).values("place")
            return get_object_or_404(Place.objects.filter(id__in=place_ids), id=target_id).host
    return get_known_user(viewer, target_id)


def _filter_responses_shown_to_traveller(traveller: User) -> QuerySet[PlaceResponse]:
    return PlaceResponse.objects.filter(VISIBLE_TO_TRAVELLER, request__traveller=traveller)


def _filter_readable_reviews(viewer: User) -> QuerySet[Review]:
    """Keep others' reviews of `viewer`, of places shown to them and of guests who reached them."""
    is_place_shown = Exists(
        _filter_responses_shown_to_traveller(viewer).filter(place=OuterRef("place"))
    )
    is_guest_shown = Exists(
        PlaceResponse.objects.filter(host=viewer, request__traveller=OuterRef("recipient"))
    )
    return (
        Review.objects.filter_visible()
        .exclude(author=viewer)
        .filter(
            Q(recipient=viewer)
            | Q(is_place_shown, subject=ReviewSubject.PLACE)
            | Q(is_guest_shown, subject=ReviewSubject.GUEST)
        )
    )
