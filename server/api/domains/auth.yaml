paths:
  /auth/code/send:
    post:
      operationId: sendCode
      summary: Send a sign-in code by SMS
      description: 'Problem codes: `invalidPhone`, `resendTooSoon`, `tooManyCodes`, `signInLocked`, `smsUnavailable`.'
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The code was sent
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session
      description: >-
        Problem codes: `invalidPhone`, `invalidCode` (not six digits), `wrongCode` (with `attemptsLeft`),
        `codeExpired`, `codeLocked` (with the wait before a resend) and `signInLocked` (the daily limit).
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code]
              properties:
                phone: { type: string, maxLength: 64 }
                code: { type: string, maxLength: 32 }
                deviceName: { $ref: '#/components/schemas/DeviceName' }
      responses:
        '200':
          description: The new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/carrier-token:
    post:
      operationId: verifyCarrierToken
      summary: Exchange the carrier's single-use number-verification token for a session
      description: >-
        The number comes from the carrier. When `phone` is given and the SIM has another number, the
        answer is `carrierNumberMismatch`. Other problem codes: `carrierTokenRejected`, `carrierUnavailable`.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, minLength: 1, maxLength: 4096 }
                phone: { type: string, maxLength: 64, description: The number that the user typed. }
                deviceName: { $ref: '#/components/schemas/DeviceName' }
      responses:
        '200':
          description: The new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the current session
      tags: [auth]
      responses:
        '204': { description: The session has ended }
        default: { $ref: '#/components/responses/Problem' }
  /sessions:
    get:
      operationId: listSessions
      summary: List the signed-in devices, most recently used first
      tags: [sessions]
      responses:
        '200':
          description: The sessions
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Problem' }
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Sign a device out
      tags: [sessions]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The session has ended }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      tags: [me]
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Change the user's settings
      tags: [me]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                smsAlert: { type: boolean }
                pushAlert: { type: boolean }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DeviceName: { type: string, maxLength: 100 }
    CodeDelivery:
      type: object
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: { type: integer }
        resendAfterSeconds: { type: integer }
    SignIn:
      type: object
      required: [token, user, previousAccountDetached]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        previousAccountDetached:
          type: boolean
          description: The number may have a new owner, so this sign-in started a new, empty account.
    Session:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    AiBetaStatus: { type: string, enum: [none, pending, active] }
    User:
      type: object
      required: [id, phone, homeAddress, isCarrierCustomer, aiBeta, storageUsedBytes, storageQuotaBytes, smsAlert, pushAlert, createdAt]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string, description: In E.164 form. }
        homeAddress: { type: string }
        isCarrierCustomer: { type: boolean }
        aiBeta: { $ref: '#/components/schemas/AiBetaStatus' }
        storageUsedBytes: { type: integer, format: int64 }
        storageQuotaBytes: { type: integer, format: int64 }
        smsAlert: { type: boolean }
        pushAlert: { type: boolean }
        createdAt: { type: string, format: date-time }
