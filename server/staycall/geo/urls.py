from django.urls import path

from staycall.geo import views

urlpatterns = [
    path("geo/cities", views.CitySearchView.as_view()),
    path("geo/ip-city", views.IpCityView.as_view()),
    path("geo/pin", views.PinDetailsView.as_view()),
]
