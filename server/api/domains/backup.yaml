paths:
  /backup/hashes/check:
    post:
      operationId: checkBackupHashes
      summary: Tell which of a phone's photos the caller's drive holds
      description: >-
        Only a verified file in the caller's own drive, outside the trash, counts as stored. A stored
        hash is remembered, so that it is reported as deleted once its last file is gone.
      tags: [backup]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BackupHashes' }
      responses:
        '200':
          description: A hash in neither list was never backed up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupHashCheck' }
        default: { $ref: '#/components/responses/Problem' }
  /backup/hashes/deleted:
    get:
      operationId: listDeletedBackupHashes
      summary: List the hashes of backed-up photos that the drive no longer holds
      tags: [files]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of up to 1,000 hashes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupHashPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    BackupHashes:
      type: object
      required: [hashes]
      properties:
        hashes:
          description: SHA-256, in lower-case hexadecimal.
          type: array
          minItems: 1
          maxItems: 1000
          items: { type: string, pattern: '^[0-9a-f]{64}$' }
    BackupHashCheck:
      type: object
      required: [storedHashes, deletedHashes]
      properties:
        storedHashes:
          type: array
          items: { type: string }
        deletedHashes:
          type: array
          items: { type: string }
    BackupHashPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { type: string }
        nextCursor: { type: string }
