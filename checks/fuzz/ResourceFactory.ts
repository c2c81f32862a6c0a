import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '@/api/types';

import type { Backend } from '../../dev/backend';
import { runSql } from '../../dev/backend/database';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { readBody } from '../../dev/seed/apiClient';
import { createReport } from '../../dev/seed/community/reports';
import { approveListing, createListing } from '../../dev/seed/directory';
import { uploadFile } from '../../dev/seed/uploads';
import { type ApiUser, createUser } from '../../dev/seed/users';
import { waitUntil } from '../../e2e/faults/support/waitUntil';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/mark-tile.png');

/** Creates the rows that fuzzed requests name. `viewer` is the moderator who sends them. */
export class ResourceFactory {
  constructor(
    private readonly backend: Backend,
    readonly viewer: ApiUser,
  ) {}

  createUser(): Promise<ApiUser> {
    const email = `${randomUUID()}@kotenou.example`;
    return createUser(this.viewer.apiUrl, { email, displayName: 'Test Member' });
  }

  async createUpload(owner: ApiUser, purpose: Schemas['UploadPurpose']): Promise<string> {
    return (await uploadFile(owner, purpose, await readFile(PHOTO_PATH))).id;
  }

  createPendingListing(owner: ApiUser): Promise<Schemas['Listing']> {
    return createListing(owner, { name: 'Test Kitchen', address: 'Brooklyn, NY' });
  }

  async createActiveListing(owner: ApiUser): Promise<Schemas['Listing']> {
    const listing = await this.createPendingListing(owner);
    await approveListing(this.viewer, listing);
    return listing;
  }

  async createVerificationRequest(owner: ApiUser): Promise<string> {
    const params = { path: { id: (await this.createPendingListing(owner)).id } };
    const body = { documentId: await this.createUpload(owner, 'proof_document') };
    const request = owner.api.POST('/listings/{id}/verification-requests', { params, body });
    return (await readBody(request)).id;
  }

  /** Reports a new user who has a photo. */
  async createReportGroup(): Promise<{ id: string; imageId: string }> {
    const user = await this.createUser();
    const imageId = await this.createUpload(user, 'avatar');
    await user.api.PATCH('/me', { body: { photoId: imageId } });
    await createReport(this.viewer, { targetType: 'user', targetId: user.id });
    const query = 'SELECT id FROM report_groups WHERE author_id = $1';
    const [group] = await runSql<{ id: string }>(this.backend.databaseName, query, [user.id]);
    return { id: group!.id, imageId };
  }

  async waitForMailedCode({ email }: ApiUser, subject: string): Promise<string> {
    const findCode = (): string | undefined =>
      this.backend.inbox.messages
        .find((mail) => mail.recipients.includes(email) && mail.subject === subject)
        ?.text.match(/\d{4} \d{4}/)?.[0];
    await waitUntil(`the mail "${subject}" has arrived`, findCode);
    return findCode()!;
  }
}
