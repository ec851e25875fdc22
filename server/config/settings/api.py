"""Django REST framework and its OpenAPI schema."""

from config.settings.environment import env

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "staycall.accounts.authentication.BearerTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["staycall.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["staycall.core.renderers.OrjsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "staycall.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "staycall.core.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_FORMATTER_CLASS": "staycall.core.exception_handling.EncodableExceptionFormatter",
    "EXCEPTION_HANDLER_CLASS": "staycall.core.exception_handling.DatabaseOutageExceptionHandler",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Staycall API",
    "DESCRIPTION": "Travellers post a stay request, and nearby places answer it.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": True,
    "ENUM_NAME_OVERRIDES": {
        "AmenityEnum": "staycall.places.models.Amenity",
        "AnswerActionEnum": "staycall.stay_requests.serializers.inbox.ANSWER_ACTIONS",
        "BookingActionEnum": "staycall.bookings.serializers.BookingAction",
        "BookingStateEnum": "staycall.bookings.models.BookingState",
        "DevicePlatformEnum": "staycall.notifications.models.DevicePlatform",
        "FeedErrorCodeEnum": "staycall.places.models.FeedErrorCode",
        "NotificationKindEnum": "staycall.notifications.models.NotificationKind",
        "PlaceTypeEnum": "staycall.places.models.PlaceType",
        "ReportReasonEnum": "staycall.moderation.models.ReportReason",
        "RequestActionEnum": "staycall.stay_requests.serializers.requests.RequestAction",
        "RequestStateEnum": "staycall.stay_requests.models.RequestState",
        "ResponseActionEnum": "staycall.stay_requests.transitions.ResponseAction",
        "ResponseStateEnum": "staycall.stay_requests.models.ResponseState",
        "ReviewSubjectEnum": "staycall.reviews.models.ReviewSubject",
        "RoleEnum": "staycall.accounts.models.Role",
    },
}
