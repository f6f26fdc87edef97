"""A candidate's key: its squared distance from the viewer, then its user id, in hexadecimal.

A popular book has thousands of owners. As strings they load and hash much faster than UUIDs,
and they sort by distance as they are. All items of an owner have one cell, and so one key.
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

    packed_user_keys: bytes
    packed_item_ids: bytes

    def parse_user_keys(self) -> set[UserKey]:
        return set(self.packed_user_keys.hex(" ", KEY_BYTE_COUNT).split())

    def find_item_id(self, user_key: UserKey) -> UUID:
        """Of several copies, return the lowest id: the order of the rows depends on the plan."""
        key_bytes = bytes.fromhex(user_key)
        item_ids = []
        key_offset = self.packed_user_keys.find(key_bytes)
        while key_offset >= 0:
            id_offset = key_offset // KEY_BYTE_COUNT * UUID_BYTE_COUNT
            item_ids.append(self.packed_item_ids[id_offset : id_offset + UUID_BYTE_COUNT])
            key_offset = self.packed_user_keys.find(key_bytes, key_offset + KEY_BYTE_COUNT)
        return UUID(bytes=min(item_ids))


def build_packed_item_aggregates(projection: Projection) -> dict[str, Aggregate]:
    """Return one aggregate over `LibraryItem` rows for each field of `PackedItems`.

    Both read the rows in the same order. The `SEND` functions return big-endian bytes.
    """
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
