"""A candidate's key: its squared distance from the viewer, then its user id, in hexadecimal.

A popular book has thousands of owners. As strings they load and hash much faster than UUIDs,
and they sort by distance as they are.
"""

from typing import NamedTuple
from uuid import UUID

from django.db.models import Aggregate, BinaryField, Func, Value

from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import Projection

UserKey = str

DISTANCE_BYTE_COUNT = 8
UUID_BYTE_COUNT = 16
KEY_BYTE_COUNT = DISTANCE_BYTE_COUNT + UUID_BYTE_COUNT


class PackedItems(NamedTuple):
    """The owners' keys and the ids of a group's items, concatenated in the same order."""

    user_keys: bytes
    item_ids: bytes

    def parse_user_keys(self) -> set[UserKey]:
        return set(self.user_keys.hex(" ", KEY_BYTE_COUNT).split())

    def find_item_id(self, user_key: UserKey) -> UUID:
        item_index = self.user_keys.index(bytes.fromhex(user_key)) // KEY_BYTE_COUNT
        offset = item_index * UUID_BYTE_COUNT
        return UUID(bytes=self.item_ids[offset : offset + UUID_BYTE_COUNT])


def build_packed_item_aggregates(projection: Projection) -> dict[str, Aggregate]:
    """Return one aggregate over `LibraryItem` rows for each field of `PackedItems`."""
    distance = Func(build_squared_distance_expression(projection), function="INT8SEND")
    user_key = Func(distance, Func("owner_id", function="UUID_SEND"), function="BYTEACAT")
    item_id = Func("id", function="UUID_SEND")
    return {
        name: Aggregate(value, Value(""), function="STRING_AGG", output_field=BinaryField())
        for name, value in zip(PackedItems._fields, (user_key, item_id), strict=True)
    }


def parse_user_id(user_key: UserKey) -> UUID:
    return UUID(user_key[2 * DISTANCE_BYTE_COUNT :])


def filter_user_keys(user_keys: set[UserKey], *, user_ids: list[UUID]) -> set[UserKey]:
    hex_ids = {user_id.hex for user_id in user_ids}
    return {key for key in user_keys if key[2 * DISTANCE_BYTE_COUNT :] in hex_ids}
