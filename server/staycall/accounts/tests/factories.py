import factory

from staycall.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    phone = factory.Sequence(lambda index: f"+35191{index:07d}")
    country = "PT"
    currency = "EUR"
