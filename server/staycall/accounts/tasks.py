from celery import shared_task
from django.core.management import call_command
from django.utils import timezone
from knox.models import AuthToken

from staycall.accounts.models import SignInCode
from staycall.accounts.sign_in_codes import issue_sign_in_secrets
from staycall.core.mail import Mail, MailAction, build_app_link, send_branded_mail


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_sign_in_mail(email: str) -> None:
    """The secrets are issued here and not by the caller, so that the broker never holds them."""
    secrets = issue_sign_in_secrets(email)
    link = f"{build_app_link('magic-link')}#token={secrets.token}"
    mail = Mail(
        subject="Your Staycall sign-in link",
        heading="Sign in to Staycall",
        paragraphs=["Open this link on your phone. It works once, for the next 15 minutes."],
        action=MailAction("Sign in", link),
        code=secrets.code,
        footnote="If you didn't ask for this e-mail, ignore it. Never share the link or the code.",
    )
    send_branded_mail(email, mail)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    AuthToken.objects.filter(expiry__lte=now).delete()
    call_command("clearsessions")
