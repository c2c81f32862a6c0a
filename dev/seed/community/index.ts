import type { MemberKey } from '../members';
import type { SeedUsers } from '../users';
import { backdateForum } from './backdateForum';
import { seedReports } from './reports';
import { seedThreads } from './threads';

const FOLLOWS: [follower: MemberKey, followees: MemberKey[]][] = [
  ['member', ['owner', 'nadege', 'wilner', 'rose', 'jude', 'fabiola']],
  ['owner', ['member', 'nadege', 'guerline', 'rose']],
  ['wilner', ['member', 'owner', 'mikael', 'stanley']],
  ['nadege', ['member', 'owner', 'lovely']],
  ['mikael', ['member', 'owner', 'wilner']],
  ['stanley', ['owner', 'wilner']],
  ['jude', ['member', 'rose', 'sabine', 'evens']],
  ['rose', ['owner', 'jude', 'sabine']],
  ['guerline', ['owner', 'patrick', 'lovely']],
  ['patrick', ['guerline', 'moderator']],
  ['fabiola', ['member', 'owner', 'nadege']],
  ['evens', ['lovely', 'kervens']],
  ['sabine', ['member', 'rose', 'jude']],
];

export async function seedCommunity(databaseName: string, users: SeedUsers): Promise<void> {
  for (const [follower, followees] of FOLLOWS) {
    for (const followee of followees) {
      const params = { path: { userId: users[followee].id } };
      await users[follower].api.PUT('/follows/{userId}', { params });
    }
  }
  // The reported threads come first, which leaves them at the end of the forum.
  await seedReports(users);
  await seedThreads(users);
  await backdateForum(databaseName);
}
