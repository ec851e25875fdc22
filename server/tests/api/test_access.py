"""Who may call each operation. calls.py has the arguments, and marketplace.py the actors."""

from dataclasses import replace

import pytest

from staycall.stay_requests.models import PlaceResponse
from tests.api.calls import send_call
from tests.api.marketplace import ACTORS
from tests.api.schema import OPERATIONS

# Columns: anonymous, stranger, traveller, matched host, rival host, suspended user.
# fmt: off
EXPECTED_STATUSES = {
    # Public
    "get_liveness":                    (200, 200, 200, 200, 200, 200),
    "get_readiness":                   (200, 200, 200, 200, 200, 200),
    "get_about":                       (200, 200, 200, 200, 200, 200),
    "sign_up":                         (201, 201, 201, 201, 201, 201),
    "sign_in_with_password":           (200, 200, 200, 200, 200, 200),
    "request_sign_in_mail":            (204, 204, 204, 204, 204, 204),
    "sign_in_with_link":               (200, 200, 200, 200, 200, 200),
    # Reference data
    "list_countries":                  (401, 200, 200, 200, 200, 401),
    "list_currencies":                 (401, 200, 200, 200, 200, 401),
    "search_cities":                   (401, 200, 200, 200, 200, 401),
    "get_ip_city":                     (401, 200, 200, 200, 200, 401),
    "get_pin_details":                 (401, 200, 200, 200, 200, 401),
    # The caller's account. A confirmed booking blocks its deletion.
    "get_current_user":                (401, 200, 200, 200, 200, 401),
    "update_profile":                  (401, 200, 200, 200, 200, 401),
    "change_password":                 (401, 204, 204, 204, 204, 401),
    "sign_out":                        (401, 204, 204, 204, 204, 401),
    "delete_account":                  (401, 204, 409, 409, 204, 401),
    # Notifications
    "get_badges":                      (401, 200, 200, 200, 200, 401),
    "list_notifications":              (401, 200, 200, 200, 200, 401),
    "mark_notifications_read":         (401, 404, 404, 204, 404, 401),
    "get_notification_preferences":    (401, 200, 200, 200, 200, 401),
    "update_notification_preferences": (401, 200, 200, 200, 200, 401),
    "register_device":                 (401, 204, 204, 204, 204, 401),
    # Safety. The traveller blocks the host, unblocks a third user and reports the host's message.
    "list_blocked_users":              (401, 200, 200, 200, 200, 401),
    "block_user":                      (401, 404, 204, 404, 404, 401),
    "unblock_user":                    (401, 404, 204, 404, 404, 401),
    "create_report":                   (401, 404, 201, 404, 404, 401),
    # Places
    "list_places":                     (401, 200, 200, 200, 200, 401),
    "count_places":                    (401, 200, 200, 200, 200, 401),
    "create_place":                    (401, 201, 201, 201, 201, 401),
    "get_place":                       (401, 404, 404, 200, 404, 401),
    "update_place":                    (401, 404, 404, 200, 404, 401),
    "delete_place":                    (401, 404, 404, 204, 404, 401),
    "duplicate_place":                 (401, 404, 404, 201, 404, 401),
    "get_blocked_dates":               (401, 404, 404, 200, 404, 401),
    "update_blocked_dates":            (401, 404, 404, 200, 404, 401),
    "add_photo":                       (401, 404, 404, 201, 404, 401),
    "reorder_photos":                  (401, 404, 404, 200, 404, 401),
    "delete_photo":                    (401, 404, 404, 204, 404, 401),
    "get_calendar_sync":               (401, 404, 404, 200, 404, 401),
    "reset_calendar_export":           (401, 404, 404, 200, 404, 401),
    "add_calendar_feed":               (401, 404, 404, 201, 404, 401),
    "sync_calendar_feed":              (401, 404, 404, 202, 404, 401),
    "delete_calendar_feed":            (401, 404, 404, 204, 404, 401),
    # Requests
    "count_reach":                     (401, 200, 200, 200, 200, 401),
    "get_price_guide":                 (401, 200, 200, 200, 200, 401),
    "list_requests":                   (401, 200, 200, 200, 200, 401),
    "create_request":                  (401, 201, 201, 201, 201, 401),
    "get_request":                     (401, 404, 200, 404, 404, 401),
    "list_request_responses":          (401, 404, 200, 404, 404, 401),
    "cancel_request":                  (401, 404, 200, 404, 404, 401),
    # Inbox. pass_requests changes only the caller's responses, of which there may be none.
    "list_inbox":                      (401, 200, 200, 200, 200, 401),
    "list_inbox_places":               (401, 200, 200, 200, 200, 401),
    "get_inbox_request":               (401, 404, 404, 200, 200, 401),
    "list_host_responses":             (401, 404, 404, 200, 200, 401),
    "list_pending_responses":          (401, 404, 404, 200, 200, 401),
    "list_guest_reviews":              (401, 404, 404, 200, 200, 401),
    "answer_responses":                (401, 404, 404, 204, 404, 401),
    "pass_requests":                   (401, 204, 204, 204, 204, 401),
    # Responses
    "get_response":                    (401, 404, 200, 200, 404, 401),
    "list_place_reviews":              (401, 404, 200, 200, 404, 401),
    "accept_response":                 (401, 404, 404, 200, 404, 401),
    "counter_response":                (401, 404, 404, 200, 404, 401),
    "pass_response":                   (401, 404, 404, 200, 404, 401),
    "decline_offer":                   (401, 404, 200, 404, 404, 401),
    "create_booking":                  (401, 404, 201, 404, 404, 401),
    # Messages
    "list_threads":                    (401, 200, 200, 200, 200, 401),
    "get_thread":                      (401, 404, 200, 200, 404, 401),
    "list_messages":                   (401, 404, 200, 200, 404, 401),
    "send_message":                    (401, 404, 201, 201, 404, 401),
    "mark_thread_read":                (401, 404, 204, 204, 404, 401),
    # Bookings and reviews
    "list_bookings":                   (401, 200, 200, 200, 200, 401),
    "list_bookings_awaiting_review":   (401, 200, 200, 200, 200, 401),
    "list_own_reviews":                (401, 200, 200, 200, 200, 401),
    "get_booking":                     (401, 404, 200, 200, 404, 401),
    "cancel_booking":                  (401, 404, 200, 200, 404, 401),
    "create_review":                   (401, 404, 201, 201, 404, 401),
}
# fmt: on


