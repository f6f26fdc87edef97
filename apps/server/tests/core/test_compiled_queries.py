from unittest.mock import Mock

import pytest
from django.db import DataError, connection, transaction

from shelfhop.accounts.models import User
from shelfhop.chat.models import Participant
from shelfhop.chat.services import open_conversation
from shelfhop.core.compiled.queries import compile_query, prepare_query
from shelfhop.core.compiled.updates import Update, prepare_update
from shelfhop.library.models import LibraryItem
from tests.accounts.factories import UserFactory
from tests.library.factories import OfferedItemFactory
from tests.support.concurrency import run_concurrently


def filter_users(*, name):
    return User.objects.filter(display_name=name)


@compile_query
def select_names(*, names):
    users = User.objects.all() if names is None else User.objects.filter(display_name__in=names)
    return users.order_by("display_name").values_list("display_name", flat=True)


@prepare_query
def select_items(*, user):
    return LibraryItem.objects.filter(owner=user.id).select_related("book__work")


def get_field_values(instance):
    return {field.attname: getattr(instance, field.attname) for field in instance._meta.fields}


def list_prepared_statements():
    with connection.cursor() as cursor:
        cursor.execute("SELECT name FROM pg_prepared_statements")
        return cursor.fetchall()


@pytest.fixture
def named_users():
    return [UserFactory(display_name=name) for name in ("Ana", "Ben", "Cai")]


def test_each_call_binds_its_own_values(named_users):
    select_users = prepare_query(filter_users)

    users = [select_users(name=name).fetch_one() for name in ("Ana", "Ben", "Cai")]

    assert users == named_users


def test_builder_runs_once_for_arguments_of_one_shape():
    builder = Mock(wraps=filter_users)
    select_users = compile_query(builder)

    for name in ("Ana", "Ben"):
        select_users(name=name).fetch_rows()

    assert builder.call_count == 1


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (None, ["Ana", "Ben", "Cai"]),
        ((), []),
        (("Ben",), ["Ben"]),
        (("Cai", "Ana"), ["Ana", "Cai"]),
    ],
)
def test_none_and_tuple_length_select_the_sql(named_users, names, expected):
    assert select_names(names=names).fetch_rows() == expected


def test_rows_continue_after_a_position(named_users):
    assert select_names(names=None).fetch_rows(after=["Ana"], limit=1) == ["Ben"]


@pytest.mark.parametrize("text", ["100%", "$1", "%s", "O'Hara", "back\\slash"])
def test_constant_and_value_stay_text(text):
    user = UserFactory(display_name=text)
    select_users = prepare_query(
        lambda *, name: filter_users(name=name).filter(display_name__contains=text)
    )

    assert select_users(name=text).fetch_rows() == [user]


def test_instance_equals_the_one_that_the_orm_loads(user):
    OfferedItemFactory(owner=user, photos=[{"id": "1", "key": "items/1"}])

    item = select_items(user=user).fetch_one()

    assert get_field_values(item) == get_field_values(LibraryItem.objects.get())


def test_joined_instances_need_no_query(user, django_assert_num_queries):
    expected_key = OfferedItemFactory(owner=user).book.work.key

    with django_assert_num_queries(1):
        assert select_items(user=user).fetch_one().book.work.key == expected_key


def test_null_foreign_key_is_none(user, other_user):
    open_conversation(user=user, peer_id=other_user.id)
    select_participants = compile_query(lambda: Participant.objects.select_related("last_message"))

    assert select_participants().fetch_one().last_message is None


def test_saving_an_instance_updates_its_row(user):
    OfferedItemFactory(owner=user)
    item = select_items(user=user).fetch_one()

    item.note = "Signed"
    item.save()

    assert LibraryItem.objects.get().note == "Signed"


def test_missing_row_raises_does_not_exist(user):
    with pytest.raises(LibraryItem.DoesNotExist):
        select_items(user=user).fetch_one()


def test_formatting_a_placeholder_is_refused():
    select_users = compile_query(lambda *, name: filter_users(name=f"{name}!"))

    with pytest.raises(TypeError, match="name"):
        select_users(name="Ana").fetch_rows()


def test_dictionary_rows_are_refused():
    with pytest.raises(TypeError, match="ValuesIterable"):
        compile_query(lambda: User.objects.values("id"))().fetch_rows()


@pytest.mark.parametrize(
    ("decorator", "expected_count"),
    [(compile_query, 0), (prepare_query, 1)],
    ids=["compile", "prepare"],
)
def test_only_prepare_query_keeps_a_statement_on_the_server(decorator, expected_count):
    previous_names = set(list_prepared_statements())

    decorator(lambda: filter_users(name=decorator.__name__))().fetch_rows()

    assert len(set(list_prepared_statements()) - previous_names) == expected_count


def test_union_binds_the_values_of_each_branch(named_users):
    select_users = compile_query(
        lambda *, first, second: filter_users(name=first).union(filter_users(name=second))
    )

    assert set(select_users(first="Ana", second="Cai").fetch_rows()) == set(named_users[::2])


def test_each_update_binds_its_own_values(named_users):
    rename_user = prepare_update(
        lambda *, name, new_name: Update(filter_users(name=name), {"display_name": new_name})
    )

    rename_user(name="Ana", new_name="Dan")
    rename_user(name="Ben", new_name="Eva")

    assert select_names(names=None).fetch_rows() == ["Cai", "Dan", "Eva"]


def test_statement_runs_again_after_an_error(named_users):
    select_users = prepare_query(lambda *, user_id: User.objects.filter(id=user_id))
    with pytest.raises(DataError), transaction.atomic():
        select_users(user_id="not a UUID").fetch_rows()

    assert select_users(user_id=named_users[0].id).fetch_rows() == named_users[:1]


def test_threads_share_a_statement(transactional_db, named_users):
    results = run_concurrently(
        *(select_names(names=(name,)).fetch_rows for name in ("Ana", "Ben", "Cai"))
    )

    assert results == [["Ana"], ["Ben"], ["Cai"]]


def test_cached_locking_query_requires_a_transaction(transactional_db):
    select_locked_users = prepare_query(lambda: User.objects.select_for_update())
    with transaction.atomic():
        select_locked_users().fetch_rows()

    with pytest.raises(transaction.TransactionManagementError):
        select_locked_users().fetch_rows()
