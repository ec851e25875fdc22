import json

import pytest


def test_deployment_check_is_clean(stack):
    result = stack.run_management_command(
        "check", "--deploy", "--fail-level=WARNING", PUBLIC_URL="https://api.staycall.example"
    )

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", None), ("SECRET_KEY", "short"), ("DATABASE_URL", None), ("REDIS_URL", None)],
)
def test_process_exits_and_names_a_missing_or_weak_setting(stack, name, value):
    result = stack.run_management_command("check", **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


def test_database_sessions_have_the_timeouts(stack):
    script = """
from django.db import connection
cursor = connection.cursor()
cursor.execute("SELECT current_setting('statement_timeout'), current_setting('lock_timeout')")
print(*cursor.fetchone())
"""

    result = stack.run_management_command("shell", "--no-imports", "--command", script)

    assert result.stdout == "15s 5s\n"


def test_admin_sign_in_page_and_its_stylesheet_are_served(stack, create_user):
    user = create_user()

    page = user.call("GET", "/admin/login/")
    stylesheet = user.call("GET", "/static/admin/css/base.css")

    assert (page.status_code, stylesheet.status_code) == (200, 200)


def test_request_is_logged_with_its_id_and_without_its_secrets(stack, stay):
    path = f"/places/{stay.place.id}?token=query-secret"

    request_id = stay.host.call("GET", path).headers["X-Request-ID"]

    logs = stack.read_logs()
    [record] = [json.loads(line) for line in logs.splitlines() if request_id in line]
    assert record["message"].startswith("GET /places/<uuid:")
    secrets = ["query-secret", stay.host.token, stay.host.user.email, stay.place.address]
    assert [secret for secret in secrets if secret in logs] == []
