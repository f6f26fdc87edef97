import pytest
from kombu.exceptions import OperationalError

from shelfhop.notifications.services import send_notification
from shelfhop.notifications.tasks import fan_out_notification


@pytest.fixture
def notify(user, django_capture_on_commit_callbacks):
    def send_to_user(category):
        with django_capture_on_commit_callbacks(execute=True):
            send_notification(
                user_ids=[user.id],
                category=category,
                title="Ana",
                body="Hi",
                subject_type="matches",
            )

    return send_to_user


def test_notification_is_sent_by_default(notify, user, published_events):
    notify("messages")

    [notification] = published_events.get_payloads(user, "notification:new")
    assert (notification["title"], notification["body"]) == ("Ana", "Hi")


@pytest.mark.parametrize("category", ["matches", "messages", "exchanges", "communities"])
def test_toggle_stops_its_category(notify, api_client, user, published_events, category):
    api_client.patch("/me/notification-preferences", {category: False})

    notify(category)

    assert published_events.get_payloads(user, "notification:new") == []


def test_toggle_leaves_other_categories_on(notify, api_client, user, published_events):
    api_client.patch("/me/notification-preferences", {"matches": False})

    notify("messages")

    assert len(published_events.get_payloads(user, "notification:new")) == 1


def test_unreachable_broker_drops_the_task_without_an_error(notify, monkeypatch, caplog):
    def raise_broker_error(**options):
        raise OperationalError

    monkeypatch.setattr(fan_out_notification, "apply_async", raise_broker_error)

    notify("messages")

    assert "task_dropped" in caplog.text
