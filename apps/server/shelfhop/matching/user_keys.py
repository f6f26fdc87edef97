"""A candidate's key: its squared distance from the viewer, then its user id, in hexadecimal.

A popular book has thousands of owners. As strings they load and hash much faster than UUIDs,
and they sort by distance as they are.
"""

from uuid import UUID

from django.db.models import Aggregate, BinaryField, Func

from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import Projection

UserKey = str

DISTANCE_BYTE_COUNT = 8
KEY_BYTE_COUNT = DISTANCE_BYTE_COUNT + 16


def aggregate_owner_keys(projection: Projection) -> Aggregate:
    """Concatenate the keys of the items' owners, as the bytes that `parse_user_keys` takes."""
    return Aggregate(
        Func(build_squared_distance_expression(projection), function="INT8SEND"),
        Func("owner_id", function="UUID_SEND"),
        template="STRING_AGG(%(expressions)s, '')",
        arg_joiner=" || ",
        output_field=BinaryField(),
    )


def parse_user_keys(concatenated_keys: bytes) -> set[UserKey]:
    return set(concatenated_keys.hex(" ", KEY_BYTE_COUNT).split())


def parse_user_id(user_key: UserKey) -> UUID:
    return UUID(user_key[2 * DISTANCE_BYTE_COUNT :])


def filter_user_keys(user_keys: set[UserKey], *, user_ids: list[UUID]) -> set[UserKey]:
    hex_ids = {user_id.hex for user_id in user_ids}
    return {key for key in user_keys if key[2 * DISTANCE_BYTE_COUNT :] in hex_ids}
