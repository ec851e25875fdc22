from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from websockets.exceptions import ConnectionClosed

from dev.server.production_stack.processes import wait_until
from integration_tests.clients import receive_event
from integration_tests.stays import wait_until_delivered
from staycall.bookings.models import Booking
from staycall.core.tests.api import get_error
from staycall.notifications.models import Notification
from staycall.outbox.models import OutboxEvent
from staycall.places.models import Place
from staycall.stay_requests.models import PlaceResponse, StayRequest

# Below the 5 s timeouts of the broker and the database pool, with room for a busy machine.
PROMPT_REPLY_SECONDS = 4


@pytest.fixture
def kill_server_during(stack, database_faults):
    """Return a function that kills the first HTTP server in the middle of a call's transaction."""

    def kill_during(call):
        with database_faults.lock_table(OutboxEvent, "SHARE"), ThreadPoolExecutor(1) as executor:
            pending_call = executor.submit(call)
            database_faults.wait_until_blocked('INSERT INTO "outbox_outboxevent"')
            stack.http_servers[0].kill()
            with pytest.raises(requests.ConnectionError):
                pending_call.result()

    return kill_during


def test_send_interrupted_by_a_crash_stores_nothing_and_its_retry_stores_one_request(
    stay, kill_server_during
):
    def send(server_index=0):
        headers = {"Idempotency-Key": "send-1"}
        return stay.traveller.post(
            "/requests", stay.request_body, headers=headers, server_index=server_index
        )

    kill_server_during(send)
    assert not stay.place.responses.exists()
    request_ids = {send(server_index=1)["id"], send(server_index=1)["id"]}
    wait_until_delivered()

    assert len(request_ids) == 1
    assert StayRequest.objects.filter(traveller=stay.traveller.user).count() == 1
    assert stay.host.list_notification_kinds() == ["request_received"]


def test_book_interrupted_by_a_crash_stores_nothing_and_its_retry_stores_one_booking(
    stay, kill_server_during
):
    response_id = stay.create_offer()
    path = f"/responses/{response_id}/book"

    kill_server_during(lambda: stay.traveller.post(path))
    assert PlaceResponse.objects.get(id=response_id).state == "accepted"
    assert not stay.place.blocked_dates.exists()
    stay.traveller.post(path, server_index=1)
    stay.traveller.post(path, server_index=1)
    wait_until_delivered()

    assert Booking.objects.filter(place=stay.place).count() == 1
    assert stay.host.list_notification_kinds() == ["request_received", "booking_confirmed"]


def test_booking_succeeds_without_redis_and_is_announced_once_redis_is_back(stack, stay):
    response_id = stay.create_offer()

    stack.redis.kill()
    response = stay.traveller.call("POST", f"/responses/{response_id}/book")
    readiness = stay.traveller.call("GET", "/health/ready").json()
    stack.start()
    wait_until_delivered()

    assert response.ok
    assert response.elapsed.total_seconds() < PROMPT_REPLY_SECONDS
    assert readiness == {"is_broker_reachable": False}
    assert stay.host.list_notification_kinds() == ["request_received", "booking_confirmed"]
    assert len(stay.host.list_mail_subjects()) == 1


def test_worker_survives_a_redis_restart_during_a_task(stack, stay, database_faults):
    response_id = stay.send_request()
    worker = stack.workers["default"]

    def count_failed_reconnections():
        return worker.read_current_log().count("Cannot connect to redis")

    with database_faults.lock_table(Notification, "SHARE"):
        stay.host.post(f"/responses/{response_id}/accept")
        database_faults.wait_until_blocked('INSERT INTO "notifications_notification"')
        earlier_count = count_failed_reconnections()
        stack.redis.kill()
        wait_until(lambda: count_failed_reconnections() > earlier_count, "the worker retries")
    stack.start()
    stay.traveller.post(f"/responses/{response_id}/book")
    wait_until_delivered()

    assert stay.host.list_notification_kinds() == ["request_received", "booking_confirmed"]


