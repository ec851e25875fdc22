"""The staff site. Importing the modules registers their pages."""

from django.contrib import admin
from django.contrib.auth.models import Group
from knox.models import AuthToken

from staycall.moderation.admin import records, reports
from staycall.moderation.admin.login import RateLimitedLoginForm

__all__ = ["records", "reports"]

admin.site.site_header = admin.site.site_title = "Staycall staff"
admin.site.site_url = None
admin.site.login_form = RateLimitedLoginForm
# knox's page would let staff create a token for any account.
admin.site.unregister([AuthToken, Group])
