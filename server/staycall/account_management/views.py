from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.account_management.serializers import CurrentUserSerializer, ProfileInputSerializer
from staycall.account_management.services.deletion import delete_account
from staycall.account_management.services.profile import update_profile
from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.serializers import validate_input


class CurrentUserView(AuthenticatedView):
    @extend_schema(operation_id="get_current_user", responses=CurrentUserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(request.user, context={"request": request}).data)

    @extend_schema(
        operation_id="update_profile",
        request=ProfileInputSerializer,
        responses=CurrentUserSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        user = update_profile(
            user=request.user, **validate_input(ProfileInputSerializer, request.data)
        )
        return Response(CurrentUserSerializer(user, context={"request": request}).data)

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Erase the account. A future or current confirmed booking gives a 409."""
        delete_account(user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