def test_sign_in_mail_without_redis_is_a_retryable_error(stack, create_user):
    user = create_user()
    stack.redis.kill()

    response = user.call("POST", "/auth/magic", {"email": user.user.email})

    assert response.status_code == 503


def test_booking_does_not_wait_for_a_redis_that_hangs(stack, stay):
    response_id = stay.create_offer()

    with stack.redis.suspend():
        response = stay.traveller.call("POST", f"/responses/{response_id}/book")

    assert response.ok
    assert response.elapsed.total_seconds() < PROMPT_REPLY_SECONDS


def test_redis_restart_closes_a_socket_and_the_next_one_gets_events(stack, stay):
    with stay.host.open_socket() as socket:
        stack.redis.kill()
        with pytest.raises(ConnectionClosed):
            receive_event(socket, "request:changed")
    stack.start()

    with stay.host.open_socket() as socket:
        request_id = stay.traveller.post("/requests", stay.request_body)["id"]

        assert receive_event(socket, "request:changed")["request_id"] == request_id


def test_database_outage_is_a_retryable_error_and_every_process_recovers(stay, database_faults):
    with database_faults.refuse_connections(), ThreadPoolExecutor() as executor:
        send = executor.submit(stay.traveller.call, "POST", "/requests", stay.request_body)
        readiness = executor.submit(stay.traveller.call, "GET", "/health/ready")
        liveness = executor.submit(stay.traveller.call, "GET", "/health")

    assert get_error(send.result()) == (503, "temporarily_unavailable", None)
    assert (readiness.result().status_code, liveness.result().status_code) == (503, 200)
    with stay.host.open_socket() as socket:
        stay.traveller.post("/requests", stay.request_body)
        receive_event(socket, "request:changed")


def test_first_call_after_a_database_restart_succeeds_promptly(stay, database_faults):
    # Four calls that wait together leave four connections in the server's pool.
    with ThreadPoolExecutor() as executor, database_faults.lock_table(Place, "ACCESS EXCLUSIVE"):
        for _ in range(4):
            executor.submit(stay.host.call, "GET", "/places")
        database_faults.wait_until_blocked("SELECT", session_count=4)
    with database_faults.refuse_connections():
        pass

    response = stay.host.call("GET", "/places")

    assert response.ok
    assert response.elapsed.total_seconds() < PROMPT_REPLY_SECONDS


def test_lock_timeout_is_a_retryable_error_that_stores_nothing(stay, database_faults):
    with database_faults.lock_table(OutboxEvent, "SHARE"):
        response = stay.traveller.call("POST", "/requests", stay.request_body)

    assert get_error(response) == (503, "temporarily_unavailable", None)
    assert response.headers["Retry-After"] == "2"
    assert not stay.place.responses.exists()


def test_mail_refused_by_smtp_is_sent_once_after_recovery(stack, stay):
    response_id = stay.create_offer()
    stack.mail_sink.is_failing = True

    stay.traveller.post(f"/responses/{response_id}/book")
    wait_until(lambda: stack.mail_sink.refusal_count, "SMTP refuses a mail")
    assert "booking_confirmed" in stay.host.list_notification_kinds()
    stack.mail_sink.is_failing = False
    wait_until_delivered()

    assert len(stay.host.list_mail_subjects()) == 1
    assert len(stay.traveller.list_mail_subjects()) == 1


def test_push_refused_by_the_service_is_logged_and_sent_once_after_recovery(stack, stay):
    response_id = stay.create_offer()
    stay.host.register_device()
    stack.push_service.failure_status = 503

    stay.traveller.post(f"/responses/{response_id}/book")
    wait_until(
        lambda: "answered send with status 503" in stack.read_logs(), "the failure is logged"
    )
    stack.push_service.failure_status = None
    wait_until_delivered()

    assert stay.host.list_push_titles() == ["Maya booked Casa das Janelas"]
