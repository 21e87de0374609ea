paths:
  /notes:
    get:
      operationId: listNotes
      summary: List or search the notes, the latest change first
      tags: [notes]
      parameters:
        - name: q
          in: query
          description: Words that the title, body, transcript or minutes must all contain.
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotePage' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}:
    get:
      operationId: getNote
      summary: Get a note with its transcript
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveNote
      summary: Create a note or replace its title and body
      description: >-
        The client chooses the ID. If another editor changed the text after `baseRevision`, that text stays, and
        this one is saved as a second note whose `conflictOfId` names the first. A repeat is harmless, and saving a
        deleted note restores it.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteEdit' }
      responses:
        '200':
          description: The note that now holds the text.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedNote' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteNote
      summary: Delete a note
      description: >-
        It can be restored for 30 days. Its audio file stays in the drive.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The note is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/restore:
    post:
      operationId: restoreNote
      summary: Restore a deleted note
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The note is restored. }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/scan:
    post:
      operationId: scanNoteImage
      summary: Create a note from the text in an uploaded image
      description: >-
        A repeat returns the same note. Refusals: `noTextFound`, `unsupportedImage`, `imageTooLarge` (over 25 MiB or
        110 megapixels), `scanUnavailable`, `tooManyScans`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteSourceFile' }
      responses:
        '200':
          description: The new note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/recording:
    put:
      operationId: startRecording
      summary: Start a note's recording, or learn where to resume it
      description: >-
        Creates the note if it does not exist. A note has one recording, so a repeat only reports its state.
        Refusals: `storageFull`, `tooManyRecordings` (10 whose audio is not yet in the drive).
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordingStart' }
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/recording/audio:
    put:
      operationId: appendRecordingAudio
      summary: Append PCM to a recording
      description: >-
        The body is at most 1 MiB of 16 kHz, signed 16-bit little-endian mono PCM that starts at byte `offset`.
        Bytes that the server already has are ignored, and so is a body that would leave a gap, so the client always
        continues from the `receivedBytes` of the answer. At 4 hours (460,800,000 bytes) the recording stops by
        itself. Once `status` is not `recording`, nothing more is stored.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: offset, in: query, required: true, schema: { type: integer, format: int64, minimum: 0 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The recording. Its `receivedBytes` are durable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/recording/stop:
    post:
      operationId: stopRecording
      summary: Stop a recording and finish its transcript
      description: >-
        A repeat is harmless. Refused with `audioIncomplete` while the server has fewer than `totalBytes`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordingStop' }
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/recording/import:
    post:
      operationId: importRecording
      summary: Transcribe an uploaded audio file
      description: >-
        Creates the note if it does not exist. A repeat is harmless. Refusals: `audioTooLarge` (over 2 GiB), and
        those of `startRecording`. A file that cannot be decoded ends with `audioStatus` `unsupported`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteSourceFile' }
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/recording/retry:
    post:
      operationId: retryRecording
      summary: Retry a recording's failed transcription or storage
      description: >-
        Corrected segments keep their text. Refused with `audioMissing` if the audio file left the drive.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/transcript:
    get:
      operationId: getTranscript
      summary: Get a recording's transcript, which a client polls while it records
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - name: fromMs
          in: query
          description: Leaves out the segments that end before this time.
          schema: { type: integer, minimum: 0, maximum: 14400000, default: 0 }
      responses:
        '200':
          description: The transcript so far.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transcript' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/speakers/{speaker}:
    put:
      operationId: renameSpeaker
      summary: Name a speaker, also during the recording
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: speaker, in: path, required: true, schema: { $ref: '#/components/schemas/SpeakerId' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpeakerRename' }
      responses:
        '204': { description: The speaker has the name. }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/speakers/{speaker}/merge:
    post:
      operationId: mergeSpeaker
      summary: Give all of a speaker's segments to another speaker
      description: >-
        Refused with `transcriptNotReady` until the recording's `status` is `ready`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: speaker, in: path, required: true, schema: { $ref: '#/components/schemas/SpeakerId' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpeakerMerge' }
      responses:
        '204': { description: The speakers are one. }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/segments/{startMs}:
    patch:
      operationId: correctSegment
      summary: Correct a segment's text or speaker
      description: >-
        Refused with `transcriptNotReady` until the recording's `status` is `ready`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: startMs, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 14400000 } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SegmentCorrection' }
      responses:
        '204': { description: The segment is corrected. }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}/minutes:
    post:
      operationId: requestMinutes
      summary: Send the transcript to the AI for minutes
      description: >-
        For members of the AI beta; others get `aiBetaRequired`. The result arrives as the note's `summary`.
      tags: [notes]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    Note:
      type: object
      required: [id, title, body, revision, speakers, segments, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, description: May be empty. }
        body: { type: string, description: Plain text. }
        revision: { type: integer, description: Counts the changes of title and body. }
        conflictOfId: { type: string, format: uuid, description: The note whose concurrent edit this one keeps. }
        recording: { $ref: '#/components/schemas/Recording' }
        audioFileId: { type: string, format: uuid, description: The audio in the drive. }
        speakers: { type: array, items: { $ref: '#/components/schemas/Speaker' } }
        segments: { type: array, items: { $ref: '#/components/schemas/Segment' } }
        summary: { type: string, description: The AI minutes. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    NoteListItem:
      type: object
      required: [id, title, snippet, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        snippet: { type: string, description: 'One line of the body or transcript; in a search, around the match.' }
        conflictOfId: { type: string, format: uuid }
        recording: { $ref: '#/components/schemas/Recording' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    NotePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoteListItem' } }
        nextCursor: { type: string }
    NoteEdit:
      type: object
      required: [title, body, baseRevision, editorId]
      properties:
        title: { type: string, maxLength: 200 }
        body: { type: string, maxLength: 200000 }
        baseRevision:
          type: integer
          minimum: 0
          description: The `revision` of the text that this edit started from, or 0 for a new note.
        editorId:
          type: string
          format: uuid
          description: >-
            Identifies the installation. Its consecutive saves never conflict with each other, so queued saves
            may all carry the same `baseRevision`.
    SavedNote:
      type: object
      required: [id, revision, updatedAt]
      properties:
        id: { type: string, format: uuid, description: Differs from the request's ID after a conflict. }
        revision: { type: integer }
        updatedAt: { type: string, format: date-time }
    NoteSourceFile:
      type: object
      required: [fileId]
      properties:
        fileId: { type: string, format: uuid, description: 'A drive file, or a temporary upload, which is then deleted.' }
        title: { type: string, maxLength: 200, description: The title of the note if this call creates it. }
    RecordingStart:
      type: object
      properties:
        title: { type: string, maxLength: 200, description: The title of the note if this call creates it. }
    RecordingStop:
      type: object
      required: [totalBytes, generateMinutes]
      properties:
        totalBytes: { type: integer, format: int64, minimum: 0, description: The size of the client's PCM file. }
        generateMinutes: { type: boolean, description: Sends the transcript to the AI. Ignored outside the beta. }
    RecordingStatus:
      type: string
      description: '`ready` means that the segments are final. The audio file and the minutes follow.'
      enum: [recording, processing, ready]
    RecordingAudioStatus:
      type: string
      description: >-
        `storageFull` keeps the audio on the server, and `importUnavailable` keeps the imported file, until
        `retryRecording`. `unsupported` is an imported file without decodable audio.
      enum: [pending, stored, empty, storageFull, importUnavailable, unsupported]
    MinutesStatus:
      type: string
      enum: [none, pending, ready, failed]
    Recording:
      type: object
      required: [status, receivedBytes, durationMs, limitReached, transcriptionFailed, audioStatus, minutesStatus]
      properties:
        status: { $ref: '#/components/schemas/RecordingStatus' }
        receivedBytes: { type: integer, format: int64 }
        durationMs: { type: integer }
        limitReached: { type: boolean, description: The audio was cut at 4 hours. }
        transcriptionFailed:
          type: boolean
          description: The speech engine is missing or down. Segments still have speakers and times.
        audioStatus: { $ref: '#/components/schemas/RecordingAudioStatus' }
        minutesStatus: { $ref: '#/components/schemas/MinutesStatus' }
    Transcript:
      type: object
      required: [recording, speakers, segments, pendingText]
      properties:
        recording: { $ref: '#/components/schemas/Recording' }
        speakers: { type: array, items: { $ref: '#/components/schemas/Speaker' } }
        segments: { type: array, items: { $ref: '#/components/schemas/Segment' } }
        pendingText: { type: string, description: The engine's guess at the unfinished utterance. }
    SpeakerId:
      type: string
      pattern: '^[1-9][0-9]{0,3}$'
    Speaker:
      type: object
      required: [id, number, name]
      properties:
        id: { $ref: '#/components/schemas/SpeakerId' }
        number: { type: integer, description: The N of the label "Speaker N". }
        name: { type: string, description: Empty until the user names the speaker. }
    Segment:
      type: object
      required: [speaker, startMs, endMs, text]
      properties:
        speaker: { $ref: '#/components/schemas/SpeakerId' }
        startMs: { type: integer, description: Unique within the note. }
        endMs: { type: integer }
        text: { type: string, description: Empty while or if the speech is not transcribed. }
    SpeakerRename:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 50, description: An empty name restores the numbered label. }
    SpeakerMerge:
      type: object
      required: [into]
      properties:
        into: { $ref: '#/components/schemas/SpeakerId' }
    SegmentCorrection:
      type: object
      description: A `speaker` that no segment has yet adds a speaker.
      properties:
        text: { type: string, maxLength: 5000 }
        speaker: { $ref: '#/components/schemas/SpeakerId' }
