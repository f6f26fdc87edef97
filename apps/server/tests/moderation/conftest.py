import pytest

from tests.threads.factories import ThreadPostFactory


@pytest.fixture
def post(other_user):
    return ThreadPostFactory(author=other_user, text="<script>Buy now</script>")
