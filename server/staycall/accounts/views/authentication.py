from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from staycall.account_management.services import sessions
from staycall.accounts import limits, serializers, services, sign_in_codes
from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.client_ip import get_client_ip
from staycall.core.serializers import validate_input
from staycall.core.views import PublicView


class SignUpView(PublicView):
    @extend_schema(
        operation_id="sign_up",
        request=serializers.SignUpSerializer,
        responses={201: serializers.SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        credentials = validate_input(serializers.SignUpSerializer, request.data)
        limits.count_sign_up(get_client_ip(request))
        token = services.sign_up(**credentials)
        return Response({"token": token}, status.HTTP_201_CREATED)


class PasswordSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_password",
        request=serializers.PasswordSignInSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        credentials = validate_input(serializers.PasswordSignInSerializer, request.data)
        with (
            limits.limit_failed_sign_ins_by_ip(get_client_ip(request)),
            limits.limit_failed_sign_ins_by_email(credentials["email"]),
        ):
            token = services.sign_in_with_password(**credentials)
        return Response({"token": token})


class SignInMailView(PublicView):
    @extend_schema(
        operation_id="request_sign_in_mail",
        request=serializers.SignInMailSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Mail a sign-in link and code, whether or not the address has an account."""
        email = validate_input(serializers.SignInMailSerializer, request.data)["email"]
        limits.count_sign_in_mail(email=email, ip_address=get_client_ip(request))
        services.request_sign_in_mail(email=email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LinkSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_link",
        request=serializers.LinkSignInSerializer,
        responses=serializers.LinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a mailed link token or code for a session. A new address gets an account."""
        proof = validate_input(serializers.LinkSignInSerializer, request.data)
        with limits.limit_failed_sign_ins_by_ip(get_client_ip(request)):
            if "token" in proof:
                email = sign_in_codes.consume_link_token(proof["token"])
            else:
                email = proof["email"]
                sign_in_codes.consume_code(email=email, code=proof["code"])
        session = sessions.sign_in_verified_address(email=email)
        return Response(serializers.LinkSessionSerializer(session).data)


class SignOutView(AuthenticatedView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revoke the token of this call."""
        sessions.sign_out(auth_token=request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordView(AuthenticatedView):
    @extend_schema(
        operation_id="change_password",
        request=serializers.PasswordChangeSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Set or change the password, and revoke every token but the one of this call."""
        passwords = validate_input(serializers.PasswordChangeSerializer, request.data)
        with limits.limit_failed_sign_ins_by_email(request.user.email):
            sessions.change_password(user=request.user, auth_token=request.auth, **passwords)
        return Response(status=status.HTTP_204_NO_CONTENT)
