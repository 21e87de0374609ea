paths:
  /vault:
    get:
      operationId: getVaultStatus
      summary: Get the vault's salt and lockout
      tags: [vault]
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VaultStatus' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVault
      summary: Set up the vault
      description: >-
        Errors: 409 vaultExists.
      tags: [vault]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VaultCredentials' }
      responses:
        '201':
          description: The new vault.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vault' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: resetVault
      summary: Permanently delete the vault and its files
      description: It needs no PIN, since it serves a user who has lost the PIN. A repeat is harmless.
      tags: [vault]
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /vault/unlock:
    post:
      operationId: unlockVault
      summary: Exchange the authentication key for the wrapped vault key
      description: >-
        Errors: 403 wrongPin with attemptsLeft; 429 vaultLocked with retryAfterSeconds, from the fifth
        wrong key in a row until 15 minutes later, for the right key too; 404 without a vault.
      tags: [vault]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VaultUnlock' }
      responses:
        '200':
          description: What the device needs, besides the PIN, to unwrap the vault key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VaultSecrets' }
        default: { $ref: '#/components/responses/Problem' }
  /vault/pin:
    put:
      operationId: changeVaultPin
      summary: Replace the credentials with those of a new PIN
      description: It counts as an attempt, with the errors of unlockVault.
      tags: [vault]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VaultPinChange' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    VaultKeyHex:
      description: 32 bytes in lower-case hexadecimal.
      type: string
      pattern: '^[0-9a-f]{64}$'
    Vault:
      type: object
      required: [id, salt, retryAfterSeconds]
      properties:
        id: { type: string, format: uuid, description: A vault that is set up after a reset has a new ID. }
        salt: { $ref: '#/components/schemas/VaultKeyHex' }
        retryAfterSeconds: { type: integer, description: 'The rest of the lockout, or 0.' }
    VaultStatus:
      type: object
      description: vault is absent until the user sets it up.
      properties:
        vault: { $ref: '#/components/schemas/Vault' }
    VaultCredentials:
      type: object
      required: [salt, authenticationKey, secret, wrappedKey]
      properties:
        salt: { $ref: '#/components/schemas/VaultKeyHex' }
        authenticationKey: { $ref: '#/components/schemas/VaultKeyHex' }
        secret: { $ref: '#/components/schemas/VaultKeyHex' }
        wrappedKey: { type: string, minLength: 2, maxLength: 512, pattern: '^[0-9a-f]+$' }
    VaultUnlock:
      type: object
      required: [authenticationKey]
      properties:
        authenticationKey: { $ref: '#/components/schemas/VaultKeyHex' }
    VaultSecrets:
      type: object
      required: [vaultId, secret, wrappedKey]
      properties:
        vaultId: { type: string, format: uuid }
        secret: { $ref: '#/components/schemas/VaultKeyHex' }
        wrappedKey: { type: string }
    VaultPinChange:
      type: object
      required: [authenticationKey, credentials]
      properties:
        authenticationKey: { $ref: '#/components/schemas/VaultKeyHex' }
        credentials: { $ref: '#/components/schemas/VaultCredentials' }
