from django.urls import path

from shelfhop.chat.views import MessageListView, ReadPositionView

urlpatterns = [
    path("conversations/<uuid:conversation_id>/messages", MessageListView.as_view()),
    path("conversations/<uuid:conversation_id>/read", ReadPositionView.as_view()),
]
