from django.apps import AppConfig


class StayRequestsConfig(AppConfig):
    name = "staycall.stay_requests"
    verbose_name = "Stay requests"
