from functools import partial

import pytest

from shelfhop.moderation.models import Report
from tests.accounts.factories import BlockFactory, UserFactory
from tests.chat.factories import MessageFactory
from tests.communities.factories import BoardPostFactory, CommunityFactory
from tests.moderation.reporting import is_post_visible, post_report, report_as_new_users
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently


@pytest.mark.parametrize(("report_count", "expected_visible"), [(2, True), (3, False)])
def test_third_report_hides_a_thread_post(post, user, report_count, expected_visible):
    report_as_new_users(post, user_count=report_count)

    assert is_post_visible(post, user) is expected_visible


def test_third_report_hides_a_board_post():
    members = UserFactory.create_batch(3)
    board_post = BoardPostFactory(community=CommunityFactory(members=members))

    for member in members:
        post_report(create_client(member), "board_post", board_post.id)

    assert not is_post_visible(board_post, members[0])


def test_simultaneous_reports_hide_the_post(transactional_db, post, user):
    clients = [create_client(reporter) for reporter in UserFactory.create_batch(3)]

    run_concurrently(*[partial(post_report, client, "thread_post", post.id) for client in clients])

    assert not is_post_visible(post, user)


def test_author_still_sees_a_hidden_post(post):
    report_as_new_users(post, user_count=3)

    assert is_post_visible(post, post.author)


def test_repeated_report_counts_once(api_client, post):
    for _ in range(3):
        post_report(api_client, "thread_post", post.id)

    assert Report.objects.count() == 1


def test_open_report_keeps_its_copy_after_the_author_is_deleted(api_client, other_client, post):
    post_report(api_client, "thread_post", post.id)

    other_client.delete("/me")

    assert Report.objects.get().content == post.text


def test_own_content_cannot_be_reported(other_client, post):
    assert post_report(other_client, "thread_post", post.id).status_code == 400


def test_message_of_another_conversation_cannot_be_reported(api_client):
    assert post_report(api_client, "message", MessageFactory().id).status_code == 404


def test_user_can_be_reported_after_a_block(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    assert post_report(api_client, "user", other_user.id).status_code == 204
