from django.urls import path

from shelfhop.transfers import views

urlpatterns = [
    path("imports", views.ImportListView.as_view()),
    path("imports/<uuid:import_id>", views.ImportDetailView.as_view()),
    path("imports/<uuid:import_id>/start", views.ImportStartView.as_view()),
    path("library-export", views.LibraryExportView.as_view()),
]
