from tests.accounts.factories import UserFactory
from tests.support.clients import create_client


def post_report(client, target_type, target_id):
    body = {"target_type": target_type, "target_id": target_id, "reason": "spam"}
    return client.post("/reports", body)


def report_as_new_users(post, *, user_count):
    for user in UserFactory.create_batch(user_count):
        post_report(create_client(user), "thread_post", post.id)


def is_post_visible(post, user):
    return type(post).objects.visible_to(user).filter(id=post.id).exists()