def test_every_operation_is_in_the_table():
    assert set(EXPECTED_STATUSES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", EXPECTED_STATUSES)
def test_each_actor_gets_the_status_in_the_table(marketplace, valid_calls, operation_id):
    call = valid_calls[operation_id]

    statuses = {
        actor: send_call(marketplace, operation_id, replace(call, actor=actor)).status_code
        for actor in ACTORS
    }

    assert statuses == dict(zip(ACTORS, EXPECTED_STATUSES[operation_id], strict=True))


@pytest.mark.parametrize("actor", ["stranger", "rival"])
def test_no_read_names_a_record_of_the_host(marketplace, valid_calls, actor):
    records = [
        marketplace.host,
        marketplace.place,
        marketplace.booked_place,
        marketplace.offer,
        marketplace.pending_response,
        marketplace.booking,
        marketplace.past_booking,
        marketplace.notification,
    ]

    content = "".join(
        send_call(marketplace, operation_id, replace(call, actor=actor)).text
        for operation_id, call in valid_calls.items()
        if OPERATIONS[operation_id].method == "GET"
    )

    assert [record for record in records if str(record.id) in content] == []


def test_passing_a_request_leaves_the_responses_of_another_host(marketplace, client):
    body = {"request_ids": [marketplace.request.id]}

    client.post("/inbox/pass", body, "application/json", headers=marketplace.get_headers("rival"))

    assert PlaceResponse.objects.get(id=marketplace.pending_response.id).state == "pending"
