openapi: 3.0.3
info:
  title: Shelfhop API
  version: 1.1.1
paths:
  /api/v1/auth/email/request:
    post:
      operationId: request_email_verification
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/email/verify:
    post:
      operationId: verify_email
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/login:
    post:
      operationId: sign_in_with_password
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/logout:
    post:
      operationId: revoke_session
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/options:
    get:
      operationId: get_sign_in_options
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/password/change:
    post:
      operationId: change_password
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/password/request:
    post:
      operationId: request_password_reset
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/password/reset:
    post:
      operationId: reset_password
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/phone/request:
    post:
      operationId: request_phone_code
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneCodeSent'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/phone/verify:
    post:
      operationId: sign_in_with_phone
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/refresh:
    post:
      operationId: refresh_session
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/register:
    post:
      operationId: register_user
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/blocks:
    get:
      operationId: list_blocks
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/blocks/{user_id}:
    put:
      operationId: block_user
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblock_user
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/board-posts/{post_id}:
    delete:
      operationId: delete_board_post
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - board-posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/books:
    get:
      operationId: search_catalog
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: text
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/books/{book_id}/thread:
    get:
      operationId: get_thread
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/books/{book_id}/thread/posts:
    get:
      operationId: list_thread_posts
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadPostList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: create_thread_post
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadPostInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPost'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/books/{book_id}/thread/presences:
    get:
      operationId: list_thread_presences
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPresenceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/books/isbn/{isbn}:
    get:
      operationId: lookup_isbn
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: isbn
        schema:
          type: string
        required: true
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities:
    get:
      operationId: list_communities
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: scope
        schema:
          allOf:
          - $ref: '#/components/schemas/CommunityScope'
        description: joined includes pending requests; discover is the rest of the
          user's city.
        required: true
      - in: query
        name: text
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommunityList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: create_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - communities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommunityInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}:
    get:
      operationId: get_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: update_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommunityInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/admin:
    put:
      operationId: transfer_admin_role
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/join-requests/{user_id}:
    delete:
      operationId: decline_join_request
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/join-requests/{user_id}/approve:
    post:
      operationId: approve_join_request
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/listings:
    get:
      operationId: list_community_listings
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: text
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/members:
    get:
      operationId: list_community_members
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: state
        schema:
          allOf:
          - $ref: '#/components/schemas/MembershipState'
          default: active
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/membership:
    put:
      operationId: join_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: leave_community
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/posts:
    get:
      operationId: list_board_posts
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          $ref: '#/components/schemas/BoardPostKind'
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBoardPostList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: create_board_post
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardPostInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardPost'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/ranking:
    get:
      operationId: list_community_ranking
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRankingEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/communities/{community_id}/removed-members/{user_id}:
    put:
      operationId: remove_community_member
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: revoke_member_removal
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: community_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - communities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/conversations:
    get:
      operationId: list_conversations
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: filter
        schema:
          allOf:
          - $ref: '#/components/schemas/ConversationFilter'
          default: all
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: open_conversation
      description: Return the conversation with `user_id`, and create it if there
        is none.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConversationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/conversations/{conversation_id}:
    get:
      operationId: get_conversation
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/conversations/{conversation_id}/messages:
    get:
      operationId: list_messages
      description: Newest first.
      parameters:
      - in: query
        name: before_sequence
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/conversations/{conversation_id}/read:
    post:
      operationId: mark_conversation_read
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/conversations/counts:
    get:
      operationId: get_conversation_counts
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationCounts'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/device-tokens:
    put:
      operationId: register_device_token
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - device-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges:
    get:
      operationId: list_exchanges
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: query
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExchangeList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: propose_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - exchanges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}:
    get:
      operationId: get_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}/accept:
    post:
      operationId: accept_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}/cancel:
    post:
      operationId: cancel_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}/complete:
    post:
      operationId: complete_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}/decline:
    post:
      operationId: decline_exchange
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exchanges/{exchange_id}/meeting:
    put:
      operationId: set_meeting
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: exchange_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exchanges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMeetingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/health:
    get:
      operationId: get_health
      description: 503 without PostgreSQL. Without Redis the API still serves, so
        the status stays 200.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/imports:
    post:
      operationId: create_import
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/imports/{import_id}:
    get:
      operationId: get_import
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/imports/{import_id}/start:
    post:
      operationId: start_import
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportStartRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/library-export:
    get:
      operationId: export_library
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - library-export
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/library-items:
    get:
      operationId: list_library_items
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          $ref: '#/components/schemas/LibraryItemKind'
        required: true
      - in: query
        name: page_size
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 20
      tags:
      - library-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLibraryItemList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: create_library_item
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - library-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LibraryItemCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/library-items/{item_id}:
    get:
      operationId: get_library_item
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: update_library_item
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LibraryItemUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_library_item
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/library-items/{item_id}/photos/{photo_id}:
    put:
      operationId: upload_item_photo
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ItemPhotoUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_item_photo
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/listings/{item_id}:
    get:
      operationId: get_listing
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/matches:
    get:
      operationId: list_matches
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - matches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/matches/{user_id}/dismissal:
    put:
      operationId: dismiss_match
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: restore_match
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me:
    get:
      operationId: get_me
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: update_profile
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_account
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me/notification-preferences:
    get:
      operationId: get_notification_preferences
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: update_notification_preferences
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me/photo:
    put:
      operationId: upload_profile_photo
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ProfilePhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_profile_photo
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me/privacy:
    patch:
      operationId: update_privacy
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPrivacyRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/ratings:
    post:
      operationId: create_rating
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - ratings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRatingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rating'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/reading-now:
    get:
      operationId: list_reading_now
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - reading-now
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/reports:
    post:
      operationId: create_report
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/search:
    get:
      operationId: search_listings
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: query
        name: cell
        schema:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^-?[0-9]{1,2}(\.[0-9]{1,15})?,-?[0-9]{1,3}(\.[0-9]{1,15})?$
          maxItems: 50
        description: '`lat,lng` of map cells. Restricts the results to them.'
      - in: query
        name: city
        schema:
          type: integer
        description: Moves the centre of the search to this city.
      - in: query
        name: condition
        schema:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItemCondition'
          maxItems: 5
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: genre
        schema:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 25
      - in: query
        name: language
        schema:
          type: array
          items:
            $ref: '#/components/schemas/Language'
          maxItems: 183
      - in: query
        name: mode
        schema:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItemMode'
          maxItems: 3
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 10
      - in: query
        name: text
        schema:
          type: string
          maxLength: 300
        description: Words of a title or author, or an ISBN. Without it, every listing
          matches.
      tags:
      - search
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/search/map:
    get:
      operationId: get_search_map
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: query
        name: city
        schema:
          type: integer
        description: Moves the centre of the search to this city.
      - in: query
        name: condition
        schema:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItemCondition'
          maxItems: 5
      - in: query
        name: genre
        schema:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 25
      - in: query
        name: language
        schema:
          type: array
          items:
            $ref: '#/components/schemas/Language'
          maxItems: 183
      - in: query
        name: mode
        schema:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItemMode'
          maxItems: 3
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 10
      - in: query
        name: text
        schema:
          type: string
          maxLength: 300
        description: Words of a title or author, or an ISBN. Without it, every listing
          matches.
      tags:
      - search
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchMap'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/search/nearby-count:
    get:
      operationId: get_nearby_count
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      tags:
      - search
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/thread-posts/{post_id}:
    delete:
      operationId: delete_thread_post
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thread-posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/users/{user_id}:
    get:
      operationId: get_user_profile
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/users/{user_id}/library-items:
    get:
      operationId: list_user_items
      description: Newest first. Reserved items are included, and gone items are not.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          $ref: '#/components/schemas/ProfileItemKind'
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedItemSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/users/{user_id}/ratings:
    get:
      operationId: list_user_ratings
      description: 'Base of every view: validate the input, call one service or selector,
        serialize.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRatingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
