from django.urls import path

from staycall.reviews import views

urlpatterns = [
    path("bookings/<uuid:id>/reviews", views.BookingReviewsView.as_view()),
    path("me/reviews", views.OwnReviewListView.as_view()),
    path("responses/<uuid:id>/reviews", views.PlaceReviewListView.as_view()),
    path("inbox/<uuid:request_id>/reviews", views.GuestReviewListView.as_view()),
]
