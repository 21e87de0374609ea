openapi: 3.0.3
info:
  title: Dialpost API
  version: 1.0.0
  description: >-
    The contract between the Dialpost app and its server. An operation's tags name the live-update
    topics that make its result stale.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: The process is running }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether PostgreSQL, Redis and the object store answer
      security: []
      responses:
        '204': { description: Every dependency answers }
        default: { $ref: '#/components/responses/Problem' }
  /service:
    get:
      operationId: getServiceInfo
      summary: Get the facts that the app shows before sign-in
      tags: [auth]
      security: []
      responses:
        '200':
          description: The service's facts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceInfo' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: streamEvents
      summary: Open the WebSocket of live updates
      description: >-
        Each text message is an `Event`. A client that cannot set headers offers the subprotocols
        `dialpost` and `bearer.<token>`. The server closes with code 4401 when the session ends.
      responses:
        '101': { description: The WebSocket is open }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 4096 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
  responses:
    Problem:
      description: An error, as RFC 9457 problem details
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { type: string, description: A stable identifier that clients map to words. }
        detail: { type: string, description: A technical explanation for developers. }
        retryAfterSeconds: { type: integer, description: The wait before a retry can succeed. }
        attemptsLeft: { type: integer, description: The wrong guesses left before a lock. }
        existingId: { type: string, format: uuid, description: The resource that a duplicate would repeat. }
    ServiceInfo:
      type: object
      required: [homeDomain]
      properties:
        homeDomain: { type: string }
    Event:
      type: object
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/EventTopic' }
        id: { type: string, format: uuid, description: The resource that changed. }
        action: { $ref: '#/components/schemas/EventAction' }
    EventTopic:
      type: string
      description: The tag of the stale operations. `all` follows each connection and any gap in delivery.
      enum: [all, me, sessions, accounts, folders, mails, outbox, links, files, groups, vault, backup, notes, bills, support]
    EventAction:
      type: string
      description: Marks an event that deserves an alert.
      enum: [received, signedIn]