components:
  schemas:
    AdminInputRequest:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
      required:
      - user_id
    Block:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserIdentity'
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - user
    BoardPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserIdentity'
        text:
          type: string
        is_hidden:
          type: boolean
          description: True only in the author's own view.
        created_at:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/BoardPostKind'
        book:
          allOf:
          - $ref: '#/components/schemas/Book'
          nullable: true
      required:
      - author
      - book
      - created_at
      - id
      - is_hidden
      - kind
      - text
    BoardPostInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the first result.
        kind:
          $ref: '#/components/schemas/BoardPostKind'
        text:
          type: string
          minLength: 1
          maxLength: 500
        book_id:
          type: string
          format: uuid
          nullable: true
      required:
      - kind
      - text
    BoardPostKind:
      type: string
      enum:
      - seeking
      - have
    Book:
      type: object
      properties:
        id:
          type: string
          format: uuid
        work_id:
          type: string
          format: uuid
        isbn13:
          type: string
          nullable: true
        title:
          type: string
        authors:
          type: array
          items:
            type: string
        language:
          type: string
          description: ISO 639-1 code; empty when unknown.
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        cover_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - authors
      - cover_url
      - genres
      - id
      - isbn13
      - language
      - title
      - work_id
    BookDetailsRequest:
      type: object
      description: A book that the user typed.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 300
        authors:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 10
        isbn:
          type: string
          nullable: true
          minLength: 1
        language:
          oneOf:
          - $ref: '#/components/schemas/Language'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 25
      required:
      - title
    CancellationReason:
      type: string
      enum:
      - withdrawn
      - expired
      - item_removed
      - item_changed
      - item_gone
      - user_blocked
      - user_deleted
      - user_suspended
    CardPayload:
      type: object
      description: The exchange as it was right after the transition that the card
        records.
      properties:
        exchange_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ExchangeKind'
        state:
          $ref: '#/components/schemas/ExchangeState'
        cancellation_reason:
          oneOf:
          - $ref: '#/components/schemas/CancellationReason'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
      required:
      - cancellation_reason
      - exchange_id
      - kind
      - state
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        country:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        time_zone:
          type: string
      required:
      - country
      - id
      - lat
      - lng
      - name
      - time_zone
    Community:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/CommunityType'
        city:
          $ref: '#/components/schemas/City'
        description:
          type: string
        join_policy:
          $ref: '#/components/schemas/CommunityJoinPolicy'
        member_count:
          type: integer
        membership_state:
          oneOf:
          - $ref: '#/components/schemas/MembershipState'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        is_admin:
          type: boolean
          readOnly: true
        request_count:
          type: integer
          description: Waiting requests; 0 except for the admin.
      required:
      - city
      - description
      - id
      - is_admin
      - join_policy
      - member_count
      - membership_state
      - name
      - request_count
      - type
    CommunityDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/CommunityType'
        city:
          $ref: '#/components/schemas/City'
        description:
          type: string
        join_policy:
          $ref: '#/components/schemas/CommunityJoinPolicy'
        member_count:
          type: integer
        membership_state:
          oneOf:
          - $ref: '#/components/schemas/MembershipState'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        is_admin:
          type: boolean
          readOnly: true
        request_count:
          type: integer
          description: Waiting requests; 0 except for the admin.
        preview_members:
          type: array
          items:
            $ref: '#/components/schemas/UserIdentity'
          readOnly: true
          description: Empty for a non-member.
      required:
      - city
      - description
      - id
      - is_admin
      - join_policy
      - member_count
      - membership_state
      - name
      - preview_members
      - request_count
      - type
    CommunityInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 3
          maxLength: 60
        type:
          $ref: '#/components/schemas/CommunityType'
        city_id:
          type: integer
        description:
          type: string
          maxLength: 1000
        join_policy:
          $ref: '#/components/schemas/CommunityJoinPolicy'
      required:
      - city_id
      - description
      - join_policy
      - name
      - type
    CommunityJoinPolicy:
      type: string
      enum:
      - open
      - approval
    CommunityScope:
      type: string
      enum:
      - joined
      - discover
      - all
    CommunityType:
      type: string
      enum:
      - neighborhood
      - university
      - club
      - other
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        peer:
          $ref: '#/components/schemas/Peer'
        status:
          $ref: '#/components/schemas/ConversationStatus'
        last_message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        unread_count:
          type: integer
        last_read_sequence:
          type: integer
        peer_last_read_sequence:
          type: integer
        exchange:
          allOf:
          - $ref: '#/components/schemas/Exchange'
          nullable: true
          description: The latest open exchange, or else the latest one to rate.
      required:
      - exchange
      - id
      - last_message
      - last_read_sequence
      - peer
      - peer_last_read_sequence
      - status
      - unread_count
    ConversationCounts:
      type: object
      properties:
        exchanges:
          type: integer
        unread:
          type: integer
      required:
      - exchanges
      - unread
    ConversationFilter:
      type: string
      enum:
      - all
      - exchanges
      - unread
    ConversationStatus:
      type: string
      enum:
      - open
      - blocked
      - closed
    DeviceTokenPlatform:
      type: string
      enum:
      - ios
      - android
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        platform:
          $ref: '#/components/schemas/DeviceTokenPlatform'
      required:
      - platform
      - token
    EmailCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Exchange:
      type: object
      description: An exchange as one of its two users sees it.
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        proposer_id:
          type: string
          format: uuid
        receiver_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ExchangeKind'
        state:
          $ref: '#/components/schemas/ExchangeState'
        cancellation_reason:
          oneOf:
          - $ref: '#/components/schemas/CancellationReason'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        give_item_id:
          type: string
          format: uuid
          nullable: true
        return_item_id:
          type: string
          format: uuid
          nullable: true
        give_book:
          $ref: '#/components/schemas/Book'
        return_book:
          allOf:
          - $ref: '#/components/schemas/Book'
          nullable: true
        is_waiting:
          type: boolean
          description: True for a proposal with an item that another exchange has
            reserved.
        time_zone:
          type: string
        meeting:
          allOf:
          - $ref: '#/components/schemas/Meeting'
          nullable: true
        completed_by:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        can_rate:
          type: boolean
          readOnly: true
        expires_at:
          type: string
          format: date-time
          nullable: true
        updated_at:
          type: string
          format: date-time
      required:
      - can_rate
      - cancellation_reason
      - completed_by
      - conversation_id
      - expires_at
      - give_book
      - give_item_id
      - id
      - is_waiting
      - kind
      - meeting
      - proposer_id
      - receiver_id
      - return_book
      - return_item_id
      - state
      - time_zone
      - updated_at
    ExchangeKind:
      type: string
      enum:
      - two_way
      - offered_gift
      - requested_gift
    ExchangeState:
      type: string
      enum:
      - proposed
      - accepted
      - declined
      - cancelled
      - meeting_set
      - completed_one
      - completed
    ExchangeUpdate:
      type: object
      properties:
        exchange_id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ExchangeState'
      required:
      - conversation_id
      - exchange_id
      - state
    Genre:
      type: string
      enum:
      - fiction
      - classics
      - fantasy
      - science_fiction
      - mystery
      - thriller
      - horror
      - romance
      - historical_fiction
      - adventure
      - young_adult
      - children
      - comics
      - poetry
      - drama
      - biography
      - history
      - science
      - philosophy
      - self_help
      - business
      - art
      - cooking
      - travel
      - nonfiction
    Health:
      type: object
      properties:
        is_redis_available:
          type: boolean
      required:
      - is_redis_available
    ImportAddedCounts:
      type: object
      properties:
        offered:
          type: integer
        wanted:
          type: integer
        reading:
          type: integer
        read:
          type: integer
      required:
      - offered
      - read
      - reading
      - wanted
    ImportDestinationRequest:
      type: object
      properties:
        shelf:
          type: string
        kind:
          $ref: '#/components/schemas/LibraryItemKind'
      required:
      - kind
      - shelf
    ImportFormat:
      type: string
      enum:
      - goodreads
      - storygraph
      - librarything
      - shelfhop
      - plain
    ImportResult:
      type: object
      properties:
        added_counts:
          $ref: '#/components/schemas/ImportAddedCounts'
        duplicate_count:
          type: integer
        skipped_count:
          type: integer
        failed_count:
          type: integer
        failures:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowFailure'
          description: The first 200 failed rows.
      required:
      - added_counts
      - duplicate_count
      - failed_count
      - failures
      - skipped_count
    ImportRowError:
      type: string
      enum:
      - missing_title
      - unknown_isbn
      - invalid_encoding
      - extra_cells
    ImportRowFailure:
      type: object
      properties:
        row_number:
          type: integer
        text:
          type: string
        error:
          $ref: '#/components/schemas/ImportRowError'
      required:
      - error
      - row_number
      - text
    ImportShelf:
      type: object
      properties:
        name:
          type: string
          description: Lowercase; empty for rows with no shelf.
        row_count:
          type: integer
        owned_row_count:
          type: integer
        suggested_kind:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemKind'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
      required:
      - name
      - owned_row_count
      - row_count
      - suggested_kind
    ImportStartRequest:
      type: object
      properties:
        destinations:
          type: array
          items:
            $ref: '#/components/schemas/ImportDestinationRequest'
          description: A shelf that is not listed is skipped.
          maxItems: 30
        offers_owned_books:
          type: boolean
          default: false
          description: Offer the rows marked as owned, whatever their shelf.
        condition:
          allOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          default: good
        mode:
          allOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          default: either
      required:
      - destinations
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ItemPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        thumbnail_url:
          type: string
          readOnly: true
      required:
      - id
      - thumbnail_url
      - url
    ItemPhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ItemSummary:
      type: object
      description: What any user may see of an item. Needs `select_related("book")`.
      properties:
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/Book'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        status:
          $ref: '#/components/schemas/LibraryItemStatus'
      required:
      - book
      - condition
      - id
      - mode
      - status
    Language:
      type: string
      enum:
      - aa
      - ab
      - ae
      - af
      - ak
      - am
      - an
      - ar
      - as
      - av
      - ay
      - az
      - ba
      - be
      - bg
      - bi
      - bm
      - bn
      - bo
      - br
      - bs
      - ca
      - ce
      - ch
      - co
      - cr
      - cs
      - cu
      - cv
      - cy
      - da
      - de
      - dv
      - dz
      - ee
      - el
      - en
      - eo
      - es
      - et
      - eu
      - fa
      - ff
      - fi
      - fj
      - fo
      - fr
      - fy
      - ga
      - gd
      - gl
      - gn
      - gu
      - gv
      - ha
      - he
      - hi
      - ho
      - hr
      - ht
      - hu
      - hy
      - hz
      - ia
      - id
      - ie
      - ig
      - ii
      - ik
      - io
      - is
      - it
      - iu
      - ja
      - jv
      - ka
      - kg
      - ki
      - kj
      - kk
      - kl
      - km
      - kn
      - ko
      - kr
      - ks
      - ku
      - kv
      - kw
      - ky
      - la
      - lb
      - lg
      - li
      - ln
      - lo
      - lt
      - lu
      - lv
      - mg
      - mh
      - mi
      - mk
      - ml
      - mn
      - mr
      - ms
      - mt
      - my
      - na
      - nb
      - nd
      - ne
      - ng
      - nl
      - nn
      - 'no'
      - nr
      - nv
      - ny
      - oc
      - oj
      - om
      - or
      - os
      - pa
      - pi
      - pl
      - ps
      - pt
      - qu
      - rm
      - rn
      - ro
      - ru
      - rw
      - sa
      - sc
      - sd
      - se
      - sg
      - si
      - sk
      - sl
      - sm
      - sn
      - so
      - sq
      - sr
      - ss
      - st
      - su
      - sv
      - sw
      - ta
      - te
      - tg
      - th
      - ti
      - tk
      - tl
      - tn
      - to
      - tr
      - ts
      - tt
      - tw
      - ty
      - ug
      - uk
      - ur
      - uz
      - ve
      - vi
      - vo
      - wa
      - wo
      - xh
      - yi
      - yo
      - za
      - zh
      - zu
    LibraryExport:
      type: object
      properties:
        csv:
          type: string
      required:
      - csv
    LibraryImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/LibraryImportState'
        format:
          $ref: '#/components/schemas/ImportFormat'
        row_count:
          type: integer
        invalid_isbn_row_count:
          type: integer
        shelves:
          type: array
          items:
            $ref: '#/components/schemas/ImportShelf'
        progress:
          type: number
          format: double
          description: From 0 to 1.
        result:
          allOf:
          - $ref: '#/components/schemas/ImportResult'
          nullable: true
      required:
      - format
      - id
      - invalid_isbn_row_count
      - progress
      - result
      - row_count
      - shelves
      - state
    LibraryImportState:
      type: string
      enum:
      - uploaded
      - running
      - completed
      - failed
    LibraryItem:
      type: object
      description: An item as its owner sees it.
      properties:
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/Book'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        status:
          $ref: '#/components/schemas/LibraryItemStatus'
        kind:
          $ref: '#/components/schemas/LibraryItemKind'
        note:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ItemPhoto'
        want_count:
          type: integer
          description: How many other users in the city want the book; 0 unless the
            item is offered.
          readOnly: true
      required:
      - book
      - condition
      - id
      - kind
      - mode
      - note
      - photos
      - status
      - want_count
    LibraryItemCondition:
      type: string
      enum:
      - new
      - like_new
      - good
      - fair
      - worn
    LibraryItemCreateRequest:
      type: object
      description: Takes either `book_id` or `book`. `condition` and `mode` apply
        to an offered item only.
      properties:
        kind:
          $ref: '#/components/schemas/LibraryItemKind'
        book_id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/BookDetailsRequest'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 500
        id:
          type: string
          format: uuid
          description: Generated by the phone.
      required:
      - id
      - kind
    LibraryItemKind:
      type: string
      enum:
      - offered
      - wanted
      - reading
      - read
    LibraryItemMode:
      type: string
      enum:
      - exchange
      - give
      - either
    LibraryItemStatus:
      type: string
      enum:
      - available
      - reserved
      - gone
    LibraryItemUpdateRequest:
      type: object
      description: Takes either `book_id` or `book`. `condition` and `mode` apply
        to an offered item only.
      properties:
        kind:
          $ref: '#/components/schemas/LibraryItemKind'
        book_id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/BookDetailsRequest'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - kind
    Listing:
      type: object
      description: An offered item with its owner. Needs `select_related("book", "owner")`.
      properties:
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/Book'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        status:
          $ref: '#/components/schemas/LibraryItemStatus'
        owner:
          $ref: '#/components/schemas/UserSummary'
      required:
      - book
      - condition
      - id
      - mode
      - owner
      - status
    ListingDetail:
      type: object
      properties:
        listing:
          $ref: '#/components/schemas/Listing'
        note:
          type: string
        created_at:
          type: string
          format: date-time
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ItemPhoto'
        reading_count:
          type: integer
          description: Other users in the viewer's city.
        offers_wanted_by_owner:
          type: array
          items:
            $ref: '#/components/schemas/ItemSummary'
          description: The viewer's offers.
        other_offers:
          type: array
          items:
            $ref: '#/components/schemas/ItemSummary'
          description: The owner's newest offers.
      required:
      - created_at
      - listing
      - note
      - offers_wanted_by_owner
      - other_offers
      - photos
      - reading_count
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MapCell:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        count:
          type: integer
      required:
      - count
      - lat
      - lng
    Match:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        kind:
          $ref: '#/components/schemas/MatchKind'
        score:
          type: integer
          description: 2 for a mutual match, otherwise 1.
        their_item:
          allOf:
          - $ref: '#/components/schemas/ItemSummary'
          nullable: true
          description: An offer of `user` that the viewer wants.
        their_book_count:
          type: integer
          description: Includes `their_item`.
        my_item:
          allOf:
          - $ref: '#/components/schemas/ItemSummary'
          nullable: true
          description: An offer of the viewer that `user` wants.
        my_book_count:
          type: integer
          description: Includes `my_item`.
      required:
      - kind
      - my_book_count
      - my_item
      - score
      - their_book_count
      - their_item
      - user
    MatchKind:
      type: string
      enum:
      - mutual
      - gift
      - exchange_offer
      - wants_my_book
    MatchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        next_cursor:
          type: string
          nullable: true
        total_count:
          type: integer
      required:
      - next_cursor
      - results
      - total_count
    MatchUpdate:
      type: object
      description: The recipient's matches may have changed; the app reads them again
        over HTTP.
      properties:
        updated_at:
          type: string
          format: date-time
      required:
      - updated_at
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        photo_url:
          type: string
          nullable: true
          readOnly: true
        email:
          type: string
          nullable: true
        is_email_verified:
          type: boolean
        phone:
          type: string
          nullable: true
        is_profile_complete:
          type: boolean
        languages:
          type: array
          items:
            $ref: '#/components/schemas/Language'
        city:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
          readOnly: true
        position:
          allOf:
          - $ref: '#/components/schemas/Position'
          nullable: true
          readOnly: true
        is_location_manual:
          type: boolean
        are_listings_paused:
          type: boolean
        is_reading_hidden:
          type: boolean
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        exchanges_done:
          type: integer
        created_at:
          type: string
          format: date-time
      required:
      - are_listings_paused
      - city
      - created_at
      - display_name
      - email
      - exchanges_done
      - id
      - is_email_verified
      - is_location_manual
      - is_profile_complete
      - is_reading_hidden
      - languages
      - phone
      - photo_url
      - position
      - rating_avg
      - rating_count
    Meeting:
      type: object
      properties:
        label:
          type: string
        starts_at:
          type: string
          format: date-time
        local_time:
          type: string
          pattern: ^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$
          description: The wall clock in the exchange's time_zone.
        pin:
          allOf:
          - $ref: '#/components/schemas/Position'
          nullable: true
          description: Null once erased.
      required:
      - label
      - local_time
      - pin
      - starts_at
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserSummary'
        is_admin:
          type: boolean
          readOnly: true
        joined_at:
          type: string
          format: date-time
      required:
      - id
      - is_admin
      - joined_at
      - user
    MembershipState:
      type: string
      enum:
      - pending
      - active
      - removed
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        sequence:
          type: integer
          description: Counts from 1 in each conversation; no gaps.
        sender_id:
          type: string
          format: uuid
          nullable: true
        type:
          $ref: '#/components/schemas/MessageType'
        body:
          type: string
        payload:
          allOf:
          - $ref: '#/components/schemas/CardPayload'
          nullable: true
        is_removed:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - body
      - conversation_id
      - created_at
      - id
      - is_removed
      - payload
      - sender_id
      - sequence
      - type
    MessageType:
      type: string
      enum:
      - text
      - proposal
      - response
      - meeting
      - completion
    NearbyCount:
      type: object
      properties:
        count:
          type: integer
        is_capped:
          type: boolean
          description: There may be more listings than `count`.
      required:
      - count
      - is_capped
    NewConversationRequest:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
      required:
      - user_id
    NewMeetingRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 80
        local_time:
          type: string
          pattern: ^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$
          description: The wall clock in the exchange's time_zone.
          minLength: 1
        pin:
          $ref: '#/components/schemas/PositionRequest'
      required:
      - label
      - local_time
      - pin
    NewMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Made by the phone; a repeat returns the first result.
        conversation_id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - conversation_id
      - id
    NewRatingRequest:
      type: object
      properties:
        exchange_id:
          type: string
          format: uuid
        stars:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 300
      required:
      - exchange_id
      - stars
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/NotificationCategory'
        title:
          type: string
        body:
          type: string
        subject_type:
          $ref: '#/components/schemas/NotificationSubjectType'
        subject_id:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - category
      - id
      - subject_id
      - subject_type
      - title
    NotificationCategory:
      type: string
      enum:
      - matches
      - messages
      - exchanges
      - communities
    NotificationPreferences:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        exchanges:
          type: boolean
        communities:
          type: boolean
        unread_email:
          type: boolean
      required:
      - communities
      - exchanges
      - matches
      - messages
      - unread_email
    NotificationSubjectType:
      type: string
      enum:
      - conversation
      - matches
      - community
    PaginatedBlockList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        next_cursor:
          type: string
          nullable: true
    PaginatedBoardPostList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BoardPost'
        next_cursor:
          type: string
          nullable: true
    PaginatedBookList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Book'
        next_cursor:
          type: string
          nullable: true
    PaginatedCommunityList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Community'
        next_cursor:
          type: string
          nullable: true
    PaginatedConversationList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next_cursor:
          type: string
          nullable: true
    PaginatedExchangeList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Exchange'
        next_cursor:
          type: string
          nullable: true
    PaginatedItemSummaryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ItemSummary'
        next_cursor:
          type: string
          nullable: true
    PaginatedLibraryItemList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItem'
        next_cursor:
          type: string
          nullable: true
    PaginatedListingList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        next_cursor:
          type: string
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next_cursor:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next_cursor:
          type: string
          nullable: true
    PaginatedPresenceList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Presence'
        next_cursor:
          type: string
          nullable: true
    PaginatedRankingEntryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RankingEntry'
        next_cursor:
          type: string
          nullable: true
    PaginatedRatingList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Rating'
        next_cursor:
          type: string
          nullable: true
    PaginatedThreadList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        next_cursor:
          type: string
          nullable: true
    PaginatedThreadPostList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThreadPost'
        next_cursor:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - current_password
      - new_password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
      - password
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        exchanges:
          type: boolean
        communities:
          type: boolean
        unread_email:
          type: boolean
    PatchedPrivacyRequest:
      type: object
      properties:
        are_listings_paused:
          type: boolean
        is_reading_hidden:
          type: boolean
    Peer:
      type: object
      description: The other user of a conversation. A block hides where that user
        is.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        photo_url:
          type: string
          nullable: true
          readOnly: true
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        exchanges_done:
          type: integer
        city_name:
          type: string
          nullable: true
          readOnly: true
        distance_km:
          type: integer
          nullable: true
          readOnly: true
        is_deleted:
          type: boolean
      required:
      - city_name
      - display_name
      - distance_km
      - exchanges_done
      - id
      - is_deleted
      - photo_url
      - rating_avg
      - rating_count
    PhoneCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        country:
          type: string
          minLength: 1
          description: ISO 3166-1 code, for a number without a `+`.
          pattern: ^[A-Z]{2}$
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - phone
    PhoneCodeSent:
      type: object
      properties:
        phone:
          type: string
          description: The number in E.164 form.
      required:
      - phone
    PhoneRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        country:
          type: string
          minLength: 1
          description: ISO 3166-1 code, for a number without a `+`.
          pattern: ^[A-Z]{2}$
      required:
      - phone
    Position:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    Presence:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserIdentity'
        live_until:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - live_until
      - user
    PresenceUpdate:
      type: object
      properties:
        work_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        live_until:
          type: string
          format: date-time
          nullable: true
        is_renewal:
          type: boolean
          description: True when only live_until changed; otherwise the list or its
            order changed.
      required:
      - is_renewal
      - live_until
      - user_id
      - work_id
    ProfileItemKind:
      type: string
      enum:
      - offered
      - wanted
    ProfilePhotoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        languages:
          type: array
          items:
            $ref: '#/components/schemas/Language'
          maxItems: 10
          minItems: 1
        city_id:
          type: integer
        position:
          allOf:
          - $ref: '#/components/schemas/PositionRequest'
          nullable: true
          description: Null when the city was chosen by hand. Rounded to 0.01 degree.
      required:
      - city_id
      - display_name
      - languages
      - position
    ProposalRequest:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        give_item_id:
          type: string
          format: uuid
          description: In a two-way exchange, the proposer's item. In a gift, either
            user's.
        return_item_id:
          type: string
          format: uuid
          nullable: true
          description: In a two-way exchange, the receiver's item.
      required:
      - conversation_id
      - give_item_id
    RankingEntry:
      type: object
      properties:
        rank:
          type: integer
        user:
          $ref: '#/components/schemas/UserIdentity'
        exchange_count:
          type: integer
        post_count:
          type: integer
        score:
          type: integer
      required:
      - exchange_count
      - post_count
      - rank
      - score
      - user
    Rating:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rater:
          $ref: '#/components/schemas/UserIdentity'
        stars:
          type: integer
        comment:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - comment
      - created_at
      - id
      - rater
      - stars
    ReadPositionRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - sequence
    ReadReceipt:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        sequence:
          type: integer
      required:
      - conversation_id
      - sequence
      - user_id
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RegistrationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    ReportReason:
      type: string
      enum:
      - spam
      - harassment
      - inappropriate
      - scam
      - unsafe
      - other
    ReportRequest:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
      required:
      - reason
      - target_id
      - target_type
    ReportTargetType:
      type: string
      enum:
      - user
      - listing
      - message
      - board_post
      - thread_post
      - community
    SearchMap:
      type: object
      properties:
        cells:
          type: array
          items:
            $ref: '#/components/schemas/MapCell'
      required:
      - cells
    SearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        next_cursor:
          type: string
          nullable: true
        is_corrected:
          type: boolean
          description: Nothing matched `text` as typed, so the results allow for a
            typo.
      required:
      - is_corrected
      - next_cursor
      - results
    SearchResult:
      type: object
      description: An offered item with its owner. Needs `select_related("book", "owner")`.
      properties:
        id:
          type: string
          format: uuid
        book:
          $ref: '#/components/schemas/Book'
        condition:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemCondition'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        mode:
          oneOf:
          - $ref: '#/components/schemas/LibraryItemMode'
          - type: string
            nullable: true
            enum:
            - null
          nullable: true
        status:
          $ref: '#/components/schemas/LibraryItemStatus'
        owner:
          $ref: '#/components/schemas/UserSummary'
        is_wanted:
          type: boolean
          description: Whether the viewer wants this book.
      required:
      - book
      - condition
      - id
      - is_wanted
      - mode
      - owner
      - status
    SignInOptions:
      type: object
      properties:
        is_phone_sign_in_available:
          type: boolean
      required:
      - is_phone_sign_in_available
    Thread:
      type: object
      properties:
        book:
          $ref: '#/components/schemas/Book'
        reading_count:
          type: integer
          description: Leaves out the viewer and blocked users.
      required:
      - book
      - reading_count
    ThreadPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserIdentity'
        text:
          type: string
        is_hidden:
          type: boolean
          description: True only in the author's own view.
        created_at:
          type: string
          format: date-time
        is_spoiler:
          type: boolean
      required:
      - author
      - created_at
      - id
      - is_hidden
      - is_spoiler
      - text
    ThreadPostInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the first result.
        text:
          type: string
          minLength: 1
          maxLength: 1000
        is_spoiler:
          type: boolean
          default: false
      required:
      - text
    ThreadPostUpdate:
      type: object
      properties:
        work_id:
          type: string
          format: uuid
        post_id:
          type: string
          format: uuid
        post:
          allOf:
          - $ref: '#/components/schemas/ThreadPost'
          nullable: true
          description: Null when the post was deleted.
      required:
      - post
      - post_id
      - work_id
    ThreadReferenceRequest:
      type: object
      properties:
        book_id:
          type: string
          format: uuid
          description: Any edition of the thread's Work.
      required:
      - book_id
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - access
      - refresh
      - user
    UserIdentity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        photo_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - display_name
      - id
      - photo_url
    UserProfile:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        languages:
          type: array
          items:
            $ref: '#/components/schemas/Language'
        joined_at:
          type: string
          format: date-time
        offered_count:
          type: integer
        wanted_count:
          type: integer
      required:
      - joined_at
      - languages
      - offered_count
      - user
      - wanted_count
    UserSummary:
      type: object
      description: Another user. Where `distance_km` is null, the app shows `city_name`.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        photo_url:
          type: string
          nullable: true
          readOnly: true
        rating_avg:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        exchanges_done:
          type: integer
        city_name:
          type: string
          nullable: true
          readOnly: true
        distance_km:
          type: integer
          nullable: true
          readOnly: true
        is_deleted:
          type: boolean
      required:
      - city_name
      - display_name
      - distance_km
      - exchanges_done
      - id
      - is_deleted
      - photo_url
      - rating_avg
      - rating_count
    ServerEvents:
      type: object
      properties:
        exchange:update:
          $ref: '#/components/schemas/ExchangeUpdate'
        match:update:
          $ref: '#/components/schemas/MatchUpdate'
        message:new:
          $ref: '#/components/schemas/Message'
        message:read:
          $ref: '#/components/schemas/ReadReceipt'
        notification:new:
          $ref: '#/components/schemas/Notification'
        presence:update:
          $ref: '#/components/schemas/PresenceUpdate'
        thread:post:
          $ref: '#/components/schemas/ThreadPostUpdate'
      required:
      - exchange:update
      - match:update
      - message:new
      - message:read
      - notification:new
      - presence:update
      - thread:post
    ClientEvents:
      type: object
      properties:
        message:send:
          $ref: '#/components/schemas/NewMessageRequest'
        presence:set:
          $ref: '#/components/schemas/ThreadReferenceRequest'
        thread:join:
          $ref: '#/components/schemas/ThreadReferenceRequest'
        thread:leave:
          $ref: '#/components/schemas/ThreadReferenceRequest'
      required:
      - message:send
      - presence:set
      - thread:join
      - thread:leave
    ClientEventAcknowledgements:
      type: object
      properties:
        message:send:
          oneOf:
          - type: object
            properties:
              data:
                $ref: '#/components/schemas/Message'
            required:
            - data
          - type: object
            properties:
              error:
                $ref: '#/components/schemas/ErrorResponse'
            required:
            - error
        presence:set:
          oneOf:
          - type: object
            properties:
              data:
                type: object
            required:
            - data
          - type: object
            properties:
              error:
                $ref: '#/components/schemas/ErrorResponse'
            required:
            - error
        thread:join:
          oneOf:
          - type: object
            properties:
              data:
                type: object
            required:
            - data
          - type: object
            properties:
              error:
                $ref: '#/components/schemas/ErrorResponse'
            required:
            - error
        thread:leave:
          oneOf:
          - type: object
            properties:
              data:
                type: object
            required:
            - data
          - type: object
            properties:
              error:
                $ref: '#/components/schemas/ErrorResponse'
            required:
            - error
      required:
      - message:send
      - presence:set
      - thread:join
      - thread:leave
    ErrorCode:
      type: string
      enum:
      - account_suspended
      - admin_required
      - already_rated
      - catalog_unavailable
      - code_attempts_exceeded
      - code_expired
      - code_incorrect
      - conversation_closed
      - duplicate_exchange
      - duplicate_item
      - gift_not_offered
      - invalid_credentials
      - invalid_input
      - invalid_transition
      - item_locked
      - item_reserved
      - item_unavailable
      - malformed_request
      - membership_removed
      - membership_required
      - method_not_allowed
      - not_authenticated
      - not_found
      - payload_too_large
      - permission_denied
      - phone_sign_in_unavailable
      - photo_limit_reached
      - posting_unavailable
      - profile_incomplete
      - rate_limited
      - rating_unavailable
      - server_error
      - service_unavailable
    ErrorResponse:
      type: object
      required:
      - code
      - message
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retry_after_seconds:
          type: integer
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused or failed; `code` names the cause.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
