import type { Backend } from '../backend';
import { seedChat } from './chat';
import { seedCommunity } from './community';
import { seedDirectory } from './directory';
import { seedLegacyAppleUser } from './legacyAppleUser';
import { MEMBERS } from './members';
import { createUser, type SeedUsers } from './users';

async function seedUsers(apiUrl: string): Promise<SeedUsers> {
  const entries = await Promise.all(
    Object.entries(MEMBERS).map(async ([key, member]) => [key, await createUser(apiUrl, member)]),
  );
  return Object.fromEntries(entries);
}

/** Fills an empty database with fictional content, through the server's API. */
export async function seedDatabase(backend: Backend): Promise<void> {
  const { server } = backend;
  await seedLegacyAppleUser(backend);
  const users = await seedUsers(server.url);
  await server.grantModerator(users.moderator.email);
  await seedDirectory(users);
  await seedChat(backend.databaseName, users);
  await seedCommunity(backend.databaseName, users);
}
