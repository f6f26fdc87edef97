import pytest
from django.db import IntegrityError

from shelfhop.catalog.models import SearchWord
from shelfhop.core.bulk_insert import insert_instances
from shelfhop.library.models import LibraryItem
from tests.catalog.factories import BookFactory
from tests.library.factories import OfferedItemFactory


def test_row_holds_the_values_of_its_instance(user):
    item = OfferedItemFactory.build(
        owner=user, book=BookFactory(), note="100% \\ 'fine'\n📚", photos=[{"id": "1", "key": "a"}]
    )
    item.copy_derived_fields()

    insert_instances([item])

    row = LibraryItem.objects.values().get()
    assert row == {name: getattr(item, name) for name in row}


def test_array_elements_stay_text():
    edit_keys = ["NULL", "{a,b}", '"', "\\", ""]

    insert_instances([SearchWord(text="word", edit_keys=edit_keys)])

    assert SearchWord.objects.get().edit_keys == edit_keys


def test_conflict_is_an_error_by_default():
    with pytest.raises(IntegrityError):
        insert_instances([SearchWord(text="word"), SearchWord(text="word")])


def test_ignored_conflict_keeps_the_stored_row():
    SearchWord.objects.create(text="word", edit_keys=["stored"])

    insert_instances([SearchWord(text="word", edit_keys=["new"])], ignore_conflicts=True)

    assert SearchWord.objects.get().edit_keys == ["stored"]
