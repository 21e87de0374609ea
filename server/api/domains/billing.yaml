paths:
  /bills:
    get:
      operationId: listBills
      summary: List the carrier customer's monthly bills, newest first
      description: >-
        When the carrier does not answer, the last bills that it gave are returned with `isStale`.
        Problem codes: `notCarrierCustomer`, which every billing operation can return, and `carrierUnavailable`.
      tags: [bills]
      responses:
        '200':
          description: The bills
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillList' }
        default: { $ref: '#/components/responses/Problem' }
  /invoices/{id}/pdf:
    post:
      operationId: saveInvoicePdf
      summary: Keep an invoice's PDF in the drive, and return that file
      description: A repeat returns the same file. With a full drive, the file can be downloaded but is not listed.
      tags: [bills]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The PDF, whose content is at `GET /files/{id}`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveFile' }
        default: { $ref: '#/components/responses/Problem' }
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
                  items: { type: array, items: { $ref: '#/components/schemas/Perk' } }
        default: { $ref: '#/components/responses/Problem' }
  /perks/{id}/claim:
    post:
      operationId: claimPerk
      summary: Claim a perk; a repeat changes nothing
      description: 'Problem codes: `perkExpired`, `carrierUnavailable`.'
      tags: [bills]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The perk is claimed }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    BillList:
      type: object
      required: [items, fetchedAt, isStale]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bill' } }
        fetchedAt: { type: string, format: date-time, description: When the carrier gave these bills. }
        isStale: { type: boolean }
    Bill:
      type: object
      required: [id, month, totalCents, items]
      properties:
        id: { type: string, format: uuid }
        month: { type: string, example: 2026-12 }
        totalCents: { type: integer, format: int64 }
        items: { type: array, items: { $ref: '#/components/schemas/BillItem' } }
        invoice: { $ref: '#/components/schemas/Invoice' }
    BillItem:
      type: object
      required: [name, cents]
      properties:
        name: { type: string }
        cents: { type: integer, format: int64, description: Negative for a discount. }
    Invoice:
      type: object
      required: [id, billId, issuedAt]
      properties:
        id: { type: string, format: uuid }
        billId: { type: string, format: uuid }
        issuedAt: { type: string, format: date-time }
        pdfFileId: { type: string, format: uuid, description: Present once the PDF has been saved. }
    Perk:
      type: object
      required: [id, title, description, expiresAt, claimed]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        expiresAt: { type: string, format: date-time }
        claimed: { type: boolean }
