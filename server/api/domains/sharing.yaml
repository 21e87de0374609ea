paths:
  /mails/{id}/share:
    post:
      operationId: shareMail
      summary: Get a public link to a mail, valid for 7 days from now
      description: A mail has one active link. Sharing it again returns the same URL with a renewed expiry.
      tags: [links]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeMailShare
      summary: Revoke a mail's link, if it has one
      tags: [links]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The mail has no active link. }
        default: { $ref: '#/components/responses/Problem' }
  /links:
    get:
      operationId: listShareLinks
      summary: List the user's active links to mails and files, the latest expiry first
      tags: [links]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLinkPage' }
        default: { $ref: '#/components/responses/Problem' }
  /links/{id}:
    delete:
      operationId: revokeShareLink
      summary: Revoke a link
      tags: [links]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The link is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /s/{token}:
    get:
      operationId: getSharePage
      summary: Show a shared mail or file to a browser, in the language of Accept-Language
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - { name: images, in: query, description: Load the mail's remote images., schema: { type: boolean } }
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        '410':
          description: A page that explains that the link has expired or was revoked.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /s/{token}/files/{index}:
    get:
      operationId: downloadSharedFile
      summary: Download one of the files that a link's page lists, with Range support
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - { name: index, in: path, required: true, schema: { type: integer, minimum: 0 } }
      responses:
        '200':
          description: The content.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '410':
          description: A page that explains that the link has expired or was revoked.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    ShareLinkKind:
      type: string
      enum: [mail, file]
    ShareLink:
      type: object
      required: [id, kind, targetId, title, url, expiresAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ShareLinkKind' }
        targetId: { type: string, format: uuid, description: The ID of the mail or file. }
        title: { type: string, description: The mail's subject or the file's name. }
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    ShareLinkPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShareLink' } }
        nextCursor: { type: string }
