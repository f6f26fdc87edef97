"""Turns result rows into what iterating the queryset would yield."""

from collections.abc import Callable, Sequence
from operator import itemgetter
from typing import Any

from django.db import DEFAULT_DB_ALIAS
from django.db.models import Model, QuerySet
from django.db.models.base import ModelState
from django.db.models.query import FlatValuesListIterable, ModelIterable, ValuesListIterable
from django.db.models.sql.compiler import SQLCompiler

RowReader = Callable[[Sequence[Any]], Any]


def build_row_reader(queryset: QuerySet[Any, Any], compiler: SQLCompiler) -> RowReader:
    iterable_class = queryset._iterable_class
    if iterable_class is ValuesListIterable:
        return tuple
    if iterable_class is FlatValuesListIterable:
        return itemgetter(0)
    if iterable_class is not ModelIterable:
        raise TypeError(f"A compiled query cannot yield rows of {iterable_class.__name__}.")

    read_instance = build_instance_reader(compiler.klass_info, compiler)
    annotation_indexes = compiler.annotation_col_map.items()

    def read_annotated_instance(row: Sequence[Any]) -> Model:
        instance: Model = read_instance(row)
        for name, index in annotation_indexes:
            setattr(instance, name, row[index])
        return instance

    return read_annotated_instance


def build_instance_reader(class_info: Any, compiler: SQLCompiler) -> RowReader:
    """`class_info` describes the columns of one model, and of the foreign keys that it joins."""
    model = class_info["model"]
    columns = slice(class_info["select_fields"][0], class_info["select_fields"][-1] + 1)
    field_names = [column.target.attname for column, *_ in compiler.select[columns]]
    key_index = columns.start + field_names.index(model._meta.pk.attname)
    related_readers = [
        (related_info["field"].cache_name, build_instance_reader(related_info, compiler))
        for related_info in class_info.get("related_klass_infos", ())
    ]

    def read_instance(row: Sequence[Any]) -> Model | None:
        if row[key_index] is None:
            return None
        # Restored as unpickling does. `Model.from_db` runs `__init__` and its signals.
        instance: Model = object.__new__(model)
        state = ModelState()
        state.adding, state.db = False, DEFAULT_DB_ALIAS
        state.fields_cache = {name: read_related(row) for name, read_related in related_readers}
        vars(instance).update(zip(field_names, row[columns], strict=True), _state=state)
        return instance

    return read_instance
