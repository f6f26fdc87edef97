"""Each signal is sent inside its service's transaction, with the owner's row locked."""

from django.dispatch import Signal

# owner, items. The items were created, or their book, kind or mode changed.
items_saved = Signal()

# item. Sent before its book, kind or condition changes; the item is not reserved.
item_changing = Signal()

# item. Sent before it is removed.
item_removing = Signal()

# owner, items. Sent after a removal, or a change of book or kind; `items` have the old values.
items_unlisted = Signal()
