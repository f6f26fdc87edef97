from django.urls import path

from shelfhop.moderation.views import ReportListView

urlpatterns = [path("reports", ReportListView.as_view())]
