import pytest
from django.core.management import call_command


@pytest.mark.django_db
def test_migrations_match_the_models():
    # Exits with status 1, after printing the missing operations, when a model has changed.
    call_command("makemigrations", check_changes=True, dry_run=True)
