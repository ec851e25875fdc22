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
              $ref: '#/components/schemas/PasswordSignInInputRequest'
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
              $ref: '#/components/schemas/SignInMailInputRequest'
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
              $ref: '#/components/schemas/LinkSignInInputRequest'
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
              $ref: '#/components/schemas/SignUpInputRequest'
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
  /badges:
    get:
      operationId: get_badges
      description: Count what waits for the caller, for the tab bar and the bell.
      tags:
      - badges
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badges'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /blocked-users:
    get:
      operationId: list_blocked_users
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      tags:
      - blocked-users
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /blocked-users/{id}:
    put:
      operationId: block_user
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocked-users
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
    delete:
      operationId: unblock_user
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocked-users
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
  /bookings:
    get:
      operationId: list_bookings
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - upcoming
          - current
          - past
          - cancelled
          - confirmed
          type: string
          minLength: 1
        description: '`confirmed` is `current` and `upcoming`.'
      - in: query
        name: role
        schema:
          enum:
          - traveller
          - host
          type: string
          minLength: 1
        description: Omit for both.
      tags:
      - bookings
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{id}:
    get:
      operationId: get_booking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{id}/cancel:
    post:
      operationId: cancel_booking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{id}/reviews:
    post:
      operationId: create_review
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnReview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/awaiting-review:
    get:
      operationId: list_bookings_awaiting_review
      description: List the stays that the caller can review now.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: role
        schema:
          enum:
          - traveller
          - host
          type: string
          minLength: 1
        description: Omit for both.
      tags:
      - bookings
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingSummaryList'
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
  /devices:
    post:
      operationId: register_device
      description: Send the caller's pushes to this device until the current session
        ends.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInputRequest'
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
  /health/ready:
    get:
      operationId: get_readiness
      description: Answer 200 while the database answers, and 503 otherwise.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox:
    get:
      operationId: list_inbox
      description: List the open requests that reached the caller's places, one result
        for each request.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: place_id
        schema:
          type: string
          format: uuid
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - budget
          - check_in
          type: string
          default: newest
          minLength: 1
      - in: query
        name: status
        schema:
          enum:
          - new
          - answered
          type: string
          minLength: 1
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInboxRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox/{request_id}:
    get:
      operationId: get_inbox_request
      description: Return a request that reached the caller, also after it has closed.
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox/{request_id}/pending-responses:
    get:
      operationId: list_pending_responses
      description: List all of the caller's responses to a request that wait for an
        answer, by name.
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PendingResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox/{request_id}/responses:
    get:
      operationId: list_host_responses
      description: 'List the caller''s responses to a request: booked, pending, offered,
        then closed.'
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHostResponseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox/{request_id}/reviews:
    get:
      operationId: list_guest_reviews
      description: List the published reviews of the traveller whose request reached
        the caller.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /inbox/answers:
    post:
      operationId: answer_responses
      description: Answer for several places at once. If one answer fails, none is
        stored.
      tags:
      - inbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerBatchInputRequest'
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
  /inbox/pass:
    post:
      operationId: pass_requests
      description: Pass every pending response of the caller on the given requests.
      tags:
      - inbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PassBatchInputRequest'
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
  /inbox/places:
    get:
      operationId: list_inbox_places
      description: List the name of each of the caller's places, as choices for the
        `place_id` filter.
      tags:
      - inbox
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/InboxPlace'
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
              $ref: '#/components/schemas/PatchedProfileInputRequest'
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
    delete:
      operationId: delete_account
      description: Erase the account. A future or current confirmed booking gives
        a 409.
      tags:
      - me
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
              $ref: '#/components/schemas/PasswordChangeInputRequest'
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
  /me/reviews:
    get:
      operationId: list_own_reviews
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: direction
        schema:
          enum:
          - received
          - written
          type: string
          default: received
          minLength: 1
      tags:
      - me
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnReviewList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications:
    get:
      operationId: list_notifications
      description: List the caller's notifications of both roles, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      tags:
      - notifications
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/preferences:
    get:
      operationId: get_notification_preferences
      tags:
      - notifications
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: update_notification_preferences
      description: Change which pushes the caller gets. The inbox, reach and activity
        are unaffected.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/read:
    post:
      operationId: mark_notifications_read
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationsReadInputRequest'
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
  /places:
    get:
      operationId: list_places
      description: List the caller's own places, newest first.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
          nullable: true
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnPlaceSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: create_place
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a call with the same key returns the record that the
          first created.
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPlace'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}:
    get:
      operationId: get_place
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPlace'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: update_place
      description: Change a place, and withdraw the open responses that it no longer
        matches.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlaceInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPlace'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: delete_place
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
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
  /places/{id}/blocked-dates:
    get:
      operationId: get_blocked_dates
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: update_blocked_dates
      description: Add and remove the host's own blocks. Those of bookings and feeds
        stay.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBlockedDatesInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/calendar-feeds:
    post:
      operationId: add_calendar_feed
      description: Add a feed. Its `is_sync_requested` stays true until a worker has
        imported it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CalendarFeedInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarSync'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/calendar-feeds/{feed_id}:
    delete:
      operationId: delete_calendar_feed
      parameters:
      - in: path
        name: feed_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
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
  /places/{id}/calendar-feeds/{feed_id}/sync:
    post:
      operationId: sync_calendar_feed
      parameters:
      - in: path
        name: feed_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarSync'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/calendar-sync:
    get:
      operationId: get_calendar_sync
      description: Return the secret export address, and each imported feed with its
        last result.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarSync'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/calendar-sync/reset-export:
    post:
      operationId: reset_calendar_export
      description: Replace the export address. The earlier one answers 404 from now
        on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarSync'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/duplicate:
    post:
      operationId: duplicate_place
      description: Create a paused copy with the same details and photos, and an empty
        calendar.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceDuplicateInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPlace'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/photos:
    post:
      operationId: add_photo
      description: Append a photo. It is stored upright, in two sizes and without
        its metadata.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{id}/photos/{photo_id}:
    delete:
      operationId: delete_photo
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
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
  /places/{id}/photos/order:
    put:
      operationId: reorder_photos
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoOrderInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPlace'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/counts:
    get:
      operationId: count_places
      tags:
      - places
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports:
    post:
      operationId: create_report
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests:
    get:
      operationId: list_requests
      description: 'List the user''s requests: open, booked, expired, then cancelled.'
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      tags:
      - requests
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStayRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: create_request
      description: Send a request to every matching place.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a call with the same key returns the record that the
          first created.
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayRequestInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests/{id}:
    get:
      operationId: get_request
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests/{id}/cancel:
    post:
      operationId: cancel_request
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests/{id}/responses:
    get:
      operationId: list_request_responses
      description: List the places that answered the user's request or wrote about
        it.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - offers
          - questions
          - passed
          - closed
          type: string
          minLength: 1
        description: By default, every place that answered or wrote.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: place_type
        schema:
          enum:
          - apartment
          - house
          - private_room
          - shared_room
          - hotel_room
          - cabin
          type: string
          minLength: 1
      - in: query
        name: sort
        schema:
          enum:
          - price
          - distance
          - rating
          type: string
          default: price
          minLength: 1
      tags:
      - requests
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOfferList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests/price-guide:
    post:
      operationId: get_price_guide
      description: Return the middle half of the nightly prices that similar parties
        booked nearby.
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceGuideInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceGuide'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /requests/reach:
    post:
      operationId: count_reach
      description: Count the places that a request would reach.
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReachInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reach'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}:
    get:
      operationId: get_response
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/accept:
    post:
      operationId: accept_response
      description: Offer the place at the traveller's price.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/book:
    post:
      operationId: create_booking
      description: Book an offer. Repeating the call returns the same booking.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/counter:
    post:
      operationId: counter_response
      description: Offer the place at another nightly price.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CounterInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/decline:
    post:
      operationId: decline_offer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/messages:
    get:
      operationId: list_messages
      description: A thread's messages, newest first. `next` leads to older ones.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
        description: Only messages with a higher sequence.
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
          default: 2147483647
        description: Only messages with a lower sequence.
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: send_message
      description: Phone numbers and e-mail addresses are masked unless a booking
        is confirmed.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a call with the same key returns the record that the
          first created.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/pass:
    post:
      operationId: pass_response
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/reviews:
    get:
      operationId: list_place_reviews
      description: List the published reviews of the place behind a response.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/thread:
    get:
      operationId: get_thread
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /responses/{id}/thread/read:
    post:
      operationId: mark_thread_read
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionInputRequest'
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
  /threads:
    get:
      operationId: list_threads
      description: Your threads in one role, the latest message first.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: role
        schema:
          enum:
          - traveller
          - host
          type: string
          default: traveller
          minLength: 1
      tags:
      - threads
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadSummaryList'
          description: ''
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
    AmenityEnum:
      enum:
      - wifi
      - kitchen
      - air_conditioning
      - heating
      - washer
      - workspace
      - tv
      - parking
      - lift
      - step_free_access
      - balcony
      - pool
      - breakfast
      - cot
      - pets_allowed
      - self_check_in
      type: string
    AnswerActionEnum:
      enum:
      - accept
      - counter
      - pass
      type: string
    AnswerBatchInputRequest:
      type: object
      properties:
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerInputRequest'
          maxItems: 1000
          minItems: 1
      required:
      - answers
    AnswerInputRequest:
      type: object
      properties:
        response_id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/AnswerActionEnum'
        counter_minor:
          type: integer
          maximum: 10000000000000
          minimum: 1
          format: int64
          description: Only with `counter`.
      required:
      - action
      - response_id
    Badges:
      type: object
      properties:
        new_request_count:
          type: integer
        unread_thread_counts:
          $ref: '#/components/schemas/UnreadThreadCounts'
        unread_notification_count:
          type: integer
          description: At most 100.
      required:
      - new_request_count
      - unread_notification_count
      - unread_thread_counts
    BlockedDate:
      type: object
      properties:
        date:
          type: string
          format: date
        reason:
          $ref: '#/components/schemas/BlockedDateReasonEnum'
      required:
      - date
      - reason
    BlockedDateReasonEnum:
      enum:
      - host
      - booking
      - feed
      type: string
    BlockedUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        blocked_at:
          type: string
          format: date-time
      required:
      - blocked_at
      - display_name
      - id
    Booking:
      type: object
      description: A booking in a list. It has no private details, so a cached list
        never holds any.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        response_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        traveller_id:
          type: string
          format: uuid
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
          description: The caller's side.
        state:
          $ref: '#/components/schemas/BookingStateEnum'
        has_started:
          type: boolean
          readOnly: true
        place:
          $ref: '#/components/schemas/PlaceReference'
        city_name:
          type: string
        traveller:
          $ref: '#/components/schemas/PublicUser'
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        night_count:
          type: integer
        adults:
          type: integer
        children:
          type: integer
        nightly_minor:
          type: integer
        total_minor:
          type: integer
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
        reviews_close_on:
          type: string
          format: date
          description: Reviews close and publish at 00:00.
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/BookingActionEnum'
          readOnly: true
        host:
          $ref: '#/components/schemas/PublicUser'
        check_in_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        check_out_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        note:
          type: string
        completes_at:
          type: string
          format: date-time
          description: '`contact` is served until this instant.'
        contact:
          allOf:
          - $ref: '#/components/schemas/BookingContact'
          nullable: true
          readOnly: true
          description: Null unless the state is confirmed.
        cancelled_at:
          type: string
          format: date-time
          nullable: true
        cancelled_by:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RoleEnum'
          - $ref: '#/components/schemas/NullEnum'
        cancellation_reason:
          type: string
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/OwnReview'
          readOnly: true
          description: The caller's review, and the other side's once it is published.
      required:
      - adults
      - allowed_actions
      - cancellation_reason
      - cancelled_at
      - cancelled_by
      - check_in
      - check_in_time
      - check_out
      - check_out_time
      - children
      - city_name
      - completes_at
      - contact
      - currency
      - currency_exponent
      - has_started
      - host
      - id
      - night_count
      - nightly_minor
      - note
      - place
      - place_id
      - request_id
      - response_id
      - reviews
      - reviews_close_on
      - role
      - state
      - total_minor
      - traveller
      - traveller_id
    BookingActionEnum:
      enum:
      - cancel
      - review
      - repost
      type: string
    BookingContact:
      type: object
      properties:
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        arrival_instructions:
          type: string
        phone:
          type: string
          description: The other side's number, in E.164.
        formatted_phone:
          type: string
      required:
      - address
      - arrival_instructions
      - formatted_phone
      - lat
      - lng
      - phone
    BookingStateEnum:
      enum:
      - confirmed
      - cancelled
      - completed
      type: string
    BookingSummary:
      type: object
      description: A booking in a list. It has no private details, so a cached list
        never holds any.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        response_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        traveller_id:
          type: string
          format: uuid
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
          description: The caller's side.
        state:
          $ref: '#/components/schemas/BookingStateEnum'
        has_started:
          type: boolean
          readOnly: true
        place:
          $ref: '#/components/schemas/PlaceReference'
        city_name:
          type: string
        traveller:
          $ref: '#/components/schemas/PublicUser'
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        night_count:
          type: integer
        adults:
          type: integer
        children:
          type: integer
        nightly_minor:
          type: integer
        total_minor:
          type: integer
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
        reviews_close_on:
          type: string
          format: date
          description: Reviews close and publish at 00:00.
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/BookingActionEnum'
          readOnly: true
      required:
      - adults
      - allowed_actions
      - check_in
      - check_out
      - children
      - city_name
      - currency
      - currency_exponent
      - has_started
      - id
      - night_count
      - nightly_minor
      - place
      - place_id
      - request_id
      - response_id
      - reviews_close_on
      - role
      - state
      - total_minor
      - traveller
      - traveller_id
    CalendarBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        traveller_name:
          type: string
      required:
      - check_in
      - check_out
      - id
      - traveller_name
    CalendarFeed:
      type: object
      properties:
        id:
          type: string
          format: uuid
        hostname:
          type: string
          readOnly: true
          description: The rest of the URL is a secret.
        is_sync_requested:
          type: boolean
        last_attempt_at:
          type: string
          format: date-time
          nullable: true
        last_success_at:
          type: string
          format: date-time
          nullable: true
        last_error:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FeedErrorCodeEnum'
          - $ref: '#/components/schemas/NullEnum'
        night_count:
          type: integer
      required:
      - hostname
      - id
      - is_sync_requested
      - last_attempt_at
      - last_error
      - last_success_at
      - night_count
    CalendarFeedInputRequest:
      type: object
      properties:
        url:
          type: string
          format: uri
          minLength: 1
          maxLength: 2000
      required:
      - url
    CalendarSync:
      type: object
      properties:
        export_url:
          type: string
          readOnly: true
        feeds:
          type: array
          items:
            $ref: '#/components/schemas/CalendarFeed'
      required:
      - export_url
      - feeds
    CancellationInputRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 500
        keep_nights_blocked:
          type: boolean
          description: 'For a host: keep the freed nights blocked in the calendar.'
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
    CloseReasonEnum:
      enum:
      - declined_by_traveller
      - booked_elsewhere
      - request_cancelled
      - request_expired
      - place_booked
      - place_unavailable
      type: string
    CounterInputRequest:
      type: object
      properties:
        counter_minor:
          type: integer
          maximum: 10000000000000
          minimum: 1
          format: int64
      required:
      - counter_minor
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
          readOnly: true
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
    DeviceInputRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        platform:
          $ref: '#/components/schemas/DevicePlatformEnum'
      required:
      - platform
      - token
    DevicePlatformEnum:
      enum:
      - ios
      - android
      type: string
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
    FeedErrorCodeEnum:
      enum:
      - unreachable
      - forbidden_address
      - timeout
      - too_large
      - http_error
      - invalid_calendar
      - recurring_events
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HostResponse:
      type: object
      description: A response's state and price, in the currency of its request.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ResponseStateEnum'
        close_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CloseReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        counter_minor:
          type: integer
          nullable: true
        nightly_minor:
          type: integer
          description: The counter, or else the budget.
        total_minor:
          type: integer
        responded_at:
          type: string
          format: date-time
          nullable: true
        has_thread:
          type: boolean
        unread_count:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ResponseActionEnum'
          readOnly: true
        place:
          $ref: '#/components/schemas/PlaceReference'
        distance_km:
          type: number
          format: double
          readOnly: true
          description: To the pin, rounded to 0.5 km.
        booking_id:
          type: string
          format: uuid
          nullable: true
        last_counter_minor:
          type: integer
          nullable: true
          description: The place's latest counter in the request's currency.
      required:
      - allowed_actions
      - booking_id
      - close_reason
      - counter_minor
      - distance_km
      - has_thread
      - id
      - last_counter_minor
      - nightly_minor
      - place
      - place_id
      - request_id
      - responded_at
      - state
      - total_minor
      - unread_count
    InboxPlace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    InboxRequest:
      type: object
      properties:
        request_id:
          type: string
          format: uuid
        request:
          $ref: '#/components/schemas/RequestSummary'
        traveller:
          $ref: '#/components/schemas/PublicUser'
        place_count:
          type: integer
          description: The host's places that the request reached.
        pending_count:
          type: integer
        offer_count:
          type: integer
        unread_count:
          type: integer
          readOnly: true
          description: Of unlisted responses too.
        responses:
          type: array
          items:
            $ref: '#/components/schemas/InboxResponse'
          description: The first 6, those with messages first.
      required:
      - offer_count
      - pending_count
      - place_count
      - request
      - request_id
      - responses
      - traveller
      - unread_count
    InboxResponse:
      type: object
      description: A response's state and price, in the currency of its request.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ResponseStateEnum'
        close_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CloseReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        counter_minor:
          type: integer
          nullable: true
        nightly_minor:
          type: integer
          description: The counter, or else the budget.
        total_minor:
          type: integer
        responded_at:
          type: string
          format: date-time
          nullable: true
        has_thread:
          type: boolean
        unread_count:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ResponseActionEnum'
          readOnly: true
        place:
          $ref: '#/components/schemas/PlaceReference'
        distance_km:
          type: number
          format: double
          readOnly: true
          description: To the pin, rounded to 0.5 km.
      required:
      - allowed_actions
      - close_reason
      - counter_minor
      - distance_km
      - has_thread
      - id
      - nightly_minor
      - place
      - place_id
      - request_id
      - responded_at
      - state
      - total_minor
      - unread_count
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
    LinkSignInInputRequest:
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
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        sender_id:
          type: string
          format: uuid
        body:
          type: string
          readOnly: true
        is_masked:
          type: boolean
          readOnly: true
          description: '`body` has a contact masked.'
        idempotency_key:
          type: string
          nullable: true
          readOnly: true
          description: Null unless you sent it.
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - id
      - idempotency_key
      - is_masked
      - sender_id
      - sequence
    MessageInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
    MessagePreview:
      type: object
      properties:
        sender_id:
          type: string
          format: uuid
        body:
          type: string
          readOnly: true
          description: The start of the text, always masked.
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - sender_id
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKindEnum'
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          description: The recipient's side in the request.
        request_id:
          type: string
          format: uuid
        response_id:
          type: string
          format: uuid
          nullable: true
        booking_id:
          type: string
          format: uuid
          nullable: true
        place_count:
          type: integer
          description: The places concerned; one of them is named.
        created_at:
          type: string
          format: date-time
        read_at:
          type: string
          format: date-time
          nullable: true
        subject:
          $ref: '#/components/schemas/NotificationSubject'
      required:
      - booking_id
      - created_at
      - id
      - kind
      - place_count
      - read_at
      - request_id
      - response_id
      - role
      - subject
    NotificationKindEnum:
      enum:
      - request_received
      - request_booked_elsewhere
      - request_cancelled
      - request_expired
      - offer_accepted
      - offer_countered
      - offer_declined
      - offer_withdrawn
      - place_unavailable
      - booking_confirmed
      - booking_cancelled
      - calendar_conflict
      - message_received
      - review_requested
      - review_received
      - review_reminder
      - review_published
      type: string
    NotificationPreferences:
      type: object
      properties:
        push_new_requests:
          type: boolean
        push_offers:
          type: boolean
        push_bookings:
          type: boolean
        push_messages:
          type: boolean
        push_reviews:
          type: boolean
        quiet_hours_enabled:
          type: boolean
        quiet_hours_start:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        quiet_hours_end:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        time_zone:
          type: string
          description: IANA name of the quiet hours' zone.
        minimum_budget_minor:
          type: integer
          maximum: 10000000000000
          minimum: 1
          format: int64
          nullable: true
          description: Applies to requests in the account's currency.
        currency:
          type: string
          readOnly: true
        currency_exponent:
          type: integer
          readOnly: true
      required:
      - currency
      - currency_exponent
      - minimum_budget_minor
      - push_bookings
      - push_messages
      - push_new_requests
      - push_offers
      - push_reviews
      - quiet_hours_enabled
      - quiet_hours_end
      - quiet_hours_start
      - time_zone
    NotificationSubject:
      type: object
      description: The facts from which the app words a notification.
      properties:
        traveller_name:
          type: string
        place_name:
          type: string
          nullable: true
        city_name:
          type: string
          description: Empty when no city is near the pin.
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        nightly_minor:
          type: integer
          description: The offer's price, else the budget.
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
      required:
      - check_in
      - check_out
      - city_name
      - currency
      - currency_exponent
      - nightly_minor
      - place_name
      - traveller_name
    NotificationsReadInputRequest:
      type: object
      properties:
        newest_id:
          type: string
          format: uuid
          description: Notifications newer than this one stay unread.
    NullEnum:
      enum:
      - null
    Offer:
      type: object
      description: A response in its traveller's list.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ResponseStateEnum'
        close_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CloseReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        counter_minor:
          type: integer
          nullable: true
        nightly_minor:
          type: integer
          description: The counter, or else the budget.
        total_minor:
          type: integer
        responded_at:
          type: string
          format: date-time
          nullable: true
        has_thread:
          type: boolean
        unread_count:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ResponseActionEnum'
          readOnly: true
        place:
          $ref: '#/components/schemas/PlaceSummary'
        distance_km:
          type: number
          format: double
          readOnly: true
      required:
      - allowed_actions
      - close_reason
      - counter_minor
      - distance_km
      - has_thread
      - id
      - nightly_minor
      - place
      - place_id
      - request_id
      - responded_at
      - state
      - total_minor
      - unread_count
    OwnPlace:
      type: object
      description: Enough to name and picture a place in a list.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        city_name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        max_guests:
          type: integer
        currency:
          type: string
        active:
          type: boolean
        is_hidden:
          type: boolean
          readOnly: true
          description: Hidden by staff, so it stays paused.
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        approximate_lat:
          type: number
          format: double
        approximate_lng:
          type: number
          format: double
        description:
          type: string
        bedroom_count:
          type: integer
        bed_count:
          type: integer
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/AmenityEnum'
        check_in_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        check_out_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        arrival_instructions:
          type: string
        has_confirmed_booking:
          type: boolean
          description: While true, the pin cannot move and the place cannot be deleted.
        created_at:
          type: string
          format: date-time
      required:
      - active
      - address
      - amenities
      - approximate_lat
      - approximate_lng
      - arrival_instructions
      - bed_count
      - bedroom_count
      - check_in_time
      - check_out_time
      - city_name
      - cover_photo
      - created_at
      - currency
      - description
      - has_confirmed_booking
      - id
      - is_hidden
      - lat
      - lng
      - max_guests
      - name
      - photos
      - place_type
      - rating_avg
      - rating_count
    OwnPlaceSummary:
      type: object
      description: Enough to name and picture a place in a list.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        city_name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        max_guests:
          type: integer
        currency:
          type: string
        active:
          type: boolean
        is_hidden:
          type: boolean
          readOnly: true
          description: Hidden by staff, so it stays paused.
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
      required:
      - active
      - address
      - city_name
      - cover_photo
      - currency
      - id
      - is_hidden
      - lat
      - lng
      - max_guests
      - name
      - place_type
      - rating_avg
      - rating_count
    OwnReview:
      type: object
      description: A review as the two sides of its booking see it.
      properties:
        id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        subject:
          $ref: '#/components/schemas/ReviewSubjectEnum'
        stars:
          type: integer
        body:
          type: string
        written_at:
          type: string
          format: date-time
        published_at:
          type: string
          format: date-time
          nullable: true
        booking_id:
          type: string
          format: uuid
        place_name:
          type: string
        recipient_name:
          type: string
        publishes_on:
          type: string
          format: date
        is_hidden:
          type: boolean
          description: Staff removed it; only its author sees it.
      required:
      - author_id
      - author_name
      - body
      - booking_id
      - id
      - is_hidden
      - place_name
      - published_at
      - publishes_on
      - recipient_name
      - stars
      - subject
      - written_at
    PaginatedBlockedUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedUser'
        next:
          type: string
          nullable: true
    PaginatedBookingSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingSummary'
        next:
          type: string
          nullable: true
    PaginatedHostResponseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HostResponse'
        next:
          type: string
          nullable: true
    PaginatedInboxRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxRequest'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      - are_contacts_visible
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
        are_contacts_visible:
          type: boolean
          description: 'True while a booking is confirmed. When it turns false, discard
            the messages fetched earlier: they may hold contacts that are now masked.'
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedOfferList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Offer'
        next:
          type: string
          nullable: true
    PaginatedOwnPlaceSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnPlaceSummary'
        next:
          type: string
          nullable: true
    PaginatedOwnReviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnReview'
        next:
          type: string
          nullable: true
    PaginatedReviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        next:
          type: string
          nullable: true
    PaginatedStayRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StayRequest'
        next:
          type: string
          nullable: true
    PaginatedThreadSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThreadSummary'
        next:
          type: string
          nullable: true
    PassBatchInputRequest:
      type: object
      properties:
        request_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - request_ids
    PasswordChangeInputRequest:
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
    PasswordSignInInputRequest:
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
    PatchedBlockedDatesInputRequest:
      type: object
      properties:
        dates_to_block:
          type: array
          items:
            type: string
            format: date
          maxItems: 366
        dates_to_unblock:
          type: array
          items:
            type: string
            format: date
          maxItems: 366
    PatchedPlaceInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        description:
          type: string
          maxLength: 2000
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          minLength: 1
          maxLength: 300
        arrival_instructions:
          type: string
          maxLength: 2000
        max_guests:
          type: integer
          maximum: 50
          minimum: 1
        bedroom_count:
          type: integer
          maximum: 50
          minimum: 0
          description: 0 for a studio.
        bed_count:
          type: integer
          maximum: 50
          minimum: 1
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/AmenityEnum'
          maxItems: 16
        check_in_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        check_out_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        active:
          type: boolean
    PatchedPreferencesInputRequest:
      type: object
      properties:
        push_new_requests:
          type: boolean
        push_offers:
          type: boolean
        push_bookings:
          type: boolean
        push_messages:
          type: boolean
        push_reviews:
          type: boolean
        quiet_hours_enabled:
          type: boolean
        quiet_hours_start:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        quiet_hours_end:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        time_zone:
          type: string
          minLength: 1
          description: IANA name of the quiet hours' zone.
        minimum_budget_minor:
          type: integer
          maximum: 10000000000000
          minimum: 1
          format: int64
          nullable: true
          description: Applies to requests in the account's currency.
    PatchedProfileInputRequest:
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
    PendingResponse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        place_name:
          type: string
        place_currency:
          type: string
        last_counter_minor:
          type: integer
          nullable: true
          description: The place's latest counter in the request's currency.
      required:
      - id
      - last_counter_minor
      - place_currency
      - place_name
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        thumbnail_url:
          type: string
          format: uri
        large_url:
          type: string
          format: uri
      required:
      - id
      - large_url
      - thumbnail_url
    PhotoOrderInputRequest:
      type: object
      properties:
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Every photo of the place, the cover first.
          maxItems: 12
      required:
      - photo_ids
    PhotoUploadInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: JPEG, HEIC, PNG, WebP or AVIF; 15 MB, 50 megapixels.
      required:
      - file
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
    PlaceCalendar:
      type: object
      properties:
        first_date:
          type: string
          format: date
          description: Today at the place.
        last_date:
          type: string
          format: date
        blocked_dates:
          type: array
          items:
            $ref: '#/components/schemas/BlockedDate'
          description: One entry a night and reason.
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/CalendarBooking'
      required:
      - blocked_dates
      - bookings
      - first_date
      - last_date
    PlaceCounts:
      type: object
      properties:
        active_count:
          type: integer
        paused_count:
          type: integer
      required:
      - active_count
      - paused_count
    PlaceDetail:
      type: object
      description: Enough to name and picture a place in a list.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        city_name:
          type: string
        max_guests:
          type: integer
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        approximate_lat:
          type: number
          format: double
        approximate_lng:
          type: number
          format: double
        description:
          type: string
        bedroom_count:
          type: integer
        bed_count:
          type: integer
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/AmenityEnum'
        check_in_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        check_out_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
      required:
      - amenities
      - approximate_lat
      - approximate_lng
      - bed_count
      - bedroom_count
      - check_in_time
      - check_out_time
      - city_name
      - cover_photo
      - description
      - id
      - max_guests
      - name
      - photos
      - place_type
      - rating_avg
      - rating_count
    PlaceDuplicateInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
    PlaceInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        description:
          type: string
          maxLength: 2000
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          minLength: 1
          maxLength: 300
        arrival_instructions:
          type: string
          maxLength: 2000
        max_guests:
          type: integer
          maximum: 50
          minimum: 1
        bedroom_count:
          type: integer
          maximum: 50
          minimum: 0
          description: 0 for a studio.
        bed_count:
          type: integer
          maximum: 50
          minimum: 1
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/AmenityEnum'
          maxItems: 16
        check_in_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        check_out_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$
        active:
          type: boolean
      required:
      - address
      - lat
      - lng
      - max_guests
      - name
    PlaceReference:
      type: object
      description: Enough to name and picture a place in a list.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
      required:
      - cover_photo
      - id
      - name
      - place_type
    PlaceSummary:
      type: object
      description: Enough to name and picture a place in a list.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        place_type:
          $ref: '#/components/schemas/PlaceTypeEnum'
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        city_name:
          type: string
        max_guests:
          type: integer
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        approximate_lat:
          type: number
          format: double
        approximate_lng:
          type: number
          format: double
      required:
      - approximate_lat
      - approximate_lng
      - city_name
      - cover_photo
      - id
      - max_guests
      - name
      - place_type
      - rating_avg
      - rating_count
    PlaceTypeEnum:
      enum:
      - apartment
      - house
      - private_room
      - shared_room
      - hotel_room
      - cabin
      type: string
    PriceGuide:
      type: object
      properties:
        range:
          allOf:
          - $ref: '#/components/schemas/PriceRange'
          nullable: true
          description: Null with too few bookings nearby.
      required:
      - range
    PriceGuideInputRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_km:
          type: integer
          maximum: 50
          minimum: 1
        adults:
          type: integer
          maximum: 16
          minimum: 1
        children:
          type: integer
          maximum: 10
          minimum: 0
        currency:
          type: string
          minLength: 1
      required:
      - currency
      - lat
      - lng
      - radius_km
    PriceRange:
      type: object
      properties:
        low_minor:
          type: integer
        high_minor:
          type: integer
        booking_count:
          type: integer
      required:
      - booking_count
      - high_minor
      - low_minor
    PublicHost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
      required:
      - display_name
      - id
    PublicUser:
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
      required:
      - display_name
      - id
      - rating_avg
      - rating_count
    Reach:
      type: object
      properties:
        reach_count:
          type: integer
        suggested_radius_km:
          type: integer
          nullable: true
          description: With zero reach, the smallest radius that reaches a place.
      required:
      - reach_count
      - suggested_radius_km
    ReachInputRequest:
      type: object
      description: Without dates any calendar matches, and the party defaults to one
        adult.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_km:
          type: integer
          maximum: 50
          minimum: 1
        adults:
          type: integer
          maximum: 16
          minimum: 1
        children:
          type: integer
          maximum: 10
          minimum: 0
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
      required:
      - lat
      - lng
      - radius_km
    ReadOnlyReasonEnum:
      enum:
      - response_closed
      - stay_ended
      - user_unavailable
      type: string
    ReadPositionInputRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - sequence
    Readiness:
      type: object
      properties:
        is_broker_reachable:
          type: boolean
          description: Without the broker the API works, and notifications wait.
      required:
      - is_broker_reachable
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
    ReportInputRequest:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/TargetTypeEnum'
        target_id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReasonEnum'
        details:
          type: string
          maxLength: 1000
      required:
      - reason
      - target_id
      - target_type
    ReportReasonEnum:
      enum:
      - scam
      - abuse
      - misleading
      - unsafe
      - other
      type: string
    RequestActionEnum:
      enum:
      - cancel
      - repost
      type: string
    RequestBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/BookingStateEnum'
        place:
          $ref: '#/components/schemas/PlaceReference'
        nightly_minor:
          type: integer
        total_minor:
          type: integer
      required:
      - id
      - nightly_minor
      - place
      - state
      - total_minor
    RequestStateEnum:
      enum:
      - open
      - booked
      - expired
      - cancelled
      type: string
    RequestSummary:
      type: object
      description: A request without its pin.
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/RequestStateEnum'
        city_name:
          type: string
          description: Empty when no city is near the pin.
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        night_count:
          type: integer
        adults:
          type: integer
        children:
          type: integer
        budget_minor:
          type: integer
        total_minor:
          type: integer
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
        note:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
      required:
      - adults
      - budget_minor
      - check_in
      - check_out
      - children
      - city_name
      - created_at
      - currency
      - currency_exponent
      - expires_at
      - id
      - night_count
      - note
      - state
      - total_minor
    ResponseActionEnum:
      enum:
      - accept
      - counter
      - pass
      - decline
      - book
      type: string
    ResponseCounts:
      type: object
      properties:
        offer_count:
          type: integer
          description: Accepted and countered, and still open.
        accepted_count:
          type: integer
        countered_count:
          type: integer
        passed_count:
          type: integer
        question_count:
          type: integer
          description: Pending places that wrote a message.
        closed_count:
          type: integer
          description: Declined and withdrawn.
        answered_count:
          type: integer
        received_offer_count:
          type: integer
          description: Offers made, open or not.
        best_total_minor:
          type: integer
          nullable: true
      required:
      - accepted_count
      - answered_count
      - best_total_minor
      - closed_count
      - countered_count
      - offer_count
      - passed_count
      - question_count
      - received_offer_count
    ResponseDetail:
      type: object
      description: A response as either side sees it.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ResponseStateEnum'
        close_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CloseReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        counter_minor:
          type: integer
          nullable: true
        nightly_minor:
          type: integer
          description: The counter, or else the budget.
        total_minor:
          type: integer
        responded_at:
          type: string
          format: date-time
          nullable: true
        has_thread:
          type: boolean
        unread_count:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ResponseActionEnum'
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
        request:
          $ref: '#/components/schemas/RequestSummary'
        place:
          $ref: '#/components/schemas/PlaceDetail'
        host:
          $ref: '#/components/schemas/PublicHost'
        traveller:
          $ref: '#/components/schemas/PublicUser'
        distance_km:
          type: number
          format: double
          readOnly: true
        booking_id:
          type: string
          format: uuid
          nullable: true
      required:
      - allowed_actions
      - booking_id
      - close_reason
      - counter_minor
      - distance_km
      - has_thread
      - host
      - id
      - nightly_minor
      - place
      - place_id
      - request
      - request_id
      - responded_at
      - role
      - state
      - total_minor
      - traveller
      - unread_count
    ResponseStateEnum:
      enum:
      - pending
      - accepted
      - countered
      - passed
      - declined
      - withdrawn
      - booked
      type: string
    ResponseTerms:
      type: object
      description: A response's state and price, in the currency of its request.
      properties:
        id:
          type: string
          format: uuid
        request_id:
          type: string
          format: uuid
        place_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ResponseStateEnum'
        close_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CloseReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        counter_minor:
          type: integer
          nullable: true
        nightly_minor:
          type: integer
          description: The counter, or else the budget.
        total_minor:
          type: integer
        responded_at:
          type: string
          format: date-time
          nullable: true
        has_thread:
          type: boolean
        unread_count:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ResponseActionEnum'
          readOnly: true
      required:
      - allowed_actions
      - close_reason
      - counter_minor
      - has_thread
      - id
      - nightly_minor
      - place_id
      - request_id
      - responded_at
      - state
      - total_minor
      - unread_count
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        subject:
          $ref: '#/components/schemas/ReviewSubjectEnum'
        stars:
          type: integer
        body:
          type: string
        written_at:
          type: string
          format: date-time
        published_at:
          type: string
          format: date-time
          nullable: true
      required:
      - author_id
      - author_name
      - body
      - id
      - published_at
      - stars
      - subject
      - written_at
    ReviewInputRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
        body:
          type: string
          maxLength: 1000
      required:
      - stars
    ReviewSubjectEnum:
      enum:
      - place
      - guest
      type: string
    RoleEnum:
      enum:
      - traveller
      - host
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SignInMailInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignUpInputRequest:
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
    StayRequest:
      type: object
      description: A request as its traveller sees it.
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/RequestStateEnum'
        city_name:
          type: string
          description: Empty when no city is near the pin.
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        night_count:
          type: integer
        adults:
          type: integer
        children:
          type: integer
        budget_minor:
          type: integer
        total_minor:
          type: integer
        currency:
          type: string
        currency_exponent:
          type: integer
          readOnly: true
        note:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radius_km:
          type: integer
        reach_count:
          type: integer
        counts:
          $ref: '#/components/schemas/ResponseCounts'
        booking:
          allOf:
          - $ref: '#/components/schemas/RequestBooking'
          nullable: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/RequestActionEnum'
          readOnly: true
      required:
      - adults
      - allowed_actions
      - booking
      - budget_minor
      - check_in
      - check_out
      - children
      - city_name
      - counts
      - created_at
      - currency
      - currency_exponent
      - expires_at
      - id
      - lat
      - lng
      - night_count
      - note
      - radius_km
      - reach_count
      - state
      - total_minor
    StayRequestInputRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_km:
          type: integer
          maximum: 50
          minimum: 1
        adults:
          type: integer
          maximum: 16
          minimum: 1
        children:
          type: integer
          maximum: 10
          minimum: 0
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        budget_minor:
          type: integer
          maximum: 10000000000000
          minimum: 1
          format: int64
        currency:
          type: string
          minLength: 1
          description: Defaults to that of the pin's country, or else the account's.
        note:
          type: string
          maxLength: 500
      required:
      - adults
      - budget_minor
      - check_in
      - check_out
      - lat
      - lng
      - radius_km
    TargetTypeEnum:
      enum:
      - message
      - review
      - place
      - user
      type: string
    ThreadBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/BookingStateEnum'
      required:
      - id
      - state
    ThreadDetail:
      type: object
      description: What a thread is about and who may write in it. It is served before
        the first message too.
      properties:
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
          description: Your side in this thread.
        response:
          $ref: '#/components/schemas/ResponseTerms'
        request:
          $ref: '#/components/schemas/RequestSummary'
        place:
          $ref: '#/components/schemas/PlaceReference'
        booking:
          allOf:
          - $ref: '#/components/schemas/ThreadBooking'
          nullable: true
        other_user:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        other_read_sequence:
          type: integer
          readOnly: true
          description: The last message that the other side has read, or 0.
        read_only_reason:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ReadOnlyReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - booking
      - other_read_sequence
      - other_user
      - place
      - read_only_reason
      - request
      - response
      - role
    ThreadSummary:
      type: object
      properties:
        response_id:
          type: string
          format: uuid
        response_state:
          $ref: '#/components/schemas/ResponseStateEnum'
        booking:
          allOf:
          - $ref: '#/components/schemas/ThreadBooking'
          nullable: true
        place:
          $ref: '#/components/schemas/PlaceReference'
        traveller:
          $ref: '#/components/schemas/PublicUser'
        check_in:
          type: string
          format: date
        check_out:
          type: string
          format: date
        last_message:
          $ref: '#/components/schemas/MessagePreview'
        unread_count:
          type: integer
          readOnly: true
      required:
      - booking
      - check_in
      - check_out
      - last_message
      - place
      - response_id
      - response_state
      - traveller
      - unread_count
    UnreadThreadCounts:
      type: object
      properties:
        traveller:
          type: integer
        host:
          type: integer
      required:
      - host
      - traveller
  securitySchemes:
    knoxApiToken:
      type: http
      scheme: bearer
