from staycall.bookings.services import create_booking
from staycall.stay_requests.tests.factories import PlaceResponseFactory


def book_stay(*, place=None, **request_fields):
    """Book an accepted offer through the real service. The defaults are StayRequestFactory's."""
    fields = {f"request__{name}": value for name, value in request_fields.items()}
    if place:
        fields |= {"place": place, "request__lat": place.lat, "request__lng": place.lng}
    response = PlaceResponseFactory(state="accepted", **fields)
    return create_booking(traveller=response.request.traveller, response_id=response.id)
