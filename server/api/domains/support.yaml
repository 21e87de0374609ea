paths:
  /support/messages:
    get:
      operationId: listSupportMessages
      summary: List the user's customer-service chat, newest first
      tags: [support]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SupportMessage' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendSupportMessage
      summary: Send a chat message; a repeat of its ID changes nothing
      description: 'Problem codes: `emptyText`, `tooManyRequests`.'
      tags: [support]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, text]
              properties:
                id: { type: string, format: uuid }
                text: { type: string, maxLength: 4000 }
      responses:
        '204': { description: The message is stored }
        default: { $ref: '#/components/responses/Problem' }
  /support/unread:
    get:
      operationId: getSupportUnreadCount
      summary: Count the answers that the user has not read
      tags: [support]
      responses:
        '200':
          description: The count
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: markSupportMessagesRead
      summary: Mark every answer as read
      tags: [support]
      responses:
        '204': { description: No answer is unread }
        default: { $ref: '#/components/responses/Problem' }
  /feedback:
    post:
      operationId: sendFeedback
      summary: Send feedback; a repeat of its ID changes nothing
      description: 'Problem codes: `emptyText`, `invalidScreenshot`, `tooManyRequests`.'
      tags: [support]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, text]
              properties:
                id: { type: string, format: uuid }
                text: { type: string, maxLength: 4000 }
                screenshotFileId: { type: string, format: uuid, description: An uploaded image of at most 20 MiB. }
      responses:
        '204': { description: The feedback is stored }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SupportSender: { type: string, enum: [user, operator] }
    SupportMessage:
      type: object
      required: [id, sender, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        sender: { $ref: '#/components/schemas/SupportSender' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
