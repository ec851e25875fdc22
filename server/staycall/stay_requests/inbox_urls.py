from django.urls import path

from staycall.stay_requests.views import inbox

urlpatterns = [
    path("inbox", inbox.InboxView.as_view()),
    path("inbox/places", inbox.InboxPlaceListView.as_view()),
    path("inbox/answers", inbox.AnswerBatchView.as_view()),
    path("inbox/pass", inbox.PassBatchView.as_view()),
    path("inbox/<uuid:request_id>", inbox.InboxRequestView.as_view()),
    path("inbox/<uuid:request_id>/responses", inbox.HostResponseListView.as_view()),
]
