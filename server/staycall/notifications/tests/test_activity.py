from datetime import timedelta

from staycall.core.tests.api import get_error
from staycall.messaging.tests.factories import send_as_traveller
from staycall.notifications import services
from staycall.notifications.models import Notification
from staycall.notifications.tests.factories import NotificationFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory


def list_ids(page):
    return [notification["id"] for notification in page["results"]]


def test_notification_has_the_facts_for_its_text_and_its_link(create_client, traveller):
    offer = PlaceResponseFactory(
        request__traveller=traveller, place__name="Casa", state="countered", counter_minor=7800
    )
    notification = NotificationFactory(
        recipient=traveller,
        kind="offer_countered",
        role="traveller",
        request_id=offer.request_id,
        response_id=offer.id,
    )

    [result] = create_client(traveller).get("/notifications").json()["results"]

    assert result == {
        "id": str(notification.id),
        "kind": "offer_countered",
        "role": "traveller",
        "request_id": str(offer.request_id),
        "response_id": str(offer.id),
        "booking_id": None,
        "place_count": 1,
        "created_at": "2027-06-01T12:00:00Z",
        "read_at": None,
        "subject": {
            "traveller_name": "Maya",
            "place_name": "Casa",
            "city_name": "Lisbon",
            "check_in": "2027-07-10",
            "check_out": "2027-07-13",
            "nightly_minor": 7800,
            "currency": "EUR",
            "currency_exponent": 2,
        },
    }


def test_list_pages_through_own_notifications_newest_first(create_client, host):
    request = StayRequestFactory()
    notifications = NotificationFactory.create_batch(25, recipient=host, request_id=request.id)
    NotificationFactory()
    client = create_client(host)

    first_page = client.get("/notifications").json()
    second_page = client.get("/notifications", {"cursor": first_page["next"]}).json()

    expected_ids = [str(notification.id) for notification in reversed(notifications)]
    assert list_ids(first_page) + list_ids(second_page) == expected_ids


def test_list_takes_three_queries(create_client, host, django_assert_num_queries):
    for response in PlaceResponseFactory.create_batch(5):
        NotificationFactory(recipient=host, request_id=response.request_id, response_id=response.id)

    with django_assert_num_queries(3):
        create_client(host).get("/notifications")


def test_marking_read_leaves_newer_notifications_unread(create_client, host):
    _oldest, seen, newer = NotificationFactory.create_batch(3, recipient=host)

    create_client(host).post("/notifications/read", {"newest_id": seen.id})

    assert list(Notification.objects.filter(read_at=None)) == [newer]


def test_marking_all_read_leaves_other_users_unread(create_client, host):
    NotificationFactory.create_batch(2, recipient=host)
    foreign_notification = NotificationFactory()

    create_client(host).post("/notifications/read", {})

    assert list(Notification.objects.filter(read_at=None)) == [foreign_notification]


def test_marking_the_notification_of_another_user_is_not_found(create_client, host):
    body = {"newest_id": NotificationFactory().id}

    response = create_client(host).post("/notifications/read", body)

    assert get_error(response) == (404, "not_found", None)


def test_badges_count_new_requests_unread_threads_and_notifications(create_client, host):
    PlaceResponseFactory(place__host=host)
    send_as_traveller(PlaceResponseFactory(place__host=host, state="accepted"))
    NotificationFactory.create_batch(3, recipient=host)

    assert create_client(host).get("/badges").json() == {
        "new_request_count": 1,
        "unread_thread_counts": {"traveller": 0, "host": 1},
        "unread_notification_count": 3,
    }


def test_inbox_badge_drops_when_a_request_expires_unread(create_client, host, clock):
    response = PlaceResponseFactory(place__host=host)

    clock.move_to(response.request.expires_at)

    assert create_client(host).get("/badges").json()["new_request_count"] == 0


def test_notifications_are_deleted_after_90_days_in_batches(host, clock, monkeypatch):
    monkeypatch.setattr(services, "DELETION_BATCH_SIZE", 2)
    NotificationFactory.create_batch(5, recipient=host)
    clock.shift(timedelta(days=2))
    recent = NotificationFactory(recipient=host)
    clock.shift(timedelta(days=89))

    services.delete_old_notifications()

    assert list(Notification.objects.all()) == [recent]
