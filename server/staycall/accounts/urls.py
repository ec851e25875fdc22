from django.urls import path, re_path

from staycall.accounts.views import authentication, reference

urlpatterns = [
    path("auth/signup", authentication.SignUpView.as_view()),
    path("auth/login", authentication.PasswordSignInView.as_view()),
    path("auth/magic", authentication.SignInMailView.as_view()),
    path("auth/magic/verify", authentication.LinkSignInView.as_view()),
    path("auth/logout", authentication.SignOutView.as_view()),
    path("me/password", authentication.PasswordView.as_view()),
    path("about", reference.AboutView.as_view()),
    path("countries", reference.CountryListView.as_view()),
    re_path(r"^open/(?P<route>[a-z][a-z0-9/-]*)$", reference.render_app_link_page),
]
