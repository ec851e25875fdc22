from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.client_ip import get_client_ip
from staycall.core.serializers import validate_input
from staycall.geo.cities import search_cities
from staycall.geo.ip_location import find_ip_city
from staycall.geo.pins import describe_pin
from staycall.geo.serializers import (
    CitySearchQuerySerializer,
    CitySerializer,
    IpLookupSerializer,
    PinDetailsSerializer,
    PinQuerySerializer,
)
from staycall.geo.time_zones import get_local_date, get_start_of_day
from staycall.places.models import CALENDAR_HORIZON_DAYS


class CitySearchView(AuthenticatedView):
    pagination_class = None

    @extend_schema(
        operation_id="search_cities",
        parameters=[CitySearchQuerySerializer],
        responses=CitySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Find cities by the start of their name in any language, best match first."""
        query = validate_input(CitySearchQuerySerializer, request.query_params)["query"]
        cities = search_cities(query, preferred_country=request.user.country)
        return Response(CitySerializer(cities, many=True).data)


class IpCityView(AuthenticatedView):
    @extend_schema(operation_id="get_ip_city", responses=IpLookupSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Locate the caller's IP address. `city` is null for a private or unknown address."""
        city = find_ip_city(get_client_ip(request))
        return Response(IpLookupSerializer({"city": city}).data)


class PinDetailsView(AuthenticatedView):
    @extend_schema(
        operation_id="get_pin_details",
        parameters=[PinQuerySerializer],
        responses=PinDetailsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the name, default currency and permitted dates of a request at this pin."""
        pin = describe_pin(**validate_input(PinQuerySerializer, request.query_params))
        today = get_local_date(pin.time_zone)
        tomorrow = today + timedelta(days=1)
        details = {
            "city_name": pin.city_name or None,
            "country": pin.country or None,
            "time_zone": pin.time_zone,
            "currency": pin.currency or request.user.currency,
            "earliest_check_in": tomorrow,
            "latest_check_in": today + timedelta(days=CALENDAR_HORIZON_DAYS - 1),
            "latest_check_out": today + timedelta(days=CALENDAR_HORIZON_DAYS),
            "earliest_expires_at": get_start_of_day(tomorrow, pin.time_zone),
        }
        return Response(PinDetailsSerializer(details).data)
