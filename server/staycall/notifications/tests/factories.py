import factory
from knox.models import AuthToken

from staycall.accounts.tests.factories import UserFactory
from staycall.notifications.models import DeviceToken, Notification
from staycall.stay_requests.tests.factories import StayRequestFactory


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    event_id = factory.Sequence(int)
    recipient = factory.SubFactory(UserFactory)
    kind = "request_received"
    role = "host"
    request_id = factory.LazyFunction(lambda: StayRequestFactory().id)


class DeviceTokenFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeviceToken

    token = factory.Sequence(lambda index: f"ExponentPushToken[{index}]")
    platform = "ios"
    user = factory.SubFactory(UserFactory)
    auth_token = factory.LazyAttribute(lambda device: AuthToken.objects.create(device.user)[0])
