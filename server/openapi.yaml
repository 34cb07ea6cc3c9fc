openapi: 3.0.3
info:
  title: Rudel API
  version: '1'
paths:
  /auth/code:
    post:
      operationId: auth_code_create
      description: The base of views that need no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkeys:
    get:
      operationId: auth_passkeys_list
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: auth_passkeys_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCredentialRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkeys/{id}:
    delete:
      operationId: auth_passkeys_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkeys/registration-options:
    post:
      operationId: auth_passkeys_registration_options_create
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkeys/sign-in:
    post:
      operationId: auth_passkeys_sign_in_create
      description: The base of views that need no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeySignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkeys/sign-in-options:
    post:
      operationId: auth_passkeys_sign_in_options_create
      description: The base of views that need no token.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: The base of views that need no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinics:
    get:
      operationId: clinics_retrieve
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: only_emergency
        schema:
          type: boolean
          default: false
      - in: query
        name: only_open
        schema:
          type: boolean
          default: false
      tags:
      - clinics
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinics/{id}/hours:
    get:
      operationId: clinics_hours_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - clinics
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpeningWeek'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs:
    get:
      operationId: dogs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDogList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DogRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Dog'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}:
    get:
      operationId: dogs_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dog'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDogUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Dog'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/activities:
    get:
      operationId: dogs_activities_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActivityList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_activities_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Activity'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/activities/{id}:
    get:
      operationId: dogs_activities_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_activities_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedActivityRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Activity'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_activities_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/archive:
    post:
      operationId: dogs_archive_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Dog'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/badges:
    get:
      operationId: dogs_badges_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBadgeList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/badges/{id}:
    get:
      operationId: dogs_badges_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badge'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/challenges:
    get:
      operationId: dogs_challenges_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChallengeProgressList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_challenges_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChallengeProgressRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/ChallengeProgress'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/challenges/{id}:
    get:
      operationId: dogs_challenges_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChallengeProgress'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_challenges_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/contacts:
    get:
      operationId: dogs_contacts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_contacts_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Contact'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/contacts/{id}:
    get:
      operationId: dogs_contacts_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_contacts_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Contact'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_contacts_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/documents:
    get:
      operationId: dogs_documents_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_documents_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/DocumentUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Document'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/documents/{id}:
    get:
      operationId: dogs_documents_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_documents_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDocumentRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedDocumentRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Document'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_documents_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/documents/{id}/file:
    get:
      operationId: dogs_documents_file_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/documents/{id}/thumbnail:
    get:
      operationId: dogs_documents_thumbnail_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/feedings:
    get:
      operationId: dogs_feedings_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedingList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_feedings_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedingRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Feeding'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/feedings/{id}:
    get:
      operationId: dogs_feedings_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feeding'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_feedings_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFeedingRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Feeding'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_feedings_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/invites:
    get:
      operationId: dogs_invites_list
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenInvites'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_invites_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCreationRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Invite'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/invites/{id}:
    delete:
      operationId: dogs_invites_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/medications:
    get:
      operationId: dogs_medications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMedicationList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_medications_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedicationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Medication'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/medications/{id}:
    get:
      operationId: dogs_medications_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_medications_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMedicationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Medication'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_medications_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/medications/{id}/doses:
    post:
      operationId: dogs_medications_doses_create
      description: Completes the scheduled task within 4 hours of `done_at`, or else
        records an extra dose.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/members:
    get:
      operationId: dogs_members_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/members/{id}:
    get:
      operationId: dogs_members_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_members_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Member'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_members_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/members/{id}/transfer-ownership:
    post:
      operationId: dogs_members_transfer_ownership_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Member'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/photo:
    get:
      operationId: dogs_photo_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: dogs_photo_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Dog'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_photo_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/restore:
    post:
      operationId: dogs_restore_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Dog'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/routines:
    get:
      operationId: dogs_routines_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRoutineList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_routines_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoutineRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Routine'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/routines/{id}:
    get:
      operationId: dogs_routines_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_routines_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRoutineRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Routine'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_routines_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/symptoms:
    get:
      operationId: dogs_symptoms_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSymptomList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_symptoms_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SymptomRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Symptom'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/symptoms/{id}:
    get:
      operationId: dogs_symptoms_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Symptom'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_symptoms_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSymptomRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Symptom'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_symptoms_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/tasks:
    get:
      operationId: dogs_tasks_list
      parameters:
      - in: query
        name: course_id
        schema:
          type: string
          format: uuid
        description: Selects the doses of all steps of a taper.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: medication_id
        schema:
          type: string
          format: uuid
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_tasks_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/tasks/{id}:
    get:
      operationId: dogs_tasks_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_tasks_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_tasks_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/tasks/{id}/complete:
    post:
      operationId: dogs_tasks_complete_create
      description: Responds with 409 `task_already_done` if another completion is
        earlier, but keeps this one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/tasks/{id}/reopen:
    post:
      operationId: dogs_tasks_reopen_create
      description: Removes the named completions. The task stays done or skipped if
        it has another one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReopenRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/tasks/{id}/skip:
    post:
      operationId: dogs_tasks_skip_create
      description: Responds with 409 `task_already_done`, and changes nothing, if
        the task is done.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkipRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Task'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/vaccinations:
    get:
      operationId: dogs_vaccinations_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVaccinationList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_vaccinations_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VaccinationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Vaccination'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/vaccinations/{id}:
    get:
      operationId: dogs_vaccinations_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vaccination'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_vaccinations_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVaccinationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Vaccination'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_vaccinations_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/vet-visits:
    get:
      operationId: dogs_vet_visits_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVetVisitList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_vet_visits_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VetVisitRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/VetVisit'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/vet-visits/{id}:
    get:
      operationId: dogs_vet_visits_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VetVisit'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_vet_visits_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVetVisitRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/VetVisit'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_vet_visits_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/weights:
    get:
      operationId: dogs_weights_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
        description: Inclusive. An instant, or a date where records have dates.
      - in: query
        name: until
        schema:
          type: string
        description: Exclusive, in the same form as `since`.
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWeightList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: dogs_weights_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeightRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Weight'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{dog_id}/weights/{id}:
    get:
      operationId: dogs_weights_retrieve
      parameters:
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weight'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_weights_partial_update
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWeightRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Weight'
                - $ref: '#/components/schemas/Replay'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_weights_destroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A repeated key returns the first status and has no second effect.
      - in: path
        name: dog_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health-check:
    get:
      operationId: health_check_retrieve
      description: The base of views that need no token.
      tags:
      - health-check
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthCheck'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/accept:
    post:
      operationId: invites_accept_create
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/preview:
    post:
      operationId: invites_preview_create
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteOffer'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/devices:
    get:
      operationId: me_devices_list
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/devices/{id}:
    delete:
      operationId: me_devices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: me_export_retrieve
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    put:
      operationId: me_push_token_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places:
    get:
      operationId: places_retrieve
      parameters:
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - places
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: sync_create
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Activity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        kind:
          enum:
          - walk
          - training
          - outing
          type: string
          x-spec-enum-id: 12d9888a85f235c0
        start_at:
          type: string
          format: date-time
        duration_min:
          type: integer
          maximum: 1440
          minimum: 1
        distance_km:
          type: number
          format: double
          maximum: 200
          minimum: 0.01
          nullable: true
        source:
          enum:
          - manual
          - timer
          - health
          type: string
          x-spec-enum-id: 4fe2f9b02a6d3d6b
        note:
          type: string
          nullable: true
          description: With source=health, it ends with `[health:<sample id>]`.
        health_sample_id:
          type: string
          readOnly: true
          nullable: true
      required:
      - distance_km
      - dog_id
      - duration_min
      - health_sample_id
      - id
      - kind
      - note
      - source
      - start_at
      - user_id
    ActivityRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - walk
          - training
          - outing
          type: string
          x-spec-enum-id: 12d9888a85f235c0
        start_at:
          type: string
          format: date-time
        duration_min:
          type: integer
          maximum: 1440
          minimum: 1
        distance_km:
          type: number
          format: double
          maximum: 200
          minimum: 0.01
          nullable: true
        source:
          enum:
          - manual
          - timer
          - health
          type: string
          x-spec-enum-id: 4fe2f9b02a6d3d6b
        note:
          type: string
          nullable: true
          description: With source=health, it ends with `[health:<sample id>]`.
      required:
      - duration_min
      - id
      - kind
      - start_at
    ActivitySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        latest_streaks:
          type: array
          items:
            $ref: '#/components/schemas/Streak'
          description: At most two, newest first.
        longest_streak_days:
          type: integer
          maximum: 2147483647
          minimum: 0
        past_goals:
          type: array
          items:
            $ref: '#/components/schemas/PastGoal'
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/Milestone'
          readOnly: true
        available_challenges:
          type: array
          items:
            $ref: '#/components/schemas/Challenge'
          readOnly: true
      required:
      - available_challenges
      - dog_id
      - id
      - latest_streaks
      - longest_streak_days
      - milestones
      - past_goals
    Badge:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        code:
          enum:
          - first_walk
          - walks_100
          - streak_3
          - streak_7
          - streak_30
          - distance_100
          - distance_500
          - trainings_10
          - outings_5
          - first_challenge
          - challenges_5
          - team_effort
          - early_bird
          - night_owl
          - big_adventure
          type: string
          x-spec-enum-id: ee02489a16775a84
        earned_at:
          type: string
          format: date-time
      required:
      - code
      - dog_id
      - earned_at
      - id
    Challenge:
      type: object
      properties:
        code:
          enum:
          - walks_5
          - walks_20
          - walks_60
          - minutes_120
          - minutes_300
          - minutes_1500
          - streak_3
          - streak_7
          - streak_14
          type: string
          x-spec-enum-id: 9f028f05477fecf7
        metric:
          enum:
          - walk_minutes
          - walks_count
          - streak_days
          type: string
          x-spec-enum-id: c54c6b7aa539cbb7
        target:
          type: integer
        period_days:
          type: integer
      required:
      - code
      - metric
      - period_days
      - target
    ChallengeProgress:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        code:
          enum:
          - walks_5
          - walks_20
          - walks_60
          - minutes_120
          - minutes_300
          - minutes_1500
          - streak_3
          - streak_7
          - streak_14
          type: string
          x-spec-enum-id: 9f028f05477fecf7
        started_at:
          type: string
          format: date-time
        period_start_at:
          type: string
          format: date-time
          readOnly: true
        period_end_at:
          type: string
          format: date-time
          readOnly: true
        metric:
          enum:
          - walk_minutes
          - walks_count
          - streak_days
          type: string
          x-spec-enum-id: c54c6b7aa539cbb7
          readOnly: true
        target:
          type: integer
          readOnly: true
        period_days:
          type: integer
          readOnly: true
        value:
          type: integer
          readOnly: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - code
      - completed_at
      - dog_id
      - id
      - metric
      - period_days
      - period_end_at
      - period_start_at
      - started_at
      - target
      - value
    ChallengeProgressRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          enum:
          - walks_5
          - walks_20
          - walks_60
          - minutes_120
          - minutes_300
          - minutes_1500
          - streak_3
          - streak_7
          - streak_14
          type: string
          x-spec-enum-id: 9f028f05477fecf7
        started_at:
          type: string
          format: date-time
      required:
      - code
      - id
    Clinic:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
          nullable: true
        address:
          type: string
          nullable: true
        phones:
          type: array
          items:
            type: string
        emergency_phones:
          type: array
          items:
            type: string
        website:
          type: string
          nullable: true
        is_emergency:
          type: boolean
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distance_km:
          type: number
          format: double
        opening_hours:
          type: string
          nullable: true
          description: The text as mapped.
        status:
          enum:
          - open
          - closed
          - unknown
          type: string
          x-spec-enum-id: 7078314e57566019
        next_change_at:
          type: string
          format: date-time
          nullable: true
          description: With the clinic's UTC offset. Null if the status holds for
            a week.
        status_comment:
          type: string
          nullable: true
        is_holiday:
          type: boolean
          description: Today is a holiday for which no hours are known.
      required:
      - address
      - distance_km
      - emergency_phones
      - id
      - is_emergency
      - is_holiday
      - lat
      - lng
      - name
      - next_change_at
      - opening_hours
      - phones
      - status
      - status_comment
      - website
    ClinicList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Clinic'
      required:
      - results
    CompleteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the new completion.
        done_at:
          type: string
          format: date-time
          description: A future instant is clamped to now.
        dose:
          type: string
          nullable: true
          description: The dose that the member saw or entered. The default is the
            current one.
          maxLength: 60
        is_repeat:
          type: boolean
          description: True if the member saw that the task is done. The response
            is then 200.
      required:
      - done_at
      - id
    Completion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        state:
          enum:
          - done
          - skipped
          type: string
          x-spec-enum-id: dd100834d7d8322e
        done_at:
          type: string
          format: date-time
        dose:
          type: string
          nullable: true
          maxLength: 60
      required:
      - done_at
      - dose
      - id
      - state
      - user_id
    CompletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - done
          - skipped
          type: string
          x-spec-enum-id: dd100834d7d8322e
        done_at:
          type: string
          format: date-time
        dose:
          type: string
          nullable: true
          minLength: 1
          maxLength: 60
      required:
      - done_at
      - state
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - vet
          - emergency
          - other
          type: string
          x-spec-enum-id: b0d4a5b896536e54
        name:
          type: string
          maxLength: 120
        phone:
          type: string
          maxLength: 40
        address:
          type: string
          nullable: true
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - created_at
      - dog_id
      - id
      - kind
      - lat
      - lng
      - name
      - phone
    ContactRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - vet
          - emergency
          - other
          type: string
          x-spec-enum-id: b0d4a5b896536e54
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
          maxLength: 40
        address:
          type: string
          nullable: true
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - id
      - kind
      - name
      - phone
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        created_at:
          type: string
          format: date-time
        last_seen_at:
          type: string
          format: date-time
        is_current:
          type: boolean
          readOnly: true
      required:
      - created_at
      - id
      - is_current
      - last_seen_at
      - name
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        storage_path:
          type: string
          readOnly: true
        thumbnail_path:
          type: string
          readOnly: true
          nullable: true
        mime:
          enum:
          - image/jpeg
          - application/pdf
          type: string
          x-spec-enum-id: f274901ff38cb9e6
          readOnly: true
        size_bytes:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - dog_id
      - id
      - mime
      - size_bytes
      - storage_path
      - thumbnail_path
      - title
    DocumentUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - file
      - id
      - title
    Dog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        owner_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        breed:
          type: string
          nullable: true
          maxLength: 80
        sex:
          enum:
          - male
          - female
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        birth_date:
          type: string
          format: date
          nullable: true
        neutered:
          type: boolean
        photo_path:
          type: string
          readOnly: true
          nullable: true
        chip_number:
          type: string
          nullable: true
        allergies:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 50
        conditions:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 50
        emergency_contact:
          type: string
          nullable: true
          maxLength: 200
        daily_activity_goal_min:
          type: integer
          maximum: 300
          minimum: 10
        time_zone:
          type: string
          maxLength: 64
        archived_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - allergies
      - archived_at
      - birth_date
      - breed
      - chip_number
      - conditions
      - created_at
      - daily_activity_goal_min
      - dog_id
      - emergency_contact
      - id
      - name
      - neutered
      - owner_id
      - photo_path
      - sex
      - time_zone
    DogRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        breed:
          type: string
          nullable: true
          maxLength: 80
        sex:
          enum:
          - male
          - female
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        birth_date:
          type: string
          format: date
          nullable: true
        neutered:
          type: boolean
        chip_number:
          type: string
          nullable: true
        allergies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
        conditions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
        emergency_contact:
          type: string
          nullable: true
          maxLength: 200
        daily_activity_goal_min:
          type: integer
          maximum: 300
          minimum: 10
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - id
      - name
      - sex
    DoseRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the new completion.
        done_at:
          type: string
          format: date-time
          description: A future instant is clamped to now.
        dose:
          type: string
          nullable: true
          description: The dose that the member saw or entered. The default is the
            current one.
          maxLength: 60
      required:
      - done_at
      - id
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        params:
          type: object
          additionalProperties: {}
        field_errors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - field_errors
      - message
      - params
    Feeding:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
          description: Writable on create only.
        kind:
          enum:
          - meal
          - snack
          - water
          type: string
          x-spec-enum-id: f83e1fb1ec9e15d4
        label:
          type: string
          nullable: true
          maxLength: 80
        amount:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        unit:
          enum:
          - g
          - ml
          - cup
          - piece
          type: string
          x-spec-enum-id: b84364fe9e7fc441
        at:
          type: string
          format: date-time
      required:
      - amount
      - at
      - dog_id
      - id
      - kind
      - label
      - task_id
      - unit
      - user_id
    FeedingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
          nullable: true
          description: Writable on create only.
        kind:
          enum:
          - meal
          - snack
          - water
          type: string
          x-spec-enum-id: f83e1fb1ec9e15d4
        label:
          type: string
          nullable: true
          maxLength: 80
        amount:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        unit:
          enum:
          - g
          - ml
          - cup
          - piece
          type: string
          x-spec-enum-id: b84364fe9e7fc441
        at:
          type: string
          format: date-time
      required:
      - at
      - id
      - kind
    HealthCheck:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        dog_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        url:
          type: string
          readOnly: true
        ends_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - code
      - created_at
      - dog_ids
      - ends_on
      - expires_at
      - id
      - url
    InviteCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    InviteCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ends_on:
          type: string
          format: date
          nullable: true
        other_dog_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Further dogs of the same owner that the code joins.
          maxItems: 50
    InviteOffer:
      type: object
      properties:
        owner_id:
          type: string
          format: uuid
        owner_name:
          type: string
        ends_on:
          type: string
          format: date
          nullable: true
        dogs:
          type: array
          items:
            $ref: '#/components/schemas/InvitedDog'
        new_dogs:
          type: array
          items:
            $ref: '#/components/schemas/InvitedDog'
          description: The dogs that the user is not a member of yet.
      required:
      - dogs
      - ends_on
      - new_dogs
      - owner_id
      - owner_name
    InvitedDog:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    Medication:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        course_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        dose:
          type: string
          maxLength: 60
        form:
          enum:
          - tablet
          - injection
          - drops
          - liquid
          - ointment
          - other
          type: string
          x-spec-enum-id: 7b2e98f35f7284ad
        note:
          type: string
          nullable: true
          maxLength: 2000
        rrule:
          type: string
          maxLength: 100
        times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxItems: 12
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
        supply_count:
          type: integer
          maximum: 9999
          minimum: 0
          nullable: true
        is_supply_low:
          type: boolean
          readOnly: true
      required:
      - course_id
      - dog_id
      - dose
      - end_date
      - form
      - id
      - is_supply_low
      - name
      - note
      - rrule
      - start_date
      - stopped_at
      - supply_count
      - times
    MedicationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        course_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        dose:
          type: string
          minLength: 1
          maxLength: 60
        form:
          enum:
          - tablet
          - injection
          - drops
          - liquid
          - ointment
          - other
          type: string
          x-spec-enum-id: 7b2e98f35f7284ad
        note:
          type: string
          nullable: true
          maxLength: 2000
        rrule:
          type: string
          minLength: 1
          maxLength: 100
        times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxItems: 12
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
        supply_count:
          type: integer
          maximum: 9999
          minimum: 0
          nullable: true
      required:
      - dose
      - id
      - name
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          readOnly: true
        role:
          enum:
          - owner
          - caregiver
          type: string
          x-spec-enum-id: 84277d2f1c22045e
          readOnly: true
        joined_at:
          type: string
          format: date-time
          readOnly: true
        ends_on:
          type: string
          format: date
          nullable: true
        is_former:
          type: boolean
          readOnly: true
      required:
      - display_name
      - dog_id
      - ends_on
      - id
      - is_former
      - joined_at
      - role
      - user_id
    Milestone:
      type: object
      properties:
        code:
          enum:
          - first_walk
          - walks_100
          - streak_3
          - streak_7
          - streak_30
          - distance_100
          - distance_500
          - trainings_10
          - outings_5
          - first_challenge
          - challenges_5
          - team_effort
          - early_bird
          - night_owl
          - big_adventure
          type: string
          x-spec-enum-id: ee02489a16775a84
        value:
          type: integer
        target:
          type: integer
      required:
      - code
      - target
      - value
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
        kind:
          type: string
          maxLength: 40
        record_id:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        body:
          type: string
      required:
      - body
      - dog_id
      - id
      - kind
      - record_id
      - title
    OpenInvites:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
          description: 'Always null: all open invites fit one page.'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
      required:
      - next
      - results
    OpeningDay:
      type: object
      properties:
        date:
          type: string
          format: date
        is_holiday:
          type: boolean
        periods:
          type: array
          items:
            $ref: '#/components/schemas/OpeningPeriod'
          description: Without the closed periods.
      required:
      - date
      - is_holiday
      - periods
    OpeningPeriod:
      type: object
      properties:
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          description: 00:00:00 is the end of the day.
        status:
          enum:
          - open
          - closed
          - unknown
          type: string
          x-spec-enum-id: 7078314e57566019
        comment:
          type: string
          nullable: true
      required:
      - comment
      - end
      - start
      - status
    OpeningWeek:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/OpeningDay'
      required:
      - days
    PaginatedActivityList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Activity'
      required:
      - next
      - results
    PaginatedBadgeList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
      required:
      - next
      - results
    PaginatedChallengeProgressList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeProgress'
      required:
      - next
      - results
    PaginatedContactList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
      required:
      - next
      - results
    PaginatedDocumentList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Document'
      required:
      - next
      - results
    PaginatedDogList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Dog'
      required:
      - next
      - results
    PaginatedFeedingList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feeding'
      required:
      - next
      - results
    PaginatedMedicationList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
      required:
      - next
      - results
    PaginatedMemberList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - next
      - results
    PaginatedRoutineList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Routine'
      required:
      - next
      - results
    PaginatedSymptomList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
      required:
      - next
      - results
    PaginatedTaskList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
      required:
      - next
      - results
    PaginatedVaccinationList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vaccination'
      required:
      - next
      - results
    PaginatedVetVisitList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/VetVisit'
      required:
      - next
      - results
    PaginatedWeightList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Weight'
      required:
      - next
      - results
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        created_at:
          type: string
          format: date-time
        last_used_at:
          type: string
          format: date-time
          nullable: true
      required:
      - created_at
      - id
      - last_used_at
      - name
    PasskeyCredentialRequest:
      type: object
      properties:
        challenge_id:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn credential in its JSON form.
      required:
      - challenge_id
      - credential
    PasskeyOptions:
      type: object
      properties:
        challenge_id:
          type: string
          format: uuid
        options:
          type: object
          additionalProperties: {}
          description: WebAuthn options in their JSON form.
      required:
      - challenge_id
      - options
    PasskeySignInRequest:
      type: object
      properties:
        challenge_id:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn credential in its JSON form.
        device_name:
          type: string
          maxLength: 80
        locale:
          enum:
          - de
          - en
          type: string
          x-spec-enum-id: 982ab9eaa2725610
      required:
      - challenge_id
      - credential
    PastGoal:
      type: object
      properties:
        ends_on:
          type: string
          format: date
        goal_min:
          type: integer
      required:
      - ends_on
      - goal_min
    PatchedActivityRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - walk
          - training
          - outing
          type: string
          x-spec-enum-id: 12d9888a85f235c0
        start_at:
          type: string
          format: date-time
        duration_min:
          type: integer
          maximum: 1440
          minimum: 1
        distance_km:
          type: number
          format: double
          maximum: 200
          minimum: 0.01
          nullable: true
        source:
          enum:
          - manual
          - timer
          - health
          type: string
          x-spec-enum-id: 4fe2f9b02a6d3d6b
        note:
          type: string
          nullable: true
          description: With source=health, it ends with `[health:<sample id>]`.
    PatchedContactRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - vet
          - emergency
          - other
          type: string
          x-spec-enum-id: b0d4a5b896536e54
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
          maxLength: 40
        address:
          type: string
          nullable: true
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    PatchedDocumentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
    PatchedDogUpdateRequest:
      type: object
      description: Allergies and conditions change by addition and removal, so that
        two offline edits both survive.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        breed:
          type: string
          nullable: true
          maxLength: 80
        sex:
          enum:
          - male
          - female
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        birth_date:
          type: string
          format: date
          nullable: true
        neutered:
          type: boolean
        chip_number:
          type: string
          nullable: true
        emergency_contact:
          type: string
          nullable: true
          maxLength: 200
        daily_activity_goal_min:
          type: integer
          maximum: 300
          minimum: 10
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
        add_allergies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
        remove_allergies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
        add_conditions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
        remove_conditions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 50
    PatchedFeedingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
          nullable: true
          description: Writable on create only.
        kind:
          enum:
          - meal
          - snack
          - water
          type: string
          x-spec-enum-id: f83e1fb1ec9e15d4
        label:
          type: string
          nullable: true
          maxLength: 80
        amount:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        unit:
          enum:
          - g
          - ml
          - cup
          - piece
          type: string
          x-spec-enum-id: b84364fe9e7fc441
        at:
          type: string
          format: date-time
    PatchedMedicationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        course_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        dose:
          type: string
          minLength: 1
          maxLength: 60
        form:
          enum:
          - tablet
          - injection
          - drops
          - liquid
          - ointment
          - other
          type: string
          x-spec-enum-id: 7b2e98f35f7284ad
        note:
          type: string
          nullable: true
          maxLength: 2000
        rrule:
          type: string
          minLength: 1
          maxLength: 100
        times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxItems: 12
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
        supply_count:
          type: integer
          maximum: 9999
          minimum: 0
          nullable: true
    PatchedMemberUpdateRequest:
      type: object
      properties:
        ends_on:
          type: string
          format: date
          nullable: true
    PatchedRoutineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        rrule:
          type: string
          minLength: 1
          maxLength: 100
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        starts_on:
          type: string
          format: date
        active:
          type: boolean
    PatchedSymptomRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          type: string
          minLength: 1
          maxLength: 80
        severity:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          nullable: true
          maxLength: 2000
    PatchedTaskRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        title:
          type: string
          minLength: 1
          maxLength: 80
        due_at:
          type: string
          format: date-time
        due_on:
          type: string
          format: date
    PatchedUserRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 40
        locale:
          enum:
          - de
          - en
          type: string
          x-spec-enum-id: 982ab9eaa2725610
    PatchedVaccinationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        given_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
          nullable: true
        document_id:
          type: string
          format: uuid
          nullable: true
    PatchedVetVisitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        clinic_name:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          nullable: true
          maxLength: 2000
    PatchedWeightRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        kg:
          type: number
          format: double
          maximum: 120
          minimum: 0.5
    Place:
      type: object
      properties:
        name:
          type: string
        nearby_city:
          type: string
          nullable: true
        country_code:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country_code
      - lat
      - lng
      - name
      - nearby_city
    PlaceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - results
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    ReopenRequest:
      type: object
      properties:
        completion_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - completion_ids
    Replay:
      type: object
      description: The body of a successful write whose Idempotency-Key was used before.
      properties:
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
    Routine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        medication_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        title:
          type: string
          maxLength: 80
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        rrule:
          type: string
          maxLength: 100
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        starts_on:
          type: string
          format: date
        active:
          type: boolean
        next_due_on:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - active
      - category
      - dog_id
      - id
      - medication_id
      - next_due_on
      - rrule
      - starts_on
      - time
      - title
    RoutineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        rrule:
          type: string
          minLength: 1
          maxLength: 100
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        starts_on:
          type: string
          format: date
        active:
          type: boolean
      required:
      - category
      - id
      - rrule
      - time
      - title
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - de
          - en
          type: string
          x-spec-enum-id: 982ab9eaa2725610
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SkipRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the new completion.
        done_at:
          type: string
          format: date-time
          description: A future instant is clamped to now.
      required:
      - done_at
      - id
    Streak:
      type: object
      properties:
        day_count:
          type: integer
        start_at:
          type: string
          format: date-time
        end_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
      required:
      - day_count
      - end_at
      - expires_at
      - start_at
    Symptom:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        at:
          type: string
          format: date-time
        kind:
          type: string
          maxLength: 80
        severity:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - at
      - dog_id
      - id
      - kind
      - note
      - severity
      - user_id
    SymptomRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          type: string
          minLength: 1
          maxLength: 80
        severity:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - at
      - id
      - kind
      - severity
    SyncDog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cursor:
          type: string
        is_snapshot:
          type: boolean
        records:
          $ref: '#/components/schemas/SyncRecords'
        deleted_ids:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              format: uuid
      required:
      - cursor
      - deleted_ids
      - id
      - is_snapshot
      - records
    SyncRecords:
      type: object
      description: The records of each collection that changed; a snapshot has every
        collection.
      properties:
        dogs:
          type: array
          items:
            $ref: '#/components/schemas/Dog'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        routines:
          type: array
          items:
            $ref: '#/components/schemas/Routine'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        feedings:
          type: array
          items:
            $ref: '#/components/schemas/Feeding'
        activities:
          type: array
          items:
            $ref: '#/components/schemas/Activity'
        activity_summaries:
          type: array
          items:
            $ref: '#/components/schemas/ActivitySummary'
        challenges:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeProgress'
        badges:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
        vaccinations:
          type: array
          items:
            $ref: '#/components/schemas/Vaccination'
        vet_visits:
          type: array
          items:
            $ref: '#/components/schemas/VetVisit'
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
        weights:
          type: array
          items:
            $ref: '#/components/schemas/Weight'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
    SyncRequest:
      type: object
      properties:
        cursors:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 64
        acknowledged_notification_ids:
          type: array
          items:
            type: string
            format: uuid
    SyncResponse:
      type: object
      properties:
        dogs:
          type: array
          items:
            $ref: '#/components/schemas/SyncDog'
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        window_start:
          type: string
          format: date-time
          description: Snapshots omit older log entries and tasks.
      required:
      - dogs
      - notifications
      - window_start
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        origin:
          enum:
          - routine
          - manual
          - extra_dose
          - vaccination
          type: string
          x-spec-enum-id: f76acd4f736b9dba
          readOnly: true
        routine_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        medication_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        title:
          type: string
          maxLength: 80
        dose:
          type: string
          readOnly: true
          nullable: true
        due_at:
          type: string
          format: date-time
        due_on:
          type: string
          format: date
        due_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          readOnly: true
          nullable: true
        state:
          enum:
          - open
          - done
          - skipped
          type: string
          x-spec-enum-id: 500be10304288cbf
          readOnly: true
        done_by_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        done_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completions:
          type: array
          items:
            $ref: '#/components/schemas/Completion'
          readOnly: true
      required:
      - category
      - completions
      - dog_id
      - done_at
      - done_by_id
      - dose
      - due_at
      - due_on
      - due_time
      - id
      - medication_id
      - origin
      - routine_id
      - state
      - title
    TaskRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - feeding
          - medication
          - appointment
          - prevention
          - activity
          - other
          type: string
          x-spec-enum-id: 0df00ea6abec6486
        title:
          type: string
          minLength: 1
          maxLength: 80
        due_at:
          type: string
          format: date-time
        due_on:
          type: string
          format: date
      required:
      - category
      - id
      - title
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        display_name:
          type: string
          maxLength: 40
        locale:
          enum:
          - de
          - en
          type: string
          x-spec-enum-id: 982ab9eaa2725610
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - display_name
      - email
      - id
      - locale
    Vaccination:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        given_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
          nullable: true
        document_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - document_id
      - dog_id
      - due_on
      - given_on
      - id
      - name
      - task_id
    VaccinationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        given_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
          nullable: true
        document_id:
          type: string
          format: uuid
          nullable: true
      required:
      - given_on
      - id
      - name
    VerifyCodeRequest:
      type: object
      properties:
        device_name:
          type: string
          maxLength: 80
        locale:
          enum:
          - de
          - en
          type: string
          x-spec-enum-id: 982ab9eaa2725610
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    VetVisit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
        clinic_name:
          type: string
          maxLength: 120
        reason:
          type: string
          maxLength: 120
        notes:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - at
      - clinic_name
      - dog_id
      - id
      - notes
      - reason
    VetVisitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        clinic_name:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - at
      - clinic_name
      - id
      - reason
    Weight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dog_id:
          type: string
          format: uuid
          readOnly: true
        'on':
          type: string
          format: date
        kg:
          type: number
          format: double
          maximum: 120
          minimum: 0.5
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - dog_id
      - id
      - kg
      - 'on'
    WeightRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        'on':
          type: string
          format: date
        kg:
          type: number
          format: double
          maximum: 120
          minimum: 0.5
      required:
      - id
      - kg
      - 'on'
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
