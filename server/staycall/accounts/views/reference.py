"""Views that read no account: the country list, the operator's links and the app link page."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from staycall.accounts.countries import get_countries_by_code
from staycall.accounts.serializers import AboutSerializer, CountrySerializer
from staycall.core.views import PublicView

# The licences of the data that the server bundles require this attribution.
DATA_CREDITS = [
    {
        "name": "GeoNames",
        "usage": "City names",
        "license": "CC BY 4.0",
        "url": "https://www.geonames.org",
    },
    {
        "name": "IP Geolocation by DB-IP",
        "usage": "Your approximate city",
        "license": "CC BY 4.0",
        "url": "https://db-ip.com",
    },
    {
        "name": "© OpenStreetMap contributors",
        "usage": "Time zone boundaries",
        "license": "ODbL",
        "url": "https://www.openstreetmap.org/copyright",
    },
]


class CountryListView(APIView):
    @extend_schema(operation_id="list_countries", responses=CountrySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response([vars(country) for country in get_countries_by_code().values()])


class AboutView(PublicView):
    @extend_schema(operation_id="get_about", responses=AboutSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            {
                "support_url": settings.SUPPORT_URL or None,
                "terms_url": settings.TERMS_URL or None,
                "privacy_url": settings.PRIVACY_URL or None,
                "data_credits": DATA_CREDITS,
            }
        )


@require_safe
def render_app_link_page(request: HttpRequest, route: str) -> HttpResponse:
    """Render the page behind `build_app_link`. It changes nothing, as mail scanners fetch it."""
    return render(request, "accounts/open_app.html", {"app_url": settings.APP_LINK_PREFIX + route})
