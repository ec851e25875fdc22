from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from staycall.account_management.services.sessions import (
    change_password,
    sign_in_verified_address,
    sign_out,
)
from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.limits import (
    count_sign_in_mail,
    count_sign_up,
    limit_failed_sign_ins_by_email,
    limit_failed_sign_ins_by_ip,
)
from staycall.accounts.serializers import (
    LinkSessionSerializer,
    LinkSignInInputSerializer,
    PasswordChangeInputSerializer,
    PasswordSignInInputSerializer,
    SessionSerializer,
    SignInMailInputSerializer,
    SignUpInputSerializer,
)
from staycall.accounts.services import request_sign_in_mail, sign_in_with_password, sign_up
from staycall.accounts.sign_in_codes import consume_code, consume_link_token
from staycall.core.client_ip import get_client_ip
from staycall.core.serializers import validate_input
from staycall.core.views import PublicView


class SignUpView(PublicView):
    @extend_schema(
        operation_id="sign_up",
        request=SignUpInputSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        credentials = validate_input(SignUpInputSerializer, request.data)
        count_sign_up(get_client_ip(request))
        token = sign_up(**credentials)
        return Response({"token": token}, status.HTTP_201_CREATED)


class PasswordSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_password",
        request=PasswordSignInInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        credentials = validate_input(PasswordSignInInputSerializer, request.data)
        with (
            limit_failed_sign_ins_by_ip(get_client_ip(request)),
            limit_failed_sign_ins_by_email(credentials["email"]),
        ):
            token = sign_in_with_password(**credentials)
        return Response({"token": token})


class SignInMailView(PublicView):
    @extend_schema(
        operation_id="request_sign_in_mail",
        request=SignInMailInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Mail a sign-in link and code, whether or not the address has an account."""
        email = validate_input(SignInMailInputSerializer, request.data)["email"]
        count_sign_in_mail(email=email, ip_address=get_client_ip(request))
        request_sign_in_mail(email=email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LinkSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_link",
        request=LinkSignInInputSerializer,
        responses=LinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a mailed link token or code for a session. A new address gets an account."""
        proof = validate_input(LinkSignInInputSerializer, request.data)
        with limit_failed_sign_ins_by_ip(get_client_ip(request)):
            if "token" in proof:
                email = consume_link_token(proof["token"])
            else:
                email = proof["email"]
                consume_code(email=email, code=proof["code"])
        session = sign_in_verified_address(email=email)
        return Response(LinkSessionSerializer(session).data)


class SignOutView(AuthenticatedView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revoke the token of this call."""
        sign_out(auth_token=request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordView(AuthenticatedView):
    @extend_schema(
        operation_id="change_password",
        request=PasswordChangeInputSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Set or change the password, and revoke every token but the one of this call."""
        passwords = validate_input(PasswordChangeInputSerializer, request.data)
        with limit_failed_sign_ins_by_email(request.user.email):
            change_password(user=request.user, auth_token=request.auth, **passwords)
        return Response(status=status.HTTP_204_NO_CONTENT)
