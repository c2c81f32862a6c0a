// A generated id names nothing, so each operation gets the values that it needs to succeed. The
// other values stay generated. An operation that deletes or decides a row gets a row of its own.
import { randomUUID } from 'node:crypto';

import type { operations } from '@/api/schema';

import { signIdentityToken } from '../../dev/backend/appleServer';
import { readBody } from '../../dev/seed/apiClient';
import { sendFrameOnce } from '../../dev/seed/chatSocket';
import { createComment, createThread } from '../../dev/seed/community/threads';
import { type ApiUser, createSession } from '../../dev/seed/users';
import { createGroup } from '../../e2e/support/conversations';
import type { ResourceFactory } from './ResourceFactory';

export interface OperationInput {
  /** Sends the requests instead of the factory's viewer. */
  sender?: ApiUser;
  path?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export type OperationInputs = Partial<Record<keyof operations, OperationInput>>;

async function createAccountInputs(factory: ResourceFactory): Promise<OperationInputs> {
  const { api, apiUrl, email, password } = await factory.createUser();
  const createRefreshToken = async (): Promise<string> =>
    (await createSession(apiUrl, email)).refreshToken;
  const nonce = randomUUID();
  const claims = { sub: randomUUID(), email: 'apple@kotenou.example', nonce };
  const identityToken = await signIdentityToken(claims);

  const resetUser = await factory.createUser();
  await api.POST('/auth/password-reset', { body: { email: resetUser.email } });
  const resetCode = await factory.waitForMailedCode(resetUser, 'Reset your password');
  const newUser = await factory.createUser();
  const confirmationCode = await factory.waitForMailedCode(newUser, 'Confirm your email address');

  return {
    sign_up: { body: { email: 'new@kotenou.example', password, acceptedTerms: true } },
    sign_in: { body: { email, password } },
    sign_in_with_apple: { body: { identityToken, nonce } },
    refresh_session: { body: { refreshToken: await createRefreshToken() } },
    sign_out: { body: { refreshToken: await createRefreshToken() } },
    request_password_reset: { body: { email } },
    confirm_password_reset: { body: { email: resetUser.email, code: resetCode, password } },
    confirm_email: { sender: newUser, body: { code: confirmationCode } },
    change_password: {
      sender: newUser,
      body: { currentPassword: password, newPassword: password },
    },
    complete_profile_update: { body: { email: 'updated@kotenou.example' } },
    delete_current_user: { sender: await factory.createUser() },
  };
}

async function createDirectoryInputs(factory: ResourceFactory): Promise<OperationInputs> {
  const { viewer } = factory;
  const member = await factory.createUser();
  const { id, localityId, lat, lng } = await factory.createActiveListing(viewer);
  const otherId = (await factory.createActiveListing(member)).id;
  const review = await readBody(
    member.api.PUT('/listings/{id}/review', {
      params: { path: { id } },
      body: { stars: 4, text: 'Manje a te bon anpil.' },
    }),
  );
  const documentId = await factory.createUpload(viewer, 'proof_document');

  return {
    create_listing: { body: { localityId, lat, lng } },
    get_listing: { path: { id } },
    update_listing: { path: { id }, body: { localityId, lat, lng } },
    delete_listing: { path: { id: (await factory.createActiveListing(viewer)).id } },
    list_reviews: { path: { id } },
    get_review_summary: { path: { id } },
    save_review: { path: { id: otherId }, body: { stars: 4 } },
    delete_review: { path: { id: otherId } },
    save_reply: { path: { id: review.id } },
    delete_reply: { path: { id: review.id } },
    add_favorite: { path: { listingId: otherId } },
    create_verification_request: { path: { id }, body: { documentId } },
    list_verification_requests: { path: { id } },
    create_upload: { body: { purpose: 'proof_document', file: '%PDF-1.7' } },
    get_own_upload: { path: { id: documentId } },
    get_public_image: { path: { id: await factory.createUpload(viewer, 'avatar') } },
  };
}

async function createCommunityInputs(factory: ResourceFactory): Promise<OperationInputs> {
  const { viewer } = factory;
  const member = await factory.createUser();
  await member.api.PUT('/follows/{userId}', { params: { path: { userId: viewer.id } } });
  const threadId = await createThread(member, 'Ki kote pou jwenn djon djon?');

  return {
    get_user_profile: { path: { id: viewer.id } },
    list_followers: { path: { id: viewer.id } },
    list_following: { path: { id: member.id } },
    follow_user: { path: { userId: member.id } },
    unfollow_user: { path: { userId: member.id } },
    block_user: { path: { userId: (await factory.createUser()).id } },
    get_thread: { path: { id: threadId } },
    delete_thread: { path: { id: await createThread(viewer, 'Kesyon pou efase') } },
    list_comments: { path: { id: threadId } },
    create_comment: { path: { id: threadId } },
    delete_comment: { path: { id: await createComment(viewer, threadId, 'Nan mache a.') } },
    create_report: { body: { targetType: 'thread', targetId: threadId } },
  };
}

async function createChatInputs(factory: ResourceFactory): Promise<OperationInputs> {
  const member = await factory.createUser();
  const id = await createGroup(factory.viewer, 'Vwazen', [member]);
  const imageId = await factory.createUpload(member, 'chat_image');
  const ack = await sendFrameOnce(member, 'ack', {
    type: 'message.send',
    id: randomUUID(),
    conversationId: id,
    images: [imageId],
  });

  return {
    start_direct_conversation: { body: { userId: member.id } },
    create_group: { body: { userIds: [member.id] } },
    get_conversation: { path: { id } },
    update_conversation: { path: { id } },
    list_messages: { path: { id } },
    get_message_image: { path: { id: ack.id, imageId } },
    list_participants: { path: { id } },
    invite_participants: { path: { id } },
    remove_participant: { path: { id, userId: member.id } },
  };
}

async function createModerationInputs(factory: ResourceFactory): Promise<OperationInputs> {
  const { api } = factory.viewer;
  const owner = await factory.createUser();
  const createListingPath = async (): Promise<{ id: number }> => ({
    id: (await factory.createPendingListing(owner)).id,
  });
  const createGroupPath = async (): Promise<{ id: string }> => ({
    id: (await factory.createReportGroup()).id,
  });

  const hiddenGroup = await createGroupPath();
  await api.POST('/moderation/reports/{id}/hide', { params: { path: hiddenGroup } });
  const suspendedUser = { id: (await factory.createUser()).id };
  await api.POST('/moderation/users/{id}/suspend', { params: { path: suspendedUser } });

  return {
    preview_listing: { path: await createListingPath() },
    approve_pending_listing: { path: await createListingPath(), body: { version: 1 } },
    reject_pending_listing: { path: await createListingPath(), body: { version: 1 } },
    approve_verification: { path: { id: await factory.createVerificationRequest(owner) } },
    reject_verification: { path: { id: await factory.createVerificationRequest(owner) } },
    get_snapshot_image: { path: await factory.createReportGroup() },
    dismiss_report_group: { path: await createGroupPath() },
    hide_reported_target: { path: await createGroupPath() },
    suspend_reported_author: { path: await createGroupPath() },
    restore_hidden_target: { path: hiddenGroup },
    suspend_user: { path: { id: (await factory.createUser()).id } },
    unsuspend_user: { path: suspendedUser },
  };
}

export async function createOperationInputs(factory: ResourceFactory): Promise<OperationInputs> {
  return {
    ...(await createAccountInputs(factory)),
    ...(await createDirectoryInputs(factory)),
    ...(await createCommunityInputs(factory)),
    ...(await createChatInputs(factory)),
    ...(await createModerationInputs(factory)),
  };
}
