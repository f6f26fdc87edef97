import pytest
from django.utils import timezone

from shelfhop.accounts.models import Block
from tests.accounts.factories import BlockFactory


def test_rows_with_equal_sort_values_are_each_returned_once(api_client, user):
    blocks = BlockFactory.create_batch(45, blocker=user)
    Block.objects.update(created_at=timezone.now())

    pages = [api_client.get("/blocks").json()]
    while pages[-1]["next_cursor"]:
        pages.append(api_client.get("/blocks", {"cursor": pages[-1]["next_cursor"]}).json())

    returned_ids = [row["user"]["id"] for page in pages for row in page["results"]]
    assert sorted(returned_ids) == sorted(str(block.blocked_id) for block in blocks)


@pytest.mark.parametrize("cursor", ["damaged", "W10:abc", "é:\x00"])
def test_damaged_cursor_names_the_parameter(api_client, cursor):
    assert list(api_client.get("/blocks", {"cursor": cursor}).json()["fields"]) == ["cursor"]
