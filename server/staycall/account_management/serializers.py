from typing import Any

from rest_framework import serializers

from staycall.account_management.selectors import is_country_locked
from staycall.accounts.countries import format_phone, get_countries_by_code
from staycall.accounts.models import User
from staycall.accounts.public_serializers import PublicUserSerializer
from staycall.core.serializers import CurrencyExponentField


class CurrentUserSerializer(PublicUserSerializer):
    email = serializers.CharField()
    phone = serializers.CharField(help_text="E.164. Empty until the profile is set up.")
    formatted_phone = serializers.SerializerMethodField()
    country = serializers.CharField(help_text="Empty until the profile is set up.")
    currency = serializers.CharField()
    currency_exponent = CurrencyExponentField()
    is_country_locked = serializers.SerializerMethodField()
    is_profile_complete = serializers.BooleanField()
    has_password = serializers.BooleanField()
    is_current_password_required = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_formatted_phone(self, user: User) -> str:
        return format_phone(user.phone)

    def get_is_country_locked(self, user: User) -> bool:
        return is_country_locked(user)

    def get_is_current_password_required(self, user: User) -> bool:
        return user.is_current_password_required(self.context["request"].auth)


class ProfileInputSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(required=False, max_length=60)
    phone = serializers.CharField(
        required=False, max_length=40, help_text="International, or national in `country`."
    )
    country = serializers.CharField(required=False, help_text="ISO 3166-1 alpha-2.")

    def validate_country(self, country: str) -> str:
        if country.upper() not in get_countries_by_code():
            raise serializers.ValidationError("Choose a country from the list.", "unknown_country")
        return country.upper()
