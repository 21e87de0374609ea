paths:
  /accounts:
    get:
      operationId: listAccounts
      summary: List the user's mail accounts, the home account first
      tags: [accounts, folders]
      responses:
        '200':
          description: Every account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountList' }
        default: { $ref: '#/components/responses/Problem' }
  /accounts/{id}/identity:
    put:
      operationId: updateAccountIdentity
      summary: Set the display name and signature of an account's outgoing mail
      tags: [accounts]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountIdentity' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
  /accounts/{id}/folders:
    get:
      operationId: listFolders
      summary: List an account's folders, in the order of their roles and then by name
      tags: [folders]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Every folder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FolderList' }
        default: { $ref: '#/components/responses/Problem' }
  /folders/{id}/mails:
    get:
      operationId: listFolderMails
      summary: List a folder's mail, newest first
      tags: [mails]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MailPage' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: emptyFolder
      summary: Permanently delete all mail in a Trash or Spam folder
      description: Any other folder is refused with `folderNotEmptiable`.
      tags: [mails]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The folder is empty. }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/MailPage' }
        default: { $ref: '#/components/responses/Problem' }
  /mails:
    get:
      operationId: searchMails
      summary: Search mail in every folder, newest first
      description: >-
        A mail matches when it has every word of `q` and passes every filter. A blank `q` applies the filters
        alone. When only the body matches, `snippet` is an excerpt around the match.
      tags: [mails]
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 256 } }
        - { name: accountId, in: query, schema: { type: string, format: uuid } }
        - { name: unread, in: query, schema: { type: boolean } }
        - { name: starred, in: query, schema: { type: boolean } }
        - { name: hasAttachments, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MailPage' }
        default: { $ref: '#/components/responses/Problem' }
  /mails/{id}:
    get:
      operationId: getMail
      summary: Get one mail with its body, without marking it as read
      tags: [mails]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The mail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mail' }
        default: { $ref: '#/components/responses/Problem' }
  /mails/{id}/conversation:
    get:
      operationId: getConversation
      summary: List the mails of a mail's conversation, itself included, oldest first
      description: At most 100 mails. Other mails in Drafts, Trash and Spam are left out.
      tags: [mails]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The conversation, in one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MailPage' }
        default: { $ref: '#/components/responses/Problem' }
  /mail-triage:
    post:
      operationId: triageMails
      summary: Apply one action to several mails
      description: >-
        Repeating a request changes nothing more. IDs that no longer exist are skipped; if none exists the
        result is 404, except for `deleteForever`. An account without the target folder gives `folderMissing`.
      tags: [mails]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TriageRequest' }
      responses:
        '204': { description: The action is applied. }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      summary: Download an attachment, with Range support
      tags: [mails]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The content.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /correspondents:
    get:
      operationId: suggestCorrespondents
      summary: Suggest up to 10 past correspondents by name or address, people written to first
      tags: [mails]
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 256 } }
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrespondentList' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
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
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AccountKind' }
        address: { type: string }
        displayName: { type: string }
        signature: { type: string, description: Plain text. }
        status: { $ref: '#/components/schemas/AccountStatus' }
        unreadCount: { type: integer, description: Unread mail in the Inbox. }
        lastSyncAt: { type: string, format: date-time }
        importProgress: { $ref: '#/components/schemas/ImportProgress' }
    ImportProgress:
      type: object
      description: Present while an IMAP account's existing mail is being imported.
      required: [importedCount, totalCount]
      properties:
        importedCount: { type: integer }
        totalCount: { type: integer }
    AccountList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Account' } }
    AccountIdentity:
      type: object
      required: [displayName, signature]
      properties:
        displayName: { type: string, maxLength: 100 }
        signature: { type: string, maxLength: 2000 }
    FolderRole:
      type: string
      enum: [inbox, sent, drafts, trash, spam, archive, custom]
    Folder:
      type: object
      required: [id, accountId, role, name, unreadCount]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/FolderRole' }
        name: { type: string, description: Clients show it for custom folders and translate the other roles. }
        unreadCount: { type: integer }
    FolderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Folder' } }
    MailAddress:
      type: object
      required: [address, name]
      properties:
        address: { type: string, maxLength: 320 }
        name: { type: string, maxLength: 256, description: Empty when the address has no display name. }
    MailSummary:
      type: object
      required:
        [id, accountId, folderId, folder, from, fromName, to, subject, snippet, receivedAt, read, starred, draft, hasAttachments]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        folderId: { type: string, format: uuid }
        folder: { $ref: '#/components/schemas/FolderRole' }
        from: { type: string, description: The sender's address. }
        fromName: { type: string }
        to: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
        subject: { type: string }
        snippet: { type: string }
        receivedAt: { type: string, format: date-time }
        read: { type: boolean }
        starred: { type: boolean }
        draft: { type: boolean, description: The mail was written in the composer and is not sent. }
        hasAttachments: { type: boolean }
    MailPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MailSummary' } }
        nextCursor: { type: string }
    Mail:
      allOf:
        - $ref: '#/components/schemas/MailSummary'
        - type: object
          required: [cc, bcc, replyTo, bodyHtml, hasRemoteImages, hasOwnColors, attachments]
          properties:
            cc: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
            bcc: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
            replyTo: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
            bodyHtml:
              type: string
              description: >-
                A sanitised fragment whose inline images are data URLs. Remote images keep their URLs, and the
                client's content security policy blocks them until the user allows them.
            hasRemoteImages: { type: boolean }
            hasOwnColors: { type: boolean, description: The mail sets colours and stays on a light background in dark mode. }
            attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
    Attachment:
      type: object
      required: [id, name, mime, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer, format: int64 }
        driveFileId:
          description: A file of the user's drive, outside the trash, that has this content.
          type: string
          format: uuid
    TriageAction:
      type: string
      description: >-
        `restore` returns mail in Trash to the folder that it came from. `move` needs `folderId`.
        `deleteForever` applies only to mail in Trash, Spam or Drafts.
      enum: [markRead, markUnread, star, unstar, archive, trash, spam, notSpam, restore, move, deleteForever]
    TriageRequest:
      type: object
      required: [mailIds, action]
      properties:
        mailIds: { type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
        action: { $ref: '#/components/schemas/TriageAction' }
        folderId: { type: string, format: uuid }
    CorrespondentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MailAddress' } }
