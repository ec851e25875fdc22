from typing import Any

from babel import Locale
from rest_framework import serializers

from staycall.core.serializers import CurrencyExponentField, LatitudeField, LongitudeField
from staycall.geo.cities import City

MAX_QUERY_LENGTH = 100


class CitySearchQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH)


class CitySerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    region = serializers.CharField(help_text="The state of a US city; otherwise empty.")
    country = serializers.CharField()
    country_name = serializers.SerializerMethodField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()

    def get_country_name(self, city: City) -> str:
        return str(Locale("en").territories.get(city.country, city.country))


class IpCitySerializer(serializers.Serializer[Any]):
    name = serializers.CharField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class IpLookupSerializer(serializers.Serializer[Any]):
    city = IpCitySerializer(allow_null=True)


class PinQuerySerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()


class PinDetailsSerializer(serializers.Serializer[Any]):
    city_name = serializers.CharField(allow_null=True)
    country = serializers.CharField(allow_null=True)
    time_zone = serializers.CharField()
    currency = serializers.CharField(help_text="That of the pin's country, else the account's.")
    currency_exponent = CurrencyExponentField()
    earliest_check_in = serializers.DateField(help_text="Tomorrow at the pin.")
    latest_check_in = serializers.DateField()
    latest_check_out = serializers.DateField()
    earliest_expires_at = serializers.DateTimeField(
        help_text="The deadline of a request for earliest_check_in. The dates change then."
    )
