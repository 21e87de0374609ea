paths:
  /ai/beta:
    post:
      operationId: joinAiBeta
      summary: Sign up for the AI beta, which an operator then approves
      tags: [me]
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /ai/write:
    post:
      operationId: writeMailWithAi
      summary: Write the body of a mail from a prompt
      tags: [ai]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [prompt, tone]
              properties:
                prompt: { type: string, minLength: 1, maxLength: 2000 }
                tone: { $ref: '#/components/schemas/AiTone' }
      responses:
        '200': { $ref: '#/components/responses/AiStream' }
        default: { $ref: '#/components/responses/Problem' }
  /ai/summarise:
    post:
      operationId: summariseMailWithAi
      summary: Summarise one of the user's mails
      tags: [ai]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiMailRequest' }
      responses:
        '200': { $ref: '#/components/responses/AiStream' }
        default: { $ref: '#/components/responses/Problem' }
  /ai/reply:
    post:
      operationId: replyToMailWithAi
      summary: Draft a reply to one of the user's mails
      tags: [ai]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiMailRequest' }
      responses:
        '200': { $ref: '#/components/responses/AiStream' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    AiStream:
      description: >-
        Server-sent events, each with an `AiChunk` as its data. The answer is complete only when a `done`
        chunk arrives. Before the first chunk, a failure is a problem with the code `aiBetaRequired`,
        `aiRateLimited`, `aiInputEmpty`, `aiInputTooLong` or `aiUnavailable`.
      content:
        text/event-stream:
          schema: { $ref: '#/components/schemas/AiChunk' }
  schemas:
    AiTone: { type: string, enum: [friendly, formal, brief] }
    AiMailRequest:
      type: object
      required: [mailId]
      properties:
        mailId: { type: string, format: uuid }
    AiChunkType: { type: string, enum: [text, done, error] }
    AiChunk:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/AiChunkType' }
        text: { type: string, description: Plain text to append. }
        isTruncated: { type: boolean, description: 'With `done`: the answer stopped at the length limit.' }
