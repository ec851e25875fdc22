from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from staycall.accounts.models import User


class AuthenticatedRequest(Request):
    """The type of a request that has passed the default IsAuthenticated permission."""

    user: User


class AuthenticatedView(GenericAPIView[Any]):
    request: AuthenticatedRequest

    def get_page(self, queryset: QuerySet[Any]) -> list[Any]:
        """Return the rows of `queryset` that the `cursor` query parameter selects."""
        return list(self.paginate_queryset(queryset) or [])

    def render_page(
        self, page: list[Any], serializer_class: type[Serializer[Any]], **context: Any
    ) -> Response:
        """Return the `{results, next}` response for the result of `get_page`."""
        serializer = serializer_class(page, many=True, context={"request": self.request, **context})
        return self.get_paginated_response(serializer.data)
