"""What the admin pages share: no direct edits, cheap lists, and actions that call services."""

from collections.abc import Callable
from functools import reduce
from operator import or_
from typing import Any, ClassVar, cast
from uuid import UUID

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import Model, Q, QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils.functional import cached_property
from django.utils.html import format_html

from staycall.accounts.models import User, normalize_email

MAX_COUNTED_ROWS = 10_000

Action = Callable[["ReadOnlyAdmin", HttpRequest, QuerySet[Any]], TemplateResponse | None]


class CappedPaginator(Paginator[Any]):
    """Stops counting at MAX_COUNTED_ROWS, so that a list of millions opens at once."""

    @cached_property
    def count(self) -> int:
        return cast(QuerySet[Any], self.object_list).order_by()[:MAX_COUNTED_ROWS].count()


class ReadOnlyAdmin(admin.ModelAdmin[Any]):
    """Shows records and runs actions. A form could change state around the services' rules."""

    paginator = CappedPaginator
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    list_per_page = 50
    # Sorting by a column without an index would read the whole table.
    ordering: ClassVar[tuple[str, ...]] = ("pk",)
    sortable_by = ()
    # The fields that a search for an id, and one for an account's e-mail address, compare.
    id_fields: tuple[str, ...] = ("id",)
    user_fields: tuple[str, ...]
    # The admin shows its search box only while this is not empty.
    search_fields: ClassVar[tuple[str, ...]] = ("id",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("moderation.change_report")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        """Look up an id or an e-mail address by index. Other text goes to `search_fields`."""
        if record_id := _parse_uuid(search_term):
            return _filter_any_field(queryset, self.id_fields, record_id), False
        if "@" in search_term:
            user = User.objects.filter(email=normalize_email(search_term)).first()
            if user is None:
                return queryset.none(), False
            return _filter_any_field(queryset, self.user_fields, user.id), False
        return super().get_search_results(request, queryset, search_term)


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text.strip())
    except ValueError:
        return None


def _filter_any_field(
    queryset: QuerySet[Any], field_names: tuple[str, ...], value: UUID
) -> QuerySet[Any]:
    return queryset.filter(reduce(or_, (Q(**{name: value}) for name in field_names)))


def render_record_link(record: Model) -> str:
    view_name = f"admin:{record._meta.app_label}_{record._meta.model_name}_change"
    return format_html('<a href="{}">{}</a>', reverse(view_name, args=[record.pk]), record)


def render_search_link(model: type[Model], record_id: UUID, *, label: str) -> str:
    """Link to the list of `model`, which has the actions, searched for `record_id`."""
    view_name = f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist"
    return format_html('<a href="{}?q={}">{}</a>', reverse(view_name), record_id, label)


def build_action(name: str, *, consequence: str, run: Callable[[Any], None]) -> Action:
    """Return an admin action that asks for confirmation, then calls `run` with each record."""
    title = name.replace("_", " ").capitalize()

    @admin.action(description=title, permissions=["moderate"])
    def run_action(
        model_admin: ReadOnlyAdmin, request: HttpRequest, queryset: QuerySet[Any]
    ) -> TemplateResponse | None:
        records = list(queryset[: model_admin.list_per_page])
        if "is_confirmed" not in request.POST:
            context = {
                **model_admin.admin_site.each_context(request),
                "title": f"{title}?",
                "action_name": name,
                "consequence": consequence,
                "records": records,
            }
            return TemplateResponse(request, "moderation/confirm_action.html", context)
        for record in records:
            run(record)
            model_admin.log_change(request, record, title)
        model_admin.message_user(request, f"{title}: done for {len(records)}.")
        return None

    # The admin identifies an action by its function's name.
    run_action.__name__ = name
    return run_action
