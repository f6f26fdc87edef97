from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from django.utils import timezone

from shelfhop.chat.services import mark_conversation_read
from shelfhop.chat.tasks import send_unread_emails
from tests.accounts.factories import BlockFactory, UserFactory
from tests.chat.factories import ConversationFactory, MessageFactory


@pytest.fixture
def user():
    return UserFactory(is_email_verified=True)


@pytest.fixture
def receive_message(conversation, other_user):
    def create_message(*, age_minutes):
        created_at = timezone.now() - timedelta(minutes=age_minutes)
        return MessageFactory(conversation=conversation, sender=other_user, created_at=created_at)

    return create_message


def test_email_names_the_sender_without_the_text(receive_message, user, other_user, mailoutbox):
    message = receive_message(age_minutes=15)

    send_unread_emails()

    [email] = mailoutbox
    assert email.to == [user.email]
    assert other_user.display_name in email.subject
    assert message.body not in email.body


def test_no_email_before_15_minutes(receive_message, mailoutbox):
    receive_message(age_minutes=14)

    send_unread_emails()

    assert mailoutbox == []


def test_further_unread_messages_cause_no_second_email(receive_message, mailoutbox):
    receive_message(age_minutes=60)
    send_unread_emails()
    receive_message(age_minutes=30)

    send_unread_emails()

    assert len(mailoutbox) == 1


def test_message_after_reading_causes_a_new_email(receive_message, user, conversation, mailoutbox):
    receive_message(age_minutes=60)
    send_unread_emails()
    mark_conversation_read(user=user, conversation_id=conversation.id, sequence=1)
    receive_message(age_minutes=30)

    send_unread_emails()

    assert len(mailoutbox) == 2


def test_one_email_covers_several_conversations(receive_message, user, mailoutbox):
    receive_message(age_minutes=20)
    third_user = UserFactory()
    MessageFactory(
        conversation=ConversationFactory(users=(third_user, user)),
        sender=third_user,
        created_at=timezone.now() - timedelta(minutes=16),
    )

    send_unread_emails()

    assert len(mailoutbox) == 1


def test_no_email_for_a_read_message(receive_message, user, conversation, mailoutbox):
    receive_message(age_minutes=20)
    mark_conversation_read(user=user, conversation_id=conversation.id, sequence=1)

    send_unread_emails()

    assert mailoutbox == []


def test_no_email_to_an_unverified_address(receive_message, user, mailoutbox):
    user.is_email_verified = False
    user.save()
    receive_message(age_minutes=20)

    send_unread_emails()

    assert mailoutbox == []


def test_no_email_with_the_toggle_off(receive_message, api_client, mailoutbox):
    api_client.patch("/me/notification-preferences", {"unread_email": False})
    receive_message(age_minutes=20)

    send_unread_emails()

    assert mailoutbox == []


def test_no_email_about_a_blocked_sender(receive_message, user, other_user, mailoutbox):
    receive_message(age_minutes=20)
    BlockFactory(blocker=user, blocked=other_user)

    send_unread_emails()

    assert mailoutbox == []


def test_email_is_sent_after_a_mail_server_outage(receive_message, mailoutbox):
    receive_message(age_minutes=20)
    with patch.object(EmailMessage, "send", side_effect=ConnectionRefusedError):
        send_unread_emails()

    send_unread_emails()

    assert len(mailoutbox) == 1


def test_refused_address_is_not_retried(receive_message, mailoutbox):
    receive_message(age_minutes=20)
    with patch.object(EmailMessage, "send", side_effect=SMTPRecipientsRefused({})):
        send_unread_emails()

    send_unread_emails()

    assert mailoutbox == []
