import json
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from staycall.core.errors import FieldError


class KeysetPagination(BasePagination):
    """Cursor pages over the queryset's own `order_by`.

    The ordering must name non-null fields or annotations of the row, and end with a unique one.
    The cursor holds all of them, so ties page correctly; DRF's CursorPagination holds the first.
    """

    page_size = 20

    def paginate_queryset(
        self, queryset: QuerySet[Any], request: Request, view: Any = None
    ) -> list[Any]:
        ordering = [str(term) for term in queryset.query.order_by]
        signer = signing.Signer(salt=f"{queryset.model._meta.label}:{','.join(ordering)}")
        if cursor := request.query_params.get("cursor"):
            queryset = queryset.filter(_build_after_filter(ordering, _decode(signer, cursor)))

        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        self.next_cursor = None
        if len(rows) > self.page_size:
            position = [getattr(page[-1], term.removeprefix("-")) for term in ordering]
            self.next_cursor = signer.sign_object(json.dumps(position, default=str))
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [
            {
                "name": "cursor",
                "in": "query",
                "required": False,
                "description": "The `next` value of the previous page.",
                "schema": {"type": "string"},
            }
        ]


def _decode(signer: signing.Signer, cursor: str) -> list[Any]:
    try:
        return list(json.loads(signer.unsign_object(cursor)))
    except signing.BadSignature as error:
        raise FieldError(
            "cursor", "cursor is not the `next` value of this list.", code="invalid_cursor"
        ) from error


def _build_after_filter(ordering: list[str], position: list[Any]) -> Q:
    """Match the rows that sort after `position`, in a form that an index range can serve."""
    name = ordering[0].removeprefix("-")
    comparison = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{name}__{comparison}": position[0]})
    if len(ordering) == 1:
        return is_after
    is_after_or_tied = Q(**{f"{name}__{comparison}e": position[0]})
    return is_after_or_tied & (is_after | _build_after_filter(ordering[1:], position[1:]))
