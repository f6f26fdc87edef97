from django.urls import path

from shelfhop.inbox.views import ConversationCountsView, ConversationListView, ConversationView

urlpatterns = [
    path("conversations", ConversationListView.as_view()),
    path("conversations/counts", ConversationCountsView.as_view()),
    path("conversations/<uuid:conversation_id>", ConversationView.as_view()),
]
