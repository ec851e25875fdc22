from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.rate_limits import RateLimit
from staycall.core.serializers import validate_input
from staycall.moderation.selectors import list_blocks
from staycall.moderation.serializers import (
    BlockedUserSerializer,
    ReportInputSerializer,
    ReportSerializer,
)
from staycall.moderation.services.blocks import block_user, unblock_user
from staycall.moderation.services.reports import create_report

REPORT_LIMIT = RateLimit(
    code="too_many_reports",
    max_count=20,
    window=timedelta(days=1),
    message="You can send at most 20 reports a day.",
)


class ReportListView(AuthenticatedView):
    @extend_schema(
        operation_id="create_report",
        request=ReportInputSerializer,
        responses={201: ReportSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(ReportInputSerializer, request.data)
        REPORT_LIMIT.consume(request.user.id)
        report = create_report(reporter=request.user, **fields)
        return Response(ReportSerializer(report).data, status.HTTP_201_CREATED)


class BlockedUserListView(AuthenticatedView):
    @extend_schema(operation_id="list_blocked_users", responses=BlockedUserSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.render_page(self.get_page(list_blocks(request.user)), BlockedUserSerializer)


class BlockedUserView(AuthenticatedView):
    @extend_schema(operation_id="block_user", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        block_user(blocker=request.user, user_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unblock_user", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        unblock_user(blocker=request.user, user_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
