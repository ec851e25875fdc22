from django.urls import path

from staycall.core import outages, views

urlpatterns = [
    path("health", views.LivenessView.as_view()),
    path("health/ready", outages.ReadinessView.as_view()),
    path("currencies", views.CurrencyListView.as_view()),
]
