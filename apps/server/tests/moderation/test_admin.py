import pytest
from django.contrib.auth.models import Permission
from django.test import Client
from PIL import Image

from shelfhop.communities.models import Community
from shelfhop.core.images import store_image
from shelfhop.moderation.models import Report
from tests.accounts.factories import PASSWORD, UserFactory
from tests.chat.factories import ConversationFactory, MessageFactory
from tests.communities.factories import CommunityFactory
from tests.library.factories import OfferedItemFactory
from tests.moderation.reporting import is_post_visible, post_report, report_as_new_users
from tests.support.scenario import build_photo_body

QUEUE_PATH = "/admin/moderation/report/"


@pytest.fixture
def staff_client():
    client = Client()
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def review(staff_client):
    """Return a function that applies an admin action to the oldest report."""

    def apply_action(action):
        report = Report.objects.earliest("created_at")
        staff_client.post(QUEUE_PATH, {"action": action, "_selected_action": [report.id]})

    return apply_action


def test_queue_shows_the_reported_content_as_text(staff_client, post):
    report_as_new_users(post, user_count=1)

    page = staff_client.get(QUEUE_PATH, {"status__exact": "open"}).text

    assert "&lt;script&gt;Buy now&lt;/script&gt;" in page


@pytest.fixture
def reported_photo(api_client, other_client, other_user):
    """A report of a profile photo that its owner has since deleted."""
    other_client.put("/me/photo", build_photo_body(), format="multipart")
    post_report(api_client, "user", other_user.id)
    other_client.delete("/me/photo")


def test_queue_shows_a_photo_that_its_author_deleted(staff_client, reported_photo, media_root):
    [thumbnail_path] = media_root.rglob("*-thumbnail.jpg")

    assert thumbnail_path.name in staff_client.get(QUEUE_PATH).text


def test_review_deletes_the_copied_photos(
    review, reported_photo, media_root, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        review("restore_content")

    assert list(media_root.rglob("*.jpg")) == []


def test_queue_refuses_a_user_who_is_not_staff(client, user):
    client.force_login(user)

    assert client.get(QUEUE_PATH).status_code == 302


def test_admin_sign_in_is_rate_limited(client):
    staff_user = UserFactory(is_staff=True)
    for _ in range(10):
        client.post("/admin/login/", {"username": staff_user.email, "password": "wrong"})

    response = client.post("/admin/login/", {"username": staff_user.email, "password": PASSWORD})

    assert "Too many attempts" in response.text


def test_restore_shows_a_hidden_post_again(review, post, user):
    report_as_new_users(post, user_count=3)

    review("restore_content")

    assert is_post_visible(post, user)


def test_reviewed_reports_no_longer_count(review, post, user):
    report_as_new_users(post, user_count=3)
    review("restore_content")

    report_as_new_users(post, user_count=2)

    assert is_post_visible(post, user)


def test_remove_takes_a_post_from_its_author_too(review, post):
    report_as_new_users(post, user_count=1)

    review("remove_content")

    assert not is_post_visible(post, post.author)


def test_remove_makes_a_listing_gone(review, api_client):
    item = OfferedItemFactory()
    post_report(api_client, "listing", item.id)

    review("remove_content")

    item.refresh_from_db()
    assert item.status == "gone"


def test_remove_erases_a_message(review, api_client, user, other_user):
    message = MessageFactory(
        conversation=ConversationFactory(users=(user, other_user)), sender=other_user
    )
    post_report(api_client, "message", message.id)

    review("remove_content")

    message.refresh_from_db()
    assert message.body == ""


def test_remove_deletes_a_community(review, api_client):
    post_report(api_client, "community", CommunityFactory().id)

    review("remove_content")

    assert not Community.objects.exists()


def test_suspend_signs_the_author_out(review, post, other_client):
    report_as_new_users(post, user_count=1)

    review("suspend_author")

    assert other_client.get("/me").status_code == 401


def test_suspension_hides_listings_until_it_is_lifted(staff_client, api_client):
    item = OfferedItemFactory()
    statuses = []

    for action in ("suspend_users", "lift_suspension"):
        body = {"action": action, "_selected_action": [item.owner_id]}
        staff_client.post("/admin/accounts/user/", body)
        statuses.append(api_client.get(f"/listings/{item.id}").status_code)

    assert statuses == [404, 200]


def test_review_erases_the_copy_of_a_deleted_author(review, post, other_client):
    report_as_new_users(post, user_count=1)
    other_client.delete("/me")

    review("restore_content")

    assert not Report.objects.exists()


def test_suspending_an_author_removes_each_selected_listing(staff_client, api_client, other_user):
    for item in OfferedItemFactory.create_batch(2, owner=other_user):
        post_report(api_client, "listing", item.id)
    report_ids = list(Report.objects.values_list("id", flat=True))

    staff_client.post(QUEUE_PATH, {"action": "suspend_author", "_selected_action": report_ids})

    assert list(other_user.library_items.values_list("status", flat=True)) == ["gone", "gone"]


def test_remove_deletes_the_photo_of_a_suspended_user(review, api_client):
    photo_key = store_image(Image.new("RGB", (8, 8)), directory="profiles")
    author = UserFactory(photo_key=photo_key, is_active=False)
    post_report(api_client, "user", author.id)

    review("remove_content")

    author.refresh_from_db()
    assert author.photo_key == ""


def test_removed_content_is_not_recorded_as_restored(review, post):
    report_as_new_users(post, user_count=1)
    review("remove_content")

    review("restore_content")

    assert Report.objects.get().status == "removed"


@pytest.mark.parametrize("is_superuser", [True, False])
def test_only_a_superuser_grants_staff_access(client, user, is_superuser):
    staff_user = UserFactory(is_staff=True, is_superuser=is_superuser)
    staff_user.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(staff_user)

    client.post(f"/admin/accounts/user/{user.id}/change/", {"is_staff": "on"})

    user.refresh_from_db()
    assert user.is_staff == is_superuser
