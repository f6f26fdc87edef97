import pytest

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.threads.models import ThreadPost
from tests.catalog.factories import BookFactory
from tests.support.clients import get_result_ids
from tests.threads.factories import ThreadPostFactory, create_reading_user


@pytest.fixture
def posts_url(thread_url):
    return f"{thread_url}/posts"


def test_all_editions_share_posts(api_client, book, posts_url):
    other_edition = BookFactory(work=book.work)

    created_post = api_client.post(posts_url, {"text": "He did it.", "is_spoiler": True}).json()

    response = api_client.get(f"/books/{other_edition.id}/thread/posts")
    assert response.json()["results"] == [created_post]
    assert created_post["is_spoiler"] is True


def test_thread_leaves_out_other_cities_and_invisible_posts(api_client, book, posts_url):
    ThreadPostFactory(work=book.work, author__in_madrid=True)
    ThreadPostFactory(work=book.work, author__is_active=False)
    ThreadPostFactory(work=book.work, is_hidden=True)
    ThreadPostFactory(work=book.work, is_removed=True)

    assert get_result_ids(api_client.get(posts_url)) == []


def test_history_is_paged_newest_first(api_client, user, book, posts_url):
    posts = ThreadPostFactory.create_batch(25, work=book.work, author=user)

    first_page = api_client.get(posts_url)
    second_page = api_client.get(posts_url, {"cursor": first_page.json()["next_cursor"]})

    post_ids = get_result_ids(first_page) + get_result_ids(second_page)
    assert post_ids == [str(post.id) for post in reversed(posts)]


@pytest.mark.parametrize("text", ["", " \n", "a" * 1001], ids=["empty", "whitespace", "too_long"])
def test_invalid_text_returns_field_error(api_client, posts_url, text):
    response = api_client.post(posts_url, {"text": text})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["text"]


def test_only_author_deletes_post(api_client, other_client, user):
    post = ThreadPostFactory(author=user)

    assert other_client.delete(f"/thread-posts/{post.id}").status_code == 404
    assert api_client.delete(f"/thread-posts/{post.id}").status_code == 204


def test_account_deletion_deletes_posts(user):
    ThreadPostFactory(author=user)

    delete_account(user_id=user.id)

    assert not ThreadPost.objects.exists()


@pytest.mark.usefixtures("redis_down")
def test_post_is_stored_while_redis_is_down(api_client, posts_url):
    assert api_client.post(posts_url, {"text": "Hello"}).status_code == 201
    assert len(get_result_ids(api_client.get(posts_url))) == 1


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("{thread}/posts", 3), ("{thread}/presences", 4), ("/reading-now", 2)],
)
def test_list_query_count_is_constant(
    api_client, book, thread_url, django_assert_num_queries, path, expected_query_count
):
    for _ in range(3):
        ThreadPostFactory(work=book.work, author=create_reading_user(book))
        create_reading_user(BookFactory())

    with django_assert_num_queries(expected_query_count):
        response = api_client.get(path.format(thread=thread_url))

    assert len(response.json()["results"]) >= 3
