openapi: 3.0.3
info:
  title: Staycall API
  version: 1.0.0
  description: Travellers post a stay request, and nearby places answer it.
paths:
  /about:
    get:
      operationId: get_about
      description: Base of the views that need no token, and ignore one that is sent.
      tags:
      - about
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/About'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/login:
    post:
      operationId: sign_in_with_password
      description: Base of the views that need no token, and ignore one that is sent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/logout:
    post:
      operationId: sign_out
      description: Revoke the token of this call.
      tags:
      - auth
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/magic:
    post:
      operationId: request_sign_in_mail
      description: Mail a sign-in link and code, whether or not the address has an
        account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInMailRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/magic/verify:
    post:
      operationId: sign_in_with_link
      description: Exchange a mailed link token or code for a session. A new address
        gets an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkSignInRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signup:
    post:
      operationId: sign_up
      description: Base of the views that need no token, and ignore one that is sent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /countries:
    get:
      operationId: list_countries
      tags:
      - countries
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Country'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /currencies:
    get:
      operationId: list_currencies
      tags:
      - currencies
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Currency'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geo/cities:
    get:
      operationId: search_cities
      description: Find cities by the start of their name in any language, best match
        first.
      parameters:
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - geo
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geo/ip-city:
    get:
      operationId: get_ip_city
      description: Locate the caller's IP address. `city` is null for a private or
        unknown address.
      tags:
      - geo
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IpLookup'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geo/pin:
    get:
      operationId: get_pin_details
      description: Return the name, default currency and permitted dates of a request
        at this pin.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geo
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinDetails'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: get_liveness
      description: Answer while the process runs, without using any other service.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: get_current_user
      tags:
      - me
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: update_profile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/password:
    put:
      operationId: change_password
      description: Set or change the password, and revoke every token but the one
        of this call.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    About:
      type: object
      properties:
        support_url:
          type: string
          nullable: true
        terms_url:
          type: string
          nullable: true
        privacy_url:
          type: string
          nullable: true
        data_credits:
          type: array
          items:
            $ref: '#/components/schemas/DataCredit'
      required:
      - data_credits
      - privacy_url
      - support_url
      - terms_url
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        region:
          type: string
          description: The state of a US city; otherwise empty.
        country:
          type: string
        country_name:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - country_name
      - id
      - lat
      - lng
      - name
      - region
    Country:
      type: object
      properties:
        code:
          type: string
          description: ISO 3166-1 alpha-2.
        name:
          type: string
        currency:
          type: string
        calling_code:
          type: integer
        example_phone:
          type: string
      required:
      - calling_code
      - code
      - currency
      - example_phone
      - name
    Currency:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        exponent:
          type: integer
      required:
      - code
      - exponent
      - name
    CurrentUser:
      type: object
      description: All that one user sees of another without a confirmed booking.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        rating_avg:
          type: number
          format: double
          nullable: true
          description: The rating as a guest.
        rating_count:
          type: integer
        email:
          type: string
        phone:
          type: string
          description: E.164. Empty until the profile is set up.
        formatted_phone:
          type: string
          readOnly: true
        country:
          type: string
          description: Empty until the profile is set up.
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
        is_country_locked:
          type: boolean
          readOnly: true
        is_profile_complete:
          type: boolean
        has_password:
          type: boolean
        is_current_password_required:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - country
      - created_at
      - currency
      - currency_exponent
      - display_name
      - email
      - formatted_phone
      - has_password
      - id
      - is_country_locked
      - is_current_password_required
      - is_profile_complete
      - phone
      - rating_avg
      - rating_count
    DataCredit:
      type: object
      properties:
        name:
          type: string
        usage:
          type: string
        license:
          type: string
        url:
          type: string
          format: uri
      required:
      - license
      - name
      - url
      - usage
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: The invalid input field, if any.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
          description: validation_error, client_error or server_error.
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    IpCity:
      type: object
      properties:
        name:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - lat
      - lng
      - name
    IpLookup:
      type: object
      properties:
        city:
          allOf:
          - $ref: '#/components/schemas/IpCity'
          nullable: true
      required:
      - city
    LinkSession:
      type: object
      properties:
        token:
          type: string
        was_password_revoked:
          type: boolean
          description: The address was unverified, so its earlier password and tokens
            were revoked.
      required:
      - token
      - was_password_revoked
    LinkSignInRequest:
      type: object
      description: Either the `token` of the mailed link, or the `email` and the mailed
        `code`.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 256
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 256
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          default: ''
          description: Needed while is_current_password_required.
          maxLength: 256
        new_password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - new_password
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          minLength: 1
          description: International, or national in `country`.
          maxLength: 40
        country:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2.
    PinDetails:
      type: object
      properties:
        city_name:
          type: string
          nullable: true
        country:
          type: string
          nullable: true
        time_zone:
          type: string
        currency:
          type: string
          description: That of the pin's country, else the account's.
        currency_exponent:
          type: integer
          readOnly: true
        earliest_check_in:
          type: string
          format: date
          description: Tomorrow at the pin.
        latest_check_in:
          type: string
          format: date
        latest_check_out:
          type: string
          format: date
        earliest_expires_at:
          type: string
          format: date-time
          description: The deadline of a request for earliest_check_in. The dates
            change then.
      required:
      - city_name
      - country
      - currency
      - currency_exponent
      - earliest_check_in
      - earliest_expires_at
      - latest_check_in
      - latest_check_out
      - time_zone
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SignInMailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
  securitySchemes:
    knoxApiToken:
      type: http
      scheme: bearer
