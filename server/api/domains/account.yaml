paths:
  /me/export/{kind}:
    get:
      operationId: exportData
      summary: Download the user's mail, drive files or notes as a ZIP archive
      description: >-
        Mail is one mbox file per folder of each account, and a note is a text file. The vault and the trash
        of the drive are left out. A failure breaks the connection, so a partial archive never looks complete.
      tags: [auth]
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ExportKind' } }
      responses:
        '200':
          description: The archive
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion:
    post:
      operationId: deleteMe
      summary: Delete the account and all of its data
      description: >-
        A group that the user owns passes to its longest-standing member, without the user's files.
        Problem codes: `invalidPhone`, `phoneMismatch`.
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { type: string, maxLength: 64, description: 'The account''s number, typed as a confirmation.' }
      responses:
        '204': { description: The account is deleted }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ExportKind: { type: string, enum: [mail, files, notes] }
