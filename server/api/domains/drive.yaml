paths:
  /files:
    get:
      operationId: listFiles
      summary: List a folder, a group or the vault, or search by name
      description: >-
        Without parentId it lists the root of the group, or of the user's drive. With q it searches
        every folder of that group or drive. The default order is by name, ascending.
      tags: [files]
      parameters:
        - { name: parentId, in: query, schema: { type: string, format: uuid } }
        - { name: groupId, in: query, schema: { type: string, format: uuid } }
        - { name: area, in: query, schema: { $ref: '#/components/schemas/ListedArea' } }
        - { name: q, in: query, schema: { type: string, maxLength: 255 } }
        - { name: foldersOnly, in: query, schema: { type: boolean } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/FileSort' } }
        - { name: order, in: query, schema: { $ref: '#/components/schemas/FileOrder' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, folders first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFilePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createUpload
      x-transfer: true
      summary: Start or resume an upload
      description: >-
        Reserves quota. A repeat with the same id returns the upload's progress. Errors: 413 storageFull;
        409 duplicateFile, whose problem names the existing file in existingId; 409 uploadMismatch when id
        belongs to other content. An upload expires 7 days after its last part.
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewUpload' }
      responses:
        '201':
          description: The upload and its confirmed parts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/parts/{n}:
    put:
      operationId: uploadPart
      x-transfer: true
      summary: Store one 8 MiB part
      description: >-
        Parts count from 1, and may be sent concurrently and repeated. An empty file has no parts.
        Errors: 400 partSizeMismatch, 400 invalidPartNumber, 404 when the upload has ended.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: n, in: path, required: true, schema: { type: integer, minimum: 1, maximum: 131072 } }
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The part is durable.
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/complete:
    post:
      operationId: completeUpload
      x-transfer: true
      summary: Verify an upload and make the file visible
      description: >-
        A repeat is harmless. Errors: 409 partsMissing keeps the upload; 400 checksumMismatch and
        409 duplicateFile delete it.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file. Its name is numbered if the folder already had that name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFile' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/upload:
    delete:
      operationId: cancelUpload
      summary: Delete an unfinished upload
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The upload is gone. A completed file is left as it is.
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}:
    get:
      operationId: downloadFile
      x-transfer: true
      summary: Read the content of a file
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The content, or 206 with the bytes that a Range header names.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: renameFile
      summary: Rename a file or folder
      description: >-
        Errors: 403 notFileOwner, 409 systemFolder.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FileName' }
      responses:
        '200':
          description: The file. Its name is numbered if the folder already had that name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFile' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFile
      summary: Move a file or folder to the trash
      description: >-
        Vault and temporary files have no trash, and are deleted permanently.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/details:
    get:
      operationId: getFileDetails
      summary: Get a file with its ancestors
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file and its breadcrumbs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileDetails' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/thumbnail:
    get:
      operationId: getFileThumbnail
      summary: Read an upright JPEG of a photo or video
      description: >-
        Errors: 404 thumbnailUnavailable when the content cannot be decoded.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/ThumbnailSize' } }
      responses:
        '200':
          description: The thumbnail.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/copy:
    post:
      operationId: copyFile
      summary: Copy a file to a folder or group without an upload
      description: >-
        Folders cannot be copied. Errors: 413 storageFull, 409 duplicateFile.
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FileCopy' }
      responses:
        '201':
          description: The copy, which counts against the caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFile' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}/share:
    post:
      operationId: shareFile
      summary: Create a public link to a file
      description: >-
        Folders and vault files have no links.
      tags: [links]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The link, valid for 7 days from now. Sharing again returns the same URL.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeFileShare
      summary: Revoke the caller's link to a file
      tags: [links]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /mails/{id}/save-attachments:
    post:
      operationId: saveAttachments
      summary: Save attachments of a mail to the drive without an upload
      tags: [files]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttachmentSelection' }
      responses:
        '200':
          description: One file per attachment. Content that the folder already holds is not saved twice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFilePage' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/NewDriveFolder' }
      responses:
        '201':
          description: The folder. Its name is numbered if the parent already had that name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFile' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listSystemFolders
      summary: List the well-known folders that exist
      tags: [files]
      responses:
        '200':
          description: The folders that have a role.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFilePage' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/FileMove' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /drive/delete:
    post:
      operationId: deleteFiles
      summary: Delete several files, as deleteFile does
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FileSelection' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/FileSelection' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /drive/purge:
    post:
      operationId: purgeFiles
      summary: Permanently delete files that are in the trash
      tags: [files]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FileSelection' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /drive/trash:
    get:
      operationId: listTrash
      summary: List the deleted files that the caller can restore
      tags: [files]
      parameters:
        - { name: groupId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, last deleted first. Files stay for 30 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFilePage' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: emptyTrash
      summary: Permanently delete everything that listTrash returns
      tags: [files]
      parameters:
        - { name: groupId, in: query, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /drive/timeline:
    get:
      operationId: listTimeline
      summary: List the caller's files of one source, across folders
      tags: [files]
      parameters:
        - { name: source, in: query, required: true, schema: { $ref: '#/components/schemas/FileSource' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, latest capturedAt first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFilePage' }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/StorageUsage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    FileArea:
      description: >-
        drive is the browser, groups included. vault holds content that the device encrypted. temporary
        holds input for another call, such as a composer attachment, is in no listing, and expires after 7 days.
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
      required:
        [id, ownerId, name, mime, sizeBytes, isFolder, inVault, source, childCount, hasThumbnail, canModify, createdAt, capturedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        uploaderPhone: { type: string, description: 'E.164, for a file in a group.' }
        parentId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        name: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer, format: int64 }
        sha256: { type: string, description: Hexadecimal. Absent for a folder. }
        isFolder: { type: boolean }
        inVault: { type: boolean }
        source: { $ref: '#/components/schemas/FileSource' }
        role: { $ref: '#/components/schemas/DriveFolderRole' }
        childCount: { type: integer }
        hasThumbnail: { type: boolean }
        canModify: { type: boolean, description: 'Whether the caller may rename, move, delete and share it.' }
        encryptedMetadata: { type: string }
        createdAt: { type: string, format: date-time }
        capturedAt: { type: string, format: date-time, description: The upload time unless the device named one. }
        deletedAt: { type: string, format: date-time }
    DriveFilePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DriveFile' }
        nextCursor: { type: string }
    FileDetails:
      type: object
      required: [file, ancestors]
      properties:
        file: { $ref: '#/components/schemas/DriveFile' }
        ancestors:
          description: From the root's child down to the parent.
          type: array
          items: { $ref: '#/components/schemas/DriveFile' }
    NewUpload:
      type: object
      required: [name, mime, sizeBytes, sha256]
      properties:
        id: { type: string, format: uuid }
        name:
          description: Shortened to 255 characters, with slashes replaced. Ignored for a vault file.
          type: string
          maxLength: 2000
        mime: { type: string, maxLength: 255, description: Derived from the name when empty or invalid. }
        sizeBytes: { type: integer, format: int64, minimum: 0 }
        sha256: { type: string, pattern: '^[0-9a-fA-F]{64}$' }
        parentId:
          description: Without it and groupId, a source other than upload selects its well-known folder.
          type: string
          format: uuid
        groupId: { type: string, format: uuid }
        area: { $ref: '#/components/schemas/FileArea' }
        source: { $ref: '#/components/schemas/FileSource' }
        capturedAt: { type: string, format: date-time }
        encryptedMetadata:
          description: A vault file's name, type and key, which the device encrypted. Base64 or hexadecimal.
          type: string
          maxLength: 8192
          pattern: '^[A-Za-z0-9+/=_.-]*$'
    Upload:
      type: object
      required: [id, partSizeBytes, partCount, confirmedParts, isComplete]
      properties:
        id: { type: string, format: uuid }
        partSizeBytes: { type: integer }
        partCount: { type: integer }
        confirmedParts:
          type: array
          items: { type: integer }
        isComplete: { type: boolean }
    NewDriveFolder:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 2000 }
        parentId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
    FileName:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 2000 }
    FileCopy:
      type: object
      properties:
        id: { type: string, format: uuid, description: The ID of the copy. }
        parentId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
    FileIds:
      type: array
      minItems: 1
      maxItems: 1000
      items: { type: string, format: uuid }
    FileSelection:
      type: object
      required: [ids]
      properties:
        ids: { $ref: '#/components/schemas/FileIds' }
    FileMove:
      type: object
      required: [ids]
      properties:
        ids: { $ref: '#/components/schemas/FileIds' }
        parentId: { type: string, format: uuid, description: Absent for the root. }
    AttachmentSelection:
      type: object
      properties:
        attachmentIds:
          description: Absent for every attachment of the mail.
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
        parentId: { type: string, format: uuid, description: Absent for the Mail attachments folder. }
    StorageUsage:
      type: object
      required: [quotaBytes, usedBytes, driveBytes, vaultBytes, mailBytes, notesBytes]
      properties:
        quotaBytes: { type: integer, format: int64 }
        usedBytes: { type: integer, format: int64 }
        driveBytes: { type: integer, format: int64, description: 'Includes group files, the trash and unfinished uploads.' }
        vaultBytes: { type: integer, format: int64 }
        mailBytes: { type: integer, format: int64 }
        notesBytes: { type: integer, format: int64 }
