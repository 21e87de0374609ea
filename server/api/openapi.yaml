# Code generated from domains/*.yaml by go generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Dialpost API
  version: 1.0.0
  description: >-
    The contract between the Dialpost app and its server. An operation's tags name the live-update topics that make its result stale.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204': {description: The process is running}
        default: {$ref: '#/components/responses/Problem'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether PostgreSQL, Redis and the object store answer
      security: []
      responses:
        '204': {description: Every dependency answers}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/ServiceInfo'}
        default: {$ref: '#/components/responses/Problem'}
  /events:
    get:
      operationId: streamEvents
      summary: Open the WebSocket of live updates
      description: >-
        Each text message is an `Event`. A client that cannot set headers offers the subprotocols `dialpost` and `bearer.<token>`. The server closes with code 4401 when the session ends.
      responses:
        '101': {description: The WebSocket is open}
        default: {$ref: '#/components/responses/Problem'}
  /me/export/{kind}:
    get:
      operationId: exportData
      summary: Download the user's mail, drive files or notes as a ZIP archive
      description: >-
        Mail is one mbox file per folder of each account, and a note is a text file. The vault and the trash of the drive are left out. A failure breaks the connection, so a partial archive never looks complete.
      tags: [auth]
      parameters:
        - {name: kind, in: path, required: true, schema: {$ref: '#/components/schemas/ExportKind'}}
      responses:
        '200':
          description: The archive
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /me/deletion:
    post:
      operationId: deleteMe
      summary: Delete the account and all of its data
      description: >-
        A group that the user owns passes to its longest-standing member, without the user's files. Problem codes: `invalidPhone`, `phoneMismatch`.
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: {type: string, maxLength: 64, description: 'The account''s number, typed as a confirmation.'}
      responses:
        '204': {description: The account is deleted}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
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
                prompt: {type: string, minLength: 1, maxLength: 2000}
                tone: {$ref: '#/components/schemas/AiTone'}
      responses:
        '200': {$ref: '#/components/responses/AiStream'}
        default: {$ref: '#/components/responses/Problem'}
  /ai/summarise:
    post:
      operationId: summariseMailWithAi
      summary: Summarise one of the user's mails
      tags: [ai]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AiMailRequest'}
      responses:
        '200': {$ref: '#/components/responses/AiStream'}
        default: {$ref: '#/components/responses/Problem'}
  /ai/reply:
    post:
      operationId: replyToMailWithAi
      summary: Draft a reply to one of the user's mails
      tags: [ai]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AiMailRequest'}
      responses:
        '200': {$ref: '#/components/responses/AiStream'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/PushRegistration'}
      responses:
        '204': {description: The token is registered.}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: unregisterPushToken
      summary: Stop sending pushes to this session's device
      tags: [auth]
      responses:
        '204': {description: The session has no token.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/code/send:
    post:
      operationId: sendCode
      summary: Send a sign-in code by SMS
      description: 'Problem codes: `invalidPhone`, `resendTooSoon`, `tooManyCodes`, `signInLocked`, `smsUnavailable`.'
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: {type: string, maxLength: 64}
      responses:
        '200':
          description: The code was sent
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeDelivery'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session
      description: >-
        Problem codes: `invalidPhone`, `invalidCode` (not six digits), `wrongCode` (with `attemptsLeft`), `codeExpired`, `codeLocked` (with the wait before a resend) and `signInLocked` (the daily limit).
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code]
              properties:
                phone: {type: string, maxLength: 64}
                code: {type: string, maxLength: 32}
                deviceName: {$ref: '#/components/schemas/DeviceName'}
      responses:
        '200':
          description: The new session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignIn'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/carrier-token:
    post:
      operationId: verifyCarrierToken
      summary: Exchange the carrier's single-use number-verification token for a session
      description: >-
        The number comes from the carrier. When `phone` is given and the SIM has another number, the answer is `carrierNumberMismatch`. Other problem codes: `carrierTokenRejected`, `carrierUnavailable`.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: {type: string, minLength: 1, maxLength: 4096}
                phone: {type: string, maxLength: 64, description: The number that the user typed.}
                deviceName: {$ref: '#/components/schemas/DeviceName'}
      responses:
        '200':
          description: The new session
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignIn'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the current session
      tags: [auth]
      responses:
        '204': {description: The session has ended}
        default: {$ref: '#/components/responses/Problem'}
  /sessions:
    get:
      operationId: listSessions
      summary: List the signed-in devices, most recently used first
      tags: [sessions]
      responses:
        '200':
          description: The sessions
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Session'}}
        default: {$ref: '#/components/responses/Problem'}
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Sign a device out
      tags: [sessions]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The session has ended}
        default: {$ref: '#/components/responses/Problem'}
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      tags: [me]
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateMe
      summary: Change the user's settings
      tags: [me]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                smsAlert: {type: boolean}
                pushAlert: {type: boolean}
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
  /backup/hashes/check:
    post:
      operationId: checkBackupHashes
      summary: Tell which of a phone's photos the caller's drive holds
      description: >-
        Only a verified file in the caller's own drive, outside the trash, counts as stored. A stored hash is remembered, so that it is reported as deleted once its last file is gone.
      tags: [backup]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BackupHashes'}
      responses:
        '200':
          description: A hash in no list was never backed up.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BackupHashCheck'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/BackupHashPage'}
        default: {$ref: '#/components/responses/Problem'}
  /backup/exclusions/{id}:
    put:
      operationId: excludeFromBackup
      summary: Forget the hash of a drive file that moves to the vault, and keep it out of the backup
      description: >-
        A remembered hash is replaced by a keyed digest, and is reported as excluded from then on. For a file that no backup relied on, nothing is kept. A repeat is harmless.
      tags: [backup]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /bills:
    get:
      operationId: listBills
      summary: List the carrier customer's monthly bills, newest first
      description: >-
        When the carrier does not answer, the last bills that it gave are returned with `isStale`. Problem codes: `notCarrierCustomer`, which every billing operation can return, and `carrierUnavailable`.
      tags: [bills]
      responses:
        '200':
          description: The bills
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BillList'}
        default: {$ref: '#/components/responses/Problem'}
  /invoices/{id}/pdf:
    post:
      operationId: saveInvoicePdf
      summary: Keep an invoice's PDF in the drive, and return that file
      description: A repeat returns the same file. With a full drive, the file can be downloaded but is not listed.
      tags: [bills]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The PDF, whose content is at `GET /files/{id}`
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFile'}
        default: {$ref: '#/components/responses/Problem'}
  /perks:
    get:
      operationId: listPerks
      summary: List the perks that have not expired, soonest expiry first
      tags: [bills]
      responses:
        '200':
          description: The perks
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Perk'}}
        default: {$ref: '#/components/responses/Problem'}
  /perks/{id}/claim:
    post:
      operationId: claimPerk
      summary: Claim a perk; a repeat changes nothing
      description: 'Problem codes: `perkExpired`, `carrierUnavailable`.'
      tags: [bills]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The perk is claimed}
        default: {$ref: '#/components/responses/Problem'}
  /files:
    get:
      operationId: listFiles
      summary: List a folder, a group or the vault, or search by name
      description: >-
        Without parentId it lists the root of the group, or of the user's drive. With q it searches every folder of that group or drive. The default order is by name, ascending.
      tags: [files]
      parameters:
        - {name: parentId, in: query, schema: {type: string, format: uuid}}
        - {name: groupId, in: query, schema: {type: string, format: uuid}}
        - {name: area, in: query, schema: {$ref: '#/components/schemas/ListedArea'}}
        - {name: q, in: query, schema: {type: string, maxLength: 255}}
        - {name: foldersOnly, in: query, schema: {type: boolean}}
        - {name: sort, in: query, schema: {$ref: '#/components/schemas/FileSort'}}
        - {name: order, in: query, schema: {$ref: '#/components/schemas/FileOrder'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, folders first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFilePage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createUpload
      x-transfer: true
      summary: Start or resume an upload
      description: >-
        Reserves quota. A repeat with the same id returns the upload's progress. Errors: 413 storageFull; 409 duplicateFile, whose problem names the existing file in existingId; 409 uploadMismatch when id belongs to other content. An upload expires 7 days after its last part.
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewUpload'}
      responses:
        '201':
          description: The upload and its confirmed parts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Upload'}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/parts/{n}:
    put:
      operationId: uploadPart
      x-transfer: true
      summary: Store one 8 MiB part
      description: >-
        Parts count from 1, and may be sent concurrently and repeated. An empty file has no parts. Errors: 400 partSizeMismatch, 400 invalidPartNumber, 404 when the upload has ended.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: n, in: path, required: true, schema: {type: integer, minimum: 1, maximum: 131072}}
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '204':
          description: The part is durable.
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/complete:
    post:
      operationId: completeUpload
      x-transfer: true
      summary: Verify an upload and make the file visible
      description: >-
        A repeat is harmless. Errors: 409 partsMissing keeps the upload; 400 checksumMismatch and 409 duplicateFile delete it.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The file. Its name is numbered if the folder already had that name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFile'}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/upload:
    delete:
      operationId: cancelUpload
      summary: Delete an unfinished upload
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The upload is gone. A completed file is left as it is.
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}:
    get:
      operationId: downloadFile
      x-transfer: true
      summary: Read the content of a file
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The content, or 206 with the bytes that a Range header names.
          content:
            application/octet-stream:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: renameFile
      summary: Rename a file or folder
      description: >-
        Errors: 403 notFileOwner, 409 systemFolder.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileName'}
      responses:
        '200':
          description: The file. Its name is numbered if the folder already had that name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFile'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteFile
      summary: Move a file or folder to the trash
      description: >-
        Vault and temporary files have no trash, and are deleted permanently.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/details:
    get:
      operationId: getFileDetails
      summary: Get a file with its ancestors
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The file and its breadcrumbs.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileDetails'}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/thumbnail:
    get:
      operationId: getFileThumbnail
      summary: Read an upright JPEG of a photo or video
      description: >-
        Errors: 404 thumbnailUnavailable when the content cannot be decoded.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: size, in: query, schema: {$ref: '#/components/schemas/ThumbnailSize'}}
      responses:
        '200':
          description: The thumbnail.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/copy:
    post:
      operationId: copyFile
      summary: Copy a file to a folder or group without an upload
      description: >-
        Folders cannot be copied. Errors: 413 storageFull, 409 duplicateFile.
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileCopy'}
      responses:
        '201':
          description: The copy, which counts against the caller.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFile'}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}/share:
    post:
      operationId: shareFile
      summary: Create a public link to a file
      description: >-
        Folders and vault files have no links.
      tags: [links]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The link, valid for 7 days from now. Sharing again returns the same URL.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: revokeFileShare
      summary: Revoke the caller's link to a file
      tags: [links]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /mails/{id}/save-attachments:
    post:
      operationId: saveAttachments
      summary: Save attachments of a mail to the drive without an upload
      tags: [files]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AttachmentSelection'}
      responses:
        '200':
          description: One file per attachment. Content that the folder already holds is not saved twice.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFilePage'}
        default: {$ref: '#/components/responses/Problem'}
  /drive/folders:
    post:
      operationId: createDriveFolder
      summary: Create a folder
      description: >-
        Errors: 400 folderTooDeep past 64 levels.
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewDriveFolder'}
      responses:
        '201':
          description: The folder. Its name is numbered if the parent already had that name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFile'}
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: listSystemFolders
      summary: List the well-known folders that exist
      tags: [files]
      responses:
        '200':
          description: The folders that have a role.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFilePage'}
        default: {$ref: '#/components/responses/Problem'}
  /drive/move:
    post:
      operationId: moveFiles
      summary: Move files and folders within their drive or group
      description: >-
        All move, or none. Errors: 400 moveIntoSelf, 400 folderTooDeep, 403 notFileOwner, 409 systemFolder.
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileMove'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /drive/delete:
    post:
      operationId: deleteFiles
      summary: Delete several files, as deleteFile does
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileSelection'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /drive/restore:
    post:
      operationId: restoreFiles
      summary: Restore files from the trash
      description: >-
        A file whose folder is in the trash returns to the root.
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileSelection'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /drive/purge:
    post:
      operationId: purgeFiles
      summary: Permanently delete files that are in the trash
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileSelection'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /drive/trash:
    get:
      operationId: listTrash
      summary: List the deleted files that the caller can restore
      tags: [files]
      parameters:
        - {name: groupId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, last deleted first. Files stay for 30 days.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFilePage'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: emptyTrash
      summary: Permanently delete everything that listTrash returns
      tags: [files]
      parameters:
        - {name: groupId, in: query, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /drive/timeline:
    get:
      operationId: listTimeline
      summary: List the caller's files of one source, across folders
      tags: [files]
      parameters:
        - {name: source, in: query, required: true, schema: {$ref: '#/components/schemas/FileSource'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, latest capturedAt first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveFilePage'}
        default: {$ref: '#/components/responses/Problem'}
  /drive/usage:
    get:
      operationId: getStorageUsage
      summary: Get the quota and its use by kind
      tags: [files, me]
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StorageUsage'}
        default: {$ref: '#/components/responses/Problem'}
  /groups:
    get:
      operationId: listGroups
      summary: List the caller's groups
      tags: [groups]
      responses:
        '200':
          description: Every group, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createGroup
      summary: Create a group that the caller owns
      description: >-
        Errors: 409 tooManyGroups past 200 groups.
      tags: [groups]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewGroup'}
      responses:
        '201':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Problem'}
  /groups/{id}:
    get:
      operationId: getGroup
      summary: Get a group with its members
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupDetails'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: renameGroup
      summary: Rename a group
      description: >-
        Owner only: a member gets 403 notGroupOwner.
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupName'}
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteGroup
      summary: Delete a group and its files permanently
      description: >-
        Owner only.
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /groups/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      summary: Remove a member, or leave the group
      description: >-
        Only the owner removes others, which also resets the invitation link. The member's files pass to the owner, or move to the member's own drive if they exceed the owner's quota. Errors: 409 ownerCannotLeave.
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /groups/{id}/invitations:
    post:
      operationId: inviteGroupMember
      summary: Invite a phone number, which need not have an account
      description: >-
        Owner only. Errors: 400 invalidPhone, 409 alreadyMember, 409 groupFull past 200 members and invitations.
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewGroupInvitation'}
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PendingGroupMember'}
        default: {$ref: '#/components/responses/Problem'}
  /groups/{id}/invite-link:
    post:
      operationId: resetGroupLink
      summary: Replace the invitation link
      description: >-
        Owner only.
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The group with its new link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Problem'}
  /group-invitations:
    get:
      operationId: listGroupInvitations
      summary: List the invitations to the caller's number
      tags: [groups]
      responses:
        '200':
          description: The open invitations, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupInvitationList'}
        default: {$ref: '#/components/responses/Problem'}
  /group-invitations/{id}:
    delete:
      operationId: deleteGroupInvitation
      summary: Decline an invitation, or withdraw it as the owner
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /group-invitations/{id}/accept:
    post:
      operationId: acceptGroupInvitation
      summary: Accept an invitation
      tags: [groups]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Problem'}
  /group-links/{code}:
    get:
      operationId: previewGroupLink
      summary: Describe the group of an invitation link
      description: >-
        The link is the web page /join/{code}, which opens dialpost://join/{code}. A reset link is a 404.
      tags: [groups]
      parameters:
        - {name: code, in: path, required: true, schema: {type: string, maxLength: 64}}
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupPreview'}
        default: {$ref: '#/components/responses/Problem'}
  /group-links/{code}/join:
    post:
      operationId: joinGroup
      summary: Join a group through its invitation link
      description: >-
        Errors: 409 groupFull, 409 tooManyGroups.
      tags: [groups]
      parameters:
        - {name: code, in: path, required: true, schema: {type: string, maxLength: 64}}
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Problem'}
  /join/{code}:
    get:
      operationId: getGroupLinkPage
      summary: Get the web page of an invitation link
      security: []
      parameters:
        - {name: code, in: path, required: true, schema: {type: string, maxLength: 64}}
      responses:
        '200':
          description: The page, or with status 410 a page that says that the link has ended.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Problem'}
  /accounts:
    post:
      operationId: addAccount
      summary: Test the connection to a mail provider, and add the account only if the test passes
      description: >-
        The test covers IMAP login, SELECT and SMTP authentication, and ends within 12 seconds. Repeating a request that succeeded returns the same account.
      tags: [accounts]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewAccount'}
      responses:
        '200':
          description: The result of the test.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConnectionResult'}
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: listAccounts
      summary: List the user's mail accounts, the home account first
      tags: [accounts, folders]
      responses:
        '200':
          description: Every account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountList'}
        default: {$ref: '#/components/responses/Problem'}
  /accounts/{id}:
    delete:
      operationId: removeAccount
      summary: Remove an IMAP account with its cached mail and password, and nothing at its provider
      tags: [accounts]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The account is removed.
        default: {$ref: '#/components/responses/Problem'}
  /accounts/{id}/connection:
    get:
      operationId: getAccountServers
      summary: Get an IMAP account's server settings, without its password
      tags: [accounts]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailServers'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateAccountConnection
      summary: Test a new password or server settings, and save them only if the test passes
      tags: [accounts]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountConnection'}
      responses:
        '200':
          description: The result of the test.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConnectionResult'}
        default: {$ref: '#/components/responses/Problem'}
  /accounts/{id}/sync:
    post:
      operationId: syncAccount
      summary: Check an IMAP account for changes now, instead of at its next poll or retry
      tags: [accounts]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '202':
          description: The check is requested. Its results arrive as events.
        default: {$ref: '#/components/responses/Problem'}
  /accounts/{id}/identity:
    put:
      operationId: updateAccountIdentity
      summary: Set the display name and signature of an account's outgoing mail
      tags: [accounts]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountIdentity'}
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Problem'}
  /accounts/{id}/folders:
    get:
      operationId: listFolders
      summary: List an account's folders, in the order of their roles and then by name
      tags: [folders]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Every folder.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FolderList'}
        default: {$ref: '#/components/responses/Problem'}
  /folders/{id}/mails:
    get:
      operationId: listFolderMails
      summary: List a folder's mail, newest first
      tags: [mails]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailPage'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: emptyFolder
      summary: Permanently delete all mail in a Trash or Spam folder
      description: Any other folder is refused with `folderNotEmptiable`.
      tags: [mails]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The folder is empty.}
        default: {$ref: '#/components/responses/Problem'}
  /inbox/mails:
    get:
      operationId: listInboxMails
      summary: List the Inbox mail of all accounts, newest first
      tags: [mails]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailPage'}
        default: {$ref: '#/components/responses/Problem'}
  /mails:
    get:
      operationId: searchMails
      summary: Search mail in every folder, newest first
      description: >-
        A mail matches when it has every word of `q` and passes every filter. A blank `q` applies the filters alone. When only the body matches, `snippet` is an excerpt around the match.
      tags: [mails]
      parameters:
        - {name: q, in: query, allowEmptyValue: true, schema: {type: string, maxLength: 256}}
        - {name: accountId, in: query, schema: {type: string, format: uuid}}
        - {name: unread, in: query, schema: {type: boolean}}
        - {name: starred, in: query, schema: {type: boolean}}
        - {name: hasAttachments, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailPage'}
        default: {$ref: '#/components/responses/Problem'}
  /mails/{id}:
    get:
      operationId: getMail
      summary: Get one mail with its body, without marking it as read
      tags: [mails]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The mail.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Mail'}
        default: {$ref: '#/components/responses/Problem'}
  /mails/{id}/conversation:
    get:
      operationId: getConversation
      summary: List the mails of a mail's conversation, itself included, oldest first
      description: At most 100 mails. Other mails in Drafts, Trash and Spam are left out.
      tags: [mails]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The conversation, in one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailPage'}
        default: {$ref: '#/components/responses/Problem'}
  /mail-triage:
    post:
      operationId: triageMails
      summary: Apply one action to several mails
      description: >-
        Repeating a request changes nothing more. IDs that no longer exist are skipped; if none exists the result is 404, except for `deleteForever`. An account without the target folder gives `folderMissing`.
      tags: [mails]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TriageRequest'}
      responses:
        '204': {description: The action is applied.}
        default: {$ref: '#/components/responses/Problem'}
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      summary: Download an attachment, with Range support
      tags: [mails]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The content.
          content:
            application/octet-stream:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /correspondents:
    get:
      operationId: suggestCorrespondents
      summary: Suggest up to 10 past correspondents by name or address, people written to first
      tags: [mails]
      parameters:
        - {name: q, in: query, allowEmptyValue: true, schema: {type: string, maxLength: 256}}
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CorrespondentList'}
        default: {$ref: '#/components/responses/Problem'}
  /notes:
    get:
      operationId: listNotes
      summary: List or search the notes, the latest change first
      tags: [notes]
      parameters:
        - name: q
          in: query
          description: Words that the title, body, transcript or minutes must all contain.
          schema: {type: string, maxLength: 200}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotePage'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}:
    get:
      operationId: getNote
      summary: Get a note with its transcript
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Note'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: saveNote
      summary: Create a note or replace its title and body
      description: >-
        The client chooses the ID. If another editor changed the text after `baseRevision`, that text stays, and this one is saved as a second note whose `conflictOfId` names the first. A repeat is harmless, and saving a deleted note restores it.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NoteEdit'}
      responses:
        '200':
          description: The note that now holds the text.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedNote'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteNote
      summary: Delete a note
      description: >-
        It can be restored for 30 days. Its audio file stays in the drive.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The note is deleted.}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/restore:
    post:
      operationId: restoreNote
      summary: Restore a deleted note
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The note is restored.}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/scan:
    post:
      operationId: scanNoteImage
      summary: Create a note from the text in an uploaded image
      description: >-
        A repeat returns the same note. Refusals: `noTextFound`, `unsupportedImage`, `imageTooLarge` (over 25 MiB or 110 megapixels), `scanUnavailable`, `tooManyScans`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NoteSourceFile'}
      responses:
        '200':
          description: The new note.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Note'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/recording:
    put:
      operationId: startRecording
      summary: Start a note's recording, or learn where to resume it
      description: >-
        Creates the note if it does not exist. A note has one recording, so a repeat only reports its state. Refusals: `storageFull`, `tooManyRecordings` (10 whose audio is not yet in the drive).
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RecordingStart'}
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/recording/audio:
    put:
      operationId: appendRecordingAudio
      summary: Append PCM to a recording
      description: >-
        The body is at most 1 MiB of 16 kHz, signed 16-bit little-endian mono PCM that starts at byte `offset`. Bytes that the server already has are ignored, and so is a body that would leave a gap, so the client always continues from the `receivedBytes` of the answer. At 4 hours (460,800,000 bytes) the recording stops by itself. Once `status` is not `recording`, nothing more is stored.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: offset, in: query, required: true, schema: {type: integer, format: int64, minimum: 0}}
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: The recording. Its `receivedBytes` are durable.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/recording/stop:
    post:
      operationId: stopRecording
      summary: Stop a recording and finish its transcript
      description: >-
        A repeat is harmless. Refused with `audioIncomplete` while the server has fewer than `totalBytes`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RecordingStop'}
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/recording/import:
    post:
      operationId: importRecording
      summary: Transcribe an uploaded audio file
      description: >-
        Creates the note if it does not exist. A repeat is harmless. Refusals: `audioTooLarge` (over 2 GiB), and those of `startRecording`. A file that cannot be decoded ends with `audioStatus` `unsupported`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NoteSourceFile'}
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/recording/retry:
    post:
      operationId: retryRecording
      summary: Retry a recording's failed transcription or storage
      description: >-
        Corrected segments keep their text. Refused with `audioMissing` if the audio file left the drive.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/transcript:
    get:
      operationId: getTranscript
      summary: Get a recording's transcript, which a client polls while it records
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - name: fromMs
          in: query
          description: Leaves out the segments that end before this time.
          schema: {type: integer, minimum: 0, maximum: 14400000, default: 0}
      responses:
        '200':
          description: The transcript so far.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Transcript'}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/speakers/{speaker}:
    put:
      operationId: renameSpeaker
      summary: Name a speaker, also during the recording
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: speaker, in: path, required: true, schema: {$ref: '#/components/schemas/SpeakerId'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SpeakerRename'}
      responses:
        '204': {description: The speaker has the name.}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/speakers/{speaker}/merge:
    post:
      operationId: mergeSpeaker
      summary: Give all of a speaker's segments to another speaker
      description: >-
        Refused with `transcriptNotReady` until the recording's `status` is `ready`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: speaker, in: path, required: true, schema: {$ref: '#/components/schemas/SpeakerId'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SpeakerMerge'}
      responses:
        '204': {description: The speakers are one.}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/segments/{startMs}:
    patch:
      operationId: correctSegment
      summary: Correct a segment's text or speaker
      description: >-
        Refused with `transcriptNotReady` until the recording's `status` is `ready`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: startMs, in: path, required: true, schema: {type: integer, minimum: 0, maximum: 14400000}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SegmentCorrection'}
      responses:
        '204': {description: The segment is corrected.}
        default: {$ref: '#/components/responses/Problem'}
  /notes/{id}/minutes:
    post:
      operationId: requestMinutes
      summary: Send the transcript to the AI for minutes
      description: >-
        For members of the AI beta; others get `aiBetaRequired`. The result arrives as the note's `summary`.
      tags: [notes]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Recording'}
        default: {$ref: '#/components/responses/Problem'}
  /drafts/{id}:
    parameters:
      - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getDraft
      summary: Get the editable content of a mail in Drafts
      tags: [mails]
      responses:
        '200':
          description: The draft's content.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Composition'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: saveDraft
      summary: Create or replace a draft
      description: >-
        The client chooses the ID, which is also the ID of the mail in Drafts. A draft may hold invalid addresses and exceed the limits of a send.
      tags: [mails]
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Composition'}
      responses:
        '204': {description: The draft is stored.}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteDraft
      summary: Delete a draft
      tags: [mails]
      responses:
        '204': {description: The draft is deleted.}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/SendPage'}
        default: {$ref: '#/components/responses/Problem'}
  /outbox/{id}:
    parameters:
      - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: sendMail
      summary: Send a mail
      description: >-
        The client chooses the ID. A repeated request returns the existing send and delivers nothing. Refusals are noRecipients, invalidRecipient, tooManyRecipients, mailTooLarge, attachmentMissing, originalMissing, dailySendLimit and storageFull.
      tags: [outbox]
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SendRequest'}
      responses:
        '202':
          description: The send is durable.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Send'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: discardSend
      summary: Remove a send from the outbox
      description: Recipients that it has not reached get nothing. Refused with sendInProgress during an attempt.
      tags: [outbox]
      responses:
        '204': {description: The send is discarded.}
        default: {$ref: '#/components/responses/Problem'}
  /outbox/{id}/retry:
    parameters:
      - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    post:
      operationId: retrySend
      summary: Attempt a send again, for the recipients that it has not reached
      tags: [outbox]
      responses:
        '204': {description: The send is queued.}
        default: {$ref: '#/components/responses/Problem'}
  /outbox/{id}/recall:
    parameters:
      - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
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
                  draftId: {type: string, format: uuid}
        default: {$ref: '#/components/responses/Problem'}
  /messenger-sends/{id}:
    parameters:
      - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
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
            schema: {$ref: '#/components/schemas/SendRequest'}
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Problem'}
  /mails/{id}/share:
    post:
      operationId: shareMail
      summary: Get a public link to a mail, valid for 7 days from now
      description: A mail has one active link. Sharing it again returns the same URL with a renewed expiry.
      tags: [links]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: revokeMailShare
      summary: Revoke a mail's link, if it has one
      tags: [links]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The mail has no active link.}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/ShareLinkPage'}
        default: {$ref: '#/components/responses/Problem'}
  /links/{id}:
    delete:
      operationId: revokeShareLink
      summary: Revoke a link
      tags: [links]
      parameters:
        - {name: id, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The link is revoked.}
        default: {$ref: '#/components/responses/Problem'}
  /s/{token}:
    get:
      operationId: getSharePage
      summary: Show a shared mail or file to a browser, in the language of Accept-Language
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string}}
        - {name: images, in: query, description: Load the mail's remote images., schema: {type: boolean}}
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: {type: string}
        '410':
          description: A page that explains that the link has expired or was revoked.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Problem'}
  /s/{token}/files/{index}:
    get:
      operationId: downloadSharedFile
      summary: Download one of the files that a link's page lists, with Range support
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string}}
        - {name: index, in: path, required: true, schema: {type: integer, minimum: 0}}
      responses:
        '200':
          description: The content.
          content:
            application/octet-stream:
              schema: {type: string, format: binary}
        '410':
          description: A page that explains that the link has expired or was revoked.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Problem'}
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
                  items: {type: array, items: {$ref: '#/components/schemas/SupportMessage'}}
                  nextCursor: {type: string}
        default: {$ref: '#/components/responses/Problem'}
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
                id: {type: string, format: uuid}
                text: {type: string, maxLength: 4000}
      responses:
        '204': {description: The message is stored}
        default: {$ref: '#/components/responses/Problem'}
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
                  unreadCount: {type: integer}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: markSupportMessagesRead
      summary: Mark every answer as read
      tags: [support]
      responses:
        '204': {description: No answer is unread}
        default: {$ref: '#/components/responses/Problem'}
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
                id: {type: string, format: uuid}
                text: {type: string, maxLength: 4000}
                screenshotFileId: {type: string, format: uuid, description: An uploaded image of at most 20 MiB.}
      responses:
        '204': {description: The feedback is stored}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/VaultStatus'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/VaultCredentials'}
      responses:
        '201':
          description: The new vault.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vault'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: resetVault
      summary: Permanently delete the vault and its files
      description: It needs no PIN, since it serves a user who has lost the PIN. A repeat is harmless.
      tags: [vault]
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /vault/unlock:
    post:
      operationId: unlockVault
      summary: Exchange the authentication key for the wrapped vault key
      description: >-
        Errors: 403 wrongPin with attemptsLeft; 429 vaultLocked with retryAfterSeconds, from the fifth wrong key in a row until 15 minutes later, for the right key too; 404 without a vault.
      tags: [vault]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VaultUnlock'}
      responses:
        '200':
          description: What the device needs, besides the PIN, to unwrap the vault key.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VaultSecrets'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/VaultPinChange'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 4096}
    Limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 200, default: 50}
  responses:
    Problem:
      description: An error, as RFC 9457 problem details
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    AiStream:
      description: >-
        Server-sent events, each with an `AiChunk` as its data. The answer is complete only when a `done` chunk arrives. Before the first chunk, a failure is a problem with the code `aiBetaRequired`, `aiRateLimited`, `aiInputEmpty`, `aiInputTooLong` or `aiUnavailable`.
      content:
        text/event-stream:
          schema: {$ref: '#/components/schemas/AiChunk'}
  schemas:
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: {type: integer}
        title: {type: string}
        code: {type: string, description: A stable identifier that clients map to words.}
        detail: {type: string, description: A technical explanation for developers.}
        retryAfterSeconds: {type: integer, description: The wait before a retry can succeed.}
        attemptsLeft: {type: integer, description: The wrong guesses left before a lock.}
        existingId: {type: string, format: uuid, description: The resource that a duplicate would repeat.}
    ServiceInfo:
      type: object
      required: [homeDomain]
      properties:
        homeDomain: {type: string}
    Event:
      type: object
      required: [topic]
      properties:
        topic: {$ref: '#/components/schemas/EventTopic'}
        id: {type: string, format: uuid, description: The resource that changed.}
        action: {$ref: '#/components/schemas/EventAction'}
    EventTopic:
      type: string
      description: The tag of the stale operations. `all` follows each connection and any gap in delivery.
      enum: [all, me, sessions, accounts, folders, mails, outbox, links, files, groups, vault, backup, notes, bills, support]
    EventAction:
      type: string
      description: Marks an event that deserves an alert.
      enum: [received, signedIn]
    ExportKind: {type: string, enum: [mail, files, notes]}
    AiTone: {type: string, enum: [friendly, formal, brief]}
    AiMailRequest:
      type: object
      required: [mailId]
      properties:
        mailId: {type: string, format: uuid}
    AiChunkType: {type: string, enum: [text, done, error]}
    AiChunk:
      type: object
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/AiChunkType'}
        text: {type: string, description: Plain text to append.}
        isTruncated: {type: boolean, description: 'With `done`: the answer stopped at the length limit.'}
    PushRegistration:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 4096}
    DeviceName: {type: string, maxLength: 100}
    CodeDelivery:
      type: object
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: {type: integer}
        resendAfterSeconds: {type: integer}
    SignIn:
      type: object
      required: [token, user, previousAccountDetached]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
        previousAccountDetached:
          type: boolean
          description: The number may have a new owner, so this sign-in started a new, empty account.
    Session:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: {type: string, format: uuid}
        deviceName: {type: string}
        createdAt: {type: string, format: date-time}
        lastUsedAt: {type: string, format: date-time}
        isCurrent: {type: boolean}
    AiBetaStatus: {type: string, enum: [none, pending, active]}
    User:
      type: object
      required: [id, phone, homeAddress, isCarrierCustomer, aiBeta, storageUsedBytes, storageQuotaBytes, smsAlert, pushAlert, createdAt]
      properties:
        id: {type: string, format: uuid}
        phone: {type: string, description: In E.164 form.}
        homeAddress: {type: string}
        isCarrierCustomer: {type: boolean}
        aiBeta: {$ref: '#/components/schemas/AiBetaStatus'}
        storageUsedBytes: {type: integer, format: int64}
        storageQuotaBytes: {type: integer, format: int64}
        smsAlert: {type: boolean}
        pushAlert: {type: boolean}
        createdAt: {type: string, format: date-time}
    BackupHashes:
      type: object
      required: [hashes]
      properties:
        hashes:
          description: SHA-256, in lower-case hexadecimal.
          type: array
          minItems: 1
          maxItems: 1000
          items: {type: string, pattern: '^[0-9a-f]{64}$'}
    BackupHashCheck:
      type: object
      required: [storedHashes, deletedHashes, excludedHashes]
      properties:
        storedHashes:
          type: array
          items: {type: string}
        deletedHashes:
          type: array
          items: {type: string}
        excludedHashes:
          description: Their files were moved to the vault.
          type: array
          items: {type: string}
    BackupHashPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {type: string}
        nextCursor: {type: string}
    BillList:
      type: object
      required: [items, fetchedAt, isStale]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Bill'}}
        fetchedAt: {type: string, format: date-time, description: When the carrier gave these bills.}
        isStale: {type: boolean}
    Bill:
      type: object
      required: [id, month, totalCents, items]
      properties:
        id: {type: string, format: uuid}
        month: {type: string, example: 2026-12}
        totalCents: {type: integer, format: int64}
        items: {type: array, items: {$ref: '#/components/schemas/BillItem'}}
        invoice: {$ref: '#/components/schemas/Invoice'}
    BillItem:
      type: object
      required: [name, cents]
      properties:
        name: {type: string}
        cents: {type: integer, format: int64, description: Negative for a discount.}
    Invoice:
      type: object
      required: [id, billId, issuedAt]
      properties:
        id: {type: string, format: uuid}
        billId: {type: string, format: uuid}
        issuedAt: {type: string, format: date-time}
        pdfFileId: {type: string, format: uuid, description: Present once the PDF has been saved.}
    Perk:
      type: object
      required: [id, title, description, expiresAt, claimed]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        description: {type: string}
        expiresAt: {type: string, format: date-time}
        claimed: {type: boolean}
    FileArea:
      description: >-
        drive is the browser, groups included. vault holds content that the device encrypted. temporary holds input for another call, such as a composer attachment, is in no listing, and expires after 7 days.
      type: string
      enum: [drive, vault, temporary]
    ListedArea:
      type: string
      enum: [drive, vault]
    FileSource:
      type: string
      enum: [upload, backup_photo, backup_contact, messenger, attachment, recording]
    DriveFolderRole:
      description: A well-known folder. It cannot be renamed or moved, and the app translates its name.
      type: string
      enum: [photos, contacts, messenger, attachments, recordings]
    FileSort:
      type: string
      enum: [name, date, size]
    FileOrder:
      type: string
      enum: [asc, desc]
    ThumbnailSize:
      description: small, the default, fits 480 pixels, and large 2048.
      type: string
      enum: [small, large]
    DriveFile:
      type: object
      required: [id, ownerId, name, mime, sizeBytes, isFolder, inVault, source, childCount, hasThumbnail, canModify, createdAt, capturedAt]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        uploaderPhone: {type: string, description: 'E.164, for a file in a group.'}
        parentId: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        name: {type: string}
        mime: {type: string}
        sizeBytes: {type: integer, format: int64}
        sha256: {type: string, description: Hexadecimal. Absent for a folder.}
        isFolder: {type: boolean}
        inVault: {type: boolean}
        source: {$ref: '#/components/schemas/FileSource'}
        role: {$ref: '#/components/schemas/DriveFolderRole'}
        childCount: {type: integer}
        hasThumbnail: {type: boolean}
        canModify: {type: boolean, description: 'Whether the caller may rename, move, delete and share it.'}
        encryptedMetadata: {type: string}
        createdAt: {type: string, format: date-time}
        capturedAt: {type: string, format: date-time, description: The upload time unless the device named one.}
        deletedAt: {type: string, format: date-time}
    DriveFilePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/DriveFile'}
        nextCursor: {type: string}
    FileDetails:
      type: object
      required: [file, ancestors]
      properties:
        file: {$ref: '#/components/schemas/DriveFile'}
        ancestors:
          description: From the root's child down to the parent.
          type: array
          items: {$ref: '#/components/schemas/DriveFile'}
    NewUpload:
      type: object
      required: [name, mime, sizeBytes, sha256]
      properties:
        id: {type: string, format: uuid}
        name:
          description: Shortened to 255 characters, with slashes replaced. Ignored for a vault file.
          type: string
          maxLength: 2000
        mime: {type: string, maxLength: 255, description: Derived from the name when empty or invalid.}
        sizeBytes: {type: integer, format: int64, minimum: 0}
        sha256: {type: string, pattern: '^[0-9a-fA-F]{64}$'}
        parentId:
          description: Without it and groupId, a source other than upload selects its well-known folder.
          type: string
          format: uuid
        groupId: {type: string, format: uuid}
        area: {$ref: '#/components/schemas/FileArea'}
        source: {$ref: '#/components/schemas/FileSource'}
        capturedAt: {type: string, format: date-time}
        encryptedMetadata:
          description: A vault file's name, type and key, which the device encrypted. Base64 or hexadecimal.
          type: string
          maxLength: 8192
          pattern: '^[A-Za-z0-9+/=_.-]*$'
    Upload:
      type: object
      required: [id, partSizeBytes, partCount, confirmedParts, isComplete]
      properties:
        id: {type: string, format: uuid}
        partSizeBytes: {type: integer}
        partCount: {type: integer}
        confirmedParts:
          type: array
          items: {type: integer}
        isComplete: {type: boolean}
    NewDriveFolder:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 2000}
        parentId: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
    FileName:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 2000}
    FileCopy:
      type: object
      properties:
        id: {type: string, format: uuid, description: The ID of the copy.}
        parentId: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
    FileIds:
      type: array
      minItems: 1
      maxItems: 1000
      items: {type: string, format: uuid}
    FileSelection:
      type: object
      required: [ids]
      properties:
        ids: {$ref: '#/components/schemas/FileIds'}
    FileMove:
      type: object
      required: [ids]
      properties:
        ids: {$ref: '#/components/schemas/FileIds'}
        parentId: {type: string, format: uuid, description: Absent for the root.}
    AttachmentSelection:
      type: object
      properties:
        attachmentIds:
          description: Absent for every attachment of the mail.
          type: array
          maxItems: 1000
          items: {type: string, format: uuid}
        parentId: {type: string, format: uuid, description: Absent for the Mail attachments folder.}
    StorageUsage:
      type: object
      required: [quotaBytes, usedBytes, driveBytes, vaultBytes, mailBytes, notesBytes]
      properties:
        quotaBytes: {type: integer, format: int64}
        usedBytes: {type: integer, format: int64}
        driveBytes: {type: integer, format: int64, description: 'Includes group files, the trash and unfinished uploads.'}
        vaultBytes: {type: integer, format: int64}
        mailBytes: {type: integer, format: int64}
        notesBytes: {type: integer, format: int64}
    GroupRole:
      type: string
      enum: [owner, member]
    Group:
      type: object
      required: [id, name, ownerId, role, memberCount, createdAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/GroupRole'}
        memberCount: {type: integer}
        inviteCode: {type: string, description: For the owner only.}
        inviteUrl: {type: string, description: For the owner only.}
        createdAt: {type: string, format: date-time}
    GroupList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Group'}
    GroupDetails:
      type: object
      required: [group, members, pendingMembers]
      properties:
        group: {$ref: '#/components/schemas/Group'}
        members:
          type: array
          items: {$ref: '#/components/schemas/GroupMember'}
        pendingMembers:
          description: The open invitations. Empty unless the caller is the owner.
          type: array
          items: {$ref: '#/components/schemas/PendingGroupMember'}
    GroupMember:
      type: object
      required: [userId, phone, role, joinedAt]
      properties:
        userId: {type: string, format: uuid}
        phone: {type: string}
        role: {$ref: '#/components/schemas/GroupRole'}
        joinedAt: {type: string, format: date-time}
    PendingGroupMember:
      type: object
      required: [id, phone, createdAt]
      properties:
        id: {type: string, format: uuid, description: The ID of the invitation.}
        phone: {type: string}
        createdAt: {type: string, format: date-time}
    GroupPreview:
      type: object
      required: [id, name, ownerPhone, memberCount, isMember]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerPhone: {type: string}
        memberCount: {type: integer}
        isMember: {type: boolean}
    GroupInvitation:
      type: object
      required: [id, group, createdAt]
      properties:
        id: {type: string, format: uuid}
        group: {$ref: '#/components/schemas/GroupPreview'}
        createdAt: {type: string, format: date-time}
    GroupInvitationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/GroupInvitation'}
    NewGroup:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 60}
    GroupName:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
    NewGroupInvitation:
      type: object
      required: [phone]
      properties:
        phone: {type: string, maxLength: 64}
    TransportSecurity:
      type: string
      description: Implicit TLS, or a mandatory upgrade. The certificate is verified in both.
      enum: [tls, starttls]
    MailServer:
      type: object
      required: [host, port, security, username]
      properties:
        host: {type: string, minLength: 1, maxLength: 300, description: Spaces and case are ignored. A port in it overrides port.}
        port: {type: integer, minimum: 1, maximum: 65535}
        security: {$ref: '#/components/schemas/TransportSecurity'}
        username: {type: string, minLength: 1, maxLength: 320}
    MailServers:
      type: object
      required: [imap, smtp]
      properties:
        imap: {$ref: '#/components/schemas/MailServer'}
        smtp: {$ref: '#/components/schemas/MailServer'}
    AccountConnection:
      type: object
      required: [servers, password]
      properties:
        servers: {$ref: '#/components/schemas/MailServers'}
        password: {type: string, minLength: 1, maxLength: 500}
    NewAccount:
      type: object
      required: [id, address, connection]
      properties:
        id: {type: string, format: uuid, description: Generated by the client.}
        address: {type: string, minLength: 3, maxLength: 320}
        connection: {$ref: '#/components/schemas/AccountConnection'}
    ConnectionSide:
      type: string
      enum: [imap, smtp]
    ConnectionFailureReason:
      type: string
      enum: [loginRefused, hostNotFound, addressNotAllowed, certificateInvalid, tlsFailed, timedOut, mailboxRefused, connectionFailed]
    ConnectionFailure:
      type: object
      required: [side, reason]
      properties:
        side: {$ref: '#/components/schemas/ConnectionSide'}
        reason: {$ref: '#/components/schemas/ConnectionFailureReason'}
    ConnectionResult:
      type: object
      description: Has account when status is ok, and failure otherwise.
      required: [status]
      properties:
        status: {$ref: '#/components/schemas/AccountStatus'}
        failure: {$ref: '#/components/schemas/ConnectionFailure'}
        account: {$ref: '#/components/schemas/Account'}
    AccountKind:
      type: string
      enum: [home, imap]
    AccountStatus:
      type: string
      enum: [ok, authFailed, unreachable]
    Account:
      type: object
      required: [id, kind, address, displayName, signature, status, unreadCount]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/AccountKind'}
        address: {type: string}
        displayName: {type: string}
        signature: {type: string, description: Plain text.}
        status: {$ref: '#/components/schemas/AccountStatus'}
        unreadCount: {type: integer, description: Unread mail in the Inbox.}
        lastSyncAt: {type: string, format: date-time}
        importProgress: {$ref: '#/components/schemas/ImportProgress'}
    ImportProgress:
      type: object
      description: Present while an IMAP account's existing mail is being imported.
      required: [importedCount, totalCount]
      properties:
        importedCount: {type: integer}
        totalCount: {type: integer}
    AccountList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Account'}}
    AccountIdentity:
      type: object
      required: [displayName, signature]
      properties:
        displayName: {type: string, maxLength: 100}
        signature: {type: string, maxLength: 2000}
    FolderRole:
      type: string
      enum: [inbox, sent, drafts, trash, spam, archive, custom]
    Folder:
      type: object
      required: [id, accountId, role, name, unreadCount]
      properties:
        id: {type: string, format: uuid}
        accountId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/FolderRole'}
        name: {type: string, description: Clients show it for custom folders and translate the other roles.}
        unreadCount: {type: integer}
    FolderList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Folder'}}
    MailAddress:
      type: object
      required: [address, name]
      properties:
        address: {type: string, maxLength: 320}
        name: {type: string, maxLength: 256, description: Empty when the address has no display name.}
    MailSummary:
      type: object
      required: [id, accountId, folderId, folder, from, fromName, to, subject, snippet, receivedAt, read, starred, draft, hasAttachments]
      properties:
        id: {type: string, format: uuid}
        accountId: {type: string, format: uuid}
        folderId: {type: string, format: uuid}
        folder: {$ref: '#/components/schemas/FolderRole'}
        from: {type: string, description: The sender's address.}
        fromName: {type: string}
        to: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
        subject: {type: string}
        snippet: {type: string}
        receivedAt: {type: string, format: date-time}
        read: {type: boolean}
        starred: {type: boolean}
        draft: {type: boolean, description: The mail was written in the composer and is not sent.}
        hasAttachments: {type: boolean}
    MailPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MailSummary'}}
        nextCursor: {type: string}
    Mail:
      allOf:
        - $ref: '#/components/schemas/MailSummary'
        - type: object
          required: [cc, bcc, replyTo, bodyHtml, hasRemoteImages, hasOwnColors, attachments]
          properties:
            cc: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
            bcc: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
            replyTo: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
            bodyHtml:
              type: string
              description: >-
                A sanitised fragment whose inline images are data URLs. Remote images keep their URLs, and the client's content security policy blocks them until the user allows them.
            hasRemoteImages: {type: boolean}
            hasOwnColors: {type: boolean, description: The mail sets colours and stays on a light background in dark mode.}
            attachments: {type: array, items: {$ref: '#/components/schemas/Attachment'}}
    Attachment:
      type: object
      required: [id, name, mime, sizeBytes]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        mime: {type: string}
        sizeBytes: {type: integer, format: int64}
        driveFileId:
          description: A file of the user's drive, outside the trash, that has this content.
          type: string
          format: uuid
    TriageAction:
      type: string
      description: >-
        `restore` returns mail in Trash to the folder that it came from. `move` needs `folderId`. `deleteForever` applies only to mail in Trash, Spam or Drafts.
      enum: [markRead, markUnread, star, unstar, archive, trash, spam, notSpam, restore, move, deleteForever]
    TriageRequest:
      type: object
      required: [mailIds, action]
      properties:
        mailIds: {type: array, minItems: 1, maxItems: 1000, items: {type: string, format: uuid}}
        action: {$ref: '#/components/schemas/TriageAction'}
        folderId: {type: string, format: uuid}
    CorrespondentList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
    Note:
      type: object
      required: [id, title, body, revision, speakers, segments, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string, description: May be empty.}
        body: {type: string, description: Plain text.}
        revision: {type: integer, description: Counts the changes of title and body.}
        conflictOfId: {type: string, format: uuid, description: The note whose concurrent edit this one keeps.}
        recording: {$ref: '#/components/schemas/Recording'}
        audioFileId: {type: string, format: uuid, description: The audio in the drive.}
        speakers: {type: array, items: {$ref: '#/components/schemas/Speaker'}}
        segments: {type: array, items: {$ref: '#/components/schemas/Segment'}}
        summary: {type: string, description: The AI minutes.}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    NoteListItem:
      type: object
      required: [id, title, snippet, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        snippet: {type: string, description: 'One line of the body or transcript; in a search, around the match.'}
        conflictOfId: {type: string, format: uuid}
        recording: {$ref: '#/components/schemas/Recording'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    NotePage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/NoteListItem'}}
        nextCursor: {type: string}
    NoteEdit:
      type: object
      required: [title, body, baseRevision, editorId]
      properties:
        title: {type: string, maxLength: 200}
        body: {type: string, maxLength: 200000}
        baseRevision:
          type: integer
          minimum: 0
          description: The `revision` of the text that this edit started from, or 0 for a new note.
        editorId:
          type: string
          format: uuid
          description: >-
            Identifies the installation. Its consecutive saves never conflict with each other, so queued saves may all carry the same `baseRevision`.
    SavedNote:
      type: object
      required: [id, revision, updatedAt]
      properties:
        id: {type: string, format: uuid, description: Differs from the request's ID after a conflict.}
        revision: {type: integer}
        updatedAt: {type: string, format: date-time}
    NoteSourceFile:
      type: object
      required: [fileId]
      properties:
        fileId: {type: string, format: uuid, description: 'A drive file, or a temporary upload, which is then deleted.'}
        title: {type: string, maxLength: 200, description: The title of the note if this call creates it.}
    RecordingStart:
      type: object
      properties:
        title: {type: string, maxLength: 200, description: The title of the note if this call creates it.}
    RecordingStop:
      type: object
      required: [totalBytes, generateMinutes]
      properties:
        totalBytes: {type: integer, format: int64, minimum: 0, description: The size of the client's PCM file.}
        generateMinutes: {type: boolean, description: Sends the transcript to the AI. Ignored outside the beta.}
    RecordingStatus:
      type: string
      description: '`ready` means that the segments are final. The audio file and the minutes follow.'
      enum: [recording, processing, ready]
    RecordingAudioStatus:
      type: string
      description: >-
        `storageFull` keeps the audio on the server, and `importUnavailable` keeps the imported file, until `retryRecording`. `unsupported` is an imported file without decodable audio.
      enum: [pending, stored, empty, storageFull, importUnavailable, unsupported]
    MinutesStatus:
      type: string
      enum: [none, pending, ready, failed]
    Recording:
      type: object
      required: [status, receivedBytes, durationMs, limitReached, transcriptionFailed, audioStatus, minutesStatus]
      properties:
        status: {$ref: '#/components/schemas/RecordingStatus'}
        receivedBytes: {type: integer, format: int64}
        durationMs: {type: integer}
        limitReached: {type: boolean, description: The audio was cut at 4 hours.}
        transcriptionFailed:
          type: boolean
          description: The speech engine is missing or down. Segments still have speakers and times.
        audioStatus: {$ref: '#/components/schemas/RecordingAudioStatus'}
        minutesStatus: {$ref: '#/components/schemas/MinutesStatus'}
    Transcript:
      type: object
      required: [recording, speakers, segments, pendingText]
      properties:
        recording: {$ref: '#/components/schemas/Recording'}
        speakers: {type: array, items: {$ref: '#/components/schemas/Speaker'}}
        segments: {type: array, items: {$ref: '#/components/schemas/Segment'}}
        pendingText: {type: string, description: The engine's guess at the unfinished utterance.}
    SpeakerId:
      type: string
      pattern: '^[1-9][0-9]{0,3}$'
    Speaker:
      type: object
      required: [id, number, name]
      properties:
        id: {$ref: '#/components/schemas/SpeakerId'}
        number: {type: integer, description: The N of the label "Speaker N".}
        name: {type: string, description: Empty until the user names the speaker.}
    Segment:
      type: object
      required: [speaker, startMs, endMs, text]
      properties:
        speaker: {$ref: '#/components/schemas/SpeakerId'}
        startMs: {type: integer, description: Unique within the note.}
        endMs: {type: integer}
        text: {type: string, description: Empty while or if the speech is not transcribed.}
    SpeakerRename:
      type: object
      required: [name]
      properties:
        name: {type: string, maxLength: 50, description: An empty name restores the numbered label.}
    SpeakerMerge:
      type: object
      required: [into]
      properties:
        into: {$ref: '#/components/schemas/SpeakerId'}
    SegmentCorrection:
      type: object
      description: A `speaker` that no segment has yet adds a speaker.
      properties:
        text: {type: string, maxLength: 5000}
        speaker: {$ref: '#/components/schemas/SpeakerId'}
    ComposeMode:
      type: string
      enum: [reply, replyAll, forward]
    OriginalReference:
      type: object
      description: The mail that is answered or forwarded. The server quotes it, with its inline images.
      required: [mailId, mode, quoteHeader, isQuoted]
      properties:
        mailId: {type: string, format: uuid}
        mode: {$ref: '#/components/schemas/ComposeMode'}
        quoteHeader:
          type: string
          maxLength: 20000
          description: The plain text above the quote, in the sender's language and time zone.
        isQuoted: {type: boolean}
    AttachmentOrigin:
      type: string
      description: What the attachment's ID names. An upload and a drive file are files; mail is a mail's attachment.
      enum: [upload, drive, mail]
    OutgoingAttachment:
      type: object
      required: [id, origin, name, mime, sizeBytes, isLink]
      properties:
        id: {type: string, format: uuid}
        origin: {$ref: '#/components/schemas/AttachmentOrigin'}
        name: {type: string, maxLength: 1000}
        mime: {type: string, maxLength: 255}
        sizeBytes: {type: integer, format: int64, minimum: 0}
        isLink:
          type: boolean
          description: The mail carries a link to the file in the drive, which does not count towards its size.
    Composition:
      type: object
      description: A phone number as a recipient's address stands for its home address.
      required: [accountId, to, cc, bcc, subject, bodyHtml, attachments]
      properties:
        accountId: {type: string, format: uuid}
        to: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/MailAddress'}}
        cc: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/MailAddress'}}
        bcc: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/MailAddress'}}
        subject: {type: string, maxLength: 998}
        bodyHtml: {type: string, maxLength: 1000000, description: 'What the sender wrote, without the quote.'}
        attachments: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/OutgoingAttachment'}}
        original: {$ref: '#/components/schemas/OriginalReference'}
    SendRequest:
      type: object
      required: [composition]
      properties:
        composition: {$ref: '#/components/schemas/Composition'}
        draftId: {type: string, format: uuid, description: The draft to delete once the send is durable.}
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
        address: {type: string}
        reason: {$ref: '#/components/schemas/SendFailureReason'}
        serverReply: {type: string, description: The SMTP reply; empty when there was none.}
    Send:
      type: object
      required: [id, accountId, state, subject, recipients, deliveredCount, failures, createdAt]
      properties:
        id: {type: string, format: uuid}
        accountId: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/SendState'}
        subject: {type: string}
        recipients: {type: array, items: {$ref: '#/components/schemas/MailAddress'}}
        deliveredCount: {type: integer}
        failures: {type: array, items: {$ref: '#/components/schemas/SendFailure'}}
        createdAt: {type: string, format: date-time}
    SendPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Send'}}
        nextCursor: {type: string}
    ShareLinkKind:
      type: string
      enum: [mail, file]
    ShareLink:
      type: object
      required: [id, kind, targetId, title, url, expiresAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ShareLinkKind'}
        targetId: {type: string, format: uuid, description: The ID of the mail or file.}
        title: {type: string, description: The mail's subject or the file's name.}
        url: {type: string}
        expiresAt: {type: string, format: date-time}
    ShareLinkPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ShareLink'}}
        nextCursor: {type: string}
    SupportSender: {type: string, enum: [user, operator]}
    SupportMessage:
      type: object
      required: [id, sender, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        sender: {$ref: '#/components/schemas/SupportSender'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
    VaultKeyHex:
      description: 32 bytes in lower-case hexadecimal.
      type: string
      pattern: '^[0-9a-f]{64}$'
    Vault:
      type: object
      required: [id, salt, retryAfterSeconds]
      properties:
        id: {type: string, format: uuid, description: A vault that is set up after a reset has a new ID.}
        salt: {$ref: '#/components/schemas/VaultKeyHex'}
        retryAfterSeconds: {type: integer, description: 'The rest of the lockout, or 0.'}
    VaultStatus:
      type: object
      description: vault is absent until the user sets it up.
      properties:
        vault: {$ref: '#/components/schemas/Vault'}
    VaultCredentials:
      type: object
      required: [salt, authenticationKey, secret, wrappedKey]
      properties:
        salt: {$ref: '#/components/schemas/VaultKeyHex'}
        authenticationKey: {$ref: '#/components/schemas/VaultKeyHex'}
        secret: {$ref: '#/components/schemas/VaultKeyHex'}
        wrappedKey: {type: string, minLength: 2, maxLength: 512, pattern: '^[0-9a-f]+$'}
    VaultUnlock:
      type: object
      required: [authenticationKey]
      properties:
        authenticationKey: {$ref: '#/components/schemas/VaultKeyHex'}
    VaultSecrets:
      type: object
      required: [vaultId, secret, wrappedKey]
      properties:
        vaultId: {type: string, format: uuid}
        secret: {$ref: '#/components/schemas/VaultKeyHex'}
        wrappedKey: {type: string}
    VaultPinChange:
      type: object
      required: [authenticationKey, credentials]
      properties:
        authenticationKey: {$ref: '#/components/schemas/VaultKeyHex'}
        credentials: {$ref: '#/components/schemas/VaultCredentials'}
