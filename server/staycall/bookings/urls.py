from django.urls import path

from staycall.bookings import views

urlpatterns = [
    path("responses/<uuid:id>/book", views.BookResponseView.as_view()),
    path("bookings", views.BookingListView.as_view()),
    path("bookings/awaiting-review", views.ReviewPromptListView.as_view()),
    path("bookings/<uuid:id>", views.BookingDetailView.as_view()),
    path("bookings/<uuid:id>/cancel", views.CancelBookingView.as_view()),
]
