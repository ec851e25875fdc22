from django.urls import path

from staycall.stay_requests.views import inbox, reach, requests, responses

urlpatterns = [
    path("requests", requests.RequestListView.as_view()),
    path("requests/reach", reach.ReachView.as_view()),
    path("requests/price-guide", reach.PriceGuideView.as_view()),
    path("requests/<uuid:id>", requests.RequestDetailView.as_view()),
    path("requests/<uuid:id>/cancel", requests.RequestCancelView.as_view()),
    path("requests/<uuid:id>/responses", responses.RequestResponseListView.as_view()),
    path("responses/<uuid:id>", responses.ResponseDetailView.as_view()),
    path("responses/<uuid:id>/accept", responses.ResponseAcceptView.as_view()),
    path("responses/<uuid:id>/counter", responses.ResponseCounterView.as_view()),
    path("responses/<uuid:id>/pass", responses.ResponsePassView.as_view()),
    path("responses/<uuid:id>/decline", responses.ResponseDeclineView.as_view()),
    path("inbox", inbox.InboxView.as_view()),
    path("inbox/places", inbox.InboxPlaceListView.as_view()),
    path("inbox/answers", inbox.AnswerBatchView.as_view()),
    path("inbox/pass", inbox.PassBatchView.as_view()),
    path("inbox/<uuid:request_id>", inbox.InboxRequestView.as_view()),
    path("inbox/<uuid:request_id>/responses", inbox.HostResponseListView.as_view()),
    path("inbox/<uuid:request_id>/pending-responses", inbox.PendingResponseListView.as_view()),
]
