openapi: 3.1.0
info:
  title: Stepwright API
  version: 1.0.0
  description: |
    A resource is returned bare; a list is `{items, nextCursor}`. Every error is an `Error`.
    401 means only that the session token is missing or invalid, and 403 is never sent.
    Another workspace's resource, and a revoked or expired invite, upload token or media URL, is 404.
    A member whose role does not allow an operation gets 404 `role_required`.
    An attempt's `summary` is in the language of `Accept-Language`: English, French or Spanish.
    JSON bodies are limited to 1 MB. Text with NUL or a lone surrogate is refused with 400.
    Media URLs are signed, support Range, and are valid for 6 to 12 hours; fetch the resource again for new ones.
    Their path is stable, so it can serve as a cache key. docs/api.md lists the rate limits.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: {type: object, required: [status], properties: {status: {const: ok}}}
        default: {$ref: '#/components/responses/Error'}

  /auth/link:
    post:
      operationId: requestSignInLink
      summary: Mails a link and an 8-digit code, valid once for 15 minutes. Also starts sign-up and password reset.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: {$ref: '#/components/schemas/EmailInput'}
                language: {$ref: '#/components/schemas/Language'}
                isPasswordReset: {type: boolean, description: Returned with the session that this mail starts.}
      responses:
        '202': {description: The mail was sent.}
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Exchanges a code or link token for a session, creating the account if needed.
      description: 400 `invalid_code`, or `code_attempts_exhausted` from the fifth wrong code until a new mail is sent.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  additionalProperties: false
                  required: [email, code]
                  properties:
                    email: {$ref: '#/components/schemas/EmailInput'}
                    code: {type: string, maxLength: 32, description: Spaces and hyphens are ignored.}
                - type: object
                  additionalProperties: false
                  required: [linkToken]
                  properties:
                    linkToken: {type: string, maxLength: 128}
      responses:
        '200': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: signIn
      summary: 400 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: {$ref: '#/components/schemas/EmailInput'}
                password: {type: string, maxLength: 200}
      responses:
        '200': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      responses:
        '204': {description: The session token is revoked.}
        default: {$ref: '#/components/responses/Error'}

  /me:
    get:
      operationId: getCurrentUser
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateCurrentUser
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                displayName: {$ref: '#/components/schemas/PersonName'}
                language: {$ref: '#/components/schemas/Language'}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account, and each workspace whose only member it is. 409 `last_admin`. Attempts made as a trainee stay with their manager.
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: setPassword
      summary: Sets, changes or resets the password, and revokes the other sessions.
      description: |
        `currentPassword` may be omitted when the account has no password, or when this session came from
        `/auth/verify` less than 15 minutes ago. Otherwise 400 `current_password_required` or `invalid_credentials`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [password]
              properties:
                password: {type: string, minLength: 8, maxLength: 200}
                currentPassword: {type: string, maxLength: 200}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/invitations:
    get:
      operationId: listOwnInvitations
      summary: The unexpired invitations to the user's address, newest first.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Invitation'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /me/invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: declineInvitation
      summary: Deletes an invitation to the user.
      responses:
        '204': {description: Declined.}
        default: {$ref: '#/components/responses/Error'}
  /me/invitations/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptInvitation
      summary: Makes the user a member.
      responses:
        '200': {$ref: '#/components/responses/Workspace'}
        default: {$ref: '#/components/responses/Error'}

  /workspaces:
    get:
      operationId: listWorkspaces
      summary: The user's workspaces, the default one first.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Workspace'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateWorkspace
      summary: Needs `manageWorkspace`. `glossary` replaces the whole list.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: {type: string, minLength: 1, maxLength: 80, pattern: '\S'}
                requiresSecondApprover: {type: boolean}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
                glossary:
                  {type: array, maxItems: 200, items: {type: string, minLength: 1, maxLength: 60, pattern: '\S'}}
      responses:
        '200': {$ref: '#/components/responses/Workspace'}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMembers
      summary: Oldest first.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Member'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: userId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    patch:
      operationId: updateMember
      summary: Needs `manageMembers`. 409 `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [role]
              properties:
                role: {$ref: '#/components/schemas/Role'}
      responses:
        '200': {$ref: '#/components/responses/Member'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeMember
      summary: Needs `manageMembers`, except to leave. 409 `last_admin`. A workspace is deleted with its last member.
      responses:
        '204': {description: Removed.}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listInvitations
      summary: Needs `manageMembers`. Unexpired ones, newest first.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Invitation'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInvitation
      summary: Needs `manageMembers`. Mails an invitation, valid for 14 days; a repeated call renews it. 409 `already_member` or `inviting_closed`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, role]
              properties:
                email: {$ref: '#/components/schemas/EmailInput'}
                role: {$ref: '#/components/schemas/Role'}
      responses:
        '201': {$ref: '#/components/responses/Invitation'}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/invitations/{invitationId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: invitationId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    delete:
      operationId: revokeInvitation
      summary: Needs `manageMembers`.
      responses:
        '204': {description: Revoked.}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/glossary-suggestions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listGlossarySuggestions
      summary: Needs `manageWorkspace`. Up to 20 words that authors corrected and the glossary lacks, most frequent first.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/GlossarySuggestion'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /workspaces/{id}/glossary-suggestions/{suggestionId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: suggestionId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    delete:
      operationId: dismissGlossarySuggestion
      summary: Needs `manageWorkspace`.
      responses:
        '204': {description: The term is not suggested again.}
        default: {$ref: '#/components/responses/Error'}

  /plan/receipt:
    post:
      operationId: submitReceipt
      summary: 400 `invalid_receipt`, `purchase_pending` or `purchase_revoked`; 409 `purchase_in_use`; 503 `store_unavailable`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Receipt'}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /plan/apple-notifications:
    post:
      operationId: receiveAppleNotification
      summary: App Store Server Notifications V2.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: {type: string, maxLength: 65536}
      responses:
        '204': {description: Acknowledged.}
        default: {$ref: '#/components/responses/Error'}

  /sops:
    get:
      operationId: listSops
      summary: The workspace's SOPs, newest first.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - name: q
          in: query
          allowReserved: true
          allowEmptyValue: true
          description: Word prefixes to find in numbers, titles, steps and tools. Case, accents and plurals are ignored.
          schema: {type: string, maxLength: 200}
        - name: publishingState
          in: query
          description: '`published` is every SOP with a `publishedRevision`. When omitted, all but the archived ones.'
          schema: {$ref: '#/components/schemas/PublishingState'}
        - name: tagId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/SopSummary'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSop
      summary: Idempotent by `id`. 402 `sop_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, title]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                title: {$ref: '#/components/schemas/SopTitle'}
                description: {$ref: '#/components/schemas/SopDescription'}
                markerSecs: {$ref: '#/components/schemas/MarkerSecs'}
                outline: {$ref: '#/components/schemas/OutlineText'}
      responses:
        '201': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSop
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSop
      summary: Saves a revision with the same steps. 409 `stale_revision` when `baseRevision` is not current.
      description: |
        Before the first revision, `purpose` and `tools` cannot change (409 `sop_not_ready`).
        `documentNumber` (409 `document_number_in_use`), `nextReviewOn` and `validityMonths` make no revision.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                baseRevision: {$ref: '#/components/schemas/RevisionNumber'}
                title: {$ref: '#/components/schemas/SopTitle'}
                description: {$ref: '#/components/schemas/SopDescription'}
                purpose: {$ref: '#/components/schemas/SopPurpose'}
                tools: {$ref: '#/components/schemas/SopTools'}
                documentNumber: {type: string, minLength: 1, maxLength: 40, pattern: '\S'}
                nextReviewOn: {$ref: '#/components/schemas/NullableDate'}
                validityMonths: {type: [integer, 'null'], minimum: 1, maximum: 120}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSop
      summary: Deletes the SOP with its revisions, assessments, attempts, uploads and files. See `canDelete`.
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/steps:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveSopSteps
      summary: Saves one revision. 409 `stale_revision` (with `revision`), `sop_processing` or `sop_not_ready`.
      description: Omitted SOP fields keep their value. A failed SOP that has a video becomes `ready`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [baseRevision, steps]
              properties:
                baseRevision: {$ref: '#/components/schemas/RevisionNumber'}
                title: {$ref: '#/components/schemas/SopTitle'}
                description: {$ref: '#/components/schemas/SopDescription'}
                purpose: {$ref: '#/components/schemas/SopPurpose'}
                tools: {$ref: '#/components/schemas/SopTools'}
                steps: {type: array, minItems: 1, maxItems: 60, items: {$ref: '#/components/schemas/StepInput'}}
                transcript:
                  type: array
                  maxItems: 2000
                  description: One item for each caption of the SOP's `transcript`, in the same order.
                  items: {$ref: '#/components/schemas/TranscriptCaptionInput'}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/frames:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listSopFrames
      summary: The frames, about 3 s apart, that a step's `imageSec` can select. Never paged.
      responses:
        '200':
          description: All frames, in time order.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Frame'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/review:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: reviewSop
      summary: Publishes the latest revision and clears its steps' `needsReview`. 409 `second_approver_required`.
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Publication'}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/submit:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: submitSop
      summary: Sends the latest revision for approval, and mails the other members. Does nothing unless it is a draft.
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Publication'}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/return:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: returnSop
      summary: Makes the waiting revision a draft again, and mails its author. 409 `sop_not_waiting`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [comment]
              properties:
                baseRevision: {$ref: '#/components/schemas/RevisionNumber'}
                comment: {type: string, minLength: 1, maxLength: 1000, pattern: '\S'}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: archiveSop
      summary: Needs `archiveSops`. Revokes the link and the invites. Changes and new links then get 409 `sop_archived`.
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unarchiveSop
      summary: Needs `archiveSops`. The revoked link and invites stay revoked.
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/regenerate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: regenerateSop
      summary: Regenerates the steps, or retries a failed SOP. 409 `video_missing` when the video must be uploaded again.
      responses:
        '202': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /outlines/preview:
    post:
      operationId: previewOutline
      summary: The steps that an outline gives. Stores nothing.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [outline]
              properties:
                outline: {$ref: '#/components/schemas/OutlineText'}
      responses:
        '200':
          description: The parsed outline.
          content: {application/json: {schema: {$ref: '#/components/schemas/Outline'}}}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/outline:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: applyOutline
      summary: Starts the job that saves the outline's steps, each with its clip, as a revision.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [outline]
              properties:
                baseRevision: {type: integer, minimum: 0}
                outline: {$ref: '#/components/schemas/OutlineText'}
      responses:
        '202': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/replacements:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReplacement
      summary: Creates the upload of a new video for an SOP that has steps. Idempotent by `id`.
      description: |
        The last byte starts the job that aligns the steps to the new video and saves them as a revision.
        When the video cannot be stored, the upload is `rejected` and the SOP is `ready` as before.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, sizeBytes]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                sizeBytes: {type: integer, minimum: 1}
                markerSecs: {$ref: '#/components/schemas/MarkerSecs'}
      responses:
        '201': {$ref: '#/components/responses/Upload'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/revisions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listSopRevisions
      summary: Newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/RevisionSummary'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/revisions/{revision}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/Revision'
    get:
      operationId: getSopRevision
      responses:
        '200':
          description: The revision. Step ids are stable, so two revisions can be compared by id.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Revision'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/revisions/{revision}/restore:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/Revision'
    post:
      operationId: restoreSopRevision
      summary: Copies the revision to a new, unreviewed one.
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RevisionPrecondition'}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/share:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: shareSop
      summary: Returns the link, creating it if there is none. 409 `sop_not_ready` before the first revision.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: stopSharingSop
      responses:
        '204': {description: The link and its media URLs are revoked.}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/share/rotate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateSopLink
      summary: Revokes the link and creates a new one.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/tags:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setSopTags
      summary: Replaces the SOP's tags, creating the new ones. Makes no revision.
      description: >-
        Names that differ only in case, accents or spacing are one tag. Tags with no SOP and no link are deleted.
        409 `tag_limit_reached` above 200 tags in a workspace, and `tag_full` above 500 SOPs with one tag.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [names]
              properties:
                names: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/TagName'}}
      responses:
        '200': {$ref: '#/components/responses/Sop'}
        default: {$ref: '#/components/responses/Error'}

  /tags:
    get:
      operationId: listTags
      summary: All of the workspace's tags, in name order.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Tag'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /tags/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: renameTag
      summary: Keeps the link. 409 `tag_name_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/TagName'}
      responses:
        '200':
          description: The tag.
          content: {application/json: {schema: {$ref: '#/components/schemas/Tag'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteTag
      responses:
        '204': {description: The tag and its link are gone. Its SOPs stay.}
        default: {$ref: '#/components/responses/Error'}
  /tags/{id}/share:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: shareTag
      summary: Returns the link to the tag's published SOPs, creating it if there is none.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: stopSharingTag
      responses:
        '204': {description: 'The link, its SOP pages, labels and media URLs are revoked.'}
        default: {$ref: '#/components/responses/Error'}
  /tags/{id}/share/rotate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateTagLink
      summary: Revokes the link and creates a new one.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}

  /uploads:
    post:
      operationId: createUpload
      summary: Idempotent by `id`. 413 `video_too_large` above 524,288,000 bytes; 429 `too_many_uploads` above 20 open ones.
      description: |
        Use the session token for an SOP and the attempt's `uploadToken` for an attempt.
        A new `id` replaces the parent's unfinished or rejected upload, which is how a refused recording is retried.
        409 `video_exists` when the parent's video has been received in full.
        An upload that receives nothing for 7 days is deleted; after its 404, create it again.
      security: [{sessionToken: []}, {uploadToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, kind, parentId, sizeBytes]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                kind: {type: string, enum: [sop, attempt]}
                parentId: {$ref: '#/components/schemas/Id'}
                sizeBytes: {type: integer, minimum: 1}
      responses:
        '201': {$ref: '#/components/responses/Upload'}
        default: {$ref: '#/components/responses/Error'}
  /uploads/discard:
    post:
      operationId: discardUpload
      summary: Undoes an unfinished upload. 409 `video_exists` when it is too late, and nothing changes.
      description: |
        An SOP is deleted unless it has a stored video or steps.
        An attempt fails with `upload_expired` unless its video has been received in full.
      security: [{sessionToken: []}, {uploadToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [kind, parentId]
              properties:
                kind: {type: string, enum: [sop, attempt]}
                parentId: {$ref: '#/components/schemas/Id'}
      responses:
        '204': {description: Discarded.}
        default: {$ref: '#/components/responses/Error'}
  /uploads/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getUpload
      security: [{sessionToken: []}, {uploadToken: []}]
      responses:
        '200': {$ref: '#/components/responses/Upload'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteUpload
      summary: Deletes an unfinished upload, such as a replacement, and keeps its parent. 409 `video_exists` after its last byte.
      security: [{sessionToken: []}, {uploadToken: []}]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: appendUploadChunk
      summary: Appends a chunk. 409 `offset_mismatch` with `offset`; 413 `chunk_too_large` past `sizeBytes`.
      description: |
        A chunk may be the whole remainder of the file; an upload has at most 10,000. The last byte enqueues the job.
        What arrived of a broken request is kept, so read the stored offset before continuing.
      security: [{sessionToken: []}, {uploadToken: []}]
      parameters:
        - {name: Upload-Offset, in: header, required: true, schema: {type: integer, minimum: 0}}
        - name: skipStored
          in: query
          description: Accepts an `Upload-Offset` below the stored offset, and skips the bytes that are already stored.
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '200': {$ref: '#/components/responses/Upload'}
        default: {$ref: '#/components/responses/Error'}

  /assessments:
    get:
      operationId: listAssessments
      summary: Ordered by SOP (newest first), then newest first, so the items of one SOP are adjacent.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - {name: toReview, in: query, description: Only those with an attempt to review., schema: {type: boolean}}
        - {name: sopId, in: query, schema: {$ref: '#/components/schemas/Id'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, groups, toReviewCount]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/AssessmentSummary'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
                  groups:
                    type: array
                    description: One for each SOP on this page, in order.
                    items: {$ref: '#/components/schemas/AssessmentGroup'}
                  toReviewCount:
                    {type: integer, description: 'Assessments of the workspace with an attempt to review, up to 100.'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAssessment
      summary: Idempotent by `id`, when given. 402 `pro_plan_required`; 409 `sop_not_ready`.
      description: |
        Takes `traineeId` or `traineeName`. A name finds the one active trainee who has it, ignoring case and accents, or
        creates one; 409 `trainee_name_ambiguous` when several have it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sopId]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                sopId: {$ref: '#/components/schemas/Id'}
                traineeId: {$ref: '#/components/schemas/Id'}
                traineeName: {$ref: '#/components/schemas/PersonName'}
                method: {$ref: '#/components/schemas/Method'}
                dueOn: {$ref: '#/components/schemas/NullableDate'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
                passMark: {$ref: '#/components/schemas/PassMark'}
      responses:
        '201': {$ref: '#/components/responses/Assessment'}
        default: {$ref: '#/components/responses/Error'}
  /assessment-batches:
    post:
      operationId: createAssessments
      summary: Creates one assessment for each trainee, all or none. Idempotent by each `id`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sopId, trainees]
              properties:
                sopId: {$ref: '#/components/schemas/Id'}
                passMark: {$ref: '#/components/schemas/PassMark'}
                trainees:
                  type: array
                  minItems: 1
                  maxItems: 100
                  items:
                    type: object
                    additionalProperties: false
                    properties:
                      id: {$ref: '#/components/schemas/Id'}
                      traineeId: {$ref: '#/components/schemas/Id'}
                      traineeName: {$ref: '#/components/schemas/PersonName'}
      responses:
        '201':
          description: The assessments, in the order of `trainees`.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Assessment'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /assessments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAssessment
      responses:
        '200': {$ref: '#/components/responses/Assessment'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAssessment
      summary: Moves it to another trainee, which replaces its invite link, or sets its due date. 400 `due_date_passed`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                traineeId: {$ref: '#/components/schemas/Id'}
                dueOn: {$ref: '#/components/schemas/NullableDate'}
      responses:
        '200': {$ref: '#/components/responses/Assessment'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAssessment
      responses:
        '204': {description: Deleted with its attempts and their files.}
        default: {$ref: '#/components/responses/Error'}
  /assessments/{id}/checklist:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getChecklist
      summary: The steps for an observation.
      responses:
        '200':
          description: The revision that the invite shows.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [revision, title, passMark, traineeName, steps]
                properties:
                  revision: {type: integer}
                  title: {type: string}
                  passMark: {type: integer}
                  traineeName: {type: string}
                  steps: {type: array, items: {$ref: '#/components/schemas/Step'}}
        default: {$ref: '#/components/responses/Error'}
  /assessments/{id}/observations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: recordObservation
      summary: One verdict for each step makes a confirmed attempt. Idempotent by `id`. 402; 409 `wrong_method`, `trainee_inactive`, `sop_archived`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, revision, verdicts]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                revision: {$ref: '#/components/schemas/RevisionNumber'}
                verdicts: {$ref: '#/components/schemas/VerdictInputs'}
                managerNote: {type: [string, 'null'], maxLength: 2000}
      responses:
        '201': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
  /assessments/{id}/invite:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: renewInvite
      summary: Revokes the invite, if any, and creates a new one.
      responses:
        '200': {$ref: '#/components/responses/Assessment'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokeInvite
      responses:
        '204': {description: 'The invite, its upload tokens and its media URLs are revoked.'}
        default: {$ref: '#/components/responses/Error'}
  /trainees:
    get:
      operationId: listTrainees
      summary: In name order.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - $ref: '#/components/parameters/TraineeSearch'
        - $ref: '#/components/parameters/GroupId'
        - {name: isActive, in: query, schema: {type: boolean, default: true}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Trainee'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTrainee
      summary: Idempotent by `id`, when given. 402; 400 `invalid_email`; 409 `external_id_in_use`, `trainee_limit_reached`, `group_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                name: {$ref: '#/components/schemas/PersonName'}
                externalId: {$ref: '#/components/schemas/ExternalId'}
                email: {$ref: '#/components/schemas/OptionalEmail'}
                language: {$ref: '#/components/schemas/TraineeLanguage'}
                groups: {$ref: '#/components/schemas/GroupNames'}
      responses:
        '201': {$ref: '#/components/responses/Trainee'}
        default: {$ref: '#/components/responses/Error'}
  /trainees/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTrainee
      responses:
        '200': {$ref: '#/components/responses/Trainee'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateTrainee
      summary: Deactivating ends the personal link and the invites; reactivating makes new ones. `groups` replaces the list.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: {$ref: '#/components/schemas/PersonName'}
                externalId: {$ref: '#/components/schemas/ExternalId'}
                email: {$ref: '#/components/schemas/OptionalEmail'}
                language: {$ref: '#/components/schemas/TraineeLanguage'}
                groups: {$ref: '#/components/schemas/GroupNames'}
                isActive: {type: boolean}
      responses:
        '200': {$ref: '#/components/responses/Trainee'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: eraseTrainee
      responses:
        '204': {description: Deleted with their results and videos.}
        default: {$ref: '#/components/responses/Error'}
  /trainees/{id}/merge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: mergeTrainees
      summary: Moves the assessments and groups of `sourceId` to this trainee, and deletes `sourceId`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sourceId]
              properties:
                sourceId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Trainee'}
        default: {$ref: '#/components/responses/Error'}
  /trainees/{id}/link:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: replacePersonalLink
      summary: Also replaces the invite links that the personal page shows. 409 `trainee_inactive`.
      responses:
        '200': {$ref: '#/components/responses/Trainee'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokePersonalLink
      responses:
        '204': {description: The link is revoked and the invite links are replaced.}
        default: {$ref: '#/components/responses/Error'}
  /trainees/{id}/qualifications:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listQualifications
      summary: One for each assigned SOP, by title. Never paged.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Qualification'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /trainees/{id}/records:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listTrainingRecords
      summary: Confirmed results and acknowledgements, newest first. Never paged.
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/TrainingRecord'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /link-mails:
    post:
      operationId: mailPersonalLinks
      summary: Skips people without an address or link, and those mailed in the last 10 minutes. 402; 400 `too_many_trainees` above 500.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                traineeIds: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/Id'}}
                groupId: {$ref: '#/components/schemas/Id'}
      responses:
        '202':
          description: The mails are queued.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [sentCount, skippedCount]
                properties:
                  sentCount: {type: integer}
                  skippedCount: {type: integer}
        default: {$ref: '#/components/responses/Error'}
  /printouts:
    post:
      operationId: createPrintout
      summary: A link, valid for 15 minutes, to a trainee's record or to a sheet of QR cards, in the language of Accept-Language.
      description: A record needs `traineeId`. Cards are for a trainee, a group or everyone; 400 `too_many_trainees` above 500.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [type]
              properties:
                type: {type: string, enum: [record, cards]}
                traineeId: {$ref: '#/components/schemas/Id'}
                groupId: {$ref: '#/components/schemas/Id'}
      responses:
        '201':
          description: The link.
          content: {application/json: {schema: {$ref: '#/components/schemas/Printout'}}}
        default: {$ref: '#/components/responses/Error'}
  /trainee-imports/preview:
    post:
      operationId: previewTraineeImport
      summary: Reads a CSV file or pasted list of any Content-Type, up to 1 MB and 5,000 people. Stores nothing.
      description: 402; 400 `import_empty`, `import_unreadable`, `import_name_column_missing`, `import_too_large`.
      requestBody:
        content:
          application/octet-stream: {}
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      responses:
        '200':
          description: The people in the list.
          content: {application/json: {schema: {$ref: '#/components/schemas/TraineeImportPreview'}}}
        default: {$ref: '#/components/responses/Error'}
  /trainee-imports:
    post:
      operationId: importTrainees
      summary: All or none. Creates nobody who is on the roster. 409 `trainee_name_ambiguous`, or an error of `createTrainee`, with the `index` of the item.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [items]
              properties:
                items:
                  {type: array, minItems: 1, maxItems: 5000, items: {$ref: '#/components/schemas/TraineeImportItem'}}
                groups: {$ref: '#/components/schemas/GroupNames'}
                language: {$ref: '#/components/schemas/TraineeLanguage'}
      responses:
        '200':
          description: What was imported.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [createdCount, existingCount, traineeIds]
                properties:
                  createdCount: {type: integer}
                  existingCount: {type: integer}
                  traineeIds: {type: array, description: In the order of `items`., items: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /trainee-groups:
    get:
      operationId: listTraineeGroups
      summary: In name order. Never paged.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      responses:
        '200':
          description: All of them.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/TraineeGroup'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTraineeGroup
      summary: Returns the group of that name if there is one. 402; 409 `group_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/GroupName'}
      responses:
        '201': {$ref: '#/components/responses/TraineeGroup'}
        default: {$ref: '#/components/responses/Error'}
  /trainee-groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateTraineeGroup
      summary: Joining gives the group's assignments, and leaving keeps them. 409 `group_name_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: {$ref: '#/components/schemas/GroupName'}
                addTraineeIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
                removeTraineeIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
      responses:
        '200': {$ref: '#/components/responses/TraineeGroup'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteTraineeGroup
      responses:
        '204': {description: Its people and their assessments stay.}
        default: {$ref: '#/components/responses/Error'}
  /trainee-groups/{id}/assignments/{sopId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - {name: sopId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    delete:
      operationId: deleteGroupAssignment
      responses:
        '204': {description: People who join no longer get the SOP.}
        default: {$ref: '#/components/responses/Error'}
  /assignments:
    post:
      operationId: createAssignments
      summary: Assigns each SOP to each person, all or none. Safe to repeat.
      description: |
        A workspace without a time zone adopts `timeZone`. 402; 400 `due_date_passed`, and `too_many_assignments` above
        20,000; 409 `sop_not_ready`, `sop_archived`, `trainee_inactive`.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sopIds]
              properties:
                sopIds: {type: array, minItems: 1, maxItems: 50, items: {$ref: '#/components/schemas/Id'}}
                traineeIds: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Id'}}
                groupIds: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/Id'}}
                method: {$ref: '#/components/schemas/Method'}
                dueOn: {$ref: '#/components/schemas/NullableDate'}
                passMark: {$ref: '#/components/schemas/PassMark'}
                timeZone: {$ref: '#/components/schemas/TimeZone'}
      responses:
        '200':
          description: What was assigned.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [createdCount, updatedCount, skippedCount, traineeCount]
                properties:
                  createdCount: {type: integer}
                  updatedCount:
                    {type: integer, description: Already open with this method and pass mark. They get `dueOn`.}
                  skippedCount: {type: integer, description: Already qualified.}
                  traineeCount: {type: integer}
        default: {$ref: '#/components/responses/Error'}
  /reports/attention:
    get:
      operationId: listAttention
      summary: Those who have waited longest come first. Without `reason`, the first reason that has any.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - {name: reason, in: query, schema: {type: string, enum: [to_review, overdue, retraining]}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: {application/json: {schema: {$ref: '#/components/schemas/AttentionList'}}}
        default: {$ref: '#/components/responses/Error'}
  /reports/training-matrix:
    get:
      operationId: getTrainingMatrix
      summary: Active trainees by name and assigned SOPs by age, paged apart. A filter keeps the rows and columns that match.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - $ref: '#/components/parameters/TraineeSearch'
        - $ref: '#/components/parameters/GroupId'
        - name: status
          in: query
          schema:
            type: string
            enum: [not_started, to_review, qualified, not_qualified, retraining_required, expired, overdue]
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {name: sopCursor, in: query, schema: {type: string, maxLength: 1000}}
        - {name: sopLimit, in: query, schema: {type: integer, minimum: 1, maximum: 50, default: 20}}
      responses:
        '200':
          description: One page.
          content: {application/json: {schema: {$ref: '#/components/schemas/TrainingMatrix'}}}
        default: {$ref: '#/components/responses/Error'}
  /reports/training-totals:
    get:
      operationId: getTrainingTotals
      summary: The totals of the whole matrix.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
        - $ref: '#/components/parameters/GroupId'
      responses:
        '200':
          description: The totals.
          content: {application/json: {schema: {$ref: '#/components/schemas/TrainingTotals'}}}
        default: {$ref: '#/components/responses/Error'}
  /sops/{id}/missed-steps:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMissedSteps
      summary: The steps of the shown revision, most missed first.
      responses:
        '200':
          description: Counts over all scored attempts.
          content: {application/json: {schema: {$ref: '#/components/schemas/MissedSteps'}}}
        default: {$ref: '#/components/responses/Error'}
  /reports/results.csv:
    get:
      operationId: exportResults
      summary: One row for each attempt, and one for each assessment without an attempt. UTF-8 with BOM.
      parameters:
        - $ref: '#/components/parameters/WorkspaceId'
      responses:
        '200':
          description: The export.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}

  /invites/{token}:
    parameters:
      - {name: token, in: path, required: true, schema: {type: string}}
    get:
      operationId: getInvite
      summary: What the trainee sees, signed in or not. Poll it for status and feedback.
      security: []
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{token}/acknowledge:
    parameters:
      - {name: token, in: path, required: true, schema: {type: string}}
    post:
      operationId: acknowledgeInvite
      summary: Completes a `read` assessment. 402; 409 `wrong_method`, or `stale_revision` unless the invite shows `revision`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [revision]
              properties:
                revision: {$ref: '#/components/schemas/RevisionNumber'}
      responses:
        '200':
          description: The invite.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invite'}}}
        default: {$ref: '#/components/responses/Error'}

  /attempts:
    get:
      operationId: listOwnAttempts
      summary: The attempts that the user recorded as a trainee, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/OwnAttempt'}}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAttempt
      summary: Idempotent by `id`. 402 `pro_plan_required` (the workspace's plan); 409 `attempt_limit_reached`.
      description: |
        The session token is optional; with it, the attempt is listed among the user's own.
        Until the video has been received, a repeated call replaces `revision` and `markerSecs`.
      security: [{}, {sessionToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, inviteToken, revision]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                inviteToken: {type: string, maxLength: 128}
                revision: {$ref: '#/components/schemas/RevisionNumber'}
                markerSecs: {$ref: '#/components/schemas/MarkerSecs'}
      responses:
        '201':
          description: The attempt, and the bearer token for its upload.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/AttemptSummary'
                  - type: object
                    required: [uploadToken]
                    properties: {uploadToken: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAttempt
      summary: For a member with `manageTraining`, and for the signed-in trainee who recorded it.
      responses:
        '200': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAttempt
      summary: Sets the note or changes some verdicts; score and summary follow. 409 `attempt_not_scored` for verdicts.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                managerNote: {type: [string, 'null'], maxLength: 2000}
                verdicts: {$ref: '#/components/schemas/VerdictInputs'}
      responses:
        '200': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAttempt
      responses:
        '204': {description: Deleted with its files.}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/confirm:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: confirmAttempt
      summary: Records the manager's review. 409 `attempt_not_scored`, or `verdicts_need_review` while `outcome` is `needs_review`.
      responses:
        '200': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: reopenAttempt
      summary: Withdraws the confirmation, if there is one. 409 `attempt_not_scored`.
      responses:
        '200': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/manual-score:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: scoreAttemptManually
      summary: Scores and confirms a failed attempt, given one verdict for each step. 409 `attempt_not_failed` or `video_missing`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [verdicts]
              properties:
                verdicts: {$ref: '#/components/schemas/VerdictInputs'}
      responses:
        '200': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: retryAttempt
      summary: Runs the analysis of a failed attempt again. 409 `attempt_not_failed` or `video_missing`.
      responses:
        '202': {$ref: '#/components/responses/Attempt'}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/share:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: shareAttempt
      summary: Returns the result link, creating it if there is none. 409 `attempt_not_scored`.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                includeMedia:
                  type: boolean
                  description: Whether the link shows both videos and their frames. A new link starts with false.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: stopSharingAttempt
      responses:
        '204': {description: The link and its media URLs are revoked.}
        default: {$ref: '#/components/responses/Error'}
  /attempts/{id}/share/rotate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateAttemptLink
      summary: Revokes the result link and creates a new one with the same `includeMedia`.
      responses:
        '200': {$ref: '#/components/responses/Link'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    sessionToken: {type: http, scheme: bearer, description: Expires after 30 days without use.}
    uploadToken: {type: http, scheme: bearer, description: Authorizes one attempt's upload while its invite is valid.}

  parameters:
    Id: {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    Revision: {name: revision, in: path, required: true, schema: {$ref: '#/components/schemas/RevisionNumber'}}
    WorkspaceId:
      name: Workspace-Id
      in: header
      description: The user's default workspace when omitted. 404 `not_a_member` when the user is not in it.
      schema: {$ref: '#/components/schemas/Id'}
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: {type: string, maxLength: 1000}
    GroupId: {name: groupId, in: query, schema: {$ref: '#/components/schemas/Id'}}
    TraineeSearch:
      name: q
      in: query
      allowReserved: true
      allowEmptyValue: true
      description: Words of a name, external id or address. Case and accents are ignored.
      schema: {type: string, maxLength: 80}
    Limit: {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 100, default: 20}}

  responses:
    Error:
      description: An error. 429 and 503 carry `Retry-After`.
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}
    Session:
      description: A new session.
      content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
    User:
      description: The signed-in user.
      content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
    Workspace:
      description: The workspace.
      content: {application/json: {schema: {$ref: '#/components/schemas/Workspace'}}}
    Member:
      description: The member.
      content: {application/json: {schema: {$ref: '#/components/schemas/Member'}}}
    Invitation:
      description: The invitation.
      content: {application/json: {schema: {$ref: '#/components/schemas/Invitation'}}}
    Sop:
      description: The SOP with its latest revision.
      content: {application/json: {schema: {$ref: '#/components/schemas/Sop'}}}
    Link:
      description: The link.
      content: {application/json: {schema: {$ref: '#/components/schemas/Link'}}}
    Upload:
      description: The upload.
      content: {application/json: {schema: {$ref: '#/components/schemas/Upload'}}}
    Assessment:
      description: The assessment.
      content: {application/json: {schema: {$ref: '#/components/schemas/Assessment'}}}
    Trainee:
      description: The trainee.
      content: {application/json: {schema: {$ref: '#/components/schemas/Trainee'}}}
    TraineeGroup:
      description: The group.
      content: {application/json: {schema: {$ref: '#/components/schemas/TraineeGroup'}}}
    Attempt:
      description: The attempt.
      content: {application/json: {schema: {$ref: '#/components/schemas/Attempt'}}}

  schemas:
    ErrorCode:
      type: string
      enum:
        # 400
        - invalid_request
        - invalid_credentials
        - invalid_code
        - code_attempts_exhausted
        - current_password_required
        - sign_up_closed
        - too_many_steps
        - outline_too_long
        - invalid_receipt
        - purchase_pending
        - purchase_revoked
        - invalid_email
        - due_date_passed
        - too_many_assignments
        - too_many_trainees
        - import_empty
        - import_unreadable
        - import_name_column_missing
        - import_too_large
        # 401
        - unauthenticated
        # 402
        - sop_limit_reached
        - pro_plan_required
        # 404, 405
        - not_found
        - not_a_member
        - role_required
        - method_not_allowed
        # 409
        - id_conflict
        - stale_revision
        - revision_limit_reached
        - sop_not_ready
        - sop_processing
        - sop_not_waiting
        - sop_archived
        - second_approver_required
        - document_number_in_use
        - last_admin
        - already_member
        - inviting_closed
        - offset_mismatch
        - video_exists
        - video_missing
        - video_converting
        - attempt_limit_reached
        - attempt_not_scored
        - attempt_not_failed
        - verdicts_need_review
        - purchase_in_use
        - external_id_in_use
        - group_name_in_use
        - trainee_name_ambiguous
        - trainee_inactive
        - trainee_limit_reached
        - group_limit_reached
        - tag_name_in_use
        - tag_limit_reached
        - tag_full
        - wrong_method
        # 413, 415, 416
        - body_too_large
        - chunk_too_large
        - video_too_large
        - unsupported_media_type
        - range_not_satisfiable
        # 429
        - rate_limited
        - too_many_uploads
        # 500, 503, 507
        - internal_error
        - service_unavailable
        - mail_unavailable
        - store_unavailable
        - storage_full
    FailureCode:
      description: Why an upload was rejected, or an SOP or attempt failed.
      type: [string, 'null']
      enum:
        - not_a_video
        - video_unsupported
        - video_truncated
        - video_too_short
        - video_too_long
        - video_too_large
        - upload_expired
        - generation_failed
        - comparison_failed
        - processing_failed
        - pro_plan_required
        - video_too_dark
        - video_still
        - video_unrelated
        - video_unusable
        - video_is_reference
        - null
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: Technical; clients show their own text for `code`.}
        offset: {type: integer, description: 'With `offset_mismatch`: the stored offset.'}
        revision: {type: integer, description: 'With `stale_revision`: the current revision.'}
        workspaceId: {type: string, description: With `not_a_member` and `last_admin`.}
        index: {type: integer, description: The item of an import that is at fault.}
        line: {type: integer, description: With `import_unreadable`.}
        retryAfterSec: {type: integer, description: With `rate_limited`.}

    Id:
      type: string
      description: A UUID.
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Timestamp: {type: string, format: date-time}
    NullableTimestamp: {type: [string, 'null'], format: date-time}
    NullableDate: {type: [string, 'null'], format: date, pattern: '^2'}
    NullableString: {type: [string, 'null']}
    NullableSeconds: {type: [number, 'null'], minimum: 0, maximum: 3600}
    NextCursor: {type: [string, 'null']}
    Language: {type: string, enum: [en, fr, es]}
    EmailInput: {type: string, maxLength: 254, description: Trimmed and case-insensitive.}
    PersonName: {type: string, minLength: 1, maxLength: 80, pattern: '\S'}
    PassMark: {type: integer, minimum: 0, maximum: 100, description: 70 when omitted.}
    RevisionNumber: {type: integer, minimum: 0, maximum: 1000000, description: 0 before the first steps exist.}
    MarkerSecs: {type: array, maxItems: 500, items: {type: number, minimum: 0, maximum: 3600}}
    SopTitle: {type: string, minLength: 3, maxLength: 80, pattern: '\S[\s\S]+\S'}
    SopDescription: {type: [string, 'null'], maxLength: 2000}
    SopPurpose: {type: string, maxLength: 2000}
    SopTools: {type: array, maxItems: 50, items: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}}
    SopStatus: {type: string, enum: [uploading, processing, ready, failed]}
    PublishingState: {type: string, enum: [draft, waiting, published, archived]}
    Role: {type: string, enum: [author, manager, admin]}
    AttemptStatus: {type: string, enum: [uploading, processing, scored, failed]}
    ProcessingPhase:
      description: Null unless the status is `processing`.
      type: [string, 'null']
      enum: [queued, converting, transcribing, analyzing, null]
    Progress: {type: [number, 'null'], minimum: 0, maximum: 1, description: Of all phases together.}
    NarrationStatus: {type: [string, 'null'], enum: [understood, absent, unintelligible, unavailable, null]}
    Verdict: {type: string, enum: [done, partly, missed, out_of_order]}
    RevisionPrecondition:
      type: object
      additionalProperties: false
      properties:
        baseRevision: {$ref: '#/components/schemas/RevisionNumber'}
    Publication:
      type: object
      description: In a review, an omitted value keeps the one that was sent for approval.
      additionalProperties: false
      properties:
        baseRevision: {$ref: '#/components/schemas/RevisionNumber'}
        changeNote: {type: [string, 'null'], maxLength: 1000}
        requiresRetraining: {type: boolean}
    Link:
      type: object
      additionalProperties: false
      required: [url]
      properties:
        url: {type: string}

    User:
      type: object
      additionalProperties: false
      required: [id, email, displayName, language, workspaceId, plan, sopCount, sopLimit, hasPassword, createdAt]
      properties:
        id: {type: string, description: Also the `appAccountToken` and `obfuscatedAccountId` of a purchase.}
        email: {type: string}
        displayName: {type: string, description: Empty until the user sets it.}
        language: {$ref: '#/components/schemas/Language'}
        workspaceId: {type: string, description: 'The selected workspace, which the next three fields describe.'}
        plan: {type: string, enum: [free, pro]}
        sopCount: {type: integer}
        sopLimit: {type: [integer, 'null'], description: '5 on the free plan, null on pro.'}
        hasPassword: {type: boolean}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
        isPasswordReset: {type: boolean, description: True when the mail was requested for a password reset.}
    Receipt:
      oneOf:
        - type: object
          additionalProperties: false
          required: [platform, signedTransaction]
          properties:
            platform: {const: ios}
            signedTransaction: {type: string, maxLength: 32768}
        - type: object
          additionalProperties: false
          required: [platform, purchaseJson, signature]
          properties:
            platform: {const: android}
            purchaseJson: {type: string, maxLength: 8192}
            signature: {type: string, maxLength: 2048}

    Workspace:
      type: object
      additionalProperties: false
      required: [id, name, role, plan, isDefault, memberCount, requiresSecondApprover, glossary, permissions, timeZone]
      properties:
        id: {type: string}
        name: {type: string, description: 'Empty until it is set, or until the first invitation.'}
        role: {$ref: '#/components/schemas/Role'}
        plan: {type: string, enum: [free, pro]}
        isDefault: {type: boolean, description: Selected when a request has no Workspace-Id.}
        memberCount: {type: integer}
        requiresSecondApprover: {type: boolean, description: The author of a revision cannot publish it.}
        glossary: {type: array, items: {type: string}, description: Terms that the speech recognizer is told.}
        permissions:
          type: array
          description: What `role` allows. `manageTraining` covers assessments, trainees, results and reports.
          items:
            type: string
            enum:
              [
                readWorkspace,
                readSops,
                editSops,
                deleteSops,
                archiveSops,
                manageTraining,
                manageMembers,
                managePlan,
                manageWorkspace,
              ]
        timeZone: {type: [string, 'null'], description: Of due dates and records. Null acts as UTC.}
    Member:
      type: object
      additionalProperties: false
      required: [userId, displayName, email, role, joinedAt]
      properties:
        userId: {type: string}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        joinedAt: {$ref: '#/components/schemas/Timestamp'}
    Invitation:
      type: object
      additionalProperties: false
      required: [id, workspaceId, workspaceName, email, role, inviterName, createdAt, expiresAt]
      properties:
        id: {type: string}
        workspaceId: {type: string}
        workspaceName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        inviterName: {type: string, description: 'The display name, or the address of an inviter who has none.'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
    GlossarySuggestion:
      type: object
      additionalProperties: false
      required: [id, term, replacedText, correctionCount]
      properties:
        id: {type: string}
        term: {type: string}
        replacedText: {type: string, description: What the generated text last had in its place.}
        correctionCount: {type: integer}

    TagName: {type: string, maxLength: 40, pattern: '\S'}
    Tag:
      type: object
      additionalProperties: false
      required: [id, name, sopCount, shareableSopCount, shareUrl]
      properties:
        id: {type: string}
        name: {type: string}
        sopCount: {type: integer, description: Without archived SOPs.}
        shareableSopCount:
          type: integer
          description: Those that the link shows. They are published, and their sharing was not stopped.
        shareUrl: {type: [string, 'null'], description: 'With `/labels` appended, the sheet of QR labels.'}
    SopSummary:
      type: object
      required:
        [
          id,
          title,
          description,
          status,
          phase,
          progress,
          errorCode,
          errorMessage,
          canRetry,
          thumbnailUrl,
          durationSec,
          stepCount,
          revision,
          reviewedAt,
          documentNumber,
          publishedRevision,
          publishingState,
          isAiDraft,
          nextReviewOn,
          archivedAt,
          tags,
          shareEnabled,
          createdAt,
          updatedAt,
        ]
      properties:
        id: {type: string}
        title: {type: string}
        description: {$ref: '#/components/schemas/NullableString'}
        status: {$ref: '#/components/schemas/SopStatus'}
        phase: {$ref: '#/components/schemas/ProcessingPhase'}
        progress: {$ref: '#/components/schemas/Progress'}
        errorCode: {$ref: '#/components/schemas/FailureCode'}
        errorMessage: {type: [string, 'null'], description: English text for `errorCode`.}
        canRetry: {type: boolean, description: The SOP failed and the server has its video.}
        thumbnailUrl: {$ref: '#/components/schemas/NullableString'}
        durationSec: {type: [integer, 'null']}
        stepCount: {type: integer}
        revision: {$ref: '#/components/schemas/RevisionNumber'}
        reviewedAt: {type: [string, 'null'], format: date-time, description: Of the latest revision.}
        documentNumber: {type: string, description: Unique in the workspace.}
        tags:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, name]
            properties:
              id: {type: string}
              name: {type: string}
        publishedRevision:
          type: [integer, 'null']
          description: What the link and invites show. While it is null, they show the latest revision.
        publishingState: {$ref: '#/components/schemas/PublishingState'}
        isAiDraft: {type: boolean, description: The latest revision holds generated text that nobody has reviewed.}
        nextReviewOn: {$ref: '#/components/schemas/NullableDate'}
        archivedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        shareEnabled: {type: boolean}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Sop:
      allOf:
        - $ref: '#/components/schemas/SopSummary'
        - type: object
          required:
            [
              ownerId,
              videoAssetId,
              videoUrl,
              purpose,
              tools,
              steps,
              captions,
              captionsUrl,
              transcript,
              narrationStatus,
              reviewedBy,
              latest,
              published,
              canPublish,
              canDelete,
              hasConfirmedResults,
              isSharingStopped,
              shareToken,
              shareUrl,
              validityMonths,
            ]
          properties:
            ownerId: {type: string, description: The workspace's id.}
            videoAssetId: {$ref: '#/components/schemas/NullableString'}
            videoUrl: {$ref: '#/components/schemas/NullableString'}
            purpose: {type: string}
            tools: {type: array, items: {type: string}}
            steps: {type: array, items: {$ref: '#/components/schemas/Step'}}
            captions: {type: array, items: {$ref: '#/components/schemas/Caption'}}
            transcript:
              type: array
              description: Every caption of the revision. `captions` has those that are neither hidden nor empty.
              items: {$ref: '#/components/schemas/TranscriptCaption'}
            captionsUrl: {type: [string, 'null'], description: The captions as WebVTT; null when there are none.}
            narrationStatus: {$ref: '#/components/schemas/NarrationStatus'}
            reviewedBy: {type: [string, 'null'], description: The reviewer's display name; may be empty.}
            latest:
              oneOf: [{$ref: '#/components/schemas/RevisionSummary'}, {type: 'null'}]
            published:
              description: It has no `reviewedAt` when it was edited after a review, before publishing existed.
              oneOf: [{$ref: '#/components/schemas/RevisionSummary'}, {type: 'null'}]
            canPublish:
              {type: boolean, description: False when the caller wrote the latest revision and another must approve.}
            canDelete: {type: boolean, description: 'An author can delete their own SOP, while it has no assessments.'}
            hasConfirmedResults: {type: boolean}
            isSharingStopped: {type: boolean, description: The link was revoked and none was made since.}
            shareToken: {$ref: '#/components/schemas/NullableString'}
            shareUrl: {$ref: '#/components/schemas/NullableString'}
            validityMonths: {type: [integer, 'null'], description: How long a qualification lasts.}
    Step:
      type: object
      additionalProperties: false
      required:
        [id, index, title, detail, caution, startSec, endSec, imageSec, imageUrl, annotation, isCritical, needsReview]
      properties:
        id: {type: string, description: Stable across saves and restores; a regeneration creates new ids.}
        index: {type: integer, description: Zero-based.}
        title: {type: string, description: 'A generated step without words is titled "Follow the video from M:SS".'}
        detail: {type: string}
        caution: {$ref: '#/components/schemas/NullableString'}
        startSec: {$ref: '#/components/schemas/NullableSeconds'}
        endSec: {$ref: '#/components/schemas/NullableSeconds'}
        imageSec: {$ref: '#/components/schemas/NullableSeconds'}
        imageUrl: {type: [string, 'null'], description: The frame nearest to `imageSec` with `annotation` drawn on it.}
        annotation: {$ref: '#/components/schemas/Annotation'}
        isCritical: {type: boolean}
        needsReview: {type: boolean}
    OutlineText:
      type: string
      maxLength: 20000
      description: Written steps, one to a line. 400 `too_many_steps` or `outline_too_long` past the limits of a revision.
    Outline:
      type: object
      additionalProperties: false
      required: [introduction, steps]
      properties:
        introduction: {type: string, description: The text above the first step. It becomes the purpose.}
        steps:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [title, detail]
            properties: {title: {type: string}, detail: {type: string}}
    StepInput:
      type: object
      description: A `Step` can be sent back as it is; `index` and `imageUrl` are ignored.
      additionalProperties: false
      required: [title]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {type: string, minLength: 1, maxLength: 200, pattern: '\S'}
        detail: {type: string, maxLength: 4000}
        caution: {type: [string, 'null'], maxLength: 1000}
        startSec: {$ref: '#/components/schemas/NullableSeconds'}
        endSec: {$ref: '#/components/schemas/NullableSeconds'}
        imageSec: {$ref: '#/components/schemas/NullableSeconds'}
        isCritical: {type: boolean}
        needsReview: {type: boolean}
        index: {type: integer}
        imageUrl: {$ref: '#/components/schemas/NullableString'}
        annotation: {$ref: '#/components/schemas/Annotation'}
    Annotation:
      type: [object, 'null']
      description: >-
        An arrow that points at `to`, or the ellipse in the box with the corners `from` and `to`. Coordinates are
        fractions of the image's width and height, from its top left. A step without an image has none.
      additionalProperties: false
      required: [shape, fromX, fromY, toX, toY]
      properties:
        shape: {type: string, enum: [arrow, circle]}
        fromX: {type: number, minimum: 0, maximum: 1}
        fromY: {type: number, minimum: 0, maximum: 1}
        toX: {type: number, minimum: 0, maximum: 1}
        toY: {type: number, minimum: 0, maximum: 1}
    TranscriptCaption:
      type: object
      additionalProperties: false
      required: [startSec, endSec, text, isHidden]
      properties:
        startSec: {type: number}
        endSec: {type: number}
        text: {type: string}
        isHidden: {type: boolean}
    TranscriptCaptionInput:
      type: object
      description: A `TranscriptCaption` can be sent back as it is; its times are ignored.
      additionalProperties: false
      required: [text]
      properties:
        text: {type: string, maxLength: 4000}
        isHidden: {type: boolean}
        startSec: {type: number}
        endSec: {type: number}
    Caption:
      type: object
      additionalProperties: false
      required: [startSec, endSec, text]
      properties:
        startSec: {type: number}
        endSec: {type: number}
        text: {type: string}
    Frame:
      type: object
      additionalProperties: false
      required: [timeSec, url]
      properties:
        timeSec: {type: number}
        url: {type: string}
    RevisionSummary:
      type: object
      required:
        [
          revision,
          source,
          restoredFrom,
          title,
          stepCount,
          authorId,
          authorName,
          isAiDraft,
          changeNote,
          requiresRetraining,
          submittedAt,
          returnedAt,
          returnedBy,
          returnComment,
          reviewedAt,
          reviewedBy,
          createdAt,
        ]
      properties:
        revision: {type: integer}
        source: {type: string, enum: [generated, edited, restored, outlined, replaced]}
        restoredFrom: {type: [integer, 'null']}
        title: {type: string}
        stepCount: {type: integer}
        authorId: {type: string, description: 'Who saved or restored it, or asked for its generation.'}
        authorName: {type: string, description: The display name at the time; may be empty.}
        isAiDraft: {type: boolean}
        changeNote: {$ref: '#/components/schemas/NullableString'}
        requiresRetraining: {type: boolean}
        submittedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        returnedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        returnedBy: {$ref: '#/components/schemas/NullableString'}
        returnComment: {$ref: '#/components/schemas/NullableString'}
        reviewedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        reviewedBy: {$ref: '#/components/schemas/NullableString'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    Revision:
      allOf:
        - $ref: '#/components/schemas/RevisionSummary'
        - type: object
          required: [description, purpose, tools, steps, transcript, videoAssetId, videoUrl]
          properties:
            videoAssetId: {$ref: '#/components/schemas/NullableString'}
            transcript: {type: array, items: {$ref: '#/components/schemas/TranscriptCaption'}}
            videoUrl: {$ref: '#/components/schemas/NullableString'}
            description: {$ref: '#/components/schemas/NullableString'}
            purpose: {type: string}
            tools: {type: array, items: {type: string}}
            steps: {type: array, items: {$ref: '#/components/schemas/Step'}}

    Upload:
      type: object
      additionalProperties: false
      required: [id, offset, status]
      properties:
        id: {type: string}
        offset: {type: integer}
        status:
          type: string
          enum: [receiving, received, stored, rejected]
          description: Keep the local file until `stored`, which means probed, converted and saved.
        errorCode: {$ref: '#/components/schemas/FailureCode'}

    Assessment:
      type: object
      additionalProperties: false
      required:
        [
          id,
          sopId,
          sopTitle,
          creatorId,
          traineeName,
          passMark,
          inviteToken,
          inviteUrl,
          attempts,
          attemptLimit,
          createdAt,
          traineeId,
          method,
          dueOn,
          status,
          isOverdue,
          acknowledgements,
        ]
      properties:
        id: {type: string}
        sopId: {type: string}
        sopTitle: {type: string}
        creatorId: {type: string}
        traineeName: {type: string}
        passMark: {type: integer}
        inviteToken: {type: [string, 'null'], description: Null when revoked.}
        inviteUrl: {$ref: '#/components/schemas/NullableString'}
        attempts: {type: array, description: Newest first., items: {$ref: '#/components/schemas/AttemptSummary'}}
        attemptLimit: {type: integer}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        traineeId: {type: string}
        method: {$ref: '#/components/schemas/Method'}
        dueOn: {$ref: '#/components/schemas/NullableDate'}
        status: {$ref: '#/components/schemas/QualificationStatus'}
        isOverdue: {type: boolean}
        acknowledgements:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [revision, createdAt]
            properties:
              revision: {type: integer}
              createdAt: {$ref: '#/components/schemas/Timestamp'}
    AssessmentSummary:
      type: object
      additionalProperties: false
      required:
        [
          id,
          sopId,
          creatorId,
          traineeName,
          passMark,
          inviteToken,
          inviteUrl,
          attempt,
          createdAt,
          traineeId,
          method,
          dueOn,
          status,
          isOverdue,
          acknowledgedAt,
        ]
      properties:
        id: {type: string}
        sopId: {type: string}
        creatorId: {type: string}
        traineeName: {type: string}
        passMark: {type: integer}
        inviteToken: {type: [string, 'null'], description: Null when revoked.}
        inviteUrl: {$ref: '#/components/schemas/NullableString'}
        attempt:
          description: >-
            The current result; without one, the newest attempt whose video was sent, otherwise the newest, otherwise
            null. With `toReview`, the newest one to review.
          oneOf: [{$ref: '#/components/schemas/AttemptSummary'}, {type: 'null'}]
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        traineeId: {type: string}
        method: {$ref: '#/components/schemas/Method'}
        dueOn: {$ref: '#/components/schemas/NullableDate'}
        status: {$ref: '#/components/schemas/QualificationStatus'}
        isOverdue: {type: boolean}
        acknowledgedAt: {$ref: '#/components/schemas/NullableTimestamp'}
    AssessmentGroup:
      type: object
      additionalProperties: false
      required:
        [
          sopId,
          sopTitle,
          thumbnailUrl,
          assessmentCount,
          passedCount,
          toReviewCount,
          mostMissedStep,
          assignedCount,
          qualifiedCount,
        ]
      properties:
        sopId: {type: string}
        sopTitle: {type: string}
        thumbnailUrl: {$ref: '#/components/schemas/NullableString'}
        assessmentCount: {type: integer}
        passedCount: {type: integer, description: Assessments whose current result is confirmed and `passed`.}
        toReviewCount: {type: integer, description: Assessments with an attempt to review.}
        mostMissedStep:
          type: [object, 'null']
          description: Among the steps of the current revision.
          additionalProperties: false
          required: [stepId, index, title, missedCount]
          properties:
            stepId: {type: string}
            index: {type: integer, description: Zero-based.}
            title: {type: string}
            missedCount: {type: integer}
        assignedCount: {type: integer, description: Active trainees who have the SOP.}
        qualifiedCount: {type: integer, description: Those of them who are qualified today.}
    Method: {type: string, enum: [video, observed, read]}
    QualificationStatus:
      {type: string, enum: [not_started, to_review, qualified, not_qualified, retraining_required, expired]}
    TimeZone: {type: string, minLength: 1, maxLength: 64, description: 'An IANA name, such as Europe/Paris.'}
    TraineeLanguage: {type: [string, 'null'], enum: [en, fr, es, null], description: Null follows the browser.}
    ExternalId: {type: [string, 'null'], maxLength: 64, description: 'Unique in the workspace, ignoring case.'}
    OptionalEmail: {type: [string, 'null'], maxLength: 254}
    GroupName: {type: string, minLength: 1, maxLength: 60, pattern: '\S'}
    GroupNames:
      {
        type: array,
        maxItems: 20,
        description: Unknown groups are created.,
        items: {$ref: '#/components/schemas/GroupName'},
      }
    Trainee:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          externalId,
          email,
          language,
          isActive,
          groups,
          url,
          assignedCount,
          qualifiedCount,
          overdueCount,
          createdAt,
        ]
      properties:
        id: {type: string}
        name: {type: string}
        externalId: {$ref: '#/components/schemas/NullableString'}
        email: {$ref: '#/components/schemas/NullableString'}
        language: {$ref: '#/components/schemas/TraineeLanguage'}
        isActive: {type: boolean}
        groups: {type: array, items: {type: string}}
        url: {type: [string, 'null'], description: The personal link; null when revoked or inactive.}
        assignedCount: {type: integer}
        qualifiedCount: {type: integer}
        overdueCount: {type: integer}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    TraineeGroup:
      type: object
      additionalProperties: false
      required: [id, name, traineeCount, assignments]
      properties:
        id: {type: string}
        name: {type: string}
        traineeCount: {type: integer, description: Active ones.}
        assignments:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [sopId, sopTitle, method, passMark, dueOn]
            properties:
              sopId: {type: string}
              sopTitle: {type: string}
              method: {$ref: '#/components/schemas/Method'}
              passMark: {type: integer}
              dueOn: {$ref: '#/components/schemas/NullableDate'}
    TraineeImportItem:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/PersonName'}
        externalId: {$ref: '#/components/schemas/ExternalId'}
        email: {$ref: '#/components/schemas/OptionalEmail'}
        groups: {$ref: '#/components/schemas/GroupNames'}
    TraineeImportPreview:
      type: object
      additionalProperties: false
      required: [items, notes]
      properties:
        items:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [name, email, externalId, groups]
            properties:
              name: {type: string}
              email: {$ref: '#/components/schemas/NullableString'}
              externalId: {$ref: '#/components/schemas/NullableString'}
              groups: {type: array, items: {type: string}}
        notes:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [index, code]
            properties:
              index: {type: integer}
              code:
                type: string
                description: All but `on_roster` must be corrected before the import.
                enum:
                  [
                    on_roster,
                    name_missing,
                    name_too_long,
                    email_invalid,
                    external_id_too_long,
                    external_id_repeated,
                    name_ambiguous,
                    groups_invalid,
                  ]
    Printout:
      type: object
      additionalProperties: false
      required: [url, expiresAt]
      properties:
        url: {type: string}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
    Qualification:
      type: object
      additionalProperties: false
      required:
        [
          traineeId,
          traineeName,
          sopId,
          sopTitle,
          documentNumber,
          isArchived,
          status,
          isOverdue,
          dueOn,
          validUntil,
          assessmentId,
          method,
          attemptId,
          score,
        ]
      properties:
        traineeId: {type: string}
        traineeName: {type: string}
        sopId: {type: string}
        sopTitle: {type: string}
        documentNumber: {type: string}
        isArchived: {type: boolean}
        status: {$ref: '#/components/schemas/QualificationStatus'}
        isOverdue: {type: boolean}
        dueOn:
          {
            type: [string, 'null'],
            format: date,
            description: 'Null once it is met, and while a result waits for review.',
          }
        validUntil: {type: [string, 'null'], format: date, description: The last valid day.}
        assessmentId: {type: string, description: The newest.}
        method: {$ref: '#/components/schemas/Method'}
        attemptId: {type: [string, 'null'], description: The result behind the status.}
        score: {type: [integer, 'null']}
    TrainingRecord:
      type: object
      additionalProperties: false
      required:
        [
          sopId,
          sopTitle,
          documentNumber,
          revision,
          method,
          outcome,
          score,
          assessorName,
          completedAt,
          completedOn,
          assessmentId,
          attemptId,
        ]
      properties:
        sopId: {type: string}
        sopTitle: {type: string}
        documentNumber: {type: string}
        revision: {type: integer}
        method: {$ref: '#/components/schemas/Method'}
        outcome: {type: string, enum: [passed, not_passed, critical_step_missed, acknowledged]}
        score: {type: [integer, 'null']}
        assessorName: {$ref: '#/components/schemas/NullableString'}
        completedAt: {$ref: '#/components/schemas/Timestamp'}
        completedOn: {type: string, format: date}
        assessmentId: {type: string}
        attemptId: {$ref: '#/components/schemas/NullableString'}
    AttentionList:
      type: object
      additionalProperties: false
      required: [items, nextCursor, reason, counts, today]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Qualification'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        reason: {type: [string, 'null'], enum: [to_review, overdue, retraining, null]}
        counts:
          description: Each up to 100.
          type: object
          additionalProperties: false
          required: [toReview, overdue, retraining]
          properties:
            toReview: {type: integer}
            overdue: {type: integer}
            retraining: {type: integer}
        today: {type: string, format: date}
    TrainingMatrix:
      type: object
      additionalProperties: false
      required: [sops, nextSopCursor, items, nextCursor]
      properties:
        sops:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, title, documentNumber]
            properties:
              id: {type: string}
              title: {type: string}
              documentNumber: {type: string}
        nextSopCursor: {$ref: '#/components/schemas/NextCursor'}
        items:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [traineeId, name, assignedCount, qualifiedCount, cells]
            properties:
              traineeId: {type: string}
              name: {type: string}
              assignedCount: {type: integer, description: Over all SOPs.}
              qualifiedCount: {type: integer}
              cells:
                type: array
                items:
                  type: object
                  additionalProperties: false
                  required: [sopId, status, isOverdue, assessmentId]
                  properties:
                    sopId: {type: string}
                    status: {$ref: '#/components/schemas/QualificationStatus'}
                    isOverdue: {type: boolean}
                    assessmentId: {type: string}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    TrainingTotals:
      type: object
      additionalProperties: false
      required: [traineeCount, assignedCount, overdueCount, statusCounts, sops]
      properties:
        traineeCount: {type: integer}
        assignedCount: {type: integer}
        overdueCount: {type: integer}
        statusCounts:
          type: object
          additionalProperties: false
          required: [not_started, to_review, qualified, not_qualified, retraining_required, expired]
          properties:
            not_started: {type: integer}
            to_review: {type: integer}
            qualified: {type: integer}
            not_qualified: {type: integer}
            retraining_required: {type: integer}
            expired: {type: integer}
        sops:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [sopId, assignedCount, qualifiedCount]
            properties:
              sopId: {type: string}
              assignedCount: {type: integer}
              qualifiedCount: {type: integer}
    MissedSteps:
      type: object
      additionalProperties: false
      required: [resultCount, items]
      properties:
        resultCount: {type: integer}
        items:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [stepId, index, title, isCritical, missedCount, partlyCount]
            properties:
              stepId: {type: string}
              index: {type: integer}
              title: {type: string}
              isCritical: {type: boolean}
              missedCount: {type: integer}
              partlyCount: {type: integer}

    AttemptSummary:
      type: object
      required:
        [
          id,
          assessmentId,
          number,
          revision,
          status,
          phase,
          progress,
          errorCode,
          score,
          passed,
          outcome,
          isCurrent,
          isScoredManually,
          needsReview,
          toReview,
          reviewedAt,
          criticalMissCount,
          createdAt,
        ]
      properties:
        id: {type: string}
        assessmentId: {type: string}
        number: {type: integer, description: 1 for the assessment's first attempt.}
        revision: {type: integer}
        status: {$ref: '#/components/schemas/AttemptStatus'}
        phase: {$ref: '#/components/schemas/ProcessingPhase'}
        progress: {$ref: '#/components/schemas/Progress'}
        errorCode: {$ref: '#/components/schemas/FailureCode'}
        score: {type: [integer, 'null']}
        passed: {type: [boolean, 'null'], description: '`score >= passMark`. Show `outcome` to people.'}
        outcome:
          type: [string, 'null']
          enum: [not_passed, critical_step_missed, needs_review, passed, null]
          description: |
            The first that applies: the score is below the pass mark; a critical step is not done; the result is
            unconfirmed and would not pass if its doubtful verdicts were missed; otherwise passed. Null without a score.
        isCurrent:
          {type: boolean, description: "The assessment's current result, which is its newest attempt with a score."}
        isScoredManually: {type: boolean}
        needsReview: {type: boolean, description: 'Unconfirmed, with a doubtful verdict or a critical step not done.'}
        toReview:
          type: boolean
          description: Unconfirmed, with no confirmed retake; or failed after its video arrived, with no scored retake.
        reviewedAt: {type: [string, 'null'], format: date-time, description: When the manager confirmed the result.}
        criticalMissCount: {type: integer, description: Critical steps whose verdict is not `done`.}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    OwnAttempt:
      allOf:
        - $ref: '#/components/schemas/AttemptSummary'
        - type: object
          required: [sopTitle, traineeName, passMark, inviteToken]
          properties:
            sopTitle: {type: string}
            traineeName: {type: string}
            passMark: {type: integer}
            inviteToken: {type: [string, 'null'], description: 'The invite used, while it is valid.'}
    Attempt:
      allOf:
        - $ref: '#/components/schemas/AttemptSummary'
        - type: object
          required:
            [
              viewerRole,
              traineeUserId,
              videoAssetId,
              sopId,
              sopTitle,
              traineeName,
              passMark,
              summary,
              managerNote,
              reviewedBy,
              originalScore,
              history,
              workOrder,
              canRetry,
              narrationStatus,
              videoUrl,
              durationSec,
              referenceVideoUrl,
              referenceDurationSec,
              steps,
              verdicts,
              shareToken,
              shareUrl,
              includeMedia,
              isSharingStopped,
              traineeId,
              method,
            ]
          properties:
            viewerRole:
              type: string
              enum: [manager, trainee]
              description: |
                A trainee can change nothing, gets no share link, sees the note once the result is confirmed,
                and sees the expert's media while the invite is valid.
            traineeUserId: {$ref: '#/components/schemas/NullableString'}
            videoAssetId: {$ref: '#/components/schemas/NullableString'}
            sopId: {type: string}
            sopTitle: {type: string, description: The title of the attempt's revision.}
            traineeName: {type: string}
            passMark: {type: integer}
            summary: {$ref: '#/components/schemas/NullableString'}
            managerNote: {$ref: '#/components/schemas/NullableString'}
            reviewedBy: {$ref: '#/components/schemas/NullableString'}
            originalScore: {type: [integer, 'null'], description: The analyzer's score before any change.}
            history:
              type: array
              description: Newest first; empty for a trainee.
              items: {$ref: '#/components/schemas/AttemptEvent'}
            workOrder:
              type: array
              description: Ids of the steps that were not missed, in the trainee's order; empty when no step has a time.
              items: {type: string}
            canRetry: {type: boolean, description: The attempt failed and the server has its video.}
            narrationStatus: {$ref: '#/components/schemas/NarrationStatus'}
            videoUrl: {$ref: '#/components/schemas/NullableString'}
            durationSec: {type: [integer, 'null']}
            referenceVideoUrl: {$ref: '#/components/schemas/NullableString'}
            referenceDurationSec: {type: [integer, 'null']}
            steps: {type: array, description: Of the attempt's revision., items: {$ref: '#/components/schemas/Step'}}
            verdicts:
              type: array
              description: In step order; empty unless scored.
              items: {$ref: '#/components/schemas/StepVerdict'}
            shareToken: {$ref: '#/components/schemas/NullableString'}
            shareUrl: {$ref: '#/components/schemas/NullableString'}
            includeMedia: {type: boolean}
            isSharingStopped: {type: boolean, description: The link was revoked and no new one was made.}
            traineeId: {type: string}
            method: {$ref: '#/components/schemas/Method'}
    AttemptEvent:
      type: object
      additionalProperties: false
      required: [type, stepId, previousVerdict, verdict, userId, userName, createdAt]
      properties:
        type:
          type: string
          enum: [verdict_changed, verdict_checked, scored_manually, observed, confirmed, reopened]
          description: '`verdict_checked` accepts a doubtful verdict as it is.'
        stepId: {$ref: '#/components/schemas/NullableString'}
        previousVerdict: {oneOf: [{$ref: '#/components/schemas/Verdict'}, {type: 'null'}]}
        verdict: {oneOf: [{$ref: '#/components/schemas/Verdict'}, {type: 'null'}]}
        userId: {type: string}
        userName: {type: string, description: The display name at that time; may be empty.}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    StepVerdict:
      type: object
      additionalProperties: false
      required:
        [stepId, verdict, comment, originalVerdict, originalComment, traineeSec, traineeEndSec, needsReview, evidence]
      properties:
        stepId: {type: string}
        verdict: {$ref: '#/components/schemas/Verdict'}
        comment: {type: string}
        originalVerdict:
          description: The analyzer's verdict; null when scored manually.
          type: [string, 'null']
          enum: [done, partly, missed, out_of_order, null]
        originalComment: {$ref: '#/components/schemas/NullableString'}
        traineeSec: {$ref: '#/components/schemas/NullableSeconds'}
        traineeEndSec: {$ref: '#/components/schemas/NullableSeconds'}
        needsReview:
          {type: boolean, description: 'False once the manager sets this verdict, and while the result is confirmed.'}
        evidence:
          type: object
          additionalProperties: false
          required: [basis, quote, referenceFrameSec, referenceFrameUrl, traineeFrameSec, traineeFrameUrl]
          properties:
            basis: {type: string, enum: [said_and_seen, said_only, seen_only, declined, none]}
            quote: {$ref: '#/components/schemas/NullableString'}
            referenceFrameSec: {$ref: '#/components/schemas/NullableSeconds'}
            referenceFrameUrl: {$ref: '#/components/schemas/NullableString'}
            traineeFrameSec: {$ref: '#/components/schemas/NullableSeconds'}
            traineeFrameUrl: {$ref: '#/components/schemas/NullableString'}
    VerdictInputs:
      type: array
      minItems: 1
      maxItems: 60
      items:
        type: object
        additionalProperties: false
        required: [stepId, verdict]
        properties:
          stepId: {$ref: '#/components/schemas/Id'}
          verdict: {$ref: '#/components/schemas/Verdict'}
          comment:
            type: [string, 'null']
            maxLength: 1000
            description: |
              Null removes the manager's comment, as does omitting it with a changed verdict. The analyzer's verdict then
              has its own comment, and any other has none.

    Invite:
      type: object
      additionalProperties: false
      required:
        [
          assessmentId,
          traineeName,
          managerName,
          passMark,
          title,
          description,
          purpose,
          tools,
          revision,
          documentNumber,
          isAiDraft,
          isEditedSinceReview,
          reviewedAt,
          reviewedBy,
          nextReviewOn,
          steps,
          captions,
          captionsUrl,
          videoUrl,
          thumbnailUrl,
          durationSec,
          attempts,
          attemptLimit,
          remainingAttemptCount,
          isScoringAvailable,
          traineeLanguage,
          method,
          status,
          isOverdue,
          dueOn,
          validUntil,
          acknowledgedAt,
          acknowledgedRevision,
        ]
      properties:
        assessmentId: {type: string}
        traineeName: {type: string}
        managerName: {type: string, description: Display name of who will see the video; may be empty.}
        passMark: {type: integer}
        title: {type: string}
        description: {$ref: '#/components/schemas/NullableString'}
        purpose: {type: string}
        tools: {type: array, items: {type: string}}
        revision: {type: integer, description: 'The published revision, or the latest while there is none.'}
        documentNumber: {type: string}
        isAiDraft: {type: boolean}
        isEditedSinceReview: {type: boolean, description: 'It was edited after a review, before publishing existed.'}
        reviewedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        reviewedBy: {$ref: '#/components/schemas/NullableString'}
        nextReviewOn: {$ref: '#/components/schemas/NullableDate'}
        steps: {type: array, items: {$ref: '#/components/schemas/Step'}}
        captions: {type: array, items: {$ref: '#/components/schemas/Caption'}}
        captionsUrl: {type: [string, 'null'], description: The captions as WebVTT; null when there are none.}
        videoUrl: {type: string}
        thumbnailUrl: {type: string}
        durationSec: {type: integer}
        attempts: {type: array, description: Newest first., items: {$ref: '#/components/schemas/InviteAttempt'}}
        attemptLimit:
          {
            type: integer,
            description: '5 since the last confirmed pass. Failed and unfinished ones do not count, up to 20.',
          }
        remainingAttemptCount: {type: integer}
        isScoringAvailable: {type: boolean, description: False while the workspace is on the free plan.}
        traineeLanguage: {$ref: '#/components/schemas/TraineeLanguage'}
        method: {$ref: '#/components/schemas/Method'}
        status: {$ref: '#/components/schemas/QualificationStatus'}
        isOverdue: {type: boolean}
        dueOn: {$ref: '#/components/schemas/NullableDate'}
        validUntil: {$ref: '#/components/schemas/NullableDate'}
        acknowledgedAt:
          {type: [string, 'null'], format: date-time, description: Null again when the assignment is reopened.}
        acknowledgedRevision: {type: [integer, 'null']}
    InviteAttempt:
      allOf:
        - $ref: '#/components/schemas/AttemptSummary'
        - type: object
          required: [summary, managerNote, feedback]
          properties:
            summary: {$ref: '#/components/schemas/NullableString'}
            managerNote: {type: [string, 'null'], description: Null until the result is confirmed.}
            feedback:
              type: array
              description: In the step order of the attempt's revision; empty unless scored.
              items:
                type: object
                additionalProperties: false
                required: [stepId, index, title, isCritical, verdict, comment, needsReview]
                properties:
                  stepId: {type: string}
                  index: {type: integer}
                  title: {type: string}
                  isCritical: {type: boolean}
                  verdict: {$ref: '#/components/schemas/Verdict'}
                  comment: {type: string}
                  needsReview: {type: boolean}
