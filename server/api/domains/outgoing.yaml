paths:
  /drafts/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getDraft
      summary: Get the editable content of a mail in Drafts
      tags: [mails]
      responses:
        '200':
          description: The draft's content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Composition' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveDraft
      summary: Create or replace a draft
      description: >-
        The client chooses the ID, which is also the ID of the mail in Drafts. A draft may hold invalid
        addresses and exceed the limits of a send.
      tags: [mails]
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Composition' }
      responses:
        '204': { description: The draft is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDraft
      summary: Delete a draft
      tags: [mails]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /outbox:
    get:
      operationId: listOutbox
      summary: List the sends that are unfinished or need the sender's attention, newest first
      tags: [outbox]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of sends.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendPage' }
        default: { $ref: '#/components/responses/Problem' }
  /outbox/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: sendMail
      summary: Send a mail
      description: >-
        The client chooses the ID. A repeated request returns the existing send and delivers nothing.
        Refusals are noRecipients, invalidRecipient, tooManyRecipients, mailTooLarge, attachmentMissing,
        originalMissing, dailySendLimit and storageFull.
      tags: [outbox]
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '202':
          description: The send is durable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Send' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: discardSend
      summary: Remove a send from the outbox
      description: Recipients that it has not reached get nothing. Refused with sendInProgress during an attempt.
      tags: [outbox]
      responses:
        '204': { description: The send is discarded. }
        default: { $ref: '#/components/responses/Problem' }
  /outbox/{id}/retry:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: retrySend
      summary: Attempt a send again, for the recipients that it has not reached
      tags: [outbox]
      responses:
        '204': { description: The send is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /outbox/{id}/recall:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: recallSend
      summary: Turn a send into a draft addressed to the recipients that it has not reached
      tags: [outbox]
      responses:
        '200':
          description: The new draft.
          content:
            application/json:
              schema:
                type: object
                required: [draftId]
                properties:
                  draftId: { type: string, format: uuid }
        default: { $ref: '#/components/responses/Problem' }
  /messenger-sends/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: sendViaMessenger
      summary: Keep a mail in Sent and create a link to it, without delivering it to any address
      description: The client chooses the ID. A repeated request returns the link to the same mail.
      tags: [outbox]
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ComposeMode:
      type: string
      enum: [reply, replyAll, forward]
    OriginalReference:
      type: object
      description: The mail that is answered or forwarded. The server quotes it, with its inline images.
      required: [mailId, mode, quoteHeader, isQuoted]
      properties:
        mailId: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/ComposeMode' }
        quoteHeader:
          type: string
          maxLength: 20000
          description: The plain text above the quote, in the sender's language and time zone.
        isQuoted: { type: boolean }
    AttachmentOrigin:
      type: string
      description: What the attachment's ID names. An upload and a drive file are files; mail is a mail's attachment.
      enum: [upload, drive, mail]
    OutgoingAttachment:
      type: object
      required: [id, origin, name, mime, sizeBytes, isLink]
      properties:
        id: { type: string, format: uuid }
        origin: { $ref: '#/components/schemas/AttachmentOrigin' }
        name: { type: string, maxLength: 1000 }
        mime: { type: string, maxLength: 255 }
        sizeBytes: { type: integer, format: int64, minimum: 0 }
        isLink:
          type: boolean
          description: The mail carries a link to the file in the drive, which does not count towards its size.
    Composition:
      type: object
      description: A phone number as a recipient's address stands for its home address.
      required: [accountId, to, cc, bcc, subject, bodyHtml, attachments]
      properties:
        accountId: { type: string, format: uuid }
        to: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/MailAddress' } }
        cc: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/MailAddress' } }
        bcc: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/MailAddress' } }
        subject: { type: string, maxLength: 998 }
        bodyHtml: { type: string, maxLength: 1000000, description: 'What the sender wrote, without the quote.' }
        attachments: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/OutgoingAttachment' } }
        original: { $ref: '#/components/schemas/OriginalReference' }
    SendRequest:
      type: object
      required: [composition]
      properties:
        composition: { $ref: '#/components/schemas/Composition' }
        draftId: { type: string, format: uuid, description: The draft to delete once the send is durable. }
    SendState:
      type: string
      description: A send is uncertain when the server's answer to the message was lost, so it may have arrived.
      enum: [waiting, sending, sent, failed, uncertain]
    SendFailureReason:
      type: string
      enum: [unknownRecipient, mailboxFull, refused, unreachable, authFailed, relayUnavailable, answerLost]
    SendFailure:
      type: object
      required: [address, reason, serverReply]
      properties:
        address: { type: string }
        reason: { $ref: '#/components/schemas/SendFailureReason' }
        serverReply: { type: string, description: The SMTP reply; empty when there was none. }
    Send:
      type: object
      required: [id, accountId, state, subject, recipients, deliveredCount, failures, createdAt]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/SendState' }
        subject: { type: string }
        recipients: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
        deliveredCount: { type: integer }
        failures: { type: array, items: { $ref: '#/components/schemas/SendFailure' } }
        createdAt: { type: string, format: date-time }
    SendPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Send' } }
        nextCursor: { type: string }
