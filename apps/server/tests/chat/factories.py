import factory

from shelfhop.chat.models import Conversation, Message
from shelfhop.chat.services import append_message, open_conversation
from tests.accounts.factories import UserFactory


class ConversationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Conversation

    users = factory.LazyFunction(lambda: UserFactory.create_batch(2))

    @classmethod
    def _create(cls, model_class, users):
        return open_conversation(user=users[0], peer_id=users[1].id)


class MessageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Message

    conversation = factory.SubFactory(ConversationFactory)
    sender = factory.SelfAttribute("conversation.first_user")
    body = factory.Sequence(lambda index: f"Message {index}")

    @classmethod
    def _create(cls, model_class, **fields):
        message = model_class(**fields)
        message.conversation.refresh_from_db(fields=["last_sequence"])
        append_message(message)
        return message
