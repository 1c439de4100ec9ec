openapi: 3.0.3
info:
  title: Sanpoint resident API
  version: 1.0.0
  description:
    'The API of the Sanpoint phone app. Dates are in the program time zone. Every response
    has an `X-Server-Time` header: the RFC 3339 server time with the UTC offset of that zone. An
    `X-Session-Token` response header carries a reissued token, which replaces the stored one. A
    request body is limited to 16 KiB unless its operation sets `x-max-body-bytes`.'
security:
  - session: []
paths:
  /program:
    get:
      operationId: getProgram
      tags: [program]
      summary: List the municipalities that accept registrations
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Program' }
        default: { $ref: '#/components/responses/Problem' }
  /register:
    post:
      operationId: register
      tags: [account]
      summary: Create an anonymous account
      description:
        The idempotency key replays the session until its token is first used, so the client
        stores the key as a credential.
      security: []
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /profile:
    get:
      operationId: getProfile
      tags: [account]
      summary: Get the resident's profile
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateProfile
      tags: [account]
      summary: Replace the editable profile fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileFields' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /home:
    get:
      operationId: getHome
      tags: [account]
      summary: Get everything that the Home screen shows
      description:
        The responses of `GET /profile`, `GET /points`, the first page of `GET /notices` and `GET
        /activity`, for the cost of one request.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Problem' }
  /activity:
    get:
      operationId: listActivity
      tags: [activity]
      summary: List daily activity in a date range
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: uploadActivity
      tags: [activity]
      summary: Store daily step counts
      description:
        The larger step count of a date wins. An invalid day is listed in `rejected` and does
        not block the other days.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ActivityUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityUploadResult' }
        default: { $ref: '#/components/responses/Problem' }
  /points:
    get:
      operationId: getPoints
      tags: [points]
      summary: Get the balance of every fiscal year
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointsSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /points/history:
    get:
      operationId: listPointHistory
      tags: [points]
      summary: List the history of one fiscal year, newest first
      parameters:
        - name: fiscalYear
          in: query
          required: true
          schema: { type: integer, minimum: 2000, maximum: 2200 }
        - name: before
          in: query
          required: false
          description: '`nextBefore` of the previous page. A page holds up to 30 dates.'
          schema: { type: string, format: date }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointHistoryPage' }
        default: { $ref: '#/components/responses/Problem' }
  /health-records:
    get:
      operationId: listHealthRecords
      tags: [health-records]
      summary: List health records in a date range
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthRecordList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createHealthRecord
      tags: [health-records]
      summary: Add a health record
      description: A repeated request changes nothing, also after a later edit or deletion.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewHealthRecord' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /health-records/{id}:
    put:
      operationId: updateHealthRecord
      tags: [health-records]
      summary: Replace a health record
      description:
        A request whose `revision` is not above the stored revision, or whose record was deleted,
        changes nothing. An ID that the resident does not have yet is created.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HealthRecordUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteHealthRecord
      tags: [health-records]
      summary: Delete a health record
      description: The ID cannot be used again, also when the resident had no record with it.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /ranking:
    get:
      operationId: getRanking
      tags: [ranking]
      summary: Get the top 100 and the resident's own row
      parameters:
        - name: scope
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RankingScope' }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RankingPeriod' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ranking' }
        default: { $ref: '#/components/responses/Problem' }
  /walks:
    get:
      operationId: listWalks
      tags: [walks]
      summary: List walks without their routes, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalkPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWalk
      tags: [walks]
      summary: Store a finished walk
      description: A repeated request changes nothing, also after a deletion.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Walk' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
      x-max-body-bytes: 524288
  /walks/{id}:
    get:
      operationId: getWalk
      tags: [walks]
      summary: Get a walk with its route
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Walk' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWalk
      tags: [walks]
      summary: Delete a walk
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /malls:
    get:
      operationId: listMalls
      tags: [walks]
      summary: List the partner malls
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MallList' }
        default: { $ref: '#/components/responses/Problem' }
  /malls/{id}/membership:
    put:
      operationId: joinMall
      tags: [walks]
      summary: Join a mall's walking program
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: leaveMall
      tags: [walks]
      summary: Leave a mall's walking program
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /reward-options:
    get:
      operationId: listRewardOptions
      tags: [exchanges]
      summary: List the active reward options of the resident's municipality
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RewardOptionList' }
        default: { $ref: '#/components/responses/Problem' }
  /exchanges:
    get:
      operationId: listExchanges
      tags: [exchanges]
      summary: List exchanges, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExchangePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createExchange
      tags: [exchanges]
      summary: Exchange points for a reward
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExchangeRequest' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exchange' }
        default: { $ref: '#/components/responses/Problem' }
  /exchanges/{id}:
    get:
      operationId: getExchange
      tags: [exchanges]
      summary: Get an exchange with its gift codes
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExchangeDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: listEvents
      tags: [events]
      summary: List the current and upcoming events of the resident's municipality
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Problem' }
  /events/{id}:
    get:
      operationId: getEvent
      tags: [events]
      summary: Get an event
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Problem' }
  /events/{id}/checkin:
    post:
      operationId: checkInToEvent
      tags: [events]
      summary: Check in to an event
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckinRequest' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkin' }
        default: { $ref: '#/components/responses/Problem' }
  /notices:
    get:
      operationId: listNotices
      tags: [notices]
      summary: List published notices, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticePage' }
        default: { $ref: '#/components/responses/Problem' }
  /notices/{id}:
    get:
      operationId: getNotice
      tags: [notices]
      summary: Get a notice
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Problem' }
  /notices/{id}/read:
    post:
      operationId: markNoticeRead
      tags: [notices]
      summary: Mark a notice as read
      description: A repeated call, or one for a notice that the resident cannot see, succeeds with no effect.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /images/{id}:
    get:
      operationId: getImage
      tags: [notices]
      summary: Get the image of a notice or an event
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /push-token:
    put:
      operationId: updatePushToken
      tags: [notices]
      summary: Store the phone's installation ID
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /transfer/issue:
    post:
      operationId: issueTransferCode
      tags: [account]
      summary: Issue a transfer code and cancel the previous one
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransferCode' }
        default: { $ref: '#/components/responses/Problem' }
  /transfer/redeem:
    post:
      operationId: redeemTransferCode
      tags: [account]
      summary: Move an account to this phone with a transfer or recovery code
      security: []
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferRedemption' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /recovery-code:
    post:
      operationId: issueRecoveryCode
      tags: [account]
      summary: Issue a recovery code and cancel the previous one
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: '#/components/responses/Problem' }
  /account:
    get:
      operationId: getAccountSummary
      tags: [account]
      summary: Get the state of recovery and what deletion would remove
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountSummary' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description:
        A random UUID that the client persists before it sends the request. A replay returns
        the original result.
      schema: { type: string, format: uuid }
    From:
      name: from
      in: query
      required: true
      schema: { type: string, format: date }
    To:
      name: to
      in: query
      required: true
      description: Inclusive, and at most 62 days after `from`.
      schema: { type: string, format: date }
    Cursor:
      name: cursor
      in: query
      required: false
      description: '`nextCursor` of the previous page.'
      schema: { type: string, maxLength: 100 }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: An RFC 9457 problem document. Clients branch on `code`.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        retryAfterSeconds: { type: integer }
    ProblemCode:
      type: string
      enum:
        - invalid_input
        - body_too_large
        - not_found
        - forbidden
        - rate_limited
        - unavailable
        - internal
        - session_invalid
        - session_revoked
        - idempotency_key_reused
        - account_suspended
        - not_enough_points
        - already_checked_in
        - event_not_started
        - event_ended
        - event_cancelled
        - other_municipality
        - invalid_code
        - transfer_locked
        - conflict
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field:
          type: string
          description: Dotted path of the body field, or the name of the parameter.
        code:
          type: string
          enum: [required, invalid, out_of_range, too_long, in_future, outdated]
        detail: { type: string }
    LocalizedText:
      type: object
      description: Text entered by staff. One language may be empty; clients then show the other.
      required: [ja, en]
      properties:
        ja: { type: string }
        en: { type: string }
      x-go-type: localized.Text
      x-go-type-import: { path: sanpoint.app/server/internal/localized }
    MunicipalityCode:
      type: string
      enum: [A, B]
    Gender:
      type: string
      enum: [female, male, other, unanswered]
    Program:
      type: object
      required: [municipalities]
      properties:
        municipalities:
          type: array
          items: { $ref: '#/components/schemas/Municipality' }
    Municipality:
      type: object
      required: [code, name, contactPhone, contactEmail, contactHours, districts, terms]
      properties:
        code: { $ref: '#/components/schemas/MunicipalityCode' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        contactPhone: { type: string }
        contactEmail: { type: string }
        contactHours: { $ref: '#/components/schemas/LocalizedText' }
        districts:
          type: array
          items: { $ref: '#/components/schemas/District' }
        terms: { $ref: '#/components/schemas/Terms' }
    District:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
    Terms:
      type: object
      required: [version, body]
      properties:
        version: { type: integer }
        body: { $ref: '#/components/schemas/LocalizedText' }
    ProfileFields:
      type: object
      required: [nickname, birthYear, gender, districtId, heightCm]
      properties:
        nickname:
          type: string
          minLength: 1
          maxLength: 200
          description: 1 to 20 user-perceived characters after trimming, with no control characters.
        birthYear:
          type: integer
          description: Not after the current year.
          minimum: 1900
          maximum: 2200
        gender: { $ref: '#/components/schemas/Gender' }
        districtId:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[A-Za-z0-9_-]+$
        heightCm:
          type: number
          format: double
          minimum: 50
          maximum: 250
    Registration:
      allOf:
        - { $ref: '#/components/schemas/ProfileFields' }
        - type: object
          required: [municipality, termsVersion]
          properties:
            municipality: { $ref: '#/components/schemas/MunicipalityCode' }
            termsVersion:
              type: integer
              description: The version that the resident accepted.
              minimum: 1
              maximum: 1000000
    Profile:
      allOf:
        - { $ref: '#/components/schemas/ProfileFields' }
        - type: object
          required:
            [
              id,
              participantNumber,
              municipality,
              municipalityName,
              districtName,
              registeredOn,
              suspended,
            ]
          properties:
            id: { type: string, format: uuid }
            participantNumber: { type: string }
            municipality: { $ref: '#/components/schemas/MunicipalityCode' }
            municipalityName: { $ref: '#/components/schemas/LocalizedText' }
            districtName: { $ref: '#/components/schemas/LocalizedText' }
            registeredOn: { type: string, format: date }
            suspended: { type: boolean }
            latestWeightKg: { type: number, format: double }
            stepResendRequestedAt:
              type: string
              format: date-time
              description:
                When this changes, the server may have lost steps, and the phone uploads its recent
                counts again.
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
    Home:
      type: object
      required: [profile, points, notices, activity]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        points: { $ref: '#/components/schemas/PointsSummary' }
        notices: { $ref: '#/components/schemas/NoticePage' }
        activity: { $ref: '#/components/schemas/ActivityList' }
    ActivitySource:
      type: string
      enum: [health, pedometer]
    ActivityUpload:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/StepCount' }
          minItems: 1
          maxItems: 31
    StepCount:
      type: object
      required: [date, steps, source]
      properties:
        date:
          type: string
          format: date
          description: From 6 days before registration up to today.
        steps: { type: integer, description: '0 to 100,000.' }
        distanceM:
          type: integer
          description: Distance from the health store, 0 to 200,000. Used when above zero.
        source: { $ref: '#/components/schemas/ActivitySource' }
    ActivityUploadResult:
      type: object
      required: [rejected]
      properties:
        rejected:
          type: array
          items: { $ref: '#/components/schemas/RejectedDay' }
    RejectedDay:
      type: object
      required: [date, error]
      properties:
        date: { type: string, format: date }
        error: { $ref: '#/components/schemas/FieldError' }
    DailyActivity:
      type: object
      required: [date, steps, distanceM, kcal, source]
      properties:
        date: { type: string, format: date }
        steps: { type: integer }
        distanceM: { type: integer }
        kcal: { type: number, format: double }
        source: { $ref: '#/components/schemas/ActivitySource' }
    ActivityList:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/DailyActivity' }
    PointsSummary:
      type: object
      required: [fiscalYear, balance, expiresOn, date, earnedToday, earlierYears]
      properties:
        fiscalYear: { type: integer }
        balance: { type: integer }
        expiresOn: { type: string, format: date }
        date:
          type: string
          format: date
          description: The date that `earnedToday` is for.
        earnedToday:
          type: integer
          description: Event, checkup and body composition points confirmed on `date`.
        earlierYears:
          type: array
          items: { $ref: '#/components/schemas/ExpiredBalance' }
    ExpiredBalance:
      type: object
      required: [fiscalYear, expiredPoints]
      properties:
        fiscalYear: { type: integer }
        expiredPoints: { type: integer }
    PointHistoryPage:
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          items: { $ref: '#/components/schemas/PointHistoryLine' }
        nextBefore: { type: string, format: date }
    PointHistoryLine:
      type: object
      description: One ledger entry, or all step entries of one date.
      required: [id, date, kind, amount, status, expired, note]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        kind:
          type: string
          enum: [steps, event, checkup, body_comp, exchange, correction]
        amount: { type: integer }
        status:
          type: string
          enum: [pending, confirmed, void]
        expired:
          type: boolean
          description: True for confirmed earnings of an earlier fiscal year.
        note:
          type: string
          description: The event title or the reason for a correction.
        steps: { type: integer }
        exchange: { $ref: '#/components/schemas/ExchangeReference' }
    ExchangeReference:
      type: object
      required: [id, optionName, status]
      properties:
        id: { type: string, format: uuid }
        optionName: { $ref: '#/components/schemas/LocalizedText' }
        status: { $ref: '#/components/schemas/ExchangeStatus' }
    HealthRecordFields:
      type: object
      description:
        At least one measurement is required. `systolic` must be above `diastolic` when both
        are given.
      required: [date]
      properties:
        date:
          type: string
          format: date
          description: From 2000-01-01 to today. A date has at most 20 records.
        weightKg:
          type: number
          format: double
          minimum: 20
          maximum: 300
        bodyFatPct: { type: number, format: double, minimum: 1, maximum: 75 }
        muscleKg: { type: number, format: double, minimum: 5, maximum: 150 }
        systolic: { type: integer, minimum: 60, maximum: 260 }
        diastolic: { type: integer, minimum: 30, maximum: 200 }
        pulse: { type: integer, minimum: 20, maximum: 250 }
    NewHealthRecord:
      allOf:
        - { $ref: '#/components/schemas/HealthRecordFields' }
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    HealthRecordUpdate:
      allOf:
        - { $ref: '#/components/schemas/HealthRecordFields' }
        - type: object
          required: [revision]
          properties:
            revision:
              type: integer
              format: int64
              minimum: 2
              maximum: 9007199254740991
              description: Higher for each edit. The app sends the time of the edit in epoch milliseconds.
    HealthRecord:
      allOf:
        - { $ref: '#/components/schemas/HealthRecordFields' }
        - type: object
          required: [id, revision]
          properties:
            id: { type: string, format: uuid }
            revision: { type: integer, format: int64 }
            bmi: { type: number, format: double }
    HealthRecordList:
      type: object
      required: [records]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/HealthRecord' }
        latest: { $ref: '#/components/schemas/HealthRecord' }
    RankingScope:
      type: string
      enum: [overall, age_band, gender, municipality, district]
    RankingPeriod:
      type: string
      enum: [today, week, month]
    Ranking:
      type: object
      required: [periodStart, participantCount, rows]
      properties:
        periodStart: { type: string, format: date }
        updatedAt:
          type: string
          format: date-time
          description: Time of the snapshot. Absent until the period has one.
        ageBand:
          type: integer
          description: Lower bound of the age band, for the `age_band` scope.
        participantCount: { type: integer }
        rows:
          type: array
          items: { $ref: '#/components/schemas/RankingRow' }
        own: { $ref: '#/components/schemas/RankingRow' }
        unrankedReason:
          type: string
          description: Present when `own` is absent. `pending` means that the next snapshot will rank the resident.
          enum: [no_steps, pending, gender_unanswered, suspended]
    RankingRow:
      type: object
      required: [rank, nickname, steps, isOwn]
      properties:
        rank: { type: integer }
        nickname: { type: string }
        steps: { type: integer }
        isOwn: { type: boolean }
    Position:
      type: array
      items:
        type: number
        format: double
        minimum: -180
        maximum: 180
      minItems: 2
      maxItems: 2
      description: Longitude, then latitude.
      x-go-type: orb.Point
      x-go-type-import: { path: github.com/paulmach/orb }
    LineString:
      type: object
      required: [type, coordinates]
      properties:
        type:
          type: string
          enum: [LineString]
        coordinates:
          type: array
          items: { $ref: '#/components/schemas/Position' }
          minItems: 2
          maxItems: 10000
    WalkSummary:
      type: object
      required: [id, kind, startedAt, endedAt, durationS, distanceM, steps]
      properties:
        id: { type: string, format: uuid }
        kind:
          type: string
          enum: [course, mall]
        mallId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        durationS:
          type: integer
          description: Time walked, without pauses.
          minimum: 0
          maximum: 604800
        distanceM: { type: integer, minimum: 0, maximum: 500000 }
        steps: { type: integer, minimum: 0, maximum: 500000 }
    Walk:
      allOf:
        - { $ref: '#/components/schemas/WalkSummary' }
        - type: object
          properties:
            path: { $ref: '#/components/schemas/LineString' }
            gapIndexes:
              type: array
              items: { type: integer, minimum: 1, maximum: 9999 }
              maxItems: 10000
              description: Indexes of the `path` coordinates that follow a pause or a signal gap.
    WalkPage:
      type: object
      required: [walks]
      properties:
        walks:
          type: array
          items: { $ref: '#/components/schemas/WalkSummary' }
        nextCursor: { type: string }
    Mall:
      type: object
      required: [id, name, address, description, opensAt, closesAt, boundary, joined]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LocalizedText' }
        address: { $ref: '#/components/schemas/LocalizedText' }
        description: { $ref: '#/components/schemas/LocalizedText' }
        opensAt:
          type: string
          description: '`HH:MM` in the program time zone.'
        closesAt:
          type: string
          description: '`HH:MM`. Earlier than `opensAt` when the mall closes after midnight, and equal when it never closes.'
        boundary:
          type: array
          items: { $ref: '#/components/schemas/Position' }
          description: Vertices of the outline.
        joined: { type: boolean }
    MallList:
      type: object
      required: [malls]
      properties:
        malls:
          type: array
          items: { $ref: '#/components/schemas/Mall' }
    RewardOption:
      type: object
      required: [id, name, kind, pointsPerUnit, instructions]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        kind:
          type: string
          enum: [gift_code, voucher]
        pointsPerUnit: { type: integer }
        instructions: { $ref: '#/components/schemas/LocalizedText' }
    RewardOptionList:
      type: object
      required: [options]
      properties:
        options:
          type: array
          items: { $ref: '#/components/schemas/RewardOption' }
    ExchangeStatus:
      type: string
      enum: [requested, fulfilled, rejected]
    ExchangeRequest:
      type: object
      required: [optionId, units]
      properties:
        optionId:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[A-Za-z0-9_-]+$
        units: { type: integer, minimum: 1, maximum: 20 }
    Exchange:
      type: object
      required: [id, option, units, points, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        option: { $ref: '#/components/schemas/RewardOption' }
        units: { type: integer }
        points: { type: integer }
        status: { $ref: '#/components/schemas/ExchangeStatus' }
        createdAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        rejectionReason: { type: string }
    ExchangeDetail:
      allOf:
        - { $ref: '#/components/schemas/Exchange' }
        - type: object
          required: [giftCodes]
          properties:
            giftCodes:
              type: array
              items: { $ref: '#/components/schemas/GiftCode' }
    GiftCode:
      type: object
      required: [code]
      properties:
        code: { type: string }
        expiresOn: { type: string, format: date }
    ExchangePage:
      type: object
      required: [exchanges]
      properties:
        exchanges:
          type: array
          items: { $ref: '#/components/schemas/Exchange' }
        nextCursor: { type: string }
    Event:
      type: object
      required:
        - id
        - title
        - description
        - venue
        - startsAt
        - endsAt
        - points
        - cancelled
        - checkedIn
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        venue: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        points: { type: integer }
        imageId: { type: string, format: uuid }
        cancelled: { type: boolean }
        checkedIn: { type: boolean }
    EventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: { $ref: '#/components/schemas/Event' }
    CheckinRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 100 }
    Checkin:
      type: object
      required: [eventId, eventTitle, points, balance]
      properties:
        eventId: { type: string, format: uuid }
        eventTitle: { type: string }
        points: { type: integer }
        balance: { type: integer }
    NoticeSummary:
      type: object
      required: [id, title, excerpt, publishedAt, read]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        excerpt: { type: string }
        publishedAt: { type: string, format: date-time }
        read: { type: boolean }
    Notice:
      allOf:
        - { $ref: '#/components/schemas/NoticeSummary' }
        - type: object
          required: [body]
          properties:
            body:
              type: array
              items: { $ref: '#/components/schemas/NoticeSegment' }
            imageId: { type: string, format: uuid }
    NoticeSegment:
      type: object
      description: A run of a notice's body.
      required: [text]
      properties:
        text: { type: string }
        url:
          type: string
          description: The `http:`, `https:`, `mailto:` or `tel:` address, when the run is a link.
    NoticePage:
      type: object
      required: [notices, unreadCount]
      properties:
        notices:
          type: array
          items: { $ref: '#/components/schemas/NoticeSummary' }
        unreadCount: { type: integer }
        nextCursor: { type: string }
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[!-~]+$
        platform:
          type: string
          enum: [ios, android]
    LiveHello:
      type: object
      description: The only frame that the app sends on the `/live` WebSocket, within 10 s of connecting.
      required: [token]
      properties:
        token: { type: string, description: The session token. }
    NotificationText:
      type: object
      description: Comes with `notice_published`, so that the app shows a notification without a request.
      required: [title, body]
      properties:
        title: { type: string }
        body: { type: string }
    LiveMessage:
      type: object
      description:
        A frame that the server sends on the `/live` WebSocket. `ready` follows authentication,
        and `heartbeat` comes every 30 s. Frames are not replayed, so the app refetches after `ready`.
      required: [type]
      properties:
        type:
          type: string
          enum:
            - ready
            - heartbeat
            - notice_published
            - notices_changed
            - exchange_fulfilled
            - exchange_rejected
            - exchange_changed
            - points_changed
            - events_changed
            - malls_changed
            - profile_changed
            - program_changed
            - session_revoked
        id:
          type: string
          format: uuid
          description: The notice or exchange that changed.
        notification: { $ref: '#/components/schemas/NotificationText' }
        refetchWindowMs:
          type: integer
          description: Set on a broadcast. The app refetches after a random delay of at most this long.
    TransferCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    TransferRedemption:
      type: object
      required: [code, birthYear]
      properties:
        code: { type: string, minLength: 1, maxLength: 100 }
        birthYear: { type: integer, minimum: 1900, maximum: 2200 }
    RecoveryCode:
      type: object
      required: [code]
      properties:
        code: { type: string }
    AccountSummary:
      type: object
      required:
        [
          hasRecoveryCode,
          balance,
          pendingPoints,
          openExchangeCount,
          giftCodeCount,
          healthRecordCount,
          walkCount,
          activityDayCount,
        ]
      properties:
        hasRecoveryCode: { type: boolean }
        balance: { type: integer }
        pendingPoints: { type: integer }
        openExchangeCount: { type: integer }
        giftCodeCount: { type: integer }
        healthRecordCount: { type: integer }
        walkCount: { type: integer }
        activityDayCount: { type: integer }
