from typing import Any

from django.db.models import Func, IntegerField, QuerySet, Subquery
from django.db.models.functions import Coalesce


def build_count_subquery(queryset: QuerySet[Any]) -> Coalesce:
    """Count the rows of a correlated `queryset`, without a join or GROUP BY in the outer query."""
    row_count = Func("pk", function="COUNT", output_field=IntegerField())
    return Coalesce(Subquery(queryset.order_by().values(row_count=row_count)), 0)
