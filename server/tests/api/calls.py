"""A valid call of every operation on the records of a Marketplace, and the means to send it."""

import json
from contextlib import contextmanager
from dataclasses import dataclass, field
from urllib.parse import urlencode

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction
from django.test import Client, TestCase
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from staycall.accounts.tests.api import PASSWORD
from staycall.place_management.tests.factories import build_image_file
from staycall.places.tests.factories import LISBON
from tests.api.schema import OPERATIONS

AREA = {**LISBON, "radius_km": 10, "adults": 2}
DATES = {"check_in": "2027-09-10", "check_out": "2027-09-13"}


@dataclass(frozen=True)
class Call:
    """The arguments with which `actor` succeeds."""

    actor: str
    path_parameters: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict = field(default_factory=dict)
    media_type: str = "application/json"


def build_valid_calls(marketplace):
    """Return a Call by operation id. An operation that needs no argument gets an empty one."""
    return (
        dict.fromkeys(OPERATIONS, Call("traveller"))
        | _build_account_calls(marketplace)
        | _build_place_calls(marketplace)
        | _build_request_calls(marketplace)
        | _build_response_calls(marketplace)
    )


def _build_account_calls(marketplace):
    credentials = {"email": marketplace.traveller.email, "password": PASSWORD}
    passwords = {"current_password": PASSWORD, "new_password": "another horse battery"}
    report = {"target_type": "message", "target_id": str(marketplace.message.id), "reason": "scam"}
    return {
        "sign_up": Call("anonymous", body=credentials | {"email": "new@example.com"}),
        "sign_in_with_password": Call("anonymous", body=credentials),
        "request_sign_in_mail": Call("anonymous", body={"email": "new@example.com"}),
        "sign_in_with_link": Call("anonymous", body={"token": marketplace.link_token}),
        "update_profile": Call("traveller", body={"display_name": "Maya"}),
        "change_password": Call("traveller", body=passwords),
        "delete_account": Call("rival"),
        "register_device": Call("host", body={"token": "ExponentPushToken[a]", "platform": "ios"}),
        "update_notification_preferences": Call("host", body={"push_offers": False}),
        "mark_notifications_read": Call(
            "host", body={"newest_id": str(marketplace.notification.id)}
        ),
        "block_user": Call("traveller", {"id": marketplace.host.id}),
        "unblock_user": Call("traveller", {"id": marketplace.block.blocked_id}),
        "create_report": Call("traveller", body=report),
        "search_cities": Call("traveller", query={"query": "Lisbon"}),
        "get_pin_details": Call("traveller", query=LISBON),
    }


def _build_place_calls(marketplace):
    place = {"id": marketplace.place.id}
    feed = place | {"feed_id": marketplace.feed.id}
    upload = {"file": build_image_file().read()}
    fields = {"name": "Casa", **LISBON, "address": "Rua Nova 1", "max_guests": 4}
    return {
        "list_places": Call("host"),
        "create_place": Call("host", body=fields),
        "get_place": Call("host", place),
        "update_place": Call("host", place, fields),
        "delete_place": Call("host", place),
        "duplicate_place": Call("host", place, {}),
        "get_blocked_dates": Call("host", place),
        "update_blocked_dates": Call("host", place, {"dates_to_block": ["2027-07-10"]}),
        "add_photo": Call("host", place, upload, media_type="multipart/form-data"),
        "reorder_photos": Call("host", place, {"photo_ids": [str(marketplace.photo.id)]}),
        "delete_photo": Call("host", place | {"photo_id": marketplace.photo.id}),
        "get_calendar_sync": Call("host", place),
        "reset_calendar_export": Call("host", place),
        "add_calendar_feed": Call("host", place, {"url": "https://feed.example/b.ics"}),
        "sync_calendar_feed": Call("host", feed),
        "delete_calendar_feed": Call("host", feed),
    }


def _build_request_calls(marketplace):
    request_id = marketplace.request.id
    answer = {"response_id": str(marketplace.pending_response.id), "action": "accept"}
    return {
        "count_reach": Call("traveller", body=AREA | DATES),
        "get_price_guide": Call("traveller", body=AREA | {"currency": "EUR"}),
        "create_request": Call("traveller", body=AREA | DATES | {"budget_minor": 8500}),
        "get_request": Call("traveller", {"id": request_id}),
        "list_request_responses": Call("traveller", {"id": request_id}),
        "cancel_request": Call("traveller", {"id": request_id}),
        "list_inbox": Call("host"),
        "get_inbox_request": Call("host", {"request_id": request_id}),
        "list_host_responses": Call("host", {"request_id": request_id}),
        "list_pending_responses": Call("host", {"request_id": request_id}),
        "list_guest_reviews": Call("host", {"request_id": request_id}),
        "answer_responses": Call("host", body={"answers": [answer]}),
        "pass_requests": Call("host", body={"request_ids": [str(request_id)]}),
    }


def _build_response_calls(marketplace):
    pending_response = {"id": marketplace.pending_response.id}
    offer = {"id": marketplace.offer.id}
    booking = {"id": marketplace.booking.id}
    return {
        "accept_response": Call("host", pending_response),
        "counter_response": Call("host", pending_response, {"counter_minor": 9000}),
        "pass_response": Call("host", pending_response),
        "get_response": Call("traveller", offer),
        "list_place_reviews": Call("traveller", offer),
        "decline_offer": Call("traveller", offer),
        "create_booking": Call("traveller", offer),
        "get_thread": Call("traveller", offer),
        "list_messages": Call("traveller", offer),
        "send_message": Call("traveller", offer, {"body": "Hello"}),
        "mark_thread_read": Call("traveller", offer, {"sequence": 1}),
        "get_booking": Call("traveller", booking),
        "cancel_booking": Call("traveller", booking, {}),
        "create_review": Call("traveller", {"id": marketplace.past_booking.id}, {"stars": 5}),
    }


@contextmanager
def roll_back_afterwards():
    """Do what a commit would do after the block, then undo the block's database writes."""
    with transaction.atomic():
        with TestCase.captureOnCommitCallbacks(execute=True):
            yield
        connection.check_constraints()
        transaction.set_rollback(True)


def send_call(marketplace, operation_id, call):
    """Send `call` with the bearer token of its actor, and leave the database as it was."""
    operation = OPERATIONS[operation_id]
    url = f"{operation.path.format(**call.path_parameters)}?{urlencode(call.query)}"
    if call.media_type == "multipart/form-data":
        files = {name: SimpleUploadedFile(name, content) for name, content in call.body.items()}
        content_type = MULTIPART_CONTENT
        content = encode_multipart(BOUNDARY, files)
    else:
        content_type = call.media_type
        content = "" if call.body is None else json.dumps(call.body)
    client = Client(headers=marketplace.get_headers(call.actor), raise_request_exception=False)
    with roll_back_afterwards():
        return client.generic(operation.method, url, content, content_type)
