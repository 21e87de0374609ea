paths:
  /push-token:
    put:
      operationId: registerPushToken
      summary: Send new-mail pushes to this session's device
      description: Without a push provider the result is 503 `pushUnavailable`. The token ends with the session.
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRegistration' }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterPushToken
      summary: Stop sending pushes to this session's device
      tags: [auth]
      responses:
        '204': { description: The session has no token. }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    PushRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
