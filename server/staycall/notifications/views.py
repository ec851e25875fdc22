from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.serializers import validate_input
from staycall.messaging.selectors import count_unread_threads
from staycall.notification_delivery.subjects import load_subjects
from staycall.notifications.selectors import (
    count_unread_notifications,
    get_preferences,
    list_notifications,
)
from staycall.notifications.serializers import (
    BadgesSerializer,
    DeviceInputSerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    NotificationsReadInputSerializer,
    PreferencesInputSerializer,
)
from staycall.notifications.services import (
    mark_notifications_read,
    register_device,
    update_preferences,
)
from staycall.stay_requests.selectors.inbox import count_new_requests


class NotificationListView(AuthenticatedView):
    @extend_schema(operation_id="list_notifications", responses=NotificationSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the caller's notifications of both roles, newest first."""
        page = self.get_page(list_notifications(request.user))
        for notification, subject in zip(page, load_subjects(page), strict=True):
            notification.subject = subject
        return self.render_page(page, NotificationSerializer)


class MarkNotificationsReadView(AuthenticatedView):
    @extend_schema(
        operation_id="mark_notifications_read",
        request=NotificationsReadInputSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(NotificationsReadInputSerializer, request.data)
        mark_notifications_read(user=request.user, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BadgesView(AuthenticatedView):
    @extend_schema(operation_id="get_badges", responses=BadgesSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Count what waits for the caller, for the tab bar and the bell."""
        badges = {
            "new_request_count": count_new_requests(request.user),
            "unread_thread_counts": count_unread_threads(request.user),
            "unread_notification_count": count_unread_notifications(request.user),
        }
        return Response(BadgesSerializer(badges).data)


class NotificationPreferencesView(AuthenticatedView):
    @extend_schema(
        operation_id="get_notification_preferences", responses=NotificationPreferencesSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        preferences = get_preferences(request.user)
        return Response(NotificationPreferencesSerializer(preferences).data)

    @extend_schema(
        operation_id="update_notification_preferences",
        request=PreferencesInputSerializer,
        responses=NotificationPreferencesSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        """Change which pushes the caller gets. The inbox, reach and activity are unaffected."""
        changes = validate_input(PreferencesInputSerializer, request.data, partial=True)
        preferences = update_preferences(user=request.user, **changes)
        return Response(NotificationPreferencesSerializer(preferences).data)


class DeviceView(AuthenticatedView):
    @extend_schema(
        operation_id="register_device", request=DeviceInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send the caller's pushes to this device until the current session ends."""
        fields = validate_input(DeviceInputSerializer, request.data)
        register_device(auth_token=request.auth, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
