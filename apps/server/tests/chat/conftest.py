import pytest

from tests.chat.factories import ConversationFactory


@pytest.fixture
def conversation(user, other_user):
    return ConversationFactory(users=(user, other_user))
