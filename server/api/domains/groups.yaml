paths:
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
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/NewGroup' }
      responses:
        '201':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}:
    get:
      operationId: getGroup
      summary: Get a group with its members
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetails' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: renameGroup
      summary: Rename a group
      description: >-
        Owner only: a member gets 403 notGroupOwner.
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupName' }
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteGroup
      summary: Delete a group and its files permanently
      description: >-
        Owner only.
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      summary: Remove a member, or leave the group
      description: >-
        Only the owner removes others, which also resets the invitation link. The member's files pass to the owner,
        or move to the member's own drive if they exceed the owner's quota. Errors: 409 ownerCannotLeave.
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/invitations:
    post:
      operationId: inviteGroupMember
      summary: Invite a phone number, which need not have an account
      description: >-
        Owner only. Errors: 400 invalidPhone, 409 alreadyMember, 409 groupFull past 200 members and invitations.
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewGroupInvitation' }
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingGroupMember' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/invite-link:
    post:
      operationId: resetGroupLink
      summary: Replace the invitation link
      description: >-
        Owner only.
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The group with its new link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/GroupInvitationList' }
        default: { $ref: '#/components/responses/Problem' }
  /group-invitations/{id}:
    delete:
      operationId: deleteGroupInvitation
      summary: Decline an invitation, or withdraw it as the owner
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Problem' }
  /group-invitations/{id}/accept:
    post:
      operationId: acceptGroupInvitation
      summary: Accept an invitation
      tags: [groups]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /group-links/{code}:
    get:
      operationId: previewGroupLink
      summary: Describe the group of an invitation link
      description: >-
        The link is the web page /join/{code}, which opens dialpost://join/{code}. A reset link is a 404.
      tags: [groups]
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /group-links/{code}/join:
    post:
      operationId: joinGroup
      summary: Join a group through its invitation link
      description: >-
        Errors: 409 groupFull, 409 tooManyGroups.
      tags: [groups]
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /join/{code}:
    get:
      operationId: getGroupLinkPage
      summary: Get the web page of an invitation link
      security: []
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The page, or with status 410 a page that says that the link has ended.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    GroupRole:
      type: string
      enum: [owner, member]
    Group:
      type: object
      required: [id, name, ownerId, role, memberCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ownerId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/GroupRole' }
        memberCount: { type: integer }
        inviteCode: { type: string, description: For the owner only. }
        inviteUrl: { type: string, description: For the owner only. }
        createdAt: { type: string, format: date-time }
    GroupList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Group' }
    GroupDetails:
      type: object
      required: [group, members, pendingMembers]
      properties:
        group: { $ref: '#/components/schemas/Group' }
        members:
          type: array
          items: { $ref: '#/components/schemas/GroupMember' }
        pendingMembers:
          description: The open invitations. Empty unless the caller is the owner.
          type: array
          items: { $ref: '#/components/schemas/PendingGroupMember' }
    GroupMember:
      type: object
      required: [userId, phone, role, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        phone: { type: string }
        role: { $ref: '#/components/schemas/GroupRole' }
        joinedAt: { type: string, format: date-time }
    PendingGroupMember:
      type: object
      required: [id, phone, createdAt]
      properties:
        id: { type: string, format: uuid, description: The ID of the invitation. }
        phone: { type: string }
        createdAt: { type: string, format: date-time }
    GroupPreview:
      type: object
      required: [id, name, ownerPhone, memberCount, isMember]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ownerPhone: { type: string }
        memberCount: { type: integer }
        isMember: { type: boolean }
    GroupInvitation:
      type: object
      required: [id, group, createdAt]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/GroupPreview' }
        createdAt: { type: string, format: date-time }
    GroupInvitationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GroupInvitation' }
    NewGroup:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
    GroupName:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    NewGroupInvitation:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 64 }
