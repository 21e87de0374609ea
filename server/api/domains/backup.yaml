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
          description: A hash in no list was never backed up.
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
  /backup/exclusions/{id}:
    put:
      operationId: excludeFromBackup
      summary: Forget the hash of a drive file that moves to the vault, and keep it out of the backup
      description: >-
        A remembered hash is replaced by a keyed digest, and is reported as excluded from then on. For
        a file that no backup relied on, nothing is kept. A repeat is harmless.
      tags: [backup]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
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
      required: [storedHashes, deletedHashes, excludedHashes]
      properties:
        storedHashes:
          type: array
          items: { type: string }
        deletedHashes:
          type: array
          items: { type: string }
        excludedHashes:
          description: Their files were moved to the vault.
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
