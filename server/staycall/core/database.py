"""PostgreSQL features that Django's ORM lacks."""

from collections.abc import Iterable, Sequence
from operator import attrgetter
from typing import Any, TypeVar
from uuid import UUID

from django.contrib.postgres.fields import DateRangeField
from django.contrib.postgres.lookups import Overlap
from django.db import connection, models
from django.db.models import Aggregate, Func, QuerySet, Value

ModelT = TypeVar("ModelT", bound=models.Model)


class UuidV7(Func):
    """A time-ordered UUID, from the SQL function in this app's first migration."""

    function = "generate_uuid_v7"
    output_field = models.UUIDField()


class DateMultiRangeField(models.Field[Any, Any]):
    """A set of disjoint date ranges, read as a `psycopg.types.multirange.Multirange`."""

    def db_type(self, connection: Any) -> str:
        return "datemultirange"


DateMultiRangeField.register_lookup(Overlap)


class DateRange(Func):
    """The dates from `start` up to, but not including, `end`."""

    function = "daterange"
    arity = 2
    output_field = DateRangeField()


class DateRangeUnion(Aggregate):
    function = "range_agg"
    output_field = DateMultiRangeField()


EMPTY_DATE_RANGES = Value("{}", output_field=DateMultiRangeField())


@models.ForeignKey.register_lookup
@models.UUIDField.register_lookup
class AnyLookup(models.Lookup[Any]):
    """`id__any=ids` is `id__in=ids` with one array parameter, which is faster to compile."""

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s::uuid[])", [*parameters, self.rhs]


def load_by_id(queryset: QuerySet[ModelT], ids: Iterable[UUID]) -> dict[UUID, ModelT]:
    """Like `in_bulk`, through the `any` lookup."""
    id_list = list(ids)
    return {row.pk: row for row in queryset.filter(id__any=id_list)} if id_list else {}


def load_related(rows: Sequence[models.Model], relation: str, queryset: QuerySet[Any]) -> None:
    """Set the foreign key `relation` of `rows` from `queryset`, faster than a `Prefetch` does."""
    get_related_id = attrgetter(f"{relation}_id")
    related_rows = load_by_id(queryset, set(map(get_related_id, rows)))
    for row in rows:
        setattr(row, relation, related_rows[get_related_id(row)])


def select_related_fields(
    queryset: QuerySet[ModelT], **fields_by_relation: Iterable[str]
) -> QuerySet[ModelT]:
    """Like `select_related`, but load only the named fields of each relation.

    Reading any other field of a related row costs a query.
    """
    own_fields = [field.name for field in queryset.model._meta.concrete_fields]
    related_fields = [
        f"{relation}__{name}" for relation, names in fields_by_relation.items() for name in names
    ]
    return queryset.select_related(*fields_by_relation).only(*own_fields, *related_fields)


def lock_rows(queryset: QuerySet[ModelT]) -> list[ModelT]:
    """Lock and return the rows of `queryset` in primary key order, which prevents deadlocks.

    Across tables the order is users, requests, places, bookings, responses, inbox entries.
    """
    return list(order_for_locking(queryset))


def order_for_locking(queryset: QuerySet[ModelT]) -> QuerySet[ModelT]:
    """Return the unevaluated query behind `lock_rows`."""
    return queryset.order_by("pk").select_for_update(no_key=True, of=["self"])


def insert_from_select(model: type[models.Model], source: QuerySet[Any], **columns: Any) -> int:
    """Insert one `model` row per row of `source` inside the database; return the row count.

    `columns` maps column names to expressions over `source`. The others take their `db_default`.
    """
    aliased_columns = {f"inserted_{name}": expression for name, expression in columns.items()}
    select_sql, parameters = source.order_by().values(**aliased_columns).query.sql_with_params()
    quote_name = connection.ops.quote_name
    column_list = ", ".join(quote_name(name) for name in columns)
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {quote_name(model._meta.db_table)} ({column_list}) {select_sql}",
            parameters,
        )
        return int(cursor.rowcount)
