from django.urls import path

from shelfhop.notifications.views import DeviceTokenView, NotificationPreferencesView

urlpatterns = [
    path("me/notification-preferences", NotificationPreferencesView.as_view()),
    path("device-tokens", DeviceTokenView.as_view()),
]
