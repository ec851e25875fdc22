"""What a notification is about. Its recipient may see all of it before any booking."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol
from uuid import UUID

from django.db.models import F

from staycall.stay_requests.models import PlaceResponse, StayRequest


@dataclass(frozen=True, kw_only=True)
class Subject:
    traveller_name: str
    place_name: str | None
    city_name: str
    check_in: date
    check_out: date
    nightly_minor: int
    currency: str


class SubjectReference(Protocol):
    @property
    def request_id(self) -> UUID: ...

    @property
    def response_id(self) -> UUID | None: ...


def load_subjects(references: Sequence[SubjectReference]) -> list[Subject]:
    """Return the subject of each reference, in at most two queries."""
    request_rows = StayRequest.objects.filter(
        id__in={reference.request_id for reference in references}
    ).values(
        "id",
        "city_name",
        "check_in",
        "check_out",
        "budget_minor",
        "currency",
        traveller_name=F("traveller__display_name"),
    )
    response_rows = PlaceResponse.objects.filter(
        id__in={reference.response_id for reference in references if reference.response_id}
    ).values_list("id", "place__name", "counter_minor")
    requests = {row["id"]: row for row in request_rows}
    responses: dict[UUID | None, tuple[str, int | None]] = {
        id_: (place_name, counter_minor) for id_, place_name, counter_minor in response_rows
    }

    def build_subject(reference: SubjectReference) -> Subject:
        request = requests[reference.request_id]
        place_name, counter_minor = responses.get(reference.response_id, (None, None))
        return Subject(
            traveller_name=request["traveller_name"],
            place_name=place_name,
            city_name=request["city_name"],
            check_in=request["check_in"],
            check_out=request["check_out"],
            nightly_minor=counter_minor or request["budget_minor"],
            currency=request["currency"],
        )

    return [build_subject(reference) for reference in references]
