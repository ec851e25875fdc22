from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from staycall.accounts.models import normalize_email

MAX_EMAIL_LENGTH = 254
MAX_SECRET_LENGTH = 256


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_SECRET_LENGTH, trim_whitespace=False, **kwargs)


class SignUpInputSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField(validators=[validate_password])


class PasswordSignInInputSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField()


class SignInMailInputSerializer(serializers.Serializer[Any]):
    email = EmailField()


class LinkSignInInputSerializer(serializers.Serializer[Any]):
    """Either the `token` of the mailed link, or the `email` and the mailed `code`."""

    token = serializers.CharField(required=False, max_length=MAX_SECRET_LENGTH)
    email = EmailField(required=False)
    code = serializers.CharField(required=False, max_length=MAX_SECRET_LENGTH)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if set(attrs) not in ({"token"}, {"email", "code"}):
            raise serializers.ValidationError("Send either token, or email and code.")
        return attrs


class PasswordChangeInputSerializer(serializers.Serializer[Any]):
    current_password = PasswordField(
        default="", allow_blank=True, help_text="Needed while is_current_password_required."
    )
    new_password = PasswordField(validators=[validate_password])


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class LinkSessionSerializer(SessionSerializer):
    was_password_revoked = serializers.BooleanField(
        help_text="The address was unverified, so its earlier password and tokens were revoked."
    )


class CountrySerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="ISO 3166-1 alpha-2.")
    name = serializers.CharField()
    currency = serializers.CharField()
    calling_code = serializers.IntegerField()
    example_phone = serializers.CharField()


class DataCreditSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    usage = serializers.CharField()
    license = serializers.CharField()
    url = serializers.URLField()


class AboutSerializer(serializers.Serializer[Any]):
    support_url = serializers.CharField(allow_null=True)
    terms_url = serializers.CharField(allow_null=True)
    privacy_url = serializers.CharField(allow_null=True)
    data_credits = DataCreditSerializer(many=True)
