from django.urls import path

from staycall.messaging import views

urlpatterns = [
    path("threads", views.ThreadListView.as_view()),
    path("responses/<uuid:id>/thread", views.ThreadDetailView.as_view()),
    path("responses/<uuid:id>/thread/read", views.ThreadReadView.as_view()),
    path("responses/<uuid:id>/messages", views.MessageListView.as_view()),
]
